import { getHeight } from '../../layout/geometry.ts';
import type { Box } from '../../textToken.ts';
import { findComponents } from './components.ts';
import { cropImage, getLevelQuantile, getWidth, WHITE, type GrayImage } from './grayImage.ts';
import { dilateImage, erodeImage, reduceToMaximum } from './morphology.ts';

/** Strokes and rules are thinner than two blocks, so they vanish from the reduced image. */
const BLOCK_SIZE = 3;
const PAPER_BLOCK_SIZE = 8;
// In text heights.
const MIN_BAND_WIDTH = 3;
const MIN_BAND_HEIGHT = 1.2;
const MAX_BAND_HEIGHT = 10;
/** As a share of the paper's level. */
const MAX_BAND_LEVEL = 0.72;
const MIN_FILL_SHARE = 0.45;
const MAX_DARK_THEME_LEVEL = 75;

function findBands(image: GrayImage, textHeight: number): Box[] {
  const blocks = reduceToMaximum(image, { width: BLOCK_SIZE, height: BLOCK_SIZE });
  const radius = Math.round((MAX_BAND_HEIGHT * textHeight) / (BLOCK_SIZE * PAPER_BLOCK_SIZE) / 2);
  const paperBlocks = reduceToMaximum(blocks, {
    width: PAPER_BLOCK_SIZE,
    height: PAPER_BLOCK_SIZE,
  });
  const paper = erodeImage(dilateImage(paperBlocks, radius, radius), radius, radius);
  for (let y = 0; y < blocks.height; y++) {
    const paperOffset = Math.floor(y / PAPER_BLOCK_SIZE) * paper.width;
    for (let x = 0; x < blocks.width; x++) {
      const paperLevel = paper.pixels[paperOffset + Math.floor(x / PAPER_BLOCK_SIZE)]!;
      const index = y * blocks.width + x;
      blocks.pixels[index] = blocks.pixels[index]! < MAX_BAND_LEVEL * paperLevel ? 0 : WHITE;
    }
  }

  // Closing removes the vertical rules and bold strokes that remain attached to a band.
  return findComponents(erodeImage(dilateImage(blocks, 3, 0), 3, 0), WHITE)
    .filter((band) => band.area >= MIN_FILL_SHARE * getWidth(band) * getHeight(band))
    .map(({ left, top, right, bottom }) => ({
      left: left * BLOCK_SIZE,
      top: top * BLOCK_SIZE,
      right: Math.min(image.width, right * BLOCK_SIZE),
      bottom: Math.min(image.height, bottom * BLOCK_SIZE),
    }))
    .filter((band) => getWidth(band) >= MIN_BAND_WIDTH * textHeight)
    .filter((band) => getHeight(band) >= MIN_BAND_HEIGHT * textHeight);
}

/** Turns light text on a dark band, such as a table's header, into dark text. Changes `image`. */
export function invertDarkBands(image: GrayImage, textHeight: number): void {
  for (const band of findBands(image, textHeight)) {
    const bandImage = cropImage(image, band);
    const [darkLevel, bandLevel, lightLevel] = [0.02, 0.45, 0.99].map((fraction) =>
      getLevelQuantile(bandImage, fraction),
    ) as [number, number, number];
    const hasLightText = lightLevel - bandLevel > 1.5 * (bandLevel - darkLevel);
    if (!hasLightText) continue;

    const gain = (0.85 * lightLevel) / (lightLevel - bandLevel);
    for (let y = band.top; y < band.bottom; y++) {
      for (let index = y * image.width + band.left; index < y * image.width + band.right; index++) {
        const brightness = Math.max(0, image.pixels[index]! - bandLevel);
        image.pixels[index] = Math.max(0, lightLevel - gain * brightness);
      }
    }
  }
}

/** Whether `image` is light text on an evenly dark ground, as in a screenshot of a dark theme. */
export function isDarkTheme(image: GrayImage): boolean {
  return (
    getLevelQuantile(image, 0.88) < MAX_DARK_THEME_LEVEL &&
    getLevelQuantile(image, 0.997) > 2 * MAX_DARK_THEME_LEVEL
  );
}
