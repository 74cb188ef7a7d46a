import type { Component } from '../image/components.ts';
import { getCenter, getHeight, getWidth } from '../image/grayImage.ts';
import { isGlyphSized, type Segment } from '../segmentation/segments.ts';

/** What the ink of a number shows, without any recognition. */
export interface InkEvidence {
  /** Null if glyphs touch or are broken, so that they cannot be counted. */
  glyphCount: number | null;
  /** For each point or comma that stands apart, the number of glyphs before it. */
  separatorIndexes: number[];
}

// Lengths in text heights.
const MAX_DIGIT_WIDTH = 0.98;
const MIN_DIGIT_HEIGHT = 0.85;
const MIN_SEPARATOR_SIZE = 0.13;
const MAX_SEPARATOR_WIDTH = 0.42;

function isSeparator(component: Component, { baseline, textHeight }: Segment): boolean {
  return (
    component.top > baseline - 0.42 * textHeight &&
    component.top < baseline &&
    component.bottom > baseline - 0.12 * textHeight &&
    getWidth(component) <= MAX_SEPARATOR_WIDTH * textHeight &&
    Math.min(getWidth(component), getHeight(component)) >= MIN_SEPARATOR_SIZE * textHeight
  );
}

export function findInkEvidence(segment: Segment): InkEvidence {
  const { components, textHeight } = segment;
  const separators = components.filter((component) => isSeparator(component, segment));
  const glyphs = components.filter(
    (component) => !separators.includes(component) && isGlyphSized(component, textHeight),
  );
  const isCountable = glyphs.every(
    (glyph, index) =>
      getWidth(glyph) <= MAX_DIGIT_WIDTH * textHeight &&
      getHeight(glyph) >= MIN_DIGIT_HEIGHT * textHeight &&
      getCenter(glyph).x > (glyphs[index - 1]?.right ?? -Infinity),
  );

  const separatorIndexes = separators
    .map((separator) => getCenter(separator).x)
    // A mark beneath a glyph is a piece of that glyph.
    .filter((x) => !glyphs.some((glyph) => x > glyph.left + 1 && x < glyph.right - 1))
    .map((x) => glyphs.filter((glyph) => getCenter(glyph).x < x).length)
    .filter((index) => index > 0 && index < glyphs.length);
  return {
    glyphCount: isCountable ? glyphs.length : null,
    separatorIndexes: [...new Set(separatorIndexes)],
  };
}
