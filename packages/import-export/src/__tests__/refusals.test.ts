import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { LONG_HEADER, parseLines, parseText } from '../../test/parseText.ts';
import { IMPORT_FILE_LIMITS, parseImportFile } from '../index.ts';

const { maxFileBytes, maxRowCount } = IMPORT_FILE_LIMITS;

function createLongLines(rowCount) {
  return [LONG_HEADER, ...Array(rowCount).fill('2024-03-04;TSH;2,4;mU/l')];
}

it.each([
  ['a file above the size limit', new Uint8Array(maxFileBytes + 1), 'a.csv', 'file_too_large'],
  ['a row wider than any sheet', strToU8('1;'.repeat(20_000)), 'a.csv', 'file_too_large'],
  ['Windows-1252', Buffer.from('Datum;Einheit\n1;µg/l', 'latin1'), 'a.csv', 'not_utf8'],
  ['UTF-16', Buffer.from('\ufeffDate\tName', 'utf16le'), 'a.txt', 'not_utf8'],
  ['a PDF', strToU8('%PDF-1.7'), 'a.pdf', 'unsupported_file_type'],
  ['a legacy workbook', Uint8Array.of(0xd0, 0xcf), 'a.XLS', 'unsupported_file_type'],
  ['an encrypted workbook', Uint8Array.of(0xd0, 0xcf), 'a.xlsx', 'corrupt_file'],
  [
    'another archive',
    zipSync({ 'content.xml': strToU8('<a/>') }),
    'a.ods',
    'unsupported_file_type',
  ],
  ['truncated JSON', strToU8('{"resourceType":'), 'a.json', 'corrupt_file'],
  ['unknown JSON', strToU8('{"formatName":"dexie"}'), 'a.json', 'unknown_layout'],
  ['a table without a header', strToU8('2024-03-04;TSH;2,4;mU/l'), 'a.csv', 'unknown_layout'],
  ['a table without dates', strToU8('Name;Value\nTSH;2,4'), 'a.csv', 'unknown_layout'],
  ['an empty file', new Uint8Array(), 'a.csv', 'no_values_found'],
  ['a header alone', strToU8(LONG_HEADER), 'a.csv', 'no_values_found'],
])('refuses %s', async (_, bytes, fileName, code) => {
  await expect(parseImportFile(bytes, fileName)).rejects.toMatchObject({ code });
});

it('says how to save a file that is not UTF-8', async () => {
  await expect(parseImportFile(Uint8Array.of(0xb5), 'a.csv')).rejects.toThrow('"CSV UTF-8"');
});

it('refuses an unclosed quote, which would hide the rows after it', async () => {
  const text = `${LONG_HEADER}\n2024-03-04;"TSH;2,4;mU/l\n2024-03-04;CRP;1;mg/l`;

  await expect(parseText(text)).rejects.toMatchObject({ code: 'corrupt_file' });
});

it('accepts exactly the row limit', async () => {
  expect((await parseLines(createLongLines(maxRowCount))).rows).toHaveLength(maxRowCount);
});

it('refuses one row above the limit', async () => {
  await expect(parseLines(createLongLines(maxRowCount + 1))).rejects.toMatchObject({
    code: 'too_many_rows',
  });
});

it('counts each result of a wide table towards the row limit', async () => {
  const lines = [
    'Date;TSH (mU/l);CRP (mg/l)',
    ...Array(maxRowCount / 2 + 1).fill('2024-03-04;2;1'),
  ];

  await expect(parseLines(lines)).rejects.toMatchObject({ code: 'too_many_rows' });
});
