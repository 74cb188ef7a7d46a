import {
  formatNumber,
  getBarMarker,
  getBarScale,
  type BarMarker,
  type Quantity,
  type Range,
  type Verdict,
} from '@venula/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Text, useColors } from '../design-system';
import { useI18n } from '../i18n';
import { getVerdictColor } from './verdictStyles';

const MARKER_SIZE = 18;
const MARKER_CENTER = MARKER_SIZE / 2;
const TRACK_HEIGHT = 8;
const TRACK_PROPS = {
  y: (MARKER_SIZE - TRACK_HEIGHT) / 2,
  height: TRACK_HEIGHT,
  rx: TRACK_HEIGHT / 2,
};
const LABEL_WIDTH = 96;
const ARROW_PATHS = { below: 'M2 9 14.5 2.5v13Z', above: 'M16 9 3.5 2.5v13Z' };

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, marginLeft: -MARKER_CENTER },
  labels: { flexDirection: 'row' },
  // The negative margins centre a label on its position and keep it from moving the next one.
  label: { position: 'relative', width: LABEL_WIDTH, marginHorizontal: -LABEL_WIDTH / 2 },
});

function formatPercent(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}

interface ReferenceBarProps {
  range: Range | null;
  /** A `Measurement` fits. Without one the bar shows only the range. */
  measurement?: { result: Quantity; verdict: Verdict };
}

/**
 * Draws nothing without a range, or for a result in another unit, which the range does not
 * describe. It is hidden from screen readers: the row around it states the range and the verdict.
 */
export function ReferenceBar({ range, measurement }: ReferenceBarProps): ReactNode {
  const colors = useColors();
  const scale = range && getBarScale(range);
  if (range === null || scale === null || measurement?.verdict === 'unit_differs') return null;

  return (
    <View testID="reference-bar" aria-hidden>
      <Svg width="100%" height={MARKER_SIZE}>
        <Rect {...TRACK_PROPS} width="100%" fill={colors.surfaceMuted} />
        <Rect
          {...TRACK_PROPS}
          x={formatPercent(scale.bandStart)}
          width={formatPercent(scale.bandEnd - scale.bandStart)}
          fill={colors.rangeBand}
        />
      </Svg>
      {measurement && (
        <Marker
          marker={getBarMarker(measurement.result.value, scale)}
          color={getVerdictColor(measurement.verdict, colors)}
          isHollow={measurement.result.comparator !== null}
        />
      )}
      <View style={styles.labels}>
        <BoundLabel bound={range.low} position={scale.bandStart} />
        <BoundLabel bound={range.high} position={scale.bandEnd} />
      </View>
    </View>
  );
}

function Marker({
  marker,
  color,
  isHollow,
}: {
  marker: BarMarker;
  color: string;
  isHollow: boolean;
}): ReactNode {
  const colors = useColors();
  const paint = { fill: isHollow ? colors.surface : color, stroke: color, strokeWidth: 2 };
  const center = { cx: MARKER_CENTER, cy: MARKER_CENTER };
  return (
    <Svg
      width={MARKER_SIZE}
      height={MARKER_SIZE}
      style={[styles.marker, { left: formatPercent(marker.position) }]}
    >
      <Circle {...center} r={MARKER_CENTER} fill={colors.surface} />
      {marker.overflow === null ? (
        <Circle {...center} {...paint} r={5} />
      ) : (
        <Path
          {...paint}
          testID={`overflow-${marker.overflow}`}
          d={ARROW_PATHS[marker.overflow]}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}

function BoundLabel({ bound, position }: { bound: number | null; position: number }): ReactNode {
  const { language } = useI18n();
  if (bound === null) return null;
  return (
    <Text
      variant="caption"
      color="textTertiary"
      align="center"
      style={[styles.label, { left: formatPercent(position) }]}
    >
      {formatNumber(bound, language)}
    </Text>
  );
}
