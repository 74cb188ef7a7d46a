import { getNumberReadings } from '@venula/domain';
import { isPlainNumber, type Cell } from '../cells/cell.ts';
import type { Cluster } from './matchHeadings.ts';

const MIN_ROW_COUNT = 3;
/** Most results of any report are within their range. */
const MIN_IN_RANGE_SHARE = 0.5;
const GAUGE_RESULT_INDEX = 1;

function readNumbers(triple: Cell[]): number[] {
  return triple.map((cell) => getNumberReadings(cell.text)[0] ?? NaN);
}

function countInRange(triples: Cell[][], resultIndex: number): number {
  return triples.map(readNumbers).filter((numbers) => {
    const [low = NaN, high = NaN] = numbers.toSpliced(resultIndex, 1);
    const value = numbers[resultIndex] ?? NaN;
    return low < high && low <= value && value <= high;
  }).length;
}

/** Finds the limits among three bare numbers a row: the two that enclose the third in most rows. */
export function inferLimitCells(
  rows: Cell[][],
  clusters: Cluster[],
): { low: Cell[]; high: Cell[] } {
  const triples = rows
    .filter((cells) => !cells.some((cell) => cell.kind === 'range'))
    .map((cells) => cells.filter(isPlainNumber))
    .filter((cells) => cells.length === 3);
  const counts = [0, 1, 2].map((resultIndex) => countInRange(triples, resultIndex));
  const bestCount = Math.max(...counts);
  const hasEvidence = triples.length >= Math.max(MIN_ROW_COUNT, rows.length / 3);
  if (!hasEvidence || bestCount < MIN_IN_RANGE_SHARE * triples.length) return { low: [], high: [] };

  const resultIndex = counts.indexOf(bestCount);
  const [low = [], high = []] = [0, 1].map((limitIndex) => {
    const cells = triples.flatMap((triple) => triple.toSpliced(resultIndex, 1)[limitIndex] ?? []);
    // Rows with one limit have it in the same column. On a gauge the result moves, so columns blur.
    if (resultIndex === GAUGE_RESULT_INDEX) return cells;
    const results = triples.map((triple) => triple[resultIndex]);
    const columnCells = clusters
      .filter((cluster) => cluster.cells.some((cell) => cells.includes(cell)))
      .filter((cluster) => !cluster.cells.some((cell) => results.includes(cell)))
      .flatMap((cluster) => cluster.cells);
    return [...cells, ...columnCells];
  });
  return { low, high };
}
