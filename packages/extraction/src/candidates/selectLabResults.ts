import { acceptsUnit } from '@venula/catalogue';
import { isLimitCell } from '../cells/cell.ts';
import { isResultLabel } from '../cells/vocabulary.ts';
import { isNonAnalyteName } from './nonAnalyteNames.ts';
import type { Reading } from './reading.ts';

const MAX_UNKNOWN_NAME_WORD_COUNT = 9;
/** A longer number without unit and range is that of an order or a patient. */
const MAX_BARE_NUMBER_LENGTH = 5;
const DOSE_UNIT =
  /^(?:[mµu]?g|mcg|i\.? ?[eu]\.?|u\.? ?i\.?|tabl?\w*|comp\w*|caps?\w*|kaps\w*)(?![\p{L}/])/iu;
/** In font sizes: the distance between two rows of one table. */
const MAX_ROW_DISTANCE = 3;

/** Shorter names, such as "NA" or "K", are also codes and initials. */
const MIN_BARE_NAME_LENGTH = 4;
const MAX_BARE_NAME_WORD_COUNT = 3;

function hasKnownNameEvidence({ record, result, match, unit }: Reading): boolean {
  if (result.isInResultPosition || result.range !== null || unit !== '') return true;
  if (match?.isCertain !== true) return false;
  const isInColumn =
    result.valueCell.startsSegment && record.row.name.length >= MIN_BARE_NAME_LENGTH;
  return isInColumn || acceptsUnit(match.labValue, '');
}

function canBeAnalyteName(name: string): boolean {
  const isShort = name.split(' ').length <= MAX_UNKNOWN_NAME_WORD_COUNT;
  return isShort && /\p{L}.*[\p{L}\d]/u.test(name) && !isNonAnalyteName(name);
}

/** The less a number looks like a cell of a table, the more it needs a unit and a range. */
function hasUnknownNameEvidence(reading: Reading): boolean {
  const { record, result, unit } = reading;
  if (!canBeAnalyteName(record.name)) return false;
  const hasUnit = unit !== '';
  const hasRange = reading.printedRange !== null || result.range?.isConditional === true;
  const { startsSegment, text } = result.valueCell;
  if (result.isInResultPosition && startsSegment) {
    return hasRange || hasUnit || (record.row.name !== '' && text.length <= MAX_BARE_NUMBER_LENGTH);
  }
  if (result.isInResultPosition || hasRange) return hasUnit || (hasRange && startsSegment);
  const hasShortName = record.name.split(' ').length <= MAX_BARE_NAME_WORD_COUNT;
  return hasShortName && reading.comparator === null && unit.includes('/');
}

/** "Vitamin D 1000 IE" and "Magnesium 300 mg" prescribe what other lines measure. */
function isDose({ record, result, unit }: Reading): boolean {
  const { cells } = record.row;
  const nextCell = cells[cells.indexOf(result.valueCell) + 1];
  return unit === '' && DOSE_UNIT.test(nextCell?.text ?? '');
}

/** A table of goals or tiers has only limits, where a result would have a number of its own. */
function isTierRow({ record, result, comparator, unit }: Reading): boolean {
  if (comparator === null) return false;
  const hasOwnUnit = record.row.cells.some((cell) => cell.kind === 'unit');
  const isLabelled = record.row.cells.some((cell) => isResultLabel(cell.text));
  if (record.row.name === '') return !hasOwnUnit && !isLabelled && !result.range?.unit;
  if (result.isInResultPosition && unit !== '') return false;
  const cells = record.row.cells.filter(isLimitCell);
  return cells.length > 2 || (!result.isInResultPosition && unit === '');
}

function isLabResult(reading: Reading): boolean {
  if (isTierRow(reading) || isDose(reading)) return false;
  return reading.match === null ? hasUnknownNameEvidence(reading) : hasKnownNameEvidence(reading);
}

/** A number under an unknown name, without range or concentration, needs known results near it. */
function hasSupport(reading: Reading, knownReadings: Reading[]): boolean {
  const { match, result, unit } = reading;
  if (match !== null || result.range !== null || unit.includes('/')) return true;
  const { line } = reading.record.row;
  const knownLines = knownReadings
    .map(({ record }) => record.row.line)
    .filter(({ pageNumber }) => pageNumber === line.pageNumber);
  if (unit !== '') return knownLines.length > 0;
  return knownLines.some(
    (other) =>
      other.top < line.top &&
      line.top - other.top <= MAX_ROW_DISTANCE * line.fontSize &&
      Math.abs(other.left - line.left) < line.fontSize,
  );
}

/** Separates results from the other numbers of a report: comments, goals, tiers and patient data. */
export function selectLabResults(readings: Reading[]): Reading[] {
  const results = readings.filter(isLabResult);
  const knownResults = results.filter(({ match }) => match !== null);
  return results.filter((reading) => hasSupport(reading, knownResults));
}
