import type { ReactNode } from 'react';
import { TabScreen } from '../../design-system';
import { useI18n } from '../../i18n';

export function SettingsScreen(): ReactNode {
  const { t } = useI18n();
  return <TabScreen title={t('common.tabs.Settings')} />;
}
