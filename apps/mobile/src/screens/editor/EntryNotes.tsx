import { formatQuantity, formatTypedQuantity, type RangeInputs } from '@venula/domain';
import type { ReactNode } from 'react';
import { ConvertButton } from '../../components/ConvertButton';
import { describeOriginal } from '../../components/measurementText';
import type { NumberWarning } from '../../components/numberWarning';
import { Banner, Text } from '../../design-system';
import { useI18n } from '../../i18n';
import { convertEntry } from './convertEntry';
import { describeWarning, findEntryWarning } from './entryWarning';
import { readEntry, type ValueEntry } from './valueEntry';

interface EntryNotesProps {
  entry: ValueEntry;
  name: string;
  rangeInputs: RangeInputs | null;
  /** A half-typed number is often implausible, so warnings wait until the user leaves the field. */
  isTyping: boolean;
  onChange: (entry: ValueEntry) => void;
}

function WarningBanner({
  warning,
  onChangeText,
}: {
  warning: NumberWarning;
  onChangeText: (text: string) => void;
}): ReactNode {
  const localization = useI18n();
  const { t, language } = localization;
  const action =
    warning.code === 'ambiguous_number'
      ? {
          label: t('editor.warning.useGrouped', {
            grouped: formatQuantity(warning.grouped, language),
          }),
          onPress: () => onChangeText(formatTypedQuantity(warning.grouped, language)),
        }
      : undefined;
  return (
    <Banner
      variant="warning"
      icon={null}
      message={describeWarning(warning, localization)}
      action={action}
    />
  );
}

/** What stands beneath a row: a warning about its number, its original and the offer to convert. */
export function EntryNotes({
  entry,
  name,
  rangeInputs,
  isTyping,
  onChange,
}: EntryNotesProps): ReactNode {
  const localization = useI18n();
  const { language } = localization;
  const result = readEntry(entry);
  const warning = findEntryWarning(entry);
  const originalText = result && describeOriginal(result, localization);
  const convertedEntry = convertEntry(entry, rangeInputs, language);
  const isWarningShown = warning?.code === 'ambiguous_number' || !isTyping;

  return (
    <>
      {warning && isWarningShown && (
        <WarningBanner warning={warning} onChangeText={(text) => onChange({ ...entry, text })} />
      )}
      {originalText !== null && (
        <Text variant="small" color="textSecondary">
          {originalText}
        </Text>
      )}
      {convertedEntry && (
        <ConvertButton
          name={name}
          targetUnit={convertedEntry.unit}
          onPress={() => onChange(convertedEntry)}
        />
      )}
    </>
  );
}
