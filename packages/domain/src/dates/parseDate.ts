import type { IsoDate } from '../schemas/common.ts';
import { createIsoDate, getYear } from './calendar.ts';
import { parseMonthName } from './monthNames.ts';

export type DateOrder = 'dayFirst' | 'monthFirst';

/**
 * The date under each order of day and month, or null where that order gives no date. A spelling
 * that fixes the order itself (ISO, a month name) has the same date under both.
 */
export type DateReadings = Record<DateOrder, IsoDate | null>;

export interface DateMatch {
  readings: DateReadings;
  /** The offsets of the date in the searched text; `end` is exclusive. */
  start: number;
  end: number;
}

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
const LETTER = 'a-zäé';
const MONTH_NAME = `([${LETTER}]{3,10})\\.?`;
/** Four digits may have a time joined to them, as in "18.11.202607:45". */
const YEAR = String.raw`(\d{4}(?=\d\d:|\D|$)|\d{2}(?!:?\d))`;
const ORDINAL = '(?:st|nd|rd|th)?';

type DateParts = [first: string, second: string, third: string];

interface DateSpelling {
  pattern: RegExp;
  readParts: (parts: DateParts, today: IsoDate) => DateReadings;
}

/** A two-digit year is the latest such year that is not after the year of `today`. */
function expandYear(digits: string, today: IsoDate): number {
  if (digits.length === 4) return Number(digits);
  const year = 2000 + Number(digits);
  return year <= getYear(today) ? year : year - 100;
}

function createDate(year: number, month: number | null, day: string): IsoDate | null {
  if (month === null || year < MIN_YEAR || year > MAX_YEAR) return null;
  return createIsoDate(year, month, Number(day));
}

function createFixedReadings(date: IsoDate | null): DateReadings {
  return { dayFirst: date, monthFirst: date };
}

const SPELLINGS: DateSpelling[] = [
  {
    pattern: /\b(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?=\d\d:|\D|$)/g,
    readParts: ([year, month, day]) =>
      createFixedReadings(createDate(Number(year), Number(month), day)),
  },
  {
    // No locale puts the month first when it separates with points.
    pattern: new RegExp(String.raw`(?<![\d.])(\d{1,2})\. ?(\d{1,2})\. ?${YEAR}`, 'g'),
    readParts: ([day, month, year], today) => ({
      dayFirst: createDate(expandYear(year, today), Number(month), day),
      monthFirst: null,
    }),
  },
  {
    pattern: new RegExp(
      String.raw`(?<![\d/-])(\d{1,2})(?:[/-]| / (?=\d+ / \d{4}))(\d{1,2})(?:[/-]| / (?=\d{4}))${YEAR}`,
      'g',
    ),
    readParts: ([first, second, year], today) => ({
      dayFirst: createDate(expandYear(year, today), Number(second), first),
      monthFirst: createDate(expandYear(year, today), Number(first), second),
    }),
  },
  {
    pattern: new RegExp(
      String.raw`\b(\d{1,2})${ORDINAL}\.?(?: de |[ /-])?${MONTH_NAME},?(?: del? |[ /-])?${YEAR}`,
      'gi',
    ),
    readParts: ([day, month, year], today) =>
      createFixedReadings(createDate(expandYear(year, today), parseMonthName(month), day)),
  },
  {
    pattern: new RegExp(
      String.raw`(?<![${LETTER}])${MONTH_NAME}[ /-](\d{1,2})${ORDINAL},?[ /-](\d{4})\b`,
      'gi',
    ),
    readParts: ([month, day, year]) =>
      createFixedReadings(createDate(Number(year), parseMonthName(month), day)),
  },
];

/** Finds the dates in `text`, from left to right. `today` resolves two-digit years. */
export function findDates(text: string, today: IsoDate): DateMatch[] {
  const matches: DateMatch[] = [];
  for (const { pattern, readParts } of SPELLINGS) {
    for (const match of text.matchAll(pattern)) {
      const readings = readParts(match.slice(1) as DateParts, today);
      const start = match.index;
      const end = start + match[0].length;
      const isDate = readings.dayFirst !== null || readings.monthFirst !== null;
      const overlapsMatch = matches.some((other) => start < other.end && other.start < end);
      if (isDate && !overlapsMatch) matches.push({ readings, start, end });
    }
  }
  return matches.sort((first, second) => first.start - second.start);
}

const TIME_SUFFIX = /^(?:[T, ]*\d{1,2}:\d\d[\d:.+\-Z ]*(?:[ap]\.? ?m\.?|uhr|h)?)?$/i;

/** Parses a text that is one date, optionally followed by a time. Returns null for anything else. */
export function parseDate(text: string, today: IsoDate): DateReadings | null {
  const trimmedText = text.trim().replace(/\s+/g, ' ');
  const [match] = findDates(trimmedText, today);
  if (match?.start !== 0) return null;
  return TIME_SUFFIX.test(trimmedText.slice(match.end)) ? match.readings : null;
}

/** Returns the order that the unambiguous dates of one document agree on, or null. */
export function inferDateOrder(dates: DateReadings[]): DateOrder | null {
  const needsDayFirst = dates.some((readings) => readings.monthFirst === null);
  const needsMonthFirst = dates.some((readings) => readings.dayFirst === null);
  if (needsDayFirst === needsMonthFirst) return null;
  return needsDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Returns the date, or null if it has two readings and `order` is unknown. */
export function resolveDate(readings: DateReadings, order: DateOrder | null): IsoDate | null {
  const { dayFirst, monthFirst } = readings;
  if (dayFirst === null || monthFirst === null || dayFirst === monthFirst) {
    return dayFirst ?? monthFirst;
  }
  return order === null ? null : readings[order];
}
