import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { useI18n } from '../../i18n';
import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';
import { Touchable } from '../primitives/Touchable';
import { FONT_FAMILIES } from '../theme/typography';
import { useColors } from '../theme/useColors';
import type { OptionPickerProps } from './optionPickerProps';

/** The iOS picker is a wheel that is always open, so it goes into a sheet. */
export function WheelPicker<Value extends string>({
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
