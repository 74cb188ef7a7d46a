import { selectContextForDate, type Measurement } from '@venula/domain';
import type { ReactNode } from 'react';
import { ContextChips } from '../../components/ContextChips';
import { formatContextEntry } from '../../components/contextEntry';
import { describeMeasurement } from '../../components/measurementText';
import { ResultValue } from '../../components/ResultValue';
import { VerdictChip } from '../../components/VerdictChip';
import { useContextEntries } from '../../data';
import { ChipRow, RADII, Text, XStack, YStack } from '../../design-system';
import { useI18n } from '../../i18n';

/** The selected point of the chart, with the context that was valid on its date. */
export function SelectedMeasurement({ measurement }: { measurement: Measurement }): ReactNode {
  const { result, definition, verdict, draw } = measurement;
  const localization = useI18n();
  const { t, language, formatDate } = localization;
  const entries = selectContextForDate(useContextEntries(), draw.date);
  const description = [
    describeMeasurement(measurement, localization),
    ...entries.map((entry) => formatContextEntry(entry, language)),
  ].join(', ');

  return (
    <YStack
      accessible
      role="group"
      aria-label={description}
      p="3"
      gap="2"
      rounded={RADII.field}
      bg="background"
    >
      <XStack flexWrap="wrap" gap="2" items="center" justify="space-between">
        <Text variant="heading">{formatDate(draw.date, 'medium')}</Text>
        <ChipRow>
          <ResultValue result={result} definition={definition} />
          <VerdictChip verdict={verdict} />
        </ChipRow>
      </XStack>
      {entries.length === 0 ? (
        <Text variant="small" color="textSecondary" style={{ paddingVertical: 3 }}>
          {t('trend.noContext')}
        </Text>
      ) : (
        <ContextChips entries={entries} />
      )}
    </YStack>
  );
}
