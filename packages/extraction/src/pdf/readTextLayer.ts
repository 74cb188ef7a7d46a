import { Util, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { computeMedian } from '../statistics.ts';
import type { TextToken } from '../textToken.ts';
import { convertRunsToTokens } from './convertRunsToTokens.ts';
import { correctTextItems } from './correctTextItems.ts';
import { listDrawnCharacters } from './listDrawnCharacters.ts';
import { readFormFields } from './readFormFields.ts';

type Matrix = [number, number, number, number, number, number];

/** Returns the visible words of a page's text layer and form fields. */
export async function readTextLayer(page: PDFPageProxy): Promise<TextToken[]> {
  const content = await page.getTextContent({ disableNormalization: true });
  const items = content.items.filter((item) => 'str' in item).filter((item) => item.str.trim());
  const viewport = page.getViewport({ scale: 1 });

  const runs = correctTextItems(items, await listDrawnCharacters(page)).map((item) => {
    const [a, b, c, d, x, y] = Util.transform(viewport.transform, item.transform) as Matrix;
    return {
      text: item.str,
      x,
      y,
      width: item.width,
      fontSize: Math.hypot(c, d),
      angleDegrees: Math.round((Math.atan2(b, a) * 180) / Math.PI + 360) % 360,
      isMonospaced: content.styles[item.fontName]?.fontFamily === 'monospace',
    };
  });
  const fieldRuns = await readFormFields(page, computeMedian(runs.map((run) => run.fontSize)));
  return convertRunsToTokens([...runs, ...fieldRuns]);
}
