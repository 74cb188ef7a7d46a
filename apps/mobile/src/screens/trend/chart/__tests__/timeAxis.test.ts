import { getTimeTicks } from '../timeAxis';

const AXIS_WIDTH = 280;

it('marks each year of a span of a few years', () => {
  expect(getTimeTicks({ start: '2022-03-01', end: '2026-02-01' }, AXIS_WIDTH)).toEqual({
    precision: 'year',
    dates: ['2023-01-01', '2024-01-01', '2025-01-01', '2026-01-01'],
  });
});

it('marks the quarters of one year', () => {
  expect(getTimeTicks({ start: '2025-02-10', end: '2026-02-10' }, AXIS_WIDTH)).toEqual({
    precision: 'month',
    dates: ['2025-04-01', '2025-07-01', '2025-10-01', '2026-01-01'],
  });
});

it('marks the decades of a lifetime', () => {
  const { dates } = getTimeTicks({ start: '1975-06-01', end: '2026-02-01' }, AXIS_WIDTH);

  expect(dates).toEqual(['1980-01-01', '1990-01-01', '2000-01-01', '2010-01-01', '2020-01-01']);
});
