import { buildResult } from '@venula/domain/testing';
import { getMarkerLayers, getMarkerRadius } from '../markerLayers';

function buildPoint(comparator) {
  return {
    x: 10,
    y: 10,
    measurement: { verdict: 'in_range', result: buildResult({ comparator }) },
  };
}

it('draws results with a comparator in a hollow layer of their own', () => {
  const layers = getMarkerLayers([buildPoint(null), buildPoint('<'), buildPoint(null)], 4);

  expect(layers.map(({ isHollow }) => isHollow)).toEqual([false, true]);
});

it('shrinks the markers of a dense chart', () => {
  expect(getMarkerRadius(200, 300)).toBeLessThan(getMarkerRadius(8, 300));
});
