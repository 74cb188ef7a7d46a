import { findChange, isConvertible, type Measurement } from '@venula/domain';
import type { ReactNode } from 'react';
import { ConvertButton } from '../../components/ConvertButton';
import {
  describeChange,
  describeOriginal,
  describeRange,
  formatResult,
} from '../../components/measurementText';
import { ReferenceBar } from '../../components/ReferenceBar';
import { ResultValue } from '../../components/ResultValue';
import { useLabValueName } from '../../components/useLabValueName';
import { VerdictChip } from '../../components/VerdictChip';
import { useEvaluatedRecord } from '../../data';
import { Banner, Text, Touchable, useLayout, View, XStack, YStack } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describePrintedRange } from './describePrintedRange';
import { TouchExtension } from './TouchExtension';
import type { ResultActions } from './useResultActions';

interface ResultRowProps {
  measurement: Measurement;
  actions: ResultActions;
}

/** One result of a draw. Its offers stand beneath the part that opens the trend. */
export function ResultRow({ measurement, actions }: ResultRowProps): ReactNode {
  const localization = useI18n();
  const { t, language } = localization;
  const navigation = useAppNavigation();
  const { isTextLarge } = useLayout();
  const { result, definition, verdict, range } = measurement;
  const name = useLabValueName()(definition.id);
  const change = findChange(measurement, useEvaluatedRecord());

  const changeText = change && describeChange(change, localization);
  const rangeText = range && describeRange(range, localization, definition.unit);
  const originalText = describeOriginal(result, localization);
  const printedRange = describePrintedRange(measurement, localization);
  const agreeingRangeText = printedRange?.isDisagreeing === false ? printedRange.text : null;
  const ownRangeText = range?.origin === 'override' ? rangeText : null;
  const notes = [ownRangeText, originalText, agreeingRangeText].filter((note) => note !== null);
  const labelParts = [
    name,
    formatResult(result, definition, language),
    t(`common.verdict.${verdict}`),
    changeText,
    rangeText,
  ];
  const override = printedRange?.override;
  const overrideAction = override
    ? {
        label: t('draws.override.action'),
        onPress: () => void actions.applyOverride(measurement, override),
      }
    : undefined;

  function openTrend(): void {
    navigation.navigate('Trend', { labValueId: definition.id });
  }

  return (
    <YStack py="3" gap={6}>
      <View>
        <Touchable aria-label={labelParts.filter(Boolean).join(', ')} onPress={openTrend}>
          <YStack gap={2} pb={6}>
            <XStack
              flexWrap={isTextLarge ? 'wrap' : 'nowrap'}
              columnGap="3"
              justify="space-between"
            >
              <Text variant="heading" shrink={1}>
                {name}
              </Text>
              <View maxW={isTextLarge ? '100%' : '58%'}>
                <ResultValue result={result} definition={definition} />
              </View>
            </XStack>
            <View flexDirection="row-reverse" flexWrap="wrap" columnGap="3" items="flex-start">
              <VerdictChip verdict={verdict} />
              <Text variant="small" color="textSecondary" grow={1}>
                {changeText}
              </Text>
            </View>
          </YStack>
        </Touchable>
        <TouchExtension onPress={openTrend}>
          <ReferenceBar range={range} measurement={measurement} />
        </TouchExtension>
        {notes.map((note) => (
          <Text key={note} variant="small" color="textSecondary" pt={2}>
            {note}
          </Text>
        ))}
      </View>
      {printedRange?.isDisagreeing && (
        <Banner variant="warning" icon={null} message={printedRange.text} action={overrideAction} />
      )}
      {isConvertible(measurement) && (
        <ConvertButton
          name={name}
          targetUnit={definition.unit}
          onPress={() => actions.convertUnits([measurement])}
        />
      )}
    </YStack>
  );
}
