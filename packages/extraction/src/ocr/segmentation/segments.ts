import type { Box } from '../../textToken.ts';
import { findComponents, type Component } from '../image/components.ts';
import { INK_THRESHOLD } from '../image/contrast.ts';
import { getCenter, getHeight, getWidth, mergeBoxes } from '../image/grayImage.ts';
import type { Page } from '../geometry/straightenPage.ts';
import { getMedian, getQuantile } from '../statistics.ts';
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
/** Wider than a space of a monospaced font. */
const MAX_WORD_GAP = 1.5;

/** A glyph has a darker core than the remains of a crease or of a surface's texture. */
const MAX_GLYPH_CORE_LEVEL = 120;

interface Chain {
  right: number;
  /** The vertical centre of the last glyphs. */
  centerY: number;
  height: number;
  glyphs: Component[];
  marks: Component[];
}

/** Whether `component` is too tall to be punctuation. */
export function isGlyphSized(component: Component, textHeight: number): boolean {
  return getHeight(component) >= MIN_GLYPH_HEIGHT * textHeight;
}

export function selectComponents(segment: Segment, components: Component[]): Segment {
  return { ...segment, ...mergeBoxes(components), components };
}

function isGlyph(component: Component, textHeight: number): boolean {
  const height = getHeight(component) / textHeight;
  const isRulePiece = height > 1.6 && getWidth(component) < 0.25 * textHeight;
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

/** Returns the chain within `reach` to the left of `box` whose centre is vertically nearest. */
function findChain(chains: Chain[], box: Box, reach: number, tolerance: number): Chain | undefined {
  const { y } = getCenter(box);
  let nearestChain: Chain | undefined;
  let nearestOffset = tolerance;
  for (const chain of chains) {
    if (box.left - chain.right > reach * chain.height) continue;
    const offset = Math.abs(y - chain.centerY) / Math.max(chain.height, getHeight(box) * 0.7);
    if (offset < nearestOffset) [nearestChain, nearestOffset] = [chain, offset];
  }
  return nearestChain;
}

function appendGlyph(chain: Chain, glyph: Component, textHeight: number): void {
  chain.glyphs.push(glyph);
  chain.right = Math.max(chain.right, glyph.right);
  const lastGlyphs = chain.glyphs.slice(-7);
  chain.centerY = getMedian(lastGlyphs.map((lastGlyph) => getCenter(lastGlyph).y));
  chain.height = Math.max(textHeight, getMedian(lastGlyphs.map(getHeight)));
}

/** Moves the marks just before `glyph`, as in ".5" or "* 12", from `looseMarks` to a new chain. */
function startChain(glyph: Component, looseMarks: Component[], textHeight: number): Chain {
  const marks = looseMarks.filter(
    (mark) =>
      glyph.left - mark.right < MAX_WORD_GAP * textHeight &&
      mark.bottom > glyph.top &&
      mark.top < glyph.bottom,
  );
  return { right: glyph.right, centerY: 0, height: textHeight, glyphs: [], marks };
}

function buildChains(glyphs: Component[], marks: Component[], textHeight: number): Chain[] {
  const glyphSet = new Set(glyphs);
  const chains: Chain[] = [];
  const looseMarks: Component[] = [];
  for (const component of [...glyphs, ...marks].sort((first, second) => first.left - second.left)) {
    if (glyphSet.has(component)) {
      let chain = findChain(chains, component, MAX_WORD_GAP, 0.55);
      if (chain === undefined) chains.push((chain = startChain(component, looseMarks, textHeight)));
      appendGlyph(chain, component, textHeight);
      continue;
    }
    const chain = findChain(chains, component, MAX_WORD_GAP, 0.8);
    (chain?.marks ?? looseMarks).push(component);
    if (chain !== undefined) chain.right = Math.max(chain.right, component.right);
  }
  return chains;
}

function buildSegment({ glyphs, marks }: Chain, pageTextHeight: number): Segment {
  const components = [...glyphs, ...marks].sort((first, second) => first.left - second.left);
  // Low quantiles skip descenders and find the capitals among lower-case letters.
  const tallHeight = 0.7 * getQuantile(glyphs.map(getHeight), 0.6);
  const tallGlyphs = glyphs.filter((glyph) => getHeight(glyph) >= tallHeight);
  const baseline = getQuantile(
    tallGlyphs.map((glyph) => glyph.bottom),
    glyphs.length > 3 ? 0.35 : 0.5,
  );
  const top = getQuantile(
    glyphs.map((glyph) => glyph.top),
    0.15,
  );
  const textHeight = Math.max(baseline - top, 0.8 * pageTextHeight);
  return { ...mergeBoxes(components), baseline, textHeight, components };
}

/** Groups the ink of a page without background into segments, from top to bottom. */
export function findSegments({ image, textHeight }: Page): Segment[] {
  const components = findComponents(image, INK_THRESHOLD);
  const glyphs = components.filter((component) => isGlyph(component, textHeight));
  const marks = components.filter((component) => isMark(component, textHeight));
  return buildChains(glyphs, removeLeaders(marks, glyphs, textHeight), textHeight)
    .map((chain) => buildSegment(chain, textHeight))
    .sort((first, second) => first.baseline - second.baseline);
}
