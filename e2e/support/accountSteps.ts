import type { Credentials } from '@venula/domain';
import type { AppDriver } from './appDriver.ts';

/** Fills the e-mail and password fields and presses the button `submitLabel`. */
export async function submitCredentials(
  app: AppDriver,
  { email, password }: Credentials,
  submitLabel = app.t('auth.signIn'),
): Promise<void> {
  await app.getField(app.t('auth.email')).fill(email);
  await app.getField(app.t('auth.password')).fill(password);
  await app.pressButton(submitLabel);
}

/** Goes from Welcome to the second step of the password reset. */
export async function requestResetCode(app: AppDriver, email: string): Promise<void> {
  await app.pressButton(app.t('auth.signIn'));
  await app.getField(app.t('auth.email')).fill(email);
  await app.pressButton(app.t('auth.login.forgotPassword'));
  await app.pressButton(app.t('auth.sendCode'));
  await app.getField(app.t('auth.code')).waitFor();
}

/** Opens the Settings row named `title`. */
export async function openSettingsRow(app: AppDriver, title: string): Promise<void> {
  await app.openTab('Settings');
  await app.page
    .getByRole('button')
    .filter({ has: app.getText(title) })
    .click();
}
