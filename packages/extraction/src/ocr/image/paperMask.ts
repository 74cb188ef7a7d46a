import { createImage, WHITE, type GrayImage } from './grayImage.ts';
import { dilateImage, erodeImage } from './morphology.ts';

const BLOCK_SIZE = 8;
/** In blocks. */
const WINDOW_RADIUS = 6;
const STROKE_RADIUS = 2;
/** Shares of the brightest block in the window. */
const MIN_BACKGROUND_LEVEL = 0.72;
const MIN_BLANK_LEVEL = 0.9;
const MIN_BLANK_SHARE = 0.33;

function reduceToMean({ pixels, width, height }: GrayImage): GrayImage {
  const reduced = createImage(Math.floor(width / BLOCK_SIZE), Math.floor(height / BLOCK_SIZE));
  const sums = new Uint16Array(reduced.pixels.length);
  for (let y = 0; y < reduced.height * BLOCK_SIZE; y++) {
    const offset = Math.floor(y / BLOCK_SIZE) * reduced.width;
    for (let x = 0; x < reduced.width * BLOCK_SIZE; x++) {
      sums[offset + ((x / BLOCK_SIZE) | 0)]! += pixels[y * width + x]!;
    }
  }
  reduced.pixels.set(sums.map((sum) => sum / BLOCK_SIZE ** 2));
  return reduced;
}

/** Returns the share of the blocks around (`column`, `row`) that are at least as bright as `level`. */
function measureBrightShare(
  { pixels, width, height }: GrayImage,
  column: number,
  row: number,
  level: number,
): number {
  const [left, right] = [
    Math.max(0, column - WINDOW_RADIUS),
    Math.min(width, column + WINDOW_RADIUS + 1),
  ];
  const [top, bottom] = [
    Math.max(0, row - WINDOW_RADIUS),
    Math.min(height, row + WINDOW_RADIUS + 1),
  ];
  let brightCount = 0;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) brightCount += Number(pixels[y * width + x]! >= level);
  }
  return brightCount / ((right - left) * (bottom - top));
}

/**
 * Whitens `inkImage` wherever `image` is not surrounded by blank, evenly lit paper: on a textured
 * surface, along the page's edge and along a hard shadow. The page's outline need not be visible.
 */
export function eraseOutsidePaper(inkImage: GrayImage, image: GrayImage): void {
  const blocks = reduceToMean(image);
  const paper = dilateImage(blocks, WINDOW_RADIUS, WINDOW_RADIUS);
  const background = dilateImage(blocks, STROKE_RADIUS, STROKE_RADIUS);
  const darkestBackground = erodeImage(background, WINDOW_RADIUS, WINDOW_RADIUS);

  for (const [index, paperLevel] of paper.pixels.entries()) {
    const [column, row] = [index % blocks.width, Math.floor(index / blocks.width)];
    const isPaper =
      darkestBackground.pixels[index]! >= MIN_BACKGROUND_LEVEL * paperLevel &&
      measureBrightShare(blocks, column, row, MIN_BLANK_LEVEL * paperLevel) >= MIN_BLANK_SHARE;
    if (isPaper) continue;
    for (let y = row * BLOCK_SIZE; y < (row + 1) * BLOCK_SIZE; y++) {
      const offset = y * inkImage.width + column * BLOCK_SIZE;
      inkImage.pixels.fill(WHITE, offset, offset + BLOCK_SIZE);
    }
  }
}
