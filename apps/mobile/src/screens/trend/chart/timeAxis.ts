import { getEpochDay, getYear, type DateSpan, type IsoDate } from '@venula/domain';

const DAYS_PER_MONTH = 30.44;
const MONTHS_PER_YEAR = 12;
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 60, 120, 240];
const MAX_MONTH_STEP = 600;

/** The widths of "2026" and of the longest month label, "Sept. 2026", with a gap. */
export const TIME_LABEL_WIDTHS = { year: 38, month: 68 };

export interface TimeTicks {
  precision: keyof typeof TIME_LABEL_WIDTHS;
  dates: IsoDate[];
}

/** Returns the position of `date`, from 0 at the start of `span` to 1 at its end. */
export function getTimeFraction(date: IsoDate, span: DateSpan): number {
  const startDay = getEpochDay(span.start);
  return (getEpochDay(date) - startDay) / (getEpochDay(span.end) - startDay);
}

function getPrecision(monthStep: number): TimeTicks['precision'] {
  return monthStep < MONTHS_PER_YEAR ? 'month' : 'year';
}

/** `monthIndex` counts from January of year 0. */
function getMonthStart(monthIndex: number): IsoDate {
  const month = String((monthIndex % MONTHS_PER_YEAR) + 1).padStart(2, '0');
  return `${Math.floor(monthIndex / MONTHS_PER_YEAR)}-${month}-01`;
}

/** Returns as many evenly spaced month or year starts in `span` as have room for their labels. */
export function getTimeTicks(span: DateSpan, axisWidth: number): TimeTicks {
  const monthCount = (getEpochDay(span.end) - getEpochDay(span.start)) / DAYS_PER_MONTH;
  const monthStep =
    MONTH_STEPS.find(
      (step) => (axisWidth * step) / monthCount >= TIME_LABEL_WIDTHS[getPrecision(step)],
    ) ?? MAX_MONTH_STEP;

  const dates: IsoDate[] = [];
  const firstIndex = Math.ceil((getYear(span.start) * MONTHS_PER_YEAR) / monthStep) * monthStep;
  for (let index = firstIndex; getMonthStart(index) <= span.end; index += monthStep) {
    dates.push(getMonthStart(index));
  }
  return { precision: getPrecision(monthStep), dates: dates.filter((date) => date >= span.start) };
}
