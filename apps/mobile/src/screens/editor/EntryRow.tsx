import { evaluateResult } from '@venula/domain';
import { memo, useCallback, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { useLabValueName } from '../../components/useLabValueName';
import { VerdictChip } from '../../components/VerdictChip';
import {
  FieldError,
  IconButton,
  NumberField,
  NumberKeys,
  Text,
  useFormField,
} from '../../design-system';
import { useI18n } from '../../i18n';
import type { DrawFormControl, DrawFormValues } from './drawForm';
import { EntryNotes } from './EntryNotes';
import { UnitButton } from './UnitButton';
import type { EntryInput } from './useEntryList';
import type { FindRangeInputs } from './useRangeInputs';
import { useRowLayout } from './useRowLayout';
import { getEntryLabValueId, readEntry, type ValueEntry } from './valueEntry';

/** On iOS a return key would add a toolbar to the keypad; the footer has "Next value" instead. */
const RETURN_KEY_TYPE = Platform.OS === 'ios' ? undefined : 'next';

const styles = StyleSheet.create({
  row: { paddingVertical: 10, gap: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  stackedLine: { gap: 6 },
  title: { flex: 1, alignItems: 'flex-start', gap: 2 },
  stackedTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  name: { maxWidth: '100%' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 8, marginRight: -12 },
  unit: { marginRight: -10 },
});

interface EntryRowProps {
  control: DrawFormControl;
  index: number;
  /** The row as it was added. It shows until the form reports the current one. */
  initialEntry: ValueEntry;
  isActive: boolean;
  findRangeInputs: FindRangeInputs;
  registerInput: (index: number, input: EntryInput | null) => void;
  onFocus: (index: number) => void;
  onSubmit: (index: number) => void;
  onReplace: (index: number, entry: ValueEntry) => void;
  onRemove: (index: number) => void;
}

/** Subscribes to its own part of the form, so that a keystroke renders no other row. */
export const EntryRow = memo(function EntryRow({
  control,
  index,
  initialEntry,
  isActive,
  findRangeInputs,
  registerInput,
  onFocus,
  onSubmit,
  onReplace,
  onRemove,
}: EntryRowProps): ReactNode {
  const { t } = useI18n();
  const entry = useWatch({ control, name: `entries.${index}`, defaultValue: initialEntry });
  const { ref, value, onChange, onBlur, error } = useFormField<
    string,
    DrawFormValues,
    DrawFormValues
  >({
    control,
    name: `entries.${index}.text`,
  });
  const attachInput = useCallback(
    (input: EntryInput | null) => {
      ref(input);
      registerInput(index, input);
    },
    [ref, registerInput, index],
  );

  const name = useLabValueName()(getEntryLabValueId(entry));
  const { isStacked, fieldSize, unitSize } = useRowLayout(name, value);
  const rangeInputs = findRangeInputs(entry);
  const result = readEntry(entry);
  const verdict = result && rangeInputs && evaluateResult(result, rangeInputs).verdict;

  return (
    <View style={styles.row}>
      <View style={isStacked ? styles.stackedLine : styles.line}>
        <View style={isStacked ? styles.stackedTitle : styles.title}>
          <Text variant="heading" style={styles.name}>
            {name}
          </Text>
          {verdict && <VerdictChip verdict={verdict} />}
        </View>
        <View style={styles.controls}>
          <View style={fieldSize}>
            <NumberField
              ref={attachInput}
              label={name}
              value={value}
              onChangeText={onChange}
              onBlur={onBlur}
              onFocus={() => onFocus(index)}
              onSubmitEditing={() => onSubmit(index)}
              returnKeyType={RETURN_KEY_TYPE}
              submitBehavior="submit"
              isCompact
            />
          </View>
          <View style={[styles.unit, unitSize]}>
            <UnitButton
              name={name}
              definition={rangeInputs?.definition}
              unit={entry.unit}
              onChange={(unit) => onReplace(index, { ...entry, unit })}
            />
          </View>
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t('editor.removeValue', { name })}
            onPress={() => onRemove(index)}
          />
        </View>
      </View>
      {error !== undefined && <FieldError message={error} />}
      {isActive && (
        <NumberKeys value={value} onChangeText={onChange} hasComparatorKeys hasMinusKey />
      )}
      <EntryNotes
        entry={entry}
        name={name}
        rangeInputs={rangeInputs}
        isTyping={isActive}
        onChange={(changedEntry) => onReplace(index, changedEntry)}
      />
    </View>
  );
});
