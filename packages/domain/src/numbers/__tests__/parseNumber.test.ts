import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { assertProperty } from '../../../test/assertProperty.ts';
import {
  inferDecimalSeparator,
  parseNumber,
  parseQuantity,
  parseTypedNumber,
} from '../parseNumber.ts';

describe('parseNumber', () => {
  it.each([
    ['2,45', 2.45],
    ['2.45', 2.45],
    [' 04 ', 4],
    ['00', 0],
    ['-0', 0],
    ['.5', 0.5],
    [',5', 0.5],
    ['−2,5', -2.5],
    ['+3', 3],
    ['0,002', 0.002],
    ['0.002', 0.002],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['4.800.000', 4_800_000],
    ['4,800,000', 4_800_000],
    ["250'000", 250_000],
    ['250 000', 250_000],
    ['250 000,5', 250_000.5],
    ['250 000.5', 250_000.5],
    ['1234.567', 1234.567],
    ['1000000000000000', 1e15],
  ])('reads the unambiguous "%s"', (text, expected) => {
    expect(parseNumber(text, null)).toBe(expected);
  });

  it.each([
    ['6.400', ',', 6400],
    ['6.400', '.', 6.4],
    ['6,125', ',', 6.125],
    ['6,125', '.', 6125],
    ['6.400', null, null],
  ])('reads "%s" under the separator %s', (text, separator, expected) => {
    expect(parseNumber(text, separator)).toBe(expected);
  });

  it('keeps the only reading of a number that breaks the format of its document', () => {
    expect(parseNumber('1.5', ',')).toBe(1.5);
  });

  it.each([
    '',
    '-',
    'negativ',
    '1-4',
    '1:32',
    '1e3',
    '1,2,3',
    '5.',
    'x5',
    '5x',
    '1000000000000001',
  ])('rejects "%s"', (text) => {
    expect(parseNumber(text, '.')).toBeNull();
  });

  it('returns a finite number or null for any text', () => {
    assertProperty(fc.stringMatching(/^[-+0-9.,' e]{0,24}$/), (text) => {
      expect(Number.isFinite(parseNumber(text, ',') ?? 0)).toBe(true);
    });
  });
});

describe('inferDecimalSeparator', () => {
  it.each([
    [['6.400', '13,4'], ','],
    [['6,400', '13.4'], '.'],
    [['6.400', '42'], null],
    [['1,5', '2,5', '3.5'], ','],
  ])('infers from %j the separator %s', (texts, expected) => {
    expect(inferDecimalSeparator(texts)).toBe(expected);
  });
});

describe('parseQuantity', () => {
  it.each([
    ['<0,5', '<'],
    [' < 0,5', '<'],
    ['<=0,5', '<='],
    ['=<0,5', '<='],
    ['≤0,5', '<='],
    ['>0,5', '>'],
    ['>= 0,5', '>='],
    ['=>0,5', '>='],
    ['≥0,5', '>='],
    ['0,5', null],
  ])('reads the comparator of "%s"', (text, comparator) => {
    expect(parseQuantity(text, ',')).toEqual({ value: 0.5, comparator });
  });

  it.each(['<', '1<5'])('rejects "%s"', (text) => {
    expect(parseQuantity(text, ',')).toBeNull();
  });
});

describe('parseTypedNumber', () => {
  it.each([
    ['2,45', 2.45],
    ['2.45', 2.45],
    ['1,020', 1.02],
    [' 12, ', 12],
    ['-3', -3],
    [',5', 0.5],
  ])('reads "%s"', (text, expected) => {
    expect(parseTypedNumber(text)).toBe(expected);
  });

  it.each(['', ',', '1.234,5', '1,234,567', '1 000', '1 000.5', 'Infinity'])(
    'rejects "%s"',
    (text) => {
      expect(parseTypedNumber(text)).toBeNull();
    },
  );
});
