import { describe, expect, it } from 'vitest';
import { listEarlierOutOfRange, listLatestMeasurements } from '../latestMeasurements.ts';
import { buildRecord } from './buildRecord.ts';

function listValues(measurements) {
  return measurements.map(({ result }) => result.value);
}

describe('listLatestMeasurements', () => {
  it('user report 22: takes the latest draw date and not the latest entry', () => {
    const record = buildRecord(
      ['2024-01-01', { value: 2 }],
      ['2022-01-01', { value: 4 }],
      ['2021-01-01', { value: 6 }],
    );

    expect(listValues(listLatestMeasurements(record))).toEqual([2]);
  });
});

describe('listEarlierOutOfRange', () => {
  it('lists low and high results that were not repeated, newest first', () => {
    const record = buildRecord(
      ['2022-01-01', { labValueId: 'iron', value: 5 }],
      ['2023-01-01', { labValueId: 'alt', value: 200 }, { labValueId: 'ggt', value: 80 }],
      ['2024-01-01', {}],
    );

    expect(listValues(listEarlierOutOfRange(record))).toEqual([200, 5]);
  });

  it('leaves out a value that was measured again', () => {
    const record = buildRecord(['2022-01-01', { value: 5 }], ['2024-01-01', { value: 80 }]);

    expect(listEarlierOutOfRange(record)).toEqual([]);
  });

  it('leaves out the results of the latest draw', () => {
    expect(listEarlierOutOfRange(buildRecord(['2024-01-01', { value: 5 }]))).toEqual([]);
  });
});
