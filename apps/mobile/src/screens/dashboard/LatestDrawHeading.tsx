import type { Draw } from '@venula/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { describeReasonAndFasting } from '../../components/drawText';
import { SCREEN_MARGIN, Text, YStack } from '../../design-system';
import { useI18n } from '../../i18n';

/** The average width of a character in the display text style. */
const CHARACTER_WIDTH = 18;

export function LatestDrawHeading({ draw }: { draw: Draw }): ReactNode {
  const { t, formatDate } = useI18n();
  const subtitle = describeReasonAndFasting(draw, t);
  const { width } = useWindowDimensions();
  const longDate = formatDate(draw.date, 'long');
  const fitsOneLine = longDate.length * CHARACTER_WIDTH <= width - 2 * SCREEN_MARGIN;
  return (
    <YStack px="1" pt="1">
      <Text variant="bodyStrong">{t('dashboard.latestDraw')}</Text>
      <Text variant="display" headingLevel={2}>
        {fitsOneLine ? longDate : formatDate(draw.date, 'medium')}
      </Text>
      {subtitle !== '' && <Text numberOfLines={2}>{subtitle}</Text>}
    </YStack>
  );
}
