import { expect, it } from 'vitest';
import { createWorkbook } from '../../../test/createWorkbook.ts';
import { formatRows } from '../../../test/parseText.ts';
import { parseImportFile } from '../../index.ts';

const DATE = new Date('2024-03-04');

function buildPercentage(value, fields = {}) {
  return { value, format: '0.00%', ...fields };
}

function parseRows(...rows) {
  const header = ['Date', 'Name', 'Value', 'Unit', 'Min', 'Max'];
  return parseImportFile(createWorkbook({ Results: [header, ...rows] }), 'results.xlsx');
}

it.each([
  ['the built-in format', buildPercentage(0.054), '%'],
  ['a custom format', buildPercentage(0.054, { format: '0.0 %' }), '%'],
  ['a formula', buildPercentage(0.054, { formula: '54/1000' }), '%'],
  ['no unit', buildPercentage(0.054), null],
  ['another unit in the column', buildPercentage(0.054), 'mmol/mol'],
  ['a percent sign that is only text', buildPercentage(5.4, { format: '0.0"%"' }), '%'],
])('reads the percentage that the user sees, with %s', async (_, cell, unit) => {
  expect(formatRows(await parseRows([DATE, 'HbA1c', cell, unit]))).toEqual([
    '2024-03-04 HbA1c 5.4 %',
  ]);
});

it('reads three decimal places as a fraction in a workbook with decimal commas', async () => {
  const { rows } = await parseRows(
    [DATE, 'HbA1c', buildPercentage(0.05125), '%'],
    [DATE, 'CRP', '<0,5', 'mg/L'],
  );

  expect(rows[0].value).toBe(5.125);
});

it("does not take a percentage as evidence of the workbook's decimal separator", async () => {
  const parsing = parseRows(
    [DATE, 'HbA1c', buildPercentage(0.054), '%'],
    [DATE, 'Leukozyten', '6.400', '/µl'],
  );

  await expect(parsing).rejects.toMatchObject({ code: 'ambiguous_decimal_separator' });
});

it('reads the bounds of a range as percentages', async () => {
  const [value, low, high] = [0.054, 0.04, 0.056].map((fraction) => buildPercentage(fraction));

  const { details } = await parseRows([DATE, 'HbA1c', value, '%', low, high]);

  expect(details[0].printedRange).toEqual({ low: 4, high: 5.6, unit: '%' });
});
