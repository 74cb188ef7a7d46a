import { parseTypedNumber, splitComparator } from '@venula/domain';
import { z } from 'zod';
import type { FormErrorCode } from './validationMessages';

const INVALID_NUMBER: FormErrorCode = 'invalid_number';

/** Reads the text of a `NumberField` as a number. Blank text gives null. */
export const numberTextSchema = z.string().transform((text, context) => {
  if (text.trim() === '') return null;
  const value = parseTypedNumber(text);
  if (value === null) context.addIssue(INVALID_NUMBER);
  return value;
});

/** Reads the text of a `NumberField` as a number with a comparator. Blank text gives null. */
export const quantityTextSchema = z.string().transform((text, context) => {
  if (text.trim() === '') return null;
  const { comparator, numberText } = splitComparator(text);
  const value = parseTypedNumber(numberText);
  if (value !== null) return { value, comparator };
  context.addIssue(INVALID_NUMBER);
  return null;
});
