import type { ValidationCode } from '@venula/domain';
import type { z } from 'zod';
import type { Translate } from '../../i18n';

const DATE_ERROR_CODES = ['date_in_future', 'date_before_birth', 'birth_date_after_draw'] as const;

const RULE_ERROR_CODES = [
  'invalid_number',
  'ambiguous_bound',
  'bound_required',
  'low_not_below_high',
  'one_lab_value_required',
  'original_incomplete',
  'duplicate_id',
  'end_before_start',
  'text_required',
  'weight_required',
  'invalid_character',
] as const satisfies (ValidationCode | 'invalid_number' | 'ambiguous_bound')[];

export type FormErrorCode = (typeof DATE_ERROR_CODES | typeof RULE_ERROR_CODES)[number];

/** Words an issue of one of zod's built-in checks. */
export function translateIssue(issue: z.core.$ZodRawIssue, t: Translate): string {
  const isBlank = typeof issue.input === 'string' && issue.input.trim() === '';
  if (isBlank || issue.input === null || issue.input === undefined) return t('validation.required');

  switch (issue.code) {
    case 'invalid_format':
      return t(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
    case 'too_small':
      if (issue.origin !== 'string') return t('validation.tooSmall');
      return t(issue.exact ? 'validation.exactLength' : 'validation.minLength', {
        limit: String(issue.minimum),
      });
    case 'too_big':
      if (issue.origin !== 'string')
        return t('validation.tooBig', { limit: String(issue.maximum) });
      return t(issue.exact ? 'validation.exactLength' : 'validation.maxLength', {
        limit: String(issue.maximum),
      });
    default:
      return t('validation.invalid');
  }
}

/** Words a `message` that is a `FormErrorCode`. Any other message is translated already. */
export function translateErrorCode(message: string, t: Translate): string {
  const dateCode = DATE_ERROR_CODES.find((code) => code === message);
  if (dateCode !== undefined) return t(`errors.${dateCode}`);
  const ruleCode = RULE_ERROR_CODES.find((code) => code === message);
  return ruleCode === undefined ? message : t(`validation.code.${ruleCode}`);
}
