import type { Range } from '../schemas/range.ts';

const MARGIN_RATIO = 0.25;

export interface BarScale {
  min: number;
  max: number;
  /** The range as fractions of the bar, from 0 at `min` to 1 at `max`. */
  bandStart: number;
  bandEnd: number;
}

export interface BarMarker {
  /** A fraction of the bar, clamped to its ends. */
  position: number;
  /** The end beyond which the value lies, which the bar shows as an arrow. */
  overflow: 'below' | 'above' | null;
}

/** A single bound that is not positive gives no span from 0, so the bar is centred on it. */
function centerSpan(bound: number): [min: number, max: number] {
  const radius = Math.abs(bound) || 1;
  return [bound - radius, bound + radius];
}

function findSpan({ low, high }: Range): [min: number, max: number] | null {
  if (low !== null && high !== null) {
    const margin = (high - low) * MARGIN_RATIO;
    return margin > 0 ? [low - margin, high + margin] : centerSpan(low);
  }
  if (high !== null) return high > 0 ? [0, high * (1 + MARGIN_RATIO)] : centerSpan(high);
  if (low !== null) return low > 0 ? [0, low * 2] : centerSpan(low);
  return null;
}

/** Returns the scale of the reference bar, or null for a range without bounds. */
export function getBarScale(range: Range): BarScale | null {
  const span = findSpan(range);
  if (span === null) return null;
  const [min, max] = span;
  return {
    min,
    max,
    bandStart: ((range.low ?? min) - min) / (max - min),
    bandEnd: ((range.high ?? max) - min) / (max - min),
  };
}

export function getBarMarker(value: number, { min, max }: BarScale): BarMarker {
  if (value < min) return { position: 0, overflow: 'below' };
  if (value > max) return { position: 1, overflow: 'above' };
  return { position: (value - min) / (max - min), overflow: null };
}
