import { formatQuantity, formatUnit, type RangeInputs } from '@venula/domain';
import type { ReactNode } from 'react';
import { Banner, Text, TextButton, XStack } from '../../design-system';
import { useI18n } from '../../i18n';
import { describeOriginal } from '../draws/describeResult';
import { convertEntry } from './convertEntry';
import { describeDoubt, findEntryDoubt, type EntryDoubt } from './entryDoubt';
import { formatEntryText, readEntry, type ValueEntry } from './valueEntry';

interface EntryNotesProps {
  entry: ValueEntry;
  name: string;
  rangeInputs: RangeInputs | null;
  /** A half-typed number is often implausible, so doubts wait until the user leaves the field. */
  isTyping: boolean;
  onChange: (entry: ValueEntry) => void;
}

function DoubtBanner({
  doubt,
  onChangeText,
}: {
  doubt: EntryDoubt;
  onChangeText: (text: string) => void;
}): ReactNode {
  const localization = useI18n();
  const { t, language } = localization;
  const action =
    doubt.kind === 'digitGroup'
      ? {
          label: t('editor.doubt.useGrouped', { grouped: formatQuantity(doubt.grouped, language) }),
          onPress: () => onChangeText(formatEntryText(doubt.grouped, language)),
        }
      : undefined;
  return (
    <Banner
      variant="warning"
      icon={null}
      message={describeDoubt(doubt, localization)}
      action={action}
    />
  );
}

/** What stands beneath a row: a doubt about its number, its original and the offer to convert. */
export function EntryNotes({
  entry,
  name,
  rangeInputs,
  isTyping,
  onChange,
}: EntryNotesProps): ReactNode {
  const localization = useI18n();
  const { t, language } = localization;
  const result = readEntry(entry);
  const doubt = findEntryDoubt(entry);
  const originalText = result && describeOriginal(result, localization);
  const convertedEntry = convertEntry(entry, rangeInputs, language);
  const unit = convertedEntry ? formatUnit(convertedEntry.unit) || convertedEntry.unit : '';
  const isDoubtShown = doubt?.kind === 'digitGroup' || !isTyping;

  return (
    <>
      {doubt && isDoubtShown && (
        <DoubtBanner doubt={doubt} onChangeText={(text) => onChange({ ...entry, text })} />
      )}
      {originalText !== null && (
        <Text variant="small" color="textSecondary">
          {originalText}
        </Text>
      )}
      {convertedEntry && (
        <XStack py="1">
          <TextButton
            label={t('draws.convert.one', { unit })}
            accessibilityLabel={t('draws.convert.oneLabel', { unit, name })}
            onPress={() => onChange(convertedEntry)}
            isSmall
          />
        </XStack>
      )}
    </>
  );
}
