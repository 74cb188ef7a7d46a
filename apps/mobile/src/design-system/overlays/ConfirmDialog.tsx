import { use, type ReactNode } from 'react';
import { useI18n } from '../../i18n';
import { Button } from '../controls/Button';
import { Text } from '../primitives/Text';
import { Sheet } from './Sheet';
import { ConfirmStateContext } from './useConfirm';

export function ConfirmDialog(): ReactNode {
  const { t } = useI18n();
  const state = use(ConfirmStateContext);
  if (state === null) return null;

  const { request, isOpen, submitAnswer } = state;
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
