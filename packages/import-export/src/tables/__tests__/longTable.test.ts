import { expect, it } from 'vitest';
import { formatRows, LONG_HEADER, parseLines } from '../../../test/parseText.ts';

const EXPECTED_ROWS = ['2024-03-04 TSH 2.4 mU/l'];

it.each([
  'date;test name;result;units',
  'COLLECTION_DATE;BIOMARKER;VALUE;UOM',
  'Date (YYYY-MM-DD);Analyte;Test result;Unit',
  'Datum;Parameter;Wert;Einheit',
  'Abnahmedatum;Laborwert;Messwert;Maßeinheit',
  'Datum;Wert;Ergebnis;Einheit',
  'Fecha;Prueba;Resultado;Unidades',
  'Fecha de extracción;Parámetro;Valor;Unidad',
])('reads the header %s', async (header) => {
  expect(formatRows(await parseLines([header, '2024-03-04;TSH;2,4;mU/l']))).toEqual(EXPECTED_ROWS);
});

it.each([
  ['tabs', 'Date\tName\tValue\tUnit', '2024-03-04\tTSH\t2,4\tmU/l'],
  ['pipes', 'Date|Name|Value|Unit', '2024-03-04|TSH|2.4|mU/l'],
  ['padded quotes', '"Date", "Name", "Value", "Unit"', '"2024-03-04", "TSH", "2,4", "mU/l"'],
  ['another column order', 'Unit;Value;Name;Date', 'mU/l;2,4;TSH;2024-03-04'],
  ['empty columns', ';Date;;Name;Value;Unit', ';2024-03-04;;TSH;2,4;mU/l'],
  ['the unit in the name', 'Date;Name;Value', '2024-03-04;TSH (mU/l);2,4'],
  ['the unit in the result', 'Date;Name;Value', '2024-03-04;TSH;2,4 mU/l'],
  ['the unit in the title', 'Date;Name;Value (mU/l)', '2024-03-04;TSH;2,4'],
  ["the patient's name", 'Name;Date;Test;Value;Unit', 'A;2024-03-04;TSH;2,4;mU/l'],
  ['a birth date', `Date of birth;${LONG_HEADER}`, '1984-06-15;2024-03-04;TSH;2,4;mU/l'],
  ['a report date', `Report date;${LONG_HEADER}`, '2024-03-09;2024-03-04;TSH;2,4;mU/l'],
])('reads a table with %s', async (_, header, line) => {
  expect(formatRows(await parseLines([header, line]))).toEqual(EXPECTED_ROWS);
});

it('applies a comparator column', async () => {
  const parsed = await parseLines([`${LONG_HEADER};Operator`, '2024-03-04;TSH;0,01;mU/l;<']);

  expect(formatRows(parsed)).toEqual(['2024-03-04 TSH <0.01 mU/l']);
});

it('follows the column order of a second header', async () => {
  const lines = [
    LONG_HEADER,
    '2024-03-04;TSH;2,4;mU/l',
    'Name;Date;Unit;Value',
    'CRP;2025-01-02;mg/l;3',
  ];

  expect(formatRows(await parseLines(lines))).toEqual([...EXPECTED_ROWS, '2025-01-02 CRP 3 mg/l']);
});

it.each([
  ['no date', LONG_HEADER, ';TSH;2,4;mU/l'],
  ['an impossible date', LONG_HEADER, '31.02.2024;TSH;2,4;mU/l'],
  ['no name', LONG_HEADER, '2024-03-04;;2,4;mU/l'],
  ['too few fields', LONG_HEADER, '2024-03-04 TSH 2,4'],
  ['an unquoted decimal comma', 'Date,Name,Value,Unit', '2024-03-04,TSH,2,4,mU/l'],
  ['a decimal comma that fills the unit', 'Date,Name,Value,Unit,Notes', '2024-03-04,TSH,2,4,mU/l'],
])('lists a row with %s as unreadable', async (_, header, line) => {
  expect(await parseLines([header, line])).toMatchObject({
    rows: [],
    omittedLines: [{ reason: 'unreadable' }],
  });
});
