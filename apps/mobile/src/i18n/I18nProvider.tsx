import type { Language } from '@venula/domain';
import { createContext, use, type ReactNode } from 'react';
import { createLocalization, type Localization } from './localization';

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
