import type { Language } from '@venula/domain';
import { aboutTranslations } from './translations/about';
import { addResultsTranslations } from './translations/addResults';
import { authTranslations } from './translations/auth';
import { catalogueTranslations } from './translations/catalogue';
import { commonTranslations } from './translations/common';
import { consentTranslations } from './translations/consent';
import { contextTranslations } from './translations/context';
import { dashboardTranslations } from './translations/dashboard';
import { drawsTranslations } from './translations/draws';
import { editorTranslations } from './translations/editor';
import { importTranslations } from './translations/import';
import { previousAppTranslations } from './translations/previousApp';
import { privacyTranslations } from './translations/privacy';
import { resultTranslations } from './translations/result';
import { reviewTranslations } from './translations/review';
import { reviewLineTranslations } from './translations/reviewLine';
import { settingsTranslations } from './translations/settings';
import { summaryTranslations } from './translations/summary';
import { syncTranslations } from './translations/sync';
import { trendTranslations } from './translations/trend';
import { errorTranslations } from './translations/errors';
import { validationTranslations } from './translations/validation';

const FEATURES = {
  about: aboutTranslations,
  addResults: addResultsTranslations,
  auth: authTranslations,
  catalogue: catalogueTranslations,
  common: commonTranslations,
  consent: consentTranslations,
  context: contextTranslations,
  dashboard: dashboardTranslations,
  draws: drawsTranslations,
  editor: editorTranslations,
  import: importTranslations,
  previousApp: previousAppTranslations,
  privacy: privacyTranslations,
  result: resultTranslations,
  review: reviewTranslations,
  reviewLine: reviewLineTranslations,
  settings: settingsTranslations,
  summary: summaryTranslations,
  sync: syncTranslations,
  trend: trendTranslations,
  errors: errorTranslations,
  validation: validationTranslations,
};

export type EnglishMessages = { [Name in keyof typeof FEATURES]: (typeof FEATURES)[Name]['en'] };

function collectMessages(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(FEATURES).map(([name, translations]) => [name, translations[language]]),
  );
}

export const messagesByLanguage = {
  de: collectMessages('de'),
  en: collectMessages('en'),
  es: collectMessages('es'),
};
