import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { getErrorCode, type ErrorCode } from '../data';
import { useErrorMessage } from './useErrorMessage';

/**
 * Returns a function that validates `form` and passes its values to `onSubmit`. A rejection keeps
 * the input, and becomes the error of the field that `fieldsByErrorCode` names, or else of `root`.
 */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => Promise<void>,
  fieldsByErrorCode: Partial<Record<ErrorCode, Path<Input>>> = {},
): () => void {
  const getErrorMessage = useErrorMessage();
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

  return submitForm;
}
