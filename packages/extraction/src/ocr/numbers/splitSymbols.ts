import { getHeight } from '../../layout/geometry.ts';
import type { Box } from '../../textToken.ts';
import type { Component } from '../image/components.ts';
import { getCenter, getWidth, type GrayImage } from '../image/grayImage.ts';
import type { Word } from '../recognition/readSegment.ts';
import { isGlyphSized, selectComponents, type Segment } from '../segmentation/segments.ts';
import { DATE_PATTERN } from './numberText.ts';
import { classifyArrow, classifyComparator } from './symbolShapes.ts';

/** A number's ink, and the symbols around it that were recognised by their shape. */
export interface NumberParts {
  prefix: string;
  core: Segment;
  suffix: string;
  /** Whether an arrow stands as close to the number as a digit would, and so may be one. */
  hasCloseArrow: boolean;
}

type Side = 'start' | 'end';

/** The digits that no model reads an arrow as. */
const UNLIKE_ARROW = /[025689]/;

// Lengths in text heights.
const MIN_DESCENT = 0.16;
const MIN_RAISE = 0.3;
const MAX_RULE_WIDTH = 0.2;
const MIN_SPACE_WIDTH = 0.3;
const MIN_DASH_WIDTH = 0.25;

/** A bracket or the remains of a rule: narrow, and longer than a digit. */
function isTallStroke(glyph: Component, { baseline, textHeight }: Segment): boolean {
  const isNarrow = getWidth(glyph) < 0.42 * getHeight(glyph);
  const descends = glyph.bottom > baseline + MIN_DESCENT * textHeight;
  return isNarrow && descends && getHeight(glyph) > 1.05 * textHeight;
}

function isRaised(component: Component, { baseline, textHeight }: Segment): boolean {
  return (
    component.bottom < baseline - MIN_RAISE * textHeight &&
    component.top < baseline - 0.8 * textHeight
  );
}

/** A minus sign, a flag or the start of an open range. The bar of "≤" lies lower. */
function isDash(component: Component, { baseline, textHeight }: Segment): boolean {
  const rise = (baseline - getCenter(component).y) / textHeight;
  const isFlat =
    getWidth(component) >= Math.max(MIN_DASH_WIDTH * textHeight, 1.4 * getHeight(component));
  return isFlat && !isGlyphSized(component, textHeight) && rise > 0.25 && rise < 0.6;
}

/** Returns the text of a component that cannot be a digit: empty for a rule or a footnote mark. */
function classifySymbol(
  image: GrayImage,
  component: Component,
  word: Word,
  side: Side,
): string | null {
  const { segment } = word;
  if (isRaised(component, segment)) return word.text.includes('*') ? '*' : '';
  if (side === 'start' && isDash(component, segment)) return '-';
  if (!isGlyphSized(component, segment.textHeight)) return null;
  const arrow = classifyArrow(image, component);
  const character = word.text.at(side === 'start' ? 0 : -1) ?? '';
  const isOnlyDecimal = side === 'end' && /[.,]\d$/.test(word.text);
  const isDigit = UNLIKE_ARROW.test(character) || isOnlyDecimal || DATE_PATTERN.test(word.text);
  if (arrow !== null && !isDigit) return arrow;
  if (!isTallStroke(component, segment)) return null;
  if (getWidth(component) <= MAX_RULE_WIDTH * segment.textHeight) return '';
  if ('[]'.includes(character)) return character;
  return side === 'start' ? '(' : ')';
}

function hasSpaceBetween(first: Box, second: Box | undefined, textHeight: number): boolean {
  return second === undefined || second.left - first.right >= MIN_SPACE_WIDTH * textHeight;
}

/** Directly before a digit, a glyph that resembles an arrow is a blurred "1". */
function classifyOpening(image: GrayImage, word: Word): string | null {
  const { components, textHeight } = word.segment;
  const symbol = classifySymbol(image, components[0]!, word, 'start');
  const isArrow = symbol === '↑' || symbol === '↓';
  return isArrow && !hasSpaceBetween(components[0]!, components[1], textHeight) ? null : symbol;
}

function splitComparator(image: GrayImage, { components }: Segment): [string, Component[]] {
  // The bar of "≤" can start left of the angle, so the angle is either of the first two components.
  for (const angle of components.slice(0, 2)) {
    const comparator = classifyComparator(image, angle);
    if (comparator === null) continue;
    const rest = components.filter((component) => getCenter(component).x > angle.right);
    const hasBar = components.some(
      (other) =>
        !rest.includes(other) &&
        other.top >= angle.bottom - 2 &&
        getWidth(other) > 0.7 * getWidth(angle),
    );
    return [hasBar ? `${comparator}=` : comparator, rest];
  }
  return ['', components];
}

/** Separates brackets, flags, footnote marks and a comparator from a number. Each can read as a digit. */
export function splitSymbols(image: GrayImage, word: Word): NumberParts {
  let { components } = word.segment;
  const opening = classifyOpening(image, word);
  if (opening !== null) components = components.slice(1);

  const [comparator, rest] = splitComparator(image, { ...word.segment, components });
  components = rest;

  let suffix = '';
  while (components.length > 0) {
    const closing = classifySymbol(image, components.at(-1)!, word, 'end');
    if (closing === null) break;
    suffix = closing + suffix;
    components = components.slice(0, -1);
  }
  const core = selectComponents(word.segment, components);
  const firstSymbol = rest[components.length];
  const hasCloseArrow =
    /^[↑↓]/.test(suffix) && !hasSpaceBetween(core, firstSymbol, core.textHeight);
  return { prefix: (opening ?? '') + comparator, core, suffix, hasCloseArrow };
}
