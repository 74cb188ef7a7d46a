import type { EvaluatedGroup, EvaluatedReview } from './evaluateReview.ts';

export interface ReviewSummary {
  includedCount: number;
  /** The lines that the user has yet to check or decide. */
  attentionCount: number;
  /** The groups whose date the user has yet to check or choose, or that cannot be saved. */
  groupAttentionCount: number;
  /** The keys of the included lines that have an exact conversion. */
  convertibleKeys: Set<number>;
  hasErrors: boolean;
  /** Confirming would write nothing. */
  isEmpty: boolean;
}

export function needsGroupAttention(evaluatedGroup: EvaluatedGroup): boolean {
  const { group, errorCode, isSaved } = evaluatedGroup;
  return errorCode !== null || (isSaved && group.dateWarningCode !== null);
}

export function summarizeReview(review: EvaluatedReview): ReviewSummary {
  const { groups, customValues, overrides, contextEntries } = review;
  const lines = groups.flatMap((group) => group.lines);
  const includedLines = lines.filter(({ isIncluded }) => isIncluded);
  const convertibleLines = includedLines.filter(({ conversion }) => conversion !== null);
  const writes = [groups.filter(({ isSaved }) => isSaved), customValues, overrides, contextEntries];
  return {
    includedCount: includedLines.length,
    attentionCount: lines.filter(({ needsAttention }) => needsAttention).length,
    groupAttentionCount: groups.filter(needsGroupAttention).length,
    convertibleKeys: new Set(convertibleLines.map(({ line }) => line.key)),
    hasErrors: groups.some(({ errorCode }) => errorCode !== null),
    isEmpty: writes.every((records) => records.length === 0),
  };
}
