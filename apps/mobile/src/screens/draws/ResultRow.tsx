import {
  findChange,
  formatChange,
  formatResultValue,
  formatUnit,
  type Measurement,
} from '@venula/domain';
import type { ReactNode } from 'react';
import { ReferenceBar } from '../../components/ReferenceBar';
import { useLabValueName } from '../../components/useLabValueName';
import { ValueWithUnit } from '../../components/ValueWithUnit';
import { VerdictChip } from '../../components/VerdictChip';
import { useEvaluatedRecord } from '../../data';
import {
  Banner,
  Text,
  TextButton,
  Touchable,
  useLayout,
  View,
  XStack,
  YStack,
} from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  appendUnit,
  describeOriginal,
  describePrintedRange,
  describeRange,
} from './describeResult';
import { convertMeasurement, type ResultActions } from './useResultActions';

interface ResultRowProps {
  measurement: Measurement;
  actions: ResultActions;
}

function useChangeText(measurement: Measurement): string | null {
  const { t, language, formatDate } = useI18n();
  const change = findChange(measurement, useEvaluatedRecord());
  if (change === null) return null;
  return t('draws.result.change', {
    change: formatChange(change.difference, language),
    date: formatDate(change.previous.draw.date, 'monthYear'),
  });
}

/** One result of a draw. Its offers stand beneath the part that opens the trend. */
export function ResultRow({ measurement, actions }: ResultRowProps): ReactNode {
  const localization = useI18n();
  const { t, language } = localization;
  const navigation = useAppNavigation();
  const { isTextLarge } = useLayout();
  const { result, definition, verdict, range } = measurement;
  const name = useLabValueName()(definition.id);
  const changeText = useChangeText(measurement);

  const valueText = formatResultValue(result, definition, language);
  const rangeText = describeRange(measurement, localization);
  const originalText = describeOriginal(result, localization);
  const printedRange = describePrintedRange(measurement, localization);
  const agreeingRangeText = printedRange?.isDisagreeing === false ? printedRange.text : null;
  const ownRangeText = range?.origin === 'override' ? rangeText : null;
  const notes = [ownRangeText, originalText, agreeingRangeText].filter((note) => note !== null);
  const labelParts = [
    name,
    appendUnit(valueText, result.unit),
    t(`common.verdict.${verdict}`),
    rangeText,
    changeText,
    originalText,
    agreeingRangeText,
  ];
  const convertedResult = convertMeasurement(measurement);
  const override = printedRange?.override;
  const overrideAction = override
    ? {
        label: t('draws.override.action'),
        onPress: () => void actions.applyOverride(measurement, override),
      }
    : undefined;
  const unit = formatUnit(definition.unit) || definition.unit;

  return (
    <YStack py="3" gap={6}>
      <Touchable
        aria-label={labelParts.filter((part) => part !== null).join(', ')}
        onPress={() => navigation.navigate('Trend', { labValueId: definition.id })}
      >
        <YStack gap={6}>
          <View flexDirection={isTextLarge ? 'column' : 'row'} columnGap="3" rowGap={2}>
            <YStack flex={isTextLarge ? undefined : 1} gap={1}>
              <Text variant="heading">{name}</Text>
              {changeText !== null && (
                <Text variant="small" color="textSecondary">
                  {changeText}
                </Text>
              )}
            </YStack>
            <YStack
              maxW={isTextLarge ? '100%' : '58%'}
              gap={2}
              items={isTextLarge ? 'flex-start' : 'flex-end'}
            >
              <ValueWithUnit valueText={valueText} unit={result.unit} />
              <VerdictChip verdict={verdict} />
            </YStack>
          </View>
          <ReferenceBar range={range} measurement={measurement} />
          {notes.length > 0 && (
            <YStack>
              {notes.map((note) => (
                <Text key={note} variant="small" color="textSecondary">
                  {note}
                </Text>
              ))}
            </YStack>
          )}
        </YStack>
      </Touchable>
      {printedRange?.isDisagreeing && (
        <Banner variant="warning" icon={null} message={printedRange.text} action={overrideAction} />
      )}
      {convertedResult && (
        <XStack>
          <TextButton
            label={t('draws.convert.one', { unit })}
            accessibilityLabel={t('draws.convert.oneLabel', { unit, name })}
            onPress={() => void actions.saveConversions([convertedResult])}
            isSmall
          />
        </XStack>
      )}
    </YStack>
  );
}
