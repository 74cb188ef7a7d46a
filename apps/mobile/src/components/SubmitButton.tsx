import type { ReactNode } from 'react';
import { Banner, Button } from '../design-system';
import type { FormSubmission } from './useFormSubmit';

interface SubmitButtonProps {
  label: string;
  submission: FormSubmission;
  variant?: 'primary' | 'destructive';
  isDisabled?: boolean;
}

/** For a screen's footer, where the keyboard cannot cover the error above the button. */
export function SubmitButton({ submission, ...buttonProps }: SubmitButtonProps): ReactNode {
  const { submitForm, isSubmitting, errorMessage } = submission;
  return (
    <>
      {errorMessage !== undefined && <Banner variant="error" message={errorMessage} />}
      <Button {...buttonProps} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}
