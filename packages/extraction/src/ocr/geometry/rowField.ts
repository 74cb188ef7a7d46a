import { getHeight } from '../../layout/geometry.ts';
import type { Box } from '../../textToken.ts';
import { getWidth, type Point } from '../image/grayImage.ts';
import { clampNumber } from '../numerics.ts';
import { solveLeastSquares, type Equation } from './leastSquares.ts';

/** Two points of one printed row. */
export interface RowLink {
  start: Point;
  end: Point;
  weight: number;
}

/** A smooth vertical offset that straightens the rows: `y + offset(x, y)` is constant along each. */
export interface RowField {
  bounds: Box;
  offsets: Float64Array;
}

const COLUMN_COUNT = 17;
const ROW_COUNT = 9;
const ITERATION_COUNT = 6;

/** Finite differences of the offsets that are kept small. Rotation and perspective cost nothing. */
const SMOOTHNESS_STENCILS = [
  // Curl: the slope changes along a row.
  { alongX: [1, -2, 1], alongY: [1], weight: 0.15 },
  // The curl differs between rows.
  { alongX: [1, -2, 1], alongY: [1, -1], weight: 1 },
  // The slope changes unevenly down the page.
  { alongX: [1, -1], alongY: [1, -2, 1], weight: 0.3 },
];

function getInterpolationTerms(bounds: Box, { x, y }: Point): Equation['terms'] {
  const gridX = ((x - bounds.left) / getWidth(bounds)) * (COLUMN_COUNT - 1);
  const gridY = ((y - bounds.top) / getHeight(bounds)) * (ROW_COUNT - 1);
  const column = clampNumber(Math.floor(gridX), 0, COLUMN_COUNT - 2);
  const row = clampNumber(Math.floor(gridY), 0, ROW_COUNT - 2);
  const [weightX, weightY] = [gridX - column, gridY - row];
  const index = row * COLUMN_COUNT + column;
  return [
    [index, (1 - weightX) * (1 - weightY)],
    [index + 1, weightX * (1 - weightY)],
    [index + COLUMN_COUNT, (1 - weightX) * weightY],
    [index + COLUMN_COUNT + 1, weightX * weightY],
  ];
}

function buildPriorEquations(): Equation[] {
  const equations: Equation[] = [];
  for (let row = 0; row < ROW_COUNT; row++) {
    for (let column = 0; column < COLUMN_COUNT; column++) {
      const index = row * COLUMN_COUNT + column;
      // The middle column stays in place. The small weight elsewhere keeps the system regular.
      const isMiddle = column === (COLUMN_COUNT - 1) / 2;
      equations.push({ terms: [[index, 1]], target: 0, weight: isMiddle ? 1000 : 1e-7 });

      for (const { alongX, alongY, weight } of SMOOTHNESS_STENCILS) {
        if (column + alongX.length > COLUMN_COUNT || row + alongY.length > ROW_COUNT) continue;
        const terms = alongY.flatMap((factorY, stepY): Equation['terms'] =>
          alongX.map((factorX, stepX) => [index + stepY * COLUMN_COUNT + stepX, factorX * factorY]),
        );
        equations.push({ terms, target: 0, weight });
      }
    }
  }
  return equations;
}

function buildLinkEquation(bounds: Box, { start, end }: RowLink, weight: number): Equation {
  const terms = getInterpolationTerms(bounds, end);
  for (const [index, factor] of getInterpolationTerms(bounds, start)) terms.push([index, -factor]);
  return { terms, target: start.y - end.y, weight };
}

/** Returns the y of `point` once the rows are straight. */
export function getStraightY(field: RowField, point: Point): number {
  const terms = getInterpolationTerms(field.bounds, point);
  return terms.reduce((y, [index, factor]) => y + factor * field.offsets[index]!, point.y);
}

/** Fits the field to `links`. A link that misses by much more than `tolerance` pixels is ignored. */
export function fitRowField(links: RowLink[], bounds: Box, tolerance: number): RowField {
  const priorEquations = buildPriorEquations();
  let weights = links.map((link) => link.weight);
  let field: RowField = { bounds, offsets: new Float64Array(COLUMN_COUNT * ROW_COUNT) };
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    // The field starts stiff and tolerant, so that it cannot bend to an outlier before that loses its weight.
    const slack = 2 ** (ITERATION_COUNT - 1 - iteration);
    const equations = links.map((link, index) =>
      buildLinkEquation(bounds, link, weights[index]! / slack),
    );
    const offsets = solveLeastSquares([...priorEquations, ...equations], field.offsets.length);
    field = { bounds, offsets };
    weights = links.map(({ start, end, weight }) => {
      const residual = getStraightY(field, end) - getStraightY(field, start);
      return weight / (1 + (residual / ((tolerance * slack) / 2)) ** 2);
    });
  }
  return field;
}
