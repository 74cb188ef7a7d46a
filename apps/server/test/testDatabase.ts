import { randomBytes } from 'node:crypto';
import pg from 'pg';
import {
  addDefaultRole,
  getDatabaseName,
  replaceDatabaseName,
} from '../src/database/databaseUrl.ts';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/venula_dev';

export interface TestDatabase {
  databaseUrl: string;
  dropDatabase(): Promise<void>;
}

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Runs `statement` on a connection of its own and returns the rows. */
export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: addDefaultRole(databaseUrl) });
  await client.connect();
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const statement = 'SELECT 1 FROM pg_database WHERE datname = $1';
  const matches = await queryDatabase(maintenanceUrl, statement, [databaseName]);
  if (matches.length > 0) return;
  await queryDatabase(maintenanceUrl, `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
}

/** Creates an empty, uniquely named database on the server of `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `venula_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  return {
    databaseUrl,
    async dropDatabase() {
      const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
      await queryDatabase(maintenanceUrl, `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
    },
  };
}
