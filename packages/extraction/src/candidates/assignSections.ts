import { isLabValueName } from '@venula/catalogue';
import { isMeasurementCell, joinCellTexts, splitSegments } from '../cells/cell.ts';
import { isAnnotation, isSpecimenLabel } from '../cells/vocabulary.ts';
import type { ReportRecord } from '../rows/readRecords.ts';
import {
  findSpecimens,
  NO_SECTION,
  parseSpecimenCode,
  readSectionTitle,
  type Section,
} from '../rows/sections.ts';
import { isBloodOnlyName } from './matchResult.ts';

const MAX_TITLE_WORD_COUNT = 9;
const MAX_SPECIMEN_WORD_COUNT = 3;

function listSegmentTexts({ row }: ReportRecord): string[] {
  return splitSegments(row.line.cells).map(joinCellTexts);
}

function createSpecimenSection(text: string): Section | null {
  const [specimen, otherSpecimen] = findSpecimens(text);
  if (specimen === undefined) return null;
  return otherSpecimen === undefined ? { ...NO_SECTION, specimen } : NO_SECTION;
}

/** Reads a field such as "Material: Serum", whose value may be in a column of its own. */
function readSpecimenField(record: ReportRecord): Section | null {
  const texts = listSegmentTexts(record);
  const index = texts.findIndex(isSpecimenLabel);
  return index === -1 ? null : createSpecimenSection(texts.slice(index, index + 2).join(' '));
}

function readTitle(record: ReportRecord, current: Section): Section | null {
  const [text = ''] = listSegmentTexts(record);
  const isRow = record.row.cells.some(
    (cell) => isMeasurementCell(cell) && (cell.startsSegment || cell.kind === 'textResult'),
  );
  const isSentence =
    (text.match(/\S{2,}/g)?.length ?? 0) > MAX_TITLE_WORD_COUNT ||
    /\p{Ll} \S+ \S+\p{Ll}\.$/u.test(text);
  const isSubstanceRow = record.row.cells.some(
    (cell) => cell.kind === 'unit' && cell.startsSegment,
  );
  if (isRow || isSubstanceRow || isSentence || isAnnotation(text)) return null;
  return (
    readSectionTitle(text) ?? (current.isSingleTest && isLabValueName(text) ? NO_SECTION : null)
  );
}

/** Returns the specimen that a row names in a cell of its own. */
function readRowSpecimen({ row, results }: ReportRecord): Section | null {
  const cells = row.line.cells.filter(
    (cell) =>
      cell.kind === 'text' &&
      cell !== row.nameCell &&
      cell.startsSegment &&
      cell.text.split(' ').length <= MAX_SPECIMEN_WORD_COUNT,
  );
  // After the number, a "U" is a unit.
  const codeCells = cells.filter((cell) => cell.left < (results[0]?.valueCell.left ?? 0));
  const [specimen] = codeCells.flatMap((cell) => parseSpecimenCode(cell.text) ?? []);
  return specimen ? { ...NO_SECTION, specimen } : createSpecimenSection(joinCellTexts(cells));
}

function isAbove({ row: first }: ReportRecord, { row: second }: ReportRecord): boolean {
  return first.line.pageNumber === second.line.pageNumber && first.line.bottom <= second.line.top;
}

function isNote(record: ReportRecord): boolean {
  return record.results.length === 0 && isAnnotation(listSegmentTexts(record)[0] ?? '');
}

/** Returns the row that the note at `index` describes: the one above, if the note clings to it. */
function findAnnotatedRecord(records: ReportRecord[], index: number): ReportRecord | undefined {
  const start = records.findLastIndex((record, other) => other < index && !isNote(record));
  const end = records.findIndex((record, other) => other > index && !isNote(record));
  const [record, firstNote, lastNote, next] = [
    records[start],
    records[start + 1],
    records[end - 1],
    records[end],
  ];
  if (!record?.row.cells.some(isMeasurementCell) || firstNote === undefined) return undefined;
  const { fontSize, left, bottom } = record.row.line;
  const gapAbove = firstNote.row.line.top - bottom;
  const hasNext = lastNote !== undefined && next !== undefined && isAbove(lastNote, next);
  const gapBelow = hasNext ? next.row.line.top - lastNote.row.line.bottom : Infinity;
  const isIndented = firstNote.row.line.left - left > fontSize / 2;
  const isClinging = gapAbove < fontSize && (isIndented || gapAbove < gapBelow - 0.15 * fontSize);
  return isClinging ? record : undefined;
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
      const fieldSection = readSpecimenField(record);
      const annotatedRecord = fieldSection && isNote(record) && findAnnotatedRecord(records, index);
      if (annotatedRecord) sections.set(annotatedRecord, fieldSection);
      else section = mergeSections(section, readTitle(record, section), fieldSection);
    } else if (section.specimen !== 'blood' && isBloodOnlyName(record.name, result.unit)) {
      section = NO_SECTION;
    }
    sections.set(
      record,
      result === undefined ? section : mergeSections(section, null, readRowSpecimen(record)),
    );
  }
  return sections;
}

/** A specimen field refines the title: it does not end a section of venous blood gases. */
function mergeSections(current: Section, title: Section | null, field: Section | null): Section {
  const section = title ?? current;
  return field === null ? section : { ...section, specimen: field.specimen };
}
