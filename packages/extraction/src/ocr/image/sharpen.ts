import sharp from 'sharp';
import type { GrayImage } from './grayImage.ts';

/** Standard deviations of the two Gaussian filters, in text heights. */
const NOISE_SIGMA = 0.04;
const BLUR_SIGMA = 0.1;
const AMOUNT = 2;

function blurImage({ pixels, width, height }: GrayImage, sigma: number): Promise<Buffer> {
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .blur({ sigma: Math.max(0.3, sigma), minAmplitude: 0.1 })
    .toColourspace('b-w')
    .raw()
    .toBuffer();
}

/** Amplifies detail the size of a stroke, such as a blurred decimal point, and damps finer noise. */
export async function sharpenImage(image: GrayImage, textHeight: number): Promise<GrayImage> {
  const [denoised, blurred] = await Promise.all([
    blurImage(image, NOISE_SIGMA * textHeight),
    blurImage(image, BLUR_SIGMA * textHeight),
  ]);
  const levels = new Uint8ClampedArray(image.pixels.length);
  for (let index = 0; index < levels.length; index++) {
    const level = denoised[index]!;
    levels[index] = level + AMOUNT * (level - blurred[index]!);
  }
  return { ...image, pixels: new Uint8Array(levels.buffer) };
}
