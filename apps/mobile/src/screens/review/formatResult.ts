import {
  formatQuantity,
  formatResultValue,
  formatUnit,
  type LabValueDefinition,
  type Language,
  type ReviewedResult,
} from '@venula/domain';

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
  return `${formatValue(result, definition, language)} ${formatUnit(result.unit)}`.trimEnd();
}
