import { haveSameUnit } from '../record/change.ts';
import type { Measurement } from '../record/evaluateRecord.ts';

/** The measurements that can share one value axis. */
export interface Series {
  unit: string;
  /** Ranges are in the unit of the lab value, so only such a series has a band. */
  isInDefinitionUnit: boolean;
  /** Oldest first, and never empty. */
  measurements: Measurement[];
}

/** Returns the measurements of `history` that are in the unit of `reference`, one of them. */
function createSeries(history: Measurement[], reference: Measurement): Series {
  const isInDefinitionUnit = reference.verdict !== 'unit_differs';
  return {
    unit: isInDefinitionUnit ? reference.definition.unit : reference.result.unit,
    isInDefinitionUnit,
    measurements: history.filter((measurement) => haveSameUnit(measurement, reference)),
  };
}

/**
 * Returns the series that a trend plots: the one in the unit of the lab value, or without such a
 * measurement the one in the latest unit. Returns null for an empty `history`.
 */
export function selectSeries(history: Measurement[]): Series | null {
  const reference = history.find(({ verdict }) => verdict !== 'unit_differs') ?? history.at(-1);
  return reference === undefined ? null : createSeries(history, reference);
}
