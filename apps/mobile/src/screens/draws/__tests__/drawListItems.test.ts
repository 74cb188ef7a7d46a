import { findLabValue } from '@venula/catalogue';
import { evaluateRecord } from '@venula/domain';
import { buildAccountSnapshot, buildDraw } from '@venula/domain/testing';
import { createDrawListItems } from '../drawListItems';

it('starts a group at each year', () => {
  const draws = ['2025-11-01', '2025-01-01', '2024-12-31'].map((date) => buildDraw({ date }));
  const record = evaluateRecord(buildAccountSnapshot({ draws }), findLabValue);

  expect(createDrawListItems(record.draws)).toMatchObject([
    { year: 2025 },
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
    { year: 2024 },
    { isFirst: true, isLast: true },
  ]);
});
