import { foldText } from '../foldText.ts';
import { readUnitSymbol, type UnitReading } from './unitSymbols.ts';

const DIMENSIONLESS: UnitReading = { dimension: 'none', exponent: 0 };
const PERCENT: UnitReading = { dimension: 'fraction', exponent: -2 };

/** Units that are not a symbol or a quotient of two symbols. */
const WHOLE_UNITS = new Map<string, UnitReading>([
  ...['', '1', 'ratio', 'index', 'indice', 'ph', 'titre', 'titer', 'inr', 'quotient'].map(
    (spelling): [string, UnitReading] => [spelling, DIMENSIONLESS],
  ),
  ...[
    '%',
    'vol%',
    'rel%',
    '%hb',
    '%ngsp',
    '%oftotalhgb',
    '%bywt',
    '%dernorm',
    '%dnorm',
    '/100wbc',
    '/100leuko',
    'prozent',
    'percent',
  ].map((spelling): [string, UnitReading] => [spelling, PERCENT]),
  ['‰', { dimension: 'fraction', exponent: -3 }],
  ['o/oo', { dimension: 'fraction', exponent: -3 }],
  ['promille', { dimension: 'fraction', exponent: -3 }],
  ['l/l', { dimension: 'fraction', exponent: 0 }],
  ...['mmnw', 'mmin1hr', 'mmat1hr', 'mm1ahora'].map((spelling): [string, UnitReading] => [
    spelling,
    { dimension: 'mm/h', exponent: 0 },
  ]),
  ['g%', { dimension: 'g/l', exponent: 1 }],
  ['gr%', { dimension: 'g/l', exponent: 1 }],
  ['ng%', { dimension: 'g/l', exponent: -8 }],
  ['mg%', { dimension: 'g/l', exponent: -2 }],
  ['ug%', { dimension: 'g/l', exponent: -5 }],
]);

/** Removes what varies between spellings of one unit. Folding also turns "10³" into "103". */
function normalizeUnit(unit: string): string {
  return foldText(unit)
    .replace('/{1.73_m2}', '')
    .replace(/\(?37 ?° ?c\)?$/, '')
    .replace(/\{[^}]*\}|[\s[\]()]|\*+$/g, '')
    .replace(/μ|micro|mc(?=g|l|mol|iu|u)/g, 'u')
    .replace(/^[x×*·](?=10)/, '')
    .replace(/^[x×]?e(?=\d+\/)/, '10e')
    .replace(/^(?:x|por|p[./])(?=campo|mm3|ul)/, '/')
    .replace(/mol\/(?:l[*·x/]?s|s[*·x/]?l)$/, 'kat/l')
    .replace(/(?<=min|ml\/s)(?:\/|per|pro|x)?1[.,]?73?(?:m\^?2|qm|sq\.?m|m)?(?:kof?|sc)?/, '')
    .replace(/(?<=min)\/(?:bsa|kof)$|(?<=^pg)\/zelle$/, '')
    .replace(/(?<=mol)hb$|(?<=g)alb(?=\/)/, '')
    .replace(/(?:creatinine?|creatinina|kreatinin|[ck]reat?|(?<=\/m?g|mol)cr|h2o|stuhl)\.?$/, '')
    .replace(/\.|\^(?=3$)/g, '');
}

function readQuotient(numerator: string, denominator: string): UnitReading[] {
  return readUnitSymbol(numerator).flatMap((top) =>
    readUnitSymbol(denominator).map((bottom) => ({
      dimension: `${top.dimension}/${bottom.dimension}`,
      exponent: top.exponent - bottom.exponent,
    })),
  );
}

function readNormalizedUnit(unit: string): UnitReading[] {
  const wholeUnit = WHOLE_UNITS.get(unit);
  if (wholeUnit !== undefined) return [wholeUnit];

  // A D-dimer number in FEU is about twice that in DDU, so the qualifier is part of the dimension.
  const qualifier = /feu|ddu/.exec(unit)?.[0];
  const [numerator = '', denominator, ...rest] = unit.replace(qualifier ?? '', '').split('/');
  if (rest.length > 0) return [];
  const readings =
    denominator === undefined ? readUnitSymbol(numerator) : readQuotient(numerator, denominator);
  if (qualifier === undefined) return readings;
  return readings.map((reading) => ({
    ...reading,
    dimension: `${reading.dimension} ${qualifier}`,
  }));
}

/** Whether `unit` is a spelling that Venula understands. The empty text is the dimensionless unit. */
export function isKnownUnit(unit: string): boolean {
  return readNormalizedUnit(normalizeUnit(unit)).length > 0;
}

const MAX_CACHED_UNIT_COUNT = 1000;
const readingsByUnit = new Map<string, UnitReading[]>();

/**
 * Returns every reading of `unit`: `g/l` is a mass concentration or 10^9/L. An unknown unit is a
 * dimension of its own. Readings are cached, because a record repeats a few units many times.
 */
export function parseUnit(unit: string): UnitReading[] {
  const cachedReadings = readingsByUnit.get(unit);
  if (cachedReadings !== undefined) return cachedReadings;

  const normalizedUnit = normalizeUnit(unit);
  const knownReadings = readNormalizedUnit(normalizedUnit);
  const readings =
    knownReadings.length > 0 ? knownReadings : [{ dimension: `?${normalizedUnit}`, exponent: 0 }];
  if (readingsByUnit.size >= MAX_CACHED_UNIT_COUNT) readingsByUnit.clear();
  readingsByUnit.set(unit, readings);
  return readings;
}
