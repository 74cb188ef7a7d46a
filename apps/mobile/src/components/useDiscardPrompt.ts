import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../design-system';
import { useI18n } from '../i18n';

interface DiscardPrompt {
  /** Call it after a save or a delete, before navigating away. */
  skipPrompt: () => void;
}

/** Asks before the screen closes while `hasChanges`, whether by button, swipe or Android back. */
export function useDiscardPrompt(
  hasChanges: boolean,
  texts?: { title: string; message: string },
): DiscardPrompt {
  const { t } = useI18n();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isSkippedRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
      ...texts,
    });
  }

  usePreventRemove(hasChanges, ({ data }) => {
    const answer = isSkippedRef.current ? Promise.resolve(true) : confirmDiscard();
    void answer.then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return {
    skipPrompt: () => {
      isSkippedRef.current = true;
    },
  };
}
