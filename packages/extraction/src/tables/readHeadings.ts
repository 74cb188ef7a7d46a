import { foldText } from '@venula/domain';
import { splitSegments, type Cell, type Line } from '../cells/cell.ts';
import { isNameCell, isResultLine } from '../cells/lineContent.ts';
import { removeBrackets } from '../cells/unitText.ts';
import { createDrawDate, type DrawDate } from '../dates/assignDrawDates.ts';
import { isSubstituteKind } from '../dates/dateLabels.ts';
import type { DateMentions } from '../dates/findDateMentions.ts';
import { uniteBoxes, type Span } from '../layout/geometry.ts';
import { matchHeadingPhrase, type ColumnRole } from './headingVocabulary.ts';

export interface Heading extends Span {
  role: ColumnRole;
  /** The date of a column of a cumulative table. */
  drawDate?: DrawDate;
  /** The unit of a whole column, as in "Result (mg/dL)". */
  unit?: string;
  /** Whether the role comes from the cells of the column and not from a printed heading. */
  isInferred?: boolean;
}

/** More unknown words make a segment a sentence. */
const MAX_UNKNOWN_WORD_COUNT = 3;

/** Splits a segment into headings, because narrow columns leave only a space: "Result Units". */
function readSegmentHeadings(segment: Cell[]): Heading[] {
  const cells = segment.filter((cell) => cell.kind !== 'date' && cell.kind !== 'unit');
  const text = foldText(cells.map((cell) => cell.text).join(' '));
  if (text === '' || text.endsWith(':') || /: \S/.test(text)) return [];
  const { left, right } = uniteBoxes(cells);
  const characterWidth = (right - left) / text.length;

  const headings: Heading[] = [];
  let unknownWordCount = 0;
  let position = 0;
  for (const { index } of text.matchAll(/[\p{L}\d]+/gu)) {
    if (index < position) continue;
    const phrase = matchHeadingPhrase(text, index);
    if (phrase === null) {
      unknownWordCount += 1;
      continue;
    }
    position = phrase.end;
    const span = { left: left + index * characterWidth, right: left + position * characterWidth };
    headings.push({ ...span, role: phrase.role });
  }
  if (unknownWordCount > MAX_UNKNOWN_WORD_COUNT) return [];
  const [onlyHeading] = headings;
  return headings.length === 1 && onlyHeading
    ? [{ left, right, role: onlyHeading.role }]
    : headings;
}

function attachUnit(headings: Heading[], segment: Cell[]): Heading[] {
  const unitCell = segment.find((cell) => cell.kind === 'unit');
  if (unitCell === undefined) return headings;
  const unit = removeBrackets(unitCell.text);
  const isOnlyUnit = segment.length === 1;
  if (isOnlyUnit) return [{ left: unitCell.left, right: unitCell.right, role: 'result', unit }];
  return headings.map((heading) => ({ ...heading, unit }));
}

/** Returns the headings that `line` spells out. One heading alone may be an ordinary word. */
export function readWordHeadings(line: Line): Heading[] {
  if (isResultLine(line) || line.cells.some((cell) => cell.kind === 'range')) return [];
  const segments = splitSegments(line.cells);
  const wordHeadings = segments.map(readSegmentHeadings);
  const hasWordHeading = wordHeadings.some((headings) => headings.length > 0);
  const isRow = line.cells.some(isNameCell) && line.cells.some(({ kind }) => kind === 'textResult');
  const unitColumnCount = segments.filter(
    ([cell, other]) => cell?.kind === 'unit' && !other,
  ).length;
  const hasUnitHeadings =
    unitColumnCount > 1 && line.cells[0]?.kind === 'text' && !line.cells.some(isNameCell);
  if (isRow || !(hasWordHeading || hasUnitHeadings)) return [];
  return segments.flatMap((segment, index) => attachUnit(wordHeadings[index] ?? [], segment));
}

/** Returns a heading for each date of `line` that could head a column. */
export function readDateHeadings(line: Line, mentions: DateMentions): Heading[] {
  const dateCells = line.cells.filter((cell) => cell.kind === 'date');
  const kinds = new Set(dateCells.flatMap((cell) => mentions.get(cell)?.kind ?? []));
  // "Collected", "Received" and "Reported" side by side describe one draw.
  const stepKinds = [...kinds].filter((kind) => kind === 'collection' || isSubstituteKind(kind));
  const hasBirthDate = dateCells.length === 2 && dateCells.some((cell) => !mentions.has(cell));
  if (stepKinds.length > 1 || hasBirthDate) return [];

  const segments = splitSegments(line.cells);
  return dateCells.map((cell) => {
    const mention = mentions.get(cell);
    // In "Ergebnis vom 05.03.24" the words and the date are one heading.
    const segment = segments.find((other) => other.includes(cell)) ?? [];
    const isOnlyDate = segment.filter(({ kind }) => kind === 'date').length === 1;
    const { left, right } = isOnlyDate ? uniteBoxes(segment) : cell;
    if (mention === undefined) return { left, right, role: 'previous' };
    const drawDate = createDrawDate(mention, !isSubstituteKind(mention.kind));
    return { left, right, role: 'result', drawDate };
  });
}

export function isResultHeading({ role }: Heading): boolean {
  return role === 'result' || role === 'previous';
}
