import { getNumberReadings, splitComparator } from '@venula/domain';
import type { Cell } from '../cells/cell.ts';
import { getCenterX, getGap, type Span } from '../layout/geometry.ts';
import { computeSum, findMinimum } from '../statistics.ts';
import type { Heading } from './readHeadings.ts';

/** The heading of the column of each cell, printed or inferred. */
export type Columns = Map<Cell, Heading>;

/** Cells of one kind that lie above each other. */
interface Cluster extends Span {
  cells: Cell[];
}

const MIN_INFERENCE_ROW_COUNT = 3;
/** Most results of any report are within their range. */
const MIN_IN_RANGE_SHARE = 0.6;

function isNumeric(cell: Cell): boolean {
  return cell.kind === 'number' || cell.kind === 'range';
}

function isPlainNumber(cell: Cell): boolean {
  return cell.kind === 'number' && /^[-+.,\d]/.test(cell.text);
}

function clusterCells(cells: Cell[]): Cluster[] {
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

/** Returns the heading that overlaps `span` most. The name heading never heads numbers. */
function findHeadingAbove(span: Span, headings: Heading[]): Heading | undefined {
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
      return isFree && !['name', 'unit', 'date'].includes(heading.role)
        ? [{ cluster, heading }]
        : [];
    }),
  );
  const maxCount = Math.max(...hypotheses.map((matches) => matches.length));
  const completeHypotheses = hypotheses.filter((matches) => matches.length === maxCount);
  const nearestHypothesis = findMinimum(completeHypotheses, (matches) =>
    computeSum(matches.map(({ cluster, heading }) => getGap(cluster, heading))),
  );
  return nearestHypothesis ?? [];
}

function matchHeadings(clusters: Cluster[], otherCells: Cell[], headings: Heading[]): Columns {
  const columns: Columns = new Map();
  const shiftedClusters: Cluster[] = [];
  for (const cluster of clusters) {
    const clusterHeading = findHeadingAbove(cluster, headings);
    if (clusterHeading === undefined) shiftedClusters.push(cluster);
    // A long cell can bridge two columns, so a cell's own heading comes first.
    const overlappingHeadings = headings.filter((heading) => getGap(heading, cluster) < 0);
    for (const cell of cluster.cells) {
      const heading =
        findHeadingAbove(cell, headings) ??
        findMinimum(overlappingHeadings, (other) => Math.abs(getCenterX(other) - getCenterX(cell)));
      if (heading !== undefined) columns.set(cell, heading);
    }
  }
  const takenHeadings = new Set(columns.values());
  for (const { cluster, heading } of matchShiftedClusters(
    shiftedClusters,
    headings,
    takenHeadings,
  )) {
    for (const cell of cluster.cells) columns.set(cell, heading);
  }
  for (const cell of otherCells) {
    const heading = findHeadingAbove(cell, headings);
    if (heading !== undefined) columns.set(cell, heading);
  }
  return columns;
}

/** Recognises a column without a heading by its cells: mostly plain numbers, or mostly ranges. */
function inferRole({ cells }: Cluster): 'result' | 'range' | null {
  const plainCount = cells.filter(isPlainNumber).length;
  if (cells.length < 2) return null;
  if (plainCount >= cells.length / 2) return 'result';
  return cells.some((cell) => cell.kind === 'range') ? 'range' : null;
}

function readNumber(cell: Cell): number {
  return getNumberReadings(splitComparator(cell.text).numberText)[0] ?? NaN;
}

/** Finds the limits among three bare numbers a row: the two that enclose the third in most rows. */
function inferLimitColumns(rows: Cell[][], clusters: Cluster[], columns: Columns): void {
  const triples = rows
    .filter((cells) => !cells.some((cell) => cell.kind === 'range'))
    .map((cells) => cells.filter(isPlainNumber))
    .filter((cells) => cells.length === 3);
  if (triples.length < Math.max(MIN_INFERENCE_ROW_COUNT, rows.length / 3)) return;

  for (const resultIndex of [0, 1, 2]) {
    const inRangeTriples = triples.filter((cells) => {
      const numbers = cells.map(readNumber);
      const [low = NaN, high = NaN] = numbers.toSpliced(resultIndex, 1);
      const value = numbers[resultIndex] ?? NaN;
      return low < high && low <= value && value <= high;
    });
    if (inRangeTriples.length < MIN_IN_RANGE_SHARE * triples.length) continue;
    for (const cells of triples) {
      for (const [index, cell] of cells.toSpliced(resultIndex, 1).entries()) {
        const heading: Heading = { ...cell, role: index === 0 ? 'low' : 'high' };
        const cluster = clusters.find((other) => other.cells.includes(cell));
        const isColumn = cluster && !cells.some((c) => c !== cell && cluster.cells.includes(c));
        const isGauge = resultIndex === 1;
        for (const member of isColumn && !isGauge ? cluster.cells : [cell])
          columns.set(member, heading);
      }
    }
    return;
  }
}

/** Assigns the cells of `rows` to columns, by the headings and else by what the cells contain. */
export function inferColumns(rows: Cell[][], headings: Heading[]): Columns {
  const cells = rows.flat();
  const alignedNumbers = rows.flatMap((row) =>
    row.filter((cell, index) => {
      const followsText = row[index - 1]?.kind === 'text' || index === 0;
      return isNumeric(cell) && (cell.startsSegment || !followsText);
    }),
  );
  const isSpaced = (row: Cell[]) => row.some((cell) => cell.startsSegment);
  const spacedCells = new Set(rows.filter(isSpaced).flat());
  const clusters = clusterCells(alignedNumbers.filter((cell) => spacedCells.has(cell)));
  const otherCells = cells.filter(
    (cell) => !alignedNumbers.includes(cell) && spacedCells.has(cell),
  );
  const columns = matchHeadings(clusters, otherCells, headings);

  for (const cluster of clusters) {
    const role = inferRole(cluster);
    if (role === null) continue;
    for (const cell of cluster.cells) {
      const printedRole = columns.get(cell)?.role;
      if (printedRole === undefined || printedRole === 'name' || printedRole === 'unit') {
        columns.set(cell, { left: cluster.left, right: cluster.right, role, isInferred: true });
      }
    }
  }
  const hasRoles = headings.some(
    ({ role, drawDate }) => drawDate ?? ['low', 'high', 'previous'].includes(role),
  );
  if (!hasRoles) inferLimitColumns(rows, clusters, columns);
  return columns;
}
