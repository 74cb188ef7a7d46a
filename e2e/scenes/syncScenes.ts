import { createDrawConflict } from '../support/syncSteps.ts';
import type { AppDriver } from '../support/appDriver.ts';
import type { Scene } from './scene.ts';

export const syncScenes: Scene[] = [
  {
    name: 'sync-offline',
    async open(app: AppDriver): Promise<void> {
      await app.openWithDemoRecord();
      await app.openTab('Settings');
      await app.setOffline(true);
      await app.page.getByRole('switch', { name: app.t('settings.aiFeatures') }).click();
      await app.openTab('Draws');
      await app
        .getText(`${app.t('sync.offline')} · ${app.t('sync.pending', { count: 1 })}`)
        .waitFor();
    },
  },
  {
    name: 'sync-expired-session',
    async open(app: AppDriver): Promise<void> {
      const account = await app.openWithDemoRecord();
      await app.openTab('Draws');
      await account.sendRequest('POST', '/auth/logout');
      await app.setOffline(true);
      await app.getText(app.t('sync.offline')).waitFor();
      await app.setOffline(false);
      await app.getText(app.t('sync.expired.title')).waitFor();
    },
  },
  {
    name: 'sync-rejected-edits',
    async open(app: AppDriver): Promise<void> {
      await createDrawConflict(app);
      await app.pressButton(app.t('sync.rejected.show'));
      await app.getText(app.t('sync.rejected.conflict')).waitFor();
    },
  },
  {
    name: 'account-loading',
    async open(app: AppDriver): Promise<void> {
      // The handler never answers, which holds the request open.
      await app.page.route(`${app.server.url}/account`, () => undefined);
      await app.openSignedIn();
      await app.page.getByRole('progressbar').first().waitFor();
    },
  },
  {
    name: 'load-error',
    async open(app: AppDriver): Promise<void> {
      await app.page.route(`${app.server.url}/account`, (route) => route.abort());
      await app.openSignedIn();
      await app.getText(app.t('common.loadError.title')).waitFor();
    },
  },
  {
    name: 'render-error',
    async open(app: AppDriver): Promise<void> {
      await app.openSignedIn();
      await app.openTab('Settings');
      // The deletion screen folds its confirmation word while it renders.
      await app.page.evaluate('String.prototype.normalize = undefined');
      await app.pressButton(app.t('settings.deletion.title'));
      await app.getText(app.t('common.crash.title')).waitFor();
    },
  },
];
