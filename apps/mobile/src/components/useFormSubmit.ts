import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { getErrorCode, type ErrorCode } from '../data';
import { useErrorMessage } from './useErrorMessage';

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  /** The failure of the last submission, unless it belongs to a field. */
  errorMessage: string | undefined;
}

/**
 * Validates `form` and passes its values to `onSubmit`. A rejection keeps the input, and is shown
 * at the field that `fieldsByErrorCode` names or else returned as `errorMessage`.
 */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => Promise<void>,
  fieldsByErrorCode: Partial<Record<ErrorCode, Path<Input>>> = {},
): FormSubmission {
  const getErrorMessage = useErrorMessage();
  const { isSubmitting, errors } = form.formState;
  const isSubmittingRef = useRef(false);

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldName = fieldsByErrorCode[getErrorCode(error)] ?? 'root';
      form.setError(fieldName, { message: getErrorMessage(error) });
    }
  }

  function submitForm(): void {
    // The keyboard's return key stays active, and a second tap can precede the busy button's render.
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    void form
      .handleSubmit(submitValues)()
      .finally(() => {
        isSubmittingRef.current = false;
      });
  }

  return { submitForm, isSubmitting, errorMessage: errors.root?.message };
}
