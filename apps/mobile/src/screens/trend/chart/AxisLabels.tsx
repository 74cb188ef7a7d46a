import type { ReactNode } from 'react';
import { Text, View } from '../../../design-system';
import { useI18n } from '../../../i18n';
import { LABEL_GAP, TODAY_LABEL_WIDTH, type ChartGeometry } from './chartGeometry';

const HALF_LINE_HEIGHT = 7;
const LABEL_PROPS = { variant: 'caption', color: 'textTertiary', position: 'absolute' } as const;

/** Native text over the canvas, so that the labels follow the system's text size. */
export function AxisLabels({ geometry }: { geometry: ChartGeometry }): ReactNode {
  const { t } = useI18n();
  const { plot, valueTicks, timeTicks, todayX, labelScale } = geometry;
  const timeLabelTop = plot.bottom + LABEL_GAP;
  const todayWidth = TODAY_LABEL_WIDTH * labelScale;
  return (
    <View position="absolute" inset={0} pointerEvents="none" aria-hidden>
      {valueTicks.map(({ y, label }) => (
        <Text
          key={label}
          {...LABEL_PROPS}
          l={plot.right + LABEL_GAP}
          t={y - HALF_LINE_HEIGHT * labelScale}
          numberOfLines={1}
        >
          {label}
        </Text>
      ))}
      {timeTicks.map(({ x, label }) => (
        <Text key={label} {...LABEL_PROPS} l={x + LABEL_GAP / 2} t={timeLabelTop}>
          {label}
        </Text>
      ))}
      <Text
        {...LABEL_PROPS}
        l={todayX - todayWidth / 2}
        t={timeLabelTop}
        width={todayWidth}
        text="center"
      >
        {t('trend.today')}
      </Text>
    </View>
  );
}
