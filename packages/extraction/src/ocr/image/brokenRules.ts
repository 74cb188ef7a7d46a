import { INK_THRESHOLD } from './contrast.ts';
import { createImage, WHITE, type GrayImage } from './grayImage.ts';
import { dilateImage } from './morphology.ts';

/** A direction through the pixel array, and the one across it. */
interface Axes {
  alongLength: number;
  alongStride: number;
  acrossLength: number;
  acrossStride: number;
}

// Lengths in pixels of the straightened page.
const BLOCK_LENGTH = 4;
const RULE_RADIUS = 2;
/** A rule has blank paper at this distance on both sides. The baseline of a word has not. */
const FLANK_DISTANCE = 6;
/** In blocks: five text heights. */
const WINDOW_LENGTH = 28;
/** The stems of letters in consecutive rows cover up to 75 % of a vertical line. */
const MIN_RULE_COVERAGE = 0.85;
const MAX_FLANK_COVERAGE = 0.25;

/** Returns 1 for each block of each line that has ink within the radius of a rule. One line a row. */
function findInkBlocks({ pixels, width, height }: GrayImage, axes: Axes): GrayImage {
  const blocks = createImage(Math.ceil(axes.alongLength / BLOCK_LENGTH), axes.acrossLength, 0);
  const isHorizontal = axes.alongStride === 1;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (pixels[y * width + x]! >= INK_THRESHOLD) continue;
      const [along, across] = isHorizontal ? [x, y] : [y, x];
      blocks.pixels[across * blocks.width + Math.floor(along / BLOCK_LENGTH)] = 1;
    }
  }
  return dilateImage(blocks, 0, RULE_RADIUS - 1);
}

/** Returns the indexes of the blocks of `line` that belong to a rule and touch no glyph. */
function findRuleBlocks({ pixels, width }: GrayImage, line: number): number[] {
  const getInk = (block: number): number => pixels[line * width + block]!;
  const getFlankInk = (block: number): number =>
    pixels[(line - FLANK_DISTANCE) * width + block]! |
    pixels[(line + FLANK_DISTANCE) * width + block]!;

  const ruleBlocks: number[] = [];
  let [inkCount, flankCount, nextBlock] = [0, 0, 0];
  for (let end = 0; end < width; end++) {
    const start = end - WINDOW_LENGTH;
    inkCount += getInk(end) - (start < 0 ? 0 : getInk(start));
    flankCount += getFlankInk(end) - (start < 0 ? 0 : getFlankInk(start));
    if (
      inkCount < MIN_RULE_COVERAGE * WINDOW_LENGTH ||
      flankCount > MAX_FLANK_COVERAGE * WINDOW_LENGTH
    )
      continue;
    for (nextBlock = Math.max(nextBlock, start + 1); nextBlock <= end; nextBlock++) {
      if (getFlankInk(nextBlock) === 0) ruleBlocks.push(nextBlock);
    }
  }
  return ruleBlocks;
}

function eraseRules(image: GrayImage, blocks: GrayImage, axes: Axes): void {
  for (let line = FLANK_DISTANCE; line < axes.acrossLength - FLANK_DISTANCE; line++) {
    for (const block of findRuleBlocks(blocks, line)) {
      const end = Math.min(axes.alongLength, (block + 1) * BLOCK_LENGTH);
      for (let along = block * BLOCK_LENGTH; along < end; along++) {
        for (let across = line - RULE_RADIUS; across <= line + RULE_RADIUS; across++) {
          image.pixels[along * axes.alongStride + across * axes.acrossStride] = WHITE;
        }
      }
    }
  }
}

/** Erases thin rules that a fax or a black-and-white scan has broken into pieces. Changes `image`. */
export function eraseBrokenRules(image: GrayImage): void {
  const { width, height } = image;
  const rows = { alongLength: width, alongStride: 1, acrossLength: height, acrossStride: width };
  const columns = { alongLength: height, alongStride: width, acrossLength: width, acrossStride: 1 };
  for (const axes of [rows, columns]) eraseRules(image, findInkBlocks(image, axes), axes);
}
