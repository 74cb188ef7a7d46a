import {
  formatChange,
  formatNumber,
  formatRange,
  isAssessed,
  type ContextKind,
  type Language,
  type SummaryContextEntry,
  type SummaryValue,
} from '@venula/domain';
import { appendUnit, collapseWhitespace, getValueLabel, hasOwnRange } from '../summaryText.ts';
import { selectMealSensitiveFindings, type DrawAnalysis, type ValueGroup } from './analyzeDraw.ts';
import { hasReturnedToRange, isCritical } from './deviation.ts';
import { listQuestions } from './nextSteps.ts';
import { formatResult } from './valueWording.ts';
import {
  capitalizeText,
  fillPhrase,
  formatDate,
  formatItems,
  formatSection,
  joinBlocks,
  PHRASES,
} from './wording.ts';

const CONTEXT_KINDS: ContextKind[] = ['medication', 'condition', 'diet', 'activity', 'weight'];
const MAX_QUESTION_COUNT = 3;

/** Returns "Label: a; b", or nothing without `items`. */
function labelItems(label: string, items: string[], separator = ', '): string[] {
  if (items.length === 0) return [];
  return [`${capitalizeText(label)}: ${[...new Set(items)].join(separator)}`];
}

function labelValues(label: string, values: SummaryValue[], language: Language): string[] {
  return labelItems(
    label,
    values.map((value) => getValueLabel(value, language)),
  );
}

function describePatient(analysis: DrawAnalysis, language: Language): string {
  const phrases = PHRASES[language];
  const { sex, ageYears, drawDate, fasting } = analysis;
  const parts = [
    sex === null ? '' : phrases.sexes[sex],
    ageYears === null
      ? ''
      : fillPhrase(ageYears === 0 ? phrases.infantAge : phrases.age, { count: ageYears }),
    fillPhrase(phrases.drawnOn, { date: formatDate(drawDate, language, 'medium') }),
    phrases.fastingLabels[fasting],
  ];
  return `${capitalizeText(parts.filter(Boolean).join(', '))}.`;
}

function describeOverview(analysis: DrawAnalysis, language: Language): string[] {
  const phrases = PHRASES[language];
  const { counts, findings, values } = analysis;
  const lowFindings = findings.filter(({ verdict }) => verdict === 'low');
  const highFindings = findings.filter(({ verdict }) => verdict === 'high');
  return [
    describePatient(analysis, language),
    fillPhrase(phrases.clinicalCounts, { ...counts, outOfRange: findings.length }),
    formatItems([
      ...labelValues(phrases.criticalLabel, findings.filter(isCritical), language),
      ...labelValues(phrases.verdicts.low, lowFindings, language),
      ...labelValues(phrases.verdicts.high, highFindings, language),
      ...labelValues(phrases.returnedLabel, values.filter(hasReturnedToRange), language),
    ]),
  ];
}

function describeChange({ change, verdict }: SummaryValue, language: Language): string {
  const phrases = PHRASES[language];
  if (change === null) return '';
  const clause = fillPhrase(phrases.clinicalChange, {
    difference: formatChange(change.difference, language),
    previous: formatNumber(change.previousValue, language),
    date: formatDate(change.previousDate, language, 'medium'),
  });
  const { previousVerdict } = change;
  if (previousVerdict === verdict || !isAssessed(previousVerdict)) return clause;
  return fillPhrase(phrases.previousVerdict, {
    clause,
    verdict: phrases.verdicts[previousVerdict],
  });
}

function describeValue(value: SummaryValue, language: Language): string {
  const phrases = PHRASES[language];
  const { range, verdict } = value;
  const boundsPhrase = hasOwnRange(value) ? phrases.ownBounds : phrases.referenceBounds;
  const bounds = range && fillPhrase(boundsPhrase, { bounds: formatRange(range, language) });
  const result = `${getValueLabel(value, language)}: ${formatResult(value, language)}`;
  const judgedResult = verdict === 'in_range' ? result : `${result}, ${phrases.verdicts[verdict]}`;
  const details = [bounds, describeChange(value, language)].filter(Boolean).join('; ');
  return details === '' ? judgedResult : `${judgedResult} (${details})`;
}

function describeGroup({ title, values, findings }: ValueGroup, language: Language): string {
  const orderedValues = [...findings, ...values.filter((value) => !findings.includes(value))];
  const items = orderedValues.map((value) => describeValue(value, language));
  return formatSection(title[language], [formatItems(items)]);
}

function describeEntry(entry: SummaryContextEntry, language: Language): string {
  const { kind, text, weightKg, drugCode } = entry;
  if (kind === 'weight' && weightKg !== null) {
    return appendUnit(formatNumber(weightKg, language), 'kg');
  }
  return collapseWhitespace(drugCode === null ? text : `${text} (${drugCode})`);
}

function listContext({ context }: DrawAnalysis, language: Language): string[] {
  return CONTEXT_KINDS.flatMap((kind) => {
    const entries = context.filter((entry) => entry.kind === kind);
    const texts = entries.map((entry) => describeEntry(entry, language));
    return labelItems(PHRASES[language].contextKinds[kind], texts, '; ');
  });
}

function listInfluences(analysis: DrawAnalysis, language: Language): string[] {
  const { fasting, findings, influences, context } = analysis;
  const mealFindings = fasting === 'yes' ? [] : selectMealSensitiveFindings(findings);
  const entryItems = context.flatMap((entry) => {
    const entryInfluences = influences.filter(({ entries }) => entries.includes(entry));
    const values = entryInfluences.flatMap((influence) => influence.values);
    return labelValues(collapseWhitespace(entry.text), values, language);
  });
  return [
    ...labelValues(PHRASES[language].fastingLabels[fasting], mealFindings, language),
    ...entryItems,
  ];
}

/** Every result with its numbers, for a doctor. It explains nothing. */
export function composeClinical(analysis: DrawAnalysis, language: Language): string {
  const phrases = PHRASES[language];
  const hasFindings = analysis.findings.length > 0;
  const questions = hasFindings ? listQuestions(analysis, MAX_QUESTION_COUNT, language) : [];
  return joinBlocks([
    formatSection(phrases.overviewHeading, describeOverview(analysis, language)),
    formatSection(phrases.contextHeading, [formatItems(listContext(analysis, language))]),
    ...analysis.groups.map((group) => describeGroup(group, language)),
    formatSection(phrases.influencesHeading, [formatItems(listInfluences(analysis, language))]),
    formatSection(phrases.questionsHeading, [formatItems(questions)]),
  ]);
}
