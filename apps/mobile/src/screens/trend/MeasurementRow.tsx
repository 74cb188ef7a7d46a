import type { Measurement } from '@venula/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeMeasurement, describeOriginal } from '../../components/measurementText';
import { ResultValue } from '../../components/ResultValue';
import { VerdictChip } from '../../components/VerdictChip';
import { Text, Touchable } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const styles = StyleSheet.create({
  row: { paddingVertical: 13, gap: 2 },
  // The source order is that of the label. The date shows on the left, or above if the row wraps.
  line: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  result: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  // Fits the "In range" chip in every language, so that the numbers of most rows line up.
  verdict: { minWidth: 106, alignItems: 'flex-end' },
  date: { flexGrow: 1 },
});

/** One line of the chart's text alternative. It opens the draw. */
export function MeasurementRow({ measurement }: { measurement: Measurement }): ReactNode {
  const { result, definition, verdict, draw } = measurement;
  const localization = useI18n();
  const navigation = useAppNavigation();
  const originalText = describeOriginal(result, localization);
  const description = describeMeasurement(measurement, localization);
  return (
    <Touchable
      aria-label={originalText === null ? description : `${description}, ${originalText}`}
      onPress={() => navigation.navigate('DrawDetail', { drawId: draw.id })}
      style={styles.row}
    >
      <View style={styles.line}>
        <View style={styles.result}>
          <ResultValue result={result} definition={definition} />
          <View style={styles.verdict}>
            <VerdictChip verdict={verdict} />
          </View>
        </View>
        <Text style={styles.date}>{localization.formatDate(draw.date, 'medium')}</Text>
      </View>
      {originalText !== null && (
        <Text variant="small" color="textSecondary">
          {originalText}
        </Text>
      )}
    </Touchable>
  );
}
