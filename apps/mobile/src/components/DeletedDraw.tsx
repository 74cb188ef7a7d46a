import type { ReactNode } from 'react';
import { Button, EmptyState, StackScreen } from '../design-system';
import { useI18n } from '../i18n';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Replaces the screen of a draw that was deleted while it was open. */
export function DeletedDraw(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return (
    <StackScreen title={t('draws.defaultReason')}>
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title={t('draws.deleted.title')}
        message={t('draws.deleted.message')}
      >
        <Button
          label={t('draws.deleted.back')}
          variant="secondary"
          onPress={() => navigation.popTo('Tabs', { screen: 'Draws' })}
        />
      </EmptyState>
    </StackScreen>
  );
}
