import { createLocalNoon, getLocalDate, type IsoDate } from '@venula/domain';
import type { DatePickerProps } from '../ports';

type DateLimits = Pick<DatePickerProps, 'minDate' | 'maxDate'>;

/** The earliest date that the API accepts. Android needs it to offer years before 1970. */
const EARLIEST_DATE = '1900-01-01';

export function clampDate(
  date: IsoDate,
  { minDate = EARLIEST_DATE, maxDate }: DateLimits,
): IsoDate {
  if (maxDate !== undefined && date > maxDate) return maxDate;
  return date < minDate ? minDate : date;
}

export function getOpeningDate(props: DatePickerProps): IsoDate {
  return clampDate(props.value ?? props.initialDate ?? getLocalDate(new Date()), props);
}

/** Every date is a local noon, so that neither a time zone nor a clock change moves it by a day. */
export function createPickerLimits(limits: DateLimits): { minimumDate: Date; maximumDate?: Date } {
  // The library throws if the minimum is after the maximum.
  const minimumDate = createLocalNoon(clampDate(limits.minDate ?? EARLIEST_DATE, limits));
  const maximumDate = limits.maxDate === undefined ? undefined : createLocalNoon(limits.maxDate);
  return { minimumDate, maximumDate };
}
