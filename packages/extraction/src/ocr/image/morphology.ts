import { createImage, type GrayImage } from './grayImage.ts';

export interface Size {
  width: number;
  height: number;
}

/** Reduces each block to its brightest pixel. */
export function reduceToMaximum(image: GrayImage, block: Size): GrayImage {
  const { pixels, width, height } = image;
  const reduced = createImage(Math.ceil(width / block.width), Math.ceil(height / block.height), 0);
  const output = reduced.pixels;
  const blockColumns = Int32Array.from({ length: width }, (_, x) => x / block.width);
  for (let y = 0; y < height; y++) {
    const outputOffset = Math.floor(y / block.height) * reduced.width;
    for (let x = 0; x < width; x++) {
      const outputIndex = outputOffset + blockColumns[x]!;
      output[outputIndex] = getMaximum(output[outputIndex]!, pixels[y * width + x]!);
    }
  }
  return reduced;
}

/** `Math.max` without a branch, which the processor would mispredict on sensor noise. */
function getMaximum(first: number, second: number): number {
  const difference = first - second;
  return first - (difference & (difference >> 31));
}

export function invertImage(image: GrayImage): GrayImage {
  const pixels = new Uint8Array(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) pixels[index] = ~image.pixels[index]!;
  return { ...image, pixels };
}

/** Gives each pixel the maximum of itself and its two neighbours at (`stepX`, `stepY`). */
function dilateOnce({ pixels, width, height }: GrayImage, stepX: number, stepY: number): GrayImage {
  const output = new Uint8Array(pixels.length);
  for (let y = 0; y < height; y++) {
    const previousOffset = Math.max(0, y - stepY) * width;
    const nextOffset = Math.min(height - 1, y + stepY) * width;
    for (let x = 0; x < width; x++) {
      const previous = pixels[previousOffset + Math.max(0, x - stepX)]!;
      const next = pixels[nextOffset + Math.min(width - 1, x + stepX)]!;
      output[y * width + x] = getMaximum(pixels[y * width + x]!, getMaximum(previous, next));
    }
  }
  return { pixels: output, width, height };
}

/** Returns steps that add up to `radius`, each of which at most triples the window. */
function splitRadius(radius: number): number[] {
  const steps = [];
  for (let reach = 0; reach < radius; reach += steps.at(-1)!) {
    steps.push(Math.min(2 * reach + 1, radius - reach));
  }
  return steps;
}

/** Gives each pixel the maximum of the rectangle with these radii. */
export function dilateImage(image: GrayImage, radiusX: number, radiusY: number): GrayImage {
  let dilated = image;
  for (const step of splitRadius(radiusX)) dilated = dilateOnce(dilated, step, 0);
  for (const step of splitRadius(radiusY)) dilated = dilateOnce(dilated, 0, step);
  return dilated;
}

/** Gives each pixel the minimum of the rectangle with these radii. */
export function erodeImage(image: GrayImage, radiusX: number, radiusY: number): GrayImage {
  return invertImage(dilateImage(invertImage(image), radiusX, radiusY));
}
