import { readFile } from 'node:fs/promises';
import { buildDraw, buildResult } from '@venula/domain/testing';
import { queryDatabase } from '@venula/server/testing';
import { openSettingsRow, submitCredentials } from '../support/accountSteps.ts';
import type { AppDriver } from '../support/appDriver.ts';
import { expect, test } from '../support/fixtures.ts';

async function downloadExport(app: AppDriver, rowTitle: string): Promise<string> {
  const download = app.page.waitForEvent('download');
  await app.getText(rowTitle).click();
  return readFile(await (await download).path(), 'utf8');
}

/** Searches the text of every row, so that neither a new table nor a new column is missed. */
async function findTablesContaining(databaseUrl: string, text: string): Promise<string[]> {
  const tables = await queryDatabase<{ tablename: string }>(
    databaseUrl,
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const query = `SELECT 1 FROM "${tablename}" AS entry WHERE strpos(entry::text, $1) > 0`;
    const rows = await queryDatabase(databaseUrl, query, [text]);
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

test('both exports download while offline', async ({ app }) => {
  const results = [buildResult({ labValueId: 'ferritin', value: 22.5, unit: 'ng/mL' })];
  await app.openSignedIn({ drawSet: { draws: [buildDraw({ results })] } });
  await openSettingsRow(app, 'Export my data');
  await app.setOffline(true);

  const json = await downloadExport(app, 'Complete record (JSON)');
  const csv = await downloadExport(app, 'Results as a table (CSV)');

  expect(JSON.parse(json)).toMatchObject({
    draws: [{ results: [{ labValueId: 'ferritin', value: 22.5 }] }],
  });
  expect(csv).toMatch(/Ferritin.*22\.5/);
});

test('acceptance check 11: a deleted account cannot sign in and leaves no row', async ({ app }) => {
  const { databaseUrl } = app.server;
  const account = await app.openWithDemoRecord();
  expect(await findTablesContaining(databaseUrl, account.userId)).toEqual(
    expect.arrayContaining(['users', 'draws', 'results', 'context_entries']),
  );

  await openSettingsRow(app, 'Delete account');
  await app.getField('Type DELETE to confirm').fill('DELETE');
  await app.pressButton('Delete account for good');
  await expect(app.getText('Understand your blood results')).toBeVisible();
  await app.pressButton('Sign in');
  await submitCredentials(app, account);

  await expect(app.getText('The e-mail address or password is wrong.')).toBeVisible();
  expect(await findTablesContaining(databaseUrl, account.userId)).toEqual([]);
  expect(await findTablesContaining(databaseUrl, account.email)).toEqual([]);
});
