import { openSettingsRow } from '../support/accountSteps.ts';
import type { AppDriver } from '../support/appDriver.ts';
import type { Scene } from './scene.ts';

export const settingsScenes: Scene[] = [
  {
    name: 'settings',
    isMain: true,
    async open(app: AppDriver): Promise<void> {
      await app.openSignedIn({ profile: { aiConsent: true } });
      await app.openTab('Settings');
      await app.getText(app.t('settings.aiFeaturesHint')).waitFor();
    },
  },
  {
    name: 'settings-profile',
    async open(app: AppDriver): Promise<void> {
      await app.openSignedIn();
      await openSettingsRow(app, app.t('settings.profile.title'));
      await app.getText(app.t('settings.profile.effect')).waitFor();
    },
  },
  {
    name: 'settings-export',
    async open(app: AppDriver): Promise<void> {
      await app.openWithDemoRecord();
      await openSettingsRow(app, app.t('settings.export.title'));
      await app.getText(app.t('settings.export.warning')).waitFor();
    },
  },
  {
    name: 'settings-delete-account',
    async open(app: AppDriver): Promise<void> {
      await app.openWithDemoRecord();
      await openSettingsRow(app, app.t('settings.deletion.title'));
      await app.getText(app.t('settings.deletion.warning')).waitFor();
    },
  },
  {
    name: 'settings-visitor',
    async open(app: AppDriver): Promise<void> {
      await app.openAsVisitor();
      await app.pressButton(app.t('settings.visitorTitle'));
      await app.getText(app.t('settings.about')).waitFor();
    },
  },
  {
    name: 'settings-privacy',
    async open(app: AppDriver): Promise<void> {
      await app.openSignedIn();
      await openSettingsRow(app, app.t('settings.privacy'));
      await app.getText(app.t('privacy.promise')).waitFor();
    },
  },
  {
    name: 'settings-about',
    async open(app: AppDriver): Promise<void> {
      await app.openSignedIn();
      await openSettingsRow(app, app.t('settings.about'));
      await app.getText(app.t('about.purpose')).waitFor();
    },
  },
];
