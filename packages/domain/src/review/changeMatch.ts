import { hasOrderedBounds } from '../schemas/range.ts';
import { areUnitsEquivalent } from '../units/compareUnits.ts';
import { cleanName, hasSameNameAndUnit } from './customValueNames.ts';
import { mapLines } from './editReview.ts';
import { canStoreResult } from './evaluateLine.ts';
import { getOriginalResult } from './isSameResult.ts';
import type { CustomValueDraft, LineWarningCode, Review, ReviewLine } from './review.ts';

/** These warnings describe the proposed match, not the number. */
const MATCH_WARNING_CODES: LineWarningCode[] = ['uncertain_match', 'conflicting_values'];

function isSameLabValue(first: ReviewLine, second: ReviewLine): boolean {
  return (
    first.measuredId === second.measuredId &&
    hasSameNameAndUnit(
      { name: first.rawName, unit: first.result.unit },
      { name: second.rawName, unit: second.result.unit },
    )
  );
}

/**
 * Returns the keys of `line` and of its counterparts on other dates. Two such lines on one date
 * may be different lab values, as creatinine in blood and in urine, so they are matched singly.
 */
export function findRelatedKeys(review: Review, line: ReviewLine): Set<number> {
  const keysByGroup = review.groups.map(({ lines }) =>
    lines.filter((other) => isSameLabValue(other, line)).map(({ key }) => key),
  );
  const unambiguousKeys = keysByGroup.filter((keys) => keys.length === 1).flat();
  return new Set(unambiguousKeys.includes(line.key) ? unambiguousKeys : [line.key]);
}

/** Matches `line` and its related lines with `measuredId`. Their own match confirms it. */
export function changeMatch(review: Review, line: ReviewLine, measuredId: string): Review {
  const isConfirmation = measuredId === line.measuredId;
  const relatedKeys = findRelatedKeys(review, line);
  return mapLines(review, (other) => {
    if (!relatedKeys.has(other.key)) return other;
    if (isConfirmation) {
      const warningCodes = other.warningCodes.filter((code) => code !== 'uncertain_match');
      return { ...other, warningCodes };
    }
    const staysSkipped = other.decision === 'skip' && other.key !== line.key;
    return {
      ...other,
      measuredId,
      // A conversion factor belongs to the previous lab value.
      result: getOriginalResult(other.result),
      isConverted: false,
      decision: staysSkipped ? 'skip' : 'default',
      warningCodes: other.warningCodes.filter((code) => !MATCH_WARNING_CODES.includes(code)),
    };
  });
}

export function canAddAsCustom(line: ReviewLine): boolean {
  return cleanName(line.rawName) !== '' && canStoreResult(line.result);
}

function createCustomValue(line: ReviewLine, id: string): CustomValueDraft {
  const { unit, printedRange } = getOriginalResult(line.result);
  const isRangeUsable =
    printedRange !== null &&
    hasOrderedBounds(printedRange) &&
    areUnitsEquivalent(printedRange.unit, unit);
  const { low, high } = isRangeUsable ? printedRange : { low: null, high: null };
  return { id, name: cleanName(line.rawName), unit, specimen: 'other', low, high };
}

/** Matches `line` with the custom value of its name and unit, which gets `newId` if it is new. */
export function addAsCustom(
  review: Review,
  line: ReviewLine,
  { storedValues, newId }: { storedValues: CustomValueDraft[]; newId: string },
): Review {
  const customValue = createCustomValue(line, newId);
  const existingValue = [...storedValues, ...review.newCustomValues].find((other) =>
    hasSameNameAndUnit(other, customValue),
  );
  if (existingValue !== undefined) return changeMatch(review, line, existingValue.id);
  const newCustomValues = [...review.newCustomValues, { ...customValue, isRestored: false }];
  return changeMatch({ ...review, newCustomValues }, line, newId);
}
