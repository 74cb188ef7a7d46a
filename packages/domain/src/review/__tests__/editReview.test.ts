import { describe, expect, it } from 'vitest';
import { buildDraw } from '../../../test/builders.ts';
import { buildReview, evaluateLines, listLines } from '../../../test/reviewSetup.ts';
import {
  convertLines,
  editLineResult,
  includeLine,
  setGroupDate,
  updateLine,
} from '../editReview.ts';

const EDIT = { value: 80, comparator: null, unit: 'ng/mL' };
const PRINTED_RANGE = { low: 15, high: 150, unit: 'ng/mL' };

function editFirstLine(review, changes) {
  return listLines(editLineResult(review, listLines(review)[0], { ...EDIT, ...changes }))[0];
}

it('sets the date of one group and clears its warning', () => {
  const review = setGroupDate(buildReview([{ drawDate: null }, {}]), 0, '2024-05-06');

  expect(review.groups).toMatchObject([
    { date: '2024-05-06', dateWarningCode: null },
    { date: '2025-06-15' },
  ]);
});

it('skips an included line again when a new date makes it a duplicate', () => {
  const skipped = updateLine(buildReview([{ drawDate: '2024-01-01' }]), 0, { decision: 'skip' });
  const included = includeLine(skipped, evaluateLines(skipped)[0]);

  const redated = setGroupDate(included, 0, '2025-06-15');

  expect(evaluateLines(included)[0].isIncluded).toBe(true);
  expect(evaluateLines(redated, { draws: [buildDraw()] })[0].isIncluded).toBe(false);
});

it('skips a line kept beside another result once it is corrected to that result', () => {
  const account = { draws: [buildDraw()] };
  const review = buildReview([{ value: 800 }]);
  const kept = includeLine(review, evaluateLines(review, account)[0]);

  const corrected = editLineResult(kept, listLines(kept)[0], EDIT);

  expect(evaluateLines(corrected, account)).toMatchObject([
    { status: 'already_saved', isIncluded: false },
  ]);
});

it('converts only the chosen lines and keeps their originals', () => {
  const candidates = [75, 50].map((value) => ({
    proposedLabValueId: 'vitamin-d',
    value,
    unit: 'nmol/L',
  }));

  const lines = evaluateLines(convertLines(buildReview(candidates), new Set([0])));

  expect(lines).toMatchObject([
    {
      result: { value: 30, unit: 'ng/mL', originalValue: 75, originalUnit: 'nmol/L' },
      conversion: null,
    },
    { result: { value: 50, unit: 'nmol/L', originalValue: null } },
  ]);
});

describe('editLineResult', () => {
  it('replaces the number, the comparator and the unit', () => {
    const edit = { value: 8, comparator: '<', unit: 'µg/L' };

    expect(editFirstLine(buildReview(), edit).result).toMatchObject(edit);
  });

  it('clears the warnings about the number, but not the one about the match', () => {
    const warnings = [{ code: 'uncertain_value' }, { code: 'uncertain_match' }];

    expect(editFirstLine(buildReview([{ warnings }])).warningCodes).toEqual(['uncertain_match']);
  });

  it('gives the line the warnings about the typed number', () => {
    const review = buildReview([{ warnings: [{ code: 'uncertain_value' }] }]);

    const edited = editLineResult(review, listLines(review)[0], EDIT, ['ambiguous_number']);

    expect(listLines(edited)[0].warningCodes).toEqual(['ambiguous_number']);
  });

  it.each([
    ['skip', 'default'],
    ['keep', 'keep'],
  ])('turns the decision %s into %s', (decision, expected) => {
    expect(editFirstLine(updateLine(buildReview(), 0, { decision })).decision).toBe(expected);
  });

  it.each([
    [{ unit: 'ng/dL' }, 'ng/dL'],
    [{ unit: 'ng/dL', value: 8000 }, 'ng/mL'],
  ])('after %o, has the printed range in %s', (changes, unit) => {
    const line = editFirstLine(buildReview([{ printedRange: PRINTED_RANGE }]), changes);

    expect(line.result.printedRange).toEqual({ ...PRINTED_RANGE, unit });
  });

  it('leaves a range that was printed in another unit', () => {
    const printedRange = { ...PRINTED_RANGE, unit: 'pmol/L' };

    const line = editFirstLine(buildReview([{ printedRange }]), { unit: 'ng/dL' });

    expect(line.result.printedRange).toEqual(printedRange);
  });

  it.each([
    [{ value: 81 }, true],
    [{ unit: '%' }, false],
  ])('after %o, leaves isConverted %s', (changes, expected) => {
    const review = convertLines(buildReview(), new Set([0]));

    expect(editFirstLine(review, changes).isConverted).toBe(expected);
  });

  it.each([
    [{}, 8000],
    [{ value: 81 }, null],
    [{ unit: '%' }, null],
  ])('after %o, has the restored original %s', (changes, expected) => {
    const { result } = listLines(buildReview())[0];
    const restoredResult = { ...result, originalValue: 8000, originalUnit: 'ng/dL' };
    const review = updateLine(buildReview(), 0, { result: restoredResult });

    expect(editFirstLine(review, changes).result.originalValue).toBe(expected);
  });
});
