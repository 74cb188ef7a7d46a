import {
  Canvas,
  Circle,
  DashPathEffect,
  Line,
  Path,
  Rect,
  Skia,
  type SkPath,
} from '@shopify/react-native-skia';
import { Fragment, useMemo, type ReactNode } from 'react';
import { getLinePath, type ChartPoint } from '../../../components/chartPaths';
import { getVerdictColor } from '../../../components/verdictStyles';
import { useColors, type Palette } from '../../../design-system';
import { PLOT_INSET, type ChartGeometry } from './chartGeometry';
import { getMarkerLayers, getMarkerRadius, MAX_MARKER_RADIUS } from './markerLayers';

const TICK_LENGTH = 16;
const STROKE = { style: 'stroke', strokeJoin: 'round', strokeCap: 'round' } as const;

/** Skia would parse a path that it gets as text again for each step of a drag. */
function parsePath(svgPath: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  if (path === null) throw new Error('svgPath is not a valid SVG path');
  return path;
}

interface ChartCanvasProps {
  geometry: ChartGeometry;
  selectedPoint: ChartPoint | undefined;
}

/** Skia renders its children outside the app's providers, so they get the colours as a prop. */
export function ChartCanvas({ geometry, selectedPoint }: ChartCanvasProps): ReactNode {
  const colors = useColors();
  const { width, height, plot } = geometry;
  // A drag changes only the selection.
  const plotNode = useMemo(() => <Plot geometry={geometry} colors={colors} />, [geometry, colors]);
  return (
    <Canvas style={{ width, height }}>
      {plotNode}
      {selectedPoint && (
        <>
          <Line
            p1={{ x: selectedPoint.x, y: plot.top }}
            p2={{ x: selectedPoint.x, y: plot.bottom }}
            color={colors.accent}
            strokeWidth={1}
          >
            <DashPathEffect intervals={[3, 4]} />
          </Line>
          <Circle c={selectedPoint} r={PLOT_INSET} color={colors.accent} opacity={0.2} />
          <Markers points={[selectedPoint]} radius={MAX_MARKER_RADIUS} colors={colors} />
        </>
      )}
    </Canvas>
  );
}

function Plot({ geometry, colors }: { geometry: ChartGeometry; colors: Palette }): ReactNode {
  const { plot, bands, points, valueTicks, timeTicks } = geometry;
  const radius = getMarkerRadius(points.length, plot.right - plot.left);
  const linePath = getLinePath(points);
  const gridPath = [
    ...[...valueTicks, { y: plot.bottom }].map(({ y }) => `M${plot.left} ${y}H${plot.right}`),
    ...timeTicks.map(({ x }) => `M${x} ${plot.bottom}v${TICK_LENGTH}`),
  ].join('');
  return (
    <>
      {bands.map(({ left, right, top, bottom }) => (
        <Rect
          key={left}
          x={left}
          y={top}
          width={right - left}
          height={bottom - top}
          color={colors.inRangeSurface}
        />
      ))}
      <Path
        path={gridPath}
        {...STROKE}
        color={colors.textTertiary}
        opacity={0.18}
        strokeWidth={1}
      />
      {linePath !== '' && (
        <Path
          path={parsePath(linePath)}
          {...STROKE}
          color={colors.accent}
          strokeWidth={Math.max(radius / 2, 1.25)}
        />
      )}
      <Markers points={points} radius={radius} colors={colors} />
    </>
  );
}

interface MarkersProps {
  points: ChartPoint[];
  radius: number;
  colors: Palette;
}

function Markers({ points, radius, colors }: MarkersProps): ReactNode {
  const hasOutline = radius === MAX_MARKER_RADIUS;
  return getMarkerLayers(points, radius).map(({ key, verdict, isHollow, path: svgPath }) => {
    const path = parsePath(svgPath);
    const color = getVerdictColor(verdict, colors);
    return (
      <Fragment key={key}>
        {hasOutline && <Path path={path} {...STROKE} color={colors.surface} strokeWidth={3.5} />}
        <Path path={path} color={isHollow ? colors.surface : color} />
        {isHollow && <Path path={path} {...STROKE} color={color} strokeWidth={radius / 2.5} />}
      </Fragment>
    );
  });
}
