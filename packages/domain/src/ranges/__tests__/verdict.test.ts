import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  assertProperty,
  labNumberArbitrary,
  rangeArbitrary,
} from '../../../test/assertProperty.ts';
import { countVerdicts, getVerdict, isAssessed } from '../verdict.ts';

describe('getVerdict', () => {
  it.each([
    [11.9, 'low'],
    [12, 'in_range'],
    [16, 'in_range'],
    [16.1, 'high'],
  ])('judges %d in 12 to 16 as %s', (value, expected) => {
    expect(getVerdict({ value, comparator: null }, { low: 12, high: 16 })).toBe(expected);
  });

  it.each([
    [-5, { low: null, high: 5 }],
    [95, { low: 40, high: null }],
  ])('treats a null bound as open for %d', (value, range) => {
    expect(getVerdict({ value, comparator: null }, range)).toBe('in_range');
  });

  it.each([null, { low: null, high: null }])('gives no verdict for the range %j', (range) => {
    expect(getVerdict({ value: 1, comparator: null }, range)).toBe('no_range');
  });

  it.each([
    ['<', 0.01, 0.27, 4.2, 'low'],
    ['<', 0.27, 0.27, 4.2, 'low'],
    ['<=', 0.26, 0.27, 4.2, 'low'],
    ['<=', 0.27, 0.27, 4.2, 'indeterminate'],
    ['<', 1, 0.27, 4.2, 'indeterminate'],
    ['<', 5, null, 5, 'in_range'],
    ['<', -1, null, 5, 'in_range'],
    ['<', 0.5, 0, 5, 'in_range'],
    ['<', 10, 0, 5, 'indeterminate'],
    ['<', 10, 0, null, 'in_range'],
    ['>', 5, 0, 5, 'high'],
    ['>=', 6, 0, 5, 'high'],
    ['>=', 5, 0, 5, 'indeterminate'],
    ['>', 4, 0, 5, 'indeterminate'],
    ['>', 90, 60, null, 'in_range'],
    ['>=', 60, 60, null, 'in_range'],
    ['>', 30, 60, null, 'indeterminate'],
  ])('judges %s %d in %s to %s as %s', (comparator, value, low, high, expected) => {
    expect(getVerdict({ value, comparator }, { low, high })).toBe(expected);
  });

  it('gives a comparator a verdict only if every possible value has it', () => {
    assertProperty(
      labNumberArbitrary,
      labNumberArbitrary,
      rangeArbitrary,
      (limit, value, range) => {
        fc.pre(value !== limit);
        const verdict = getVerdict({ value: limit, comparator: value < limit ? '<' : '>' }, range);

        expect([getVerdict({ value, comparator: null }, range), 'indeterminate']).toContain(
          verdict,
        );
      },
    );
  });
});

describe('isAssessed', () => {
  it.each([
    ['low', true],
    ['in_range', true],
    ['high', true],
    ['no_range', false],
  ])('judges %s', (verdict, expected) => {
    expect(isAssessed(verdict)).toBe(expected);
  });
});

describe('countVerdicts', () => {
  it('counts results without a verdict apart', () => {
    const verdicts = [
      'low',
      'high',
      'high',
      'in_range',
      'no_range',
      'indeterminate',
      'unit_differs',
    ];

    expect(countVerdicts(verdicts.map((verdict) => ({ verdict })))).toEqual({
      low: 1,
      inRange: 1,
      high: 2,
      notAssessed: 3,
    });
  });
});
