import { describe, expect, it } from 'vitest';
import { countDecimals, subtractDecimals } from '../decimals.ts';

describe('countDecimals', () => {
  it.each([
    [150, 0],
    [0.27, 2],
    [1 / 3, 12],
  ])('counts for %d %i places', (value, expected) => {
    expect(countDecimals(value)).toBe(expected);
  });
});

describe('subtractDecimals', () => {
  it.each([
    [11.4, 12.6, -1.2],
    [4.9, 3.85, 1.05],
  ])('subtracts from %d the number %d without binary error', (minuend, subtrahend, expected) => {
    expect(subtractDecimals(minuend, subtrahend)).toBe(expected);
  });
});
