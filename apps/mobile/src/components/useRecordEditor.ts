import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useConfirm } from '../design-system';
import { useI18n } from '../i18n';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useDiscardPrompt } from './useDiscardPrompt';
import { useErrorToast } from './useErrorToast';
import { useFormSubmit, type FormSubmission } from './useFormSubmit';
import { useSuccessToast } from './useSuccessToast';

interface RecordEditorOptions<Input extends FieldValues, Content, Stored> {
  form: UseFormReturn<Input, unknown, Content>;
  /** The record that the editor started from, or null for a new one. */
  original: Stored | null;
  /** Whether the account still has `original`. */
  isStored: boolean;
  saveRecord: (content: Content, original: Stored | null) => Promise<unknown>;
  deleteRecord: (record: Stored) => Promise<void>;
  /** Leaves the screen after a delete. The default goes back. */
  onDeleted?: () => void;
}

interface DeleteTexts {
  title: string;
  message: string;
  successMessage: string;
}

interface RecordEditor {
  submission: FormSubmission;
  /** Another device deleted the record during the edit. Saving then creates a new record. */
  isDeletedElsewhere: boolean;
  confirmAndDelete: (texts: DeleteTexts) => Promise<void>;
}

/** Saves or deletes the record of an editor screen and closes it, with a prompt before a discard. */
export function useRecordEditor<Input extends FieldValues, Content, Stored>({
  form,
  original,
  isStored,
  saveRecord,
  deleteRecord,
  onDeleted,
}: RecordEditorOptions<Input, Content, Stored>): RecordEditor {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const showSuccess = useSuccessToast();
  const showError = useErrorToast();
  const { skipPrompt } = useDiscardPrompt(form.formState.isDirty);
  const [isDeleting, setIsDeleting] = useState(false);

  const submission = useFormSubmit(form, async (content) => {
    await saveRecord(content, isStored ? original : null);
    showSuccess(t('common.saved'));
    skipPrompt();
    navigation.goBack();
  });

  async function confirmAndDelete({ successMessage, ...texts }: DeleteTexts): Promise<void> {
    const request = { ...texts, confirmLabel: t('common.delete'), isDestructive: true };
    if (original === null || !(await requestConfirmation(request))) return;
    setIsDeleting(true);
    try {
      await deleteRecord(original);
    } catch (error) {
      setIsDeleting(false);
      showError(error);
      return;
    }
    showSuccess(successMessage);
    skipPrompt();
    if (onDeleted) onDeleted();
    else navigation.goBack();
  }

  const isDeletedElsewhere = original !== null && !isStored && !isDeleting;
  return { submission, isDeletedElsewhere, confirmAndDelete };
}
