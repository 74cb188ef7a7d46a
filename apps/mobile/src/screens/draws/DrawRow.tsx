import type { EvaluatedDraw, IsoDate } from '@venula/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { VerdictChip } from '../../components/VerdictChip';
import { Icon, RADII, Text, Touchable, useColors } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describeCounts } from './describeCounts';
import { TouchExtension } from './TouchExtension';

const TILE_FONT_SCALE_LIMIT = 1.3;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  tile: { minWidth: 50, padding: 6, alignItems: 'center', borderRadius: RADII.field },
  button: {
    flex: 1,
    paddingVertical: 14,
    paddingLeft: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1, gap: 3 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 4 },
});

function DateTile({ date }: { date: IsoDate }): ReactNode {
  const { formatDate } = useI18n();
  const colors = useColors();
  const textProps = { color: 'accent', maxFontSizeMultiplier: TILE_FONT_SCALE_LIMIT } as const;
  return (
    <View style={[styles.tile, { backgroundColor: colors.accentSurface }]}>
      <Text variant="value" {...textProps}>
        {formatDate(date, 'day')}
      </Text>
      <Text variant="label" {...textProps}>
        {formatDate(date, 'month').replace('.', '')}
      </Text>
    </View>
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
    <View style={styles.row}>
      <TouchExtension onPress={openDraw}>
        <DateTile date={draw.date} />
      </TouchExtension>
      <Touchable
        testID="draw-row"
        aria-label={labelParts.join(', ')}
        onPress={openDraw}
        style={styles.button}
      >
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <View style={styles.counts}>
            <Text variant="small" color="textSecondary">
              {valueCountText}
            </Text>
            {countDescriptions.map(({ verdict, label }) => (
              <VerdictChip key={verdict} verdict={verdict} label={label} />
            ))}
          </View>
        </View>
        <Icon name="chevron-forward" size={17} />
      </Touchable>
    </View>
  );
}
