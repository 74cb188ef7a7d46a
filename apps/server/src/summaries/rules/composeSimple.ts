import type { IsoDate, Language, SummaryValue } from '@venula/domain';
import { hasOwnRange } from '../summaryText.ts';
import { selectGroupTexts, type DrawAnalysis, type ValueGroup } from './analyzeDraw.ts';
import { describeFasting, describeInfluences, selectInfluences } from './circumstances.ts';
import { getMagnitude, getTrend, hasReturnedToRange } from './deviation.ts';
import { listMeasures, listQuestions } from './nextSteps.ts';
import { describeOverview } from './overview.ts';
import { PLAIN_MEANINGS } from './ruleData.ts';
import { describePosition, describeSince, describeSubject, quoteText } from './valueWording.ts';
import {
  fillPhrase,
  fillSentence,
  formatSection,
  joinBlocks,
  joinSentences,
  PHRASES,
} from './wording.ts';

const MAX_GROUP_COUNT = 3;
const MAX_FINDINGS_PER_GROUP = 2;
const MAX_INFLUENCE_COUNT = 2;
const MAX_RETURNED_COUNT = 4;
const MAX_MEASURE_COUNT = 2;

/** Findings with the same key can share a sentence. */
function getSentenceKey(finding: SummaryValue): string {
  const isFar = getMagnitude(finding) === 'far';
  const history = [getTrend(finding), finding.change?.previousDate];
  return [finding.verdict, hasOwnRange(finding), isFar, ...history].join();
}

/** "Ferritin and haemoglobin are below the range and have fallen since March 2024." */
function describeFindings(findings: SummaryValue[], drawDate: IsoDate, language: Language): string {
  const phrases = PHRASES[language];
  const leadingFinding =
    findings.find((finding) => getMagnitude(finding) !== 'slight') ?? findings[0];
  if (leadingFinding === undefined) return '';

  const { subject, count } = describeSubject(findings, language);
  const position = describePosition(leadingFinding, language);
  const clause = fillSentence(phrases.isAt, { subject, count, position });
  const trend = getTrend(leadingFinding);
  if (trend === null || leadingFinding.change === null) return `${clause}.`;
  const since = describeSince(leadingFinding.change.previousDate, drawDate, language);
  return `${fillPhrase(phrases[trend], { clause, count, since })}.`;
}

function describeGroup(group: ValueGroup, drawDate: IsoDate, language: Language): string {
  const sentenceFindings = [...Map.groupBy(group.findings, getSentenceKey).values()];
  const [meaning = group.purpose] = selectGroupTexts(PLAIN_MEANINGS, group, group.findings);
  return joinSentences([
    ...sentenceFindings.map((findings) => describeFindings(findings, drawDate, language)),
    meaning[language],
  ]);
}

function describeCircumstances(
  findings: SummaryValue[],
  { fasting, influences }: DrawAnalysis,
  language: Language,
): string {
  const leadingInfluences = findings.flatMap((finding) => selectInfluences(influences, [finding]));
  return joinSentences([
    fasting === 'yes' ? '' : describeFasting(findings, fasting, language),
    describeInfluences(leadingInfluences.slice(0, MAX_INFLUENCE_COUNT), language),
  ]);
}

/** A few plain sentences on the most important findings, without measurements. */
export function composeSimple(analysis: DrawAnalysis, language: Language): string {
  const phrases = PHRASES[language];
  const groups = analysis.groups
    .filter(({ findings }) => findings.length > 0)
    .slice(0, MAX_GROUP_COUNT)
    .map((group) => ({ ...group, findings: group.findings.slice(0, MAX_FINDINGS_PER_GROUP) }));
  const toldFindings = groups.flatMap(({ findings }) => findings);
  const omittedCount = analysis.findings.length - toldFindings.length;
  const returnedValues = analysis.values.filter(hasReturnedToRange);
  const returnedSubject = describeSubject(returnedValues.slice(0, MAX_RETURNED_COUNT), language);
  const questions = listQuestions(analysis, 1, language).map((question) =>
    fillPhrase(phrases.questionPrompt, { question: quoteText(question, language) }),
  );

  return joinBlocks([
    formatSection(phrases.standsOutHeading, [
      ...describeOverview(analysis, language),
      ...groups.map((group) => describeGroup(group, analysis.drawDate, language)),
      describeCircumstances(toldFindings, analysis, language),
      joinSentences([
        omittedCount > 0 ? fillPhrase(phrases.furtherFindings, { count: omittedCount }) : '',
        returnedValues.length > 0 ? fillSentence(phrases.returned, returnedSubject) : '',
      ]),
    ]),
    formatSection(phrases.measuresHeading, [
      joinSentences(listMeasures(analysis, MAX_MEASURE_COUNT, language)),
      ...questions,
    ]),
  ]);
}
