import { z } from 'zod';

export const MAX_NAME_LENGTH = 100;
export const MAX_UNIT_LENGTH = 40;
/** Beyond any laboratory result, and small enough that sums and chart scales stay finite. */
export const MAX_ABSOLUTE_VALUE = 1e15;

/**
 * The messages of cross-field and clock-dependent rules. Each is a code that the app words in the
 * user's language.
 */
export type ValidationCode =
  | 'bound_required'
  | 'low_not_below_high'
  | 'one_lab_value_required'
  | 'original_incomplete'
  | 'duplicate_id'
  | 'end_before_start'
  | 'text_required'
  | 'weight_required'
  | 'invalid_character';

/** Builds the second argument of `refine` for a rule that is reported on `field`. */
export function describeIssue(
  code: ValidationCode,
  field: string,
): { message: ValidationCode; path: string[] } {
  return { message: code, path: [field] };
}

/** User text of at most `maxLength` characters. PostgreSQL cannot store U+0000. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'invalid_character' satisfies ValidationCode);
}

/** Lower case, as PostgreSQL returns it, so that ids compare as strings. */
export const idSchema = z.uuid().toLowerCase();
export const labValueIdSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);
export const timestampSchema = z.iso.datetime();
export const unitSchema = createTextSchema(MAX_UNIT_LENGTH);
export const labNumberSchema = z.number().min(-MAX_ABSOLUTE_VALUE).max(MAX_ABSOLUTE_VALUE);

/** A calendar date from the year 1900 on, as `YYYY-MM-DD`. Such strings sort chronologically. */
export const isoDateSchema = z.iso.date().regex(/^(19|2\d)/);
export type IsoDate = z.infer<typeof isoDateSchema>;

export const languageSchema = z.enum(['de', 'en', 'es']);
export type Language = z.infer<typeof languageSchema>;

export const sexSchema = z.enum(['female', 'male']);
export type Sex = z.infer<typeof sexSchema>;

export const comparatorSchema = z.enum(['<', '<=', '>', '>=']);
export type Comparator = z.infer<typeof comparatorSchema>;

/** The revision that a write creates. It is the id of the queue entry, which makes a replay safe. */
export const revisionFields = { revisionId: idSchema };

/** An update or a delete also names the revision that it started from. */
export const revisionUpdateFields = { revisionId: idSchema, baseRevisionId: idSchema };

export const deletionSchema = z.object(revisionUpdateFields);
export type Deletion = z.infer<typeof deletionSchema>;
