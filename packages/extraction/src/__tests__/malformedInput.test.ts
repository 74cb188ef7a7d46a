import { extractedReportSchema } from '@venula/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseText, parseTokens, TODAY } from '../../test/parseText.ts';

const SEED = 20260615;
const WORDS =
  `Glucose Kalium CA Urin Ergebnis Referenz Vorwert Entnahme: geb. 04.03.2025 03/04/25 31.12.2099
  4,2 1.020 -3 0 999999999999999 < >= - bis ( ) [ , ; : * H ↑ % mg/dl /nl 10^9/L 70-100 negativ 1:32 ....`.split(
    /\s+/,
  );

const wordArbitrary = fc.oneof(
  { weight: 9, arbitrary: fc.constantFrom(...WORDS) },
  fc.string({ unit: 'binary' }),
);
const lineArbitrary = fc
  .array(fc.tuple(wordArbitrary, fc.constantFrom('', ' ', ' ', '   ')), { maxLength: 10 })
  .map((pieces) => pieces.flat().join(''));
const pageArbitrary = fc
  .array(lineArbitrary, { maxLength: 15, size: 'max' })
  .map((lines) => lines.join('\n'));
const coordinateArbitrary = fc.integer({ min: -50, max: 200 });
const tokenArbitrary = fc.record({
  text: wordArbitrary,
  left: coordinateArbitrary,
  right: coordinateArbitrary,
  top: coordinateArbitrary,
  bottom: coordinateArbitrary,
});

function expectValidReport(report) {
  expect(
    extractedReportSchema.safeParse({ ...report, unreadPageNumbers: [] }).error,
  ).toBeUndefined();
}

describe('parseReport with malformed input', () => {
  it('returns a valid report for any text', () => {
    const property = fc.property(pageArbitrary, pageArbitrary, (...pages) =>
      expectValidReport(parseText(...pages)),
    );

    fc.assert(property, { seed: SEED, numRuns: 300 });
  });

  it('returns a valid report for any boxes', () => {
    const tokensArbitrary = fc.array(tokenArbitrary, { maxLength: 60, size: 'max' });

    fc.assert(
      fc.property(tokensArbitrary, (tokens) => expectValidReport(parseTokens(tokens))),
      { seed: SEED, numRuns: 300 },
    );
  });

  it('never proposes a future date', () => {
    const property = fc.property(pageArbitrary, (page) =>
      parseText(page).candidates.every(({ drawDate }) => drawDate === null || drawDate <= TODAY),
    );

    fc.assert(property, { seed: SEED, numRuns: 300 });
  });

  it('cuts the raw text of a long line to 500 characters', () => {
    const [candidate] = parseText(`Ferritin   63   ng/ml   ${'Kommentar '.repeat(100)}`).candidates;

    expect(candidate.rawText).toHaveLength(500);
  });
});
