import { CamelCasePlugin, Kysely, PostgresDialect, sql, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { Logger } from '../logger.ts';
import { addDefaultRole } from './databaseUrl.ts';
import type { Tables } from './tables.ts';

/** The connection pool or a transaction. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;
/** A statement takes at most 65,535 parameters, and the widest table has 15 columns. */
const INSERT_BATCH_SIZE = 1000;

function createTypeParsers(): pg.TypeOverrides {
  const { DATE, NUMERIC, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  // pg's default is a Date at local midnight, which a time zone can shift to another day.
  parsers.setTypeParser(DATE, (text) => text);
  parsers.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
  parsers.setTypeParser(NUMERIC, Number);
  parsers.setTypeParser(INT8, Number);
  return parsers;
}

export function openDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: addDefaultRole(databaseUrl),
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
  });
  // An `error` event without a listener ends the process. The pool listens to idle clients only.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** The database's clock plus `offsetMs`. Every process shares that clock. */
export function getDatabaseTime(offsetMs = 0): RawBuilder<string> {
  return sql<string>`now() + ${offsetMs} * interval '1 millisecond'`;
}

/** Splits `rows` into batches that fit one INSERT. An empty list has no batch. */
export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  const batches: Row[][] = [];
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    batches.push(rows.slice(start, start + INSERT_BATCH_SIZE));
  }
  return batches;
}

/** The right side of `column = ...` that matches any of `ids`, with one parameter in total. */
export function matchAnyId(ids: string[]): RawBuilder<string> {
  return sql<string>`any(${ids}::uuid[])`;
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505';
}
