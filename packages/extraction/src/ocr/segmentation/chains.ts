import { getHeight } from '../../layout/geometry.ts';
import { computeMedian } from '../../statistics.ts';
import type { Box } from '../../textToken.ts';
import type { Component } from '../image/components.ts';
import { getCenter } from '../image/grayImage.ts';

// Lengths in text heights.
/** Wider than a space of a monospaced font. */
const MAX_WORD_GAP = 1.5;
const MIN_LARGE_TEXT_HEIGHT = 1.25;
const SMALLER_TEXT_DROP = 0.2;
const MIN_SMALL_SPACE = 0.22;
/** From the centre of the line. */
const MAX_GLYPH_OFFSET = 0.55;
const MAX_MARK_OFFSET = 0.8;

export interface Ink {
  glyphs: Component[];
  marks: Component[];
}

interface Chain extends Ink {
  right: number;
  /** The vertical centre of the last glyphs. */
  centerY: number;
  height: number;
}

/** Returns the chain just left of `box` whose centre is vertically nearest. */
function findChain(chains: Chain[], box: Box, tolerance: number): Chain | undefined {
  const { y } = getCenter(box);
  let nearestChain: Chain | undefined;
  let nearestOffset = tolerance;
  for (const chain of chains) {
    if (box.left - chain.right > MAX_WORD_GAP * chain.height) continue;
    const offset = Math.abs(y - chain.centerY) / Math.max(chain.height, getHeight(box) * 0.7);
    if (offset < nearestOffset) [nearestChain, nearestOffset] = [chain, offset];
  }
  return nearestChain;
}

function appendGlyph(chain: Chain, glyph: Component, textHeight: number): void {
  chain.glyphs.push(glyph);
  chain.right = Math.max(chain.right, glyph.right);
  const lastGlyphs = chain.glyphs.slice(-7);
  chain.centerY = computeMedian(lastGlyphs.map((lastGlyph) => getCenter(lastGlyph).y));
  chain.height = Math.max(textHeight, computeMedian(lastGlyphs.map(getHeight)));
}

/** Starts a chain with the marks just before `glyph`, as in ".5" or "* 12". */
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
      let chain = findChain(chains, component, MAX_GLYPH_OFFSET);
      if (chain === undefined) {
        chain = startChain(component, looseMarks, textHeight);
        chains.push(chain);
      }
      appendGlyph(chain, component, textHeight);
      continue;
    }
    const chain = findChain(chains, component, MAX_MARK_OFFSET);
    (chain?.marks ?? looseMarks).push(component);
    if (chain !== undefined) chain.right = Math.max(chain.right, component.right);
  }
  return chains;
}

/** Splits a large result from the small unit after it, so that each is read at its own scale. */
function splitAtSmallerText({ glyphs, marks }: Ink, pageTextHeight: number): Ink[] {
  const { top, bottom } = glyphs[0]!;
  const height = bottom - top;
  const index = glyphs.findLastIndex((glyph) => glyph.top < top + SMALLER_TEXT_DROP * height) + 1;
  const [lastLarge, firstSmall] = [glyphs[index - 1], glyphs[index]];
  if (
    lastLarge === undefined ||
    firstSmall === undefined ||
    height < MIN_LARGE_TEXT_HEIGHT * pageTextHeight
  ) {
    return [{ glyphs, marks }];
  }
  // The lower-case letters of a word follow its capital without a space.
  if (firstSmall.left - lastLarge.right < MIN_SMALL_SPACE * height) return [{ glyphs, marks }];
  return [
    { glyphs: glyphs.slice(0, index), marks: marks.filter((mark) => mark.left < firstSmall.left) },
    { glyphs: glyphs.slice(index), marks: marks.filter((mark) => mark.left >= firstSmall.left) },
  ];
}

/** Groups glyphs and punctuation that follow each other on a line in one font size. */
export function groupIntoChains(
  glyphs: Component[],
  marks: Component[],
  textHeight: number,
): Ink[] {
  return buildChains(glyphs, marks, textHeight).flatMap((chain) =>
    splitAtSmallerText(chain, textHeight),
  );
}
