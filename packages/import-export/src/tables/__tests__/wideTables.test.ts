import { describe, expect, it } from 'vitest';
import { formatRows, parseLines } from '../../../test/parseText.ts';

const EXPECTED_ROWS = ['2019-03-04 TSH 2.4 mU/l', '2021-09-12 TSH 1.9 mU/l'];

describe('dates in columns', () => {
  it.each([
    ['no titles', ';;04.03.2019;12.09.2021', 'TSH;mU/l;2,4;1,9'],
    ['the title "Wert"', 'Wert;Einheit;04.03.2019;12.09.2021', 'TSH;mU/l;2,4;1,9'],
    ['the title "Datum"', 'Datum;04.03.2019;12.09.2021', 'TSH [mU/l];2,4;1,9'],
    ['serial numbers', 'Test;Unit;43528;44451', 'TSH;mU/l;2,4;1,9'],
    ['remarks', 'Test;Unit;Mo, 04.03.2019;12.09.2021 (fasting)', 'TSH;mU/l;2,4;1,9'],
    ['the unit last', 'Test;04.03.2019;12.09.2021;Unit;Min;Max', 'TSH;2,4;1,9;mU/l;0,3;4'],
    ['the name last', '04.03.2019;12.09.2021;Unit;Test', '2,4;1,9;mU/l;TSH'],
    ['a category column', 'Gruppe;;Einheit;04.03.2019;12.09.2021', 'Hormone;TSH;mU/l;2,4;1,9'],
  ])('reads a header with %s', async (_, header, line) => {
    const parsed = await parseLines([header, line]);

    expect(formatRows(parsed)).toEqual(EXPECTED_ROWS);
    expect(parsed.omittedLines).toEqual([]);
  });

  it.each([
    ['Test;04.03.2019;Unit;12.09.2021;Unit', 'fT4;1,2;ng/dL;15,4;pmol/L'],
    ['Test;Unit;04.03.2019;Unit;12.09.2021', 'fT4;ng/dL;1,2;pmol/L;15,4'],
    ['Test;04.03.2019;Unit 04.03.2019;12.09.2021;Unit 12.09.2021', 'fT4;1,2;ng/dL;15,4;pmol/L'],
  ])('gives each date its own unit under %s', async (header, line) => {
    expect(formatRows(await parseLines([header, line]))).toEqual([
      '2019-03-04 fT4 1.2 ng/dL',
      '2021-09-12 fT4 15.4 pmol/L',
    ]);
  });

  it.each(['Test;Unit;12.09.2021', 'Second year;;12.09.2021'])(
    'takes the dates of a second block under %s',
    async (secondHeader) => {
      const lines = ['Test;Unit;04.03.2019', 'TSH;mU/l;2,4', secondHeader, 'TSH;mU/l;1,9'];

      expect(formatRows(await parseLines(lines))).toEqual(EXPECTED_ROWS);
    },
  );

  it('keeps the dates after a result that a spreadsheet program turned into a date', async () => {
    const lines = ['Test;Unit;04.03.2019', 'Kalium;mmol/l;04.05.2024', 'TSH;mU/l;2,4'];

    expect(formatRows(await parseLines(lines))).toEqual(['2019-03-04 TSH 2.4 mU/l']);
  });

  it('lists a number under a title that is no full date', async () => {
    const parsed = await parseLines(['Test;Unit;04.03.2019;Sept 2021', 'TSH;mU/l;2,4;1,9']);

    expect(parsed.omittedLines).toEqual([
      { rawText: 'Sept 2021 · TSH · 1,9 · mU/l', reason: 'unreadable' },
    ]);
  });
});

describe('dates in rows', () => {
  it.each([
    ['brackets', ['Date;TSH [mU/l]']],
    ['a trailing unit', ['Datum;TSH in mU/l']],
    ['no date title', [';TSH (mU/l)']],
    ['a row of units', ['Datum;TSH', ';mU/l']],
    ['rows of units and ranges', ['Fecha;TSH', 'Unidad;mU/l', 'Referencia;0,3-4']],
  ])('reads a header with %s', async (_, headerLines) => {
    const parsed = await parseLines([...headerLines, '04.03.2019;2,4', '12.09.2021;1,9']);

    expect(formatRows(parsed)).toEqual(EXPECTED_ROWS);
  });

  it.each(['Vitamin D (25-OH)', 'AST (GOT/ASAT)', 'Kalium (S)'])(
    'keeps the parentheses of %s in the name',
    async (name) => {
      const { rows } = await parseLines([`Date;TSH (mU/l);${name}`, '2024-03-04;;31']);

      expect(rows).toMatchObject([{ rawName: name, unit: '' }]);
    },
  );

  it('lists a row that an unquoted decimal comma has shifted', async () => {
    const parsed = await parseLines(['Date,TSH (mU/l),CRP (mg/l)', '2024-03-04,2,4,']);

    expect(parsed).toMatchObject({ rows: [], omittedLines: [{ reason: 'unreadable' }] });
  });
});
