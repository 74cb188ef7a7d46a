import {
  countDecimals,
  formatNumber,
  getYear,
  type BandStep,
  type DateSpan,
  type IsoDate,
  type Measurement,
} from '@venula/domain';
import type { ChartPoint } from '../../../components/chartPaths';
import type { Localization } from '../../../i18n';
import { getTimeFraction, getTimeTicks, TIME_LABEL_WIDTHS } from './timeAxis';
import { createValueAxis, type ValueAxis } from './valueAxis';

/** Keeps the halo of a point at either end of an axis inside the canvas. */
export const PLOT_INSET = 12;
export const LABEL_GAP = 6;
const DIGIT_WIDTH = 7;
/** Leaves room beneath the value labels for the label of today. */
const MIN_LABEL_LENGTH = 3;
const TIME_LABEL_HEIGHT = 22;

export interface ChartData {
  /** At least one, oldest first, all in one unit. */
  measurements: Measurement[];
  bandSteps: BandStep[];
  span: DateSpan;
}

interface ChartSize {
  width: number;
  height: number;
  /** The factor by which the system's text size enlarges the labels. */
  labelScale: number;
}

interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ChartGeometry extends ChartSize {
  plot: Box;
  points: ChartPoint[];
  bands: Box[];
  valueTicks: { y: number; label: string }[];
  timeTicks: { x: number; label: string }[];
}

export function getValueAxis({ measurements, bandSteps }: ChartData): ValueAxis {
  return createValueAxis(
    measurements.map(({ result }) => result.value),
    bandSteps.map(({ range }) => range),
  );
}

/** Positions everything that the chart draws, in points from the top left of its canvas. */
export function getChartGeometry(
  data: ChartData,
  size: ChartSize,
  { t, language, formatDate }: Localization,
): ChartGeometry {
  const { measurements, bandSteps, span } = data;
  const { width, height, labelScale } = size;
  const axis = getValueAxis(data);
  const tickDecimals = axis.isLogarithmic ? 0 : Math.max(...axis.ticks.map(countDecimals));
  const ticks = axis.ticks.map((value) => ({
    value,
    label: formatNumber(value, language, tickDecimals),
  }));
  const labelLength = Math.max(MIN_LABEL_LENGTH, ...ticks.map(({ label }) => label.length));
  const plot = {
    left: 0,
    right: width - labelLength * DIGIT_WIDTH * labelScale - LABEL_GAP,
    top: PLOT_INSET / 2,
    bottom: height - TIME_LABEL_HEIGHT * labelScale,
  };
  const axisWidth = plot.right - 2 * PLOT_INSET;

  function getX(date: IsoDate): number {
    return PLOT_INSET + getTimeFraction(date, span) * axisWidth;
  }

  function getY(value: number): number {
    return plot.bottom - axis.getFraction(value) * (plot.bottom - plot.top);
  }

  const todayX = getX(span.end);
  const { precision, dates } = getTimeTicks(span, axisWidth / labelScale);
  const maxTickX = todayX - TIME_LABEL_WIDTHS[precision] * labelScale;
  const dateTicks = dates
    .map((date) => ({
      x: getX(date),
      label: precision === 'year' ? String(getYear(date)) : formatDate(date, 'monthYear'),
    }))
    .filter(({ x }) => x <= maxTickX);

  return {
    ...size,
    plot,
    points: measurements.map((measurement) => ({
      x: getX(measurement.draw.date),
      y: getY(measurement.result.value),
      measurement,
    })),
    bands: bandSteps.map(({ start, end, range }) => ({
      left: start === span.start ? plot.left : getX(start),
      right: end === span.end ? plot.right : getX(end),
      top: range.high === null ? plot.top : getY(range.high),
      bottom: range.low === null ? plot.bottom : getY(range.low),
    })),
    valueTicks: ticks.map(({ value, label }) => ({ y: getY(value), label })),
    timeTicks: [...dateTicks, { x: todayX, label: t('trend.today') }],
  };
}

/** A drag follows the time axis, so the vertical distance only separates points of similar dates. */
const VERTICAL_DISTANCE_WEIGHT = 0.1;

export function findNearestPoint(
  points: ChartPoint[],
  touch: { x: number; y: number },
): ChartPoint {
  function getDistance({ x, y }: ChartPoint): number {
    return Math.hypot(x - touch.x, (y - touch.y) * VERTICAL_DISTANCE_WEIGHT);
  }
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
}
