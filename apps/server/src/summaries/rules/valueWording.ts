import {
  formatNumber,
  formatQuantity,
  type IsoDate,
  type Language,
  type SummaryChange,
  type SummaryValue,
} from '@venula/domain';
import { appendUnit, collapseWhitespace, getValueLabel, hasOwnRange } from '../summaryText.ts';
import { getMagnitude } from './deviation.ts';
import { SUBJECTS } from './ruleData.ts';
import { fillPhrase, formatDate, formatList, PHRASES } from './wording.ts';

export function quoteText(text: string, language: Language): string {
  return fillPhrase(PHRASES[language].quotation, { text: collapseWhitespace(text) });
}

function getSubject(value: SummaryValue, language: Language): { name: string; isPlural: boolean } {
  const subject = SUBJECTS[value.labValueId ?? ''];
  if (subject !== undefined) return { name: subject[language], isPlural: subject.isPlural };
  const text = quoteText(getValueLabel(value, language), language);
  return { name: fillPhrase(PHRASES[language].customSubject, { text }), isPlural: false };
}

/** Names `values` as the subject of a sentence. `count` selects the form of its verb. */
export function describeSubject(
  values: SummaryValue[],
  language: Language,
): { subject: string; count: number } {
  const subjects = values.map((value) => getSubject(value, language));
  const names = [...new Set(subjects.map(({ name }) => name))];
  const isPlural = names.length > 1 || subjects.some((subject) => subject.isPlural);
  return { subject: formatList(names, language), count: isPlural ? 2 : 1 };
}

/** Words where a result lies that is out of range: "slightly above the range you set yourself". */
export function describePosition(value: SummaryValue, language: Language): string {
  const phrases = PHRASES[language];
  const positions = value.verdict === 'low' ? phrases.low : phrases.high;
  const range = hasOwnRange(value) ? phrases.ownRange : phrases.catalogueRange;
  return fillPhrase(positions[getMagnitude(value)], { range });
}

/** Names the month, or the day if the month is that of the draw. */
export function describeSince(date: IsoDate, drawDate: IsoDate, language: Language): string {
  const phrases = PHRASES[language];
  const month = formatDate(date, language, 'month');
  return month === formatDate(drawDate, language, 'month')
    ? fillPhrase(phrases.sinceDate, { date: formatDate(date, language, 'long') })
    : fillPhrase(phrases.sinceMonth, { date: month });
}

export function formatResult(value: SummaryValue, language: Language): string {
  return appendUnit(formatQuantity(value, language), value.unit);
}

export function describePrevious(
  change: SummaryChange,
  unit: string,
  language: Language,
): { previous: string; date: string } {
  return {
    previous: appendUnit(formatNumber(change.previousValue, language), unit),
    date: formatDate(change.previousDate, language, 'long'),
  };
}
