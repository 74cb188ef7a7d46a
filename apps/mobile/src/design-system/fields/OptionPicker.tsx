import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { View } from 'tamagui';
import { useI18n } from '../../i18n';
import { Button } from '../controls/Button';
import type { Option } from '../controls/option';
import { Sheet } from '../overlays/Sheet';
import { Touchable } from '../primitives/Touchable';
import { FONT_FAMILIES } from '../theme/typography';
import { useColors } from '../theme/useColors';

export interface OptionPickerProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** The closed control. Pressing it opens the platform's picker. */
  children: ReactNode;
}

const NO_SELECTION = 'no-selection';

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  overlay: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%', opacity: 0.01 },
});

export function OptionPicker<Value extends string>(props: OptionPickerProps<Value>): ReactNode {
  return Platform.OS === 'ios' ? <WheelPicker {...props} /> : <DialogPicker {...props} />;
}

/** The iOS picker is a wheel that is always open, so it goes into a sheet. */
function WheelPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
}: OptionPickerProps<Value>): ReactNode {
  const { t } = useI18n();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const [draftValue, setDraftValue] = useState<Value>();

  function openSheet(): void {
    setDraftValue(value ?? options[0]?.value);
    setIsOpen(true);
  }

  function confirmDraft(): void {
    if (draftValue !== undefined) onChange(draftValue);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={options.find((option) => option.value === value)?.label}
        onPress={openSheet}
      >
        {children}
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        isDragDisabled
        footer={<Button label={t('common.done')} onPress={confirmDraft} />}
      >
        <Picker
          testID="option-picker"
          selectedValue={draftValue}
          onValueChange={setDraftValue}
          itemStyle={{ color: colors.textPrimary, fontFamily: FONT_FAMILIES.medium }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </Sheet>
    </>
  );
}

/** The Android picker opens its own dialog when pressed, so it lies invisibly over `children`. */
function DialogPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
}: OptionPickerProps<Value>): ReactNode {
  const { t } = useI18n();
  // Without this item the first option counts as selected, and choosing it sends no event.
  const placeholder = { value: NO_SELECTION, label: t('common.field.choose'), enabled: false };
  const items = value === null ? [placeholder, ...options] : options;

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
