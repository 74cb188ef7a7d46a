import type { ReactNode } from 'react';
import { IconButton, StackScreen } from '../../design-system';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useCatalogueContent } from './useCatalogueContent';

export function VisitorCatalogueScreen({ navigation }: ScreenProps<'VisitorCatalogue'>): ReactNode {
  const { t } = useI18n();
  const content = useCatalogueContent();
  return (
    <StackScreen
      title={t('common.tabs.Catalogue')}
      isTitleLarge
      isWide
      actions={
        <IconButton
          icon="language-outline"
          label={t('settings.visitorTitle')}
          onPress={() => navigation.navigate('Appearance')}
        />
      }
      {...content}
    />
  );
}
