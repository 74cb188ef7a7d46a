import type { Measurement } from '@venula/domain';

export interface ChartPoint {
  x: number;
  y: number;
  measurement: Measurement;
}

/** A triangle needs a larger radius than a circle to look as large. */
const TRIANGLE_SCALE = 1.25;

/** Returns the SVG path of a marker: a triangle that points down if low and up if high, or a circle. */
export function getMarkerPath({ x, y, measurement }: ChartPoint, radius: number): string {
  if (measurement.verdict === 'low' || measurement.verdict === 'high') {
    const size = radius * TRIANGLE_SCALE;
    const tipOffset = measurement.verdict === 'low' ? size : -size;
    const baseY = y - tipOffset * 0.75;
    return `M${x - size} ${baseY}H${x + size}L${x} ${y + tipOffset}Z`;
  }
  const arc = `A${radius} ${radius} 0 0 0`;
  return `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}Z`;
}

/** Returns the SVG path through `points`. It skips results with a comparator, which are only limits. */
export function getLinePath(points: ChartPoint[]): string {
  return points
    .filter(({ measurement }) => measurement.result.comparator === null)
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`)
    .join('');
}
