import type { Draw } from '@venula/domain';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useDiscardPrompt } from '../../components/useDiscardPrompt';
import { useErrorMessage } from '../../components/useErrorMessage';
import { useDrawActions, useSnapshot } from '../../data';
import { useConfirm, useToast } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../ports/ServicesProvider';
import type { DrawForm, DrawFormValues } from './drawForm';
import { useDoubtPrompt } from './useDoubtPrompt';
import { readEntry } from './valueEntry';

interface DrawSave {
  submitForm: () => Promise<void>;
  confirmAndDelete: () => Promise<void>;
  /** Stays true after a write succeeds, so that a tap during the closing transition does nothing. */
  isBusy: boolean;
  /** Another device deleted the draw while it was being edited. */
  isDeletedElsewhere: boolean;
  errorMessage: string | null;
}

/** `original` is the draw that the editor started from, or null for a new one. */
export function useDrawSave(
  form: DrawForm,
  original: Draw | null,
  focusEntry: (index: number) => void,
): DrawSave {
  const { t, formatDate } = useI18n();
  const navigation = useAppNavigation();
  const { device } = useServices();
  const { saveDraw, deleteDraw } = useDrawActions();
  const storedDraw = useSnapshot().draws.find(({ id }) => id === original?.id);
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirm();
  const confirmDoubts = useDoubtPrompt(focusEntry);
  const showToast = useToast();
  const { isDirty, isSubmitting } = form.formState;
  const { skipPrompt } = useDiscardPrompt(isDirty);
  const [isWriting, setIsWriting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runWrite(writeAndClose: () => Promise<void>): Promise<void> {
    setIsWriting(true);
    setErrorMessage(null);
    try {
      await writeAndClose();
      device.playHaptic('success');
    } catch (error) {
      device.playHaptic('error');
      setErrorMessage(getErrorMessage(error));
      setIsWriting(false);
    }
  }

  async function saveAndClose({ entries, ...fields }: DrawFormValues): Promise<void> {
    const results = entries.map(readEntry).filter((result) => result !== null);
    const content = { ...fields, source: original?.source ?? 'manual', results };
    if (storedDraw) {
      await saveDraw(content, original);
      skipPrompt();
      navigation.goBack();
    } else {
      const newResults = results.map((result) => ({ ...result, id: createUuid() }));
      const draw = await saveDraw({ ...content, results: newResults }, null);
      skipPrompt();
      if (original === null) navigation.replace('DrawDetail', { drawId: draw.id });
      else navigation.popTo('DrawDetail', { drawId: draw.id });
    }
  }

  async function submitValues(values: DrawFormValues): Promise<void> {
    if (storedDraw && !isDirty) return navigation.goBack();
    if (await confirmDoubts(values.entries)) await runWrite(() => saveAndClose(values));
  }

  async function confirmAndDelete(): Promise<void> {
    if (original === null) return;
    const isConfirmed = await requestConfirmation({
      title: t('editor.delete.title'),
      message: t('editor.delete.message', {
        date: formatDate(original.date, 'long'),
        values: t('common.valueCount', { count: original.results.length }),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runWrite(async () => {
      await deleteDraw(original);
      skipPrompt();
      navigation.popTo('Tabs');
      showToast(t('editor.delete.done'), 'success');
    });
  }

  return {
    submitForm: form.handleSubmit(submitValues, () => showToast(t('editor.invalid'), 'error')),
    confirmAndDelete,
    isBusy: isSubmitting || isWriting,
    isDeletedElsewhere: original !== null && storedDraw === undefined && !isWriting,
    errorMessage,
  };
}
