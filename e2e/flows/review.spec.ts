import { DOUBTFUL_REPORT, openReviewOf } from '../support/doubtfulReport.ts';
import { expect, test } from '../support/fixtures.ts';
import { confirmReview, getLine } from '../support/importSteps.ts';

test('the server stores each decision of the review', async ({ app, page }) => {
  const account = await openReviewOf(app, DOUBTFUL_REPORT);

  await app.pressButton('Convert');
  await app.pressButton('Edit value: Creatinine');
  await app.getField('Value').fill('0,82');
  await app.pressButton('Apply');
  await app.pressButton('Add as custom: Zonulin');
  await app.getField('Edit date: 18 November 2026').fill('2026-11-17');
  await page.mouse.wheel(0, 2000);
  await app.pressButton('Keep both: Ferritin');
  await confirmReview(app);

  const { draws, customValues } = await account.fetchSnapshot();
  const getResults = (date) => draws.find((draw) => draw.date === date).results;
  expect(customValues).toMatchObject([{ name: 'Zonulin', unit: 'ng/ml', high: 48 }]);
  expect(getResults('2026-11-17')).toMatchObject([
    { labValueId: 'haemoglobin', value: 11.4 },
    { labValueId: 'creatinine', value: 0.82 },
    { customLabValueId: customValues[0].id, value: 41 },
  ]);
  expect(getResults('2026-04-06')).toMatchObject([
    { labValueId: 'tsh', value: 3.9 },
    { labValueId: 'ferritin', value: 4.1 },
    { labValueId: 'ferritin', value: 41 },
    { labValueId: 'vitamin-d', value: 30, originalValue: 75, originalUnit: 'nmol/l' },
  ]);
});

test('after a lost response, an edit is refused and the retry saves each value once', async ({
  app,
  page,
}) => {
  const account = await openReviewOf(app, DOUBTFUL_REPORT);
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route('**/draw-sets', dropResponse, { times: 1 });
  await app.pressButton('Confirm 3 values');
  await app.getButton('Try again').waitFor();

  await getLine(app, 'Haemoglobin, 11.4 g/dl').click();
  await expect(app.getText(/^Finish saving first/)).toBeVisible();
  await app.pressButton('Try again');

  await expect(page.getByTestId('draw-row')).toHaveCount(2);
  const { draws } = await account.fetchSnapshot();
  const values = draws.flatMap(({ results }) => results.map(({ value }) => value));
  expect(values.sort((first, second) => first - second)).toEqual([3.9, 4.1, 8.2, 11.4, 75]);
});
