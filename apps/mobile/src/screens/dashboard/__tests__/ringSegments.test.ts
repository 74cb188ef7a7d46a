import { getRingSegments } from '../ringSegments';

const NO_RESULTS = { inRange: 0, low: 0, high: 0, notAssessed: 0 };

it('closes the ring when every result has one verdict', () => {
  expect(getRingSegments({ ...NO_RESULTS, inRange: 7 }, 180)).toEqual([
    { kind: 'inRange', offset: 0, length: 180 },
  ]);
});

it('keeps one result without a verdict visible among hundreds', () => {
  const [, segment] = getRingSegments({ ...NO_RESULTS, inRange: 499, notAssessed: 1 }, 180);

  expect(segment.length).toBeGreaterThanOrEqual(3);
});

it('has no segment for a draw without results', () => {
  expect(getRingSegments(NO_RESULTS, 180)).toEqual([]);
});
