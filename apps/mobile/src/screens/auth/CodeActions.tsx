import { useState, type ReactNode } from 'react';
import { useErrorToast } from '../../components/useErrorToast';
import { Button, useToast, YStack } from '../../design-system';
import { useI18n } from '../../i18n';

interface CodeActionsProps {
  onResend: () => Promise<void>;
  /** Shown once `onResend` has resolved. */
  resentMessage: string;
  onChangeAddress: () => void;
}

/** The options of a user whose code did not arrive. */
export function CodeActions({
  onResend,
  resentMessage,
  onChangeAddress,
}: CodeActionsProps): ReactNode {
  const { t } = useI18n();
  const showToast = useToast();
  const showError = useErrorToast();
  const [isResending, setIsResending] = useState(false);

  function resendCode(): void {
    setIsResending(true);
    void onResend()
      .then(() => showToast(resentMessage, 'success'), showError)
      .finally(() => setIsResending(false));
  }

  return (
    <YStack>
      <Button
        label={t('auth.resendCode')}
        variant="plain"
        isCompact
        isBusy={isResending}
        onPress={resendCode}
      />
      <Button label={t('auth.changeAddress')} variant="plain" isCompact onPress={onChangeAddress} />
    </YStack>
  );
}
