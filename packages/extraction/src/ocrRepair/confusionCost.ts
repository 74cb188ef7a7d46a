/** Printed text, what OCR returns for it, and the cost of that error. Any other edit costs 1. */
const CONFUSIONS: [printed: string, misreadings: string[], cost: number][] = [
  ['l', ['i', '1', '|', '!', ']', '\\'], 0.1],
  ['l', ['t', 'j', ')', 'e', 'ü', 'x', 'v', 'ft'], 0.4],
  ['l', ['ll', 'il', 'li', '1l', 'l1', 'lt'], 0.15],
  ['l', [''], 0.5],
  ['i', ['l', '1', '|'], 0.1],
  ['i', [''], 0.6],
  ['/', ['i', 'l', '1', '7', 'j', '|', 'f', 'y'], 0.3],
  ['/', ['', '7/', '//', 'i/', 'l/', '/i', '/l', '1/'], 0.35],
  ['/l', ['n', 'a', '4', 'h', 'm'], 0.45],
  ['l/', ['v', 'u', 'y'], 0.3],
  ['µ', ['u'], 0],
  ['‰', ['%', '%o', '%0', '%.'], 0.3],
  ['µ', ['p', 'y', 'h', 'j', 'pu', 'yu', 'hu', 'uu', 'up', 'yp', 'py', 'ju'], 0.15],
  ['µ', ['m', 'n', '4', '1', 'w', 'l', 'i', 'a', 'v', 'z', ''], 0.6],
  ['µl', ['m', 'h', 'w'], 0.5],
  ['nl', ['m', 'n'], 0.45],
  ['g', ['9', 'q', 'g9', '9g', 'gg'], 0.15],
  ['g', ['a', '8', 'o', 'y', 'e'], 0.5],
  ['o', ['0', 'oo', 'e', 'a'], 0.2],
  ['u', ['v', 'uv', 'vu', 'uu', 'ü'], 0.2],
  ['u', ['l', 'j', 'w', '0', 'o'], 0.6],
  ['m', ['mm', 'mn', 'rn', 'nn', 'in', 'rm', 'nm'], 0.35],
  ['m', ['n'], 0.7],
  ['mm', ['m'], 0.5],
  ['p', ['pp'], 0.2],
  ['d', ['cl', 'a', 'o', 'dd'], 0.4],
  ['f', ['t', 'ff'], 0.3],
  ['fl', ['ñ', 'n', 'a', 'h'], 0.45],
  ['s', ['5', 'ss', '$', '8'], 0.3],
  ['%', ['%o', 'o%', '%%', '9%', 'yo', '°%', '0%', 'x%'], 0.2],
  ['%', ['x', '&', '$', 'k'], 0.45],
  ['^', ['', '*', 'e', 'a', '°', '"', '”', '’', "'", '~'], 0.05],
  ['^', ['€', 'e€', '4', '7', '7”', '4*'], 0.2],
  ['9/l', ['%', '%l', '%1'], 0.4],
  ['x', ['×', '*', 'xx'], 0.05],
  ['1', ['l', 'i'], 0.2],
  ['0', ['o'], 0.2],
  ['.', [',', ''], 0.05],
  // The models have no superscripts. They return a digit, or any small raised mark.
  ...['2', '3', '6', '9', '12'].map((exponent): [string, string[], number] => [
    exponent,
    [
      '?',
      '*',
      '°',
      '%',
      '"',
      '”',
      '’',
      "'",
      '®',
      '>',
      '!',
      '??',
      '!?',
      '"?',
      '*?',
      '2',
      '5',
      '8',
      '$',
      '£',
      's',
      '',
    ],
    0.4,
  ]),
  ['', ['.', ',', ':', ';', "'", '-', '|', '*', '°', '?', ' ', '{', '}', '[', ']'], 0.15],
];

const CONFUSIONS_BY_LAST_CHARACTER = Map.groupBy(CONFUSIONS, ([printed]) => printed.slice(-1));

function listConfusions(printedPrefix: string): typeof CONFUSIONS {
  const confusions = CONFUSIONS_BY_LAST_CHARACTER.get(printedPrefix.slice(-1)) ?? [];
  const insertions = printedPrefix === '' ? [] : (CONFUSIONS_BY_LAST_CHARACTER.get('') ?? []);
  return [...confusions.filter(([printed]) => printedPrefix.endsWith(printed)), ...insertions];
}

/** An edit distance in which OCR's typical errors on units are cheap: "UN" is near "U/l". */
export function getConfusionCost(printedText: string, readText: string): number {
  const [printed, read] = [printedText.toLowerCase(), readText.toLowerCase()];
  const costs: number[][] = [];
  const getCost = (printedEnd: number, readEnd: number): number =>
    costs[printedEnd]?.[readEnd] ?? Infinity;

  for (let printedEnd = 0; printedEnd <= printed.length; printedEnd++) {
    const confusions = listConfusions(printed.slice(0, printedEnd));
    const row: number[] = [];
    costs.push(row);
    for (let readEnd = 0; readEnd <= read.length; readEnd++) {
      const isEqual = printed[printedEnd - 1] === read[readEnd - 1];
      let cost = Math.min(
        printedEnd + readEnd,
        getCost(printedEnd - 1, readEnd - 1) + (isEqual ? 0 : 1),
        getCost(printedEnd - 1, readEnd) + 1,
        getCost(printedEnd, readEnd - 1) + 1,
      );
      for (const [source, misreadings, confusionCost] of confusions) {
        for (const misreading of misreadings) {
          if (!read.endsWith(misreading, readEnd)) continue;
          cost = Math.min(
            cost,
            getCost(printedEnd - source.length, readEnd - misreading.length) + confusionCost,
          );
        }
      }
      row.push(cost);
    }
  }
  return getCost(printed.length, read.length);
}
