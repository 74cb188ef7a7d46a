import { isLabValueName } from '@venula/catalogue';
import type { OmittedLine } from '@venula/domain';
import type { Cell } from '../cells/cell.ts';
import type { ReportRecord } from '../rows/readRecords.ts';
import { readWordHeadings } from '../tables/readHeadings.ts';
import { MAX_RAW_TEXT_LENGTH } from './createCandidate.ts';

/** A word such as "negative" within a sentence is not a result. */
function hasKnownTextResult(cells: Cell[]): boolean {
  return cells.some(
    (cell) => cell.kind === 'textResult' && (cell.startsSegment || cell === cells.at(-1)),
  );
}

/** Whether a word or an interval, as in "2-4", stands where the number would. */
function startsWithTextResult([firstCell, ...otherCells]: Cell[]): boolean {
  if (firstCell?.kind === 'range') return otherCells.some(({ kind }) => kind === 'range');
  return firstCell?.kind === 'flag' || (firstCell?.kind === 'text' && !/\d/.test(firstCell.text));
}

function findReason({ name, row, results }: ReportRecord): OmittedLine['reason'] | null {
  if (name === '' || readWordHeadings(row.line).length > 1) return null;
  if (hasKnownTextResult(row.cells)) return 'text_result';
  const isRow = results.length > 0 || row.cells.some((cell) => cell.startsSegment);
  if (!isRow || !isLabValueName(name)) return null;
  return startsWithTextResult(row.cells) ? 'text_result' : 'unreadable';
}

/** Describes a record that yielded no candidate, or returns null if it is not a row of results. */
export function createOmittedLine(record: ReportRecord): OmittedLine | null {
  const reason = findReason(record);
  return reason && { rawText: record.rawText.slice(0, MAX_RAW_TEXT_LENGTH), reason };
}
