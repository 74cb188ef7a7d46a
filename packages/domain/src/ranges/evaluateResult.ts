import type { Comparator } from '../schemas/common.ts';
import { isDefinitionUnit } from '../units/convertUnit.ts';
import { findEffectiveRange, type EffectiveRange, type RangeInputs } from './effectiveRange.ts';
import { getVerdict, type Verdict } from './verdict.ts';

export interface Evaluation {
  verdict: Verdict;
  /** In the unit of the lab value, so it does not apply to a result whose unit differs. */
  range: EffectiveRange | null;
}

/** Judges `result` against its effective range. Every verdict that a user sees comes from here. */
export function evaluateResult(
  result: { value: number; unit: string; comparator: Comparator | null },
  inputs: RangeInputs,
): Evaluation {
  const range = findEffectiveRange(inputs);
  if (!isDefinitionUnit(result.unit, inputs.definition)) return { verdict: 'unit_differs', range };
  return { verdict: getVerdict(result, range), range };
}
