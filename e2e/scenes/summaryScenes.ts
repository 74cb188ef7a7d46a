import { buildDemoRecord } from '@venula/dev/demo/buildDemoRecord';
import { buildRangeOverride } from '@venula/domain/testing';
import type { AppDriver } from '../support/appDriver.ts';
import { openLatestDraw } from '../support/drawSteps.ts';
import type { TestAccount } from '../support/testAccount.ts';
import type { Scene } from './scene.ts';

async function openSummary(app: AppDriver): Promise<void> {
  await openLatestDraw(app);
  await app.pressButton(app.t('summary.open'));
  await app.page.getByRole('radio', { name: app.t('summary.depth.simple') }).waitFor();
}

async function openEmptySummary(app: AppDriver): Promise<void> {
  await app.openWithDemoRecord();
  await openSummary(app);
}

async function storeLatestSummary(account: TestAccount, language: string): Promise<void> {
  const { draws } = await account.fetchSnapshot();
  const [latestDraw] = draws.sort((first, second) => second.date.localeCompare(first.date));
  await account.sendRequest('POST', '/summaries', {
    drawId: latestDraw?.id,
    depth: 'clinical',
    language,
  });
}

export const summaryScenes: Scene[] = [
  {
    name: 'summary',
    isMain: true,
    async open(app: AppDriver): Promise<void> {
      await openEmptySummary(app);
      await app.pressButton(app.t('summary.generate'));
      await app.getButton(app.t('summary.generateAgain')).waitFor();
    },
  },
  { name: 'summary-empty', open: openEmptySummary },
  {
    name: 'summary-generating',
    async open(app: AppDriver): Promise<void> {
      await openEmptySummary(app);
      // The handler never answers, which holds the request open.
      await app.page.route('**/summaries', () => undefined);
      await app.pressButton(app.t('summary.generate'));
      await app.getText(app.t('summary.generating.title')).waitFor();
    },
  },
  {
    name: 'summary-outdated-offline',
    async open(app: AppDriver): Promise<void> {
      const account = await app.createAccount(buildDemoRecord(app.today));
      await storeLatestSummary(account, app.language);
      await account.sendRequest('POST', '/overrides', buildRangeOverride());
      await app.openAs(account);
      await openSummary(app);
      await app.setOffline(true);
      await app.getText(app.t('errors.needs_connection')).first().waitFor();
    },
  },
];
