import { useRef } from 'react';
import { useErrorToast } from './useErrorToast';
import { useSuccessToast } from './useSuccessToast';

type RunSave = (saveEdit: () => Promise<unknown>, successMessage: string) => Promise<void>;

/** Returns a function that runs an edit without a form and shows its outcome. It never rejects. */
export function useSaveAction(): RunSave {
  const showSuccess = useSuccessToast();
  const showError = useErrorToast();
  const isSavingRef = useRef(false);

  return async (saveEdit, successMessage) => {
    // A second tap would start from the revision that the first one replaces, and conflict with it.
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      await saveEdit();
      showSuccess(successMessage);
    } catch (error) {
      showError(error);
    } finally {
      isSavingRef.current = false;
    }
  };
}
