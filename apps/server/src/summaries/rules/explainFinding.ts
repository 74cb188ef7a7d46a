import { findLabValue } from '@venula/catalogue';
import { formatRange, type Language, type SummaryValue } from '@venula/domain';
import { getValueLabel } from '../summaryText.ts';
import { getTrend } from './deviation.ts';
import {
  describePosition,
  describePrevious,
  describeSubject,
  formatResult,
} from './valueWording.ts';
import { fillPhrase, fillSentence, joinSentences, PHRASES, type Phrase } from './wording.ts';

const SENTENCE_BOUNDARY = /(?<=\.) (?=\p{Lu})/u;

function describeResult(finding: SummaryValue, phrase: Phrase, language: Language): string {
  return fillSentence(phrase, {
    ...describeSubject([finding], language),
    label: getValueLabel(finding, language),
    result: formatResult(finding, language),
    position: describePosition(finding, language),
    bounds: finding.range === null ? '' : formatRange(finding.range, language),
  });
}

function selectHistoryPhrase(finding: SummaryValue, language: Language): string {
  const phrases = PHRASES[language];
  const previousVerdict = finding.change?.previousVerdict;
  if (previousVerdict === 'in_range') return phrases.wasInRange;
  if (previousVerdict !== finding.verdict) return phrases.wasOther;
  const trend = getTrend(finding);
  if (trend === 'stayed') return phrases.wasSimilar;
  return trend === 'approached' ? phrases.wasFarther : phrases.wasCloser;
}

/** The date is told once for consecutive findings that share it. */
function describeHistory(
  finding: SummaryValue,
  precedingFinding: SummaryValue | undefined,
  language: Language,
): string {
  if (finding.change === null) return '';
  const hasSameDate = precedingFinding?.change?.previousDate === finding.change.previousDate;
  const phrase = hasSameDate
    ? PHRASES[language].wasOnSameDate
    : selectHistoryPhrase(finding, language);
  return fillPhrase(phrase, describePrevious(finding.change, finding.unit, language));
}

function describeMeaning(finding: SummaryValue, isChild: boolean, language: Language): string {
  const labValue = findLabValue(finding.labValueId ?? '');
  if (labValue === null) return '';
  const [definition = ''] = labValue.descriptions[language].split(SENTENCE_BOUNDARY);
  // The catalogue's meanings name the causes found in adults, such as alcohol.
  if (isChild) return definition;
  const meaning = finding.verdict === 'low' ? labValue.lowMeaning : labValue.highMeaning;
  return joinSentences([definition, meaning[language]]);
}

/** Returns two paragraphs for each of `findings`: its numbers, and what they generally mean. */
export function explainFindings(
  findings: SummaryValue[],
  isChild: boolean,
  language: Language,
): string[] {
  const { firstResult, nextResult } = PHRASES[language];
  return findings.flatMap((finding, index) => [
    joinSentences([
      describeResult(finding, index % 2 === 0 ? firstResult : nextResult, language),
      describeHistory(finding, findings[index - 1], language),
    ]),
    describeMeaning(finding, isChild, language),
  ]);
}

/** Returns a list item with the numbers of one result and no explanation. */
export function listFinding(finding: SummaryValue, language: Language): string {
  const phrases = PHRASES[language];
  const clause = describeResult(finding, phrases.resultItem, language);
  if (finding.change === null) return clause;
  const previous = describePrevious(finding.change, finding.unit, language);
  return fillPhrase(phrases.previousSuffix, { ...previous, clause });
}
