import { describe, expect, it } from 'vitest';
import { findBirthDateError, findDrawDateError } from '../dateRules.ts';

const today = '2026-11-18';

describe('findDrawDateError', () => {
  it.each([
    ['today', today, null],
    ['tomorrow', '2026-11-19', 'date_in_future'],
    ['the birth date', '1985-03-10', null],
    ['the day before birth', '1985-03-09', 'date_before_birth'],
  ])('judges %s', (_description, drawDate, expected) => {
    expect(findDrawDateError(drawDate, { today, birthDate: '1985-03-10' })).toBe(expected);
  });

  it('accepts any past date without a birth date', () => {
    expect(findDrawDateError('1901-01-01', { today, birthDate: null })).toBeNull();
  });
});

describe('findBirthDateError', () => {
  it.each([
    ['today', today, null, null],
    ['tomorrow', '2026-11-19', null, 'date_in_future'],
    ['the date of the first draw', '2020-05-01', '2020-05-01', null],
    ['a date after the first draw', '2020-05-02', '2020-05-01', 'birth_date_after_draw'],
  ])('judges %s', (_description, birthDate, firstDrawDate, expected) => {
    expect(findBirthDateError(birthDate, { today, firstDrawDate })).toBe(expected);
  });
});
