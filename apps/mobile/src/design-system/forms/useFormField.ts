import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useI18n } from '../../i18n';
import { translateErrorCode } from './validationMessages';

export interface FormFieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FormField<Value> extends Pick<ControllerRenderProps, 'ref' | 'onBlur'> {
  value: Value;
  onChange: (value: Value) => void;
  /** In the user's language. */
  error: string | undefined;
}

/** Connects a control whose value has the type `Value` to the form field `name`. */
export function useFormField<Value, Values extends FieldValues, Output>({
  control,
  name,
}: FormFieldBinding<Values, Output>): FormField<Value> {
  const { t } = useI18n();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const message = fieldState.error?.message;
  return {
    ref,
    value,
    onChange,
    onBlur,
    error: message === undefined ? undefined : translateErrorCode(message, t),
  };
}
