import type { TextToken } from '../textToken.ts';
import { getAnchor } from './geometry/alignRows.ts';
import { getStraightY, type RowField } from './geometry/rowField.ts';
import type { Component } from './image/components.ts';
import type { VerifiedWord } from './recognition/verifyWord.ts';
import { isGlyphSized } from './segmentation/segments.ts';

// Lengths in text heights.
const ASCENT = 1.1;
const DESCENT = 0.3;
const GLYPH_BEARING = 0.07;
/** In a monospaced font, the blank around a point would otherwise make a space look like a column gap. */
const PUNCTUATION_BEARING = 0.25;

/** Gives a word the box of its font rather than of its ink, as a PDF's text layer does. */
export function buildToken({ segment, ...reading }: VerifiedWord, rowField: RowField): TextToken {
  const { components, textHeight } = segment;
  const getBearing = (component: Component): number =>
    textHeight * (isGlyphSized(component, textHeight) ? GLYPH_BEARING : PUNCTUATION_BEARING);
  const baseline = getStraightY(rowField, getAnchor(segment));
  return {
    ...reading,
    left: segment.left - getBearing(components[0]!),
    right: segment.right + getBearing(components.at(-1)!),
    top: baseline - ASCENT * textHeight,
    bottom: baseline + DESCENT * textHeight,
  };
}
