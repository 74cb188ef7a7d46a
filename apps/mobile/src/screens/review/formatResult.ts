import {
  formatQuantity,
  formatResultValue,
  type LabValueDefinition,
  type Language,
  type ReviewedResult,
} from '@venula/domain';
import { appendUnit } from '../draws/describeResult';

export function formatValue(
  result: ReviewedResult,
  definition: LabValueDefinition | null,
  language: Language,
): string {
  if (definition === null) return formatQuantity(result, language);
  return formatResultValue(result, definition, language);
}

/** Formats the comparator, the number and the unit. */
export function formatResult(
  result: ReviewedResult,
  definition: LabValueDefinition | null,
  language: Language,
): string {
  return appendUnit(formatValue(result, definition, language), result.unit);
}
