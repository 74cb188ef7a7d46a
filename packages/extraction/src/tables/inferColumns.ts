import { isPlainNumber, type Cell } from '../cells/cell.ts';
import { getGap } from '../layout/geometry.ts';
import { findMinimum } from '../statistics.ts';
import type { ColumnRole } from './headingVocabulary.ts';
import { inferLimitCells } from './inferLimitCells.ts';
import { clusterCells, findHeadingAbove, matchHeadings, type Cluster } from './matchHeadings.ts';
import { isResultHeading, type Heading } from './readHeadings.ts';

/** The heading of the column of each cell, printed or inferred. */
export type Columns = Map<Cell, Heading>;

const MIN_CODE_ROW_COUNT = 3;

/** A number that follows words within a segment is placed by them, not by a column. */
function isAlignedNumber(cell: Cell, cellBefore: Cell | undefined): boolean {
  if (cell.kind !== 'number' && cell.kind !== 'range') return false;
  return cell.startsSegment || (cellBefore !== undefined && cellBefore.kind !== 'text');
}

/** Recognises a column without a heading by its cells: a repeated code, plain numbers or ranges. */
function inferRole({ cells }: Cluster): ColumnRole | null {
  if (cells.length < 2) return null;
  const isRepeatedCode = cells.every(
    (cell) => /^0\d$/.test(cell.text) && cell.text === cells[0]?.text,
  );
  if (isRepeatedCode && cells.length >= MIN_CODE_ROW_COUNT) return 'other';
  const positiveNumbers = cells.filter((cell) => isPlainNumber(cell) && !cell.text.startsWith('-'));
  if (positiveNumbers.length >= cells.length / 2) return 'result';
  return cells.some((cell) => cell.kind === 'range') ? 'range' : null;
}

function setInferredRole(columns: Columns, cells: Cell[], role: ColumnRole): void {
  for (const cell of cells) {
    columns.set(cell, { left: cell.left, right: cell.right, role, isInferred: true });
  }
}

/**
 * Numbers that are aligned away from their heading can lie under its neighbour, as under the "Flag"
 * of "Result Flag". A result heading with few numbers of its own takes the nearest such column.
 */
function claimResultColumn(clusters: Cluster[], headings: Heading[], columns: Columns): void {
  const resultHeadings = headings.filter(({ role }) => role === 'result');
  const [heading] = resultHeadings;
  if (heading === undefined || resultHeadings.length > 1) return;
  const headedCount = [...columns.values()].filter((other) => other === heading).length;
  const numberClusters = clusters.filter(
    (cluster) => inferRole(cluster) === 'result' && cluster.cells.length > headedCount,
  );
  const cells = findMinimum(numberClusters, (cluster) => getGap(cluster, heading))?.cells ?? [];
  const misplacedCells = cells.filter((cell) => columns.get(cell)?.role === 'other');
  if (misplacedCells.length <= 2 * headedCount) return;
  for (const cell of misplacedCells) columns.set(cell, heading);
}

function inferOpenColumns(clusters: Cluster[], columns: Columns): void {
  for (const cluster of clusters) {
    const role = inferRole(cluster);
    const openCells = cluster.cells.filter((cell) => !columns.has(cell));
    if (role !== null) setInferredRole(columns, openCells, role);
  }
}

/** Marks bare numbers as limits, unless the headings already say what they are. */
function inferLimitColumns(rows: Cell[][], clusters: Cluster[], columns: Columns): void {
  const limits = inferLimitCells(rows, clusters);
  for (const role of ['low', 'high'] as const) {
    const openCells = limits[role].filter((cell) => {
      const column = columns.get(cell);
      return column === undefined || column.isInferred === true || column.role === 'range';
    });
    setInferredRole(columns, openCells, role);
  }
}

/** Assigns the cells of `rows` to columns, by the headings and else by what the cells contain. */
export function inferColumns(rows: Cell[][], headings: Heading[]): Columns {
  const spacedRows = rows.filter((cells) => cells.some((cell) => cell.startsSegment));
  const alignedNumbers = new Set(
    spacedRows.flatMap((cells) =>
      cells.filter((cell, index) => isAlignedNumber(cell, cells[index - 1])),
    ),
  );
  const clusters = clusterCells([...alignedNumbers]);
  const columns = matchHeadings(clusters, headings);
  for (const cell of spacedRows.flat().filter((other) => !alignedNumbers.has(other))) {
    const heading = findHeadingAbove(cell, headings);
    if (heading !== undefined) columns.set(cell, heading);
  }
  claimResultColumn(clusters, headings, columns);
  inferOpenColumns(clusters, columns);
  // Under several headings for results, three numbers a row are three results.
  if (headings.filter(isResultHeading).length <= 1) inferLimitColumns(rows, clusters, columns);
  return columns;
}
