import { expect, it } from 'vitest';
import { LONG_HEADER, parseLines } from '../../../test/parseText.ts';

function parseResults(resultTexts, options = {}) {
  return parseLines(
    [LONG_HEADER, ...resultTexts.map((text) => `2024-03-04;X;${text};mg/l`)],
    options,
  );
}

async function parseRange(rangeText) {
  const parsed = await parseLines([`${LONG_HEADER};Range`, `2024-03-04;X;2;mg/l;${rangeText}`]);
  return parsed.details[0].printedRange;
}

it.each([
  ['2,45', null, 2.45],
  ['<0,002', '<', 0.002],
  ['≥ 60', '>=', 60],
  ['−2.5', null, -2.5],
  ['.5', null, 0.5],
  ['0', null, 0],
  ['1.250,5', null, 1250.5],
  ['1,250.5', null, 1250.5],
  ['1\u00a0250', null, 1250],
  ['1,2E-03', null, 0.0012],
  ['5.4 H', null, 5.4],
  ['5,4*', null, 5.4],
  ['5.4 mg/L', null, 5.4],
])('reads the result %s', async (text, comparator, value) => {
  expect((await parseResults([text])).rows).toMatchObject([{ comparator, value, unit: 'mg/l' }]);
});

it('prefers a different unit in the result to the unit column', async () => {
  expect((await parseResults(['0,5 mg/dl'])).rows).toMatchObject([{ value: 0.5, unit: 'mg/dl' }]);
});

it.each(['negativ', 'n.n.', 'folgt'])('lists %s as a text result', async (text) => {
  expect(await parseResults([text])).toMatchObject({
    rows: [],
    omittedLines: [{ rawText: `2024-03-04 · X · ${text} · mg/l`, reason: 'text_result' }],
  });
});

it.each([
  '1:160',
  '2-5',
  '2+',
  '120/80',
  '1.2.3',
  '04. Mai',
  '(2.5)',
  'ca. 5',
  '1e99',
  '5 6',
  '5k',
  '2 Mio',
])('lists %s as unreadable', async (text) => {
  expect(await parseResults([text])).toMatchObject({
    rows: [],
    omittedLines: [{ reason: 'unreadable' }],
  });
});

it('passes over cells that mean not measured', async () => {
  expect((await parseResults(['', '-', 'n/a', '5'])).omittedLines).toEqual([]);
});

it.each([
  ['2,45', 6400],
  ['2.45', 6.4],
])('takes the decimal separator from %s', async (decisiveText, expectedValue) => {
  expect((await parseResults(['6.400', decisiveText])).rows[0].value).toBe(expectedValue);
});

it('takes the decimal separator from a range where no result decides', async () => {
  const { rows } = await parseLines([`${LONG_HEADER};Range`, '2024-03-04;TSH;6,125;mU/l;0,27-4,2']);

  expect(rows[0].value).toBe(6.125);
});

it('offers both readings where nothing decides the separator', async () => {
  await expect(parseResults(['6.400', '12'])).rejects.toMatchObject({
    code: 'ambiguous_decimal_separator',
    ambiguity: { option: 'decimalSeparator', text: '6.400', readings: { ',': 6400, '.': 6.4 } },
  });
});

it('asks where a file mixes decimal separators', async () => {
  await expect(parseResults(['6.400', '2,4', '2,5', '2.6'])).rejects.toMatchObject({
    code: 'ambiguous_decimal_separator',
  });
});

it('applies the chosen separator only to numbers with two readings', async () => {
  const { rows } = await parseResults(['6.400', '2,4', '2.6'], { decimalSeparator: ',' });

  expect(rows.map((row) => row.value)).toEqual([6400, 2.4, 2.6]);
});

it.each([
  ['3.9-10.2', 3.9, 10.2],
  ['0,27 – 4,20', 0.27, 4.2],
  ['-2 bis +3', -2, 3],
  ['(<200)', null, 200],
  ['> OR = 60', 60, null],
  ['0.2 OR LESS', null, 0.2],
])('reads the range %s', async (text, low, high) => {
  expect(await parseRange(text)).toEqual({ low, high, unit: 'mg/l' });
});

it.each(['5-2', '4.000-10', 'see report', '<5 (smokers <10)'])(
  'keeps the result without the doubtful range %s',
  async (text) => {
    expect(await parseRange(text)).toBeNull();
  },
);
