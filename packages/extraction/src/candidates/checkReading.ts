import { acceptsUnit, isPlausibleValue } from '@venula/catalogue';
import {
  areUnitsEquivalent,
  getVerdict,
  isAssessed,
  type ImportWarningCode,
  type PrintedRange,
} from '@venula/domain';
import { isOcrCell } from '../cells/cell.ts';
import { contradictsCatalogueRange } from './compareWithCatalogueRange.ts';
import { getExcessFactor } from './parsePrintedNumber.ts';
import { isTableResult, type Reading } from './reading.ts';

/** A lost decimal separator moves a normal result beyond its range by about this factor or more. */
const MAX_UNFLAGGED_EXCESS_FACTOR = 5;
const MIN_TABULAR_SHARE = 0.7;

interface ReportStyle {
  isTabular: boolean;
  hasFlags: boolean;
}

/** In a report of tables, a number in running text may be a threshold that a comment cites. */
function hasUncertainPosition(reading: Reading, { isTabular }: ReportStyle): boolean {
  const { hasRivalNumber, valueCell } = reading.result;
  const isInRunningText = !isTableResult(reading) && !valueCell.startsSegment;
  const canBeGoal = reading.comparator !== null && !reading.record.rawText.includes(':');
  return hasRivalNumber || (isInRunningText && (isTabular || canBeGoal));
}

function getComparableRange({ printedRange, unit }: Reading): PrintedRange | null {
  return printedRange !== null && areUnitsEquivalent(printedRange.unit, unit) ? printedRange : null;
}

function hasUncertainMatch({ match, printedRange }: Reading): boolean {
  if (match === null) return false;
  return (
    !match.isCertain ||
    (printedRange !== null && contradictsCatalogueRange(match.labValue, printedRange))
  );
}

function hasUncertainUnit({ match, unit }: Reading): boolean {
  return match !== null && !acceptsUnit(match.labValue, unit);
}

function isFarFromPrintedRange(reading: Reading, { hasFlags }: ReportStyle): boolean {
  // The digits of a text layer are exact, so only a missing flag can cast doubt on them.
  if (!hasFlags && !isOcrCell(reading.result.valueCell)) return false;
  const range = getComparableRange(reading);
  if (range === null || reading.result.flag !== null || reading.comparator !== null) return false;
  return getExcessFactor(reading.value, range) > MAX_UNFLAGGED_EXCESS_FACTOR;
}

function contradictsFlag(reading: Reading): boolean {
  const { flag } = reading.result;
  const range = getComparableRange(reading);
  if (range === null || flag === null || flag === 'unspecified') return false;
  // Laboratories differ on whether a result on the limit is flagged.
  if (reading.value === range[flag]) return false;
  const verdict = getVerdict(reading, range);
  return isAssessed(verdict) && verdict !== flag;
}

const CHECKS: [ImportWarningCode, (reading: Reading, style: ReportStyle) => boolean][] = [
  ['uncertain_match', hasUncertainMatch],
  ['uncertain_value', hasUncertainPosition],
  ['uncertain_unit', hasUncertainUnit],
  [
    'implausible_value',
    ({ match, value, unit, comparator }) =>
      match !== null && comparator === null && !isPlausibleValue(match.labValue, value, unit),
  ],
  ['far_from_printed_range', isFarFromPrintedRange],
  ['flag_mismatch', contradictsFlag],
  ['missing_date', ({ result }) => result.drawDate === null],
  ['uncertain_date', ({ result }) => result.drawDate?.isCertain === false],
  ['ambiguous_date', ({ result }) => (result.drawDate?.alternativeDate ?? null) !== null],
];

/** Adds a warning for each sign that a result was misread. */
export function checkReadings(readings: Reading[]): Reading[] {
  const style = {
    isTabular:
      readings.filter(({ result }) => result.valueCell.startsSegment).length >=
      MIN_TABULAR_SHARE * readings.length,
    hasFlags: readings.some(({ result }) => result.flag !== null),
  };
  return readings.map((reading) => {
    const codes = CHECKS.filter(([, isSuspect]) => isSuspect(reading, style)).map(([code]) => code);
    return { ...reading, warnings: [...new Set([...reading.warnings, ...codes])] };
  });
}
