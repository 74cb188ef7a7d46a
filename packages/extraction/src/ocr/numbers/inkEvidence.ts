import { getHeight } from '../../layout/geometry.ts';
import { findComponents, type Component } from '../image/components.ts';
import { INK_THRESHOLD } from '../image/contrast.ts';
import { cropImage, getCenter, getWidth, type GrayImage } from '../image/grayImage.ts';
import { isGlyphSized, type Segment } from '../segmentation/segments.ts';

/** What the ink of a number shows, without any recognition. Indexes count the glyphs before. */
export interface InkEvidence {
  /** Null if glyphs touch or are broken, so that they cannot be counted. */
  glyphCount: number | null;
  /** Points and commas. */
  separatorIndexes: number[];
  /** Blanks as wide as a separator, which may have faded. */
  gapIndexes: number[];
}

/** The darker thresholds part glyphs that blur has joined. */
const THRESHOLDS = [INK_THRESHOLD, 125, 75];

// Lengths in text heights.
const MAX_DIGIT_WIDTH = 0.98;
const MIN_DIGIT_HEIGHT = 0.8;
const MIN_SEPARATOR_SIZE = 0.12;
const MAX_SEPARATOR_WIDTH = 0.42;
const MIN_SEPARATOR_PITCH = 0.9;
const MIN_GAP = 0.36;
/** Digits have one width, so their centres are at most this far apart, even after a narrow "1". */
const MAX_DIGIT_PITCH = 1.08;

function isSeparator(component: Component, { baseline, textHeight }: Segment): boolean {
  return (
    component.top > baseline - 0.42 * textHeight &&
    component.top < baseline &&
    component.bottom > baseline - 0.15 * textHeight &&
    getWidth(component) <= MAX_SEPARATOR_WIDTH * textHeight &&
    Math.min(getWidth(component), getHeight(component)) >= MIN_SEPARATOR_SIZE * textHeight
  );
}

function getPitch(first: Component, second: Component): number {
  return getCenter(second).x - getCenter(first).x;
}

function findGapIndexes(glyphs: Component[], textHeight: number): number[] {
  return glyphs.flatMap((glyph, index) => {
    const previous = glyphs[index - 1] ?? glyph;
    const pitch = getPitch(previous, glyph);
    const isGap =
      glyph.left - previous.right >= MIN_GAP * textHeight && pitch > MAX_DIGIT_PITCH * textHeight;
    return isGap ? [index] : [];
  });
}

function measureComponents(components: Component[], segment: Segment): InkEvidence {
  const { textHeight } = segment;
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
    .filter((index) => index > 0 && index < glyphs.length)
    // A separator takes room. A detached serif does not.
    .filter(
      (index) => getPitch(glyphs[index - 1]!, glyphs[index]!) >= MIN_SEPARATOR_PITCH * textHeight,
    );
  return {
    glyphCount: isCountable && glyphs.length > 0 ? glyphs.length : null,
    separatorIndexes: [...new Set(separatorIndexes)],
    gapIndexes: isCountable ? findGapIndexes(glyphs, textHeight) : [],
  };
}

export function findInkEvidence(image: GrayImage, segment: Segment): InkEvidence {
  const crop = cropImage(image, segment);
  const croppedSegment = { ...segment, baseline: segment.baseline - segment.top };
  const measurements = THRESHOLDS.map((threshold) => {
    const components = findComponents(crop, threshold).sort(
      (first, second) => first.left - second.left,
    );
    return measureComponents(components, croppedSegment);
  });

  const evidence = measurements.find(({ glyphCount }) => glyphCount !== null) ?? measurements[0]!;
  const agreeingMeasurements = measurements.filter(
    ({ glyphCount }) => glyphCount === evidence.glyphCount,
  );
  const withSeparators = agreeingMeasurements.find(
    ({ separatorIndexes }) => separatorIndexes.length > 0,
  );
  const isUsable = withSeparators !== undefined && evidence.glyphCount !== null;
  return isUsable ? { ...evidence, separatorIndexes: withSeparators.separatorIndexes } : evidence;
}
