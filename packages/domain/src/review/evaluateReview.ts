import { appendToList } from '../appendToList.ts';
import { findDrawDateError } from '../dates/dateRules.ts';
import {
  defineCustomLabValue,
  getMeasuredId,
  type LabValueDefinition,
} from '../labValueDefinition.ts';
import { findEffectiveRange, getPatient } from '../ranges/effectiveRange.ts';
import type { AccountSnapshot } from '../schemas/accountSnapshot.ts';
import type { IsoDate } from '../schemas/common.ts';
import { MAX_RESULTS_PER_DRAW, type Draw } from '../schemas/draw.ts';
import { evaluateLine, type EvaluatedLine } from './evaluateLine.ts';
import type { NewCustomValue, Review, ReviewedResult, ReviewGroup } from './review.ts';

export interface ReviewContext {
  account: Pick<AccountSnapshot, 'profile' | 'draws' | 'customValues' | 'overrides'>;
  today: IsoDate;
  findCatalogueValue: (labValueId: string) => LabValueDefinition | null;
}

type GroupErrorCode = 'date_required' | 'date_in_future' | 'date_before_birth' | 'too_many_results';

export interface EvaluatedGroup {
  group: ReviewGroup;
  /** Empty while the group is skipped. */
  lines: EvaluatedLine[];
  includedCount: number;
  /** Whether confirming writes anything for this group. */
  isSaved: boolean;
  /** The stored draw of the same date, which the lines join unless the group is separate. */
  storedDraw: Draw | null;
  /** Groups with the same key are saved in one draw. */
  drawKey: string;
  /** Prevents confirming. */
  errorCode: GroupErrorCode | null;
}

export interface EvaluatedReview extends Pick<Review, 'overrides' | 'contextEntries'> {
  groups: EvaluatedGroup[];
  /** The custom values that confirming creates. */
  customValues: NewCustomValue[];
}

/** The returned function remembers the lines that it has seen, to recognise a repetition. */
function createLineEvaluator(
  review: Review,
  { account, findCatalogueValue }: ReviewContext,
): (group: ReviewGroup, storedDraws: Draw[]) => EvaluatedLine[] {
  const customValues = [...account.customValues, ...review.newCustomValues];
  const customDefinitions = new Map(
    customValues.map((value) => [value.id, defineCustomLabValue(value)]),
  );
  const overrides = [...review.overrides, ...account.overrides];
  const overridesById = new Map(overrides.map((override) => [override.labValueId, override]));
  const seenResultKeys = new Set<string>();

  return ({ date, key, lines, restoredDraw }, storedDraws) => {
    const patient = date === null ? null : getPatient(account.profile, date);
    const storedResultsById = new Map<string, ReviewedResult[]>();
    for (const result of storedDraws.flatMap((draw) => draw.results)) {
      appendToList(storedResultsById, getMeasuredId(result), result);
    }
    return lines.map((line) => {
      const id = line.measuredId ?? '';
      const definition = findCatalogueValue(id) ?? customDefinitions.get(id) ?? null;
      const override = overridesById.get(id) ?? null;
      const { comparator, value, unit } = line.result;
      const resultKey = `${id} ${date ?? key} ${comparator} ${value} ${unit}`;
      // The user has kept both copies of a result that a backup repeats.
      const isRepeated = restoredDraw === null && seenResultKeys.has(resultKey);
      seenResultKeys.add(resultKey);
      return evaluateLine(line, {
        definition,
        range: definition && findEffectiveRange({ definition, override, patient }),
        storedResults: storedResultsById.get(id) ?? [],
        isRepeated,
      });
    });
  };
}

function getDrawKey(group: ReviewGroup, storedDraw: Draw | null): string {
  if (storedDraw !== null && !group.isSeparate) return storedDraw.id;
  const isOwnDraw = storedDraw !== null || group.restoredDraw !== null;
  return isOwnDraw ? `group ${group.key}` : `date ${group.date}`;
}

function findGroupError(
  { date }: ReviewGroup,
  resultCount: number,
  { account, today }: ReviewContext,
): GroupErrorCode | null {
  if (date === null) return 'date_required';
  const dateError = findDrawDateError(date, { today, birthDate: account.profile.birthDate });
  return dateError ?? (resultCount > MAX_RESULTS_PER_DRAW ? 'too_many_results' : null);
}

/** Compares `review` with the stored record and derives what confirming would save. */
export function evaluateReview(review: Review, context: ReviewContext): EvaluatedReview {
  const evaluateLines = createLineEvaluator(review, context);
  const drawsByDate = new Map<string, Draw[]>();
  const resultCountsByDrawKey = new Map<string, number>();
  for (const draw of context.account.draws) {
    appendToList(drawsByDate, draw.date, draw);
    resultCountsByDrawKey.set(draw.id, draw.results.length);
  }

  const usedIds = new Set<string | null>();
  const groups = review.groups.map((group): EvaluatedGroup => {
    const storedDraws = drawsByDate.get(group.date ?? '') ?? [];
    const sameDraw = storedDraws.find(({ reason }) => reason === group.restoredDraw?.reason);
    const storedDraw = sameDraw ?? storedDraws[0] ?? null;
    const lines = group.isSkipped ? [] : evaluateLines(group, storedDraws);
    const includedLines = lines.filter(({ isIncluded }) => isIncluded);
    for (const { line } of includedLines) usedIds.add(line.measuredId);

    const includedCount = includedLines.length;
    const isSaved = includedCount > 0 || (group.lines.length === 0 && !group.isSkipped);
    const drawKey = getDrawKey(group, storedDraw);
    const resultCount = (resultCountsByDrawKey.get(drawKey) ?? 0) + includedCount;
    resultCountsByDrawKey.set(drawKey, resultCount);
    const errorCode = isSaved ? findGroupError(group, resultCount, context) : null;
    return { group, lines, includedCount, isSaved, storedDraw, drawKey, errorCode };
  });

  return {
    groups,
    customValues: review.newCustomValues.filter(
      ({ id, isRestored }) => isRestored || usedIds.has(id),
    ),
    overrides: review.overrides.filter(({ labValueId }) => context.findCatalogueValue(labValueId)),
    contextEntries: review.contextEntries,
  };
}
