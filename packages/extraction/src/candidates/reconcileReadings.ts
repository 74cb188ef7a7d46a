import { areUnitsEquivalent, convertValue, foldText } from '@venula/domain';
import { isTableResult, type Reading } from './reading.ts';

/** One result printed in two units differs by rounding only. */
const MAX_CONVERSION_DEVIATION = 0.06;

function getSeriesKey({ match, record, unit, result }: Reading): string {
  const analyte = match?.labValue.id ?? `${foldText(record.name)} ${unit}`;
  return `${analyte} ${result.drawDate?.date}`;
}

function isSameResult(first: Reading, second: Reading): boolean {
  if (first.comparator !== second.comparator) return false;
  const hasSameUnit =
    first.unit === '' || second.unit === '' || areUnitsEquivalent(first.unit, second.unit);
  if (hasSameUnit || first.match === null) return first.value === second.value;
  const { labValue } = first.match;
  const [firstValue = null, secondValue = null] = [first, second].map(({ value, unit }) =>
    convertValue(value, unit, labValue),
  );
  if (firstValue === null || secondValue === null) return false;
  return Math.abs(firstValue - secondValue) <= MAX_CONVERSION_DEVIATION * Math.abs(firstValue);
}

function reconcileSeries(readings: Reading[]): Reading[] {
  // A comment that names a lab value of the table repeats its result or cites a threshold.
  const results = readings.some(isTableResult) ? readings.filter(isTableResult) : readings;
  const preferredResults = results.toSorted(
    (first, second) => first.warnings.length - second.warnings.length,
  );
  const distinctResults = preferredResults.filter(
    (reading) => preferredResults.find((other) => isSameResult(other, reading)) === reading,
  );
  const certainResults = distinctResults.filter(({ match }) => match?.isCertain === true);
  return distinctResults.map((reading) => {
    const hasRival = certainResults.some((other) => other !== reading);
    return hasRival
      ? { ...reading, warnings: [...reading.warnings, 'conflicting_values'] }
      : reading;
  });
}

/** Removes repetitions of a result, and warns where one lab value has two results on one date. */
export function reconcileReadings(readings: Reading[]): Reading[] {
  const order = new Map(readings.map((reading, index) => [reading.result, index]));
  return [...Map.groupBy(readings, getSeriesKey).values()]
    .flatMap(reconcileSeries)
    .sort((first, second) => (order.get(first.result) ?? 0) - (order.get(second.result) ?? 0));
}
