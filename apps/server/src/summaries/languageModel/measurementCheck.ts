import { labValues } from '@venula/catalogue';
import {
  areUnitsEquivalent,
  isDimensionless,
  isKnownUnit,
  parseNumber,
  type Language,
  type SummaryInput,
  type SummaryValue,
} from '@venula/domain';

interface Citation {
  /** Without its sign. Null if the digits are not a number, such as "1.2.3". */
  magnitude: number | null;
  /** The lab units that the words after the number can be read as: "mg/L", "mg/L FEU". */
  units: string[];
}

const CATALOGUE_UNITS = [...new Set(labValues.map(({ unit }) => unit))];
/** As in "× 10^9 / L" and "mL/min/1.73 m²". */
const MAX_UNIT_WORD_COUNT = 4;
const MAX_UNIT_TEXT_LENGTH = 60;

const NUMBER = String.raw`\d+(?:[.,]\d+|[\u00a0\u202f]\d{3}(?!\d))*`;
const SIGNED_NUMBER = `[-−+]?(${NUMBER})`;
/** Excludes the digits of a name or a unit: "B12", "10^9/L", "mg/24h". */
const NUMBER_START = String.raw`(?<![\p{L}\d^*/]|\d[.,])`;
/** Each pattern ends where a unit may start. The last two share that unit between two numbers. */
const CITATION_PATTERNS = [
  `${NUMBER_START}(${NUMBER})`,
  `${NUMBER_START}(${NUMBER}) ?[-–—…→] ?${SIGNED_NUMBER}`,
  `\\b(?:from|between|of|von|zwischen|de|desde|entre) ${SIGNED_NUMBER} (?:to|and|auf|bis|und|a|hasta|y) ${SIGNED_NUMBER}`,
].map((pattern) => new RegExp(pattern, 'giu'));

function isLabUnit(unit: string, labUnits: string[]): boolean {
  if (isDimensionless(unit)) return false;
  if (unit.includes('/') && isKnownUnit(unit)) return true;
  return labUnits.some((labUnit) => areUnitsEquivalent(unit, labUnit));
}

function readLeadingUnits(text: string, labUnits: string[]): string[] {
  const [clause = ''] = text.split(/[\n;:()]|[.,](?!\d)/, 1);
  const words = clause
    .replace(/per cent|por ciento/i, '%')
    .replace(/ (?:per|pro|por) /i, '/')
    .trim()
    .split(/\s+/, MAX_UNIT_WORD_COUNT);
  const readings = words.map((_word, index) => words.slice(0, index + 1).join(' '));
  return readings
    .map((reading) => reading.replace(/[!?"'“”»*_—–-]+$/, ''))
    .filter((reading) => isLabUnit(reading, labUnits));
}

function findCitations(text: string, labUnits: string[], language: Language): Citation[] {
  const decimalSeparator = language === 'en' ? '.' : ',';
  const matches = CITATION_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]);
  return matches.flatMap((match) => {
    const unitIndex = match.index + match[0].length;
    const units = readLeadingUnits(
      text.slice(unitIndex, unitIndex + MAX_UNIT_TEXT_LENGTH),
      labUnits,
    );
    if (units.length === 0) return [];
    return match
      .slice(1)
      .map((numberText) => ({ magnitude: parseNumber(numberText, decimalSeparator), units }));
  });
}

function listValueCitations({ value, unit, range, change }: SummaryValue): Citation[] {
  const numbers = [value, range?.low, range?.high, change?.previousValue, change?.difference];
  return numbers
    .filter((number) => typeof number === 'number')
    .map((number) => ({ magnitude: Math.abs(number), units: [unit] }));
}

function isSameCitation(first: Citation, second: Citation): boolean {
  return (
    first.magnitude === second.magnitude &&
    first.units.some((unit) => second.units.some((other) => areUnitsEquivalent(unit, other)))
  );
}

/**
 * Whether `text` has a number with a lab unit that `input` lacks. The input's measurements are its
 * results, bounds, previous results and differences, and those in the user's own text.
 */
export function citesUnknownMeasurement(
  text: string,
  input: SummaryInput,
  language: Language,
): boolean {
  const labUnits = [...CATALOGUE_UNITS, ...input.values.map(({ unit }) => unit)];
  const userTexts = [
    ...input.context.map((entry) => entry.text),
    ...input.values.map((value) => value.customName ?? ''),
  ];
  const knownCitations = [
    ...input.values.flatMap(listValueCitations),
    ...userTexts.flatMap((userText) => findCitations(userText, labUnits, language)),
  ];
  return findCitations(text, labUnits, language).some(
    (citation) => !knownCitations.some((known) => isSameCitation(citation, known)),
  );
}
