import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { createWorkbook } from '../../../test/createWorkbook.ts';
import { formatRows, readFixture } from '../../../test/parseText.ts';
import { parseImportFile } from '../../index.ts';

const HEADER = ['Date', 'Name', 'Value', 'Unit'];
const DATE = new Date('2024-03-04');
const EXPECTED_ROWS = ['2024-03-04 TSH 6.125 mU/l'];

function parseWorkbook(sheets) {
  return parseImportFile(createWorkbook(sheets), 'results.xlsx');
}

function createOneCellSheet(column, rowNumber) {
  const row = `<row r="${rowNumber}"><c r="${column}${rowNumber}"><v>1</v></c></row>`;
  return `<worksheet><sheetData>${row}</sheetData></worksheet>`;
}

describe('XLSX', () => {
  it.each([
    ['the long layout', HEADER, [DATE, 'TSH', 6.125, 'mU/l']],
    ['a serial number as the date', HEADER, [45_355, 'TSH', 6.125, 'mU/l']],
    ['a binary rounding error', HEADER, [DATE, 'TSH', 6.125000000000001, 'mU/l']],
    ['dates in columns', [null, 'Test', 'Unit', DATE], [null, 'TSH', 'mU/l', 6.125]],
    ['dates in rows', [null, null, 'TSH (mU/l)'], [null, DATE, 6.125]],
  ])('reads %s', async (_, header, row) => {
    const parsed = await parseWorkbook({ Results: [['My results'], [], header, row] });

    expect(formatRows(parsed)).toEqual(EXPECTED_ROWS);
  });

  it('reads a workbook that openpyxl wrote', async () => {
    const parsed = await parseImportFile(readFixture('dates-in-columns.xlsx'), 'results.xlsx');

    expect(formatRows(parsed)).toEqual([
      '2019-03-04 TSH 6.125 mU/l',
      '2021-09-22 TSH 1.92 mU/l',
      '2019-03-04 Leukozyten 6400 /µl',
      '2021-09-22 Leukozyten 7150 /µl',
    ]);
  });

  it('reads each sheet in its own layout', async () => {
    const parsed = await parseWorkbook({
      About: [['Kept since 2019']],
      Thyroid: [HEADER, [DATE, 'TSH', 6.125, 'mU/l']],
      Iron: [
        ['Date', 'Ferritin (ng/mL)'],
        [DATE, 38],
      ],
    });

    expect(formatRows(parsed)).toEqual([...EXPECTED_ROWS, '2024-03-04 Ferritin 38 ng/mL']);
  });

  it('lists the numbers of a sheet in no known layout', async () => {
    const parsed = await parseWorkbook({ Empty: [HEADER], Old: [['CRP', 3]] });

    expect(parsed.omittedLines).toEqual([{ rawText: 'Old · CRP · 3', reason: 'unreadable' }]);
  });

  it('lists a result that was turned into a date', async () => {
    const parsed = await parseWorkbook({ Results: [HEADER, [DATE, 'Kalium', DATE, 'mmol/l']] });

    expect(parsed).toMatchObject({ rows: [], omittedLines: [{ reason: 'unreadable' }] });
  });

  it.each([
    ['A', 1_048_576, 'too_many_rows'],
    ['XFD', 40_000, 'file_too_large'],
    ['zzzzzz', 1, 'corrupt_file'],
    ['A', 99_999_999_999, 'corrupt_file'],
  ])('refuses a lone cell at %s%d', async (column, rowNumber, code) => {
    const sheet = createOneCellSheet(column, rowNumber);

    await expect(parseWorkbook({ sheet })).rejects.toMatchObject({ code });
  });
});

describe('Apple Health', () => {
  const observation = readFixture('samples/apple-health-dstu2-observation.json');

  function createArchiveWithDeclaredSize(content, declaredSize) {
    const archive = Buffer.from(zipSync({ 'clinical-records/a.json': content }));
    const originalSizeOffset = archive.lastIndexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(declaredSize, originalSizeOffset);
    return archive;
  }

  it('reads only the clinical records', async () => {
    const archive = zipSync({
      'apple_health_export/export.xml': strToU8('<HealthData/>'),
      'apple_health_export/clinical-records/Observation-1.json': observation,
      'apple_health_export/clinical-records/Patient-1.json': strToU8('{"resourceType":"Patient"}'),
      '__MACOSX/apple_health_export/clinical-records/._Observation-1.json': Uint8Array.of(0xff),
    });

    const parsed = await parseImportFile(archive, 'export.zip');

    expect(formatRows(parsed)).toEqual(['2019-04-08 Creatinine 0.81 mg/dL']);
  });

  it('refuses an archive that unzips to more than the limit', async () => {
    const archive = zipSync(
      { 'clinical-records/a.json': new Uint8Array(65 * 1024 * 1024) },
      { level: 1 },
    );

    await expect(parseImportFile(archive, 'export.zip')).rejects.toMatchObject({
      code: 'file_too_large',
    });
  });

  it('refuses an archive that understates its size', async () => {
    const archive = createArchiveWithDeclaredSize(new Uint8Array(4_000_000), 10);

    await expect(parseImportFile(archive, 'export.zip')).rejects.toMatchObject({
      code: 'corrupt_file',
    });
  });
});
