import type { IsoDate, Language } from '@venula/domain';
import { de } from './phrases/de.ts';
import { en } from './phrases/en.ts';
import { es } from './phrases/es.ts';

export const PHRASES: Record<Language, typeof en> = { de, en, es };

const LOCALES: Record<Language, string> = { de: 'de-DE', en: 'en-GB', es: 'es-ES' };

const DATE_FORMATS = {
  long: { dateStyle: 'long' },
  medium: { dateStyle: 'medium' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** A text with `{placeholders}`, or its forms by the parameter `count`. */
export type Phrase = string | { one: string; two?: string; other: string };

function selectForm(phrase: Phrase, count: unknown): string {
  if (typeof phrase === 'string') return phrase;
  if (count === 1) return phrase.one;
  return count === 2 ? (phrase.two ?? phrase.other) : phrase.other;
}

/** Fills the placeholders in one pass, so that braces in a user's text stay as they are. */
export function fillPhrase(phrase: Phrase, parameters: Record<string, string | number>): string {
  return selectForm(phrase, parameters.count).replace(/\{(\w+)\}/g, (_match, name: string) => {
    const parameter = parameters[name];
    if (parameter === undefined) throw new TypeError(`parameters must include ${name}`);
    return String(parameter);
  });
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function fillSentence(phrase: Phrase, parameters: Record<string, string | number>): string {
  return capitalizeText(fillPhrase(phrase, parameters));
}

export function formatList(items: string[], language: Language): string {
  return new Intl.ListFormat(LOCALES[language]).format(items);
}

export function formatDate(
  date: IsoDate,
  language: Language,
  format: keyof typeof DATE_FORMATS,
): string {
  const options = { ...DATE_FORMATS[format], timeZone: 'UTC' };
  return new Date(date).toLocaleDateString(LOCALES[language], options);
}

export function joinSentences(sentences: string[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function formatItems(items: string[]): string {
  return items.map((item) => `- ${item}`).join('\n');
}

export function joinBlocks(blocks: string[]): string {
  return blocks.filter(Boolean).join('\n\n');
}

/** A section without content is omitted with its heading. */
export function formatSection(heading: string, blocks: string[]): string {
  const content = joinBlocks(blocks);
  return content && `## ${heading}\n\n${content}`;
}
