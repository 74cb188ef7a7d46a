import type { IsoDate } from '../schemas/common.ts';
import type { EvaluatedLine } from './evaluateLine.ts';
import { getOriginalResult } from './isSameResult.ts';
import type { Review, ReviewedResult, ReviewGroup, ReviewLine } from './review.ts';

export function mapLines(review: Review, mapLine: (line: ReviewLine) => ReviewLine): Review {
  const groups = review.groups.map((group) => ({ ...group, lines: group.lines.map(mapLine) }));
  return { ...review, groups };
}

export function updateLine(review: Review, key: number, changes: Partial<ReviewLine>): Review {
  return mapLines(review, (line) => (line.key === key ? { ...line, ...changes } : line));
}

export function updateGroup(review: Review, key: number, changes: Partial<ReviewGroup>): Review {
  const groups = review.groups.map((group) =>
    group.key === key ? { ...group, ...changes } : group,
  );
  return { ...review, groups };
}

export function setGroupDate(review: Review, key: number, date: IsoDate): Review {
  return updateGroup(review, key, { date, dateWarningCode: null });
}

/** Only a duplicate gets `keep`, so that a line which becomes one later is still skipped. */
export function includeLine(review: Review, { line, status }: EvaluatedLine): Review {
  return updateLine(review, line.key, { decision: status === 'new' ? 'default' : 'keep' });
}

export function convertLines(review: Review, keys: Set<number>): Review {
  return mapLines(review, (line) => (keys.has(line.key) ? { ...line, isConverted: true } : line));
}

export function dismissValueWarnings(review: Review, line: ReviewLine): Review {
  const warningCodes = line.warningCodes.filter((code) => code === 'uncertain_match');
  return updateLine(review, line.key, { warningCodes });
}

/** Replaces what was read. The user has now checked the number, so its warnings go. */
export function editLineResult(
  review: Review,
  line: ReviewLine,
  edit: Pick<ReviewedResult, 'value' | 'comparator' | 'unit'>,
): Review {
  const { printedRange, value, unit } = line.result;
  const isSameQuantity = edit.value === value && edit.unit === unit;
  const result = { ...(isSameQuantity ? line.result : getOriginalResult(line.result)), ...edit };
  // A corrected unit also applies to the range that was printed in it.
  if (edit.value === value && printedRange?.unit === unit) {
    result.printedRange = { ...printedRange, unit: edit.unit };
  }
  return updateLine(dismissValueWarnings(review, line), line.key, {
    result,
    isConverted: line.isConverted && edit.unit === unit,
    decision: line.decision === 'skip' ? 'default' : line.decision,
  });
}
