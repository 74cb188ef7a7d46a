import {
  createTextSchema,
  fastingSchema,
  findDrawDateError,
  isoDateSchema,
  MAX_REASON_LENGTH,
  resultSchema,
  unitSchema,
  type Draw,
  type Fasting,
  type IsoDate,
  type Language,
} from '@venula/domain';
import type { Control, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { quantityTextSchema } from '../../design-system';
import { createEntry, type ValueEntry } from './valueEntry';

export interface DrawFormValues {
  date: IsoDate;
  reason: string;
  fasting: Fasting;
  entries: ValueEntry[];
}

export type DrawForm = UseFormReturn<DrawFormValues, unknown, DrawFormValues>;
export type DrawFormControl = Control<DrawFormValues, unknown, DrawFormValues>;

/** The text stays text, because `readEntry` and `findEntryWarning` depend on how it was typed. */
const entrySchema = z.object({
  text: z.string().refine((text) => quantityTextSchema.safeParse(text).success, 'invalid_number'),
  unit: unitSchema,
  baseline: resultSchema,
  baselineText: z.string(),
});

export function createDrawFormSchema(dateLimits: {
  today: IsoDate;
  birthDate: IsoDate | null;
}): z.ZodType<DrawFormValues, DrawFormValues> {
  return z.object({
    date: isoDateSchema.superRefine((date, context) => {
      const errorCode = findDrawDateError(date, dateLimits);
      if (errorCode !== null) context.addIssue(errorCode);
    }),
    reason: createTextSchema(MAX_REASON_LENGTH).trim(),
    fasting: fastingSchema,
    entries: z.array(entrySchema),
  });
}

export function createFormValues(
  draw: Draw | null,
  today: IsoDate,
  language: Language,
): DrawFormValues {
  if (draw === null) return { date: today, reason: '', fasting: 'unknown', entries: [] };
  const { date, reason, fasting, results } = draw;
  return { date, reason, fasting, entries: results.map((result) => createEntry(result, language)) };
}
