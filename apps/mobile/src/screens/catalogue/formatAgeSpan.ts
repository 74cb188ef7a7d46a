import type { RangeRule } from '@venula/domain';
import type { Translate } from '../../i18n';

/** The catalogue's `ageMaxYears` of a rule without an upper age limit. */
const OPEN_AGE_YEARS = 120;
const DAYS_PER_YEAR = 365;
const MONTHS_PER_YEAR = 12;
/** The catalogue rounds months to two decimal places of a year: 0.08 is one month. */
const MONTH_TOLERANCE = 0.1;

function formatAge(ageYears: number, t: Translate): string {
  if (Number.isInteger(ageYears)) return t('common.yearCount', { count: ageYears });
  const ageMonths = ageYears * MONTHS_PER_YEAR;
  const monthCount = Math.round(ageMonths);
  if (monthCount > 0 && Math.abs(ageMonths - monthCount) < MONTH_TOLERANCE) {
    return t('catalogue.age.months', { count: monthCount });
  }
  // The first whole day at or past the limit is the one on which the rule changes.
  return t('catalogue.age.days', { count: Math.ceil(ageYears * DAYS_PER_YEAR) });
}

/** Words the ages of a rule. `ageMaxYears` is exclusive, so 18 to 50 reads "18–49 years". */
export function formatAgeSpan(
  { ageMinYears, ageMaxYears }: Pick<RangeRule, 'ageMinYears' | 'ageMaxYears'>,
  t: Translate,
): string {
  const minAge = formatAge(ageMinYears, t);
  const maxAge = formatAge(ageMaxYears, t);
  if (ageMaxYears >= OPEN_AGE_YEARS) {
    return ageMinYears === 0 ? t('catalogue.age.all') : t('catalogue.age.from', { age: minAge });
  }
  if (ageMinYears === 0) return t('catalogue.age.under', { age: maxAge });
  if (!Number.isInteger(ageMinYears) || !Number.isInteger(ageMaxYears)) {
    return t('catalogue.age.between', { minAge, maxAge });
  }
  const lastYear = ageMaxYears - 1;
  if (lastYear === ageMinYears) return minAge;
  return t('catalogue.age.yearSpan', { first: ageMinYears, last: lastYear });
}
