import type { SpecimenGroup } from '@venula/catalogue';
import { isMeasurementCell, joinCellTexts, splitSegments, type Line } from '../cells/cell.ts';
import { isAnnotation, isSpecimenLabel } from '../cells/vocabulary.ts';
import type { ReportRecord } from '../rows/readRecords.ts';
import { readWordHeadings } from '../tables/readHeadings.ts';
import { findSpecimens, parseSpecimenCode } from './sectionVocabulary.ts';

const MAX_TITLE_WORD_COUNT = 9;
const MAX_SPECIMEN_WORD_COUNT = 3;
/** A field of a urine test strip, which is not the title of a section. */
const STRIP_FIELD = /^(?:blut|blood|sangre)\W*$/i;

function listSegmentTexts(line: Line): string[] {
  return splitSegments(line.cells).map(joinCellTexts);
}

function isSentence(text: string): boolean {
  const wordCount = text.match(/\S{2,}/g)?.length ?? 0;
  return wordCount > MAX_TITLE_WORD_COUNT || /\p{Ll} \S+ \S+\p{Ll}\.$/u.test(text);
}

/** Whether the line states a method or a specimen. */
export function isNote({ row, results }: ReportRecord): boolean {
  return results.length === 0 && isAnnotation(listSegmentTexts(row.line)[0] ?? '');
}

/** Returns the text with which a line without results can open a section, or null. */
export function readTitle({ row }: ReportRecord): string | null {
  const [text = '', ...otherTexts] = listSegmentTexts(row.line);
  const hasData = row.cells.some(
    (cell) =>
      cell.kind === 'textResult' ||
      (cell.startsSegment && (isMeasurementCell(cell) || cell.kind === 'unit')),
  );
  const isRow = hasData || (STRIP_FIELD.test(text) && otherTexts.length > 0);
  const isHeader = readWordHeadings(row.line).length > 1;
  return (isRow && !isHeader) || isSentence(text) || isAnnotation(text) ? null : text;
}

/** Returns the specimens of a field such as "Material: Serum", whose value may stand apart. */
export function readSpecimenField({ row }: ReportRecord): SpecimenGroup[] {
  const texts = listSegmentTexts(row.line);
  const index = texts.findIndex(isSpecimenLabel);
  return index === -1 ? [] : findSpecimens(texts.slice(index, index + 2).join(' '));
}

/** Returns the specimens that a row of results names in a cell of its own, by word or by code. */
export function readRowSpecimens({ row, results }: ReportRecord): SpecimenGroup[] {
  const cells = row.line.cells
    .filter((cell) => cell.kind === 'text' && cell.startsSegment && cell !== row.nameCell)
    .filter((cell) => cell.text.split(' ').length <= MAX_SPECIMEN_WORD_COUNT);
  // After the number, a "U" is a unit.
  const codeCells = cells.filter((cell) => cell.left < (results[0]?.valueCell.left ?? 0));
  const specimens = codeCells.flatMap((cell) => parseSpecimenCode(cell.text) ?? []);
  return specimens.length > 0 ? specimens : findSpecimens(joinCellTexts(cells));
}
