import { roundToDecimals, type Measurement } from '@venula/domain';

export interface ChartPoint {
  x: number;
  y: number;
  measurement: Measurement;
}

/** A triangle needs a larger radius than a circle to look as large. */
const TRIANGLE_SCALE = 1.25;

/** Rounds far below a pixel, because Skia needs much longer to parse a path with 17-digit numbers. */
function roundCoordinate(coordinate: number): number {
  return roundToDecimals(coordinate, 2);
}

function formatPoint(x: number, y: number): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

/** Returns the SVG path of a marker: a triangle that points down if low and up if high, or a circle. */
export function getMarkerPath({ x, y, measurement }: ChartPoint, radius: number): string {
  if (measurement.verdict === 'low' || measurement.verdict === 'high') {
    const size = radius * TRIANGLE_SCALE;
    const tipOffset = measurement.verdict === 'low' ? size : -size;
    const baseY = y - tipOffset * 0.75;
    return `M${formatPoint(x - size, baseY)}H${roundCoordinate(x + size)}L${formatPoint(x, y + tipOffset)}Z`;
  }
  const arc = `A${formatPoint(radius, radius)} 0 0 0`;
  const leftPoint = formatPoint(x - radius, y);
  return `M${leftPoint}${arc} ${formatPoint(x + radius, y)}${arc} ${leftPoint}Z`;
}

/** Returns the SVG path through `points`. It skips results with a comparator, which are only limits. */
export function getLinePath(points: ChartPoint[]): string {
  return points
    .filter(({ measurement }) => measurement.result.comparator === null)
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(x, y)}`)
    .join('');
}
