import type { ReactNode } from 'react';
import { StackScreen } from '../../design-system';
import { useI18n } from '../../i18n';
import { AppearanceGroup } from './AppearanceGroup';
import { InformationGroup } from './InformationGroup';

/** The settings that a visitor has. */
export function AppearanceScreen(): ReactNode {
  const { t } = useI18n();
  return (
    <StackScreen title={t('settings.visitorTitle')} isTitleLarge>
      <AppearanceGroup />
      <InformationGroup />
    </StackScreen>
  );
}
