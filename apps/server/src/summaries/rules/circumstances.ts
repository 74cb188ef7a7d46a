import type { Fasting, Language, SummaryValue } from '@venula/domain';
import { selectMealSensitiveFindings } from './analyzeDraw.ts';
import type { ContextInfluence } from './findInfluences.ts';
import { describeSubject, quoteText } from './valueWording.ts';
import { fillPhrase, fillSentence, formatList, joinSentences, PHRASES } from './wording.ts';

/** Returns an empty text unless a meal could explain one of `values`. */
export function describeFasting(
  values: SummaryValue[],
  fasting: Fasting,
  language: Language,
): string {
  const phrases = PHRASES[language];
  const findings = selectMealSensitiveFindings(values);
  if (findings.length === 0) return '';
  if (fasting === 'yes') return phrases.wasFasting;
  const phrase = fasting === 'no' ? phrases.wasNotFasting : phrases.fastingUnknown;
  return fillSentence(phrase, describeSubject(findings, language));
}

/** Selects the `influences` whose most important value is one of `values`, so none is told twice. */
export function selectInfluences(
  influences: ContextInfluence[],
  values: SummaryValue[],
): ContextInfluence[] {
  return influences.filter((influence) => values.some((value) => value === influence.values[0]));
}

/** Quotes the user's entries, each followed by what is generally known about its effect. */
export function describeInfluences(influences: ContextInfluence[], language: Language): string {
  const { firstContext, nextContext } = PHRASES[language];
  const influencesByEntries = Map.groupBy(influences, ({ entries }) => {
    const quotations = new Set(entries.map(({ text }) => quoteText(text, language)));
    return formatList([...quotations], language);
  });
  const sentences = [...influencesByEntries].flatMap(([entries, entryInfluences], index) => [
    fillPhrase(index === 0 ? firstContext : nextContext, { entries }),
    ...entryInfluences.map(({ text }) => text[language]),
  ]);
  return joinSentences(sentences);
}
