import type { IsoDate } from '@venula/domain';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DateField, type DateFieldProps } from '../fields/DateField';
import { NumberField, type NumberFieldProps } from '../fields/NumberField';
import { SelectField, type SelectFieldProps } from '../fields/SelectField';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { useFormField, type FormFieldBinding } from './useFormField';

/** The props of a field, with a form binding in place of those that the form supplies. */
type BoundProps<Props, Values extends FieldValues, Output> = FormFieldBinding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'onClear' | 'error' | 'ref'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>): ReactNode {
  const { onChange, ...field } = useFormField<string, Values, Output>({ control, name });
  return <TextField {...props} {...field} onChangeText={onChange} />;
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<NumberFieldProps, Values, Output>): ReactNode {
  const { onChange, ...field } = useFormField<string, Values, Output>({ control, name });
  return <NumberField {...props} {...field} onChangeText={onChange} />;
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SelectFieldProps<string>, Values, Output>): ReactNode {
  const { value, onChange, error } = useFormField<string | undefined, Values, Output>({
    control,
    name,
  });
  return <SelectField {...props} value={value ?? null} onChange={onChange} error={error} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  isOptional = false,
  ...props
}: BoundProps<DateFieldProps, Values, Output> & { isOptional?: boolean }): ReactNode {
  const { value, onChange, error } = useFormField<IsoDate | null | undefined, Values, Output>({
    control,
    name,
  });
  return (
    <DateField
      {...props}
      value={value ?? null}
      onChange={onChange}
      onClear={isOptional ? () => onChange(null) : undefined}
      error={error}
    />
  );
}
