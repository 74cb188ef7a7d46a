import { describe, expect, it } from 'vitest';
import {
  buildCustomLabValue,
  buildLabValueDefinition,
  buildRangeRule,
  buildResult,
} from '../../../test/builders.ts';
import { defineCustomLabValue } from '../../labValueDefinition.ts';
import { findEffectiveRange, findRangeRule, getPatient } from '../effectiveRange.ts';
import { evaluateResult } from '../evaluateResult.ts';

function buildInputs(fields = {}) {
  return {
    definition: buildLabValueDefinition(),
    override: null,
    patient: { sex: 'female', ageYears: 40 },
    ...fields,
  };
}

describe('getPatient', () => {
  it('measures the age at the given date', () => {
    expect(getPatient({ sex: 'male', birthDate: '2000-05-01' }, '2010-05-01')).toEqual({
      sex: 'male',
      ageYears: 10,
    });
  });

  it.each([
    { sex: null, birthDate: '2000-05-01' },
    { sex: 'male', birthDate: null },
  ])('returns null for the incomplete profile %j', (profile) => {
    expect(getPatient(profile, '2010-05-01')).toBeNull();
  });
});

describe('findRangeRule', () => {
  const anyRule = buildRangeRule({ sex: 'any' });
  const maleRule = buildRangeRule({ sex: 'male', ageMaxYears: 50 });

  it('prefers the rule for the sex', () => {
    expect(findRangeRule([anyRule, maleRule], { sex: 'male', ageYears: 18 })).toBe(maleRule);
  });

  it('falls back to sex any', () => {
    expect(findRangeRule([maleRule, anyRule], { sex: 'female', ageYears: 40 })).toBe(anyRule);
  });

  it('excludes ageMaxYears', () => {
    expect(findRangeRule([maleRule], { sex: 'male', ageYears: 50 })).toBeNull();
  });

  it('never gives a child the adult rule', () => {
    expect(findRangeRule([anyRule], { sex: 'male', ageYears: 17.99 })).toBeNull();
  });
});

describe('findEffectiveRange', () => {
  it('uses the catalogue rule by default', () => {
    expect(findEffectiveRange(buildInputs())).toEqual({ low: 15, high: 150, origin: 'catalogue' });
  });

  it('keeps the empty bound of an override open', () => {
    const override = { low: 40, high: null };

    expect(findEffectiveRange(buildInputs({ override }))).toEqual({
      ...override,
      origin: 'override',
    });
  });

  it('uses the own range of a custom value', () => {
    const definition = defineCustomLabValue(buildCustomLabValue({ low: 1, high: 2 }));

    expect(findEffectiveRange(buildInputs({ definition }))).toEqual({
      low: 1,
      high: 2,
      origin: 'custom',
    });
  });

  it('has none for a custom value without bounds', () => {
    const definition = defineCustomLabValue(buildCustomLabValue({ low: null, high: null }));

    expect(findEffectiveRange(buildInputs({ definition }))).toBeNull();
  });

  it('has none before the profile is set up', () => {
    expect(findEffectiveRange(buildInputs({ patient: null }))).toBeNull();
  });
});

describe('evaluateResult', () => {
  it('judges a result in another spelling of the unit', () => {
    expect(evaluateResult(buildResult({ value: 11, unit: 'µg/l' }), buildInputs()).verdict).toBe(
      'low',
    );
  });

  it('gives no verdict in another unit, even a convertible one', () => {
    expect(evaluateResult(buildResult({ unit: 'µg/dL' }), buildInputs()).verdict).toBe(
      'unit_differs',
    );
  });

  it('judges a dimensionless value without a unit', () => {
    const definition = buildLabValueDefinition({ unit: 'ratio' });

    expect(evaluateResult(buildResult({ unit: '' }), buildInputs({ definition })).verdict).toBe(
      'in_range',
    );
  });
});
