import { acceptsUnit, isPlausibleValue, type LabValue } from '@venula/catalogue';
import { areUnitsEquivalent, convertValue, isAdultRule, type Range } from '@venula/domain';
import { getExcessFactor } from '../candidates/parsePrintedNumber.ts';
import type { Reading } from '../candidates/reading.ts';
import type { PrintedResult } from '../rows/readRowResults.ts';
import { listReadings } from './ocrToken.ts';
import { isUnitToken } from './repairUnitTokens.ts';
import { findSimilarUnits, type UnitOption } from './unitSpellings.ts';

/** Reads the same record again with a changed result. */
export type Reinterpret = (result: PrintedResult) => Reading | null;

// Costs on the scale of `getConfusionCost`.
const UNFITTING_UNIT_COST = 1.4;
const IMPLAUSIBLE_VALUE_COST = 0.6;
const THREE_DECIMALS_COST = 0.4;
const COST_PER_DECADE = 0.5;
const MAX_MAGNITUDE_COST = 1;
/** A unit is certain if it costs at most this, and every other unit costs the margin more. */
const MAX_CERTAIN_COST = 0.9;
const MIN_CERTAIN_MARGIN = 0.25;
const MAX_OPTION_COUNT = 14;
/** Laboratories' ranges differ from the catalogue's by less; results, by less than the second. */
const MAX_RANGE_FACTOR = 1.5;
const MAX_VALUE_FACTOR = 4;

interface ScoredReading {
  reading: Reading;
  cost: number;
}

/** Returns the span of the catalogue's limits for adults of `labValue`. */
function getTypicalRange({ rangeRules, plausibleRange }: LabValue): Range {
  const bounds = rangeRules
    .filter(isAdultRule)
    .flatMap(({ low, high }) => [low ?? 0, high ?? 0])
    .filter((bound) => bound > 0);
  return bounds.length === 0
    ? plausibleRange
    : { low: Math.min(...bounds), high: Math.max(...bounds) };
}

/** Grows with the distance of the printed range, or else of the value, from the catalogue's limits. */
function getMagnitudeCost(
  { record, value, comparator, unit, printedRange }: Reading,
  labValue: LabValue,
): number {
  // In a row with results in two units, the range may be that of the other.
  const range =
    new Set(record.results.map((result) => result.unit)).size === 1 ? printedRange : null;
  const bound = range?.high ?? range?.low ?? null;
  const convertedNumber = convertValue(bound ?? value, unit, labValue);
  // A limit of detection says little about the usual values.
  if (convertedNumber === null || (bound === null && comparator !== null)) return 0;
  const excessFactor = getExcessFactor(convertedNumber, getTypicalRange(labValue));
  const decades = Math.log10(excessFactor / (bound === null ? MAX_VALUE_FACTOR : MAX_RANGE_FACTOR));
  return Math.min(MAX_MAGNITUDE_COST, COST_PER_DECADE * Math.max(0, decades));
}

function getFitCost(reading: Reading): number {
  const { match, value, unit } = reading;
  if (match === null || !acceptsUnit(match.labValue, unit)) return UNFITTING_UNIT_COST;
  const plausibilityCost = isPlausibleValue(match.labValue, value, unit)
    ? 0
    : IMPLAUSIBLE_VALUE_COST;
  // "6.800" is far more often 6800 /µl than 6.8 /nl.
  const hasThreeDecimals = /[.,]\d{3}$/.test(reading.result.valueCell.text) && value < 1000;
  return (
    plausibilityCost +
    (hasThreeDecimals ? THREE_DECIMALS_COST : 0) +
    getMagnitudeCost(reading, match.labValue)
  );
}

/** Returns what OCR read where the unit is printed. Without a unit, that is the text after the number. */
function listUnitReadings({ record, result, unit }: Reading): string[] {
  const { cells } = record.row;
  const laterCells = cells.slice(cells.indexOf(result.valueCell) + 1);
  const unitCell =
    unit === ''
      ? laterCells.find(({ kind, text }) => kind === 'text' && text.length <= 12)
      : [...laterCells, ...cells].find(
          ({ kind, text }) => kind !== 'number' && text.includes(unit),
        );
  const [token, ...otherTokens] = unitCell?.tokens ?? [];
  if (token === undefined || otherTokens.length > 0 || result.valueCell.tokens.includes(token))
    return [unit];
  return isUnitToken(token) ? token.unitReadings : listReadings(token);
}

function scoreOption(
  { result, unit: readUnit }: Reading,
  { unit, cost }: UnitOption,
  reinterpret: Reinterpret,
): ScoredReading[] {
  const range = result.range?.unit === readUnit ? { ...result.range, unit } : result.range;
  const reading = reinterpret({ ...result, unit, range });
  return reading === null ? [] : [{ reading, cost: cost + getFitCost(reading) }];
}

/**
 * Chooses, among the units that OCR could have misread as it did, the one that fits the lab value
 * and the printed range: "pg/l" is µg/l for ferritin, and "10?/µl" is 10^6/µl for erythrocytes.
 */
export function resolveUnit(reading: Reading, reinterpret: Reinterpret): Reading {
  if (reading.unit === '' && reading.match !== null && acceptsUnit(reading.match.labValue, ''))
    return reading;
  const similarUnits = findSimilarUnits(listUnitReadings(reading)).slice(0, MAX_OPTION_COUNT);
  const readCost =
    similarUnits.find(({ unit }) => unit.toLowerCase() === reading.unit.toLowerCase())?.cost ?? 0;
  const options = [
    {
      reading,
      cost: readCost + getFitCost(reading) + (reading.unit === '' ? MAX_CERTAIN_COST : 0),
    },
    ...similarUnits.flatMap((option) => scoreOption(reading, option, reinterpret)),
  ].sort((first, second) => first.cost - second.cost);

  const [best = { reading, cost: 0 }] = options;
  const rival = options.find(
    (option) => !areUnitsEquivalent(option.reading.unit, best.reading.unit),
  );
  const isCertain =
    best.cost <= MAX_CERTAIN_COST && (rival?.cost ?? Infinity) - best.cost >= MIN_CERTAIN_MARGIN;
  if (isCertain || best.reading.match === null || best.reading.unit === '') return best.reading;
  return { ...best.reading, warnings: [...best.reading.warnings, 'uncertain_unit'] };
}
