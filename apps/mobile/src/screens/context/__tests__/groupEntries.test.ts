import { buildContextEntry } from '@venula/domain/testing';
import { groupEntries } from '../groupEntries';

const TODAY = '2026-06-15';

function buildWeight(validFrom) {
  return buildContextEntry({ kind: 'weight', text: '', numberValue: 64, validFrom });
}

it.each([
  ['2026-06-15', null, 'current'],
  ['2020-01-01', '2026-06-16', 'current'],
  ['2026-06-16', null, 'upcoming'],
  ['2020-01-01', '2026-06-15', 'past'],
  ['2020-01-01', '2021-01-01', 'past'],
])('lists an entry from %s to %s as %s', (validFrom, validTo, status) => {
  const entry = buildContextEntry({ validFrom, validTo });

  expect(groupEntries([entry], TODAY)).toEqual([{ status, entries: [entry] }]);
});

it('lists a weight that a newer one has replaced as past', () => {
  const newerWeight = buildWeight('2026-01-01');
  const olderWeight = buildWeight('2024-01-01');

  expect(groupEntries([newerWeight, olderWeight], TODAY)).toEqual([
    { status: 'current', entries: [newerWeight] },
    { status: 'past', entries: [olderWeight] },
  ]);
});

it('orders current entries by the newest start', () => {
  const older = buildContextEntry({ validFrom: '2020-01-01' });
  const newer = buildContextEntry({ validFrom: '2025-01-01' });

  expect(groupEntries([older, newer], TODAY)[0].entries).toEqual([newer, older]);
});
