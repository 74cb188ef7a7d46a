import type { IsoDate, Language } from '@venula/domain';
import type { ComponentType, ReactNode } from 'react';

export interface DatePickerProps {
  /** The closed field, as the design system draws it. Pressing it opens the picker. */
  children: ReactNode;
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  /** Where the picker opens while `value` is null. The default is today. */
  initialDate?: IsoDate;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  /** Wheels reach a distant year, such as a birth year, faster than the default calendar. */
  variant?: 'calendar' | 'wheels';
  language: Language;
  /** `field` is the accessible name, and `value` the date as the field displays it. */
  labels: { field: string; value: string; confirm: string; cancel: string };
  /** For the iOS sheet. Android's dialog follows `Device.setTheme`. */
  appearance: {
    colorScheme: 'light' | 'dark';
    backgroundColor: string;
    textColor: string;
    accentColor: string;
  };
}

export type DatePicker = ComponentType<DatePickerProps>;
