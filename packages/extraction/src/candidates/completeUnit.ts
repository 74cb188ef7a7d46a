import { acceptsUnit } from '@venula/catalogue';
import { foldText } from '@venula/domain';
import { resemblesCatalogueRange } from './compareWithCatalogueRange.ts';
import { getExcessFactor } from './parsePrintedNumber.ts';
import type { Reading } from './reading.ts';

/** Results of one patient in one unit rarely differ by more; results in two units mostly do. */
const MAX_HISTORY_FACTOR = 4;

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

/** Reports customarily omit the unit of these values, because the number leaves no doubt. */
function findCustomaryUnit({ match, value }: Reading): string | null {
  if (match?.labValue.id === 'haematocrit' && value < 1) return 'L/L';
  // A filtration rate in mL/s is below 3.
  return match?.labValue.id.startsWith('egfr') && value > 3 ? match.labValue.unit : null;
}

function applyCustomaryUnit(reading: Reading): Reading {
  const unit = reading.unit === '' ? findCustomaryUnit(reading) : null;
  if (unit === null) return reading;
  return {
    ...reading,
    unit,
    printedRange: reading.printedRange && { ...reading.printedRange, unit },
  };
}

/** Without any unit, the printed range can show which one is meant. The user has to confirm it. */
function inferUnitFromRange(reading: Reading): Reading {
  const { match, printedRange } = reading;
  if (reading.unit !== '' || !match || !printedRange || acceptsUnit(match.labValue, ''))
    return reading;
  const { labValue } = match;
  const [unit, otherUnit] = [
    labValue.unit,
    ...labValue.conversions.map((other) => other.unit),
  ].filter((candidate) => resemblesCatalogueRange(labValue, { ...printedRange, unit: candidate }));
  if (unit === undefined || otherUnit !== undefined) return reading;
  const warnings = [...reading.warnings, 'uncertain_unit' as const];
  return { ...reading, unit, printedRange: { ...printedRange, unit }, warnings };
}

/** Gives a reading without a printed unit the one that the report implies, if any. */
export function completeUnit(reading: Reading, readings: Reading[]): Reading {
  return inferUnitFromRange(applyCustomaryUnit(inheritUnit(reading, readings)));
}
