import { createTranslate } from '../../../i18n/translate';
import { describeCounts } from '../describeCounts';

it.each([
  [{ inRange: 3 }, ['All in range']],
  [{ inRange: 3, notAssessed: 2 }, ['2 not assessed']],
  [{ inRange: 3, low: 2, high: 1 }, ['2 low', '1 high']],
  [{}, []],
])('words %j as %j', (fields, expectedLabels) => {
  const counts = { low: 0, inRange: 0, high: 0, notAssessed: 0, ...fields };

  expect(describeCounts(counts, createTranslate('en')).map(({ label }) => label)).toEqual(
    expectedLabels,
  );
});
