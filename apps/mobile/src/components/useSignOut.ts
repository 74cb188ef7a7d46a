import { useAuthActions, useSyncStatus } from '../data';
import { useConfirm } from '../design-system';
import { useI18n } from '../i18n';
import { useErrorToast } from './useErrorToast';

/** Returns a function that signs out after a confirmation, which counts the edits that are lost. */
export function useSignOut(): () => void {
  const { t } = useI18n();
  const { signOut } = useAuthActions();
  const { pendingCount, rejectedEdits } = useSyncStatus();
  const requestConfirmation = useConfirm();
  const showError = useErrorToast();

  async function confirmSignOut(): Promise<void> {
    const count = pendingCount + rejectedEdits.length;
    const warning = {
      message: t('settings.signOut.pendingMessage', { count }),
      confirmLabel: t('settings.signOut.discard'),
      isDestructive: true,
    };
    const question = { message: t('settings.signOut.message'), confirmLabel: t('common.signOut') };
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      ...(count > 0 ? warning : question),
    });
    if (isConfirmed) await signOut();
  }

  return () => void confirmSignOut().catch(showError);
}
