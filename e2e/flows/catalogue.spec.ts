import { findDefaultRange, findLabValue } from '@venula/catalogue';
import { formatRange } from '@venula/domain';
import {
  buildCustomLabValue,
  buildDraw,
  buildRangeOverride,
  buildResult,
} from '@venula/domain/testing';
import { buildDraws } from '../support/buildDraws.ts';
import { openLabValue, openVisitorCatalogue, searchCatalogue } from '../support/catalogueSteps.ts';
import { getResultRow, openLatestDraw } from '../support/drawSteps.ts';
import { expect, test } from '../support/fixtures.ts';

const ferritin = findLabValue('ferritin');

test('acceptance check 1: a visitor finds ferritin and reads its detail without a server', async ({
  app,
  page,
  server,
}) => {
  await page.route(`${server.url}/**`, (route) => route.abort());
  await openVisitorCatalogue(app);

  await searchCatalogue(app, 'ferritin');
  await app.pressButton(/^Ferritin, /);

  const range = formatRange(findDefaultRange('ferritin', 'male', 40), 'en');
  await expect(app.getText('ng/mL').first()).toBeVisible();
  await expect(app.getText('Serum')).toBeVisible();
  await expect(app.getText(`${range} ng/mL`)).toBeVisible();
  await expect(app.getText(ferritin.descriptions.en)).toBeVisible();
});

test('acceptance check 4: an override changes the verdict in the draw and in Trend', async ({
  app,
}) => {
  await app.openSignedIn({ drawSet: buildDraws(app.today, [[3, { haemoglobin: '11.4' }]]) });
  await openLatestDraw(app);
  await expect(getResultRow(app, 'Haemoglobin')).toContainText('Low');
  await app.pressButton('Back');

  await app.openTab('Catalogue');
  await openLabValue(app, 'haemoglobin');
  await app.pressButton('Override range');
  await app.getField('Lower limit').fill('11');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await openLatestDraw(app);
  await expect(getResultRow(app, 'Haemoglobin')).toContainText('In range');
  await getResultRow(app, 'Haemoglobin').click();
  await expect(app.getButton(/^11\.4 g\/dL, In range, /)).toBeVisible();
});

test('acceptance check 10: a lab value appears in Spanish after the language is switched', async ({
  app,
  page,
}) => {
  await app.openSignedIn();
  await app.openTab('Settings');

  await app.getField(app.t('settings.language')).selectOption('es');
  await page.getByRole('tab', { name: 'Catálogo' }).click();
  await app.pressButton(/^Hierro y /);
  await app.pressButton(/^Ferritina, /);

  await expect(page.getByRole('heading', { name: 'Ferritina', exact: true })).toBeVisible();
  await expect(app.getText(ferritin.descriptions.es)).toBeVisible();
});

test('a cleared bound of an override stays open', async ({ app }) => {
  const account = await app.openSignedIn({
    drawSet: {
      ...buildDraws(app.today, [[3, { 'hdl-cholesterol': '95' }]]),
      overrides: [buildRangeOverride({ labValueId: 'hdl-cholesterol', low: 40, high: 80 })],
    },
  });
  await app.openTab('Catalogue');
  await openLabValue(app, 'hdl-cholesterol');

  await app.pressButton('Edit your range');
  await app.getField('Upper limit').clear();
  await app.pressButton('Save');
  await app.pressButton('Show my trend');

  await expect(app.getButton(/^95 mg\/dL, In range, /)).toBeVisible();
  await expect.poll(account.fetchSnapshot).toMatchObject({ overrides: [{ low: 40, high: null }] });
});

test('closing an edited override asks first, and keeps the input on a refusal', async ({ app }) => {
  await app.openSignedIn();
  await app.openTab('Catalogue');
  await openLabValue(app, 'ferritin');
  await app.pressButton('Override range');
  await app.getField('Lower limit').fill('33');

  await app.pressButton('Close');
  await app.pressButton('Keep editing');

  await expect(app.getField('Lower limit')).toHaveValue('33');
});

test('a search without a match is added as a custom value', async ({ app }) => {
  const account = await app.openSignedIn();
  await app.openTab('Catalogue');
  await searchCatalogue(app, 'Zonulin');

  await app.pressButton('Add as a custom value');
  await app.getField('Unit').fill('ng/mL');
  await app.getField('Upper limit').fill('48,5');
  await app.pressButton('Save');

  await expect(app.getButton('Zonulin, Custom value, Serum, ng/mL')).toBeVisible();
  await expect.poll(account.fetchSnapshot).toMatchObject({
    customValues: [{ name: 'Zonulin', unit: 'ng/mL', low: null, high: 48.5 }],
  });
});

test('deleting a custom value names its results and deletes them', async ({ app }) => {
  const customValue = buildCustomLabValue();
  const draws = ['2024-03-01', '2025-03-01'].map((date) =>
    buildDraw({
      date,
      results: [buildResult({ labValueId: null, customLabValueId: customValue.id })],
    }),
  );
  const account = await app.openSignedIn({ drawSet: { customValues: [customValue], draws } });
  await app.openTab('Catalogue');
  await app.pressButton('Your custom values, 1 value');
  await app.pressButton(/^Zonulin, /);

  await app.pressButton('Delete custom value');
  await expect(app.getText(/^Its 2 results are deleted with it/)).toBeVisible();
  await app.pressButton('Delete');

  await expect(app.getText('No custom values')).toBeVisible();
  await expect
    .poll(account.fetchSnapshot)
    .toMatchObject({ customValues: [], draws: [{ results: [] }, { results: [] }] });
});
