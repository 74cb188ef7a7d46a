import { requestResetCode, submitCredentials } from '../support/accountSteps.ts';
import { createCredentials } from '../support/testAccount.ts';
import type { AppDriver } from '../support/appDriver.ts';
import type { Scene } from './scene.ts';

export const authScenes: Scene[] = [
  {
    name: 'welcome',
    isMain: true,
    async open(app: AppDriver): Promise<void> {
      await app.openAsVisitor();
      await app.getText(app.t('auth.welcome.title')).waitFor();
    },
  },
  {
    name: 'register',
    async open(app: AppDriver): Promise<void> {
      await app.openAsVisitor();
      await app.pressButton(app.t('auth.createAccount'));
      await app.getText(app.t('auth.register.promise')).waitFor();
    },
  },
  {
    name: 'register-invalid',
    async open(app: AppDriver): Promise<void> {
      await app.openAsVisitor();
      await app.pressButton(app.t('auth.createAccount'));
      const credentials = { email: 'patient', password: 'short' };
      await submitCredentials(app, credentials, app.t('auth.createAccount'));
      await app.page.getByRole('alert').first().waitFor();
    },
  },
  {
    name: 'sign-in-refused',
    async open(app: AppDriver): Promise<void> {
      await app.openAsVisitor();
      await app.pressButton(app.t('auth.signIn'));
      await submitCredentials(app, createCredentials());
      await app.getText(app.t('errors.invalid_credentials')).waitFor();
    },
  },
  {
    name: 'password-reset',
    async open(app: AppDriver): Promise<void> {
      await app.openAsVisitor();
      await requestResetCode(app, createCredentials().email);
    },
  },
  {
    name: 'profile-setup',
    isMain: true,
    async open(app: AppDriver): Promise<void> {
      await app.openSignedIn({ profile: null });
      await app.getText(app.t('auth.profile.reason')).waitFor();
    },
  },
  {
    name: 'email-verification',
    async open(app: AppDriver): Promise<void> {
      await app.openSignedIn({ isEmailVerified: false });
      await app.pressButton(app.t('auth.verification.enterCode'));
      await app.getField(app.t('auth.code')).waitFor();
    },
  },
];
