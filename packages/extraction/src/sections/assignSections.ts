import { isLabValueName, type SpecimenGroup } from '@venula/catalogue';
import { isBloodOnlyName } from '../candidates/matchResult.ts';
import { isMeasurementCell } from '../cells/cell.ts';
import type { ReportRecord } from '../rows/readRecords.ts';
import { isNote, readRowSpecimens, readSpecimenField, readTitle } from './readSectionMarks.ts';
import { findSpecimens, NO_SECTION, readSectionTitle, type Section } from './sectionVocabulary.ts';

/** In font sizes: by how much a note must be nearer to the row above than to the line below. */
const MIN_GAP_DIFFERENCE = 0.15;

function isAbove({ row: first }: ReportRecord, { row: second }: ReportRecord): boolean {
  return first.line.pageNumber === second.line.pageNumber && first.line.bottom <= second.line.top;
}

/** Several specimens, as in a list of all samples of the order, leave the specimen open. */
function applySpecimens(section: Section, specimens: SpecimenGroup[]): Section {
  const [specimen, otherSpecimen] = new Set(specimens);
  if (specimen === undefined) return section;
  return { ...section, specimen: otherSpecimen === undefined ? specimen : null };
}

/** Returns the row above the note at `index`, if the note is indented under it or nearer to it. */
function findAnnotatedRecord(records: ReportRecord[], index: number): ReportRecord | undefined {
  const start = records.findLastIndex((record, other) => other <= index && !isNote(record));
  const end = records.findIndex((record, other) => other >= index && !isNote(record));
  const [record, firstNote] = [records[start], records[start + 1]];
  if (start === index || !firstNote || !record?.row.cells.some(isMeasurementCell)) return undefined;

  const [lastNote, nextRecord] = [records[end - 1], records[end]];
  const { fontSize, left, bottom } = record.row.line;
  const gapAbove = (firstNote.row.line.top - bottom) / fontSize;
  const hasLineBelow = lastNote && nextRecord && isAbove(lastNote, nextRecord);
  const gapBelow = hasLineBelow
    ? (nextRecord.row.line.top - lastNote.row.line.bottom) / fontSize
    : Infinity;
  const isIndented = firstNote.row.line.left - left > fontSize / 2;
  return gapAbove < 1 && (isIndented || gapAbove < gapBelow - MIN_GAP_DIFFERENCE)
    ? record
    : undefined;
}

function applyTitle(
  section: Section,
  record: ReportRecord,
  previousRecord: ReportRecord | undefined,
): Section {
  const title = readTitle(record);
  if (title === null) return section;
  // "Bioquímica" directly beneath "Orina" is a subtitle.
  const titleAbove = previousRecord?.results.length === 0 ? readTitle(previousRecord) : null;
  const isSubtitle =
    findSpecimens(title).length === 0 && findSpecimens(titleAbove ?? '').includes('urine');
  if (isSubtitle) return section;
  const endsSingleTest = section.isSingleTest && isLabValueName(title);
  return readSectionTitle(title) ?? (endsSingleTest ? NO_SECTION : section);
}

/** Returns the section of each record with results. It tells blood from urine for shared names. */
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
    if (result !== undefined) {
      if (section.specimen !== 'blood' && isBloodOnlyName(record.name, result.unit))
        section = NO_SECTION;
      sections.set(record, applySpecimens(section, readRowSpecimens(record)));
      continue;
    }
    const specimens = readSpecimenField(record);
    const annotatedRecord = specimens.length > 0 ? findAnnotatedRecord(records, index) : undefined;
    if (annotatedRecord !== undefined)
      sections.set(annotatedRecord, applySpecimens(section, specimens));
    else section = applySpecimens(applyTitle(section, record, previousRecord), specimens);
    sections.set(record, section);
  }
  return sections;
}
