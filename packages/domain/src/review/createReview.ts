import { appendToList } from '../appendToList.ts';
import type { IsoDate } from '../schemas/common.ts';
import type { ImportCandidate, ImportWarningCode } from '../schemas/import.ts';
import type { CustomLabValue } from '../schemas/labValue.ts';
import { printedRangeSchema } from '../schemas/range.ts';
import { MAX_RAW_TEXT_LENGTH } from '../schemas/result.ts';
import { areUnitsEquivalent } from '../units/compareUnits.ts';
import { getNameKey } from './customValueNames.ts';
import type { LineWarningCode, Review, ReviewGroup, ReviewLine } from './review.ts';

type Match = Pick<ReviewLine, 'measuredId' | 'warningCodes'>;

function isLineWarning(code: ImportWarningCode): code is LineWarningCode {
  return code !== 'uncertain_date' && code !== 'ambiguous_date' && code !== 'missing_date';
}

/** `sameNameValues` are the user's custom values that have the name of `candidate`. */
function matchCandidate(candidate: ImportCandidate, sameNameValues: CustomLabValue[]): Match {
  const { proposedLabValueId, unit } = candidate;
  const warningCodes = candidate.warnings.map(({ code }) => code).filter(isLineWarning);
  const otherCodes: LineWarningCode[] = warningCodes.filter((code) => code !== 'uncertain_match');
  const isProposalCertain =
    proposedLabValueId !== null && !warningCodes.includes('uncertain_match');

  const sameUnitValue = sameNameValues.find((value) => areUnitsEquivalent(value.unit, unit));
  if (sameUnitValue !== undefined) {
    // The name then fits the catalogue and the user's own value alike.
    if (isProposalCertain) otherCodes.push('uncertain_match');
    return { measuredId: sameUnitValue.id, warningCodes: otherCodes };
  }
  const [otherUnitValue] = sameNameValues;
  if (proposedLabValueId === null && otherUnitValue !== undefined) {
    return { measuredId: otherUnitValue.id, warningCodes: [...otherCodes, 'uncertain_match'] };
  }
  return { measuredId: proposedLabValueId, warningCodes };
}

function createLine(candidate: ImportCandidate, key: number, match: Match): ReviewLine {
  const { rawName, pageNumber, value, unit, comparator } = candidate;
  const rawText = candidate.rawText.replaceAll('\0', '').slice(0, MAX_RAW_TEXT_LENGTH);
  const printedRange = printedRangeSchema.safeParse(candidate.printedRange).data ?? null;
  const original = { originalValue: null, originalUnit: null };
  const result = { value, unit, comparator, rawText, printedRange, ...original };
  return {
    key,
    rawName,
    rawText,
    pageNumber,
    result,
    ...match,
    decision: 'default',
    isConverted: false,
  };
}

export function createGroup(key: number, date: IsoDate | null): ReviewGroup {
  return {
    key,
    date,
    dateOptions: [],
    dateWarningCode: date === null ? 'missing_date' : null,
    restoredDraw: null,
    isSkipped: false,
    isSeparate: false,
    lines: [],
  };
}

function createCandidateGroup(key: number, candidate: ImportCandidate): ReviewGroup {
  const { drawDate, alternativeDrawDate } = candidate;
  if (drawDate === null || alternativeDrawDate === null) return createGroup(key, drawDate);
  const dateOptions = [drawDate, alternativeDrawDate];
  return { ...createGroup(key, null), dateOptions, dateWarningCode: 'ambiguous_date' };
}

/** Sorts after every ISO date. */
const MISSING_DATE_SORT_KEY = '9999';

/** Groups that need a date come first, then the newest. */
export function sortGroups(groups: ReviewGroup[]): ReviewGroup[] {
  const getSortKey = (group: ReviewGroup): string => group.date ?? MISSING_DATE_SORT_KEY;
  return [...groups].sort((first, second) => getSortKey(second).localeCompare(getSortKey(first)));
}

/** Groups `candidates` by date and matches them with the user's `customValues`. */
export function createReview(
  candidates: ImportCandidate[],
  customValues: CustomLabValue[],
): Review {
  const customValuesByName = new Map<string, CustomLabValue[]>();
  for (const customValue of customValues) {
    appendToList(customValuesByName, getNameKey(customValue.name), customValue);
  }

  const groupsByDate = new Map<string, ReviewGroup>();
  for (const [index, candidate] of candidates.entries()) {
    const dateKey = `${candidate.drawDate} ${candidate.alternativeDrawDate}`;
    const group = groupsByDate.get(dateKey) ?? createCandidateGroup(groupsByDate.size, candidate);
    groupsByDate.set(dateKey, group);
    if (candidate.warnings.some(({ code }) => !isLineWarning(code))) {
      group.dateWarningCode ??= 'uncertain_date';
    }
    const sameNameValues = customValuesByName.get(getNameKey(candidate.rawName)) ?? [];
    group.lines.push(createLine(candidate, index, matchCandidate(candidate, sameNameValues)));
  }
  const groups = sortGroups([...groupsByDate.values()]);
  return { groups, newCustomValues: [], overrides: [], contextEntries: [] };
}
