import { buildDraw } from '@venula/domain/testing';
import { getResultRow, openLatestDraw } from '../support/drawSteps.ts';
import { expect, test } from '../support/fixtures.ts';

test('acceptance check 12: a saved draw opens offline, and Summarise needs a connection', async ({
  app,
  page,
}) => {
  await app.openSignedIn({ profile: { aiConsent: true }, drawSet: { draws: [buildDraw()] } });
  await page.getByRole('tablist').waitFor();
  await app.setOffline(true);

  await openLatestDraw(app);

  await expect(getResultRow(app, 'Ferritin')).toContainText('80 ng/mL');
  await expect(app.getButton('Summarise')).toBeDisabled();
  await expect(app.getText('Needs a connection')).toBeVisible();
});

test('an edit made offline arrives after reconnecting', async ({ app }) => {
  const account = await app.openSignedIn({ drawSet: { draws: [buildDraw()] } });
  async function fetchStoredValue(): Promise<number> {
    return (await account.fetchSnapshot()).draws[0].results[0].value;
  }
  await openLatestDraw(app);
  await app.setOffline(true);
  await app.pressButton('Edit draw');
  await app.getField('Ferritin').fill('41,5');
  await app.pressButton('Save');
  await expect(getResultRow(app, 'Ferritin')).toContainText('41.5 ng/mL');
  expect(await fetchStoredValue()).toBe(80);

  await app.setOffline(false);

  await expect.poll(fetchStoredValue).toBe(41.5);
});
