import { straightenPage, type Page } from './geometry/straightenPage.ts';
import { findTextDirection } from './geometry/textDirection.ts';
import { normalizeIllumination, removeBackground } from './image/background.ts';
import { darkenFaintText, stretchContrast } from './image/contrast.ts';
import { invertDarkBands } from './image/darkBands.ts';
import type { DecodedImage } from './image/decodeImage.ts';
import { eraseOutsidePaper } from './image/paperMask.ts';
import { sharpenImage } from './image/sharpen.ts';

/** Returns black text in straight rows on white, possibly upside down. Null if there is no text. */
export async function preparePage({ image }: DecodedImage): Promise<Page | null> {
  const evenImage = normalizeIllumination(image);
  eraseOutsidePaper(evenImage, image);
  const inkImage = stretchContrast(evenImage);
  const direction = findTextDirection(inkImage);
  if (direction === null) return null;

  const { image: straightImage, textHeight } = straightenPage(image, inkImage, direction);
  invertDarkBands(straightImage, textHeight);
  const textImage = await sharpenImage(removeBackground(straightImage, textHeight), textHeight);
  const pageImage = stretchContrast(textImage);
  darkenFaintText(pageImage);
  return { image: pageImage, textHeight };
}
