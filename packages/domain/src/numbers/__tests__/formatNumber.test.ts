import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { assertProperty, labNumberArbitrary } from '../../../test/assertProperty.ts';
import {
  formatChange,
  formatNumber,
  formatQuantity,
  formatRange,
  formatTypedNumber,
  formatTypedQuantity,
} from '../formatNumber.ts';
import { parseTypedNumber } from '../parseNumber.ts';

describe('formatNumber', () => {
  it.each([
    ['de', '13,4'],
    ['en', '13.4'],
    ['es', '13,4'],
  ])('uses the decimal separator of %s', (language, expected) => {
    expect(formatNumber(13.4, language)).toBe(expected);
  });

  it.each([
    [9999, '9999'],
    [10_000, '10\u00a0000'],
    [4_800_000.1234, '4\u00a0800\u00a0000.1234'],
    [-25_000, '−25\u00a0000'],
  ])('groups the digits of %d', (value, expected) => {
    expect(formatNumber(value, 'en')).toBe(expected);
  });

  it('writes a small number without an exponent', () => {
    expect(formatNumber(0.0000002, 'en')).toBe('0.0000002');
  });

  it('pads to minDecimals', () => {
    expect(formatNumber(30, 'en', 1)).toBe('30.0');
  });

  it('does not round to minDecimals', () => {
    expect(formatNumber(4.204, 'en', 1)).toBe('4.204');
  });
});

describe('formatTypedNumber', () => {
  it('is read back unchanged from a number field', () => {
    assertProperty(labNumberArbitrary, fc.constantFrom('de', 'en', 'es'), (value, language) => {
      expect(parseTypedNumber(formatTypedNumber(value, language))).toBe(value);
    });
  });
});

describe('formatQuantity', () => {
  it.each([
    ['<', '<0.01'],
    ['<=', '≤0.01'],
    ['>', '>0.01'],
    ['>=', '≥0.01'],
    [null, '0.01'],
  ])('shows the comparator %s', (comparator, expected) => {
    expect(formatQuantity({ value: 0.01, comparator }, 'en')).toBe(expected);
  });
});

describe('formatChange', () => {
  it.each([
    [1.2, '+1.2'],
    [-1.2, '−1.2'],
    [0, '±0'],
  ])('signs %d', (difference, expected) => {
    expect(formatChange(difference, 'en')).toBe(expected);
  });
});

describe('formatRange', () => {
  it.each([
    [15, 150, '15–150'],
    [0, 5, '0–5'],
    [null, 5, '≤\u00a05'],
    [60, null, '≥\u00a060'],
    [-2, 3, '−2 … 3'],
    [null, null, ''],
  ])('formats %s to %s', (low, high, expected) => {
    expect(formatRange({ low, high }, 'en')).toBe(expected);
  });
});

describe('formatTypedQuantity', () => {
  it('writes the comparator as a symbol and no digit groups', () => {
    expect(formatTypedQuantity({ value: 12000.5, comparator: '<=' }, 'de')).toBe('≤12000,5');
  });
});
