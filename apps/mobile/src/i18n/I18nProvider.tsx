import type { IsoDate, Language } from '@venula/domain';
import { createContext, use, type ReactNode } from 'react';
import { formatDate, type DateStyle } from './formatDate';
import { createTranslate, type Translate } from './translate';

export interface Localization {
  language: Language;
  t: Translate;
  formatDate: (date: IsoDate, style?: DateStyle) => string;
}

function createLocalization(language: Language): Localization {
  return {
    language,
    t: createTranslate(language),
    formatDate: (date, style = 'long') => formatDate(date, style, language),
  };
}

const LOCALIZATIONS = {
  de: createLocalization('de'),
  en: createLocalization('en'),
  es: createLocalization('es'),
};

const LanguageContext = createContext<Language>('en');

export function I18nProvider({
  language,
  children,
}: {
  language: Language;
  children: ReactNode;
}): ReactNode {
  return <LanguageContext value={language}>{children}</LanguageContext>;
}

export function useI18n(): Localization {
  return LOCALIZATIONS[use(LanguageContext)];
}
