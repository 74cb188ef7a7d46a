import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { assertProperty } from '../../../test/assertProperty.ts';
import { areUnitsEquivalent, findScaleExponent } from '../compareUnits.ts';
import { formatUnit } from '../formatUnit.ts';
import { isKnownUnit } from '../parseUnit.ts';

const SPELLINGS = {
  'g/dL': ['g/dl', 'g/dl*', 'G/DL', 'gm/dL', 'g/100 ml', 'g%', 'gr/dl'],
  'mg/dL': ['mg/dl', 'mg%', 'mg / dl'],
  'µg/dL': ['mcg/dL', 'ug%'],
  'ng/mL': ['µg/L', 'μg/l', 'ug/L', 'mcg/L', 'microg/L'],
  'mIU/L': ['µIU/mL', 'mU/l', 'uUI/mL', 'mIE/l', 'm[IU]/L', 'u[iU]/mL'],
  'U/L': ['IU/L', 'UI/L', 'mU/ml'],
  '10^9/L': [
    '/nl',
    'G/l',
    'g/l',
    'Gpt/l',
    '10⁹/L',
    '10*9/L',
    'x10E3/uL',
    'x E9/L',
    'bil/L',
    'K/mcL',
    'thou/mm3',
    'Thousand/uL',
    'x 10^3/ul',
    'x10³/µL',
    'Tsd./µl',
    'mil/mm³',
    '10**3/mm^3',
    '1000/µl',
  ],
  '10^12/L': ['/pl', 'T/l', 'Tpt/l', 'Mio/µl', '10⁶/µL', '10^6/µL', 'M/uL', 'mill/cumm', 'mil/uL'],
  '/µL': ['/mm³', 'cells/uL', '/cu mm', '1/µl', '10^6/L', '{cells}/uL'],
  'mL/min': ['mL/min/BSA', 'ml/min/KOF'],
  'mL/s': ['ml/s/1,73m²'],
  '‰': ['o/oo'],
  fL: ['fl', 'µm³'],
  '%': ['Vol%', 'Prozent'],
  s: ['sec', 'Sek.', 'seg'],
  'mm/h': ['mm/hr', 'mm/1h', 'mm/Std.'],
  'mmol/mol': ['mmol/mol Hb'],
  'µkat/L': ['µmol/l*s', 'µmol/sl', 'µmol/l/s', 'µmol/s/l'],
  'mg/mmol': ['mg Alb/mmol', 'mg/mmol Cr'],
  '/uL': ['Ery/µl', 'Leu/µl', 'Leuko/µl', 'x mm3', 'por mm³', 'p/mm3'],
  '/hpf': ['x campo', 'por campo', '/BF'],
  'mm/hr': ['mm n.W.', 'mm in 1 hr', 'mm/1ª h', 'mm/1ra hora'],
  percent: ['% of total Hgb', '% d. Norm', '% by wt', '/100 WBC'],
  'IU/L': ['U/l (37°C)'],
  'mg/24h': ['mg/24 hrs', 'mg/24 hours', 'mg/d', 'mg/24 h', 'mg/día'],
  'mg/g': ['mg/g Krea', 'mg/g creatinine', 'µg/mg'],
  'mOsm/kg': ['mosmol/kg', 'mOsm/kg H2O'],
  'mEq/L': ['mval/l'],
  'mL/min/1.73m²': ['ml/min', 'ml/min/1,73 m2', 'mL/min/{1.73_m2}', 'ml/min/1.73qm', 'mL/min/1.73'],
  'mg/L FEU': ['µg/mL FEU', 'µg FEU/ml', 'mg/l (FEU)'],
  ratio: ['', '1', 'index', 'pH', '{ratio}'],
};

describe('areUnitsEquivalent', () => {
  const pairs = Object.entries(SPELLINGS).flatMap(([unit, spellings]) =>
    spellings.map((spelling) => [spelling, unit]),
  );

  it.each(pairs)('takes "%s" for %s', (spelling, unit) => {
    expect(areUnitsEquivalent(spelling, unit)).toBe(true);
  });

  it.each([
    ['/µl', '10^9/L'],
    ['mg/dL', 'mg/L'],
    ['mg/dL', 'mmol/L'],
    ['%', ''],
    ['%', 'L/L'],
    ['mg/L', 'mg/L FEU'],
    ['mg/L DDU', 'mg/L FEU'],
    ['mEq/L', 'mmol/L'],
    ['AU/mL', 'RU/mL'],
    ['mg/kg/d', 'mg/kg'],
  ])('tells "%s" from "%s"', (firstUnit, secondUnit) => {
    expect(areUnitsEquivalent(firstUnit, secondUnit)).toBe(false);
  });

  it('ignores letter case in an unknown unit', () => {
    expect(areUnitsEquivalent('AU/mL', 'au/ml')).toBe(true);
  });

  it('is symmetric', () => {
    const unitArbitrary = fc.oneof(fc.constantFrom(...pairs.flat()), fc.string());

    assertProperty(unitArbitrary, unitArbitrary, (firstUnit, secondUnit) => {
      expect(areUnitsEquivalent(firstUnit, secondUnit)).toBe(
        areUnitsEquivalent(secondUnit, firstUnit),
      );
    });
  });
});

describe('findScaleExponent', () => {
  it.each([
    ['g/L', 'g/dL', -1],
    ['/µl', '10^9/L', -3],
    ['L/L', '%', 2],
    ['‰', '%', -1],
    ['lakh/cumm', '10^9/L', 2],
    ['kU/L', 'U/L', 3],
    ['pmol/L', 'nmol/L', -3],
  ])('scales %s to %s', (fromUnit, toUnit, expected) => {
    expect(findScaleExponent(fromUnit, toUnit)).toBe(expected);
  });

  it('does not choose between a thousand and a million', () => {
    expect(findScaleExponent('mil/µl', '/µl')).toBeNull();
  });
});

describe('isKnownUnit', () => {
  it.each([
    ['mmol/l', true],
    ['negativ', false],
    ['10^4/L', false],
  ])('judges "%s"', (unit, expected) => {
    expect(isKnownUnit(unit)).toBe(expected);
  });
});

describe('formatUnit', () => {
  it.each([
    ['10^12/L', '10¹²/L'],
    ['mg/dl', 'mg/dl'],
    ['ratio', ''],
  ])('shows %s as "%s"', (unit, expected) => {
    expect(formatUnit(unit)).toBe(expected);
  });
});
