import type { ReactNode } from 'react';
import type { Option } from '../controls/option';

export interface OptionPickerProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** The closed control. Pressing it opens the platform's picker. */
  children: ReactNode;
}
