import { z } from 'zod';
import {
  comparatorSchema,
  createTextSchema,
  describeIssue,
  idSchema,
  labNumberSchema,
  labValueIdSchema,
  unitSchema,
} from './common.ts';
import { printedRangeSchema } from './range.ts';

export const MAX_RAW_TEXT_LENGTH = 500;

const resultFields = {
  id: idSchema,
  labValueId: labValueIdSchema.nullable(),
  customLabValueId: idSchema.nullable(),
  value: labNumberSchema,
  unit: unitSchema,
  comparator: comparatorSchema.nullable(),
  rawText: createTextSchema(MAX_RAW_TEXT_LENGTH).nullable(),
  printedRange: printedRangeSchema.nullable(),
  /** The number and unit as entered, kept when the user converts the result. */
  originalValue: labNumberSchema.nullable(),
  originalUnit: unitSchema.nullable(),
};

export const resultSchema = z.object(resultFields);
export type Result = z.infer<typeof resultSchema>;

function hasOneLabValue(result: Result): boolean {
  return (result.labValueId === null) !== (result.customLabValueId === null);
}

function hasCompleteOriginal(result: Result): boolean {
  return (result.originalValue === null) === (result.originalUnit === null);
}

const oneLabValueIssue = describeIssue('one_lab_value_required', 'labValueId');
const completeOriginalIssue = describeIssue('original_incomplete', 'originalUnit');

/** An update sends every field, so that it cannot erase one by omission. */
export const resultUpdateSchema = resultSchema
  .refine(hasOneLabValue, oneLabValueIssue)
  .refine(hasCompleteOriginal, completeOriginalIssue);

export const resultCreationSchema = resultSchema
  .extend({
    labValueId: resultFields.labValueId.default(null),
    customLabValueId: resultFields.customLabValueId.default(null),
    comparator: resultFields.comparator.default(null),
    rawText: resultFields.rawText.default(null),
    printedRange: resultFields.printedRange.default(null),
    originalValue: resultFields.originalValue.default(null),
    originalUnit: resultFields.originalUnit.default(null),
  })
  .refine(hasOneLabValue, oneLabValueIssue)
  .refine(hasCompleteOriginal, completeOriginalIssue);
