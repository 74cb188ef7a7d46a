import { findLabValuesByPrintedName, isLabValueName } from '@venula/catalogue';
import type { Cell } from '../cells/cell.ts';
import { isNameCell } from '../cells/lineContent.ts';
import type { ReportRecord } from '../rows/readRecords.ts';
import type { Reading } from './reading.ts';

/** The name of a lab value that has no result in the report so far. */
export interface UnreadName {
  text: string;
  cell: Cell;
  record: ReportRecord;
  /** Whether a sentence states the result, which is then the cell after `cell`. */
  isStated: boolean;
}

/** Shorter names, such as "NA" or "K", are also codes and initials. */
const MIN_NAME_LENGTH = 3;
const MAX_NAME_WORD_COUNT = 6;
/** The words between a name and its result in "Your ferritin is 63 ng/mL". */
const STATEMENT =
  / (?:is|was|of|at|came back at|(?:ist|war|beträgt|betrug|von|mit|(?:liegt|lag)(?: bei)?)|(?:(?:es|fue|era) )?de|es|fue|está en)$/i;
/** The words after the number in "An LDL of 190 mg/dL or more". */
const THRESHOLD_SUFFIX = /^(?:or|oder|o) /i;

function findNameInSentence(text: string): string | undefined {
  if (!STATEMENT.test(text)) return undefined;
  const words = text.replace(STATEMENT, '').split(' ').slice(-MAX_NAME_WORD_COUNT);
  return words.map((_, index) => words.slice(index).join(' ')).find(isLabValueName);
}

function listNames(record: ReportRecord): UnreadName[] {
  const { cells } = record.row.line;
  return cells.flatMap((cell, index): UnreadName[] => {
    if (cell.kind !== 'text') return [];
    const nextText = cells.slice(index + 1).find(({ kind }) => kind === 'text')?.text ?? '';
    const precedesResult = cells[index + 1]?.kind === 'number' && !THRESHOLD_SUFFIX.test(nextText);
    const statedName = precedesResult ? findNameInSentence(cell.text) : undefined;
    if (statedName !== undefined) return [{ text: statedName, cell, record, isStated: true }];
    if (!isNameCell(cell)) return [];
    const text = cell === record.row.nameCell ? record.name : cell.text;
    return [{ text, cell, record, isStated: false }];
  });
}

export function listUnreadRecords(records: ReportRecord[], readings: Reading[]): ReportRecord[] {
  const readRows = new Set(readings.map(({ record }) => record.row));
  return records.filter(({ row }) => !readRows.has(row));
}

/** Whether `name` starts a row with a number and a range, which no title or comment has. */
function startsRow({ cell, record: { row }, isStated }: UnreadName): boolean {
  const kinds = row.cells.filter((other) => other.startsSegment).map((other) => other.kind);
  return !isStated && cell === row.nameCell && kinds.includes('number') && kinds.includes('range');
}

/** Lists the names that yielded none of `readings`, except in titles and comments on one of them. */
export function findUnreadNames(records: ReportRecord[], readings: Reading[]): UnreadName[] {
  const readLabValues = new Set(readings.map(({ match }) => match?.labValue));
  const readingsByRow = Map.groupBy(readings, ({ record }) => record.row);
  return records.flatMap(listNames).filter((name) => {
    const rowReadings = readingsByRow.get(name.record.row) ?? [];
    // After the results of a row, a name can start a second table.
    const isRead = rowReadings.some(
      ({ result }) =>
        name.cell === name.record.row.nameCell || name.cell.left < result.valueCell.left,
    );
    if (isRead || name.text.length < MIN_NAME_LENGTH) return false;
    const labValues = findLabValuesByPrintedName(name.text);
    const isRepeated = labValues.some((labValue) => readLabValues.has(labValue));
    return labValues.length > 0 && (!isRepeated || startsRow(name));
  });
}
