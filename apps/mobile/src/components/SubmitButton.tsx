import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Banner, Button } from '../design-system';

interface SubmitButtonProps<Input extends FieldValues, Output> {
  label: string;
  control: Control<Input, unknown, Output>;
  onPress: () => void;
  variant?: 'primary' | 'destructive';
  /** Keeps the button busy outside a submission. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

/**
 * For a screen's footer, where the keyboard cannot cover the error above the button. It subscribes
 * to the form itself, so that a submission does not render the whole screen.
 */
export function SubmitButton<Input extends FieldValues, Output>({
  control,
  isBusy = false,
  ...buttonProps
}: SubmitButtonProps<Input, Output>): ReactNode {
  const { isSubmitting, errors } = useFormState({ control });
  const errorMessage = errors.root?.message;
  return (
    <>
      {errorMessage !== undefined && <Banner variant="error" message={errorMessage} />}
      <Button {...buttonProps} isBusy={isBusy || isSubmitting} />
    </>
  );
}
