import { getLevelQuantile, WHITE, type GrayImage } from './grayImage.ts';

/** After `stretchContrast`, a pixel below this level is ink. */
export const INK_THRESHOLD = 160;

/** Sensor noise and paper texture stay within this many levels of the paper. */
const NOISE_AMPLITUDE = 40;
const MIN_CONTRAST = 60;

/** Maps the paper of an evenly lit image to white and the cores of its strokes to black. */
export function stretchContrast(image: GrayImage): GrayImage {
  const paperLevel = getLevelQuantile(image, 0.4);
  const strokeLevel = getLevelQuantile(image, 0.2, Math.max(1, paperLevel - NOISE_AMPLITUDE));
  const contrast = Math.max(MIN_CONTRAST, paperLevel - strokeLevel);
  const levels = new Uint8ClampedArray(256).map(
    (_, level) => WHITE * (1 - (paperLevel - level) / contrast),
  );

  const pixels = new Uint8Array(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) pixels[index] = levels[image.pixels[index]!]!;
  return { ...image, pixels };
}
