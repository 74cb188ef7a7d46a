import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { assertProperty } from '../../../test/assertProperty.ts';
import { buildLabValueDefinition, buildResult } from '../../../test/builders.ts';
import { getVerdict } from '../../ranges/verdict.ts';
import { formatResultValue } from '../../record/formatResultValue.ts';
import { convertPrintedRange, convertResult } from '../convertResult.ts';
import { convertValue, isDefinitionUnit } from '../convertUnit.ts';

const vitaminD = buildLabValueDefinition({
  unit: 'ng/mL',
  decimals: 1,
  conversions: [{ unit: 'nmol/L', factor: 0.40064 }],
});
const sodium = buildLabValueDefinition({
  unit: 'mmol/L',
  conversions: [
    { unit: 'mEq/L', factor: 1 },
    { unit: 'mg/dL', factor: 0.435 },
  ],
});
const leukocytes = buildLabValueDefinition({ unit: '10^9/L', decimals: 1 });

describe('isDefinitionUnit', () => {
  it.each([
    ['mEq/L', true],
    ['mg/dL', false],
    ['U/L', false],
  ])('judges sodium in %s', (unit, expected) => {
    expect(isDefinitionUnit(unit, sodium)).toBe(expected);
  });

  it('does not take a conversion with an offset for a spelling', () => {
    const definition = buildLabValueDefinition({
      conversions: [{ unit: 'K', factor: 1, offset: 2 }],
    });

    expect(isDefinitionUnit('K', definition)).toBe(false);
  });
});

describe('convertValue', () => {
  it('combines an SI prefix with a factor', () => {
    expect(convertValue(0.075, 'µmol/L', vitaminD)).toBe(30.048);
  });

  it('adds the offset of an affine conversion', () => {
    const hba1c = buildLabValueDefinition({
      unit: '%',
      conversions: [{ unit: 'mmol/mol', factor: 0.09148, offset: 2.152 }],
    });

    expect(convertValue(48, 'mmol/mol', hba1c)).toBe(6.54304);
  });

  it('scales a fraction to percent once', () => {
    expect(convertValue(0.42, 'L/L', buildLabValueDefinition({ unit: '%' }))).toBe(42);
  });
});

describe('convertResult', () => {
  it('invents no precision', () => {
    const converted = convertResult(buildResult({ value: 75, unit: 'nmol/L' }), vitaminD, null);

    expect(formatResultValue(converted, vitaminD, 'en')).toBe('30.0');
  });

  it('keeps the original number and unit', () => {
    const converted = convertResult(buildResult({ value: 75, unit: 'nmol/L' }), vitaminD, null);

    expect(converted).toMatchObject({ unit: 'ng/mL', originalValue: 75, originalUnit: 'nmol/L' });
  });

  it.each([
    [6850, '6.85'],
    [7000, '7'],
  ])('keeps the digits of %d when only the power of ten changes', (value, expected) => {
    const converted = convertResult(buildResult({ value, unit: '/µl' }), leukocytes, null);

    expect(formatResultValue(converted, leukocytes, 'en')).toBe(expected);
  });

  it('does not round a small number to zero', () => {
    expect(convertResult(buildResult({ value: 0.1, unit: 'nmol/L' }), vitaminD, null).value).toBe(
      0.04,
    );
  });

  it('adds a decimal place where rounding would reach a bound', () => {
    const result = buildResult({ value: 74.8, unit: 'nmol/L' });

    expect(convertResult(result, vitaminD, { low: 30, high: 100 }).value).toBe(29.97);
  });

  it('never changes a verdict by rounding', () => {
    const range = { low: 30, high: 31 };
    const valueArbitrary = fc.integer({ min: 7400, max: 7800 }).map((digits) => digits / 100);

    assertProperty(valueArbitrary, fc.constantFrom(null, '<', '>='), (value, comparator) => {
      const converted = convertResult(
        buildResult({ value, comparator, unit: 'nmol/L' }),
        vitaminD,
        range,
      );

      expect(getVerdict(converted, range)).toBe(
        getVerdict({ value: value * 0.40064, comparator }, range),
      );
    });
  });

  it.each(['µg/L', 'U/L'])('offers no conversion from %s', (unit) => {
    expect(convertResult(buildResult({ unit }), vitaminD, null)).toBeNull();
  });
});

describe('convertPrintedRange', () => {
  it('converts each bound and keeps an open one open', () => {
    expect(convertPrintedRange({ low: 75, high: null, unit: 'nmol/L' }, vitaminD)).toEqual({
      low: 30,
      high: null,
    });
  });

  it('does not round a range in a spelling of the catalogue unit', () => {
    expect(convertPrintedRange({ low: 135.5, high: 145.5, unit: 'mEq/L' }, sodium)).toEqual({
      low: 135.5,
      high: 145.5,
    });
  });

  it('returns null without an exact conversion', () => {
    expect(convertPrintedRange({ low: 1, high: 2, unit: 'U/L' }, vitaminD)).toBeNull();
  });
});
