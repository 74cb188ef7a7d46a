import type { IsoDate } from '../schemas/common.ts';

const MS_PER_HOUR = 3_600_000;
const MS_PER_DAY = 24 * MS_PER_HOUR;
/** Kiritimati, UTC+14, is the first time zone to reach each date. */
const MAX_UTC_OFFSET_HOURS = 14;

function formatUtcDate(epochMs: number): IsoDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the date, or null if the calendar has no such day. `month` counts from 1. */
export function createIsoDate(year: number, month: number, day: number): IsoDate | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
  return exists && date.getUTCDate() === day ? formatUtcDate(date.getTime()) : null;
}

/** Returns the number of days since 1970-01-01. */
export function getEpochDay(date: IsoDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** 29 February becomes 1 March in a year without it. */
export function addYears(date: IsoDate, yearCount: number): IsoDate {
  return formatUtcDate(new Date(date).setUTCFullYear(getYear(date) + yearCount));
}

/** Returns the age on `date` in fractional years. It is a whole number exactly on a birthday. */
export function getAgeYears(birthDate: IsoDate, date: IsoDate): number {
  const yearDifference = getYear(date) - getYear(birthDate);
  const hasHadBirthday = addYears(birthDate, yearDifference) <= date;
  const completedYears = hasHadBirthday ? yearDifference : yearDifference - 1;
  const lastBirthday = getEpochDay(addYears(birthDate, completedYears));
  const nextBirthday = getEpochDay(addYears(birthDate, completedYears + 1));
  return completedYears + (getEpochDay(date) - lastBirthday) / (nextBirthday - lastBirthday);
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): IsoDate {
  return formatUtcDate(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()));
}

/** Returns noon of `date` in the device's time zone, for date pickers and formatters. */
export function createLocalNoon(date: IsoDate): Date {
  return new Date(`${date}T12:00:00`);
}

/** Returns the latest date that is today anywhere, so that no user's today counts as future. */
export function getLatestToday(now: Date): IsoDate {
  return formatUtcDate(now.getTime() + MAX_UTC_OFFSET_HOURS * MS_PER_HOUR);
}
