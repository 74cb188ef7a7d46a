import { findChange, formatChange, formatResultValue, type Measurement } from '@venula/domain';
import type { ReactNode } from 'react';
import { ValueWithUnit } from '../../components/ValueWithUnit';
import { VerdictChip } from '../../components/VerdictChip';
import { useEvaluatedRecord } from '../../data';
import { Text, XStack, YStack } from '../../design-system';
import { useI18n } from '../../i18n';
import { describeRange } from './rangeText';

export function LatestResult({ measurement }: { measurement: Measurement }): ReactNode {
  const { result, definition, verdict, range, draw } = measurement;
  const { t, language, formatDate } = useI18n();
  const change = findChange(measurement, useEvaluatedRecord());
  const details = [formatDate(draw.date, 'medium')];
  if (range !== null && verdict !== 'unit_differs')
    details.push(describeRange(range, { t, language }));

  return (
    <YStack px="1" gap={2}>
      <XStack flexWrap="wrap" columnGap="3" items="center" justify="space-between">
        <ValueWithUnit
          valueText={formatResultValue(result, definition, language)}
          unit={result.unit}
          isLarge
        />
        <VerdictChip verdict={verdict} size="large" />
      </XStack>
      <XStack flexWrap="wrap" columnGap="3" justify="space-between">
        <Text variant="small" color="textSecondary" shrink={1}>
          {details.join(' · ')}
        </Text>
        {change && (
          <Text variant="small" color="textSecondary" shrink={1}>
            {t('trend.change', {
              difference: formatChange(change.difference, language),
              date: formatDate(change.previous.draw.date, 'monthYear'),
            })}
          </Text>
        )}
      </XStack>
    </YStack>
  );
}
