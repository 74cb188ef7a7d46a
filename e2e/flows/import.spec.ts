import { queryDatabase } from '@venula/server/testing';
import { submitCredentials } from '../support/accountSteps.ts';
import { getResultRow } from '../support/drawSteps.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  addPhotos,
  chooseFiles,
  confirmReview,
  getLine,
  getSamplePath,
  selectEntryMethod,
  uploadPdf,
  waitForReview,
  WITH_CONSENT,
} from '../support/importSteps.ts';
import { createCredentials } from '../support/testAccount.ts';
import { getChart } from '../support/trendDriver.ts';

const CUMULATIVE_REPORT = getSamplePath('de-cumulative-landscape.pdf');

/** A virtualised list renders only what is in view, so the whole review must fit. */
const TALL_VIEWPORT = { width: 390, height: 6000 };

/** Prints a report with two draw dates to a PDF. */
async function printTwoDateReport(browser) {
  const page = await browser.newPage();
  await page.setContent(`
    <h1>Laboratory report</h1>
    <table cellpadding="12" style="text-align: left">
      <tr><th>Test</th><th>15 Jan 2024</th><th>20 Mar 2025</th><th>Unit</th><th>Reference range</th></tr>
      <tr><td>Haemoglobin</td><td>11.4</td><td>13.1</td><td>g/dL</td><td>12.0 - 16.0</td></tr>
      <tr><td>Ferritin</td><td>18</td><td>46</td><td>ng/mL</td><td>15 - 150</td></tr>
    </table>`);
  const buffer = await page.pdf();
  await page.close();
  return { name: 'report.pdf', mimeType: 'application/pdf', buffer };
}

async function registerThroughScreens(app, credentials) {
  await app.pressButton('Create account');
  await submitCredentials(app, credentials, 'Create account');
  await app.getField('Birth date').fill('1985-03-14');
  await app.getField('Biological sex').selectOption('female');
  await app.pressButton('Continue');
}

function getGroupHeadings(page) {
  return page.getByRole('heading', { level: 2, name: /^\d+ \w+ \d{4}$/ });
}

test('acceptance check 5: two dates become two draws, without the skipped line', async ({
  app,
  page,
  browser,
}) => {
  const account = await app.openSignedIn(WITH_CONSENT);
  await uploadPdf(app, await printTwoDateReport(browser));
  await waitForReview(app);
  await expect(getGroupHeadings(page)).toHaveText(['20 March 2025', '15 January 2024']);

  await getLine(app, 'Ferritin, 46 ng/mL').click();
  await confirmReview(app);

  await expect(page.getByTestId('draw-row')).toHaveCount(2);
  const { draws } = await account.fetchSnapshot();
  const entries = draws.map(({ date, results }) => [date, results.map(({ value }) => value)]);
  expect(Object.fromEntries(entries)).toEqual({ '2024-01-15': [11.4, 18], '2025-03-20': [13.1] });
});

test('acceptance check 6: Cancel saves no draw and deletes the import', async ({
  app,
  page,
  server,
}) => {
  const account = await app.openSignedIn(WITH_CONSENT);
  await uploadPdf(app, CUMULATIVE_REPORT);
  await waitForReview(app);

  await app.pressButton('Cancel');
  await app.pressButton('Discard');

  await expect(page.getByRole('tab', { name: 'Draws' })).toBeVisible();
  expect((await account.fetchSnapshot()).draws).toEqual([]);
  const sql = 'select id from imports where user_id = $1';
  await expect.poll(() => queryDatabase(server.databaseUrl, sql, [account.userId])).toEqual([]);
});

test('acceptance check 9: with AI off, Import report says so and sends nothing', async ({
  app,
  page,
}) => {
  await app.openSignedIn({ profile: { aiConsent: false } });
  await app.getButton('Import report').waitFor();
  await page.waitForLoadState('networkidle');
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await app.pressButton('Import report');

  await expect(app.getText('AI features are off')).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
  expect(requestedUrls).toEqual([]);
});

test('a new user turns a cumulative report into draws with verdicts and a trend', async ({
  app,
  page,
  server,
}) => {
  const credentials = createCredentials();
  await app.openAsVisitor();
  await registerThroughScreens(app, credentials);
  await app.pressButton('Import report');
  await app.pressButton('Turn on AI features');
  await chooseFiles(app, CUMULATIVE_REPORT, () => selectEntryMethod(app, 'pdf'));
  await waitForReview(app);
  const phoneViewport = page.viewportSize();
  await page.setViewportSize(TALL_VIEWPORT);
  await expect(getGroupHeadings(page)).toHaveText([
    '13 June 2025',
    '3 February 2025',
    '1 October 2024',
    '19 January 2024',
    '5 October 2023',
  ]);
  await page.setViewportSize(phoneViewport);

  await getLine(app, 'Haemoglobin, 14.7 g/dl').click();
  await confirmReview(app);

  await app.pressButton(/^5 October 2023, /);
  await expect(app.getButton(/, 6800 \/µl, Unit differs/)).toBeVisible();
  await expect(getResultRow(app, 'Haemoglobin')).toHaveAccessibleName(/15\.5 g\/dl, In range/i);
  await getResultRow(app, 'Haemoglobin').click();
  await expect(getChart(app)).toBeVisible();
  await expect(app.getButton(/^16\.1 g\/dl, High/i)).toBeVisible();
  const rows = await queryDatabase(
    server.databaseUrl,
    `select value::float8 from results join users on users.id = results.user_id
     where email = $1 and lab_value_id = 'haemoglobin' order by value`,
    [credentials.email],
  );
  expect(rows).toEqual([{ value: 15.2 }, { value: 15.5 }, { value: 16.1 }]);
});

test('a photo of a report is read and saved', async ({ app }) => {
  const account = await app.openSignedIn(WITH_CONSENT);
  await addPhotos(app, getSamplePath('de-final-report-photo.jpg'));

  await app.pressButton('Read 1 page');
  await waitForReview(app);
  await confirmReview(app);

  await expect(getResultRow(app, 'Haemoglobin')).toHaveAccessibleName(/15\.4 g\/dl/i);
  const [draw] = (await account.fetchSnapshot()).draws;
  expect(draw.source).toBe('photo');
  expect(draw.results).toContainEqual(
    expect.objectContaining({ labValueId: 'haemoglobin', value: 15.4 }),
  );
});
