import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from 'tamagui';
import { useI18n } from '../../i18n';
import type { OptionPickerProps } from './optionPickerProps';

const NO_SELECTION = 'no-selection';

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  overlay: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%', opacity: 0.01 },
});

/** The Android picker opens its own dialog when pressed, so it lies invisibly over `children`. */
export function DialogPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
}: OptionPickerProps<Value>): ReactNode {
  const { t } = useI18n();
  // Without a placeholder the first option shows as selected. It stays after a choice, because the
  // native view keeps its selected index and would then show the option after the chosen one.
  const [hasPlaceholder] = useState(value === null);
  const placeholder = { value: NO_SELECTION, label: t('common.field.choose'), enabled: false };
  const items = hasPlaceholder ? [placeholder, ...options] : options;

  function selectOption(selectedValue: string): void {
    const option = options.find((candidate) => candidate.value === selectedValue);
    if (option !== undefined) onChange(option.value);
  }

  return (
    <View>
      <View aria-hidden>{children}</View>
      <Picker<string>
        accessibilityLabel={label}
        prompt={label}
        mode="dialog"
        selectedValue={value ?? NO_SELECTION}
        onValueChange={selectOption}
        style={styles.overlay}
      >
        {items.map((item) => (
          <Picker.Item key={item.value} {...item} />
        ))}
      </Picker>
    </View>
  );
}
