import { z } from 'zod';
import {
  createTextSchema,
  describeIssue,
  idSchema,
  isoDateSchema,
  revisionFields,
  revisionUpdateFields,
} from './common.ts';

export const MAX_CONTEXT_TEXT_LENGTH = 200;
export const MAX_WEIGHT_KG = 700;

export const contextKindSchema = z.enum(['weight', 'activity', 'diet', 'medication', 'condition']);
export type ContextKind = z.infer<typeof contextKindSchema>;

const contextFields = {
  kind: contextKindSchema,
  validFrom: isoDateSchema,
  validTo: isoDateSchema.nullable(),
  text: createTextSchema(MAX_CONTEXT_TEXT_LENGTH).trim(),
  /** The weight in kg. */
  numberValue: z.number().positive().max(MAX_WEIGHT_KG).nullable(),
  /** The ATC code of a medication that was chosen from the suggestions. */
  drugCode: createTextSchema(16).nullable(),
};

const contextContentSchema = z.object(contextFields);
export type ContextContent = z.infer<typeof contextContentSchema>;

/** Adds the cross-field rules of a context entry to `schema`, for the form and the API alike. */
export function refineContextSchema<Schema extends z.ZodType<ContextContent>>(
  schema: Schema,
): Schema {
  return schema
    .refine(
      (entry) => entry.validTo === null || entry.validTo >= entry.validFrom,
      describeIssue('end_before_start', 'validTo'),
    )
    .refine(
      (entry) => entry.kind !== 'weight' || entry.numberValue !== null,
      describeIssue('weight_required', 'numberValue'),
    )
    .refine(
      (entry) => entry.kind === 'weight' || entry.text !== '',
      describeIssue('text_required', 'text'),
    );
}

export const contextEntrySchema = z.object({ id: idSchema, ...revisionFields, ...contextFields });
export type ContextEntry = z.infer<typeof contextEntrySchema>;

export const contextEntryCreationSchema = refineContextSchema(
  contextEntrySchema.extend({
    validTo: contextFields.validTo.default(null),
    numberValue: contextFields.numberValue.default(null),
    drugCode: contextFields.drugCode.default(null),
  }),
);

export const contextEntryUpdateSchema = refineContextSchema(
  contextContentSchema.extend(revisionUpdateFields),
);
export type ContextEntryUpdate = z.infer<typeof contextEntryUpdateSchema>;

export const drugSchema = z.object({
  atcCode: z.string(),
  /** The active ingredient in the requested language. */
  name: z.string(),
  /** The brand name that matched the query, if one did. */
  brandName: z.string().nullable(),
});
export type Drug = z.infer<typeof drugSchema>;
