import type { Locator } from '@playwright/test';
import { addDays } from '@venula/domain';
import { buildContextEntry } from '@venula/domain/testing';
import type { AppDriver } from '../support/appDriver.ts';
import { buildDraws } from '../support/buildDraws.ts';
import { expect, test } from '../support/fixtures.ts';
import { getChart, openTrend } from '../support/trendDriver.ts';

/** Opens three draws across four years. A medication is valid only around the first. */
async function openFerritinTrend(app: AppDriver) {
  const drawSet = buildDraws(app.today, [
    [1500, { ferritin: '9' }],
    [750, { ferritin: '84' }],
    [40, { ferritin: '58' }],
  ]);
  const medication = buildContextEntry({
    kind: 'medication',
    text: 'Ferrous sulfate',
    validFrom: addDays(app.today, -1600),
    validTo: addDays(app.today, -1400),
  });
  await openTrend(app, 'ferritin', { drawSet: { ...drawSet, contextEntries: [medication] } });
}

function getSelectedPoint(app: AppDriver, valueText: string): Locator {
  return app.page.getByRole('group', { name: new RegExp(`^${valueText} ng/mL, `) });
}

test('acceptance check 7: 1y shows one point and All shows three, over the band', async ({
  app,
  page,
}) => {
  await openFerritinTrend(app);

  await page.getByRole('radio', { name: '1y' }).click();
  await expect(getChart(app)).toHaveAccessibleName(/^Chart with 1 point, .* Range 13–150$/);

  await page.getByRole('radio', { name: 'All' }).click();
  await expect(getChart(app)).toHaveAccessibleName(/^Chart with 3 points, .* Range 13–150$/);
});

test('a tapped point shows the context of its date', async ({ app }) => {
  await openFerritinTrend(app);
  await expect(getSelectedPoint(app, '58')).toContainText('No context logged for this date');

  await getChart(app).click({ position: { x: 12, y: 150 } });

  await expect(getSelectedPoint(app, '9')).toContainText('Ferrous sulfate');
});

test('a drag selects the point under the finger', async ({ app, page }) => {
  await openFerritinTrend(app);
  const box = await getChart(app).boundingBox();

  await page.mouse.move(box.x + 270, box.y + 100);
  await page.mouse.down();
  await page.mouse.move(box.x + 150, box.y + 100, { steps: 12 });

  await expect(getSelectedPoint(app, '84')).toBeVisible();
});

test('the list of a long history scrolls to its oldest measurement', async ({ app, page }) => {
  const rows = Array.from({ length: 40 }, (_, index) => [
    index * 30,
    { ferritin: `${index + 20}` },
  ]);
  await openTrend(app, 'ferritin', { drawSet: buildDraws(app.today, rows) });
  await getChart(app).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(await app.getButton(/^59 ng\/mL, /).isVisible()).toBe(true);
  }).toPass();
});

test.describe('user report 6: fT4 1.2 ng/dL, then 15.4 pmol/L', () => {
  function openFreeT4Trend(app: AppDriver) {
    const drawSet = buildDraws(app.today, [
      [400, { 'free-t4': '1.2 ng/dL' }],
      [40, { 'free-t4': '15.4 pmol/L' }],
    ]);
    return openTrend(app, 'free-t4', { drawSet });
  }

  test('the second result is listed and not plotted', async ({ app }) => {
    await openFreeT4Trend(app);

    await expect(getChart(app)).toHaveAccessibleName(/^Chart with 1 point/);
    await expect(app.getButton(/^15.4 pmol\/L, Unit differs/)).toBeVisible();
  });

  test('the line is flat once it is converted', async ({ app }) => {
    const account = await openFreeT4Trend(app);

    await app.pressButton('Convert to ng/dL');

    await expect(app.getText(/^±0 since/)).toBeVisible();
    await expect
      .poll(async () => (await account.fetchSnapshot()).draws.flatMap(({ results }) => results))
      .toContainEqual(expect.objectContaining({ value: 1.2, unit: 'ng/dL', originalValue: 15.4 }));
  });
});
