import type { EvaluatedDraw, IsoDate } from '@venula/domain';
import type { ReactNode } from 'react';
import { VerdictChip } from '../../components/VerdictChip';
import { Icon, RADII, Text, Touchable, XStack, YStack } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describeCounts } from './describeCounts';
import { TouchExtension } from './TouchExtension';

const TILE_FONT_SCALE_LIMIT = 1.3;

function DateTile({ date }: { date: IsoDate }): ReactNode {
  const { formatDate } = useI18n();
  const textProps = { color: 'accent', maxFontSizeMultiplier: TILE_FONT_SCALE_LIMIT } as const;
  return (
    <YStack minW={50} p={6} items="center" rounded={RADII.field} bg="accentSurface">
      <Text variant="value" {...textProps}>
        {formatDate(date, 'day')}
      </Text>
      <Text variant="label" {...textProps}>
        {formatDate(date, 'month').replace('.', '')}
      </Text>
    </YStack>
  );
}

export function DrawRow({ evaluatedDraw }: { evaluatedDraw: EvaluatedDraw }): ReactNode {
  const { t, formatDate } = useI18n();
  const navigation = useAppNavigation();
  const { draw, counts } = evaluatedDraw;
  const title = draw.reason || t('draws.defaultReason');
  const valueCountText = t('common.valueCount', { count: draw.results.length });
  const countDescriptions = describeCounts(counts, t);
  const labelParts = [
    formatDate(draw.date, 'long'),
    title,
    valueCountText,
    ...countDescriptions.map(({ label }) => label),
  ];

  function openDraw(): void {
    navigation.navigate('DrawDetail', { drawId: draw.id });
  }

  return (
    <XStack items="center">
      <TouchExtension onPress={openDraw}>
        <DateTile date={draw.date} />
      </TouchExtension>
      <Touchable
        testID="draw-row"
        aria-label={labelParts.join(', ')}
        onPress={openDraw}
        style={{ flex: 1 }}
      >
        <XStack py={14} pl="3" gap="3" items="center">
          <YStack flex={1} gap={3}>
            <Text variant="heading" numberOfLines={2}>
              {title}
            </Text>
            <XStack flexWrap="wrap" items="center" columnGap={6} rowGap={4}>
              <Text variant="small" color="textSecondary">
                {valueCountText}
              </Text>
              {countDescriptions.map(({ verdict, label }) => (
                <VerdictChip key={verdict} verdict={verdict} label={label} />
              ))}
            </XStack>
          </YStack>
          <Icon name="chevron-forward" size={17} />
        </XStack>
      </Touchable>
    </XStack>
  );
}
