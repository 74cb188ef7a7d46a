import { describe, expect, it } from 'vitest';
import {
  assertProperty,
  labNumberArbitrary,
  rangeArbitrary,
} from '../../../test/assertProperty.ts';
import { getBarMarker, getBarScale } from '../barScale.ts';
import { getVerdict } from '../verdict.ts';

describe('getBarScale', () => {
  it('adds a quarter of the width on both sides', () => {
    expect(getBarScale({ low: 12, high: 16 })).toEqual({
      min: 11,
      max: 17,
      bandStart: 1 / 6,
      bandEnd: 5 / 6,
    });
  });

  it('spans 0 to 1.25 times an upper bound', () => {
    expect(getBarScale({ low: null, high: 4 })).toEqual({
      min: 0,
      max: 5,
      bandStart: 0,
      bandEnd: 0.8,
    });
  });

  it('spans 0 to twice a lower bound', () => {
    expect(getBarScale({ low: 60, high: null })).toEqual({
      min: 0,
      max: 120,
      bandStart: 0.5,
      bandEnd: 1,
    });
  });

  it.each([
    [null, 0, -1, 1],
    [0, null, -1, 1],
    [-2, null, -4, 0],
    [null, -2, -4, 0],
    [3, 3, 0, 6],
  ])('keeps a width for %s to %s', (low, high, min, max) => {
    expect(getBarScale({ low, high })).toMatchObject({ min, max });
  });

  it('has no scale without bounds', () => {
    expect(getBarScale({ low: null, high: null })).toBeNull();
  });
});

describe('getBarMarker', () => {
  it.each([
    [17, 12, 22],
    [1.3, 0.8, 1.8],
  ])('centres %d in %d to %d', (value, low, high) => {
    expect(getBarMarker(value, getBarScale({ low, high })).position).toBeCloseTo(0.5);
  });

  it.each([
    [10, 0, 'below'],
    [11, 0, null],
    [17, 1, null],
    [18, 1, 'above'],
  ])('clamps %d to the end of the bar', (value, position, overflow) => {
    expect(getBarMarker(value, getBarScale({ low: 12, high: 16 }))).toEqual({ position, overflow });
  });

  it('lies on the band exactly when the value is in range', () => {
    assertProperty(labNumberArbitrary, rangeArbitrary, (value, range) => {
      const scale = getBarScale(range);
      const { position } = getBarMarker(value, scale);

      expect(scale.bandStart <= position && position <= scale.bandEnd).toBe(
        getVerdict({ value }, range) === 'in_range',
      );
    });
  });
});
