import { findLabValue, labValues } from '@venula/catalogue';
import {
  ADULT_AGE_YEARS,
  countVerdicts,
  isOutOfRange,
  type SummaryInput,
  type SummaryValue,
  type VerdictCounts,
} from '@venula/domain';
import { getMagnitude, isCritical } from './deviation.ts';
import { findInfluences, type ContextInfluence } from './findInfluences.ts';
import { getFindingKey } from './findingKey.ts';
import { GROUPS, type Group, type GroupText } from './ruleData.ts';

const CUSTOM_GROUP_ID = 'custom';

const MEAL_SENSITIVE_IDS = new Set([
  'glucose',
  'insulin',
  'c-peptide',
  'homa-ir',
  'triglycerides',
  'vldl-cholesterol',
  'triglyceride-hdl-ratio',
  'bile-acids',
]);

export interface ValueGroup extends Group {
  values: SummaryValue[];
  /** The `values` that are out of range. */
  findings: SummaryValue[];
}

/** What the three depths word. Every list has its most important entry first. */
export interface DrawAnalysis extends SummaryInput {
  counts: VerdictCounts;
  isChild: boolean;
  groups: ValueGroup[];
  findings: SummaryValue[];
  influences: ContextInfluence[];
}

function findGroupId({ labValueId }: SummaryValue): string {
  const labValue = findLabValue(labValueId ?? '');
  if (labValue === null) return CUSTOM_GROUP_ID;
  const group =
    GROUPS.find(({ labValueIds }) => labValueIds.includes(labValue.id)) ??
    GROUPS.find(({ categoryIds }) => categoryIds.includes(labValue.categoryId));
  return group?.id ?? CUSTOM_GROUP_ID;
}

/** Lower is more important. */
function getPriority(value: SummaryValue): number {
  if (!isOutOfRange(value.verdict)) return 3;
  if (isCritical(value)) return 0;
  return getMagnitude(value) === 'slight' ? 2 : 1;
}

function getGroupPriority({ values }: ValueGroup): number {
  return Math.min(...values.map(getPriority));
}

function buildValueGroup(group: Group, groupValues: SummaryValue[]): ValueGroup {
  const orderedIds = [...group.labValueIds, ...labValues.map(({ id }) => id)];
  const values = groupValues.toSorted(
    (first, second) =>
      Number(isCritical(second)) - Number(isCritical(first)) ||
      orderedIds.indexOf(first.labValueId ?? '') - orderedIds.indexOf(second.labValueId ?? ''),
  );
  return { ...group, values, findings: values.filter(({ verdict }) => isOutOfRange(verdict)) };
}

export function analyzeDraw(input: SummaryInput): DrawAnalysis {
  const valuesByGroupId = Map.groupBy(input.values, findGroupId);
  const groups = GROUPS.filter(({ id }) => valuesByGroupId.has(id))
    .map((group) => buildValueGroup(group, valuesByGroupId.get(group.id) ?? []))
    .sort((first, second) => getGroupPriority(first) - getGroupPriority(second));
  const values = groups.flatMap((group) => group.values);
  return {
    ...input,
    values,
    counts: countVerdicts(values),
    isChild: input.ageYears !== null && input.ageYears < ADULT_AGE_YEARS,
    groups,
    findings: groups.flatMap((group) => group.findings),
    influences: findInfluences(input.context, values),
  };
}

export function isConditionMet(condition: string[][], values: SummaryValue[]): boolean {
  const findingKeys = values.map(getFindingKey);
  return condition.every((alternatives) => alternatives.some((key) => findingKeys.includes(key)));
}

/** Returns the `texts` of `group` whose condition `values` meet. */
export function selectGroupTexts(
  texts: GroupText[],
  group: Group,
  values: SummaryValue[],
): GroupText['text'][] {
  return texts
    .filter(({ groupId, when }) => groupId === group.id && isConditionMet(when, values))
    .map(({ text }) => text);
}

/** Returns the high results that a recent meal could explain. */
export function selectMealSensitiveFindings(values: SummaryValue[]): SummaryValue[] {
  return values.filter(
    ({ labValueId, verdict }) => verdict === 'high' && MEAL_SENSITIVE_IDS.has(labValueId ?? ''),
  );
}
