import { straightenPage, type Page } from './geometry/straightenPage.ts';
import { findTextDirection } from './geometry/textDirection.ts';
import { normalizeIllumination, removeBackground } from './image/background.ts';
import { eraseBrokenRules } from './image/brokenRules.ts';
import { darkenFaintText, stretchContrast } from './image/contrast.ts';
import { invertDarkBands, isDarkTheme } from './image/darkBands.ts';
import type { DecodedImage } from './image/decodeImage.ts';
import type { GrayImage } from './image/grayImage.ts';
import { invertImage } from './image/morphology.ts';
import { eraseOutsidePaper } from './image/paperMask.ts';
import { sharpenImage } from './image/sharpen.ts';
import { assertBlank, assertTextHeight } from './imageQuality.ts';

export interface PreparedPage extends Page {
  /** The height of digits in pixels of the uploaded file. */
  fileTextHeight: number;
}

/** Returns the ink on the paper, from which the geometry is measured. */
function findInk(image: GrayImage): GrayImage {
  const evenImage = normalizeIllumination(image);
  eraseOutsidePaper(evenImage, image);
  return stretchContrast(evenImage);
}

async function isolateText({ image, textHeight }: Page): Promise<GrayImage> {
  invertDarkBands(image, textHeight);
  const textImage = stretchContrast(
    await sharpenImage(removeBackground(image, textHeight), textHeight),
  );
  darkenFaintText(textImage);
  eraseBrokenRules(textImage);
  return textImage;
}

/** Returns black text in straight rows on white, possibly upside down. Null for a blank page. */
export async function preparePage({
  image: decodedImage,
  scale,
}: DecodedImage): Promise<PreparedPage | null> {
  const image = isDarkTheme(decodedImage) ? invertImage(decodedImage) : decodedImage;
  const inkImage = findInk(image);
  const direction = findTextDirection(inkImage);
  if (direction === null) {
    assertBlank(inkImage);
    return null;
  }
  const fileTextHeight = direction.textHeight / scale;
  assertTextHeight(fileTextHeight);

  const page = straightenPage(image, inkImage, direction);
  return { image: await isolateText(page), textHeight: page.textHeight, fileTextHeight };
}
