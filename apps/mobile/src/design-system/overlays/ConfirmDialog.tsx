import type { ReactNode } from 'react';
import { useI18n } from '../../i18n';
import { Button } from '../controls/Button';
import { Text } from '../primitives/Text';
import { Sheet } from './Sheet';
import type { ConfirmState } from './useConfirm';

export function ConfirmDialog({ state }: { state: ConfirmState }): ReactNode {
  const { t } = useI18n();
  const { request, isOpen, submitAnswer } = state;
  if (request === null) return null;

  const footer = (
    <>
      <Button
        label={request.confirmLabel}
        variant={request.isDestructive ? 'destructive' : 'primary'}
        onPress={() => submitAnswer(true)}
      />
      <Button
        label={request.cancelLabel ?? t('common.cancel')}
        variant="plain"
        onPress={() => submitAnswer(false)}
      />
    </>
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => submitAnswer(false)}
      title={request.title}
      footer={footer}
    >
      <Text color="textSecondary">{request.message}</Text>
    </Sheet>
  );
}
