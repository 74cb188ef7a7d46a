import { isAssessed, type IsoDate, type Language, type SummaryValue } from '@venula/domain';
import { getValueLabel } from '../summaryText.ts';
import { selectGroupTexts, type DrawAnalysis, type ValueGroup } from './analyzeDraw.ts';
import { describeFasting, describeInfluences, selectInfluences } from './circumstances.ts';
import { hasReturnedToRange, hasShiftedWithinRange } from './deviation.ts';
import { explainFindings, listFinding } from './explainFinding.ts';
import { listMeasures, listQuestions } from './nextSteps.ts';
import { describeOverview } from './overview.ts';
import { RELATIONS } from './ruleData.ts';
import { describePrevious, describeSince, describeSubject, formatResult } from './valueWording.ts';
import {
  fillSentence,
  formatItems,
  formatSection,
  joinBlocks,
  joinSentences,
  PHRASES,
} from './wording.ts';

/** Shared between the groups, which get at least one each. Further findings are listed. */
const EXPLAINED_FINDING_BUDGET = 10;
const MAX_EXPLAINED_PER_GROUP = 3;
const MAX_RELATIONS_PER_GROUP = 2;
const MAX_MEASURE_COUNT = 5;
const MAX_QUESTION_COUNT = 5;

function getExplainedCount({ groups }: DrawAnalysis): number {
  const groupCount = groups.filter(({ findings }) => findings.length > 0).length;
  const share = Math.floor(EXPLAINED_FINDING_BUDGET / groupCount);
  return Math.min(Math.max(share, 1), MAX_EXPLAINED_PER_GROUP);
}

function explainGroup(group: ValueGroup, analysis: DrawAnalysis, language: Language): string {
  const { findings, values } = group;
  const explainedCount = getExplainedCount(analysis);
  const listedFindings = findings.slice(explainedCount);
  const relations = selectGroupTexts(RELATIONS, group, analysis.values);
  const hasCustomFindings = findings.some(({ labValueId }) => labValueId === null);

  return formatSection(group.title[language], [
    ...explainFindings(findings.slice(0, explainedCount), analysis.isChild, language),
    listedFindings.length > 0 ? PHRASES[language].alsoOutOfRange : '',
    formatItems(listedFindings.map((finding) => listFinding(finding, language))),
    joinSentences(relations.slice(0, MAX_RELATIONS_PER_GROUP).map((text) => text[language])),
    hasCustomFindings ? group.purpose[language] : '',
    joinSentences([
      describeFasting(findings, analysis.fasting, language),
      describeInfluences(selectInfluences(analysis.influences, values), language),
    ]),
  ]);
}

function describeChange(value: SummaryValue, drawDate: IsoDate, language: Language): string[] {
  const { returnedItem, shiftedItem } = PHRASES[language];
  if (value.change === null) return [];
  const sentence = fillSentence(hasReturnedToRange(value) ? returnedItem : shiftedItem, {
    ...describeSubject([value], language),
    ...describePrevious(value.change, value.unit, language),
    result: formatResult(value, language),
    since: describeSince(value.change.previousDate, drawDate, language),
  });
  return [sentence];
}

function describeNotAssessed(value: SummaryValue, language: Language): string[] {
  if (isAssessed(value.verdict)) return [];
  const reason = PHRASES[language].notAssessedReasons[value.verdict];
  return [`${getValueLabel(value, language)} (${formatResult(value, language)}): ${reason}`];
}

/** Every finding by group, with what it means and how it relates to the others. */
export function composeExplanatory(analysis: DrawAnalysis, language: Language): string {
  const phrases = PHRASES[language];
  const { values, groups, drawDate } = analysis;
  const hasCatalogueFindings = analysis.findings.some(({ labValueId }) => labValueId !== null);
  const changedValues = [
    ...values.filter(hasReturnedToRange),
    ...values.filter(hasShiftedWithinRange),
  ];

  return joinBlocks([
    formatSection(phrases.overviewHeading, [
      ...describeOverview(analysis, language),
      hasCatalogueFindings ? phrases.generalNote : '',
    ]),
    ...groups.map((group) => explainGroup(group, analysis, language)),
    formatSection(phrases.changesHeading, [
      formatItems(changedValues.flatMap((value) => describeChange(value, drawDate, language))),
    ]),
    formatSection(phrases.notAssessedHeading, [
      formatItems(values.flatMap((value) => describeNotAssessed(value, language))),
    ]),
    formatSection(phrases.measuresHeading, [
      formatItems(listMeasures(analysis, MAX_MEASURE_COUNT, language)),
    ]),
    formatSection(phrases.questionsHeading, [
      formatItems(listQuestions(analysis, MAX_QUESTION_COUNT, language)),
    ]),
  ]);
}
