import { buildDraws } from '../support/buildDraws.ts';
import { expect, test } from '../support/fixtures.ts';
import { getChart, getValueRow } from '../support/trendDriver.ts';

test('acceptance check 2: an empty account offers Add draw and Import report', async ({ app }) => {
  await app.openSignedIn();

  await expect(app.getText('No blood draws yet')).toBeVisible();
  await expect(app.getButton('Add draw')).toBeEnabled();
  await expect(app.getButton('Import report')).toBeEnabled();
});

test('a value that is pinned from its trend appears on the Dashboard', async ({ app }) => {
  const account = await app.openSignedIn({
    drawSet: buildDraws(app.today, [[5, { ferritin: '6' }]]),
  });
  await app.pressButton('Ferritin · Low');

  await app.pressButton('Pin to Dashboard');
  await app.pressButton('Back');

  await expect(getValueRow(app, 'ferritin')).toBeVisible();
  await expect
    .poll(async () => (await account.fetchSnapshot()).profile.pinnedLabValueIds)
    .toEqual(['ferritin']);
});

test('a search of all values finds one of an earlier draw and opens its trend', async ({
  app,
  page,
}) => {
  const drawSet = buildDraws(app.today, [
    [400, { tsh: '2.1' }],
    [5, { ferritin: '80' }],
  ]);
  await app.openSignedIn({ drawSet });
  await page.getByRole('button', { name: 'All values' }).click();
  await expect(getValueRow(app, 'ferritin')).toBeVisible();

  await page.getByRole('searchbox').fill('thyrotropin');
  await expect(getValueRow(app, 'ferritin')).toBeHidden();
  await getValueRow(app, 'tsh').click();

  await expect(getChart(app)).toHaveAccessibleName(/^Chart with 1 point/);
});
