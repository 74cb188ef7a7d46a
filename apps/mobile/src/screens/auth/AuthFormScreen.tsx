import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { SubmitButton } from '../../components/SubmitButton';
import { StackScreen } from '../../design-system';

interface AuthFormScreenProps<Input extends FieldValues, Output> {
  title: string;
  subtitle: string;
  actions?: ReactNode;
  submitLabel: string;
  control: Control<Input, unknown, Output>;
  onSubmit: () => void;
  children: ReactNode;
}

/** The scaffold of the account forms: a large title on the gradient, and a submit button below. */
export function AuthFormScreen<Input extends FieldValues, Output>({
  submitLabel,
  control,
  onSubmit,
  ...screenProps
}: AuthFormScreenProps<Input, Output>): ReactNode {
  return (
    <StackScreen
      {...screenProps}
      isTitleLarge
      hasGradient
      footer={<SubmitButton label={submitLabel} control={control} onPress={onSubmit} />}
    />
  );
}
