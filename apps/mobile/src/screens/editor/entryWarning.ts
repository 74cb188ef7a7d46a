import { formatNumber } from '@venula/domain';
import { findNumberWarning, type NumberWarning } from '../../components/numberWarning';
import type { Localization } from '../../i18n';
import { getEntryLabValueId, isEntryUntouched, type ValueEntry } from './valueEntry';

/** Returns the reason to ask about a typed number, or null. An untouched entry gives none. */
export function findEntryWarning(entry: ValueEntry): NumberWarning | null {
  return isEntryUntouched(entry) ? null : findNumberWarning(entry, getEntryLabValueId(entry));
}

export function describeWarning(warning: NumberWarning, { t, language }: Localization): string {
  if (warning.code === 'implausible_value') return t('editor.warning.implausible');
  return t('editor.warning.digitGroup', {
    decimal: formatNumber(warning.value, language),
    grouped: formatNumber(warning.grouped.value, language),
  });
}
