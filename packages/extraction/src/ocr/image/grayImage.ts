import { getHeight } from '../../layout/geometry.ts';
import type { Box } from '../../textToken.ts';

export const WHITE = 255;

/** One byte a pixel, row by row. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export function createImage(width: number, height: number, level = WHITE): GrayImage {
  return { pixels: new Uint8Array(width * height).fill(level), width, height };
}

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getCenter(box: Box): Point {
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

/** Interpolates bilinearly. A position outside the image takes the level of the nearest edge. */
export function sampleImage({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const clampedX = Math.max(0, Math.min(x, width - 1.001));
  const clampedY = Math.max(0, Math.min(y, height - 1.001));
  const column = clampedX | 0;
  const row = clampedY | 0;
  const weightX = clampedX - column;
  const index = row * width + column;
  const upper = pixels[index]! * (1 - weightX) + pixels[index + 1]! * weightX;
  const lower = pixels[index + width]! * (1 - weightX) + pixels[index + width + 1]! * weightX;
  return upper + (lower - upper) * (clampedY - row);
}

export function rotateHalfTurn(image: GrayImage): GrayImage {
  return { ...image, pixels: image.pixels.toReversed() };
}

/** Returns the level at `fraction` (0 to 1) of the sorted pixels that are darker than `limit`. */
export function getLevelQuantile({ pixels }: GrayImage, fraction: number, limit = 256): number {
  // A prime stride does not follow a column of the image.
  const sampleStride = 7;
  const histogram = new Uint32Array(256);
  for (let index = 0; index < pixels.length; index += sampleStride) histogram[pixels[index]!]!++;

  const counts = histogram.subarray(0, limit);
  let remainingCount = fraction * counts.reduce((sum, count) => sum + count, 0);
  return counts.findIndex((count) => (remainingCount -= count) <= 0);
}

/** Encodes as binary PGM, which Tesseract reads without decompression. */
export function encodePgm({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n${WHITE}\n`), pixels]);
}

export function cropImage(image: GrayImage, box: Box): GrayImage {
  const crop = createImage(getWidth(box), getHeight(box));
  for (let y = 0; y < crop.height; y++) {
    const offset = (box.top + y) * image.width;
    crop.pixels.set(image.pixels.subarray(offset + box.left, offset + box.right), y * crop.width);
  }
  return crop;
}
