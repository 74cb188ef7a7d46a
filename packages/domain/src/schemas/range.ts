import { z } from 'zod';
import { describeIssue, labNumberSchema, sexSchema, unitSchema } from './common.ts';

/** Both bounds are inclusive. A null bound is open. */
export const rangeFields = { low: labNumberSchema.nullable(), high: labNumberSchema.nullable() };

export interface Range {
  low: number | null;
  high: number | null;
}

export function hasBound(range: Range): boolean {
  return range.low !== null || range.high !== null;
}

export function hasOrderedBounds({ low, high }: Range): boolean {
  return low === null || high === null || low < high;
}

export const boundRequiredIssue = describeIssue('bound_required', 'low');
export const boundOrderIssue = describeIssue('low_not_below_high', 'high');

/** The range that the laboratory printed beside a result. It never enters the effective range. */
export const printedRangeSchema = z.object({ ...rangeFields, unit: unitSchema });
export type PrintedRange = z.infer<typeof printedRangeSchema>;

/** Covers `ageMinYears <= age < ageMaxYears`. */
export const rangeRuleSchema = z
  .strictObject({
    sex: z.enum([...sexSchema.options, 'any']),
    ageMinYears: z.number().min(0),
    ageMaxYears: z.number().positive(),
    ...rangeFields,
    sourceId: z.string().min(1),
  })
  .refine(hasBound, boundRequiredIssue)
  .refine(hasOrderedBounds, boundOrderIssue);
export type RangeRule = z.infer<typeof rangeRuleSchema>;

export const ADULT_AGE_YEARS = 18;

/** Whether `rule` covers any adult age. It may cover younger ages too. */
export function isAdultRule(rule: RangeRule): boolean {
  return rule.ageMaxYears > ADULT_AGE_YEARS;
}
