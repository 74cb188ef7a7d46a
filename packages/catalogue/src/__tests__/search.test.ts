import { describe, expect, it } from 'vitest';
import { labValues, searchLabValues } from '../index.ts';

describe('searchLabValues', () => {
  it.each([
    ['upper case', 'FERRITIN', 'ferritin'],
    ['a prefix', 'ferri', 'ferritin'],
    ['an umlaut', 'Hämoglobin', 'haemoglobin'],
    ['a spelled-out umlaut', 'Harnsaeure', 'uric-acid'],
    ['a missing accent', 'acido urico', 'uric-acid'],
    ['a German alias', 'GPT', 'alt'],
    ['a Spanish alias', 'TGP', 'alt'],
    ['a practice code', 'HSRE', 'uric-acid'],
    ['words in another order', 'b12 vitamin', 'vitamin-b12'],
    ['a missing character', 'feritin', 'ferritin'],
    ['an extra character', 'ferrittin', 'ferritin'],
    ['a wrong character', 'ferrotin', 'ferritin'],
    ['swapped characters', 'ferrtiin', 'ferritin'],
  ])('finds a value by %s', (_description, query, expectedId) => {
    expect(searchLabValues(query, 'en')[0].id).toBe(expectedId);
  });

  it.each(['de', 'en', 'es'])('finds every value by its name in %s', (language) => {
    const missing = labValues.filter(
      (labValue) =>
        !searchLabValues(labValue.names[language], language).slice(0, 2).includes(labValue),
    );

    expect(missing.map(({ id }) => id)).toEqual([]);
  });

  it.each(['', '  ', '%'])('finds nothing for the blank query "%s"', (query) => {
    expect(searchLabValues(query, 'en')).toEqual([]);
  });

  it('finds nothing for an unrelated word', () => {
    expect(searchLabValues('xylophone', 'en')).toEqual([]);
  });
});
