import { buildResult } from '@venula/domain/testing';
import { getLinePath, getMarkerPath } from '../chartPaths';

function buildPoint({ x = 20, y = 20, verdict = 'in_range', comparator = null }) {
  return { x, y, measurement: { verdict, result: buildResult({ comparator }) } };
}

it('points the triangle of a low result down', () => {
  expect(getMarkerPath(buildPoint({ verdict: 'low' }), 4)).toBe('M15 16.25H25L20 25Z');
});

it('points the triangle of a high result up', () => {
  expect(getMarkerPath(buildPoint({ verdict: 'high' }), 4)).toBe('M15 23.75H25L20 15Z');
});

it('leaves a result with a comparator out of the line', () => {
  const points = [
    buildPoint({ x: 1, comparator: '<' }),
    buildPoint({ x: 2 }),
    buildPoint({ x: 3 }),
  ];

  expect(getLinePath(points)).toBe('M2 20L3 20');
});

it('rounds coordinates to two decimals', () => {
  expect(getLinePath([buildPoint({ x: 10 / 3, y: 20 / 3 })])).toBe('M3.33 6.67');
});
