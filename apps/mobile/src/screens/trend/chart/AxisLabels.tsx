import type { ReactNode } from 'react';
import { Text, View } from '../../../design-system';
import { LABEL_GAP, type ChartGeometry } from './chartGeometry';

const HALF_LINE_HEIGHT = 7;
const LABEL_PROPS = { variant: 'caption', color: 'textTertiary' } as const;
/** A label that is wider than estimated extends into the card's padding and does not wrap. */
const CARD_PADDING = 16;

/** Native text over the canvas, so that the labels follow the system's text size. */
export function AxisLabels({ geometry }: { geometry: ChartGeometry }): ReactNode {
  const { plot, valueTicks, timeTicks, labelScale } = geometry;
  return (
    <View position="absolute" t={0} b={0} l={0} r={-CARD_PADDING} pointerEvents="none" aria-hidden>
      {valueTicks.map(({ y, label }) => (
        <Text
          key={label}
          {...LABEL_PROPS}
          style={{
            position: 'absolute',
            left: plot.right + LABEL_GAP,
            top: y - HALF_LINE_HEIGHT * labelScale,
          }}
        >
          {label}
        </Text>
      ))}
      {timeTicks.map(({ x, label }) => (
        <Text
          key={label}
          {...LABEL_PROPS}
          style={{ position: 'absolute', left: x + LABEL_GAP / 2, top: plot.bottom + LABEL_GAP }}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}
