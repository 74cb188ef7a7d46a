import { removeFloatError, type Range } from '@venula/domain';

const PADDING_RATIO = 0.1;
const MAX_INTERVAL_COUNT = 6;
/** Beyond this multiple of the typical value, a linear axis flattens the band and the other points. */
const OUTLIER_RATIO = 10;

export interface ValueAxis {
  isLogarithmic: boolean;
  ticks: number[];
  /** Returns the position of `value`, from 0 at the bottom to 1 at the top. */
  getFraction: (value: number) => number;
}

/** Returns the smallest of 1, 2 or 5 times a power of ten that is at least `minStep`. */
function getRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10) * magnitude;
}

function listMultiples(step: number, min: number, max: number): number[] {
  const firstIndex = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => removeFloatError((firstIndex + index) * step));
}

function createLinearAxis(values: number[]): ValueAxis {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const padding = (highest - lowest || Math.abs(highest) || 1) * PADDING_RATIO;
  const min = lowest < 0 ? lowest - padding : Math.max(lowest - padding, 0);
  const max = highest + padding;
  return {
    isLogarithmic: false,
    ticks: listMultiples(getRoundStep((max - min) / MAX_INTERVAL_COUNT), min, max),
    getFraction: (value) => (value - min) / (max - min),
  };
}

/** A bound that is not positive lies below every logarithmic axis, so it maps to the bottom. */
function createLogarithmicAxis(values: number[]): ValueAxis {
  const exponents = values.filter((value) => value > 0).map(Math.log10);
  const lowest = Math.min(...exponents);
  const highest = Math.max(...exponents);
  const padding = (highest - lowest) * PADDING_RATIO;
  const min = Math.min(lowest - padding, Math.floor(lowest));
  const max = highest + padding;
  const step = Math.ceil((max - min) / MAX_INTERVAL_COUNT);
  return {
    isLogarithmic: true,
    ticks: listMultiples(step, min, max).map((exponent) => removeFloatError(10 ** exponent)),
    getFraction: (value) => (value > 0 ? (Math.log10(value) - min) / (max - min) : 0),
  };
}

/** The typical value is the highest bound, or without a positive bound the median. */
function hasOutlier(values: number[], bounds: number[]): boolean {
  const sortedValues = [...values].sort((first, second) => first - second);
  const median = sortedValues[Math.floor((values.length - 1) / 2)] ?? 0;
  const typicalValue = Math.max(0, ...bounds) || median;
  return Math.max(...values) > typicalValue * OUTLIER_RATIO;
}

/** Creates an axis that shows all `values` (at least one) and every bound of `ranges`. */
export function createValueAxis(values: number[], ranges: Range[]): ValueAxis {
  const bounds = ranges.flatMap(({ low, high }) => [low, high]).filter((bound) => bound !== null);
  const isLogarithmic = values.every((value) => value > 0) && hasOutlier(values, bounds);
  const createAxis = isLogarithmic ? createLogarithmicAxis : createLinearAxis;
  return createAxis([...values, ...bounds]);
}
