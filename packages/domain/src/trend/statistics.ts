import { countDecimals, roundToDecimals } from '../numbers/decimals.ts';
import type { Measurement } from '../record/evaluateRecord.ts';
import type { Series } from './series.ts';

export interface TrendStatistics {
  lowest: Measurement;
  highest: Measurement;
  /** Rounded to the decimal places of the most precise result, so it lies between the extremes. */
  average: number;
}

/** Leaves out results with a comparator. Returns null if fewer than two results remain. */
export function getTrendStatistics({ measurements }: Series): TrendStatistics | null {
  const exactMeasurements = measurements
    .filter(({ result }) => result.comparator === null)
    .sort((first, second) => first.result.value - second.result.value);
  const [lowest, ...others] = exactMeasurements;
  const highest = others.at(-1);
  if (lowest === undefined || highest === undefined) return null;

  const values = exactMeasurements.map(({ result }) => result.value);
  const sum = values.reduce((total, value) => total + value);
  const decimals = Math.max(...values.map(countDecimals));
  return { lowest, highest, average: roundToDecimals(sum / values.length, decimals) };
}
