import type { Point } from '../image/grayImage.ts';
import { findBest, computeQuantile, listSteps } from '../numerics.ts';

/** Perspective makes a page's columns lean and converge. They remain straight lines. */
export interface ColumnSlant {
  origin: Point;
  /** The column through `origin` moves by this much in x per pixel of y. */
  shear: number;
  /** The page's relative change in width per pixel of y. */
  convergence: number;
}

const MAX_SHEAR = 0.24;
/** The largest relative change in width between the first and the last row. */
const MAX_WIDTH_CHANGE = 0.48;
/** In text heights. */
const MIN_CELL_GAP = 2.5;
const BIN_WIDTH = 0.3;

export function getStraightX({ origin, shear, convergence }: ColumnSlant, { x, y }: Point): number {
  const offsetY = y - origin.y;
  return origin.x + (x - origin.x - shear * offsetY) / (1 + convergence * offsetY);
}

export function getSlantedX({ origin, shear, convergence }: ColumnSlant, { x, y }: Point): number {
  const offsetY = y - origin.y;
  return origin.x + (x - origin.x) * (1 + convergence * offsetY) + shear * offsetY;
}

/** Returns the glyphs that start or end a cell. */
function findCellEdges(centers: Point[], textHeight: number): Point[] {
  const centersByBand = Map.groupBy(centers, ({ y }) => Math.round(y / textHeight));
  return centers.filter((center) => {
    const band = Math.round(center.y / textHeight);
    const neighbors = [band - 1, band, band + 1]
      .flatMap((index) => centersByBand.get(index) ?? [])
      .filter(({ y }) => Math.abs(y - center.y) < 0.7 * textHeight)
      .filter(({ x }) => Math.abs(x - center.x) < MIN_CELL_GAP * textHeight);
    return neighbors.some(({ x }) => x < center.x) !== neighbors.some(({ x }) => x > center.x);
  });
}

/** Counts the pairs of `edges` that stand one above the other once `slant` is removed. */
function measureAlignment(edges: Point[], slant: ColumnSlant, textHeight: number): number {
  const bins = new Float32Array(2048);
  for (const edge of edges) {
    const position =
      (getStraightX(slant, edge) - slant.origin.x) / (BIN_WIDTH * textHeight) + bins.length / 2;
    const bin = Math.floor(position);
    if (bin < 0 || bin >= bins.length - 1) continue;
    bins[bin]! += 1 - (position - bin);
    bins[bin + 1]! += position - bin;
  }
  let alignment = 0;
  for (let bin = 1; bin < bins.length; bin++) alignment += (bins[bin - 1]! + bins[bin]!) ** 2;
  return alignment;
}

/** Finds the slant under which most cells line up. `centers` are glyphs on straight rows. */
export function findColumnSlant(centers: Point[], textHeight: number): ColumnSlant {
  const edges = findCellEdges(centers, textHeight);
  const [xs, ys] = [centers.map(({ x }) => x), centers.map(({ y }) => y)];
  const origin = { x: computeQuantile(xs, 0.5), y: computeQuantile(ys, 0.5) };
  const height = Math.max(60 * textHeight, computeQuantile(ys, 1) - computeQuantile(ys, 0));

  function refineSlant(start: ColumnSlant, range: number, step: number): ColumnSlant {
    const options = listSteps(range, step).flatMap((shearStep) =>
      listSteps(range, step).map((widthStep) => ({
        origin,
        shear: start.shear + shearStep * MAX_SHEAR,
        convergence: start.convergence + (widthStep * MAX_WIDTH_CHANGE) / height,
      })),
    );
    return findBest(options, (slant) => {
      // A page with one column fits many slants, and the weakest of them wins.
      const strength =
        (slant.shear / MAX_SHEAR) ** 2 + ((slant.convergence * height) / MAX_WIDTH_CHANGE) ** 2;
      return (measureAlignment(edges, slant, textHeight) + 1) * (1 - 0.15 * strength);
    })!;
  }

  const coarseSlant = refineSlant({ origin, shear: 0, convergence: 0 }, 1, 1 / 20);
  return refineSlant(coarseSlant, 1 / 20, 1 / 100);
}
