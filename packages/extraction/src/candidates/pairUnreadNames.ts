import { isPlausibleValue } from '@venula/catalogue';
import { hasComparator, isNormalWord, type Cell } from '../cells/cell.ts';
import { isNameCell } from '../cells/lineContent.ts';
import { isRangeLabel } from '../cells/vocabulary.ts';
import { getCenterY, getGap } from '../layout/geometry.ts';
import { isInSentence } from '../rows/listRowNumbers.ts';
import type { ReportRecord } from '../rows/readRecords.ts';
import { readRowResults, type PrintedResult } from '../rows/readRowResults.ts';
import { findLabel } from '../rows/rowCells.ts';
import { findUnreadNames, listUnreadRecords, type UnreadName } from './findUnreadNames.ts';
import type { Reading } from './reading.ts';

/** `nameRecord` determines the section of the result. */
type Interpreter = (
  record: ReportRecord,
  result: PrintedResult,
  nameRecord: ReportRecord,
) => Reading | null;

/** A name and the cells of one line that may hold its results. */
interface Pair {
  name: UnreadName;
  record: ReportRecord;
  cells: Cell[];
  /** In font sizes, from the line of the name. */
  distance: number;
}

/** In font sizes: the extent of a card around its name. */
const MAX_DISTANCE_BELOW = 8;
const MAX_DISTANCE_ABOVE = 4;
const MAX_HORIZONTAL_GAP = 4;

/** Pairs `name` with the cells to its right, up to the next name. */
function createLinePair(name: UnreadName): Pair {
  const { cells } = name.record.row.line;
  const cellsAfter = cells.slice(cells.indexOf(name.cell) + 1);
  const end = cellsAfter.findIndex((cell) =>
    name.isStated ? cell.kind === 'text' : isNameCell(cell),
  );
  return {
    name,
    record: name.record,
    cells: end === -1 ? cellsAfter : cellsAfter.slice(0, end),
    distance: 0,
  };
}

/** Pairs `name` with each nameless line that starts with a number above or below it. */
function listCardPairs(name: UnreadName, unreadRecords: ReportRecord[]): Pair[] {
  if (name.isStated) return [];
  const { fontSize, pageNumber } = name.record.row.line;
  return unreadRecords.flatMap((record) => {
    const { line, cells } = record.row;
    const offset = (getCenterY(line) - getCenterY(name.cell)) / fontSize;
    const isNear =
      line.pageNumber === pageNumber &&
      offset <= MAX_DISTANCE_BELOW &&
      -offset <= MAX_DISTANCE_ABOVE;
    if (!isNear || record.row.name !== '' || record === name.record) return [];
    const start = cells.findIndex(
      (cell) =>
        cell.kind === 'number' &&
        cell.startsSegment &&
        getGap(name.cell, cell) <= MAX_HORIZONTAL_GAP * fontSize,
    );
    return start === -1
      ? []
      : { name, record, cells: cells.slice(start), distance: Math.abs(offset) };
  });
}

/** Whether `cell` is a number that no label, column or comparator marks as a limit. */
function canBeResult(cell: Cell, { name, record, cells }: Pair): boolean {
  const role = record.table.columns.get(cell)?.role;
  if (cell.kind !== 'number' || role === 'low' || role === 'high' || role === 'range') return false;
  if (hasComparator(cell) && role !== 'result') return false;
  // Without a verb before the number, a sentence cites a threshold: "Ferritin 30 ng/ml gilt als …".
  if (!name.isStated && isInSentence(record.row, cell)) return false;
  return !isRangeLabel(findLabel(cells, cell)?.text ?? '');
}

function fitsLabValue({ match, value, unit }: Reading): boolean {
  return unit !== '' && match?.isCertain === true && isPlausibleValue(match.labValue, value, unit);
}

/** Only a row with a name, a single number and a range leaves no doubt about the pair. */
function addPairingWarning(reading: Reading, { name, cells, distance }: Pair): Reading {
  const numberCount = cells.filter(({ kind }) => kind === 'number').length;
  const isCertain =
    distance === 0 && !name.isStated && numberCount === 1 && reading.printedRange !== null;
  return isCertain ? reading : { ...reading, warnings: [...reading.warnings, 'uncertain_value'] };
}

function readPair(pair: Pair, interpretResult: Interpreter): Reading[] {
  const { name, cells } = pair;
  const resultCells = cells.filter((cell) => canBeResult(cell, pair));
  const results = readRowResults({ ...pair.record.row, cells }, resultCells, pair.record.table);
  const record = { ...pair.record, name: name.text, results };
  return results
    .flatMap((result) => interpretResult(record, result, name.record) ?? [])
    .filter(fitsLabValue)
    .map((reading) => addPairingWarning(reading, pair));
}

function hasTextResult({ cells }: Pair): boolean {
  return cells.some((cell) => cell.kind === 'textResult' && !isNormalWord(cell));
}

/**
 * The fallback for layouts that the table stages misread: pairs each name that has no result in
 * `readings` with the nearest unread number whose unit and magnitude fit that lab value.
 */
export function pairUnreadNames(
  records: ReportRecord[],
  readings: Reading[],
  interpretResult: Interpreter,
): Reading[] {
  const unreadRecords = listUnreadRecords(records, readings);
  const pairs = findUnreadNames(records, readings)
    .map(createLinePair)
    .filter((pair) => !hasTextResult(pair))
    .flatMap((pair) => [pair, ...listCardPairs(pair.name, unreadRecords)])
    .sort((first, second) => first.distance - second.distance);

  const usedCells = new Set(readings.map(({ result }) => result.valueCell));
  const pairedReadings: Reading[] = [];
  for (const pair of pairs) {
    if (usedCells.has(pair.name.cell)) continue;
    for (const reading of readPair(pair, interpretResult)) {
      if (usedCells.has(reading.result.valueCell)) continue;
      usedCells.add(pair.name.cell).add(reading.result.valueCell);
      pairedReadings.push(reading);
    }
  }
  return pairedReadings;
}
