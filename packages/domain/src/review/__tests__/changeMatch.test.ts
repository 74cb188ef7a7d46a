import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildCustomLabValue } from '../../../test/builders.ts';
import { buildReview, confirmReview, evaluateLines, listLines } from '../../../test/reviewSetup.ts';
import { addAsCustom, canAddAsCustom, changeMatch } from '../changeMatch.ts';
import { convertLines, updateLine } from '../editReview.ts';

const EARLIER = { drawDate: '2024-01-01' };
const ZONULIN = {
  rawName: 'Zonulin',
  proposedLabValueId: null,
  printedRange: { low: null, high: 48, unit: 'ng/ml' },
};
const NO_RANGE = { low: null, high: null };

function matchFirstLine(review, measuredId) {
  return listLines(changeMatch(review, listLines(review)[0], measuredId));
}

function addLineAsCustom(review, { index = 0, storedValues = [] } = {}) {
  return addAsCustom(review, listLines(review)[index], { storedValues, newId: randomUUID() });
}

describe('changeMatch', () => {
  it('also changes the same row on other dates', () => {
    const lines = matchFirstLine(buildReview([{}, EARLIER]), 'crp');

    expect(lines.map(({ measuredId }) => measuredId)).toEqual(['crp', 'crp']);
  });

  it.each([
    ['another name', { ...EARLIER, rawName: 'Ferritin II' }],
    ['another unit', { ...EARLIER, unit: '%' }],
    ['another match', { ...EARLIER, proposedLabValueId: 'vitamin-d' }],
    ['the same name on the same date', { value: 5 }],
  ])('leaves a line with %s', (_title, candidate) => {
    const lines = matchFirstLine(buildReview([{}, candidate]), 'crp');

    expect(lines.map(({ measuredId }) => measuredId === 'crp')).toEqual([true, false]);
  });

  it('includes the chosen line but leaves a skipped counterpart skipped', () => {
    const firstSkipped = updateLine(buildReview([{}, EARLIER]), 0, { decision: 'skip' });
    const bothSkipped = updateLine(firstSkipped, 1, { decision: 'skip' });

    const lines = matchFirstLine(bothSkipped, 'crp');

    expect(lines.map(({ decision }) => decision)).toEqual(['default', 'skip']);
  });

  it.each([
    ['crp', ['uncertain_value']],
    ['ferritin', ['conflicting_values', 'uncertain_value']],
  ])('choosing %s leaves the warnings %o', (measuredId, expected) => {
    const codes = ['uncertain_match', 'conflicting_values', 'uncertain_value'];
    const review = buildReview([{ warnings: codes.map((code) => ({ code })) }]);

    expect(matchFirstLine(review, measuredId)[0].warningCodes).toEqual(expected);
  });

  it('undoes the conversion for the previous lab value', () => {
    const review = convertLines(buildReview([{ unit: 'ng/dL' }]), new Set([0]));

    const [line] = evaluateLines(changeMatch(review, listLines(review)[0], 'crp'));

    expect(line.result).toMatchObject({ value: 80, unit: 'ng/dL', originalValue: null });
  });
});

describe('addAsCustom', () => {
  it('takes the name, the unit and the range from the line', () => {
    const { customValues } = confirmReview(addLineAsCustom(buildReview([ZONULIN])));

    expect(customValues).toMatchObject([
      { name: 'Zonulin', unit: 'ng/mL', specimen: 'other', low: null, high: 48 },
    ]);
  });

  it('uses one custom value for the lines of all dates', () => {
    const review = addLineAsCustom(buildReview([ZONULIN, { ...ZONULIN, ...EARLIER }]));

    const { customValues, draws } = confirmReview(review);

    const results = [{ labValueId: null, customLabValueId: customValues[0].id }];
    expect(draws).toMatchObject([{ results }, { results }]);
  });

  it('reuses the custom value that an earlier line created', () => {
    const review = addLineAsCustom(buildReview([ZONULIN, { ...ZONULIN, value: 5 }]));

    expect(confirmReview(addLineAsCustom(review, { index: 1 })).customValues).toHaveLength(1);
  });

  it('reuses a stored custom value of the same name and unit', () => {
    const storedValues = [buildCustomLabValue()];

    const review = addLineAsCustom(buildReview([ZONULIN]), { storedValues });

    expect(listLines(review)[0].measuredId).toBe(storedValues[0].id);
  });

  it('creates no custom value whose lines are all skipped', () => {
    const review = updateLine(addLineAsCustom(buildReview([ZONULIN])), 0, { decision: 'skip' });

    expect(confirmReview(review).customValues).toEqual([]);
  });

  it.each([
    ['missing', null],
    ['reversed', { low: 9, high: 1, unit: 'ng/mL' }],
    ['in another unit', { low: 1, high: 9, unit: '%' }],
  ])('takes no range that is %s', (_title, printedRange) => {
    const review = addLineAsCustom(buildReview([{ ...ZONULIN, printedRange }]));

    expect(confirmReview(review).customValues).toMatchObject([NO_RANGE]);
  });

  it('shortens a long name, and a later import still matches it', () => {
    const candidate = { ...ZONULIN, rawName: `\0${'a'.repeat(99)} and more` };
    const { customValues } = confirmReview(addLineAsCustom(buildReview([candidate])));

    const [line] = listLines(buildReview([candidate], customValues));

    expect(customValues[0].name).toBe('a'.repeat(99));
    expect(line.measuredId).toBe(customValues[0].id);
  });

  it.each([
    [{}, true],
    [{ rawName: ' ' }, false],
    [{ unit: 'x'.repeat(41) }, false],
  ])('for %o, canAddAsCustom is %s', (candidate, expected) => {
    expect(canAddAsCustom(listLines(buildReview([candidate]))[0])).toBe(expected);
  });
});
