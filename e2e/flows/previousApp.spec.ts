import { findLabValue } from '@venula/catalogue';
import { evaluateRecord } from '@venula/domain';
import { buildDemoRecord } from '@venula/dev/demo/buildDemoRecord';
import { createAccountExport } from '@venula/import-export';
import { expect, test } from '../support/fixtures.ts';
import {
  choosePreviousAppFile,
  confirmReview,
  createTextFile,
  getSamplePath,
} from '../support/importSteps.ts';

/** Returns the record with its verdicts, and without what differs between two accounts. */
function describeRecord(snapshot) {
  const customNames = new Map(snapshot.customValues.map(({ id, name }) => [id, name]));
  const omitIds = ({ id, revisionId, updatedAt, ...content }) => JSON.stringify(content);
  const draws = evaluateRecord(snapshot, findLabValue).draws.map(({ draw, measurements }) => ({
    date: draw.date,
    reason: draw.reason,
    fasting: draw.fasting,
    results: measurements.map(({ result: { id, customLabValueId, ...result }, verdict }) => ({
      ...result,
      customName: customNames.get(customLabValueId),
      verdict,
    })),
  }));
  return {
    draws,
    customValues: snapshot.customValues.map(omitIds).sort(),
    overrides: snapshot.overrides.map(omitIds).sort(),
    contextEntries: snapshot.contextEntries.map(omitIds).sort(),
  };
}

test('a CSV file is saved as migration draws, without AI consent', async ({ app }) => {
  const account = await app.openSignedIn();

  await choosePreviousAppFile(app, getSamplePath('spreadsheet-dates-in-columns.csv'));
  await confirmReview(app);

  const { draws } = describeRecord(await account.fetchSnapshot());
  expect(draws.map(({ date, results }) => [date, results.map(({ value }) => value)])).toEqual([
    ['2024-02-07', [0.01, 1.94, 7150]],
    ['2021-09-12', [1.92]],
    ['2019-03-04', [6.125, 0.88, 6400]],
  ]);
  expect((await account.fetchSnapshot()).draws[0].source).toBe('migration');
});

test('an export gives a new account the same results, verdicts and context', async ({ app }) => {
  const demoRecord = buildDemoRecord(app.today);
  const exported = await (await app.createAccount(demoRecord)).fetchSnapshot();
  const { fileName, text } = createAccountExport(exported, new Date());
  const account = await app.openSignedIn({
    profile: { birthDate: exported.profile.birthDate, sex: exported.profile.sex },
  });

  await choosePreviousAppFile(app, createTextFile(fileName, text));
  await confirmReview(app);

  expect(describeRecord(await account.fetchSnapshot())).toEqual(describeRecord(exported));
});

test('an export adds nothing to the account that it came from', async ({ app }) => {
  const account = await app.openWithDemoRecord();
  const { fileName, text } = createAccountExport(await account.fetchSnapshot(), new Date());

  await choosePreviousAppFile(app, createTextFile(fileName, text));

  await expect(app.getText(/There is nothing new to save/)).toBeVisible();
  await expect(app.getButton('Confirm')).toBeDisabled();
});
