import type { Draw } from '@venula/domain';
import type { ReactNode } from 'react';
import { Text, YStack } from '../../design-system';
import { useI18n } from '../../i18n';

export function LatestDrawHeading({ draw }: { draw: Draw }): ReactNode {
  const { t, formatDate } = useI18n();
  const fastingText = draw.fasting === 'unknown' ? '' : t(`dashboard.fasting.${draw.fasting}`);
  const subtitle = [draw.reason, fastingText].filter((text) => text !== '').join(' · ');
  return (
    <YStack px="1" pt="1">
      <Text variant="bodyStrong">{t('dashboard.latestDraw')}</Text>
      <Text variant="display" headingLevel={2}>
        {formatDate(draw.date, 'long')}
      </Text>
      {subtitle !== '' && <Text numberOfLines={2}>{subtitle}</Text>}
    </YStack>
  );
}
