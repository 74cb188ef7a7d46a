import { findLabValue } from '@venula/catalogue';
import { formatRange, type Language, type SummaryValue } from '@venula/domain';
import { getTrend } from './deviation.ts';
import {
  describePosition,
  describePrevious,
  describeSubject,
  formatResult,
} from './valueWording.ts';
import { fillPhrase, fillSentence, joinSentences, PHRASES, type Phrase } from './wording.ts';

/** Ends at a full stop before a capital, unless it follows a single letter as in "z. B.". */
const SENTENCE_BOUNDARY = /(?<=\.)(?<!\s\p{Ll}\.|\bz\. B\.)\s+(?=\p{Lu})/u;

function describeResult(finding: SummaryValue, phrase: Phrase, language: Language): string {
  return fillSentence(phrase, {
    ...describeSubject([finding], language),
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

function describeHistory(finding: SummaryValue, language: Language): string {
  if (finding.change === null) return '';
  const previous = describePrevious(finding.change, finding.unit, language);
  return fillPhrase(selectHistoryPhrase(finding, language), previous);
}

function describeMeaning({ labValueId, verdict }: SummaryValue, language: Language): string {
  const labValue = findLabValue(labValueId ?? '');
  if (labValue === null) return '';
  const [definition = ''] = labValue.descriptions[language].split(SENTENCE_BOUNDARY);
  const meaning = verdict === 'low' ? labValue.lowMeaning : labValue.highMeaning;
  return joinSentences([definition, meaning[language]]);
}

/** Returns a paragraph on one result. Its `index` in the group varies the opening. */
export function explainFinding(finding: SummaryValue, index: number, language: Language): string {
  const { firstResult, nextResult } = PHRASES[language];
  return joinSentences([
    describeResult(finding, index % 2 === 0 ? firstResult : nextResult, language),
    describeHistory(finding, language),
    describeMeaning(finding, language),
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
