import type { Box } from '../textToken.ts';

export type Span = Pick<Box, 'left' | 'right'>;

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getCenterY(box: Box): number {
  return (box.top + box.bottom) / 2;
}

export function getCenterX(span: Span): number {
  return (span.left + span.right) / 2;
}

/** Returns the horizontal distance between two spans. It is negative if they overlap. */
export function getGap(first: Span, second: Span): number {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

export function uniteBoxes(boxes: Box[]): Box {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    top: Math.min(...boxes.map((box) => box.top)),
    right: Math.max(...boxes.map((box) => box.right)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}
