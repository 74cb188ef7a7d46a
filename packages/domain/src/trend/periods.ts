import { addDays, addYears, getEpochDay } from '../dates/calendar.ts';
import type { Measurement } from '../record/evaluateRecord.ts';
import type { IsoDate } from '../schemas/common.ts';

export const TREND_PERIODS = ['1y', '3y', '5y', 'all'] as const;
export type TrendPeriod = (typeof TREND_PERIODS)[number];

const PERIOD_YEAR_COUNTS = { '1y': 1, '3y': 3, '5y': 5 };
/** Gives the time axis a length when the only measurement is from today. */
const MIN_SPAN_DAYS = 90;

/** Both dates are inclusive. */
export interface DateSpan {
  start: IsoDate;
  end: IsoDate;
}

/**
 * Returns the dates that `period` covers for `history` (oldest first). The span ends today, or on a
 * later draw date that was entered in a time zone further east.
 */
export function getPeriodSpan(
  period: TrendPeriod,
  history: Measurement[],
  today: IsoDate,
): DateSpan {
  const lastDate = history.at(-1)?.draw.date ?? today;
  const end = lastDate > today ? lastDate : today;
  if (period !== 'all') return { start: addYears(today, -PERIOD_YEAR_COUNTS[period]), end };

  const firstDate = history[0]?.draw.date ?? today;
  const elapsedDays = getEpochDay(today) - getEpochDay(firstDate);
  // A single date is centred, where it would otherwise sit at the edge of an empty chart.
  const spanDays = firstDate === lastDate ? 2 * elapsedDays : elapsedDays;
  return { start: addDays(today, -Math.max(spanDays, MIN_SPAN_DAYS)), end };
}

export function filterMeasurementsBySpan(history: Measurement[], span: DateSpan): Measurement[] {
  return history.filter(({ draw }) => span.start <= draw.date && draw.date <= span.end);
}
