import { readFile } from 'node:fs/promises';
import { buildDraw, buildResult } from '@venula/domain/testing';
import { getResultRow, openLatestDraw } from '../support/drawSteps.ts';
import { expect, test } from '../support/fixtures.ts';

test('converts every value and keeps the originals visible and stored', async ({ app }) => {
  const results = [
    buildResult({ labValueId: 'vitamin-d', value: 75, unit: 'nmol/L' }),
    buildResult({ labValueId: 'glucose', value: 5, unit: 'mmol/L' }),
  ];
  const account = await app.openSignedIn({ drawSet: { draws: [buildDraw({ results })] } });
  await openLatestDraw(app);

  await app.pressButton('Convert all');

  await expect(getResultRow(app, 'Vitamin D')).toContainText('30.0 ng/mL');
  await expect(app.getText('Converted from 75 nmol/L')).toBeVisible();
  await expect
    .poll(async () => (await account.fetchSnapshot()).draws[0].results)
    .toMatchObject([
      { value: 30, unit: 'ng/mL', originalValue: 75, originalUnit: 'nmol/L' },
      { value: 90, unit: 'mg/dL', originalValue: 5, originalUnit: 'mmol/L' },
    ]);
});

test('stores a printed range as the own range', async ({ app }) => {
  const result = buildResult({ value: 22, printedRange: { low: 30, high: 400, unit: 'µg/L' } });
  const account = await app.openSignedIn({
    drawSet: { draws: [buildDraw({ results: [result] })] },
  });
  await openLatestDraw(app);

  await app.pressButton('Use the printed range');
  await app.pressButton('Use this range');

  await expect(getResultRow(app, 'Ferritin')).toHaveAccessibleName(/Low, Your own range 30–400/);
  await expect
    .poll(async () => (await account.fetchSnapshot()).overrides)
    .toMatchObject([{ labValueId: 'ferritin', low: 30, high: 400 }]);
});

test('shares the document for the doctor while offline', async ({ app, page }) => {
  await app.openSignedIn({ drawSet: { draws: [buildDraw({ reason: 'Tiredness' })] } });
  await openLatestDraw(app);
  await app.setOffline(true);

  const downloadEvent = page.waitForEvent('download');
  await app.pressButton('Share as PDF');

  const download = await downloadEvent;
  expect(await readFile(await download.path(), 'utf8')).toMatch(/Tiredness.*Ferritin/s);
});
