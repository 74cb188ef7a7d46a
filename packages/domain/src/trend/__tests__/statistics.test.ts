import { expect, it } from 'vitest';
import { selectSeries } from '../series.ts';
import { getTrendStatistics } from '../statistics.ts';
import { buildHistory } from './buildRecord.ts';

function getStatistics(...resultFields) {
  return getTrendStatistics(selectSeries(buildHistory(...resultFields)));
}

it('finds the lowest and the highest result', () => {
  const { lowest, highest } = getStatistics(
    { value: 40 },
    { value: 100 },
    { value: 9 },
    { value: 11 },
  );

  expect([lowest.result.value, highest.result.value]).toEqual([9, 100]);
});

it('rounds the average to the decimal places of the most precise result', () => {
  expect(getStatistics({ value: 1 }, { value: 1.2 }, { value: 1.25 }, { value: 2 }).average).toBe(
    1.36,
  );
});

it('leaves out a result with a comparator', () => {
  expect(getStatistics({ value: 10 }, { value: 20 }, { value: 90, comparator: '>' }).average).toBe(
    15,
  );
});

it('has none for one exact result', () => {
  expect(getStatistics({ value: 10 }, { value: 5, comparator: '<' })).toBeNull();
});

it('has none without an exact result', () => {
  expect(getStatistics({ value: 5, comparator: '<' })).toBeNull();
});
