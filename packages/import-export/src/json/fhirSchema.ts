import { z } from 'zod';
import { cellField, textField } from './jsonFields.ts';

const conceptSchema = z.object({
  text: textField,
  coding: z.array(z.object({ system: textField, code: textField, display: textField })).nullish(),
});
export type Concept = z.infer<typeof conceptSchema>;

const quantitySchema = z.object({
  value: cellField,
  comparator: textField,
  unit: textField,
  code: textField,
});
export type FhirQuantity = z.infer<typeof quantitySchema>;

/** The fields of an R4 or DSTU2 Observation that the import reads. */
export const observationSchema = z.object({
  status: textField,
  /** A list in R4 and one concept in DSTU2. */
  category: z.union([z.array(conceptSchema), conceptSchema]).nullish(),
  code: conceptSchema,
  effectiveDateTime: textField,
  effectivePeriod: z.object({ start: textField }).nullish(),
  effectiveInstant: textField,
  issued: textField,
  valueQuantity: quantitySchema.nullish(),
  valueInteger: cellField,
  valueString: textField,
  valueCodeableConcept: conceptSchema.nullish(),
  /** The members of a panel: `hasMember` in R4 and `related` in DSTU2. */
  hasMember: z.array(z.unknown()).nullish(),
  related: z.array(z.unknown()).nullish(),
  referenceRange: z
    .array(
      z.object({ text: textField, low: quantitySchema.nullish(), high: quantitySchema.nullish() }),
    )
    .nullish(),
});
export type Observation = z.infer<typeof observationSchema>;
