import { languageSchema, type Language } from '@venula/domain';
import { usePreferences } from '../data';
import type { Option } from '../design-system';
import { LANGUAGE_NAMES, useI18n } from '../i18n';
import { useErrorToast } from './useErrorToast';

interface LanguagePickerProps {
  label: string;
  options: Option<Language>[];
  value: Language;
  onChange: (language: Language) => void;
}

/** Returns the props of a `SelectField` or an `OptionPicker` that changes the language at once. */
export function useLanguagePicker(): LanguagePickerProps {
  const { t } = useI18n();
  const { language, setLanguage } = usePreferences();
  const showError = useErrorToast();
  return {
    label: t('settings.language'),
    options: languageSchema.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
    value: language,
    onChange: (value) => void setLanguage(value).catch(showError),
  };
}
