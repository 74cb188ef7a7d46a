import { requestResetCode, submitCredentials } from '../support/accountSteps.ts';
import { expect, test } from '../support/fixtures.ts';
import { waitForMailCode } from '../support/mailCodes.ts';
import { createCredentials } from '../support/testAccount.ts';

test('a new user registers, sets up the profile and reaches the dashboard', async ({ app }) => {
  await app.openAsVisitor();

  await app.pressButton('Create account');
  await submitCredentials(app, createCredentials(), 'Create account');
  await app.getField('Birth date').fill('1985-03-14');
  await app.getField('Biological sex').selectOption('male');
  await app.pressButton('Continue');

  await expect(app.getText('No blood draws yet')).toBeVisible();
});

test('a wrong password is shown in the form, and the right one signs in', async ({ app }) => {
  const account = await app.createAccount();
  await app.openAsVisitor();
  await app.pressButton('Sign in');

  await submitCredentials(app, { email: account.email, password: 'not the password' });
  await expect(app.getText('The e-mail address or password is wrong.')).toBeVisible();
  await submitCredentials(app, account);

  await expect(app.getText('No blood draws yet')).toBeVisible();
});

test('the code mailed to a corrected address verifies it', async ({ app }) => {
  const account = await app.openSignedIn({ isEmailVerified: false });
  const { email } = createCredentials();

  await app.pressButton('Enter the code');
  await app.pressButton('Change the address');
  await app.getField('E-mail address').fill(email);
  await app.pressButton('Send code');
  await app.getField('Code from the e-mail').fill(await waitForMailCode(app.server, email));
  await app.pressButton('Confirm');

  await expect(app.getText('No blood draws yet')).toBeVisible();
  await expect(app.getButton('Enter the code')).toBeHidden();
  expect((await account.fetchSnapshot()).profile).toMatchObject({ email, isEmailVerified: true });
});

test('the mailed code resets the password and signs in', async ({ app }) => {
  const account = await app.createAccount();
  await app.openAsVisitor();

  await requestResetCode(app, account.email);
  const resetCode = await waitForMailCode(app.server, account.email, 1);
  await app.getField('Code from the e-mail').fill(resetCode);
  await app.getField('New password').fill('a new long password');
  await app.pressButton('Save and sign in');

  await expect(app.getText('No blood draws yet')).toBeVisible();
  await expect(account.fetchSnapshot()).rejects.toThrow('401');
});
