import { subtractDecimals } from '../numbers/decimals.ts';
import { areUnitsEquivalent } from '../units/compareUnits.ts';
import type { EvaluatedRecord, Measurement } from './evaluateRecord.ts';

export interface Change {
  previous: Measurement;
  difference: number;
}

/** Whether the numbers of two measurements of one lab value can be compared. */
export function haveSameUnit(first: Measurement, second: Measurement): boolean {
  const areBothInDefinitionUnit =
    first.verdict !== 'unit_differs' && second.verdict !== 'unit_differs';
  return areBothInDefinitionUnit || areUnitsEquivalent(first.result.unit, second.result.unit);
}

/**
 * Returns the change since the latest earlier draw that has an exact number in the same unit.
 * A result with a comparator has no change and is the baseline of none.
 */
export function findChange(measurement: Measurement, record: EvaluatedRecord): Change | null {
  if (measurement.result.comparator !== null) return null;
  const history = record.histories.get(measurement.definition.id) ?? [];
  const previous = history
    .slice(0, history.indexOf(measurement))
    .findLast(
      (other) =>
        other.draw !== measurement.draw &&
        other.result.comparator === null &&
        haveSameUnit(other, measurement),
    );
  if (previous === undefined) return null;
  const difference = subtractDecimals(measurement.result.value, previous.result.value);
  return { previous, difference };
}
