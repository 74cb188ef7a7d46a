import {
  buildAccountSnapshot,
  buildContextEntry,
  buildCustomLabValue,
  buildDraw,
  buildRangeOverride,
  buildResult,
} from '@venula/domain/testing';
import { expect, it } from 'vitest';
import { parseObject, parseText, readFixture } from '../../../test/parseText.ts';
import { createAccountExport, createImportReview, parseImportFile } from '../../index.ts';

const NOW = new Date(2027, 0, 10, 12);
const VERSION_1_EXPORT = JSON.parse(readFixture('export-v1.json'));

async function restoreAccount(fields) {
  const { text } = createAccountExport(buildAccountSnapshot(fields), NOW);
  return createImportReview(await parseText(text));
}

function omitRevision({ revisionId, ...fields }) {
  return fields;
}

// Never edit or regenerate this fixture: users hold files of this version.
it('opens an export of format version 1', async () => {
  const parsed = await parseImportFile(readFixture('export-v1.json'), 'export.json');

  expect(parsed.rows.map((row) => row.value)).toEqual([0.01, 30, 31.5]);
  expect(parsed.backup).toMatchObject({
    draws: VERSION_1_EXPORT.draws,
    customValues: VERSION_1_EXPORT.customValues,
    overrides: [{ labValueId: 'ferritin', low: 30, high: null }],
    contextEntries: VERSION_1_EXPORT.contextEntries,
  });
});

it('names the file by the local date', () => {
  expect(createAccountExport(buildAccountSnapshot(), NOW)).toMatchObject({
    fileName: 'venula-export-2027-01-10.json',
    mimeType: 'application/json',
  });
});

it('exports every part of the account', () => {
  const snapshot = buildAccountSnapshot();

  expect(JSON.parse(createAccountExport(snapshot, NOW).text)).toMatchObject(snapshot);
});

it('restores every field of a result and of its draw', async () => {
  const result = buildResult({
    comparator: '<',
    rawText: ' Ferritin\t<80 ',
    printedRange: { low: 15, high: null, unit: 'µg/L' },
    originalValue: 180,
    originalUnit: 'pmol/L',
  });
  const draw = buildDraw({ reason: '=Check-up', fasting: 'yes', results: [result] });

  const { candidates } = await restoreAccount({ draws: [draw] });

  expect(candidates[0].origin).toEqual({ draw: omitRevision(draw), result, customValue: null });
});

it('keeps equal results of two draws on one date apart', async () => {
  const draws = [buildDraw(), buildDraw()];

  const { candidates } = await restoreAccount({ draws });

  expect(candidates).toMatchObject(
    draws.map(({ id }) => ({ decision: 'accept', warnings: [], origin: { draw: { id } } })),
  );
});

it('does not match a custom value that has the name of a catalogue value', async () => {
  const customValue = buildCustomLabValue({ name: 'Ferritin' });
  const results = [buildResult({ labValueId: null, customLabValueId: customValue.id })];

  const review = await restoreAccount({
    customValues: [customValue],
    draws: [buildDraw({ results })],
  });

  expect(review.candidates).toMatchObject([
    {
      decision: 'custom',
      proposedLabValueId: null,
      origin: { customValue: omitRevision(customValue) },
    },
  ]);
});

it('restores an account without results', async () => {
  const draws = [buildDraw({ results: [] })];
  const customValues = [buildCustomLabValue()];
  const contextEntries = [buildContextEntry()];
  const overrides = [buildRangeOverride({ low: 40, high: null })];

  const { backup } = await restoreAccount({ draws, customValues, overrides, contextEntries });

  expect(backup).toEqual({
    draws: draws.map(omitRevision),
    customValues: customValues.map(omitRevision),
    overrides: [{ labValueId: 'ferritin', low: 40, high: null }],
    contextEntries: contextEntries.map(omitRevision),
  });
});

it('refuses a newer format version', async () => {
  await expect(parseObject({ format: 'venula-export', formatVersion: 2 })).rejects.toMatchObject({
    code: 'newer_export_version',
  });
});

it.each([
  ['a missing custom value', { customValues: [] }],
  ['an inverted override', { overrides: [{ labValueId: 'tsh', low: 4, high: 1 }] }],
  ['a missing list', { contextEntries: undefined }],
])('refuses an export with %s', async (_, fields) => {
  await expect(parseObject({ ...VERSION_1_EXPORT, ...fields })).rejects.toMatchObject({
    code: 'corrupt_file',
  });
});
