import type { Cell } from '../records/sourceRecord.ts';

export type Row = Cell[];

export interface Sheet {
  name: string;
  /** Only the rows with content. Their lengths can differ. */
  rows: Row[];
  isCommaDelimited: boolean;
}

/** Reduces control characters, line breaks and every kind of space to single spaces. */
export function cleanText(text: string): string {
  // PostgreSQL cannot store U+0000.
  return text.replace(/[\s\u0000-\u001f\u200b]+/g, ' ').trim();
}

export function hasContent(row: Row): boolean {
  return row.some((cell) => cell !== '');
}

/** Returns a blank cell for an absent column. */
export function getCell(row: Row, columnIndex: number): Cell {
  return row[columnIndex] ?? '';
}

export function getText(row: Row, columnIndex: number): string {
  return String(getCell(row, columnIndex));
}

/** Whether an unquoted comma, as in `3,4`, has split a field and shifted the cells after it. */
export function hasShiftedCells(row: Row, header: Row, sheet: Sheet): boolean {
  if (!sheet.isCommaDelimited || row.length <= header.length) return false;
  return (
    hasContent(row.slice(header.length)) || /(?:^|,)[<>=\s-]*\d+,\d+(?:,|$)/.test(row.join(','))
  );
}
