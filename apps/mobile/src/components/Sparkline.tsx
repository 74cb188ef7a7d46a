import { isOutOfRange, type Measurement } from '@venula/domain';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Polyline, Rect } from 'react-native-svg';
import { useColors } from '../design-system';
import { getSparklineGeometry, SPARKLINE_HEIGHT } from './sparklineGeometry';
import { getVerdictColor } from './verdictStyles';

const TRIANGLE_PATHS = { low: 'M-4.5-3.5h9L0 4.5Z', high: 'M-4.5 3.5h9L0-4.5Z' };

interface SparklineProps {
  /** The measurements of one lab value, oldest first. */
  history: Measurement[];
  width?: number;
}

/** A small trend over the range band. It is decorative: the row around it states the result. */
export function Sparkline({ history, width = 170 }: SparklineProps): ReactNode {
  const colors = useColors();
  const { points, band } = getSparklineGeometry(history, width);
  const lastPoint = points.at(-1);
  return (
    <Svg width={width} height={SPARKLINE_HEIGHT} aria-hidden>
      {band && (
        <Rect
          y={band.top}
          width={width}
          height={band.bottom - band.top}
          rx={4}
          fill={colors.inRangeSurface}
        />
      )}
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {lastPoint && (
        <G transform={`translate(${lastPoint.x} ${lastPoint.y})`}>
          <PointMarker measurement={lastPoint.measurement} />
        </G>
      )}
    </Svg>
  );
}

function PointMarker({
  measurement: { verdict, result },
}: {
  measurement: Measurement;
}): ReactNode {
  const colors = useColors();
  const color = getVerdictColor(verdict, colors);
  const paint = {
    fill: result.comparator === null ? color : colors.surface,
    stroke: color,
    strokeWidth: 1.5,
  };
  if (isOutOfRange(verdict))
    return <Path {...paint} d={TRIANGLE_PATHS[verdict]} strokeLinejoin="round" />;
  return (
    <>
      <Circle r={6} fill={colors.surface} />
      <Circle {...paint} r={3.5} />
    </>
  );
}
