import { findDates, resolveDate, type DateReadings, type IsoDate } from '@venula/domain';
import type { Cell, Line } from '../cells/cell.ts';
import { classifyDates } from './classifyDates.ts';
import type { DateKind } from './dateLabels.ts';
import { inferDocumentDateOrder } from './inferDocumentDateOrder.ts';

export interface DateMention {
  kind: DateKind;
  date: IsoDate;
  /** The date with day and month swapped, if nothing in the document settles their order. */
  alternativeDate: IsoDate | null;
  isInSentence: boolean;
  /** True for the earliest date of a document that labels no date as that of birth. */
  canBeBirthDate: boolean;
}

/** The dates that can be a draw date. Birth dates and future dates are absent. */
export type DateMentions = Map<Cell, DateMention>;

function removeFutureReadings(
  { dayFirst, monthFirst }: DateReadings,
  today: IsoDate,
): DateReadings {
  return {
    dayFirst: dayFirst !== null && dayFirst <= today ? dayFirst : null,
    monthFirst: monthFirst !== null && monthFirst <= today ? monthFirst : null,
  };
}

/** Reads and classifies every date of a document. */
export function findDateMentions(lines: Line[], today: IsoDate): DateMentions {
  const dates = classifyDates(lines).flatMap((date) =>
    findDates(date.cell.text, today).map(({ readings }) => ({ ...date, readings })),
  );
  const order = inferDocumentDateOrder(dates, lines);
  const birthDates = dates
    .filter(({ kind }) => kind === 'birth')
    .flatMap(({ readings }) => [readings.dayFirst, readings.monthFirst]);
  const [earliestDate] = dates
    .map(({ readings }) => resolveDate(readings, order ?? 'dayFirst'))
    .sort();

  const mentions: DateMentions = new Map();
  for (const { cell, kind, isInSentence, readings } of dates) {
    const pastReadings = removeFutureReadings(readings, today);
    const resolvedDate = resolveDate(order === null ? pastReadings : readings, order);
    const date = resolvedDate ?? pastReadings.dayFirst;
    if (date === null || date > today || birthDates.includes(date)) continue;
    const alternativeDate = resolvedDate === null ? pastReadings.monthFirst : null;
    const canBeBirthDate = birthDates.length === 0 && date === earliestDate;
    mentions.set(cell, { kind, date, alternativeDate, isInSentence, canBeBirthDate });
  }
  return mentions;
}
