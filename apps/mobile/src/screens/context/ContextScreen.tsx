import type { ReactNode } from 'react';
import { TabScreen } from '../../design-system';
import { useI18n } from '../../i18n';

export function ContextScreen(): ReactNode {
  const { t } = useI18n();
  return <TabScreen title={t('common.tabs.Context')} />;
}
