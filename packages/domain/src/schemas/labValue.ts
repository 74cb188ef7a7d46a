import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  labValueIdSchema,
  MAX_NAME_LENGTH,
  revisionFields,
  revisionUpdateFields,
  timestampSchema,
  unitSchema,
} from './common.ts';
import {
  boundOrderIssue,
  boundRequiredIssue,
  hasBound,
  hasOrderedBounds,
  rangeFields,
} from './range.ts';

export const specimenSchema = z.enum(['serum', 'plasma', 'whole_blood', 'urine', 'other']);
export type Specimen = z.infer<typeof specimenSchema>;

/** A number in `unit` is `number * factor + offset` in the catalogue unit. */
export const unitConversionSchema = z.strictObject({
  unit: unitSchema,
  factor: z.number().positive(),
  offset: z.number().optional(),
});
export type UnitConversion = z.infer<typeof unitConversionSchema>;

const optionalRangeFields = {
  low: rangeFields.low.default(null),
  high: rangeFields.high.default(null),
};

const customLabValueFields = {
  name: createTextSchema(MAX_NAME_LENGTH).trim().min(1),
  unit: unitSchema,
  specimen: specimenSchema,
  ...rangeFields,
};

export const customLabValueSchema = z.object({
  id: idSchema,
  ...revisionFields,
  ...customLabValueFields,
});
export type CustomLabValue = z.infer<typeof customLabValueSchema>;

export const customLabValueCreationSchema = customLabValueSchema
  .extend(optionalRangeFields)
  .refine(hasOrderedBounds, boundOrderIssue);

export const customLabValueUpdateSchema = z
  .object({ ...revisionUpdateFields, ...customLabValueFields })
  .refine(hasOrderedBounds, boundOrderIssue);
export type CustomLabValueUpdate = z.infer<typeof customLabValueUpdateSchema>;

/** The user's own range for a catalogue value, always in the catalogue unit. */
export const rangeOverrideSchema = z.object({
  labValueId: labValueIdSchema,
  ...revisionFields,
  ...rangeFields,
  updatedAt: timestampSchema,
});
export type RangeOverride = z.infer<typeof rangeOverrideSchema>;

export const rangeOverrideCreationSchema = z
  .object({ labValueId: labValueIdSchema, ...revisionFields, ...optionalRangeFields })
  .refine(hasBound, boundRequiredIssue)
  .refine(hasOrderedBounds, boundOrderIssue);
export type RangeOverrideCreation = z.infer<typeof rangeOverrideCreationSchema>;

export const rangeOverrideUpdateSchema = z
  .object({ ...revisionUpdateFields, ...rangeFields })
  .refine(hasBound, boundRequiredIssue)
  .refine(hasOrderedBounds, boundOrderIssue);
export type RangeOverrideUpdate = z.infer<typeof rangeOverrideUpdateSchema>;
