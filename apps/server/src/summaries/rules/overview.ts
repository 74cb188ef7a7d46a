import type { Language, VerdictCounts } from '@venula/domain';
import { hasOwnRange } from '../summaryText.ts';
import type { DrawAnalysis } from './analyzeDraw.ts';
import { isCritical } from './deviation.ts';
import { describeSubject } from './valueWording.ts';
import {
  capitalizeText,
  fillPhrase,
  fillSentence,
  formatList,
  joinSentences,
  PHRASES,
} from './wording.ts';

function describeCounts(counts: VerdictCounts, language: Language): string {
  const phrases = PHRASES[language];
  const outOfRangeCount = counts.low + counts.high;
  const count = counts.inRange + outOfRangeCount + counts.notAssessed;
  if (count === counts.inRange) {
    return joinSentences([fillPhrase(phrases.allInRange, { count }), phrases.inRangeCaveat]);
  }
  if (count === outOfRangeCount) return fillPhrase(phrases.allOutOfRange, { count });
  if (count === counts.notAssessed) return fillPhrase(phrases.noneAssessed, { count });

  const parts = [
    { phrase: phrases.inRangeCount, count: counts.inRange },
    { phrase: phrases.outOfRangeCount, count: outOfRangeCount },
    { phrase: phrases.notAssessedCount, count: counts.notAssessed },
  ]
    .filter((part) => part.count > 0)
    .map((part) => fillPhrase(part.phrase, { count: part.count }));
  const partsText = formatList(parts, language);
  // German capitalises a full sentence after a colon.
  return fillPhrase(phrases.mixedCounts, {
    count,
    parts: language === 'de' ? capitalizeText(partsText) : partsText,
  });
}

function describeOwnRanges({ values }: DrawAnalysis, language: Language): string {
  const ownValues = values.filter((value) => value.verdict === 'in_range' && hasOwnRange(value));
  if (ownValues.length === 0) return '';
  return fillSentence(PHRASES[language].inOwnRange, describeSubject(ownValues, language));
}

function describeCriticalFindings({ findings }: DrawAnalysis, language: Language): string {
  const criticalFindings = findings.filter(isCritical);
  if (criticalFindings.length === 0) return '';
  return fillSentence(PHRASES[language].critical, describeSubject(criticalFindings, language));
}

/** Returns the opening paragraphs of the simple and the explanatory depth. */
export function describeOverview(analysis: DrawAnalysis, language: Language): string[] {
  const phrases = PHRASES[language];
  return [
    joinSentences([
      describeCounts(analysis.counts, language),
      analysis.counts.notAssessed > 0 ? phrases.notAssessedCaveat : '',
      describeOwnRanges(analysis, language),
      analysis.isChild ? phrases.childNote : '',
    ]),
    describeCriticalFindings(analysis, language),
  ];
}
