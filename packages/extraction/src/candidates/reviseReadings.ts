import { findMentionedLabValue, getSpecimenGroup, matchLabValue } from '@venula/catalogue';
import { areUnitsEquivalent } from '@venula/domain';
import { completeUnit } from './completeUnit.ts';
import { getExcessFactor } from './parsePrintedNumber.ts';
import type { Reading } from './reading.ts';
import { resemblesCatalogueRange } from './compareWithCatalogueRange.ts';

const MAX_SHARED_RANGE_FACTOR = 3;

/** The printed range reveals the specimen where a section's title or its end was missed. */
function reviseSpecimen(reading: Reading): Reading {
  const { match, printedRange, record, unit } = reading;
  if (printedRange === null || reading.section.bloodGas !== null) return reading;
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

/** An unknown name that mentions a lab value and has its range probably adds only a method. */
function proposeByRange(reading: Reading): Reading {
  const { match, printedRange, record, unit, section } = reading;
  if (match !== null || printedRange === null || section.bloodGas !== null) return reading;
  const labValue = findMentionedLabValue({ name: record.name, unit, specimen: section.specimen });
  if (labValue === null || !resemblesCatalogueRange(labValue, printedRange)) return reading;
  return { ...reading, match: { labValue, isCertain: false } };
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
  if (result.range.unit !== '') {
    return areUnitsEquivalent(printedRange.unit, reading.unit)
      ? reading
      : { ...reading, printedRange: null };
  }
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
    .map(proposeByRange)
    .map((reading) => reviseFractionMass(reading, readingsByRecord.get(reading.record) ?? []))
    .map((reading) => completeUnit(reading, readings));
}
