import type { Comparator } from '../schemas/common.ts';
import { hasBound, type Range } from '../schemas/range.ts';

export type RangeVerdict = 'low' | 'in_range' | 'high' | 'no_range' | 'indeterminate';
export type Verdict = RangeVerdict | 'unit_differs';

function getVerdictBelowLimit(limit: number, isInclusive: boolean, range: Range): RangeVerdict {
  const { low, high } = range;
  if (low !== null && (isInclusive ? limit < low : limit <= low)) return 'low';
  // A concentration is never negative, so no result can fall below a lower bound of 0.
  const canBeLow = low !== null && low !== 0;
  const canBeHigh = high !== null && limit > high;
  return canBeLow || canBeHigh ? 'indeterminate' : 'in_range';
}

function getVerdictAboveLimit(limit: number, isInclusive: boolean, range: Range): RangeVerdict {
  const { low, high } = range;
  if (high !== null && (isInclusive ? limit > high : limit >= high)) return 'high';
  const canBeLow = low !== null && limit < low;
  const canBeHigh = high !== null;
  return canBeLow || canBeHigh ? 'indeterminate' : 'in_range';
}

/** Judges a number against `range`. With a comparator, every possible value must agree. */
export function getVerdict(
  { value, comparator }: { value: number; comparator?: Comparator | null },
  range: Range | null,
): RangeVerdict {
  if (range === null || !hasBound(range)) return 'no_range';
  if (comparator === '<' || comparator === '<=') {
    return getVerdictBelowLimit(value, comparator === '<=', range);
  }
  if (comparator === '>' || comparator === '>=') {
    return getVerdictAboveLimit(value, comparator === '>=', range);
  }
  if (range.low !== null && value < range.low) return 'low';
  if (range.high !== null && value > range.high) return 'high';
  return 'in_range';
}

export function isOutOfRange(verdict: Verdict): verdict is 'low' | 'high' {
  return verdict === 'low' || verdict === 'high';
}

export function isAssessed(verdict: Verdict): verdict is 'low' | 'in_range' | 'high' {
  return verdict === 'in_range' || isOutOfRange(verdict);
}

export interface VerdictCounts {
  low: number;
  inRange: number;
  high: number;
  /** Results without a verdict. They are counted apart, so that no count implies an all-clear. */
  notAssessed: number;
}

export function countVerdicts(evaluations: { verdict: Verdict }[]): VerdictCounts {
  const counts = { low: 0, inRange: 0, high: 0, notAssessed: 0 };
  for (const { verdict } of evaluations) {
    if (verdict === 'in_range') counts.inRange += 1;
    else if (isOutOfRange(verdict)) counts[verdict] += 1;
    else counts.notAssessed += 1;
  }
  return counts;
}
