import { buildRangeRule } from '@venula/domain/testing';
import { createTranslate } from '../../../i18n/translate';
import { describeSource, getMissingRangeReason, splitRulesByAge } from '../rangeRules';

const t = createTranslate('en');

it('counts a rule that reaches into adulthood as adult', () => {
  const childRule = buildRangeRule({ ageMinYears: 1, ageMaxYears: 18 });
  const adultRule = buildRangeRule({ ageMinYears: 13, ageMaxYears: 50 });

  expect(splitRulesByAge([childRule, adultRule])).toEqual({
    adultRules: [adultRule],
    childRules: [childRule],
  });
});

it('puts the rules of both sexes for an age together', () => {
  const olderFemale = buildRangeRule({ sex: 'female', ageMinYears: 50 });
  const female = buildRangeRule({ sex: 'female', ageMaxYears: 50 });
  const male = buildRangeRule({ sex: 'male' });

  expect(splitRulesByAge([olderFemale, male, female]).adultRules).toEqual([
    female,
    male,
    olderFemale,
  ]);
});

it.each([
  ['notMeaningful', []],
  ['sex', [buildRangeRule({ sex: 'male' })]],
  ['age', [buildRangeRule({ sex: 'female' })]],
  ['age', [buildRangeRule({ sex: 'any' })]],
])('gives the reason "%s" for a missing range (case %#)', (expectedReason, rules) => {
  expect(getMissingRangeReason(rules, 'female')).toBe(expectedReason);
});

it('names a published source', () => {
  expect(describeSource(buildRangeRule({ sourceId: 'MHH' }), t)).toBe(
    'Source: Medizinische Hochschule Hannover',
  );
});

it('words general knowledge as having no source', () => {
  expect(describeSource(buildRangeRule({ sourceId: 'general-knowledge' }), t)).toBe(
    'General medical knowledge, no published source',
  );
});
