import { formatNumber, formatResultValue, getTrendStatistics, type Series } from '@venula/domain';
import type { ReactNode } from 'react';
import { appendUnit } from '../../components/measurementText';
import { Card, RADII, Text, useLayout, XStack } from '../../design-system';
import { useI18n } from '../../i18n';

export function StatisticTiles({ series }: { series: Series }): ReactNode {
  const { t, language } = useI18n();
  const { isTextLarge } = useLayout();
  const statistics = getTrendStatistics(series);
  if (statistics === null) return null;

  const { lowest, average, highest } = statistics;
  const tiles = [
    {
      label: t('trend.lowest'),
      text: formatResultValue(lowest.result, lowest.definition, language),
    },
    { label: t('trend.average'), text: formatNumber(average, language) },
    {
      label: t('trend.highest'),
      text: formatResultValue(highest.result, highest.definition, language),
    },
  ];
  return (
    <XStack gap={10} flexDirection={isTextLarge ? 'column' : 'row'}>
      {tiles.map(({ label, text }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${appendUnit(text, series.unit)}`}
          flex={isTextLarge ? undefined : 1}
          px="1"
          py="3"
          gap={2}
          items="center"
          rounded={RADII.button}
        >
          <Text variant="label" color="textTertiary">
            {label}
          </Text>
          <Text variant="value">{text}</Text>
        </Card>
      ))}
    </XStack>
  );
}
