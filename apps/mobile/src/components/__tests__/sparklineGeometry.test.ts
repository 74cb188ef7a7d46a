import { buildDraw, buildLabValueDefinition, buildResult } from '@venula/domain/testing';
import { getSparklineGeometry } from '../sparklineGeometry';

const WIDTH = 116;

function buildMeasurement({ date = '2026-01-01', unit = 'ng/mL', ...fields } = {}) {
  return {
    draw: buildDraw({ date }),
    result: buildResult({ value: 50, unit }),
    definition: buildLabValueDefinition(),
    verdict: 'in_range',
    range: { low: 15, high: 150 },
    ...fields,
  };
}

const otherUnitMeasurement = buildMeasurement({ unit: 'pmol/L', verdict: 'unit_differs' });

it('spaces the points in proportion to time', () => {
  const history = ['2026-01-01', '2026-01-02', '2026-01-05'].map((date) =>
    buildMeasurement({ date }),
  );

  expect(getSparklineGeometry(history, WIDTH).points.map(({ x }) => x)).toEqual([8, 33, 108]);
});

it('leaves out a point in another unit than the latest', () => {
  const history = [otherUnitMeasurement, buildMeasurement()];

  expect(getSparklineGeometry(history, WIDTH).points).toHaveLength(1);
});

it('ends the line before the edge when the latest point is in another unit', () => {
  const history = [
    buildMeasurement({ date: '2025-12-28' }),
    buildMeasurement({ date: '2025-12-30' }),
    otherUnitMeasurement,
  ];

  expect(getSparklineGeometry(history, WIDTH).points.map(({ x }) => x)).toEqual([8, 58]);
});

it('has no band when no point is in the unit of the range', () => {
  expect(getSparklineGeometry([otherUnitMeasurement], WIDTH).bands).toEqual([]);
});

it('extends an open bound to the edge', () => {
  const history = [buildMeasurement({ range: { low: 30, high: null } })];

  expect(getSparklineGeometry(history, WIDTH).bands[0].top).toBe(0);
});

it('keeps an earlier point over the range of its own date', () => {
  const history = [
    buildMeasurement({ date: '2020-01-01', range: { low: 7, high: 140 } }),
    buildMeasurement({ date: '2026-01-01', range: { low: 15, high: 150 } }),
  ];

  expect(getSparklineGeometry(history, WIDTH).bands).toMatchObject([
    { left: 0, right: 100 },
    { left: 100, right: WIDTH },
  ]);
});
