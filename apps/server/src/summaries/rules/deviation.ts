import { getVerdict, isOutOfRange, type Range, type SummaryValue } from '@venula/domain';
import { CRITICAL_RANGES } from './ruleData.ts';

type Magnitude = 'slight' | 'moderate' | 'far';
type Trend = 'fell' | 'rose' | 'approached' | 'stayed';

/** Fractions of the scale. They choose an adverb, never a verdict. */
const MAX_SLIGHT_DISTANCE = 0.15;
/** A concentration can double more easily than it can fall to zero. */
const MIN_FAR_DISTANCE = { low: 0.5, high: 1 };
const MAX_STEADY_CHANGE = 0.05;
/** A fraction of the range's width. */
const MIN_NOTABLE_CHANGE = 0.5;

function getWidth({ low, high }: Range): number {
  return low === null || high === null ? Infinity : high - low;
}

/**
 * Returns the exceeded bound and the scale of a deviation from it: the smaller of the bound and the
 * range's width. Sodium 128 (135–145) and ferritin 5 (15–150) then both count as far.
 */
function getExceededBound({ range, verdict }: SummaryValue): { bound: number; scale: number } {
  const bound = (verdict === 'low' ? range?.low : range?.high) ?? 0;
  return { bound, scale: range === null ? 0 : Math.min(Math.abs(bound), getWidth(range)) };
}

export function isCritical(value: SummaryValue): boolean {
  const criticalRange = CRITICAL_RANGES[value.labValueId ?? ''] ?? null;
  return isOutOfRange(value.verdict) && getVerdict(value, criticalRange) === value.verdict;
}

/** `value` must be out of range. A limit such as "<0.01" gives only a minimum distance. */
export function getMagnitude(value: SummaryValue): Magnitude {
  const { bound, scale } = getExceededBound(value);
  if (scale === 0) return 'moderate';
  const distance = Math.abs(value.value - bound) / scale;
  if (distance >= MIN_FAR_DISTANCE[value.verdict === 'low' ? 'low' : 'high']) return 'far';
  const isSlight = distance <= MAX_SLIGHT_DISTANCE && value.comparator === null;
  return isSlight && !isCritical(value) ? 'slight' : 'moderate';
}

/** `value` must be out of range. Returns null without a previous result. */
export function getTrend(value: SummaryValue): Trend | null {
  const { change, verdict } = value;
  if (change === null) return null;
  const isSteady = Math.abs(change.difference) <= MAX_STEADY_CHANGE * getExceededBound(value).scale;
  if (isSteady) return 'stayed';
  const direction = change.difference < 0 ? 'fell' : 'rose';
  const inwardDirection = verdict === 'low' ? 'rose' : 'fell';
  return direction === inwardDirection && change.previousVerdict === verdict
    ? 'approached'
    : direction;
}

export function hasReturnedToRange({ verdict, change }: SummaryValue): boolean {
  return verdict === 'in_range' && change !== null && isOutOfRange(change.previousVerdict);
}

export function hasShiftedWithinRange({ verdict, range, change }: SummaryValue): boolean {
  if (verdict !== 'in_range' || range === null || change?.previousVerdict !== 'in_range') {
    return false;
  }
  return Math.abs(change.difference) >= MIN_NOTABLE_CHANGE * getWidth(range);
}
