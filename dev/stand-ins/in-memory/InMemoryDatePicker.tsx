import type { DatePickerProps } from '@venula/mobile/ports';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

/** A test picks a date by changing the text of the input that carries the field's label. */
export function InMemoryDatePicker(props: DatePickerProps): ReactNode {
  const { children, value, onChange, minDate, maxDate, labels } = props;

  function pickDate(date: string): void {
    if (date >= (minDate ?? date) && date <= (maxDate ?? date)) onChange(date);
  }

  return (
    <View>
      {children}
      <TextInput aria-label={labels.field} value={value ?? ''} onChangeText={pickDate} />
    </View>
  );
}
