import { Util, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextRun } from './convertRunsToTokens.ts';

/** The members of a pdf.js annotation that a text field needs. */
interface Annotation {
  fieldType?: string;
  fieldValue?: unknown;
  hidden?: boolean;
  rect: [left: number, bottom: number, right: number, top: number];
}

/** In font sizes. */
const CHARACTER_WIDTH = 0.5;
const BASELINE_BELOW_CENTER = 0.3;

/** Returns the values of a page's text fields, which are not part of its text content. */
export async function readFormFields(page: PDFPageProxy, fontSize: number): Promise<TextRun[]> {
  const annotations = (await page.getAnnotations()) as Annotation[];
  const viewport = page.getViewport({ scale: 1 });
  return annotations.flatMap(({ fieldType, fieldValue: text, hidden, rect }) => {
    if (fieldType !== 'Tx' || hidden === true || typeof text !== 'string' || text === '') return [];
    const box: [number, number, number, number] = [Infinity, Infinity, -Infinity, -Infinity];
    Util.axialAlignedBoundingBox(rect, viewport.transform, box);
    const [left, top, right, bottom] = box;
    return {
      text,
      x: left,
      y: (top + bottom) / 2 + BASELINE_BELOW_CENTER * fontSize,
      width: Math.min(right - left, text.length * CHARACTER_WIDTH * fontSize),
      fontSize,
      angleDegrees: 0,
      isMonospaced: false,
    };
  });
}
