import type { ReactNode } from 'react';
import { TabScreen } from '../../design-system';
import { useI18n } from '../../i18n';
import { AddCustomValueButton } from './AddCustomValueButton';
import { useCatalogueContent } from './useCatalogueContent';

export function CatalogueScreen(): ReactNode {
  const { t } = useI18n();
  const content = useCatalogueContent();
  return (
    <TabScreen
      title={t('common.tabs.Catalogue')}
      action={<AddCustomValueButton />}
      isWide
      {...content}
    />
  );
}
