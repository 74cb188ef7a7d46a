import { hash } from 'node:crypto';
import { accountSnapshotSchema } from '@venula/domain';
import {
  buildContextEntry,
  buildCustomLabValue,
  buildDraw,
  buildRangeOverride,
  buildResult,
} from '@venula/domain/testing';
import { describe, expect, it } from 'vitest';
import { fillAccount } from '../../../test/fillAccount.ts';
import { buildDeletion, buildUpdate } from '../../../test/requestBodies.ts';
import { PASSWORD, useTestServer } from '../../../test/testServer.ts';

const server = useTestServer();

/** Returns every row of every table in every schema as text, by table name. */
async function dumpTables() {
  const tables = await server.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') AND tablename NOT LIKE 'kysely%'`,
  );
  const selections = tables.map(
    ({ name }) => `SELECT '${name}' AS name, array(SELECT t::text FROM ${name} t) AS rows`,
  );
  return server.query(selections.join(' UNION ALL '));
}

/** Returns the names of the tables with a row that contains one of `identifiers`, or its hash. */
async function findTablesContaining(identifiers) {
  const traces = identifiers.flatMap((identifier) => [identifier, hash('sha256', identifier)]);
  const containsTrace = (row) => traces.some((trace) => row.includes(trace));
  return (await dumpTables())
    .filter(({ rows }) => rows.some(containsTrace))
    .map(({ name }) => name);
}

async function createFullAccount() {
  const user = await server.registerUser();
  const records = await fillAccount(server, user);
  await server.visitor.post('/auth/login', { email: user.email, password: 'wrong password' });
  const identifiers = [user.userId, user.email, records.importId, records.draw.id];
  return { user, ...records, identifiers };
}

describe('GET /account', () => {
  it('has exactly the fields of accountSnapshotSchema', async () => {
    const { user } = await createFullAccount();

    const account = await user.readAccount();

    expect(accountSnapshotSchema.parse(account)).toEqual(account);
  });

  it.each([
    ['profile', '/profile'],
    ['draws', '/draws'],
    ['customValues', '/custom-values'],
    ['overrides', '/overrides'],
    ['contextEntries', '/context'],
  ])('has the %s of GET %s, in the same order', async (field, path) => {
    const { user } = await createFullAccount();
    await user.put('/profile', { pinnedLabValueIds: ['tsh'] });
    await user.post('/draw-sets', {
      draws: [buildDraw({ date: '2025-12-01', results: [] })],
      customValues: [buildCustomLabValue({ name: 'Calprotectin', low: 0.5 })],
      overrides: [buildRangeOverride({ labValueId: 'albumin', high: null })],
      contextEntries: [
        buildContextEntry({
          validFrom: '2021-01-01',
          validTo: '2022-01-01',
          numberValue: 61.5,
          drugCode: 'H03AA01',
        }),
      ],
    });

    expect((await user.readAccount())[field]).toEqual((await user.get(path)).body);
  });

  it('has every field of a result after PUT /results has replaced it', async () => {
    const { user, result } = await createFullAccount();
    const replacement = buildResult({
      id: result.id,
      value: 0.005,
      comparator: '<',
      rawText: 'Ferritin "<0,5" \\ µg/dl',
      printedRange: { low: null, high: 15.5, unit: 'µg/dl' },
      originalValue: 0.5,
      originalUnit: 'µg/dl',
    });

    await user.put(`/results/${result.id}`, buildUpdate({ ...result, ...replacement }));

    expect((await user.readAccount()).draws[0].results).toEqual([replacement]);
  });

  it('keeps the summary of an edited draw', async () => {
    const { user, draw } = await createFullAccount();

    await user.put(`/draws/${draw.id}`, buildUpdate(draw));

    expect((await user.readAccount()).summaries).toHaveLength(1);
  });

  it('has no summary of a deleted draw', async () => {
    const { user, draw } = await createFullAccount();

    await user.delete(`/draws/${draw.id}`, buildDeletion(draw));

    expect((await user.readAccount()).summaries).toEqual([]);
  });
});

describe('DELETE /account', () => {
  // If this fails after a migration, extend `fillAccount` so that it fills the new table.
  it('is tested with an account that has a row in every table', async () => {
    const { identifiers } = await createFullAccount();
    const tableNames = (await dumpTables()).map(({ name }) => name);

    const expectedNames = [
      ...tableNames.filter((name) => name.startsWith('public.')),
      'pgboss.job',
    ];

    expect(await findTablesContaining(identifiers)).toEqual(expect.arrayContaining(expectedNames));
  });

  it('leaves no trace of the user in any table', async () => {
    const { user, identifiers } = await createFullAccount();

    expect((await user.delete('/account')).status).toBe(204);
    expect(await findTablesContaining(identifiers)).toEqual([]);
  });

  it('makes the login fail', async () => {
    const user = await server.registerUser();

    await user.delete('/account');

    const credentials = { email: user.email, password: PASSWORD };
    expect((await server.visitor.post('/auth/login', credentials)).status).toBe(401);
  });
});
