import type { Draw } from '@venula/domain';
import type { ReactNode } from 'react';
import { describeReasonAndFasting } from '../../components/drawText';
import { useDateTitle } from '../../components/useDateTitle';
import { Text, YStack } from '../../design-system';
import { useI18n } from '../../i18n';

export function LatestDrawHeading({ draw }: { draw: Draw }): ReactNode {
  const { t } = useI18n();
  const subtitle = describeReasonAndFasting(draw, t);
  const formatDateTitle = useDateTitle();
  return (
    <YStack px="1" pt="1">
      <Text variant="bodyStrong">{t('dashboard.latestDraw')}</Text>
      <Text variant="display" headingLevel={2}>
        {formatDateTitle(draw.date)}
      </Text>
      {subtitle !== '' && <Text numberOfLines={2}>{subtitle}</Text>}
    </YStack>
  );
}
