import { getCenter, mergeBoxes, type Point } from '../image/grayImage.ts';
import type { Segment } from '../segmentation/segments.ts';
import { fitRowField, getStraightY, type RowField, type RowLink } from './rowField.ts';

// Lengths in text heights.
/** Each round links cells across wider gaps, with the field that the previous round has improved. */
const MAX_GAPS = [8, 20, Infinity];
/** Below half of the tightest line spacing. */
const MAX_BASELINE_OFFSET = 0.7;
const TOLERANCE = 0.15;
const LINK_WEIGHT = 0.3;

/** Links both ends of a segment, which `straightenPage` has already made horizontal. */
function linkEnds({ left, right, baseline }: Segment): RowLink {
  return { start: { x: left, y: baseline }, end: { x: right, y: baseline }, weight: LINK_WEIGHT };
}

export function getAnchor(segment: Segment): Point {
  return { x: getCenter(segment).x, y: segment.baseline };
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
  const bounds = mergeBoxes(segments);
  const endLinks = segments.map(linkEnds);
  let field = fitRowField([], bounds, TOLERANCE * textHeight);
  for (const maxGap of MAX_GAPS) {
    const links = linkNeighbors(
      segments,
      field,
      maxGap * textHeight,
      MAX_BASELINE_OFFSET * textHeight,
    );
    field = fitRowField([...endLinks, ...links], bounds, TOLERANCE * textHeight);
  }
  return field;
}
