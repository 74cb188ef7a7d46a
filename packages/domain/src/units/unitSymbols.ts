import { appendToList } from '../appendToList.ts';

/** `10^exponent` of `dimension`: a milligram is `{ dimension: 'g', exponent: -3 }`. */
export interface UnitReading {
  dimension: string;
  exponent: number;
}

/** The dimension of a number of cells, which a unit such as `/nL` leaves unnamed. */
const COUNT = 'count';

const PREFIX_EXPONENTS = { '': 0, k: 3, d: -1, m: -3, u: -6, n: -9, p: -12, f: -15 };

/** Lower-case spellings of the base units that take an SI prefix. */
const BASE_SPELLINGS = {
  g: ['g', 'gm', 'gr', 'gms', 'grs', 'gs', 'gramos'],
  l: ['l', 'lt'],
  mol: ['mol', 'moles'],
  eq: ['eq', 'val'],
  u: ['u', 'iu', 'ui', 'ie', 'e', 'unit', 'units'],
  kat: ['kat'],
  osm: ['osm', 'osmol'],
  pa: ['pa'],
};

const OTHER_SYMBOLS: [spellings: string[], dimension: string, exponent: number][] = [
  [['mm3', 'cumm', 'cmm', 'mmc'], 'l', -6],
  [['um3', 'u3', 'mc3', 'micras3'], 'l', -15],
  [['uug'], 'g', -12],
  [['cc'], 'l', -3],
  [['100ml', '100cc'], 'l', -1],
  [
    [
      '',
      '1',
      'cells',
      'cell',
      'cel',
      'cels',
      'celulas',
      'zellen',
      'ery',
      'eri',
      'leu',
      'leuko',
      'leuc',
      'hem',
      'rbc',
      'wbc',
    ],
    COUNT,
    0,
  ],
  [['k', 'tsd', 'thou', 'thous', 'thousand', 'mil', 'miles', '1000'], COUNT, 3],
  [['lakh', 'lakhs'], COUNT, 5],
  // "mil" is a thousand in Spanish and a million in English.
  [['m', 'mio', 'mil', 'mill', 'million', 'millions', 'millon', 'millones'], COUNT, 6],
  // Reports do not keep G (giga) and g (gram) apart.
  [['g', 'gpt', 'giga', 'mrd', 'mia', 'bil'], COUNT, 9],
  [['t', 'tpt', 'tera', 'tril'], COUNT, 12],
  [['s', 'sec', 'secs', 'sek', 'seg', 'segs', 'second', 'seconds', 'sekunden', 'segundos'], 's', 0],
  [['min'], 'min', 0],
  [
    [
      'h',
      'hr',
      'hour',
      'std',
      'hora',
      '1h',
      '1sthr',
      '1sthour',
      '1ahora',
      '1hr',
      '1hora',
      '1std',
      '1ah',
      '1°h',
      '1rahora',
      'stunde',
    ],
    'h',
    0,
  ],
  [
    [
      '24h',
      '24hr',
      '24hrs',
      '24hours',
      '24hs',
      '24std',
      '24horas',
      'd',
      'day',
      'die',
      'tag',
      'dia',
    ],
    'day',
    0,
  ],
  [['hpf', 'gf', 'bf', 'gesichtsfeld', 'campo'], 'hpf', 0],
  [['mm'], 'mm', 0],
  [['mmhg', 'torr'], 'mmhg', 0],
  [['gpl', 'gplu', 'gpl-u'], 'gpl', 0],
  [['mpl', 'mplu', 'mpl-u'], 'mpl', 0],
];

function buildSymbolTable(): Map<string, UnitReading[]> {
  const table = new Map<string, UnitReading[]>();
  for (const [dimension, spellings] of Object.entries(BASE_SPELLINGS)) {
    for (const [prefix, exponent] of Object.entries(PREFIX_EXPONENTS)) {
      for (const spelling of spellings) {
        appendToList(table, prefix + spelling, { dimension, exponent });
      }
    }
  }
  for (const [spellings, dimension, exponent] of OTHER_SYMBOLS) {
    for (const spelling of spellings) appendToList(table, spelling, { dimension, exponent });
  }
  return table;
}

const SYMBOL_TABLE = buildSymbolTable();
const POWER_OF_TEN = /^10(?:\^|\*\*?|e|exp|s)?\+?(3|6|9|12)(?:cells|cel)?$/;

/** Returns the readings of one normalised numerator or denominator, such as "mg" or "10^9". */
export function readUnitSymbol(symbol: string): UnitReading[] {
  const power = POWER_OF_TEN.exec(symbol)?.[1];
  if (power !== undefined) return [{ dimension: COUNT, exponent: Number(power) }];
  return SYMBOL_TABLE.get(symbol) ?? [];
}
