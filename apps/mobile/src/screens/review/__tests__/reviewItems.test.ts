import { findLabValue } from '@venula/catalogue';
import { createReview, evaluateReview } from '@venula/domain';
import { buildAccountSnapshot, buildImportCandidate } from '@venula/domain/testing';
import { listReviewItems } from '../reviewItems';

const CANDIDATES = [
  { value: 1 },
  { value: 2, warnings: [{ code: 'uncertain_value' }] },
  { drawDate: '2024-01-01' },
  { drawDate: '2023-01-01', warnings: [{ code: 'uncertain_date' }] },
].map((fields) => buildImportCandidate(fields));

const { groups } = evaluateReview(createReview(CANDIDATES, []), {
  account: buildAccountSnapshot(),
  today: '2026-01-01',
  findCatalogueValue: findLabValue,
});

it('lists each group with its lines, then what was not imported', () => {
  const items = listReviewItems(
    groups.slice(0, 1),
    [{ rawText: 'x', reason: 'unreadable' }],
    false,
  );

  expect(items).toMatchObject([
    { type: 'group' },
    { type: 'line', position: { isFirst: true, isLast: false } },
    { type: 'line', position: { isFirst: false, isLast: true } },
    { type: 'omittedTitle' },
    { type: 'omittedLine' },
  ]);
});

it('keeps only doubtful lines and dates when filtered', () => {
  const keys = listReviewItems(groups, [], true).map(({ key }) => key);

  expect(keys).toEqual(['group 0', 'line 1', 'group 2']);
});
