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

  const confirmProps = { label: request.confirmLabel, onPress: () => submitAnswer(true) };
  const cancelProps = {
    label: request.cancelLabel ?? t('common.cancel'),
    onPress: () => submitAnswer(false),
  };
  const footer = request.isCancelPreferred ? (
    <>
      <Button {...cancelProps} variant="primary" />
      <Button {...confirmProps} variant="plain" />
    </>
  ) : (
    <>
      <Button {...confirmProps} variant={request.isDestructive ? 'destructive' : 'primary'} />
      <Button {...cancelProps} variant="plain" />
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
