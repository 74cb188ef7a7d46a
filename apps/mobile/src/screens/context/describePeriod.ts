import type { ContextEntry } from '@venula/domain';
import type { Localization } from '../../i18n';
import type { EntryGroup } from './groupEntries';

/** Words the validity of an entry: "since May 2026" or "Jul 2024 – Feb 2025". */
export function describePeriod(
  { validFrom, validTo }: Pick<ContextEntry, 'validFrom' | 'validTo'>,
  status: EntryGroup['status'],
  { t, formatDate }: Pick<Localization, 't' | 'formatDate'>,
): string {
  const startDay = formatDate(validFrom, 'medium');
  const startMonth = formatDate(validFrom, 'monthYear');
  if (validTo === null) {
    if (status === 'current') return t('context.since', { date: startMonth });
    // A past entry without an end is a replaced weight.
    return status === 'upcoming' ? t('context.from', { date: startDay }) : startDay;
  }
  if (validTo === validFrom) return startDay;

  const endMonth = formatDate(validTo, 'monthYear');
  if (status === 'past' && endMonth !== startMonth) return `${startMonth} – ${endMonth}`;
  return `${startDay} – ${formatDate(validTo, 'medium')}`;
}
