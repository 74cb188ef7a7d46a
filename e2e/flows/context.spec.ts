import { expect, test } from '../support/fixtures.ts';

test('a medication chosen from the suggestions is saved with its ATC code', async ({ app }) => {
  const account = await app.openSignedIn();
  await app.openTab('Context');
  await app.pressButton('Add an entry');

  await app.getField('Medicine or supplement').fill('Euthyrox');
  await app.pressButton(/^Levothyroxine, /);
  await app.getField('From').fill('2024-05-02');
  await app.pressButton('Save');

  await expect(app.getButton('Levothyroxine, Medication, since May 2024')).toBeVisible();
  await expect.poll(account.fetchSnapshot).toMatchObject({
    contextEntries: [
      { text: 'Levothyroxine', drugCode: 'H03AA01', validFrom: '2024-05-02', validTo: null },
    ],
  });
});
