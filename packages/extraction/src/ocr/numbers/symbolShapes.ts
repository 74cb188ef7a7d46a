import { getHeight } from '../../layout/geometry.ts';
import { computeMedian, computeSum } from '../../statistics.ts';
import type { Box } from '../../textToken.ts';
import { INK_THRESHOLD } from '../image/contrast.ts';
import { getWidth, type GrayImage } from '../image/grayImage.ts';
import { findBest } from '../numerics.ts';

/** Ink this dark belongs to the core of a stroke, whose outline survives blur best. */
const CORE_THRESHOLD = INK_THRESHOLD - 25;

/** The extent of a glyph's ink in one pixel row, as shares of the glyph's width. */
interface Span {
  left: number;
  right: number;
  /** Whether the ink has no gap. */
  isSolid: boolean;
}

function measureSpans({ pixels, width }: GrayImage, glyph: Box): Span[] {
  const spans: Span[] = [];
  for (let y = glyph.top; y < glyph.bottom; y++) {
    const row = pixels.subarray(y * width + glyph.left, y * width + glyph.right);
    const left = row.findIndex((level) => level < CORE_THRESHOLD);
    const right = row.findLastIndex((level) => level < CORE_THRESHOLD) + 1;
    if (left < 0) continue;
    const isSolid = row.subarray(left, right).every((level) => level < CORE_THRESHOLD);
    spans.push({ left: left / row.length, right: right / row.length, isSolid });
  }
  return spans;
}

/** Returns the spans between two shares of the glyph's height. */
function sliceSpans(spans: Span[], start: number, end: number): Span[] {
  return spans.slice(Math.floor(start * spans.length), Math.ceil(end * spans.length));
}

function getSpanWidth({ left, right }: Span): number {
  return right - left;
}

function getMeanCenter(spans: Span[]): number {
  return computeSum(spans.map(({ left, right }) => (left + right) / 2)) / spans.length;
}

/** A narrow tip and a head that juts out evenly on both sides of a stem, unlike "1", "4" and "T". */
function isArrowUp(spans: Span[]): boolean {
  const head = findBest(spans, getSpanWidth)!;
  const headPosition =
    spans.findIndex((span) => getSpanWidth(span) >= 0.8 * getSpanWidth(head)) / spans.length;
  const tip = sliceSpans(spans, 0, 0.06);
  const stem = sliceSpans(spans, 0.58, 1);
  const stemLeft = computeMedian(stem.map(({ left }) => left));
  const stemRight = computeMedian(stem.map(({ right }) => right));
  const isStraight = sliceSpans(spans, 0.48, 1).every(
    ({ left, right }) => left > stemLeft - 0.21 && right < stemRight + 0.21,
  );
  const overhangs = [stemLeft - head.left, head.right - stemRight];
  return (
    headPosition > 0.1 &&
    headPosition < 0.4 &&
    getSpanWidth(spans[0]!) < 0.7 * getSpanWidth(head) &&
    Math.abs(getMeanCenter(tip) - (stemLeft + stemRight) / 2) < 0.13 &&
    isStraight &&
    Math.abs(getMeanCenter(stem.slice(0, 3)) - getMeanCenter(stem.slice(-3))) < 0.11 &&
    Math.min(...overhangs) >= 0.17 &&
    Math.max(...overhangs) <= 2.1 * Math.min(...overhangs)
  );
}

/** Solid, symmetric and evenly widening, unlike "A" and "4". */
function isTriangleUp(spans: Span[]): boolean {
  const deviations = spans.map(({ left, right }, index) => {
    const inset = 0.5 * (1 - (index + 1) / spans.length);
    return Math.abs(left - inset) + Math.abs(1 - right - inset);
  });
  return spans.every((span) => span.isSolid) && computeSum(deviations) / spans.length < 0.14;
}

function isPointingUp(spans: Span[]): boolean {
  return isArrowUp(spans) || isTriangleUp(spans);
}

/** Both ends lie at the right, and the middle at the left with nothing beside it. */
function isPointingLeft(spans: Span[]): boolean {
  const ends = [sliceSpans(spans, 0, 0.15), sliceSpans(spans, 0.85, 1)];
  const middle = sliceSpans(spans, 0.42, 0.58);
  return ends.every((end) => getMeanCenter(end) > 0.68) && getMeanCenter(middle) < 0.36;
}

/** Tesseract's models have no arrows, and read one as "1", "4" or "7". */
export function classifyArrow(image: GrayImage, glyph: Box): '↑' | '↓' | null {
  const spans = measureSpans(image, glyph);
  const aspectRatio = getWidth(glyph) / getHeight(glyph);
  if (spans.length < 8 || aspectRatio < 0.25 || aspectRatio > 1.3) return null;
  if (isPointingUp(spans)) return '↑';
  return isPointingUp(spans.toReversed()) ? '↓' : null;
}

export function classifyComparator(image: GrayImage, glyph: Box): '<' | '>' | null {
  const spans = measureSpans(image, glyph);
  if (spans.length < 8 || getWidth(glyph) < 0.7 * getHeight(glyph)) return null;
  if (isPointingLeft(spans)) return '<';
  const mirroredSpans = spans.map((span) => ({
    ...span,
    left: 1 - span.right,
    right: 1 - span.left,
  }));
  return isPointingLeft(mirroredSpans) ? '>' : null;
}
