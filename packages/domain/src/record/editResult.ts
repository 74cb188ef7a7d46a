import type { Result } from '../schemas/result.ts';
import { areUnitsEquivalent } from '../units/compareUnits.ts';

export type ResultEdit = Pick<Result, 'value' | 'comparator' | 'unit'>;

type EditableResult = ResultEdit & Pick<Result, 'printedRange' | 'originalValue' | 'originalUnit'>;

/**
 * Applies the user's `edit`. A new number or unit drops the original of a conversion. A new unit
 * for the same number corrects a misreading, so it also applies to a range printed in the old unit.
 */
export function editResult<Editable extends EditableResult>(
  result: Editable,
  edit: ResultEdit,
): Editable {
  const isSameValue = edit.value === result.value;
  if (isSameValue && edit.unit === result.unit) return { ...result, ...edit };

  const editedResult = { ...result, ...edit, originalValue: null, originalUnit: null };
  const { printedRange } = result;
  if (isSameValue && printedRange !== null && areUnitsEquivalent(printedRange.unit, result.unit)) {
    return { ...editedResult, printedRange: { ...printedRange, unit: edit.unit } };
  }
  return editedResult;
}
