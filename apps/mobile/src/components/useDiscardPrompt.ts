import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../design-system';
import { useI18n } from '../i18n';

interface DiscardPrompt {
  /** Call it after a save or a delete, before navigating away. */
  skipPrompt: () => void;
}

interface DiscardTexts {
  title: string;
  message: string;
}

/** Returns a function that asks whether to discard the input, for a form in a sheet. */
export function useDiscardConfirmation(texts?: DiscardTexts): () => Promise<boolean> {
  const { t } = useI18n();
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
      ...texts,
    });
}

/** Asks before the screen closes while `hasChanges`, whether by button, swipe or Android back. */
export function useDiscardPrompt(hasChanges: boolean, texts?: DiscardTexts): DiscardPrompt {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation(texts);
  const isSkippedRef = useRef(false);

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
