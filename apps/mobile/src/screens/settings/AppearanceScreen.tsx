import type { ReactNode } from 'react';
import { StackScreen } from '../../design-system';
import { useI18n } from '../../i18n';

export function AppearanceScreen(): ReactNode {
  const { t } = useI18n();
  return <StackScreen title={t('common.appName')} />;
}
