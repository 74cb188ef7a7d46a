import { straightenPage, type Page } from './geometry/straightenPage.ts';
import { findTextDirection } from './geometry/textDirection.ts';
import { normalizeIllumination, removeBackground } from './image/background.ts';
import { stretchContrast } from './image/contrast.ts';
import type { DecodedImage } from './image/decodeImage.ts';

/** Returns black text in straight rows on white, possibly upside down. Null if there is no text. */
export function preparePage({ image }: DecodedImage): Page | null {
  const inkImage = stretchContrast(normalizeIllumination(image));
  const direction = findTextDirection(inkImage);
  if (direction === null) return null;

  const { image: straightImage, textHeight } = straightenPage(image, inkImage, direction);
  return { image: stretchContrast(removeBackground(straightImage, textHeight)), textHeight };
}
