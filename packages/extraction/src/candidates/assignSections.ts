import { isMeasurementCell, splitSegments, joinCellTexts } from '../cells/cell.ts';
import { isAnnotation } from '../cells/vocabulary.ts';
import type { ReportRecord } from '../rows/readRecords.ts';
import { findSpecimens, NO_SECTION, readSectionTitle, type Section } from '../rows/sections.ts';
import { isBloodOnlyName } from './matchResult.ts';

const MAX_TITLE_WORD_COUNT = 9;

/** Returns the part of a line without results that can be the title of a section. */
function getTitle({ row }: ReportRecord): string {
  const segments = splitSegments(row.line.cells).map(joinCellTexts);
  const isRow = row.cells.some(
    (cell) => isMeasurementCell(cell) && (cell.startsSegment || cell.kind === 'textResult'),
  );
  const titles = segments.filter((text, index) => {
    const isSentence = text.split(' ').length > MAX_TITLE_WORD_COUNT || /\p{Ll}{4}\.$/u.test(text);
    const followsLabel = isAnnotation(segments[index - 1] ?? '');
    return !isSentence && (isAnnotation(text) || followsLabel || (index === 0 && !isRow));
  });
  return titles.join(' ');
}

/** Returns the specimen that a row names in a cell of its own. */
function readRowSection({ row }: ReportRecord): Section | null {
  const cells = row.line.cells.filter(
    (cell) =>
      cell.kind === 'text' &&
      cell !== row.nameCell &&
      cell.startsSegment &&
      cell.text.split(' ').length <= 3,
  );
  const [specimen, otherSpecimen] = findSpecimens(joinCellTexts(cells));
  return specimen === undefined || otherSpecimen !== undefined ? null : { ...NO_SECTION, specimen };
}

function isAbove({ row: first }: ReportRecord, { row: second }: ReportRecord): boolean {
  return first.line.pageNumber === second.line.pageNumber && first.line.bottom <= second.line.top;
}

/** Returns the section of each record, which decides between blood and urine for shared names. */
export function assignSections(records: ReportRecord[]): Map<ReportRecord, Section> {
  const sections = new Map<ReportRecord, Section>();
  let section = NO_SECTION;
  for (const [index, record] of records.entries()) {
    const previousRecord = records[index - 1];
    if (previousRecord !== undefined && isAbove(record, previousRecord)) {
      // The next panel starts beside the last one, whose titles do not apply to it.
      const recordAbove = records.slice(0, index).findLast((other) => isAbove(other, record));
      section = (recordAbove && sections.get(recordAbove)) ?? NO_SECTION;
    }
    const [result] = record.results;
    if (result === undefined) {
      section = readSectionTitle(getTitle(record)) ?? section;
    } else if (section.specimen !== 'blood' && isBloodOnlyName(record.name, result.unit)) {
      section = NO_SECTION;
    }
    sections.set(record, readRowSection(record) ?? section);
  }
  return sections;
}
