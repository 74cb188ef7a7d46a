import { describe, expect, it } from 'vitest';
import { matchLabValue } from '../matchLabValue.ts';

function matchId(query) {
  return matchLabValue(query)?.labValue.id ?? null;
}

describe('matchLabValue', () => {
  it.each([
    ['%', 'lymphocytes-percent'],
    ['/nl', 'lymphocytes-absolute'],
  ])('chooses the lymphocyte count by the unit %s', (unit, expectedId) => {
    expect(matchId({ name: 'Lymphozyten', unit })).toBe(expectedId);
  });

  it('takes a shared name for the blood value by default', () => {
    expect(matchId({ name: 'Glucose', unit: 'mg/dl' })).toBe('glucose');
  });

  it('takes a shared name for the urine value in a urine section', () => {
    expect(matchId({ name: 'Glucose', unit: 'mg/dl', specimen: 'urine' })).toBe('urine-glucose');
  });

  it('proposes no blood value in a urine section', () => {
    expect(matchId({ name: 'Kalium', unit: 'mmol/l', specimen: 'urine' })).toBeNull();
  });

  it('ignores specimen and method words', () => {
    expect(matchId({ name: 'Ferritin i.S. (ECLIA)', unit: 'ng/ml' })).toBe('ferritin');
  });

  it('marks a misspelled name as uncertain', () => {
    expect(matchLabValue({ name: 'Ferrltin', unit: 'ng/ml' })).toMatchObject({
      labValue: { id: 'ferritin' },
      isCertain: false,
    });
  });

  it('does not take vitamin B2 for a misspelling', () => {
    expect(matchId({ name: 'Vitamin B2', unit: 'µg/l' })).toBeNull();
  });
});
