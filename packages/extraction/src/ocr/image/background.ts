import { createImage, getLevelQuantile, WHITE, type GrayImage } from './grayImage.ts';
import { dilateImage, erodeImage, reduceToMaximum, type Size } from './morphology.ts';

/** An estimate of the page without its text. Each of its pixels stands for one block of the page. */
interface Background {
  image: GrayImage;
  block: Size;
}

/** Limits the gain in dark areas, where the division would amplify sensor noise into ink. */
const MIN_BACKGROUND_SHARE = 0.4;
const RULE_BLOCK_LENGTH = 8;
/** In text heights. No stroke of a glyph is this long, even in a heading. */
const MIN_RULE_LENGTH = 3;
const MAX_RULE_THICKNESS = 0.5;
const MAX_WORD_THICKNESS = 1.3;

/**
 * Fills every dark shape that the window does not fit into. The remaining shapes grow by one
 * block, which covers the soft edges of a rule.
 */
function estimateBackground(
  image: GrayImage,
  block: Size,
  radiusX: number,
  radiusY: number,
): Background {
  const dilated = dilateImage(reduceToMaximum(image, block), radiusX, radiusY);
  return { image: erodeImage(dilated, radiusX + 1, radiusY + 1), block };
}

function divideByBackground(image: GrayImage, background: Background): GrayImage {
  const { pixels, width, height } = image;
  const minimumLevel = Math.max(1, getLevelQuantile(image, 0.9) * MIN_BACKGROUND_SHARE);
  const quotients = new Uint8ClampedArray(256 * 256).map((_, index) => {
    const [backgroundLevel, level] = [index >> 8, index & 255];
    return WHITE * (1 - (backgroundLevel - level) / Math.max(backgroundLevel, minimumLevel));
  });

  const output = createImage(width, height);
  const levels = background.image.pixels;
  const blockColumns = Int32Array.from({ length: width }, (_, x) => x / background.block.width);
  for (let y = 0; y < height; y++) {
    const blockOffset = Math.floor(y / background.block.height) * background.image.width;
    for (let x = 0; x < width; x++) {
      const backgroundLevel = levels[blockOffset + blockColumns[x]!]!;
      output.pixels[y * width + x] = quotients[(backgroundLevel << 8) | pixels[y * width + x]!]!;
    }
  }
  return output;
}

/** A blurred word is long and dark too, but thicker than a rule and thinner than a band. Changes `rows`. */
function removeBlurredWords(rows: GrayImage, textHeight: number): void {
  const [withoutRules, withoutWords] = [MAX_RULE_THICKNESS, MAX_WORD_THICKNESS].map((thickness) => {
    const radius = Math.round((thickness * textHeight) / 2);
    return erodeImage(dilateImage(rows, 0, radius), 0, radius).pixels;
  }) as [Uint8Array, Uint8Array];
  for (let index = 0; index < rows.pixels.length; index++) {
    rows.pixels[index]! += withoutWords[index]! - withoutRules[index]!;
  }
}

/** Turns paper, shadows and the surface around the page white. Keeps text and rules at any angle. */
export function normalizeIllumination(image: GrayImage): GrayImage {
  return divideByBackground(image, estimateBackground(image, { width: 4, height: 4 }, 3, 3));
}

/**
 * Turns everything white that is long and horizontal or vertical: paper, shadows, shaded bands,
 * creases and table rules. Dividing instead of erasing keeps a glyph that a crease runs through.
 */
export function removeBackground(image: GrayImage, textHeight: number): GrayImage {
  const radius = Math.round((MIN_RULE_LENGTH * textHeight) / RULE_BLOCK_LENGTH / 2);
  const rows = estimateBackground(image, { width: RULE_BLOCK_LENGTH, height: 1 }, radius, 0);
  removeBlurredWords(rows.image, textHeight);
  const withoutRows = divideByBackground(image, rows);
  // Where rules cross, the first division has cut the vertical one, so it is found in the original.
  const columns = estimateBackground(image, { width: 1, height: RULE_BLOCK_LENGTH }, 0, radius);
  const withoutColumns = divideByBackground(image, columns);

  const { pixels } = withoutRows;
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = Math.max(pixels[index]!, withoutColumns.pixels[index]!);
  }
  return withoutRows;
}
