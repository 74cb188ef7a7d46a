import type { IsoDate } from '@venula/domain';
import { MAX_HEADER_ROW_COUNT } from '../limits.ts';
import { findDateHeader } from './dateHeader.ts';
import { findDateColumnBelow } from './datesInRows.ts';
import { findLongColumns } from './longColumns.ts';
import type { Row } from './sheet.ts';

export interface Header {
  layout: 'long' | 'datesInRows' | 'datesInColumns';
  rowIndex: number;
}

/** Finds the header below any title rows. The layout with the most specific header is tried first. */
export function findHeader(sheetRows: Row[], today: IsoDate): Header | null {
  const rows = sheetRows.slice(0, MAX_HEADER_ROW_COUNT);

  const longIndex = rows.findIndex((row) => findLongColumns(row) !== null);
  if (longIndex !== -1) return { layout: 'long', rowIndex: longIndex };

  const namesIndex = rows.findIndex((_, index) => findDateColumnBelow(rows, index, today) !== -1);
  if (namesIndex !== -1) return { layout: 'datesInRows', rowIndex: namesIndex };

  // A title such as "Printed;04.03.2024" has a date too, so a row with column titles is preferred.
  const dateRows = rows.map((row) => findDateHeader(row, today));
  const titledIndex = dateRows.findIndex((dateRow) => dateRow?.hasColumnTitles);
  const datesIndex = titledIndex === -1 ? dateRows.findIndex(Boolean) : titledIndex;
  return datesIndex === -1 ? null : { layout: 'datesInColumns', rowIndex: datesIndex };
}
