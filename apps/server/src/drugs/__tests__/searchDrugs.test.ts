import { foldText, languageSchema } from '@venula/domain';
import { describe, expect, it } from 'vitest';
import { INGREDIENTS } from '../ingredients.ts';
import { findAtcCodesInText, searchDrugs } from '../searchDrugs.ts';

function findDuplicates(texts) {
  return texts.filter((text, index) => texts.indexOf(text) !== index);
}

describe('the ingredients', () => {
  it('number at least 1,500 with a full ATC code', () => {
    expect(INGREDIENTS.filter(({ atcCode }) => atcCode.length === 7).length).toBeGreaterThanOrEqual(
      1500,
    );
  });

  it('each have the ATC code of a substance or a class', () => {
    const pattern = /^[A-Z]\d\d[A-Z]([A-Z](\d\d)?)?$/;

    expect(INGREDIENTS.filter(({ atcCode }) => !pattern.test(atcCode))).toEqual([]);
  });

  it('share no ATC code', () => {
    expect(findDuplicates(INGREDIENTS.map(({ atcCode }) => atcCode))).toEqual([]);
  });

  it.each(languageSchema.options)('share no name in %s', (language) => {
    expect(findDuplicates(INGREDIENTS.map((ingredient) => foldText(ingredient[language])))).toEqual(
      [],
    );
  });

  it('share no brand name', () => {
    expect(findDuplicates(INGREDIENTS.flatMap(({ brandNames }) => brandNames))).toEqual([]);
  });
});

describe('searchDrugs', () => {
  it.each([
    ['Marcumar', 'de', 'Phenprocoumon', 'B01AA04'],
    ['Euthyrox', 'de', 'Levothyroxin', 'H03AA01'],
    ['L-Thyroxin', 'de', 'Levothyroxin', 'H03AA01'],
    ['Eliquis', 'en', 'Apixaban', 'B01AF02'],
    ['Xarelto', 'es', 'Rivaroxabán', 'B01AF01'],
    ['Ozempic', 'en', 'Semaglutide', 'A10BJ06'],
    ['Sintrom', 'es', 'Acenocumarol', 'B01AA07'],
    ['Adiro', 'es', 'Ácido acetilsalicílico', 'B01AC06'],
    ['Nolotil', 'es', 'Metamizol', 'N02BB02'],
    ['Tylenol', 'en', 'Paracetamol', 'N02BE01'],
    ['Lipitor', 'en', 'Atorvastatin', 'C10AA05'],
  ])('finds the brand %s', (brandName, language, name, atcCode) => {
    expect(searchDrugs(brandName, language)[0]).toEqual({ atcCode, name, brandName });
  });

  it.each([
    ['ibu', 'Ibuprofen'],
    ['metf', 'Metformin'],
    ['levoth', 'Levothyroxine'],
    ['ACIDO FOLICO', 'Folic acid'],
    ['folsaure', 'Folic acid'],
    ['acetaminophen', 'Paracetamol'],
    ['vitamin d', 'Vitamin D3 (colecalciferol)'],
    ['b12', 'Vitamin B12 (cyanocobalamin)'],
    ['Östradiol', 'Estradiol'],
    ['Euthyrox 50 µg', 'Levothyroxine'],
    ['levodopa', 'Levodopa'],
  ])('ranks first for "%s": %s', (query, name) => {
    expect(searchDrugs(query, 'en')[0].name).toBe(name);
  });

  it.each(languageSchema.options)('ranks displayed names above a synonym in %s', (language) => {
    const names = searchDrugs('met', language).map(({ name }) => name);

    expect(names.slice(0, 5).filter((name) => !name.startsWith('Met'))).toEqual([]);
  });

  it('ranks the start of a brand above a later word of a name', () => {
    expect(
      searchDrugs('asp', 'en')
        .map(({ name }) => name)
        .slice(0, 2),
    ).toEqual(['Acetylsalicylic acid', 'Insulin aspart']);
  });

  it('breaks a tie between displayed names by the closest synonym', () => {
    expect(searchDrugs('vit', 'en')[0].name).toBe('Vitamin D3 (colecalciferol)');
  });

  it('ranks a brand that is typed in full above a displayed name', () => {
    expect(searchDrugs('Omep', 'de')[0]).toMatchObject({ name: 'Omeprazol', brandName: 'Omep' });
  });

  it('ranks the brand of a common ingredient above the name of a rare one', () => {
    expect(searchDrugs('eli', 'en')[0].brandName).toBe('Eliquis');
  });

  it('names no brand when the ingredient itself matches', () => {
    expect(searchDrugs('omepr', 'en')[0].brandName).toBeNull();
  });

  it('lists an ingredient once', () => {
    expect(findDuplicates(searchDrugs('l', 'en').map(({ atcCode }) => atcCode))).toEqual([]);
  });

  it('returns at most ten suggestions', () => {
    expect(searchDrugs('a', 'en')).toHaveLength(10);
  });

  it.each(['', ' ', '.*', 'zzzz'])('finds nothing for "%s"', (query) => {
    expect(searchDrugs(query, 'en')).toEqual([]);
  });
});

describe('findAtcCodesInText', () => {
  it('finds every ingredient that the text names', () => {
    expect(findAtcCodesInText('Ramipril 5 mg, Sortis').sort()).toEqual(['C09AA05', 'C10AA05']);
  });

  it('does not match part of a word', () => {
    expect(findAtcCodesInText('Wassertablette')).toEqual([]);
  });
});
