import { rangeRuleSchema, specimenSchema, unitConversionSchema } from '@venula/domain';
import { z } from 'zod';

const textSchema = z.string().min(1);
const localizedTextSchema = z.strictObject({ de: textSchema, en: textSchema, es: textSchema });

/** One entry of a category file in `data/lab-values/`. */
export const labValueSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  categoryId: textSchema,
  specimen: specimenSchema,
  unit: textSchema,
  loinc: textSchema.nullable(),
  /** Decimal places for derived numbers in the catalogue unit: conversions and averages. */
  decimals: z.int().min(0).max(4),
  names: localizedTextSchema,
  /** The name in rows and chips. Unique within a language. */
  shortNames: localizedTextSchema,
  descriptions: localizedTextSchema,
  highMeaning: localizedTextSchema,
  lowMeaning: localizedTextSchema,
  /** Names as laboratories print them, in any language, beyond `names` and `shortNames`. */
  aliases: z.array(textSchema),
  /** Only conversions that SI prefixes do not imply, such as mass to amount of substance. */
  conversions: z.array(unitConversionSchema),
  /** In the catalogue unit. A number outside is more likely misread or mistyped than real. */
  plausibleRange: z.strictObject({ low: z.number(), high: z.number() }),
  rangeRules: z.array(rangeRuleSchema),
});
export type LabValue = z.infer<typeof labValueSchema>;

export const categorySchema = z.strictObject({ id: textSchema, names: localizedTextSchema });
export type Category = z.infer<typeof categorySchema>;

/** One entry of `data/sources.json`, referenced by a range rule's `sourceId`. */
export const rangeSourceSchema = z.strictObject({
  id: textSchema,
  /** A proper name that reads the same in every language. */
  name: textSchema,
  url: z.url().nullable(),
});
export type RangeSource = z.infer<typeof rangeSourceSchema>;
