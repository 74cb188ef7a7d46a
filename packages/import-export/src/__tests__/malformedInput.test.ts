import { readdirSync } from 'node:fs';
import { importCandidateSchema } from '@venula/domain';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { createWorkbook } from '../../test/createWorkbook.ts';
import { readFixture } from '../../test/parseText.ts';
import { createImportReview, ImportFileError, parseImportFile } from '../index.ts';

const PARAMETERS = { seed: 20_270_110, numRuns: 200 };
const FIXTURE_PATHS = readdirSync(new URL('../../fixtures/samples', import.meta.url))
  .filter((fileName) => !fileName.includes('.expected.'))
  .map((fileName) => `samples/${fileName}`)
  .concat('export-v1.json');
const WORKBOOK = createWorkbook({
  Results: [
    ['Date', 'Name', 'Value', 'Unit'],
    [new Date('2024-03-04'), 'TSH', 2.4, 'mU/l'],
  ],
});
const APPLE_HEALTH_ARCHIVE = zipSync({
  'clinical-records/a.json': readFixture('samples/apple-health-dstu2-observation.json'),
});

/** Either the file is refused with a code, or every candidate is valid. */
async function expectCodedOutcome(bytes, fileName) {
  const outcome = await parseImportFile(bytes, fileName).catch((error) => error);
  if (outcome instanceof Error) {
    expect(outcome).toBeInstanceOf(ImportFileError);
    return;
  }
  for (const candidate of createImportReview(outcome).candidates) {
    expect(importCandidateSchema.safeParse(candidate).error).toBeUndefined();
  }
}

const insertionArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 4 }),
  fc.constantFrom('', ',', ';', '\n', '"', '.', '/', '-', '<', '(', '9', '99999999', 'e99', '\0'),
);

function createMutationArbitrary(text) {
  const edit = fc.tuple(fc.nat(text.length), fc.nat(6), insertionArbitrary);
  return fc
    .array(edit, { minLength: 1, maxLength: 4 })
    .map((edits) =>
      edits.reduce(
        (mutatedText, [offset, length, insertion]) =>
          mutatedText.slice(0, offset) + insertion + mutatedText.slice(offset + length),
        text,
      ),
    );
}

function replaceJsonNode(text, nodeNumber, replacement) {
  let nodeCount = 0;
  JSON.parse(text, () => (nodeCount += 1));
  let nodeIndex = -1;
  return JSON.parse(text, (_, node) => {
    nodeIndex += 1;
    return nodeIndex === nodeNumber % nodeCount ? replacement : node;
  });
}

it.each(FIXTURE_PATHS)('gives a coded outcome for edited text of %s', async (path) => {
  const texts = createMutationArbitrary(readFixture(path).toString());

  await fc.assert(
    fc.asyncProperty(texts, (text) => expectCodedOutcome(strToU8(text), path)),
    PARAMETERS,
  );
});

it.each(FIXTURE_PATHS.filter((path) => path.endsWith('.json')))(
  'gives a coded outcome for any value in a field of %s',
  async (path) => {
    const text = readFixture(path).toString();

    await fc.assert(
      fc.asyncProperty(fc.nat(), fc.jsonValue({ maxDepth: 2 }), (nodeNumber, replacement) => {
        const json = replaceJsonNode(text, nodeNumber, replacement);
        return expectCodedOutcome(strToU8(JSON.stringify(json)), path);
      }),
      PARAMETERS,
    );
  },
);

it.each([
  ['results.xlsx', WORKBOOK],
  ['export.zip', APPLE_HEALTH_ARCHIVE],
])('gives a coded outcome for a changed byte of %s', async (fileName, bytes) => {
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), (offset, byte) =>
      expectCodedOutcome(bytes.with(offset, byte), fileName),
    ),
    PARAMETERS,
  );
});

it('gives a coded outcome for edited XML of a sheet', async () => {
  const xml = strFromU8(unzipSync(WORKBOOK)['xl/worksheets/sheet1.xml']);

  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(xml), (sheet) =>
      expectCodedOutcome(createWorkbook({ sheet }), 'results.xlsx'),
    ),
    PARAMETERS,
  );
});

it('gives a coded outcome for arbitrary bytes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), (bytes) => expectCodedOutcome(bytes, 'results.csv')),
    PARAMETERS,
  );
});
