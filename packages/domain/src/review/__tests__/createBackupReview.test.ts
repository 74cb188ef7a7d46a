import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  buildAccountSnapshot,
  buildContextEntry,
  buildCustomLabValue,
  buildDraw,
  buildRangeOverride,
  buildResult,
} from '../../../test/builders.ts';
import { confirmReview, listLines } from '../../../test/reviewSetup.ts';
import { createBackupReview } from '../createBackupReview.ts';
import { updateGroup } from '../editReview.ts';

function reviewBackup(backup, account = {}, candidates = []) {
  const file = { backup: buildAccountSnapshot(backup), candidates };
  return createBackupReview(file, buildAccountSnapshot(account), randomUUID);
}

function restoreBackup(backup, account) {
  return confirmReview(reviewBackup(backup, account), account);
}

function buildCustomResult(customValue, value = 1) {
  return buildResult({ labValueId: null, customLabValueId: customValue.id, value });
}

it('restores a draw and its result under new ids', () => {
  const { id, ...fields } = buildResult({ originalValue: 8000, originalUnit: 'ng/dL' });
  const draw = buildDraw({ reason: 'Check-up', fasting: 'yes', results: [{ id, ...fields }] });

  const [restored] = restoreBackup({ draws: [draw] }).draws;

  expect(restored).toMatchObject({ reason: 'Check-up', fasting: 'yes', results: [fields] });
  expect(restored.id).not.toBe(draw.id);
  expect(restored.results[0].id).not.toBe(id);
});

it('shows each result with the name and the text of its candidate', () => {
  const draw = buildDraw({ results: [buildResult(), buildResult()] });
  const candidates = draw.results.map((result, index) => ({
    rawName: `Name ${index}`,
    rawText: `Text ${index}`,
    origin: { result },
  }));

  expect(listLines(reviewBackup({ draws: [draw] }, {}, candidates))).toMatchObject([
    { key: 0, rawName: 'Name 0', rawText: 'Text 0', warningCodes: [] },
    { key: 1, rawName: 'Name 1', rawText: 'Text 1', warningCodes: [] },
  ]);
});

it('keeps two draws of one date apart, even with equal results', () => {
  const { draws } = restoreBackup({ draws: [buildDraw(), buildDraw()] });

  expect(draws.map(({ results }) => results.length)).toEqual([1, 1]);
});

it('restores a draw without results beside another draw of its date', () => {
  const backup = { draws: [buildDraw({ reason: 'Pending', results: [] })] };

  expect(restoreBackup(backup, { draws: [buildDraw()] }).draws).toMatchObject([
    { reason: 'Pending' },
  ]);
});

it('leaves out a skipped draw without results', () => {
  const review = reviewBackup({ draws: [buildDraw({ results: [] })] });

  expect(confirmReview(updateGroup(review, 0, { isSkipped: true })).draws).toEqual([]);
});

it('appends a missing result to the stored draw that has the same reason', () => {
  const draws = ['Morning', 'Evening'].map((reason) => buildDraw({ reason, results: [] }));

  const drawSet = restoreBackup({ draws: [buildDraw({ reason: 'Evening' })] }, { draws });

  expect(drawSet.appendedResults).toMatchObject([{ drawId: draws[1].id }]);
});

it('restores a custom value that has no results', () => {
  const { customValues } = restoreBackup({ customValues: [buildCustomLabValue()] });

  expect(customValues).toMatchObject([{ name: 'Zonulin', specimen: 'serum', high: 48 }]);
});

it('files a result under the stored custom value of the same name, unit and specimen', () => {
  const exported = buildCustomLabValue();
  const backup = {
    customValues: [exported],
    draws: [buildDraw({ results: [buildCustomResult(exported)] })],
  };
  const customValues = [{ name: 'Other' }, { specimen: 'urine' }, {}].map((fields) =>
    buildCustomLabValue(fields),
  );

  expect(restoreBackup(backup, { customValues })).toMatchObject({
    customValues: [],
    draws: [{ results: [{ customLabValueId: customValues[2].id }] }],
  });
});

it('restores only the overrides that the account lacks and the catalogue knows', () => {
  const overrides = ['ferritin', 'crp', 'unknown-id'].map((labValueId) =>
    buildRangeOverride({ labValueId }),
  );

  const drawSet = restoreBackup({ overrides }, { overrides: [buildRangeOverride({ low: 50 })] });

  expect(drawSet.overrides).toMatchObject([{ labValueId: 'crp' }]);
});

it('restores only the context entries that the account lacks', () => {
  const contextEntries = [buildContextEntry(), buildContextEntry({ text: 'Vegan' })];

  const drawSet = restoreBackup({ contextEntries }, { contextEntries: [buildContextEntry()] });

  expect(drawSet.contextEntries).toMatchObject([{ text: 'Vegan' }]);
});

it('adds nothing when the same backup is restored twice', () => {
  const customValues = [buildCustomLabValue(), buildCustomLabValue()];
  const results = [buildResult(), ...customValues.map(buildCustomResult)];
  const backup = {
    customValues,
    draws: [buildDraw({ results }), buildDraw({ results: [] })],
    overrides: [buildRangeOverride()],
    contextEntries: [buildContextEntry()],
  };

  const secondDrawSet = restoreBackup(backup, restoreBackup(backup));

  expect(Object.values(secondDrawSet).flat()).toEqual([]);
});
