import { getEpochDay, haveSameUnit, type Measurement } from '@venula/domain';

export const SPARKLINE_HEIGHT = 56;
/** Keeps the last point's marker inside the drawing. */
const INSET = 8;

interface SparklineGeometry {
  points: { x: number; y: number; measurement: Measurement }[];
  /** The range of the latest measurement. An open bound extends to the edge. */
  band: { top: number; bottom: number } | null;
}

/** Returns where `value` lies between the least and the greatest of `values`, from 0 to 1. */
function getFraction(value: number, values: number[], fallback: number): number {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return span === 0 ? fallback : (value - min) / span;
}

/** Plots the measurements of `history` (oldest first) that are in the unit of the latest one. */
export function getSparklineGeometry(history: Measurement[], width: number): SparklineGeometry {
  const latest = history.at(-1);
  if (latest === undefined) return { points: [], band: null };

  const measurements = history.filter((measurement) => haveSameUnit(measurement, latest));
  const range = latest.verdict === 'unit_differs' ? null : latest.range;
  const bounds = range === null ? [] : [range.low, range.high].filter((bound) => bound !== null);
  const values = [...measurements.map(({ result }) => result.value), ...bounds];
  const days = measurements.map(({ draw }) => getEpochDay(draw.date));

  function getY(value: number): number {
    return INSET + (1 - getFraction(value, values, 0.5)) * (SPARKLINE_HEIGHT - 2 * INSET);
  }

  return {
    points: measurements.map((measurement) => ({
      x: INSET + getFraction(getEpochDay(measurement.draw.date), days, 1) * (width - 2 * INSET),
      y: getY(measurement.result.value),
      measurement,
    })),
    band: range && {
      top: range.high === null ? 0 : getY(range.high),
      bottom: range.low === null ? SPARKLINE_HEIGHT : getY(range.low),
    },
  };
}
