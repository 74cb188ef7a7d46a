import { uniteBoxes } from '../../layout/geometry.ts';
import { getCenter, type Point } from '../image/grayImage.ts';
import type { Segment } from '../segmentation/segments.ts';
import { clampNumber, computeQuantile } from '../numerics.ts';
import { fitRowField, getStraightY, type RowField, type RowLink } from './rowField.ts';

// Lengths in text heights.
/** Each round links cells across wider gaps, with the field that the previous round has improved. */
const MAX_GAPS = [8, 20, Infinity];
const MIN_BASELINE_OFFSET = 0.65;
const MAX_BASELINE_OFFSET = 1.2;
const TOLERANCE = 0.15;
const LINK_WEIGHT = 0.3;

/** Links both ends of a segment, which `straightenPage` has already made horizontal. */
function linkEnds({ left, right, baseline }: Segment): RowLink {
  return { start: { x: left, y: baseline }, end: { x: right, y: baseline }, weight: LINK_WEIGHT };
}

export function getAnchor(segment: Segment): Point {
  return { x: getCenter(segment).x, y: segment.baseline };
}

/** Returns how far the baselines of one row can differ: less than half of the page's line spacing. */
function getMaxOffset(segments: Segment[], textHeight: number): number {
  const spacings = segments.flatMap((segment) => {
    const below = segments.find(
      (other) =>
        other.baseline > segment.baseline + textHeight &&
        other.left < segment.right &&
        segment.left < other.right,
    );
    return below === undefined ? [] : [below.baseline - segment.baseline];
  });
  const offset = 0.42 * computeQuantile(spacings, 0.15);
  return clampNumber(offset, MIN_BASELINE_OFFSET * textHeight, MAX_BASELINE_OFFSET * textHeight);
}

function linkNeighbors(
  segments: Segment[],
  field: RowField,
  maxGap: number,
  maxOffset: number,
): RowLink[] {
  const cells = segments
    .map((segment) => ({ segment, y: getStraightY(field, getAnchor(segment)) }))
    .sort((first, second) => first.segment.left - second.segment.left);
  return cells.flatMap(({ segment, y }) => {
    const next = cells.find(
      (cell) => cell.segment.left >= segment.right && Math.abs(cell.y - y) <= maxOffset,
    );
    if (next === undefined || next.segment.left - segment.right > maxGap) return [];
    return [{ start: getAnchor(segment), end: getAnchor(next.segment), weight: LINK_WEIGHT }];
  });
}

/**
 * Returns the field that puts the cells of each row on one baseline. The slope of the text says
 * nothing about a fold in the blank between two columns, but their baselines do.
 */
export function alignRows(segments: Segment[], textHeight: number): RowField {
  const bounds = uniteBoxes(segments);
  const maxOffset = getMaxOffset(segments, textHeight);
  const endLinks = segments.map(linkEnds);
  let field = fitRowField([], bounds, TOLERANCE * textHeight);
  for (const maxGap of MAX_GAPS) {
    const links = linkNeighbors(segments, field, maxGap * textHeight, maxOffset);
    field = fitRowField([...endLinks, ...links], bounds, TOLERANCE * textHeight);
  }
  return field;
}
