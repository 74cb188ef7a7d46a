import { evaluateResult } from '@venula/domain';
import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { useLabValueName } from '../../components/useLabValueName';
import { VerdictChip } from '../../components/VerdictChip';
import {
  FieldError,
  IconButton,
  NumberField,
  NumberKeys,
  Text,
  useFormField,
  View,
  XStack,
  YStack,
} from '../../design-system';
import { useI18n } from '../../i18n';
import type { DrawFormControl, DrawFormValues } from './drawForm';
import { EntryNotes } from './EntryNotes';
import { UnitButton } from './UnitButton';
import type { FindRangeInputs } from './useRangeInputs';
import { useRowLayout } from './useRowLayout';
import { getEntryLabValueId, readEntry, type ValueEntry } from './valueEntry';

/** On iOS a return key would add a toolbar to the keypad; the footer has "Next value" instead. */
const RETURN_KEY_TYPE = Platform.OS === 'ios' ? undefined : 'next';

interface EntryRowProps {
  control: DrawFormControl;
  index: number;
  /** The row as it was added. It shows until the form reports the current one. */
  initialEntry: ValueEntry;
  isActive: boolean;
  findRangeInputs: FindRangeInputs;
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

  const name = useLabValueName()(getEntryLabValueId(entry));
  const { isStacked, fieldSize, unitSize } = useRowLayout(name, value);
  const rangeInputs = findRangeInputs(entry);
  const result = readEntry(entry);
  const verdict = result && rangeInputs && evaluateResult(result, rangeInputs).verdict;

  return (
    <YStack py={10} gap="2">
      <View
        flexDirection={isStacked ? 'column' : 'row'}
        items={isStacked ? 'stretch' : 'center'}
        gap={6}
      >
        <View
          flex={isStacked ? undefined : 1}
          flexDirection={isStacked ? 'row' : 'column'}
          flexWrap={isStacked ? 'wrap' : 'nowrap'}
          items={isStacked ? 'center' : 'flex-start'}
          columnGap="2"
          rowGap={2}
        >
          <Text variant="heading" maxW="100%">
            {name}
          </Text>
          {verdict && <VerdictChip verdict={verdict} />}
        </View>
        <XStack items="center" gap="2" mr={-12}>
          <View {...fieldSize}>
            <NumberField
              ref={ref}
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
          <View mr={-10} {...unitSize}>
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
        </XStack>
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
    </YStack>
  );
});
