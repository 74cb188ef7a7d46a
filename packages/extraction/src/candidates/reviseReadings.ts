import { acceptsUnit, getSpecimenGroup, matchLabValue } from '@venula/catalogue';
import { foldText } from '@venula/domain';
import { getExcessFactor } from './parsePrintedNumber.ts';
import type { Reading } from './reading.ts';
import { resemblesCatalogueRange } from './resemblesCatalogueRange.ts';

/** Results of one patient in one unit rarely differ by more; results in two units mostly do. */
const MAX_HISTORY_FACTOR = 4;
const MAX_SHARED_RANGE_FACTOR = 3;

/** The printed range reveals the specimen where a section's title or its end was missed. */
function reviseSpecimen(reading: Reading): Reading {
  const { match, printedRange, record, unit } = reading;
  if (printedRange === null || printedRange.low === null || reading.section.bloodGas !== null)
    return reading;
  if (match?.isCertain && resemblesCatalogueRange(match.labValue, printedRange)) return reading;
  const isBlood = match !== null && getSpecimenGroup(match.labValue) === 'blood';
  const otherMatch = matchLabValue({
    name: record.name,
    unit,
    specimen: isBlood ? 'urine' : 'blood',
  });
  if (!otherMatch?.isCertain || otherMatch.labValue === match?.labValue) return reading;
  if (!resemblesCatalogueRange(otherMatch.labValue, printedRange)) return reading;
  const isCertain = reading.section.specimen === null;
  return { ...reading, match: { ...otherMatch, isCertain } };
}

/** A history appendix omits the units that the report prints with the current results. */
function inheritUnit(reading: Reading, readings: Reading[]): Reading {
  const { match, record, value } = reading;
  if (reading.unit !== '' || match === null || acceptsUnit(match.labValue, '')) return reading;
  const namesakes = readings.filter(
    (other) => other.unit !== '' && foldText(other.record.name) === foldText(record.name),
  );
  const [source] = namesakes;
  if (source === undefined || namesakes.some((other) => other.unit !== source.unit)) return reading;
  const isSimilar =
    getExcessFactor(value, { low: source.value, high: source.value }) <= MAX_HISTORY_FACTOR;
  return isSimilar ? { ...reading, unit: source.unit, match: source.match } : reading;
}

/** Without any unit, the printed range can show which one is meant. The user has to confirm it. */
function inferUnitFromRange(reading: Reading): Reading {
  const { match, printedRange } = reading;
  if (reading.unit !== '' || !match || !printedRange || acceptsUnit(match.labValue, ''))
    return reading;
  const { labValue } = match;
  const fractionUnits = labValue.id === 'haematocrit' ? ['L/L'] : [];
  const [unit, otherUnit] = [
    labValue.unit,
    ...labValue.conversions.map((other) => other.unit),
    ...fractionUnits,
  ].filter((candidate) => resemblesCatalogueRange(labValue, { ...printedRange, unit: candidate }));
  if (unit === undefined || otherUnit !== undefined) return reading;
  const warnings = [...reading.warnings, 'uncertain_unit' as const];
  return { ...reading, unit, printedRange: { ...printedRange, unit }, warnings };
}

/** The mass of an electrophoresis fraction is not the measured albumin of the catalogue. */
function reviseFractionMass(reading: Reading, siblings: Reading[]): Reading {
  const isFractionRow = siblings.some(({ match }) => match?.labValue.id === 'albumin-fraction');
  return isFractionRow && reading.match?.labValue.id === 'albumin'
    ? { ...reading, match: null }
    : reading;
}

/** One range after two results in different units may be that of either. */
function dropForeignRange(reading: Reading): Reading {
  const { result, printedRange, value } = reading;
  if (result.range?.isShared !== true || printedRange === null) return reading;
  const fits = getExcessFactor(value, printedRange) <= MAX_SHARED_RANGE_FACTOR;
  const { match } = reading;
  const isOwn =
    fits &&
    (match === null ||
      match.labValue.rangeRules.length === 0 ||
      resemblesCatalogueRange(match.labValue, printedRange));
  return isOwn ? reading : { ...reading, printedRange: null };
}

/** Corrects each reading with what its range and the other readings reveal. */
export function reviseReadings(readings: Reading[]): Reading[] {
  const readingsByRecord = Map.groupBy(readings, (reading) => reading.record);
  return readings
    .map(dropForeignRange)
    .map(reviseSpecimen)
    .map((reading) => reviseFractionMass(reading, readingsByRecord.get(reading.record) ?? []))
    .map((reading) => inheritUnit(reading, readings))
    .map(inferUnitFromRange);
}
