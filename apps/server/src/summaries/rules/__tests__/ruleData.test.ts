import { categories, findLabValue, labValues } from '@venula/catalogue';
import { describe, expect, it } from 'vitest';
import { INGREDIENTS } from '../../../drugs/ingredients.ts';
import {
  CRITICAL_RANGES,
  GROUPS,
  INFLUENCES,
  MEASURES,
  PLAIN_MEANINGS,
  QUESTIONS,
  RELATIONS,
  SUBJECTS,
} from '../ruleData.ts';
import { PHRASES } from '../wording.ts';

const groupTexts = [...PLAIN_MEANINGS, ...QUESTIONS, ...RELATIONS];

function listPlaceholders(phrases) {
  return Object.entries(phrases).map(([key, phrase]) => [
    key,
    JSON.stringify(phrase)
      .match(/\{\w+\}/g)
      ?.sort(),
  ]);
}

describe('the rule data', () => {
  it('names every lab value of the catalogue', () => {
    expect(Object.keys(SUBJECTS).sort()).toEqual(labValues.map(({ id }) => id).sort());
  });

  it('puts every category into one group', () => {
    expect(GROUPS.flatMap(({ categoryIds }) => categoryIds).sort()).toEqual(
      categories.map(({ id }) => id).sort(),
    );
  });

  it('refers only to lab values that exist', () => {
    const findingKeys = [
      ...[...groupTexts, ...MEASURES].flatMap(({ when }) => when.flat()),
      ...INFLUENCES.flatMap(({ findings }) => findings),
    ];
    const labValueIds = [
      ...findingKeys.map((key) => key.split(':')[0]),
      ...GROUPS.flatMap((group) => group.labValueIds),
      ...Object.keys(CRITICAL_RANGES),
    ];

    expect(labValueIds.filter((id) => findLabValue(id) === null)).toEqual([]);
  });

  it('refers only to groups that exist', () => {
    const groupIds = GROUPS.map(({ id }) => id);

    expect(groupTexts.filter(({ groupId }) => !groupIds.includes(groupId))).toEqual([]);
  });

  it('has a listed ingredient for every influence of a medication', () => {
    const unreachableInfluences = INFLUENCES.filter(
      ({ kind, atcPrefixes }) =>
        kind === 'medication' &&
        !INGREDIENTS.some(({ atcCode }) =>
          atcPrefixes.some((prefix) => atcCode.startsWith(prefix)),
        ),
    );

    expect(unreachableInfluences).toEqual([]);
  });
});

it.each(['de', 'es'])('the phrases in %s have the placeholders of the English ones', (language) => {
  expect(listPlaceholders(PHRASES[language])).toEqual(listPlaceholders(PHRASES.en));
});
