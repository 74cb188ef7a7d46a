import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useConfirm } from '../design-system';
import { useI18n } from '../i18n';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useDiscardPrompt } from './useDiscardPrompt';
import { useErrorToast } from './useErrorToast';
import { useFormSubmit } from './useFormSubmit';
import { useSuccessToast } from './useSuccessToast';

interface RecordEditorOptions<Input extends FieldValues, Content, Stored> {
  form: UseFormReturn<Input, unknown, Content>;
  /** The record that the editor started from, or null for a new one. */
  original: Stored | null;
  /** Whether the account still has `original`. */
  isStored: boolean;
  /** Asks about valid content. A result of false cancels the save. */
  confirmContent?: (content: Content) => Promise<boolean>;
  saveRecord: (content: Content, original: Stored | null) => Promise<Stored>;
  deleteRecord: (record: Stored) => Promise<void>;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?: (record: Stored) => void;
  /** Leaves the screen after a delete. The default goes back. */
  onDeleted?: () => void;
}

interface DeleteTexts {
  title: string;
  message: string;
  successMessage: string;
}

interface RecordEditor {
  submitForm: () => void;
  /** True from the start of a save or delete until the screen has closed. */
  isWriting: boolean;
  /** Another device deleted the record during the edit. Saving then creates a new record. */
  isDeletedElsewhere: boolean;
  requestDeletion: (texts: DeleteTexts) => Promise<void>;
}

/** Saves or deletes the record of an editor screen and closes it, with a prompt before a discard. */
export function useRecordEditor<Input extends FieldValues, Content, Stored>({
  form,
  original,
  isStored,
  confirmContent,
  saveRecord,
  deleteRecord,
  onSaved,
  onDeleted,
}: RecordEditorOptions<Input, Content, Stored>): RecordEditor {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const showSuccess = useSuccessToast();
  const showError = useErrorToast();
  const { skipPrompt } = useDiscardPrompt(form.formState.isDirty);
  // It stays true after a write succeeds, so that a tap during the closing transition does nothing.
  const [isWriting, setIsWriting] = useState(false);

  async function runWrite<Outcome>(
    writeRecord: () => Promise<Outcome>,
    successMessage: string,
  ): Promise<Outcome> {
    setIsWriting(true);
    try {
      const outcome = await writeRecord();
      showSuccess(successMessage);
      skipPrompt();
      return outcome;
    } catch (error) {
      setIsWriting(false);
      throw error;
    }
  }

  const submitForm = useFormSubmit(form, async (content) => {
    if (isWriting || (confirmContent && !(await confirmContent(content)))) return;
    const storedOriginal = isStored ? original : null;
    const record = await runWrite(() => saveRecord(content, storedOriginal), t('common.saved'));
    if (onSaved) onSaved(record);
    else navigation.goBack();
  });

  async function requestDeletion({ successMessage, ...texts }: DeleteTexts): Promise<void> {
    const request = { ...texts, confirmLabel: t('common.delete'), isDestructive: true };
    if (original === null || isWriting || !(await requestConfirmation(request))) return;
    try {
      await runWrite(() => deleteRecord(original), successMessage);
      if (onDeleted) onDeleted();
      else navigation.goBack();
    } catch (error) {
      showError(error);
    }
  }

  return {
    submitForm,
    isWriting,
    isDeletedElsewhere: original !== null && !isStored && !isWriting,
    requestDeletion,
  };
}
