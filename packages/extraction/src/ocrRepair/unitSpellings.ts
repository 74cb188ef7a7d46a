import { distance } from 'fastest-levenshtein';
import { getConfusionCost } from './confusionCost.ts';

function combineSymbols(numerators: string, denominators: string): string[] {
  return numerators
    .split(' ')
    .flatMap((top) => denominators.split(' ').map((bottom) => `${top}/${bottom}`));
}

/** The units that reports print. Of two that are equally near a reading, the earlier is the more common. */
const UNIT_SPELLINGS = [
  ...'% ‰ fl pg s sec sek seg fmol mmHg kPa mm/h mm/hr mm/1h l/l ml/min ml/min/1.73m^2 ml/min/1.73 µm^3'.split(
    ' ',
  ),
  ...combineSymbols('mg g µg ng mcg', 'dl l ml'),
  'pg/ml',
  ...combineSymbols('U IU UI IE mU mIU mUI mIE µU µIU µUI µIE mcIU kU kIU', 'l ml'),
  ...combineSymbols('mmol µmol nmol pmol mEq mval µkat nkat mOsm G T Gpt Tpt', 'l'),
  ...'/nl /pl /µl /mm^3 /cumm /HPF'.split(' '),
  ...combineSymbols(
    '10^3 10^6 x10^3 x10^6 Tsd Mio K M mil mill miles millones thou cells cel',
    'µl mm^3',
  ),
  ...combineSymbols('GPL-U MPL-U GPL MPL AU BAU RU', 'ml'),
  ...combineSymbols('10^9 10^12 x10^9 x10^12', 'l'),
  ...'mmol/mol mg/g µg/g mg/mmol mOsm/kg mg/24h g/24h mmol/24h gm/dl gr/dl'.split(' '),
];

const MAX_UNIT_LENGTH = 18;
const MAX_COST = 1.3;
const MAX_CACHED_TEXT_COUNT = 2000;

export interface UnitOption {
  unit: string;
  cost: number;
}

const optionsByText = new Map<string, UnitOption[]>();

function rankUnits(text: string): UnitOption[] {
  if (text === '' || text.length > MAX_UNIT_LENGTH) return [];
  const cachedOptions = optionsByText.get(text);
  if (cachedOptions !== undefined) return cachedOptions;

  // The plain distance is much faster, and excludes most spellings.
  const options = UNIT_SPELLINGS.filter(
    (unit) => distance(unit.toLowerCase(), text.toLowerCase()) <= 4,
  )
    .map((unit) => ({ unit, cost: getConfusionCost(unit, text) }))
    .filter(({ cost }) => cost <= MAX_COST);
  if (optionsByText.size >= MAX_CACHED_TEXT_COUNT) optionsByText.clear();
  optionsByText.set(text, options);
  return options;
}

/** Returns the units that could have been read as `readings`, nearest first. */
export function findSimilarUnits(readings: string[]): UnitOption[] {
  const rankings = readings.map(rankUnits);
  const units = UNIT_SPELLINGS.filter((unit) =>
    rankings.flat().some((option) => option.unit === unit),
  );
  const options = units.map((unit) => {
    const costs = rankings.map(
      (ranking) => ranking.find((option) => option.unit === unit)?.cost ?? MAX_COST,
    );
    // The nearer reading decides, and the other breaks ties.
    return { unit, cost: 0.7 * Math.min(...costs) + 0.3 * Math.max(...costs) };
  });
  return options.sort((first, second) => first.cost - second.cost);
}
