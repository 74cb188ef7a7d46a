import type { Draw, Patient } from '@venula/domain';
import type { Translate } from '../i18n';

/** Returns "Check-up · Fasting". It is empty for a draw without a reason and a fasting status. */
export function describeReasonAndFasting({ reason, fasting }: Draw, t: Translate): string {
  const fastingText = fasting === 'unknown' ? '' : t(`common.fasting.${fasting}`);
  return [reason, fastingText].filter(Boolean).join(' · ');
}

/** Returns "Female, 40 years". */
export function describePatient({ sex, ageYears }: Patient, t: Translate): string {
  return `${t(`common.sex.${sex}`)}, ${t('common.yearCount', { count: Math.floor(ageYears) })}`;
}
