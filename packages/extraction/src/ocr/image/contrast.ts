import { getLevelQuantile, WHITE, type GrayImage } from './grayImage.ts';
import { dilateImage, invertImage, reduceToMaximum } from './morphology.ts';

/** After `stretchContrast`, a pixel below this level is ink. */
export const INK_THRESHOLD = 175;

/** Sensor noise and paper texture stay within this many levels of the paper. */
const NOISE_AMPLITUDE = 40;
const MIN_CONTRAST = 60;
const MIN_FAINT_TEXT_DARKNESS = 120;
const BLOCK_SIZE = 8;
const GRAIN_SHARE = 0.1;

/** Maps the paper of an evenly lit image to white and the cores of its strokes to black. */
export function stretchContrast(image: GrayImage): GrayImage {
  const paperLevel = getLevelQuantile(image, 0.4);
  const strokeLevel = getLevelQuantile(image, 0.2, Math.max(1, paperLevel - NOISE_AMPLITUDE));
  const contrast = Math.max(MIN_CONTRAST, paperLevel - strokeLevel);
  // Tesseract reads the paper's grain as punctuation, so the grain is clipped to white.
  const whiteLevel = paperLevel - GRAIN_SHARE * contrast;
  const levels = new Uint8ClampedArray(256).map(
    (_, level) => WHITE * (1 - (whiteLevel - level) / ((1 - GRAIN_SHARE) * contrast)),
  );

  const pixels = new Uint8Array(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) pixels[index] = levels[image.pixels[index]!]!;
  return { ...image, pixels };
}

/** Darkens grey or faded text to black. Marks beside black text keep their level. Changes `image`. */
export function darkenFaintText(image: GrayImage): void {
  const { pixels, width, height } = image;
  const block = { width: BLOCK_SIZE, height: BLOCK_SIZE };
  const peaks = dilateImage(reduceToMaximum(invertImage(image), block), 3, 1);
  for (let y = 0; y < height; y++) {
    const blockOffset = Math.floor(y / BLOCK_SIZE) * peaks.width;
    for (let x = 0; x < width; x++) {
      const darkness = WHITE - pixels[y * width + x]!;
      if (darkness === 0) continue;
      const peak = peaks.pixels[blockOffset + Math.floor(x / BLOCK_SIZE)]!;
      if (peak >= MIN_FAINT_TEXT_DARKNESS)
        pixels[y * width + x] = WHITE - (darkness * WHITE) / peak;
    }
  }
}
