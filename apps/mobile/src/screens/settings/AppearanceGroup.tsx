import { themePreferenceSchema } from '@venula/domain';
import type { ReactNode } from 'react';
import { useErrorToast } from '../../components/useErrorToast';
import { useLanguagePicker } from '../../components/useLanguagePicker';
import { usePreferences } from '../../data';
import {
  Icon,
  ListGroup,
  ListRow,
  OptionPicker,
  SegmentedControl,
  View,
} from '../../design-system';
import { LANGUAGE_NAMES, useI18n } from '../../i18n';

export function AppearanceGroup(): ReactNode {
  const { t } = useI18n();
  const { language, theme, setTheme } = usePreferences();
  const languagePicker = useLanguagePicker();
  const showError = useErrorToast();

  return (
    <ListGroup>
      <OptionPicker {...languagePicker}>
        <ListRow
          icon="language-outline"
          title={languagePicker.label}
          value={LANGUAGE_NAMES[language]}
          trailing={<Icon name="chevron-forward" size={17} />}
        />
      </OptionPicker>
      <View py="3">
        <SegmentedControl
          label={t('settings.theme.label')}
          options={themePreferenceSchema.options.map((value) => ({
            value,
            label: t(`settings.theme.${value}`),
          }))}
          value={theme}
          onChange={(value) => void setTheme(value).catch(showError)}
        />
      </View>
    </ListGroup>
  );
}
