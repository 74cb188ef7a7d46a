import { buildDraw, buildResult } from '@venula/domain/testing';
import { createLocalization } from '../../../../i18n/localization';
import { findNearestPoint, getChartGeometry } from '../chartGeometry';

const SPAN = { start: '2019-01-01', end: '2026-01-01' };

function buildMeasurement(date, value = 50) {
  return { draw: buildDraw({ date }), result: buildResult({ value }), verdict: 'in_range' };
}

function createGeometry({ language = 'en', labelScale = 1, ...fields }) {
  const data = {
    measurements: [buildMeasurement('2020-01-01')],
    bandSteps: [],
    span: SPAN,
    ...fields,
  };
  return getChartGeometry(
    data,
    { width: 326, height: 216, labelScale },
    createLocalization(language),
  );
}

describe('user report 21: January 2019, February 2019, January 2024', () => {
  const measurements = ['2019-01-01', '2019-02-01', '2024-01-01'].map((date) =>
    buildMeasurement(date),
  );

  it('spaces the points in proportion to time', () => {
    const [first, second, third] = createGeometry({ measurements }).points;

    expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(31 / 1826, 5);
  });

  it('ends the axis today and not at the last draw', () => {
    const { points, timeTicks } = createGeometry({ measurements });
    const today = timeTicks.find(({ label }) => label === 'Today');

    expect((points[2].x - points[0].x) / (today.x - points[0].x)).toBeCloseTo(5 / 7, 2);
  });
});

it.each([
  [17, { low: 12, high: 22 }],
  [1.3, { low: 0.8, high: 1.8 }],
])('user report 18: puts %d at the centre of the band %j', (value, range) => {
  const { points, bands } = createGeometry({
    measurements: [buildMeasurement('2020-01-01', value)],
    bandSteps: [{ ...SPAN, range }],
  });

  expect(points[0].y).toBeCloseTo((bands[0].top + bands[0].bottom) / 2);
});

it('extends an open bound to the edge of the plot', () => {
  const { bands, plot } = createGeometry({
    bandSteps: [{ ...SPAN, range: { low: 30, high: null } }],
  });

  expect(bands[0].top).toBe(plot.top);
});

it('steps the band on the date on which the range changes', () => {
  const { bands, points } = createGeometry({
    bandSteps: [
      { start: SPAN.start, end: '2020-01-01', range: { low: 7, high: 140 } },
      { start: '2020-01-01', end: SPAN.end, range: { low: 15, high: 150 } },
    ],
  });

  expect([bands[0].right, bands[1].left]).toEqual([points[0].x, points[0].x]);
});

it('labels the value ticks with equal decimal places in the language', () => {
  const measurements = [buildMeasurement('2020-01-01', 1), buildMeasurement('2021-01-01', 3)];
  const { valueTicks } = createGeometry({ measurements, language: 'de' });

  expect(valueTicks.map(({ label }) => label)).toEqual(['1,0', '1,5', '2,0', '2,5', '3,0']);
});

it('shows fewer time labels at a large text size', () => {
  const { timeTicks } = createGeometry({ labelScale: 1.5 });

  expect(timeTicks.map(({ label }) => label)).toEqual(['2020', '2022', '2024', 'Today']);
});

describe('findNearestPoint', () => {
  it('follows the time axis', () => {
    const points = [
      { x: 10, y: 0 },
      { x: 100, y: 200 },
    ];

    expect(findNearestPoint(points, { x: 70, y: 0 })).toBe(points[1]);
  });

  it('separates two points of one date by height', () => {
    const points = [
      { x: 10, y: 20 },
      { x: 10, y: 120 },
    ];

    expect(findNearestPoint(points, { x: 12, y: 100 })).toBe(points[1]);
  });
});
