import { labValues } from '@venula/catalogue';
import { buildCustomLabValue, buildDraw, buildResult } from '@venula/domain/testing';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { parseText } from '../../../test/parseText.ts';
import { createImportReview, createResultsCsv } from '../../index.ts';

const NOW = new Date(2027, 0, 10, 12);
const PARAMETERS = { seed: 20_270_110, numRuns: 200 };

function exportResults(results, language) {
  return createResultsCsv({ draws: [buildDraw({ results })], customValues: [] }, language, NOW)
    .text;
}

/** Puts `text` into every field that a user can write. */
function exportUserText(text, language) {
  const customValue = buildCustomLabValue({ name: text });
  const result = buildResult({
    labValueId: null,
    customLabValueId: customValue.id,
    unit: text,
    printedRange: { low: 1, high: 2, unit: text },
  });
  const draws = [buildDraw({ reason: text, results: [result] })];
  return createResultsCsv({ draws, customValues: [customValue] }, language, NOW).text;
}

it('writes 5.4 as one field in German', () => {
  const [, line] = exportResults([buildResult({ value: 5.4 })], 'de').split('\r\n');

  expect(line).toBe('2025-06-15;Ferritin;5,4;ng/mL;;;;;;ferritin');
});

it('orders the draws oldest first', () => {
  const draws = [buildDraw({ date: '2025-01-01' }), buildDraw({ date: '2019-01-01' })];

  const { text } = createResultsCsv({ draws, customValues: [] }, 'en', NOW);

  expect(text.match(/^\d{4}/gm)).toEqual(['2019', '2025']);
});

describe.each(['de', 'en', 'es'])('in %s', (language) => {
  it('imports any number and comparator back', async () => {
    const quantities = fc.record({
      value: fc.integer({ min: -1e7, max: 1e9 }).map((digits) => digits / 1000),
      comparator: fc.constantFrom(null, '<', '<=', '>', '>='),
    });

    await fc.assert(
      fc.asyncProperty(quantities, async (quantity) => {
        const { rows } = await parseText(exportResults([buildResult(quantity)], language));
        expect(rows).toMatchObject([quantity]);
      }),
      { ...PARAMETERS, examples: [[{ value: 6.125, comparator: null }]] },
    );
  });

  it('imports the printed range back', async () => {
    const printedRange = { low: -2.125, high: 3, unit: 'µg/L' };

    const { details } = await parseText(exportResults([buildResult({ printedRange })], language));

    expect(details[0].printedRange).toEqual(printedRange);
  });

  it('imports every catalogue value back as itself', async () => {
    const results = labValues.map(({ id, unit }) => buildResult({ labValueId: id, unit }));

    const { candidates } = createImportReview(await parseText(exportResults(results, language)));

    expect(candidates).toMatchObject(
      labValues.map(({ id, unit }) => ({ proposedLabValueId: id, unit })),
    );
  });

  it('has no cell that starts a formula, under any delimiter', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'=+-@,;"\t\r\n a1') });

    fc.assert(
      fc.property(texts, fc.constantFrom(',', ';', '\t'), (text, delimiter) => {
        const cells = Papa.parse(exportUserText(text, language), { delimiter }).data.flat();
        expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it.each(['=SUM(A1)', '-OH; "total", +2', 'Ferritin'])(
    'imports the custom value %s back without a catalogue match',
    async (name) => {
      const { candidates } = createImportReview(await parseText(exportUserText(name, language)));

      expect(candidates).toMatchObject([{ rawName: name, proposedLabValueId: null }]);
    },
  );
});
