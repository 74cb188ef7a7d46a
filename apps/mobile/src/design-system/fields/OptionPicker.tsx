import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { DialogPicker } from './DialogPicker';
import type { OptionPickerProps } from './optionPickerProps';
import { WheelPicker } from './WheelPicker';

export function OptionPicker<Value extends string>(props: OptionPickerProps<Value>): ReactNode {
  return Platform.OS === 'ios' ? <WheelPicker {...props} /> : <DialogPicker {...props} />;
}
