import type { Measurement } from '@venula/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { describeRange } from '../../../components/measurementText';
import { MAX_CAPTION_SCALE, useLayout } from '../../../design-system';
import { useI18n } from '../../../i18n';
import { AxisLabels } from './AxisLabels';
import { ChartCanvas } from './ChartCanvas';
import { findNearestPoint, getChartGeometry, type ChartData } from './chartGeometry';

const PHONE_HEIGHT = 216;
const TABLET_HEIGHT = 300;
const DRAG_THRESHOLD = 8;
/** The stack's swipe back starts within 50 pt of the window's edge, and the chart starts at 32 pt. */
const SWIPE_BACK_OVERLAP = 20;

interface TrendChartProps {
  data: ChartData;
  selected: Measurement;
  onSelect: (measurement: Measurement) => void;
}

export function TrendChart({ data, selected, onSelect }: TrendChartProps): ReactNode {
  const localization = useI18n();
  const { t, formatDate } = localization;
  const height = useLayout().hasSideRail ? TABLET_HEIGHT : PHONE_HEIGHT;
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_CAPTION_SCALE);
  const [width, setWidth] = useState(0);
  const geometry = useMemo(() => {
    if (width === 0) return null;
    return getChartGeometry(data, { width, height, labelScale }, localization);
  }, [data, width, height, labelScale, localization]);

  function selectNearestPoint(touch: { x: number; y: number }): void {
    if (geometry !== null) onSelect(findNearestPoint(geometry.points, touch).measurement);
  }

  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: selectNearestPoint,
  });
  const panGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    hitSlop: { left: -SWIPE_BACK_OVERLAP },
    onUpdate: selectNearestPoint,
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  const description = [
    t('trend.chart', {
      count: data.measurements.length,
      start: formatDate(data.span.start, 'long'),
    }),
    ...data.bandSteps.map(({ range }) => describeRange(range, localization)),
  ].join('. ');

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={description}
        collapsable={false}
        style={{ height }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {geometry && (
          <>
            <ChartCanvas
              geometry={geometry}
              selectedPoint={geometry.points.find(({ measurement }) => measurement === selected)}
            />
            <AxisLabels geometry={geometry} />
          </>
        )}
      </View>
    </GestureDetector>
  );
}
