import { findChange, type Measurement } from '@venula/domain';
import type { ReactNode } from 'react';
import { describeChange, describeRange } from '../../components/measurementText';
import { ResultValue } from '../../components/ResultValue';
import { VerdictChip } from '../../components/VerdictChip';
import { useEvaluatedRecord } from '../../data';
import { Text, XStack, YStack } from '../../design-system';
import { useI18n } from '../../i18n';

export function LatestResult({ measurement }: { measurement: Measurement }): ReactNode {
  const { result, definition, verdict, range, draw } = measurement;
  const localization = useI18n();
  const change = findChange(measurement, useEvaluatedRecord());
  const details = [localization.formatDate(draw.date, 'medium')];
  if (range !== null && verdict !== 'unit_differs') {
    details.push(describeRange(range, localization));
  }

  return (
    <YStack px="1" gap={2}>
      <XStack flexWrap="wrap" columnGap="3" items="center" justify="space-between">
        <ResultValue result={result} definition={definition} isLarge />
        <VerdictChip verdict={verdict} size="large" />
      </XStack>
      <XStack flexWrap="wrap" columnGap="3" justify="space-between">
        <Text variant="small" color="textSecondary" style={{ flexShrink: 1 }}>
          {details.join(' · ')}
        </Text>
        {change && (
          <Text variant="small" color="textSecondary" style={{ flexShrink: 1 }}>
            {describeChange(change, localization)}
          </Text>
        )}
      </XStack>
    </YStack>
  );
}
