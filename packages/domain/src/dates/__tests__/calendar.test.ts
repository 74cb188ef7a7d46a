import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { assertProperty, isoDateArbitrary } from '../../../test/assertProperty.ts';
import {
  addDays,
  addYears,
  createIsoDate,
  createLocalNoon,
  getAgeYears,
  getEpochDay,
  getLatestToday,
  getLocalDate,
} from '../calendar.ts';

afterEach(() => vi.unstubAllEnvs());

describe('createIsoDate', () => {
  it('pads month and day', () => {
    expect(createIsoDate(2024, 2, 9)).toBe('2024-02-09');
  });

  it.each([
    [2023, 2, 29],
    [2024, 13, 1],
    [2024, 0, 1],
    [2024, 4, 31],
    [2024, 1, 0],
    [24, 1, 1],
    [2023, 1, 366],
  ])('returns null for %i-%i-%i', (year, month, day) => {
    expect(createIsoDate(year, month, day)).toBeNull();
  });
});

describe('getEpochDay', () => {
  it('counts days from 1970', () => {
    expect(getEpochDay('1970-02-01')).toBe(31);
  });
});

describe('addDays', () => {
  it('moves any date by the given number of days', () => {
    assertProperty(isoDateArbitrary, fc.integer({ min: -365, max: 365 }), (date, dayCount) => {
      expect(getEpochDay(addDays(date, dayCount)) - getEpochDay(date)).toBe(dayCount);
    });
  });
});

describe('addYears', () => {
  it('keeps day and month', () => {
    expect(addYears('2026-11-18', -3)).toBe('2023-11-18');
  });

  it('moves 29 February to 1 March in a common year', () => {
    expect(addYears('2024-02-29', 1)).toBe('2025-03-01');
  });
});

describe('getAgeYears', () => {
  it('is a whole number on the birthday', () => {
    expect(getAgeYears('2008-03-10', '2026-03-10')).toBe(18);
  });

  it('is one day short of it on the day before', () => {
    expect(getAgeYears('2008-03-10', '2026-03-09')).toBeCloseTo(18 - 1 / 365, 10);
  });

  it('is a fraction in the first year', () => {
    expect(getAgeYears('2024-01-01', '2024-07-02')).toBe(0.5);
  });

  it('grows with every day', () => {
    assertProperty(isoDateArbitrary, fc.nat(40_000), (birthDate, dayCount) => {
      const date = addDays(birthDate, dayCount);

      expect(getAgeYears(birthDate, addDays(date, 1))).toBeGreaterThan(
        getAgeYears(birthDate, date),
      );
    });
  });
});

describe.each(['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland', 'Pacific/Kiritimati'])(
  'in %s',
  (timeZone) => {
    it('keeps a date through a date picker', () => {
      vi.stubEnv('TZ', timeZone);

      expect(getLocalDate(createLocalNoon('2024-03-01'))).toBe('2024-03-01');
    });

    it('does not count the local date as future just after midnight', () => {
      vi.stubEnv('TZ', timeZone);
      const now = new Date(2026, 10, 18, 0, 30);

      expect(getLocalDate(now) <= getLatestToday(now)).toBe(true);
    });
  },
);

describe('getLatestToday', () => {
  it.each([
    ['2026-11-17T09:59:59Z', '2026-11-17'],
    ['2026-11-17T10:00:00Z', '2026-11-18'],
  ])('is at %s the date %s', (instant, expected) => {
    expect(getLatestToday(new Date(instant))).toBe(expected);
  });
});
