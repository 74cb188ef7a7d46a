import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createLocalNoon, getLocalDate } from '@venula/domain';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';
import type { DatePickerProps } from '../ports';
import { IosDateSheet } from './IosDateSheet';
import { clampDate, createPickerLimits, getOpeningDate } from './pickerDates';

function openAndroidDialog(props: DatePickerProps): void {
  DateTimePickerAndroid.open({
    mode: 'date',
    display: props.variant === 'wheels' ? 'spinner' : 'default',
    value: createLocalNoon(getOpeningDate(props)),
    ...createPickerLimits(props),
    positiveButton: { label: props.labels.confirm },
    negativeButton: { label: props.labels.cancel },
    onValueChange: (_event, date) => props.onChange(clampDate(getLocalDate(date), props)),
  });
}

export function NativeDatePicker(props: DatePickerProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') openAndroidDialog(props);
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={props.labels.field}
        aria-valuetext={props.labels.value}
        onPress={openPicker}
        style={({ pressed }) => ({ opacity: pressed ? 0.6 : 1 })}
      >
        {props.children}
      </Pressable>
      {Platform.OS === 'ios' && (
        <IosDateSheet picker={props} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
