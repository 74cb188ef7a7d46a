import { formatDate } from '../formatDate';
import { createTranslate } from '../translate';

it.each([
  [0, '0 Werte'],
  [1, '1 Wert'],
  [2, '2 Werte'],
])('chooses the plural form for a count of %i', (count, expected) => {
  expect(createTranslate('de')('common.valueCount', { count })).toBe(expected);
});

it("inserts a user's text unchanged", () => {
  expect(createTranslate('en')('common.field.clear', { label: '$& <b>' })).toBe('Clear $& <b>');
});

it.each([
  ['de', '1. März 2026'],
  ['en', '1 March 2026'],
  ['es', '1 de marzo de 2026'],
])('formats a date in %s', (language, expected) => {
  expect(formatDate('2026-03-01', 'long', language)).toBe(expected);
});
