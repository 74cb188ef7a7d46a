import { getEpochDay, haveSameBounds, selectSeries, type Measurement } from '@venula/domain';
import type { ChartPoint } from './chartPaths';

export const SPARKLINE_HEIGHT = 56;
/** Keeps the last point's marker inside the drawing. */
const INSET = 8;

interface SparklineGeometry {
  points: ChartPoint[];
  /** One per run of points with the same range. An open bound extends to the edge. */
  bands: { left: number; right: number; top: number; bottom: number }[];
}

/** Returns a function that maps the least of `values` to 0 and the greatest to 1. */
function createScale(values: number[], fallbackFraction: number): (value: number) => number {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return (value) => (span === 0 ? fallbackFraction : (value - min) / span);
}

/**
 * Plots the same series of `history` (oldest first) as the trend. The time axis ends at the latest
 * measurement, so the line stops short of the edge if that one is in another unit.
 */
export function getSparklineGeometry(history: Measurement[], width: number): SparklineGeometry {
  const series = selectSeries(history);
  if (series === null) return { points: [], bands: [] };

  const { measurements, isInDefinitionUnit } = series;
  const rangeChanges = measurements.filter(
    ({ range }, index) =>
      isInDefinitionUnit && !haveSameBounds(range, measurements[index - 1]?.range ?? null),
  );
  const bounds = rangeChanges
    .flatMap(({ range }) => [range?.low, range?.high])
    .filter((bound) => typeof bound === 'number');
  const scaleValue = createScale(
    [...measurements.map(({ result }) => result.value), ...bounds],
    0.5,
  );
  const scaleDay = createScale(
    [...measurements, ...history.slice(-1)].map(({ draw }) => getEpochDay(draw.date)),
    1,
  );

  function getX({ draw }: Measurement): number {
    return INSET + scaleDay(getEpochDay(draw.date)) * (width - 2 * INSET);
  }

  function getY(value: number): number {
    return INSET + (1 - scaleValue(value)) * (SPARKLINE_HEIGHT - 2 * INSET);
  }

  function getBandLeft(measurement: Measurement | undefined): number {
    if (measurement === undefined) return width;
    return measurement === measurements[0] ? 0 : getX(measurement) - INSET;
  }

  return {
    points: measurements.map((measurement) => ({
      x: getX(measurement),
      y: getY(measurement.result.value),
      measurement,
    })),
    bands: rangeChanges.flatMap((measurement, index) => {
      const { range } = measurement;
      if (range === null) return [];
      return {
        left: getBandLeft(measurement),
        right: getBandLeft(rangeChanges[index + 1]),
        top: range.high === null ? 0 : getY(range.high),
        bottom: range.low === null ? SPARKLINE_HEIGHT : getY(range.low),
      };
    }),
  };
}
