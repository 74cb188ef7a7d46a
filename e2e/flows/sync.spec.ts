import { expect, test } from '../support/fixtures.ts';
import { createDrawConflict, LOCAL_REASON, REMOTE_REASON } from '../support/syncSteps.ts';

test("a conflict keeps the other device's edit and shows the user's values", async ({ app }) => {
  const account = await createDrawConflict(app);

  await expect(app.getText('1 edit was not applied')).toBeVisible();
  await expect(app.getButton(new RegExp(REMOTE_REASON))).toBeVisible();
  await app.pressButton('Show what I entered');

  await expect(app.getText(/changed on another device/)).toBeVisible();
  await expect(app.getText(LOCAL_REASON)).toBeVisible();
  await expect(app.getText('12.4 g/dL')).toBeVisible();
  expect((await account.fetchSnapshot()).draws).toMatchObject([{ reason: REMOTE_REASON }]);
});

test('an edit made in an expired session arrives after signing in again', async ({ app }) => {
  const account = await app.openSignedIn();
  await app.openTab('Settings');
  await account.sendRequest('POST', '/auth/logout');
  await app.page.getByRole('radio', { name: 'Dark' }).click();

  await app.pressButton('Sign in again');
  await app.getField('Password').fill(account.password);
  const replay = app.page.waitForResponse(`${app.server.url}/profile`);
  await app.pressButton('Sign in');

  expect(await (await replay).json()).toMatchObject({ theme: 'dark' });
  await expect(app.getText('AI features')).toBeVisible();
  await expect(app.getButton('Sign in again')).toBeHidden();
});
