import { buildDraw, buildResult } from '@venula/domain/testing';
import {
  getResultRow,
  openLatestDraw,
  openNewDrawEditor,
  searchLabValue,
} from '../support/drawSteps.ts';
import { expect, test } from '../support/fixtures.ts';

/** The light theme's `low` token, #6643CC. */
const LOW_COLOR = 'rgb(102, 67, 204)';

test('acceptance check 3: a low haemoglobin shows a low colour, icon and text', async ({
  app,
  page,
}) => {
  const account = await app.openSignedIn();
  await openNewDrawEditor(app);
  await searchLabValue(app, 'haemoglobin');
  await page.getByRole('dialog').getByText('Haemoglobin', { exact: true }).click();
  await expect(app.getField('Haemoglobin')).toBeFocused();
  await page.keyboard.type('11,4');

  await app.pressButton('Save');

  const row = getResultRow(app, 'Haemoglobin');
  await expect(row.getByText('Low', { exact: true })).toHaveCSS('color', LOW_COLOR);
  await expect(row.getByTestId('icon-arrow-down-circle')).toHaveCSS('color', LOW_COLOR);
  await expect
    .poll(async () => (await account.fetchSnapshot()).draws)
    .toMatchObject([{ date: app.today, results: [{ labValueId: 'haemoglobin', value: 11.4 }] }]);
});

test('repeats the last tests and skips the value left blank', async ({ app, page }) => {
  const results = [
    buildResult({ labValueId: 'tsh', value: 2, unit: 'mIU/L' }),
    buildResult({ labValueId: 'ferritin' }),
    buildResult({ labValueId: 'inr', value: 1.1, unit: '' }),
  ];
  const account = await app.openSignedIn({ drawSet: { draws: [buildDraw({ results })] } });
  await openNewDrawEditor(app);

  await app.pressButton('Use the same tests as last time');
  await expect(app.getField('TSH')).toBeFocused();
  await page.keyboard.type('0,01');
  await page.getByRole('checkbox', { name: 'Less than' }).click();
  await app.pressButton('Next value');
  await app.pressButton('Next value');
  await page.keyboard.type('1.0');
  await app.pressButton('Save');

  await expect
    .poll(async () => (await account.fetchSnapshot()).draws.find(({ date }) => date === app.today))
    .toMatchObject({
      results: [
        { labValueId: 'tsh', value: 0.01, comparator: '<' },
        { labValueId: 'inr', value: 1, unit: '' },
      ],
    });
});

test('deletes a draw after the confirmation', async ({ app }) => {
  const account = await app.openSignedIn({ drawSet: { draws: [buildDraw()] } });
  await openLatestDraw(app);
  await app.pressButton('Edit draw');

  await app.pressButton('Delete draw');
  await app.pressButton('Delete');

  await expect(app.getText(app.t('draws.empty.message'))).toBeVisible();
  await expect.poll(async () => (await account.fetchSnapshot()).draws).toEqual([]);
});
