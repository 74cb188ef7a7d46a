import DateTimePicker from '@react-native-community/datetimepicker';
import { createLocalNoon, getLocalDate } from '@venula/domain';
import { useState, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DatePickerProps } from '../ports';
import { clampDate, createPickerLimits, getOpeningDate } from './pickerDates';

const PICKER_LOCALES = { de: 'de-DE', en: 'en-GB', es: 'es-ES' };
const MAX_FONT_SCALE = 1.4;

interface SheetButtonProps {
  label: string;
  color: string;
  isPrimary?: boolean;
  onPress: () => void;
}

function SheetButton({ label, color, isPrimary = false, onPress }: SheetButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.text, isPrimary && styles.strong, { color }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface SheetContentProps {
  picker: DatePickerProps;
  onClose: () => void;
}

function SheetContent({ picker, onClose }: SheetContentProps): ReactNode {
  const { labels, appearance } = picker;
  const [selectedDate, setSelectedDate] = useState(() => getOpeningDate(picker));
  const marginBottom = Math.max(useSafeAreaInsets().bottom, 8);

  function confirmDate(): void {
    picker.onChange(selectedDate);
    onClose();
  }

  return (
    <View style={styles.backdrop} onAccessibilityEscape={onClose}>
      <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.sheet, { backgroundColor: appearance.backgroundColor, marginBottom }]}>
        <View style={styles.header}>
          <SheetButton label={labels.cancel} color={appearance.accentColor} onPress={onClose} />
          <Text
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.text, styles.strong, styles.title, { color: appearance.textColor }]}
          >
            {labels.field}
          </Text>
          <SheetButton
            label={labels.confirm}
            color={appearance.accentColor}
            isPrimary
            onPress={confirmDate}
          />
        </View>
        <DateTimePicker
          testID="ios-date-picker"
          mode="date"
          display={picker.variant === 'wheels' ? 'spinner' : 'inline'}
          value={createLocalNoon(selectedDate)}
          {...createPickerLimits(picker)}
          locale={PICKER_LOCALES[picker.language]}
          themeVariant={appearance.colorScheme}
          accentColor={appearance.accentColor}
          onValueChange={(_event, date) => setSelectedDate(clampDate(getLocalDate(date), picker))}
          style={styles.picker}
        />
      </View>
    </View>
  );
}

/** A closed modal unmounts its content, so the selection starts afresh each time it opens. */
export function IosDateSheet({
  isOpen,
  ...contentProps
}: SheetContentProps & { isOpen: boolean }): ReactNode {
  return (
    <Modal
      visible={isOpen}
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={contentProps.onClose}
    >
      <SheetContent {...contentProps} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
  // The inline calendar is 320 pt wide, which leaves no margin on the smallest phone.
  sheet: { width: '96%', minWidth: 320, maxWidth: 420, borderRadius: 28, paddingVertical: 8 },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, textAlign: 'center' },
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 20 },
  pressed: { opacity: 0.5 },
  text: { fontSize: 17 },
  strong: { fontWeight: '600' },
  picker: { alignSelf: 'center' },
});
