import { describe, expect, it } from 'vitest';
import { buildDraw, buildRangeOverride, buildResult } from '../../../test/builders.ts';
import { buildReview, evaluateAgainst, evaluateLines } from '../../../test/reviewSetup.ts';
import { convertLines, updateGroup, updateLine } from '../editReview.ts';
import { summarizeReview } from '../summarizeReview.ts';

const VITAMIN_D = { proposedLabValueId: 'vitamin-d', value: 75, unit: 'nmol/L' };
const STORED_CONVERSION = {
  labValueId: 'vitamin-d',
  value: 30,
  originalValue: 75,
  originalUnit: 'nmol/L',
};

function buildAccount(...results) {
  return { draws: [buildDraw({ results: results.map((fields) => buildResult(fields)) })] };
}

function buildDistinctCandidates(count) {
  return Array.from({ length: count }, (_, value) => ({ value }));
}

describe('lines', () => {
  it('includes a matched line', () => {
    expect(evaluateLines(buildReview())).toMatchObject([
      {
        status: 'new',
        isIncluded: true,
        needsAttention: false,
        isUnitDifferent: false,
        conversion: null,
      },
    ]);
  });

  it('asks for a look at an included line with a warning', () => {
    const review = buildReview([{ warnings: [{ code: 'flag_mismatch' }] }]);

    expect(evaluateLines(review)).toMatchObject([{ isIncluded: true, needsAttention: true }]);
  });

  it.each([
    ['unmatched', { proposedLabValueId: null }],
    ['unmatched', { proposedLabValueId: 'unknown-id' }],
    ['invalid', { value: 1e16 }],
    ['invalid', { unit: 'x'.repeat(41) }],
  ])('never includes an %s line: %o', (status, candidate) => {
    const review = updateLine(buildReview([candidate]), 0, { decision: 'keep' });

    expect(evaluateLines(review)).toMatchObject([
      { status, isIncluded: false, needsAttention: true },
    ]);
  });

  it('stops asking about an unmatched line once it is skipped', () => {
    const review = updateLine(buildReview([{ proposedLabValueId: null }]), 0, { decision: 'skip' });

    expect(evaluateLines(review)[0].needsAttention).toBe(false);
  });

  it('offers a conversion without applying it', () => {
    expect(evaluateLines(buildReview([VITAMIN_D]))).toMatchObject([
      { result: { value: 75 }, conversion: { value: 30, unit: 'ng/mL' }, isUnitDifferent: true },
    ]);
  });

  it('rounds a conversion so that the verdict under an override stays', () => {
    const overrides = [buildRangeOverride({ labValueId: 'vitamin-d', low: null, high: 30 })];
    const review = convertLines(buildReview([VITAMIN_D]), new Set([0]));

    expect(evaluateLines(review, { overrides })[0].result.value).toBeGreaterThan(30);
  });
});

describe('duplicates', () => {
  it.each([
    ['the same number and unit', {}, {}],
    ['another spelling of the unit', { unit: 'µg/l' }, {}],
    ['an inconvertible unit', { unit: '%' }, { unit: '%' }],
    ['the number before a stored conversion', VITAMIN_D, STORED_CONVERSION],
    [
      'the number after a stored conversion',
      { proposedLabValueId: 'vitamin-d', value: 30 },
      STORED_CONVERSION,
    ],
    ['a number that converts to the stored one', VITAMIN_D, { labValueId: 'vitamin-d', value: 30 }],
  ])('skips %s as already saved', (_title, candidate, stored) => {
    expect(evaluateLines(buildReview([candidate]), buildAccount(stored))).toMatchObject([
      { status: 'already_saved', isIncluded: false, needsAttention: false },
    ]);
  });

  it.each([
    ['another number', { value: 81 }, {}],
    ['another comparator', { comparator: '<' }, {}],
    ['the same number in an inconvertible unit', { unit: '%' }, {}],
    ['a stored number in an inconvertible unit', {}, { unit: '%' }],
    ['another number in a convertible unit', VITAMIN_D, { labValueId: 'vitamin-d', value: 31 }],
    [
      'a number that only rounds to the stored one',
      { ...VITAMIN_D, value: 74.9 },
      STORED_CONVERSION,
    ],
  ])('skips %s as a conflict', (_title, candidate, stored) => {
    expect(evaluateLines(buildReview([candidate]), buildAccount(stored))).toMatchObject([
      { status: 'conflict', isIncluded: false, needsAttention: true },
    ]);
  });

  it.each([
    ['date', { drawDate: '2025-06-16' }],
    ['lab value', { proposedLabValueId: 'crp' }],
  ])('does not compare with a result of another %s', (_title, candidate) => {
    expect(evaluateLines(buildReview([candidate]), buildAccount({}))[0].status).toBe('new');
  });

  it('finds the saved copy among several draws of the date', () => {
    const draws = [buildDraw({ results: [buildResult({ value: 1 })] }), buildDraw()];

    expect(evaluateLines(buildReview(), { draws })[0].status).toBe('already_saved');
  });

  it('skips only the exact repetition of an earlier line', () => {
    const lines = evaluateLines(buildReview([{}, { value: 81 }, {}, { drawDate: '2020-01-01' }]));

    expect(lines.map(({ status, isIncluded }) => [status, isIncluded])).toEqual([
      ['new', true],
      ['new', true],
      ['repeated', false],
      ['new', true],
    ]);
  });
});

describe('groups', () => {
  it.each([
    [null, 'date_required'],
    ['2026-01-02', 'date_in_future'],
    ['1985-03-09', 'date_before_birth'],
    ['2026-01-01', null],
  ])('judges the date %s as %s', (drawDate, errorCode) => {
    expect(evaluateAgainst(buildReview([{ drawDate }])).groups[0].errorCode).toBe(errorCode);
  });

  it('needs no date for a skipped group', () => {
    const review = updateGroup(buildReview([{ drawDate: null }]), 0, { isSkipped: true });

    expect(evaluateAgainst(review).groups).toMatchObject([
      { errorCode: null, isSaved: false, lines: [] },
    ]);
  });

  it.each([
    [500, null],
    [501, 'too_many_results'],
  ])('judges a draw of %i results as %s', (count, errorCode) => {
    const review = buildReview(buildDistinctCandidates(count));

    expect(evaluateAgainst(review).groups[0].errorCode).toBe(errorCode);
  });

  it('counts the stored results of the draw towards its limit', () => {
    const review = buildReview(buildDistinctCandidates(500));

    const [group] = evaluateAgainst(review, buildAccount({ labValueId: 'crp' })).groups;

    expect(group.errorCode).toBe('too_many_results');
  });
});

describe('summary', () => {
  it('counts what is included, doubtful and convertible', () => {
    const review = buildReview([
      VITAMIN_D,
      VITAMIN_D,
      { proposedLabValueId: null },
      { drawDate: '2024-01-01', warnings: [{ code: 'uncertain_date' }] },
    ]);

    expect(summarizeReview(evaluateAgainst(review))).toEqual({
      includedCount: 2,
      attentionCount: 1,
      groupAttentionCount: 1,
      convertibleKeys: new Set([0]),
      hasErrors: false,
      isEmpty: false,
    });
  });

  it('reports an error in any group', () => {
    const review = buildReview([{}, { drawDate: '2030-01-01' }]);

    expect(summarizeReview(evaluateAgainst(review))).toMatchObject({
      hasErrors: true,
      groupAttentionCount: 1,
    });
  });

  it('is empty when everything is already saved', () => {
    const review = buildReview([{ warnings: [{ code: 'uncertain_date' }] }]);

    const summary = summarizeReview(evaluateAgainst(review, buildAccount({})));

    expect(summary).toMatchObject({ isEmpty: true, groupAttentionCount: 0 });
  });
});
