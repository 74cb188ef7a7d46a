import {
  hasBound,
  hasOrderedBounds,
  MAX_UNIT_LENGTH,
  type DecimalSeparator,
  type PrintedRange,
} from '@venula/domain';
import { NUMBER_PATTERN, readNumberCell } from './numberCells.ts';
import type { Cell, SourceRange } from './sourceRecord.ts';
import { looksLikeUnit, splitValueCell } from './valueCells.ts';

export interface RangeParts {
  low: Cell;
  high: Cell;
  unit: string;
}

const LOW = `(?<low>${NUMBER_PATTERN})`;
const HIGH = `(?<high>${NUMBER_PATTERN})`;
const RANGE_PATTERNS = [
  String.raw`${LOW} ?(?:[-–—…]|\.{2,3}|to|bis|a) ?${HIGH}`,
  `(?:<(?: ?or)? ?=?|≤|bis|hasta|up to) ?${HIGH}`,
  `(?:>(?: ?or)? ?=?|≥|ab|desde) ?${LOW}`,
  `${HIGH} or less`,
  `${LOW} or (?:more|greater)`,
].map((pattern) => new RegExp(`^${pattern} ?(?<unit>.*)$`, 'i'));
const MAX_RANGE_TEXT_LENGTH = 80;

function removePercentSign(bound: Cell, unit: string): Cell {
  const isPercentage = unit === '%' && String(bound).endsWith('%');
  return isPercentage ? (splitValueCell(bound, unit)?.number ?? bound) : bound;
}

/** Returns the bounds of `range`, from its text if it has no separate ones. */
export function splitRange(range: SourceRange, resultUnit: string): RangeParts | null {
  const { text = '', low = '', high = '' } = range;
  const unit = range.unit || resultUnit;
  if (low !== '' || high !== '') {
    return { low: removePercentSign(low, unit), high: removePercentSign(high, unit), unit };
  }
  if (text === '' || text.length > MAX_RANGE_TEXT_LENGTH) return null;

  const bareText = text.replace(/^[([]|[)\]]$/g, '');
  for (const pattern of RANGE_PATTERNS) {
    const groups = pattern.exec(bareText)?.groups;
    if (groups === undefined) continue;
    const suffix = groups.unit ?? '';
    if (suffix !== '' && !looksLikeUnit(suffix)) return null;
    return { low: groups.low ?? '', high: groups.high ?? '', unit: suffix || unit };
  }
  return null;
}

/** Returns null unless every given bound is readable: half a range would be a wrong range. */
export function resolveRange(
  parts: RangeParts,
  separator: DecimalSeparator | null,
): PrintedRange | null {
  const low = readNumberCell(parts.low, separator);
  const high = readNumberCell(parts.high, separator);
  const isComplete = (low !== null || parts.low === '') && (high !== null || parts.high === '');
  const range = { low, high, unit: parts.unit };
  const isValid =
    hasBound(range) && hasOrderedBounds(range) && range.unit.length <= MAX_UNIT_LENGTH;
  return isComplete && isValid ? range : null;
}
