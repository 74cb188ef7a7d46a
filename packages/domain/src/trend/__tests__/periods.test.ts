import { describe, expect, it } from 'vitest';
import { filterMeasurementsBySpan, getPeriodSpan, TREND_PERIODS } from '../periods.ts';
import { buildHistory } from './buildRecord.ts';

const TODAY = '2026-02-10';

describe('getPeriodSpan', () => {
  it('starts 1, 3 or 5 years before today, or at the first draw', () => {
    const history = buildHistory({}, {});

    expect(TREND_PERIODS.map((period) => getPeriodSpan(period, history, TODAY))).toEqual(
      ['2025-02-10', '2023-02-10', '2021-02-10', '2020-06-15'].map((start) => ({
        start,
        end: TODAY,
      })),
    );
  });

  it('centres a single date', () => {
    expect(getPeriodSpan('all', buildHistory({}), '2022-06-15').start).toBe('2018-06-16');
  });

  it('covers 90 days when the only draw is from today', () => {
    expect(getPeriodSpan('all', buildHistory({}), '2020-06-15').start).toBe('2020-03-17');
  });

  it("extends to a draw that is dated after this device's today", () => {
    expect(getPeriodSpan('1y', buildHistory({}, {}, {}), '2022-06-14').end).toBe('2022-06-15');
  });

  it('covers 90 days without a measurement', () => {
    expect(getPeriodSpan('all', [], TODAY)).toEqual({ start: '2025-11-12', end: TODAY });
  });
});

describe('filterMeasurementsBySpan', () => {
  it('keeps the measurements from the first to the last date of the span', () => {
    const history = buildHistory({}, {}, {}, {});
    const span = { start: '2021-06-15', end: '2022-06-15' };

    expect(filterMeasurementsBySpan(history, span)).toEqual(history.slice(1, 3));
  });
});
