import type { ReactNode } from 'react';
import { EmptyState, StackScreen } from '../../design-system';
import { useI18n } from '../../i18n';

export function UnknownLabValue(): ReactNode {
  const { t } = useI18n();
  return (
    <StackScreen title={t('common.tabs.Catalogue')}>
      <EmptyState
        icon="help-outline"
        tone="neutral"
        title={t('catalogue.unknown.title')}
        message={t('catalogue.unknown.message')}
      />
    </StackScreen>
  );
}
