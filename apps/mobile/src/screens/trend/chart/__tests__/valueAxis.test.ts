import { createValueAxis } from '../valueAxis';

it('uses round ticks', () => {
  expect(createValueAxis([11, 84], [{ low: 15, high: 150 }]).ticks).toEqual([0, 50, 100, 150]);
});

it('has no binary error in fractional ticks', () => {
  expect(createValueAxis([0.12, 0.61], []).ticks).toEqual([0.1, 0.2, 0.3, 0.4, 0.5, 0.6]);
});

it.each([[[70]], [[70, 70, 70]], [[-3]]])('centres %j without a range', (values) => {
  expect(createValueAxis(values, []).getFraction(values[0])).toBeCloseTo(0.5);
});

it('does not go below zero without a negative value', () => {
  expect(createValueAxis([1, 100], [{ low: 15, high: 150 }]).getFraction(0)).toBe(0);
});

it.each([
  ['only zeros', [0, 0], []],
  ['negative values', [-4.5, 3.4], [{ low: -2.5, high: 2.5 }]],
  ['a lower bound only', [96], [{ low: 60, high: null }]],
  ['an upper bound only', [0.8], [{ low: null, high: 5 }]],
  ['an outlier', [0.8, 186], [{ low: 0, high: 5 }]],
  ['an outlier beside zero', [0, 186], [{ low: 0, high: 5 }]],
  ['extreme magnitudes', [0.000001, 2, 900_000_000], []],
])('shows every value and bound with two to seven ticks for %s', (_name, values, ranges) => {
  const axis = createValueAxis(values, ranges);
  const bounds = ranges.flatMap(({ low, high }) => [low, high]).filter((bound) => bound !== null);
  const fractions = [...values, ...bounds, ...axis.ticks].map(axis.getFraction);

  expect(Math.min(...fractions)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...fractions)).toBeLessThanOrEqual(1);
  expect([2, 3, 4, 5, 6, 7]).toContain(axis.ticks.length);
});

it('is logarithmic when a value exceeds ten times the highest bound', () => {
  expect(createValueAxis([0.8, 186], [{ low: null, high: 5 }])).toMatchObject({
    isLogarithmic: true,
    ticks: [0.1, 1, 10, 100],
  });
});

it('is logarithmic when a value exceeds ten times the median and no range exists', () => {
  expect(createValueAxis([2, 3, 31], []).isLogarithmic).toBe(true);
});

it('stays linear for values far apart inside the range', () => {
  expect(createValueAxis([8, 9, 140], [{ low: 15, high: 150 }]).isLogarithmic).toBe(false);
});
