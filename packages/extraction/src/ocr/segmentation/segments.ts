import { getHeight, uniteBoxes } from '../../layout/geometry.ts';
import type { Box } from '../../textToken.ts';
import { findComponents, type Component } from '../image/components.ts';
import { INK_THRESHOLD } from '../image/contrast.ts';
import { getWidth } from '../image/grayImage.ts';
import type { Page } from '../geometry/straightenPage.ts';
import { computeQuantile } from '../numerics.ts';
import { groupIntoChains, type Ink } from './chains.ts';
import { removeLeaders } from './leaders.ts';

/** Words that follow each other on one baseline: a table cell, or a line of prose. */
export interface Segment extends Box {
  baseline: number;
  /** The height of digits and capitals. */
  textHeight: number;
  /** Glyphs and punctuation, from left to right. */
  components: Component[];
}

// Lengths in text heights.
const MIN_GLYPH_HEIGHT = 0.5;
const MAX_GLYPH_HEIGHT = 3.2;
const MIN_MARK_SIZE = 0.1;
const MAX_MARK_WIDTH = 1.6;

/** Only noise has more, and grouping it would take minutes. */
const MAX_COMPONENT_COUNT = 30_000;

/** A glyph has a darker core than the remains of a crease or of a surface's texture. */
const MAX_GLYPH_CORE_LEVEL = 120;

/** Whether `component` is too tall to be punctuation. */
export function isGlyphSized(component: Component, textHeight: number): boolean {
  return getHeight(component) >= MIN_GLYPH_HEIGHT * textHeight;
}

export function selectComponents(segment: Segment, components: Component[]): Segment {
  return { ...segment, ...uniteBoxes(components), components };
}

function isGlyph(component: Component, textHeight: number): boolean {
  const height = getHeight(component) / textHeight;
  const width = getWidth(component) / textHeight;
  const isRulePiece = (height > 1.4 && width < 0.25) || (height < 0.75 && width > 7);
  const hasGlyphSize = isGlyphSized(component, textHeight) && height <= MAX_GLYPH_HEIGHT;
  return hasGlyphSize && !isRulePiece && component.minLevel <= MAX_GLYPH_CORE_LEVEL;
}

function isMark(component: Component, textHeight: number): boolean {
  return (
    !isGlyphSized(component, textHeight) &&
    getWidth(component) <= MAX_MARK_WIDTH * textHeight &&
    component.area >= (MIN_MARK_SIZE * textHeight) ** 2
  );
}

function buildSegment({ glyphs, marks }: Ink, pageTextHeight: number): Segment {
  const components = [...glyphs, ...marks].sort((first, second) => first.left - second.left);
  // Low quantiles skip descenders and find the capitals among lower-case letters. An asterisk is not tall.
  const tallHeight = 0.7 * computeQuantile(glyphs.map(getHeight), 0.6);
  const tallGlyphs = glyphs.filter((glyph) => getHeight(glyph) >= tallHeight);
  const baseline = computeQuantile(
    tallGlyphs.map((glyph) => glyph.bottom),
    glyphs.length > 3 ? 0.35 : 0.5,
  );
  const top = computeQuantile(
    glyphs.map((glyph) => glyph.top),
    0.15,
  );
  const textHeight = Math.max(baseline - top, 0.8 * pageTextHeight);
  return { ...uniteBoxes(components), baseline, textHeight, components };
}

/** Groups the ink of a page without background into segments, from top to bottom. */
export function findSegments({ image, textHeight }: Page): Segment[] {
  const components = findComponents(image, INK_THRESHOLD);
  const glyphs = components.filter((component) => isGlyph(component, textHeight));
  const marks = components.filter((component) => isMark(component, textHeight));
  if (glyphs.length + marks.length > MAX_COMPONENT_COUNT) return [];
  return groupIntoChains(glyphs, removeLeaders(marks, glyphs, textHeight), textHeight)
    .map((chain) => buildSegment(chain, textHeight))
    .sort((first, second) => first.baseline - second.baseline);
}
