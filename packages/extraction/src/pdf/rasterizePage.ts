import { createCanvas } from '@napi-rs/canvas';
import { OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import { withPdf } from './openPdf.ts';

const POINTS_PER_INCH = 72;
const DOTS_PER_INCH = 300;
/** An A4 page at 300 dpi has 8.7 million. Scanner apps often declare far larger pages. */
const MAX_PIXEL_COUNT = 9_000_000;
/** More than a logo has, and less than a legible page. */
const MIN_SCAN_PIXEL_COUNT = 400_000;
/** Text that was converted to outlines draws at least one path a word. */
const MIN_OUTLINED_TEXT_PATH_COUNT = 200;

let previousRendering: Promise<unknown> = Promise.resolve();

function renderPage(file: Uint8Array, pageNumber: number): Promise<Uint8Array> {
  return withPdf(file, 'raster', async (pdf) => {
    const page = await pdf.getPage(pageNumber);
    const size = page.getViewport({ scale: 1 });
    const maxScale = Math.sqrt(MAX_PIXEL_COUNT / (size.width * size.height));
    const scale = Math.min(DOTS_PER_INCH / POINTS_PER_INCH, maxScale);
    const viewport = page.getViewport({ scale });
    const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
    // pdf.js draws on this canvas in Node, but declares the parameter as the browser's element.
    await page.render({ canvas: canvas as never, viewport }).promise;
    const raw = { width: canvas.width, height: canvas.height, channels: 4 } as const;
    const image = sharp(canvas.data(), { raw }).removeAlpha().toColourspace('b-w');
    return image.png({ compressionLevel: 1 }).toBuffer();
  });
}

/** Renders a page as a greyscale PNG. Pages are rendered one at a time, which bounds memory. */
export function rasterizePage(file: Uint8Array, pageNumber: number): Promise<Uint8Array> {
  const rendering = previousRendering.then(() => renderPage(file, pageNumber));
  previousRendering = Promise.allSettled([rendering]);
  return rendering;
}

/** Whether the page draws enough pixels or outlines to hold text that its text layer lacks. */
export function hasRasterContent(file: Uint8Array, pageNumber: number): Promise<boolean> {
  return withPdf(file, 'raster', async (pdf) => {
    const { fnArray, argsArray } = await (await pdf.getPage(pageNumber)).getOperatorList();
    let pixelCount = 0;
    let pathCount = 0;
    for (const [index, operator] of fnArray.entries()) {
      if (operator === OPS.constructPath) pathCount += 1;
      if (operator === OPS.paintImageXObject) {
        const [, width, height] = argsArray[index] as [string, number, number];
        pixelCount += width * height;
      }
      if (operator === OPS.paintImageMaskXObject || operator === OPS.paintInlineImageXObject) {
        const [image] = argsArray[index] as [{ width: number; height: number }];
        pixelCount += image.width * image.height;
      }
    }
    return pixelCount >= MIN_SCAN_PIXEL_COUNT || pathCount >= MIN_OUTLINED_TEXT_PATH_COUNT;
  });
}
