import type { DrawCreation, DrawSource } from '../schemas/draw.ts';
import type { AppendedResult, DrawSet } from '../schemas/drawSet.ts';
import type { Result } from '../schemas/result.ts';
import type { EvaluatedLine } from './evaluateLine.ts';
import type { EvaluatedReview } from './evaluateReview.ts';

function buildResult({ line, result, definition }: EvaluatedLine, id: string): Result {
  const isCustom = definition?.customRange !== undefined;
  return {
    ...result,
    id,
    labValueId: isCustom ? null : line.measuredId,
    customLabValueId: isCustom ? line.measuredId : null,
  };
}

/** Builds the request that saves `review`. A retry must send the same set, not a rebuilt one. */
export function buildDrawSet(
  review: EvaluatedReview,
  source: DrawSource,
  createId: () => string,
): DrawSet {
  const drawsByKey = new Map<string, DrawCreation>();
  const appendedResults: AppendedResult[] = [];

  for (const { group, lines, isSaved, storedDraw, drawKey, errorCode } of review.groups) {
    if (!isSaved) continue;
    if (errorCode !== null || group.date === null) {
      throw new RangeError(`group ${group.key} cannot be saved: ${errorCode}`);
    }
    const results = lines
      .filter(({ isIncluded }) => isIncluded)
      .map((line) => buildResult(line, createId()));
    if (storedDraw?.id === drawKey) {
      appendedResults.push(...results.map((result) => ({ ...result, drawId: storedDraw.id })));
      continue;
    }
    const draw = drawsByKey.get(drawKey) ?? {
      id: createId(),
      revisionId: createId(),
      date: group.date,
      ...(group.restoredDraw ?? { reason: '', fasting: 'unknown' }),
      source,
      results: [],
    };
    drawsByKey.set(drawKey, { ...draw, results: [...draw.results, ...results] });
  }

  return {
    draws: [...drawsByKey.values()],
    appendedResults,
    customValues: review.customValues.map(({ isRestored, ...customValue }) => ({
      ...customValue,
      revisionId: createId(),
    })),
    overrides: review.overrides.map((override) => ({ ...override, revisionId: createId() })),
    contextEntries: review.contextEntries.map((entry) => ({
      ...entry,
      id: createId(),
      revisionId: createId(),
    })),
  };
}

/** Returns the ids of the draws that `drawSet` creates or extends. */
export function listAffectedDrawIds({ draws, appendedResults }: DrawSet): string[] {
  const extendedIds = new Set(appendedResults.map(({ drawId }) => drawId));
  return [...draws.map(({ id }) => id), ...extendedIds];
}
