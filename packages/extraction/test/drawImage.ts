import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { createRequire } from 'node:module';
import { createImage } from '../src/ocr/image/grayImage.ts';

// The font comes with a dependency, so that the images are the same on every machine.
const FONT_FILE = createRequire(import.meta.url).resolve(
  'pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf',
);
GlobalFonts.registerFromPath(FONT_FILE, 'Report');

/** The height of digits at the font size of `drawImage`. */
export const TEXT_HEIGHT = 22;

export const TABLE_ROWS = [
  ['Hämoglobin', '13,4', 'g/dl', '12,0 - 16,0'],
  ['Leukozyten', '6,8', '/nl', '4,0 - 10,0'],
  ['Thrombozyten', '245', '/nl', '150 - 400'],
  ['Natrium', '141', 'mmol/l', '135 - 145'],
  ['Kalium', '4,4', 'mmol/l', '3,5 - 5,1'],
  ['Kreatinin', '0,93', 'mg/dl', '0,50 - 0,90'],
  ['Cholesterin', '207', 'mg/dl', '120 - 200'],
  ['Ferritin', '38', 'ng/ml', '15 - 150'],
];

/** Returns the grey image that `paint` draws in black on white. */
export function drawImage(width, height, paint) {
  const context = createCanvas(width, height).getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.fillStyle = 'black';
  context.font = '32px Report';
  paint(context);

  const { data } = context.getImageData(0, 0, width, height);
  const image = createImage(width, height);
  for (let index = 0; index < image.pixels.length; index++) image.pixels[index] = data[4 * index];
  return image;
}

/** Draws one line of text at x = 40, with its baseline at y = 60. */
export function drawText(text) {
  return drawImage(800, 100, (context) => context.fillText(text, 40, 60));
}

/** Draws `TABLE_ROWS`, turned by `degrees`. `getOffset` displaces each glyph by its position. */
export function drawTable({ degrees = 0, getOffset = () => [0, 0] } = {}) {
  return drawImage(1420, 1420, (context) => {
    context.translate(710, 710);
    context.rotate((degrees * Math.PI) / 180);
    for (const [rowIndex, row] of TABLE_ROWS.entries()) {
      for (const [columnIndex, text] of row.entries()) {
        let x = [-500, -100, 100, 330][columnIndex];
        const y = 50 * rowIndex - 175;
        for (const character of text) {
          const [offsetX, offsetY] = getOffset(x, y);
          context.fillText(character, x + offsetX, y + offsetY);
          x += context.measureText(character).width;
        }
      }
    }
  });
}

export function countInkPixels({ pixels }) {
  return pixels.filter((level) => level < 128).length;
}
