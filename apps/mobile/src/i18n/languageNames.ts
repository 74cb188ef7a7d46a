import type { Language } from '@venula/domain';

/** Each language in its own words, so that a user finds theirs in any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
};
