import {
  contextEntrySchema,
  formatTypedNumber,
  refineContextSchema,
  type ContextContent,
  type ContextEntry,
  type Language,
} from '@venula/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { numberTextSchema } from '../../design-system';

const contentSchema = contextEntrySchema.omit({ id: true, revisionId: true });
const typedContentSchema = contentSchema.extend({ text: z.string(), numberValue: z.string() });
/** `drugName` is the text that `drugCode` was chosen with. */
const fieldsSchema = typedContentSchema.extend({ drugName: z.string() });

type ContextFormValues = z.infer<typeof fieldsSchema>;
export type ContextForm = UseFormReturn<ContextFormValues, unknown, ContextContent>;

/** A code belongs to a medication only while its text is unedited. */
export function getDrugCode({ kind, text, drugName, drugCode }: ContextFormValues): string | null {
  return kind === 'medication' && text === drugName ? drugCode : null;
}

/** The form keeps what was typed for another kind, so that a change of kind loses nothing. */
function clearHiddenFields(values: ContextFormValues): z.infer<typeof typedContentSchema> {
  const isWeight = values.kind === 'weight';
  return {
    ...values,
    text: isWeight ? '' : values.text,
    numberValue: isWeight ? values.numberValue : '',
    drugCode: getDrugCode(values),
  };
}

export const contextFormSchema = fieldsSchema
  .transform(clearHiddenFields)
  .pipe(typedContentSchema.extend({ numberValue: numberTextSchema }))
  .pipe(refineContextSchema(contentSchema));

export function createFormValues(entry: ContextEntry, language: Language): ContextFormValues {
  const { kind, text, numberValue, drugCode, validFrom, validTo } = entry;
  const numberText = numberValue === null ? '' : formatTypedNumber(numberValue, language);
  return { kind, text, numberValue: numberText, drugCode, drugName: text, validFrom, validTo };
}

export const EMPTY_FORM_VALUES = {
  text: '',
  numberValue: '',
  drugCode: null,
  drugName: '',
  validTo: null,
};
