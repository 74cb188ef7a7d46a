import { describe, expect, it } from 'vitest';
import { buildLabValueDefinition, buildResult } from '../../../test/builders.ts';
import { findPrintedRangeDisagreement } from '../printedRange.ts';

const freeT4 = buildLabValueDefinition({
  unit: 'ng/dL',
  decimals: 2,
  conversions: [{ unit: 'pmol/L', factor: 0.0777 }],
});

function findDisagreement(fields, verdict = 'in_range') {
  return findPrintedRangeDisagreement(
    buildResult({ value: 0.85, unit: 'ng/dL', ...fields }),
    freeT4,
    verdict,
  );
}

describe('findPrintedRangeDisagreement', () => {
  it('offers a printed range that gives another verdict as an override', () => {
    expect(findDisagreement({ printedRange: { low: 0.9, high: 1.7, unit: 'ng/dl' } })).toEqual({
      printedVerdict: 'low',
      override: { low: 0.9, high: 1.7 },
    });
  });

  it('converts the override to the catalogue unit', () => {
    expect(
      findDisagreement({ printedRange: { low: 12, high: 22, unit: 'pmol/L' } }).override,
    ).toEqual({ low: 0.93, high: 1.71 });
  });

  it('judges the original number of a converted result', () => {
    const fields = {
      value: 0.93,
      originalValue: 11.95,
      originalUnit: 'pmol/L',
      printedRange: { low: 12, high: 22, unit: 'pmol/L' },
    };

    expect(findDisagreement(fields).printedVerdict).toBe('low');
  });

  it('offers no override for bounds that are not ordered', () => {
    expect(
      findDisagreement({ printedRange: { low: 1, high: 1, unit: 'ng/dL' } }).override,
    ).toBeNull();
  });

  it.each([
    ['without a printed range', null],
    ['when the verdicts agree', { low: 9, high: 19, unit: 'pmol/L' }],
    ['for an inconvertible printed range', { low: 9, high: 19, unit: 'U/L' }],
  ])('returns null %s', (_description, printedRange) => {
    expect(findDisagreement({ printedRange })).toBeNull();
  });

  it('returns null while the unit differs', () => {
    const fields = {
      value: 11,
      unit: 'pmol/L',
      printedRange: { low: 12, high: 22, unit: 'pmol/L' },
    };

    expect(findDisagreement(fields, 'unit_differs')).toBeNull();
  });
});
