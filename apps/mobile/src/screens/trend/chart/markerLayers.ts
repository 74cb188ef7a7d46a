import type { Verdict } from '@venula/domain';
import { getMarkerPath, type ChartPoint } from '../../../components/chartPaths';

export const MAX_MARKER_RADIUS = 4.5;
const MIN_MARKER_RADIUS = 1.75;

export interface MarkerLayer {
  key: string;
  verdict: Verdict;
  isHollow: boolean;
  path: string;
}

/** Shrinks the markers of a dense chart, so that the line stays visible between them. */
export function getMarkerRadius(pointCount: number, plotWidth: number): number {
  const spacing = plotWidth / pointCount;
  return Math.min(Math.max(spacing / 2.5, MIN_MARKER_RADIUS), MAX_MARKER_RADIUS);
}

/** Joins the markers that look alike into one path, so that 200 points need only a few nodes. */
export function getMarkerLayers(points: ChartPoint[], radius: number): MarkerLayer[] {
  const layers = new Map<string, MarkerLayer>();
  for (const point of points) {
    const { verdict, result } = point.measurement;
    const isHollow = result.comparator !== null;
    const key = `${verdict}-${isHollow}`;
    const path = (layers.get(key)?.path ?? '') + getMarkerPath(point, radius);
    layers.set(key, { key, verdict, isHollow, path });
  }
  return [...layers.values()];
}
