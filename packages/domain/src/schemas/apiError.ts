import { z } from 'zod';
import { importFailureCodeSchema } from './import.ts';

export const apiErrorCodeSchema = z.enum([
  'invalid_input',
  'unauthorized',
  'invalid_credentials',
  'invalid_code',
  'email_taken',
  'email_already_verified',
  'mail_unavailable',
  'consent_required',
  'not_found',
  'revision_conflict',
  'date_in_future',
  'date_before_birth',
  'birth_date_after_draw',
  'unknown_lab_value',
  'unit_in_use',
  'payload_too_large',
  'rate_limited',
  'summary_failed',
  'internal_error',
  ...importFailureCodeSchema.options,
]);
export type ApiErrorCode = z.infer<typeof apiErrorCodeSchema>;

export const apiErrorSchema = z.object({
  code: apiErrorCodeSchema,
  /** For developers. The app words `code` instead. */
  message: z.string(),
  /** With `revision_conflict`: the stored record. */
  serverCopy: z.unknown().optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
