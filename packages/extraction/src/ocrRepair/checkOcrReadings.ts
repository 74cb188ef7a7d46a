import { findDates, type ImportWarningCode, type IsoDate } from '@venula/domain';
import { matchResult } from '../candidates/matchResult.ts';
import { getExcessFactor } from '../candidates/parsePrintedNumber.ts';
import type { Reading } from '../candidates/reading.ts';
import { isOcrCell, type Cell, type Line } from '../cells/cell.ts';
import { getNumberKey } from '../ocr/numbers/numberText.ts';

const MIN_NUMBER_CONFIDENCE = 0.5;

function hasDoubtfulDigits({ tokens }: Cell): boolean {
  return tokens
    .filter(({ text }) => /\d/.test(text) && !/^\d\d?:\d\d/.test(text))
    .some(
      ({ text, secondReading = text, confidence = 1 }) =>
        confidence < MIN_NUMBER_CONFIDENCE || getNumberKey(text) !== getNumberKey(secondReading),
    );
}

/** "47" beside "3,5 - 5,1" has probably lost its comma, unless a flag confirms that it is high. */
function lacksDecimalsOfRange({ result, value, printedRange }: Reading): boolean {
  if (printedRange === null || result.flag !== null || /\d[.,]\d/.test(result.valueCell.text))
    return false;
  return (
    /\d[.,]\d\d?(?!\d)/.test(result.range?.text ?? '') &&
    getExcessFactor(value, printedRange) > 1 &&
    value >= 10
  );
}

/** Whether the second reading of one word of the name is another lab value, as "GPT" is for "GOT". */
function hasRivalName({ record, match, unit, section }: Reading): boolean {
  if (match === null) return false;
  return (record.row.nameCell?.tokens ?? []).some(({ text, secondReading = text }) => {
    if (secondReading === text) return false;
    const rival = matchResult(
      record.name.replace(text, () => secondReading),
      unit,
      section,
    );
    return rival !== null && rival.isCertain && rival.labValue !== match.labValue;
  });
}

/** Returns the dates that the document prints only in cells that were hard to read. */
function findDoubtfulDates(lines: Line[], today: IsoDate): Set<IsoDate | null> {
  const dateCells = lines.flatMap((line) => line.cells).filter((cell) => cell.kind === 'date');
  const listDates = (cells: Cell[]) =>
    cells
      .flatMap((cell) => findDates(cell.text, today))
      .flatMap(({ readings }) => [readings.dayFirst, readings.monthFirst]);
  const clearDates = listDates(dateCells.filter((cell) => !hasDoubtfulDigits(cell)));
  return new Set(
    listDates(dateCells.filter(hasDoubtfulDigits)).filter((date) => !clearDates.includes(date)),
  );
}

/** Adds a warning to each result whose number, name or date OCR may have misread. */
export function checkOcrReadings(readings: Reading[], lines: Line[], today: IsoDate): Reading[] {
  const doubtfulDates = findDoubtfulDates(lines, today);
  return readings.map((reading) => {
    const { valueCell, drawDate } = reading.result;
    const warnings: ImportWarningCode[] = [...reading.warnings];
    if (isOcrCell(valueCell) && (hasDoubtfulDigits(valueCell) || lacksDecimalsOfRange(reading)))
      warnings.push('uncertain_value');
    if (hasRivalName(reading)) warnings.push('uncertain_match');
    if (drawDate !== null && doubtfulDates.has(drawDate.date)) warnings.push('uncertain_date');
    return { ...reading, warnings };
  });
}
