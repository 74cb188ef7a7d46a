import {
  boundOrderIssue,
  boundRequiredIssue,
  customLabValueSchema,
  formatTypedNumber,
  getNumberReadings,
  hasBound,
  hasOrderedBounds,
  hasSameNameAndUnit,
  rangeFields,
  type CustomLabValue,
  type Language,
  type Range,
  type Specimen,
} from '@venula/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { numberTextSchema } from '../../design-system';

interface BoundTexts {
  low: string;
  high: string;
}

interface CustomValueTexts extends BoundTexts {
  name: string;
  unit: string;
  specimen: Specimen;
}

type CustomValueContent = Omit<CustomLabValue, 'id' | 'revisionId'>;
export type CustomValueForm = UseFormReturn<CustomValueTexts, unknown, CustomValueContent>;

/** "1.000" may be a thousand. A final 0 is never needed in a fraction, so the user can settle it. */
function isAmbiguousBound(text: string): boolean {
  return text.trim().endsWith('0') && getNumberReadings(text).length > 1;
}

const boundSchema = z
  .string()
  .refine((text) => !isAmbiguousBound(text), { message: 'ambiguous_bound', abort: true })
  .pipe(numberTextSchema)
  .pipe(rangeFields.low);
const boundFields = { low: boundSchema, high: boundSchema };

/** An open bound is an empty field. */
export function formatBoundTexts(range: Range | null, language: Language): BoundTexts {
  function formatBound(bound: number | null = null): string {
    return bound === null ? '' : formatTypedNumber(bound, language);
  }
  return { low: formatBound(range?.low), high: formatBound(range?.high) };
}

export const overrideFormSchema = z
  .object(boundFields)
  .refine(hasBound, boundRequiredIssue)
  .refine(hasOrderedBounds, boundOrderIssue);

/** An import matches a custom value by name and unit, so no two may share both. */
export function createCustomValueFormSchema(
  otherValues: CustomLabValue[],
  duplicateMessage: string,
): z.ZodType<CustomValueContent, CustomValueTexts> {
  const { name, unit, specimen } = customLabValueSchema.shape;
  return z
    .object({ name, unit: unit.trim(), specimen, ...boundFields })
    .refine(hasOrderedBounds, boundOrderIssue)
    .refine((content) => !otherValues.some((other) => hasSameNameAndUnit(other, content)), {
      message: duplicateMessage,
      path: ['name'],
    });
}
