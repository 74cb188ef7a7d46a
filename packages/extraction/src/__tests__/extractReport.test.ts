import { IMPORT_LIMITS } from '@venula/domain';
import { degrees, rgb, setTextRenderingMode, TextRenderingMode } from 'pdf-lib';
import { afterAll, describe, expect, it } from 'vitest';
import { buildEncryptedPdf, buildPdf, drawRow } from '../../test/buildPdf.ts';
import { formatResult, TODAY } from '../../test/parseText.ts';
import { extractReport, shutDownOcr } from '../index.ts';

const CORRUPT_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3);

function drawFerritin(page) {
  drawRow(page, 700, ['Ferritin', '63', 'ng/ml', '30 - 400']);
}

function extractFiles(...files) {
  return extractReport(files, { today: TODAY });
}

async function listPdfResults(paintPage) {
  return (await extractFiles(await buildPdf(paintPage))).candidates.map(formatResult);
}

afterAll(shutDownOcr);

describe('the text layer', () => {
  it('ignores a diagonal watermark', async () => {
    const results = await listPdfResults((page) => {
      drawFerritin(page);
      page.drawText('2024', { x: 150, y: 700, rotate: degrees(45), color: rgb(0.8, 0.8, 0.8) });
    });

    expect(results).toEqual(['ferritin 63 ng/ml']);
  });

  it('keeps the turned dates that head narrow columns', async () => {
    const file = await buildPdf((page) => {
      page.drawText('05.10.2023', { x: 180, y: 715, rotate: degrees(90) });
      page.drawText('19.01.2024', { x: 300, y: 715, rotate: degrees(90) });
      drawRow(page, 700, ['Ferritin', '41', '63', 'ng/ml']);
    });

    const { candidates } = await extractFiles(file);

    expect(candidates.map(({ drawDate }) => drawDate)).toEqual(['2023-10-05', '2024-01-19']);
  });

  it('ignores invisible text', async () => {
    const results = await listPdfResults((page) => {
      drawFerritin(page);
      page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
      drawRow(page, 680, ['TSH', '1,9', 'mU/l']);
    });

    expect(results).toEqual(['ferritin 63 ng/ml']);
  });

  it('reads overprinted text once', async () => {
    const results = await listPdfResults((page) => {
      drawFerritin(page);
      page.drawText('63', { x: 170.3, y: 700 });
    });

    expect(results).toEqual(['ferritin 63 ng/ml']);
  });

  it('reads a page that is turned sideways', async () => {
    const results = await listPdfResults((page) => {
      drawFerritin(page);
      page.setRotation(degrees(90));
    });

    expect(results).toEqual(['ferritin 63 ng/ml']);
  });
});

describe('several pages', () => {
  it('numbers pages across files', async () => {
    const secondFile = await buildPdf((page) => drawRow(page, 700, ['TSH', '1,9', 'mU/l']));

    const { candidates } = await extractFiles(await buildPdf(drawFerritin), secondFile);

    expect(candidates.map(({ pageNumber }) => pageNumber)).toEqual([1, 2]);
  });

  it('reports progress for each page', async () => {
    const readPageCounts = [];
    const onProgress = (progress) =>
      readPageCounts.push(`${progress.readPageCount}/${progress.pageCount}`);

    await extractReport([await buildPdf(drawFerritin, drawFerritin)], { today: TODAY, onProgress });

    expect(readPageCounts).toEqual(['0/2', '1/2', '2/2']);
  });

  it('lists a failed page and keeps the results of the others', async () => {
    const report = await extractFiles(await buildPdf(drawFerritin), CORRUPT_JPEG);

    expect(report).toMatchObject({ candidates: [{ value: 63 }], unreadPageNumbers: [2] });
  });

  it('lets the caller stop before OCR starts', async () => {
    const onOcrRequired = () => {
      throw new Error('OCR is required');
    };

    await expect(extractReport([CORRUPT_JPEG], { today: TODAY, onOcrRequired })).rejects.toThrow(
      'OCR is required',
    );
  });

  it('does not count blank pages as scans', async () => {
    const blankPages = Array(IMPORT_LIMITS.maxOcrPageCount + 1).fill(() => {});

    const report = await extractFiles(await buildPdf(drawFerritin, ...blankPages));

    expect(report.unreadPageNumbers).toEqual([]);
  });
});

describe('refusals', () => {
  it.each([
    ['password_protected', async () => [await buildEncryptedPdf()]],
    ['corrupt_file', () => [Buffer.from('%PDF-1.7 and nothing else')]],
    ['unsupported_file_type', () => [Buffer.from('Ferritin;63;ng/ml')]],
    ['file_too_large', () => [new Uint8Array(IMPORT_LIMITS.maxFileBytes + 1)]],
    ['too_many_files', () => Array(IMPORT_LIMITS.maxFileCount + 1).fill(CORRUPT_JPEG)],
    [
      'too_many_pages',
      async () => [await buildPdf(...Array(IMPORT_LIMITS.maxPdfPageCount + 1).fill(drawFerritin))],
    ],
    [
      'no_values_found',
      async () => [await buildPdf((page) => drawRow(page, 700, ['Invoice 2025', '63 EUR']))],
    ],
  ])('refuses with %s', async (code, buildFiles) => {
    await expect(extractFiles(...(await buildFiles()))).rejects.toMatchObject({ code });
  });

  it('refuses more pages without text than OCR may read', async () => {
    function drawOutlines(page) {
      for (let index = 0; index < 300; index += 1)
        page.drawRectangle({ x: index, y: 9, width: 1, height: 9 });
    }
    const file = await buildPdf(...Array(IMPORT_LIMITS.maxOcrPageCount + 1).fill(drawOutlines));

    await expect(extractFiles(file)).rejects.toMatchObject({ code: 'too_many_scanned_pages' });
  });

  it('gives the cause if the only page fails', async () => {
    await expect(extractFiles(CORRUPT_JPEG)).rejects.toMatchObject({ code: 'corrupt_file' });
  });
});
