import { hasQualifier, isLabValueName } from '@venula/catalogue';
import { isMeasurementCell } from '../cells/cell.ts';
import { getGap } from '../layout/geometry.ts';
import { readSectionTitle } from '../sections/sectionVocabulary.ts';
import type { Row } from './splitRows.ts';

/** A complete name, and the rows besides the result's own that spell it. */
export interface ResolvedName {
  name: string;
  pieces: Row[];
}

/** The rows of a table, and which of them have no result and are not part of a name yet. */
export interface NameContext {
  rows: Row[];
  freeRows: Set<Row>;
}

/** In font sizes: the space between two lines of one name. */
const MAX_WRAP_GAP = 0.75;
/** In font sizes: how far above its result the name of a card or a paragraph can be. */
const MAX_STACK_GAP = 3;
/** In font sizes: by how much a name below must be nearer to a number than the line above. */
const MIN_GAP_DIFFERENCE = 0.5;
const MAX_PIECE_WORD_COUNT = 5;
const MAX_NAME_LINE_COUNT = 3;
const MAX_STACK_LINE_COUNT = 5;
/** The start of a line that can only continue a name, and the end of one that needs continuing. */
const CONTINUING_START = /^(?:[\p{Ll}(/-]|(?:EN|IM|IN|DE) )/u;
const OPEN_END = /\([^)]*$|[-/,]$|\s(?:de|del|la|of|der|im|en|anti)$/i;

/** Returns the space between two rows in font sizes. */
function measureLineGap(upper: Row, lower: Row): number {
  const [upperBox, lowerBox] = [upper.nameCell ?? upper.line, lower.nameCell ?? lower.line];
  return (lowerBox.top - upperBox.bottom) / lower.line.fontSize;
}

function countWords(row: Row): number {
  return row.name.split(' ').length;
}

function joinNames(rows: Row[]): string {
  const names = rows.map((row) => row.name).filter((name) => name !== '');
  return names.join(' ').replace(/(?<=\p{Ll})- (?=\p{Ll})/gu, '');
}

function areAdjacentLines(upper: Row, lower: Row): boolean {
  const isAligned =
    !upper.nameCell || !lower.nameCell || getGap(upper.nameCell, lower.nameCell) < 0;
  return isAligned && measureLineGap(upper, lower) <= MAX_WRAP_GAP;
}

/** A line below a name is not its continuation if it is a title or starts the next name. */
function startsNextItem(upper: Row, row: Row, nextRow: Row | undefined): boolean {
  if (CONTINUING_START.test(row.name) || OPEN_END.test(upper.name)) return false;
  if (isLabValueName(upper.name) && readSectionTitle(row.name) !== null) return true;
  if (nextRow === undefined || nextRow.name === '') return false;
  const isNearerToNext = measureLineGap(row, nextRow) <= measureLineGap(upper, row) + 0.1;
  return isNearerToNext && isLabValueName(upper.name) && isLabValueName(joinNames([row, nextRow]));
}

/** Words that run on into a number are the start of a comment. */
function isNamePiece(row: Row, freeRows: Set<Row>): boolean {
  const runsOn = row.cells
    .slice(0, 1)
    .some((cell) => isMeasurementCell(cell) && !cell.startsSegment);
  return row.name !== '' && freeRows.has(row) && !runsOn;
}

function listPiecesBelow({ rows, freeRows }: NameContext, index: number): Row[] {
  const pieces: Row[] = [];
  for (let offset = 1; offset < MAX_NAME_LINE_COUNT; offset += 1) {
    const [upper, row, nextRow] = rows.slice(index + offset - 1, index + offset + 2);
    if (!upper || !row || !isNamePiece(row, freeRows) || !areAdjacentLines(upper, row)) break;
    if (startsNextItem(upper, row, nextRow)) break;
    pieces.push(row);
  }
  return pieces;
}

function listPiecesAbove({ rows, freeRows }: NameContext, index: number): Row[] {
  const pieces: Row[] = [];
  for (let offset = 1; offset < MAX_NAME_LINE_COUNT; offset += 1) {
    const [row, lower] = [rows[index - offset], rows[index - offset + 1]];
    if (!lower || !row || !isNamePiece(row, freeRows) || !areAdjacentLines(row, lower)) break;
    pieces.unshift(row);
  }
  return pieces;
}

/** Whether the line above ends in mid-name, as "Anticuerpos anti" does. */
function needsPieceAbove([rowAbove]: Row[]): boolean {
  return (
    rowAbove !== undefined &&
    OPEN_END.test(rowAbove.name) &&
    countWords(rowAbove) <= MAX_PIECE_WORD_COUNT
  );
}

/** Whether the name ends in mid-name, or the line below makes it another analyte: "bioverfügbar". */
function needsPieceBelow(row: Row, [rowBelow]: Row[]): boolean {
  if (rowBelow === undefined || countWords(rowBelow) > MAX_PIECE_WORD_COUNT) return false;
  return (
    OPEN_END.test(row.name) || (CONTINUING_START.test(rowBelow.name) && hasQualifier(rowBelow.name))
  );
}

/** Lists the names that the row at `index` can form with the lines around it, the longest first. */
function listNames(context: NameContext, row: Row, index: number): ResolvedName[] {
  const [above, below] = [listPiecesAbove(context, index), listPiecesBelow(context, index)];
  const minAboveCount = needsPieceAbove(above.slice(-1)) ? 1 : 0;
  const minBelowCount = needsPieceBelow(row, below) ? 1 : 0;
  const names: ResolvedName[] = [];
  for (let aboveCount = minAboveCount; aboveCount <= above.length; aboveCount += 1) {
    for (let belowCount = minBelowCount; belowCount <= below.length; belowCount += 1) {
      const rows = [...above.slice(above.length - aboveCount), row, ...below.slice(0, belowCount)];
      names.push({ name: joinNames(rows), pieces: rows.filter((other) => other !== row) });
    }
  }
  return names.sort((first, second) => second.name.length - first.name.length);
}

/** Returns the longest known name around the row at `index`, or else the shortest complete one. */
function findWrappedName(context: NameContext, row: Row, index: number): ResolvedName {
  const names = listNames(context, row, index);
  const knownName = names.find(({ name }) => isLabValueName(name));
  const [shortestName = { name: row.name, pieces: [] }, nextName] = names.toReversed();
  const addedPiece = nextName?.pieces.find((piece) => !shortestName.pieces.includes(piece));
  const isContinued =
    addedPiece === context.rows[index + 1] && CONTINUING_START.test(addedPiece?.name ?? '');
  return knownName ?? (isContinued && nextName ? nextName : shortestName);
}

/** Finds the name of a result that stands beneath it, as on a card. Methods can lie between. */
function findStackedName(context: NameContext, index: number): ResolvedName {
  const { rows, freeRows } = context;
  let nearestName: ResolvedName | undefined;
  for (let offset = 1; offset <= MAX_STACK_LINE_COUNT; offset += 1) {
    const [row, lower] = [rows[index - offset], rows[index - offset + 1]];
    if (!row || !lower || !freeRows.has(row) || measureLineGap(row, lower) > MAX_STACK_GAP) break;
    if (row.name === '') continue;
    const { name, pieces } = findWrappedName(context, row, index - offset);
    const isBeyondNearest = nearestName !== undefined && measureLineGap(row, lower) > MAX_WRAP_GAP;
    if (isBeyondNearest) break;
    if (isLabValueName(name)) return { name, pieces: [row, ...pieces] };
    nearestName ??= { name, pieces: [row, ...pieces] };
  }
  return nearestName ?? { name: '', pieces: [] };
}

/** A tile can print its number above the name. The name then clings to the number. */
function findNameBelow(context: NameContext, row: Row, index: number): ResolvedName | undefined {
  const [rowAbove, rowBelow] = [context.rows[index - 1], context.rows[index + 1]];
  if (
    !rowBelow?.name ||
    !context.freeRows.has(rowBelow) ||
    !row.cells.some(({ kind }) => kind === 'unit')
  )
    return undefined;
  const gapBelow = measureLineGap(row, rowBelow);
  const gapAbove = rowAbove === undefined ? Infinity : measureLineGap(rowAbove, row);
  if (gapBelow > MAX_WRAP_GAP || gapAbove < gapBelow + MIN_GAP_DIFFERENCE) return undefined;
  const { name, pieces } = findWrappedName(context, rowBelow, index + 1);
  return { name, pieces: [rowBelow, ...pieces] };
}

/** Returns the whole name of the result in `row`, which may wrap or stand above it. */
export function resolveName(context: NameContext, row: Row): ResolvedName {
  const index = context.rows.indexOf(row);
  if (row.name === '') return findNameBelow(context, row, index) ?? findStackedName(context, index);
  return findWrappedName(context, row, index);
}
