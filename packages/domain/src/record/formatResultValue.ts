import type { LabValueDefinition } from '../labValueDefinition.ts';
import { formatQuantity } from '../numbers/formatNumber.ts';
import type { Language } from '../schemas/common.ts';
import type { Result } from '../schemas/result.ts';
import { findScaleExponent } from '../units/compareUnits.ts';

/**
 * Formats the number of a result with its comparator. A number that a conversion rounded keeps
 * the decimal places that it was rounded to: 75 nmol/L of vitamin D reads "30.0".
 */
export function formatResultValue(
  result: Pick<Result, 'value' | 'unit' | 'comparator' | 'originalUnit'>,
  definition: Pick<LabValueDefinition, 'decimals'>,
  language: Language,
): string {
  const wasRounded =
    result.originalUnit !== null && findScaleExponent(result.originalUnit, result.unit) === null;
  return formatQuantity(result, language, wasRounded ? definition.decimals : 0);
}
