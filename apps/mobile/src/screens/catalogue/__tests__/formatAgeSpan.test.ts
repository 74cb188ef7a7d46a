import { labValues } from '@venula/catalogue';
import { createTranslate } from '../../../i18n/translate';
import { formatAgeSpan } from '../formatAgeSpan';

const t = createTranslate('en');

it.each([
  [0, 120, 'All ages'],
  [18, 120, '18 years and over'],
  [18, 50, '18–49 years'],
  [1, 2, '1 year'],
  [0, 18, 'Under 18 years'],
  [0, 0.002, 'Under 1 day'],
  [0.04, 0.08, '15 days to under 1 month'],
  [0.17, 0.33, '2 months to under 4 months'],
  [0.5, 2, '6 months to under 2 years'],
  [1.25, 120, '15 months and over'],
])('words the ages %d to %d as "%s"', (ageMinYears, ageMaxYears, expectedText) => {
  expect(formatAgeSpan({ ageMinYears, ageMaxYears }, t)).toBe(expectedText);
});

it('words no catalogue rule as an empty span', () => {
  const texts = labValues.flatMap(({ rangeRules }) =>
    rangeRules.map((rule) => formatAgeSpan(rule, t)),
  );

  expect(texts.filter((text) => /^(.+) to under \1$/.test(text))).toEqual([]);
});
