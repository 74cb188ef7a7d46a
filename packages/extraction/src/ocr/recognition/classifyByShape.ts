import { getHeight } from '../../layout/geometry.ts';
import type { Component } from '../image/components.ts';
import { getWidth, type GrayImage } from '../image/grayImage.ts';
import { classifyArrow, classifyComparator } from '../numbers/symbolShapes.ts';
import { isGlyphSized, type Segment } from '../segmentation/segments.ts';
import type { Word } from './readSegment.ts';

/** A disc fills 79 % of its box. A bold "0" or "8" is narrower and fills less. */
const MIN_BULLET_FILL = 0.74;
/** In text heights. */
const MIN_LETTER_HEIGHT = 0.4;

function isBullet(glyph: Component): boolean {
  const aspectRatio = getWidth(glyph) / getHeight(glyph);
  return (
    aspectRatio > 0.85 &&
    aspectRatio < 1.2 &&
    glyph.area >= MIN_BULLET_FILL * getWidth(glyph) * getHeight(glyph)
  );
}

function isColon({ components, textHeight }: Segment): boolean {
  const [upper, lower, ...others] = components.toSorted((first, second) => first.top - second.top);
  if (upper === undefined || lower === undefined || others.length > 0) return false;
  const areDots = components.every(
    (dot) => Math.max(getWidth(dot), getHeight(dot)) < 0.4 * textHeight,
  );
  return (
    areDots && lower.top > upper.bottom && lower.left < upper.right && upper.left < lower.right
  );
}

/** Recognises a word of one symbol that the models misread or lack. Empty for a bullet or a speck. */
export function classifyByShape(image: GrayImage, { segment, text }: Word): string | null {
  if (isColon(segment)) return ':';
  const isSpeck = segment.components.every(
    (component) => getHeight(component) < MIN_LETTER_HEIGHT * segment.textHeight,
  );
  if (isSpeck && /[\p{L}\d]/u.test(text)) return '';
  const [glyph, ...otherComponents] = segment.components;
  if (glyph === undefined || otherComponents.length > 0 || !isGlyphSized(glyph, segment.textHeight))
    return null;
  if (/^[+*#HN0235689]$/.test(text)) return null;
  if (isBullet(glyph)) return '';
  return classifyArrow(image, glyph) ?? classifyComparator(image, glyph);
}
