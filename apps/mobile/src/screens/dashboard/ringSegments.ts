import type { VerdictCounts } from '@venula/domain';

const SEGMENT_ORDER = ['inRange', 'low', 'high', 'notAssessed'] as const;
const SEGMENT_GAP = 2.5;
/** Keeps one result among hundreds visible. */
const MIN_SEGMENT_LENGTH = 3;

/** `offset` and `length` are measured along the ring. */
interface RingSegment {
  kind: keyof VerdictCounts;
  offset: number;
  length: number;
}

export function getTotalCount({ inRange, low, high, notAssessed }: VerdictCounts): number {
  return inRange + low + high + notAssessed;
}

export function getRingSegments(counts: VerdictCounts, circumference: number): RingSegment[] {
  const kinds = SEGMENT_ORDER.filter((kind) => counts[kind] > 0);
  const gap = kinds.length > 1 ? SEGMENT_GAP : 0;
  const sharedLength = circumference - kinds.length * (gap + MIN_SEGMENT_LENGTH);
  const segments: RingSegment[] = [];
  let offset = 0;
  for (const kind of kinds) {
    const length = MIN_SEGMENT_LENGTH + (sharedLength * counts[kind]) / getTotalCount(counts);
    segments.push({ kind, offset, length });
    offset += length + gap;
  }
  return segments;
}
