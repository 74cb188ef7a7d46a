import { isPlainNumber, type Cell } from '../cells/cell.ts';
import { getCenterX, getGap, type Span } from '../layout/geometry.ts';
import { computeSum, findMinimum } from '../statistics.ts';
import type { ColumnRole } from './headingVocabulary.ts';
import type { Heading } from './readHeadings.ts';

/** Numbers and ranges that lie above each other. */
export interface Cluster extends Span {
  cells: Cell[];
}

const NON_NUMERIC_ROLES: ColumnRole[] = ['name', 'unit', 'date'];

function canHeadNumbers(heading: Heading): boolean {
  return !NON_NUMERIC_ROLES.includes(heading.role);
}

export function clusterCells(cells: Cell[]): Cluster[] {
  const clusters: Cluster[] = [];
  for (const cell of cells.toSorted((first, second) => first.left - second.left)) {
    const cluster = clusters.at(-1);
    if (cluster !== undefined && cell.left < cluster.right) {
      cluster.cells.push(cell);
      cluster.right = Math.max(cluster.right, cell.right);
    } else {
      clusters.push({ left: cell.left, right: cell.right, cells: [cell] });
    }
  }
  return clusters;
}

/** Returns the heading that overlaps `span` most. */
export function findHeadingAbove(span: Span, headings: Heading[]): Heading | undefined {
  const headingsAbove = headings.filter((heading) => getGap(heading, span) < 0);
  return findMinimum(headingsAbove, (heading) => getGap(heading, span));
}

/**
 * Matches the clusters that lie between headings, as right-aligned numbers under left-aligned
 * headings do. A table shifts all of them to the same side, and only to headings that are free.
 */
function matchShiftedClusters(
  clusters: Cluster[],
  headings: Heading[],
  takenHeadings: Set<Heading>,
) {
  const neighbourFinders = [
    (cluster: Cluster) => headings.findLast((heading) => heading.right <= cluster.left),
    (cluster: Cluster) => headings.find((heading) => heading.left >= cluster.right),
  ];
  const hypotheses = neighbourFinders.map((findNeighbour) =>
    clusters.flatMap((cluster) => {
      const heading = findNeighbour(cluster);
      const isFree = heading !== undefined && !takenHeadings.has(heading);
      return isFree && canHeadNumbers(heading) ? [{ cluster, heading }] : [];
    }),
  );
  const maxCount = Math.max(...hypotheses.map((matches) => matches.length));
  const completeHypotheses = hypotheses.filter((matches) => matches.length === maxCount);
  const nearestHypothesis = findMinimum(completeHypotheses, (matches) =>
    computeSum(matches.map(({ cluster, heading }) => getGap(cluster, heading))),
  );
  return nearestHypothesis ?? [];
}

/** Returns the printed heading of each cell of `clusters` that has one. */
export function matchHeadings(clusters: Cluster[], headings: Heading[]): Map<Cell, Heading> {
  const columns = new Map<Cell, Heading>();
  const shiftedClusters: Cluster[] = [];
  for (const cluster of clusters) {
    const headingsAbove = headings.filter(
      (heading) => canHeadNumbers(heading) && getGap(heading, cluster) < 0,
    );
    if (headingsAbove.length === 0) shiftedClusters.push(cluster);
    // A long cell can bridge two columns, so each cell takes the heading that is nearest to it.
    for (const cell of cluster.cells) {
      const heading =
        findHeadingAbove(cell, headingsAbove) ??
        findMinimum(headingsAbove, (other) => Math.abs(getCenterX(other) - getCenterX(cell)));
      if (heading !== undefined) columns.set(cell, heading);
    }
  }
  // A range beside each result can lie under the heading that the results are shifted from.
  const takenHeadings = new Set(
    [...columns]
      .filter(([cell, heading]) => heading.role !== 'result' || isPlainNumber(cell))
      .map(([, heading]) => heading),
  );
  for (const { cluster, heading } of matchShiftedClusters(
    shiftedClusters,
    headings,
    takenHeadings,
  )) {
    for (const cell of cluster.cells) columns.set(cell, heading);
  }
  return columns;
}
