import type { VerdictCounts } from '@venula/domain';
import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { Text, useColors, View } from '../../design-system';
import { getRingSegments } from './ringSegments';

const SIZE = 64;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 7;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

const SEGMENT_COLORS = {
  inRange: 'inRange',
  low: 'low',
  high: 'high',
  notAssessed: 'textTertiary',
} as const;

/** Decorative: the text beside it states the counts. */
export function VerdictRing({ counts }: { counts: VerdictCounts }): ReactNode {
  const colors = useColors();
  const segments = getRingSegments(counts, CIRCUMFERENCE);
  return (
    <View width={SIZE} height={SIZE} items="center" justify="center" aria-hidden>
      <Svg width={SIZE} height={SIZE} style={{ position: 'absolute' }}>
        {segments.length === 0 && <Circle {...CIRCLE} stroke={colors.surfaceMuted} />}
        {segments.map(({ kind, offset, length }) => (
          <Circle
            key={kind}
            {...CIRCLE}
            stroke={colors[SEGMENT_COLORS[kind]]}
            strokeDasharray={[length, CIRCUMFERENCE - length]}
            strokeDashoffset={-offset}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <Text variant="subtitle" maxFontSizeMultiplier={1.2}>
        {counts.inRange}
      </Text>
    </View>
  );
}
