import { buildContextEntry, buildDraw } from '@venula/domain/testing';
import { createSummaryGenerator } from '@venula/server';
import { startLanguageModelServer } from '@venula/server/testing/language-model';
import { openLatestDraw } from '../support/drawSteps.ts';
import { test as baseTest, expect } from '../support/fixtures.ts';
import { startTestServer } from '../support/testServer.ts';

const test = baseTest.extend({
  model: [
    async ({}, use) => {
      const model = await startLanguageModelServer();
      await use(model);
      await model.close();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ model }, use) => {
      const server = await startTestServer({
        summaryGenerator: createSummaryGenerator(model.settings),
      });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
});

test('acceptance check 8: the request has the medication of that date, and the disclaimer follows the text', async ({
  app,
  page,
  model,
}) => {
  const contextEntries = [
    buildContextEntry({
      kind: 'medication',
      text: 'Metformin',
      validFrom: '2021-01-01',
      validTo: '2022-12-31',
    }),
    buildContextEntry({ kind: 'medication', text: 'Ramipril', validFrom: '2023-01-01' }),
  ];
  await app.openSignedIn({
    profile: { aiConsent: true },
    drawSet: { draws: [buildDraw({ date: '2021-06-15' })], contextEntries },
  });
  await openLatestDraw(app);
  await app.pressButton('Summarise');

  await page.getByRole('radio', { name: 'Simple' }).click();
  await app.pressButton('Generate summary');

  const textBox = await app.getText('This text is from the language model.').boundingBox();
  const disclaimerBox = await app.getText(app.t('common.disclaimer')).last().boundingBox();
  const prompt = JSON.stringify(model.requests.at(-1).body.messages);
  expect(prompt).toContain('Metformin');
  expect(prompt).not.toContain('Ramipril');
  expect(disclaimerBox.y).toBeGreaterThan(textBox.y + textBox.height);
  await expect(app.getText(/^Written by a language model/)).toBeVisible();
});
