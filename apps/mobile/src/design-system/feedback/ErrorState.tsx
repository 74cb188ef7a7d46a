import type { ReactNode } from 'react';
import { useI18n } from '../../i18n';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
  /** Further buttons, beneath the retry button. */
  children?: ReactNode;
}

export function ErrorState({ title, message, onRetry, children }: ErrorStateProps): ReactNode {
  const { t } = useI18n();
  return (
    <EmptyState icon="alert-circle-outline" tone="warning" title={title} message={message}>
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
