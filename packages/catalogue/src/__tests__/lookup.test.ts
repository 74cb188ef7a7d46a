import { getVerdict } from '@venula/domain';
import { describe, expect, it } from 'vitest';
import { readCsvFixture } from '../../test/readFixture.ts';
import {
  convertToCatalogueUnit,
  findDefaultRange,
  findLabValue,
  isPlausibleValue,
} from '../index.ts';

describe('findDefaultRange', () => {
  const probes = readCsvFixture('range-checks.csv').flatMap((row) =>
    Object.entries({
      low: row.lowTestValue,
      in_range: row.inRangeTestValue,
      high: row.highTestValue,
    })
      .filter(([, value]) => value !== '')
      .map(([verdict, value]) => [row.id, Number(value), verdict, row.sex, Number(row.ageYears)]),
  );

  it.each(probes)('judges %s %d as %s for a %s of %d', (id, value, verdict, sex, ageYears) => {
    const range = findDefaultRange(id, sex, ageYears);

    expect(getVerdict({ value, comparator: null }, range)).toBe(verdict);
  });

  it('has a lower creatine kinase limit for women than for men', () => {
    expect(findDefaultRange('creatine-kinase', 'female', 40).high).toBeLessThan(
      findDefaultRange('creatine-kinase', 'male', 40).high,
    );
  });

  it('gives a child no range where only adults have one', () => {
    expect(findDefaultRange('psa', 'male', 8)).toBeNull();
  });

  it('gives no range for an unknown id', () => {
    expect(findDefaultRange('zonulin', 'female', 40)).toBeNull();
  });
});

describe('convertToCatalogueUnit', () => {
  it.each(readCsvFixture('unit-checks.csv'))('converts $id from $fromUnit', (row) => {
    const value = convertToCatalogueUnit(row.id, Number(row.fromValue), row.fromUnit);

    expect(Math.abs(value / Number(row.expectedValue) - 1)).toBeLessThan(0.01);
  });

  it('does not convert lipoprotein(a) between mass and amount of substance', () => {
    expect(convertToCatalogueUnit('lipoprotein-a', 70, 'nmol/L')).toBeNull();
  });

  it('does not convert a D-dimer that names neither FEU nor DDU', () => {
    expect(convertToCatalogueUnit('d-dimer', 250, 'ng/mL')).toBeNull();
  });
});

describe('isPlausibleValue', () => {
  it('rejects a potassium with a dropped decimal separator', () => {
    expect(isPlausibleValue(findLabValue('potassium'), 44, 'mmol/L')).toBe(false);
  });

  it('converts before it compares', () => {
    expect(isPlausibleValue(findLabValue('haemoglobin'), 140, 'g/L')).toBe(true);
  });
});
