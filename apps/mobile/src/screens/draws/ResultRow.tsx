import { findChange, isConvertible, type Measurement } from '@venula/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { Banner, Text, Touchable, useLayout } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describePrintedRange } from './describePrintedRange';
import { TouchExtension } from './TouchExtension';
import type { ResultActions } from './useResultActions';

interface ResultRowProps {
  measurement: Measurement;
  actions: ResultActions;
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  button: { gap: 2, paddingBottom: 6 },
  firstLine: { flexDirection: 'row', columnGap: 12, justifyContent: 'space-between' },
  wrapped: { flexWrap: 'wrap' },
  name: { flexShrink: 1 },
  value: { maxWidth: '58%' },
  wideValue: { maxWidth: '100%' },
  secondLine: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    columnGap: 12,
    alignItems: 'flex-start',
  },
  change: { flexGrow: 1 },
  note: { paddingTop: 2 },
  offer: { paddingTop: 6 },
});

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
    <View style={styles.row}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={openTrend}
        style={styles.button}
      >
        <View style={[styles.firstLine, isTextLarge && styles.wrapped]}>
          <Text variant="heading" style={styles.name}>
            {name}
          </Text>
          <View style={isTextLarge ? styles.wideValue : styles.value}>
            <ResultValue result={result} definition={definition} />
          </View>
        </View>
        <View style={styles.secondLine}>
          <VerdictChip verdict={verdict} />
          <Text variant="small" color="textSecondary" style={styles.change}>
            {changeText}
          </Text>
        </View>
      </Touchable>
      <TouchExtension onPress={openTrend}>
        <ReferenceBar range={range} measurement={measurement} />
      </TouchExtension>
      {notes.map((note) => (
        <Text key={note} variant="small" color="textSecondary" style={styles.note}>
          {note}
        </Text>
      ))}
      {printedRange?.isDisagreeing && (
        <View style={styles.offer}>
          <Banner
            variant="warning"
            icon={null}
            message={printedRange.text}
            action={overrideAction}
          />
        </View>
      )}
      {isConvertible(measurement) && (
        <View style={styles.offer}>
          <ConvertButton
            name={name}
            targetUnit={definition.unit}
            onPress={() => actions.convertUnits([measurement])}
          />
        </View>
      )}
    </View>
  );
}
