import { buildDraws } from '../support/buildDraws.ts';
import type { AppDriver } from '../support/appDriver.ts';
import type { Scene } from './scene.ts';

const ABNORMAL_RESULTS = {
  haemoglobin: '10.2',
  ferritin: '6',
  'transferrin-saturation': '7',
  tsh: '6.1',
  crp: '24',
  alt: '88',
  ggt: '120',
  glucose: '131',
  sodium: '140',
  'free-t4': '15.2 pmol/L',
};

export const dashboardScenes: Scene[] = [
  {
    name: 'dashboard',
    isMain: true,
    async open(app: AppDriver): Promise<void> {
      await app.openWithDemoRecord();
      await app.getText(app.t('dashboard.latestDraw')).waitFor();
    },
  },
  {
    name: 'dashboard-empty',
    isMain: true,
    async open(app: AppDriver): Promise<void> {
      await app.openSignedIn();
      await app.getText(app.t('dashboard.empty.title')).waitFor();
    },
  },
  {
    name: 'dashboard-offline-many-abnormal',
    async open(app: AppDriver): Promise<void> {
      await app.openSignedIn({ drawSet: buildDraws(app.today, [[3, ABNORMAL_RESULTS]]) });
      await app.getText(app.t('dashboard.latestDraw')).waitFor();
      await app.setOffline(true);
      await app.getText(app.t('errors.needs_connection')).waitFor();
    },
  },
  {
    name: 'all-values',
    isMain: true,
    async open(app: AppDriver): Promise<void> {
      await app.openWithDemoRecord();
      await app.page.getByRole('button', { name: app.t('dashboard.allValues.title') }).click();
      await app.page.getByRole('searchbox').waitFor();
    },
  },
  {
    name: 'all-values-no-match',
    async open(app: AppDriver): Promise<void> {
      await app.openWithDemoRecord();
      await app.page.getByRole('button', { name: app.t('dashboard.allValues.title') }).click();
      await app.page.getByRole('searchbox').fill('Zonulin');
      await app.getText(app.t('dashboard.allValues.noMatchTitle')).waitFor();
    },
  },
];
