import { convertValue, isDefinitionUnit, isKnownUnit } from '@venula/domain';
import { describe, expect, it } from 'vitest';
import { readCsvFixture } from '../../test/readFixture.ts';
import { categories, getSpecimenGroup, labValues, rangeSources } from '../index.ts';
import { getNameIndex } from '../nameIndex.ts';
import { categorySchema, labValueSchema, rangeSourceSchema } from '../schema.ts';

const LANGUAGES = ['de', 'en', 'es'];

function findDuplicates(items) {
  return items.filter((item, index) => items.indexOf(item) !== index);
}

function listPairs(items) {
  return items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));
}

describe('scope', () => {
  it('has 271 lab values', () => {
    expect(labValues).toHaveLength(271);
  });

  it('has 16 categories', () => {
    expect(categories).toHaveLength(16);
  });

  it('keeps the stable id, category, specimen, unit and LOINC code of each value', () => {
    const expected = readCsvFixture('lab-values.csv').map(({ nameEn, loinc, ...fields }) => ({
      ...fields,
      loinc: loinc || null,
    }));

    expect(labValues).toMatchObject(expected);
  });

  it('keeps the stable category ids', () => {
    const expectedIds = readCsvFixture('categories.csv').map((row) => row.id);

    expect(categories.map((category) => category.id)).toEqual(expectedIds);
  });
});

describe('format', () => {
  it.each([
    ['lab values', labValueSchema, labValues],
    ['categories', categorySchema, categories],
    ['sources', rangeSourceSchema, rangeSources],
  ])('validates the %s', (_name, schema, entries) => {
    expect(schema.array().safeParse(entries).error).toBeUndefined();
  });

  it('uses only catalogue units that the domain can parse', () => {
    expect(labValues.map(({ unit }) => unit).filter((unit) => !isKnownUnit(unit))).toEqual([]);
  });
});

describe('texts', () => {
  it('repeats no description or meaning, within or across languages', () => {
    const texts = labValues.flatMap(({ descriptions, highMeaning, lowMeaning }) =>
      [descriptions, highMeaning, lowMeaning].flatMap(Object.values),
    );

    expect(findDuplicates(texts)).toEqual([]);
  });

  it.each(LANGUAGES)('gives each value its own name in %s', (language) => {
    expect(findDuplicates(labValues.map(({ names }) => names[language]))).toEqual([]);
  });

  it.each(LANGUAGES)('gives each value its own short name in %s', (language) => {
    expect(findDuplicates(labValues.map(({ shortNames }) => shortNames[language]))).toEqual([]);
  });
});

describe('range rules', () => {
  function listRulesForSex(labValue, sex) {
    return labValue.rangeRules
      .filter((rule) => rule.sex === sex || rule.sex === 'any')
      .sort((first, second) => first.ageMinYears - second.ageMinYears);
  }

  function hasOverlap(rules) {
    return rules.slice(1).some((rule, index) => rule.ageMinYears < rules[index].ageMaxYears);
  }

  function hasAdultGap(rules) {
    let coveredAge = 18;
    for (const rule of rules) {
      if (rule.ageMinYears <= coveredAge) coveredAge = Math.max(coveredAge, rule.ageMaxYears);
    }
    return rules.length > 0 && coveredAge < 120;
  }

  it.each(['female', 'male'])('has no overlapping rules for sex %s', (sex) => {
    const overlapping = labValues.filter((labValue) => hasOverlap(listRulesForSex(labValue, sex)));

    expect(overlapping.map(({ id }) => id)).toEqual([]);
  });

  it.each(['female', 'male'])('has no gap in adult ages for sex %s', (sex) => {
    const incomplete = labValues.filter((labValue) => hasAdultGap(listRulesForSex(labValue, sex)));

    expect(incomplete.map(({ id }) => id)).toEqual([]);
  });

  it('cites exactly the listed sources', () => {
    const citedIds = labValues.flatMap(({ rangeRules }) => rangeRules.map((rule) => rule.sourceId));

    expect(new Set(citedIds)).toEqual(
      new Set([...rangeSources.map(({ id }) => id), 'general-knowledge']),
    );
  });

  it('keeps every bound within the plausibility limits', () => {
    const inconsistent = labValues.filter(({ rangeRules, plausibleRange }) =>
      rangeRules
        .flatMap((rule) => [rule.low, rule.high])
        .some(
          (bound) => bound !== null && (bound < plausibleRange.low || bound > plausibleRange.high),
        ),
    );

    expect(inconsistent.map(({ id }) => id)).toEqual([]);
  });
});

describe('aliases', () => {
  function areDistinguishable(first, second) {
    if (getSpecimenGroup(first) !== getSpecimenGroup(second)) return true;
    return !isDefinitionUnit(first.unit, second) && !isDefinitionUnit(second.unit, first);
  }

  it('shares a name only between values that unit or specimen tells apart', () => {
    const namesByKey = Map.groupBy(getNameIndex(), (name) => name.key);
    const clashes = [...namesByKey].flatMap(([key, names]) =>
      listPairs([...new Set(names.map((name) => name.labValue))])
        .filter(([first, second]) => !areDistinguishable(first, second))
        .map(([first, second]) => `${key}: ${first.id}, ${second.id}`),
    );

    expect(clashes).toEqual([]);
  });
});

describe('conversions', () => {
  it('lists no conversion that another one shadows or contradicts', () => {
    const contradicted = labValues.filter((labValue) =>
      labValue.conversions.some(({ unit, factor, offset = 0 }) => {
        const relativeError = convertValue(1, unit, labValue) / (factor + offset) - 1;
        return Math.abs(relativeError) > 1e-9;
      }),
    );

    expect(contradicted.map(({ id }) => id)).toEqual([]);
  });
});
