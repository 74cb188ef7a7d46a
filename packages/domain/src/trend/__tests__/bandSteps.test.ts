import { expect, it } from 'vitest';
import { buildLabValueDefinition, buildRangeRule } from '../../../test/builders.ts';
import { getBandSteps } from '../bandSteps.ts';

const SPAN = { start: '2020-01-01', end: '2026-01-01' };
const CHILD_RULE = buildRangeRule({ ageMinYears: 1, ageMaxYears: 18, low: 7, high: 150 });
const ADULT_RULE = buildRangeRule({ low: 15, high: 150 });

/** The default patient turns 18 on 10 March 2023. Each step is [start, end, low, high]. */
function listSteps(rangeRules, { span = SPAN, override = null, birthDate = '2005-03-10' } = {}) {
  const definition = buildLabValueDefinition({ rangeRules });
  return getBandSteps(span, { definition, override, profile: { sex: 'female', birthDate } }).map(
    ({ start, end, range }) => [start, end, range.low, range.high],
  );
}

it('steps on the birthday on which another rule applies', () => {
  expect(listSteps([ADULT_RULE, CHILD_RULE])).toEqual([
    ['2020-01-01', '2023-03-10', 7, 150],
    ['2023-03-10', '2026-01-01', 15, 150],
  ]);
});

it('orders the steps by date whatever the order of the rules', () => {
  const rules = [
    buildRangeRule({ ageMinYears: 19, high: 300 }),
    buildRangeRule({ ageMinYears: 16, ageMaxYears: 19, high: 200 }),
  ];

  expect(listSteps(rules)).toEqual([
    ['2021-03-10', '2024-03-10', 15, 200],
    ['2024-03-10', '2026-01-01', 15, 300],
  ]);
});

it('has no band for a child without a paediatric rule', () => {
  expect(listSteps([ADULT_RULE])).toEqual([['2023-03-10', '2026-01-01', 15, 150]]);
});

it('ends the band where the last rule ends', () => {
  expect(listSteps([CHILD_RULE])).toEqual([['2020-01-01', '2023-03-10', 7, 150]]);
});

it('does not step where only a rule of the other sex changes', () => {
  const rules = [buildRangeRule({ ageMinYears: 0 }), buildRangeRule({ sex: 'male', low: 30 })];

  expect(listSteps(rules)).toEqual([['2020-01-01', '2026-01-01', 15, 150]]);
});

it('steps on the first day on which a fractional age is reached', () => {
  const rules = [buildRangeRule({ ageMinYears: 0.5 })];

  expect(listSteps(rules, { birthDate: '2021-01-01' })[0][0]).toBe('2021-07-03');
});

it('includes a rule that starts on the last day', () => {
  const span = { start: '2020-01-01', end: '2023-03-10' };

  expect(listSteps([ADULT_RULE], { span })).toEqual([['2023-03-10', '2023-03-10', 15, 150]]);
});

it('has one step for an override', () => {
  const override = { low: 30, high: null };

  expect(listSteps([CHILD_RULE, ADULT_RULE], { override })).toEqual([
    ['2020-01-01', '2026-01-01', 30, null],
  ]);
});

it('has no band without a birth date', () => {
  expect(listSteps([ADULT_RULE], { birthDate: null })).toEqual([]);
});
