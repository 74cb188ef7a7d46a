import type { Measurement } from '@venula/domain';
import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../design-system';
import { getLinePath, getMarkerPath } from './chartPaths';
import { getSparklineGeometry, SPARKLINE_HEIGHT } from './sparklineGeometry';
import { getVerdictColor } from './verdictStyles';

const MARKER_RADIUS = 3.5;
const LIMIT_RADIUS = 2;

interface SparklineProps {
  /** The measurements of one lab value, oldest first. */
  history: Measurement[];
  width?: number;
}

/** A small trend over the range band. It is decorative: the row around it states the result. */
export function Sparkline({ history, width = 170 }: SparklineProps): ReactNode {
  const colors = useColors();
  const { points, bands } = getSparklineGeometry(history, width);
  const lastPoint = points.at(-1);
  if (lastPoint === undefined) return null;

  const { verdict, result } = lastPoint.measurement;
  // The verdict colour of an earlier point would read as the verdict of the row's result.
  const isLatest = lastPoint.measurement === history.at(-1);
  const markerColor = isLatest ? getVerdictColor(verdict, colors) : colors.accent;
  const limitsPath = points
    .filter(({ measurement }) => measurement.result.comparator !== null)
    .map((point) => getMarkerPath(point, LIMIT_RADIUS))
    .join('');

  return (
    <Svg width={width} height={SPARKLINE_HEIGHT} aria-hidden>
      {bands.length === 0 && (
        <Rect y={4} width={width} height={SPARKLINE_HEIGHT - 8} rx={4} fill={colors.background} />
      )}
      {bands.map(({ left, right, top, bottom }) => (
        <Rect
          key={left}
          x={left}
          y={top}
          width={right - left}
          height={bottom - top}
          rx={bands.length === 1 ? 4 : 0}
          fill={colors.inRangeSurface}
        />
      ))}
      <Path
        d={getLinePath(points)}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {limitsPath !== '' && <Path d={limitsPath} fill={colors.surface} stroke={colors.accent} />}
      <Path
        d={getMarkerPath(lastPoint, MARKER_RADIUS)}
        fill={result.comparator === null ? markerColor : colors.surface}
        stroke={markerColor}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
