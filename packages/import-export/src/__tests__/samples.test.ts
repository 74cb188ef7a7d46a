import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { parseText, readFixture } from '../../test/parseText.ts';
import { parseImportFile } from '../index.ts';

const SAMPLES = [
  ['apple-health-dstu2-observation.json', 'fhir'],
  ['bloodboy-de.csv', 'bloodboy'],
  ['bloodboy-en-us.csv', 'bloodboy'],
  ['fhir-r4-bundle.json', 'fhir'],
  ['healthlog.json', 'healthlog'],
  ['medikeep.json', 'medikeep'],
  ['spreadsheet-dates-in-columns.csv', 'spreadsheet'],
  ['spreadsheet-dates-in-rows.csv', 'spreadsheet'],
  ['wellnessfx.csv', 'wellnessfx'],
];

function readExpectedRows(fileName) {
  return JSON.parse(readFixture(`samples/${fileName.replace(/\w+$/, 'expected.json')}`)).rows;
}

it.each(SAMPLES)('gives the expected rows of %s', async (fileName, format) => {
  const parsed = await parseImportFile(readFixture(`samples/${fileName}`), fileName);

  expect(parsed.format).toBe(format);
  expect(parsed.rows).toStrictEqual(readExpectedRows(fileName));
});

const CSV_VARIANTS = {
  'CRLF line ends': (lines) => lines.join('\r\n'),
  'CR line ends': (lines) => lines.join('\r'),
  'a byte order mark': (lines) => `\ufeff${lines.join('\n')}`,
  'title rows': (lines) => ['My blood tests, 2019; private', '', ...lines].join('\n'),
  'dated title rows': (lines, delimiter) =>
    [`Date of birth${delimiter}15.06.1984`, `Printed${delimiter}2025-01-02`, ...lines].join('\n'),
  'a sep= line': (lines, delimiter) => [`sep=${delimiter}`, ...lines].join('\n'),
  'empty rows': (lines, delimiter) => lines.join(`\n\n${delimiter.repeat(3)}\n`),
  'trailing delimiters': (lines, delimiter) => lines.map((line) => line + delimiter).join('\n'),
  'a repeated header': (lines) => [...lines, lines[0]].join('\n'),
};

describe.each(SAMPLES.filter(([fileName]) => fileName.endsWith('.csv')))('%s', (fileName) => {
  const lines = readFixture(`samples/${fileName}`).toString().trim().split(/\r?\n/);
  const delimiter = lines[0].includes(';') ? ';' : ',';

  it.each(Object.entries(CSV_VARIANTS))('gives the same rows with %s', async (_, createText) => {
    const parsed = await parseText(createText(lines, delimiter));

    expect(parsed.rows).toEqual(readExpectedRows(fileName));
  });
});

it('reads a Bloodboy file that a spreadsheet program split, padded and saved again', async () => {
  const lines = readFixture('samples/bloodboy-en-us.csv').toString().split('\n');
  const paddedLines = lines.map((line) => [...line.split(','), ''].slice(0, 9).join(';'));

  const parsed = await parseText(paddedLines.join('\n'));

  expect(parsed.rows).toEqual(readExpectedRows('bloodboy-en-us.csv'));
});

it('recognises JSON by its content', async () => {
  const text = readFixture('samples/medikeep.json').toString();

  expect((await parseImportFile(strToU8(text), 'download')).format).toBe('medikeep');
});
