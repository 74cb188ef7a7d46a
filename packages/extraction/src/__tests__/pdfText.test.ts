import {
  beginText,
  degrees,
  endText,
  moveText,
  PDFOperator,
  PDFOperatorNames,
  PDFString,
  setCharacterSpacing,
  setFontAndSize,
  StandardFonts,
} from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { buildPdf, drawRow } from '../../test/buildPdf.ts';
import { formatResult, TODAY } from '../../test/parseText.ts';
import { extractReport } from '../index.ts';
import { listPageSources } from '../pages/listPageSources.ts';

const ROW = ['Ferritin', '112', 'ng/ml', '30 - 400'];

async function listPdfResults(paintPage) {
  const { candidates } = await extractReport([await buildPdf(paintPage)], { today: TODAY });
  return candidates.map(formatResult);
}

/** Draws strings and the adjustments between them, in thousandths of the font size, as one operation. */
function drawKernedText(page, x, pieces) {
  const font = page.doc.embedStandardFont(StandardFonts.Helvetica);
  const operand = page.doc.context.obj(
    pieces.map((piece) => (typeof piece === 'string' ? PDFString.of(piece) : piece)),
  );
  page.pushOperators(
    beginText(),
    setFontAndSize(page.node.newFontDictionary(font.name, font.ref), 10),
    moveText(x, 700),
    PDFOperator.of(PDFOperatorNames.ShowTextAdjusted, [operand]),
    endText(),
  );
}

describe('the text of a PDF', () => {
  it('keeps a number whole across a kerning gap', async () => {
    const results = await listPdfResults((page) => {
      drawRow(page, 700, ROW.with(1, ''));
      drawKernedText(page, 170, ['1', -150, '12']);
    });

    expect(results).toEqual(['ferritin 112 ng/ml']);
  });

  it('separates words at a gap as wide as a space', async () => {
    const results = await listPdfResults((page) => {
      drawKernedText(page, 50, ['Ferritin', -250, '112', -250, '30-400', -250, 'ng/ml']);
    });

    expect(results).toEqual(['ferritin 112 ng/ml']);
  });

  it('reads letter-spaced text', async () => {
    const results = await listPdfResults((page) => {
      page.pushOperators(setCharacterSpacing(1.5));
      drawRow(page, 700, ROW);
    });

    expect(results).toEqual(['ferritin 112 ng/ml']);
  });

  it('sends a page of singly positioned, spaced letters to OCR', async () => {
    const pdf = await buildPdf((page) => {
      const letters = [...'Entnahme: 18.11.2025 Ferritin 112 ng/ml 30 - 400 Kalium 4,2'];
      letters.forEach((letter, index) => page.drawText(letter, { x: 50 + 9 * index, y: 700 }));
    });

    expect(await listPageSources([pdf])).toMatchObject([{ kind: 'image' }]);
  });

  it('reads a result in a form field', async () => {
    const results = await listPdfResults((page) => {
      drawRow(page, 700, ROW.with(1, ''));
      const field = page.doc.getForm().createTextField('result');
      field.setText('112');
      field.addToPage(page, { x: 170, y: 696, width: 80, height: 14 });
    });

    expect(results).toEqual(['ferritin 112 ng/ml']);
  });

  it('ignores text outside the crop box', async () => {
    const results = await listPdfResults((page) => {
      page.setCropBox(0, 600, 595, 200);
      drawRow(page, 700, ROW);
      drawRow(page, 300, ['Sodium', '140', 'mmol/l', '135 - 145']);
    });

    expect(results).toEqual(['ferritin 112 ng/ml']);
  });

  it('reads a page that is displayed upside down', async () => {
    const results = await listPdfResults((page) => {
      page.setRotation(degrees(180));
      drawRow(page, 700, ROW);
    });

    expect(results).toEqual(['ferritin 112 ng/ml']);
  });
});
