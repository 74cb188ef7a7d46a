import type { Box, TextToken } from '../textToken.ts';

export type CellKind =
  | 'text'
  /** With an optional comparator. */
  | 'number'
  | 'range'
  | 'unit'
  | 'flag'
  | 'date'
  /** A result that is not a number: "negativ", "1:32", "pending". */
  | 'textResult';

/** A piece of a line with one meaning. */
export interface Cell extends Box {
  kind: CellKind;
  text: string;
  /** Whether a gap wider than a space, or the start of the line, precedes the cell. */
  startsSegment: boolean;
  tokens: TextToken[];
}

export interface Line extends Box {
  pageNumber: number;
  fontSize: number;
  cells: Cell[];
}

export function isMeasurementCell(cell: Cell): boolean {
  return cell.kind === 'number' || cell.kind === 'range' || cell.kind === 'textResult';
}

export function isPlainNumber(cell: Cell): boolean {
  return cell.kind === 'number' && /^[-+.,\d(]/.test(cell.text);
}

export function hasComparator(cell: Cell): boolean {
  return cell.kind === 'number' && !isPlainNumber(cell);
}

export function isLimitCell(cell: Cell): boolean {
  return cell.kind === 'range' || hasComparator(cell);
}

/** "Normal" is a text result on its own, and a verdict beside a number or a range. */
export function isNormalWord(cell: Cell): boolean {
  return cell.kind === 'textResult' && /^norm/i.test(cell.text);
}

export function isOcrCell(cell: Cell): boolean {
  return cell.tokens.some((token) => token.confidence !== undefined);
}

export function joinCellTexts(cells: Cell[]): string {
  return cells.map((cell) => cell.text).join(' ');
}

/** Splits `cells` at the gaps that are wider than a space. */
export function splitSegments(cells: Cell[]): Cell[][] {
  const segments: Cell[][] = [];
  for (const cell of cells) {
    if (cell.startsSegment || segments.length === 0) segments.push([]);
    segments.at(-1)?.push(cell);
  }
  return segments;
}
