import { buildDraw, buildResult } from '@venula/domain/testing';
import type { AppDriver } from '../support/appDriver.ts';
import { openLatestDraw } from '../support/drawSteps.ts';
import type { Scene } from './scene.ts';

async function openDemoDraws(app: AppDriver): Promise<void> {
  await app.openWithDemoRecord();
  await app.openTab('Draws');
  await app.getButton(app.t('addResults.title')).waitFor();
}

async function openDemoDraw(app: AppDriver): Promise<void> {
  await app.openWithDemoRecord();
  await openLatestDraw(app);
}

async function openDrawWithOtherUnits(app: AppDriver): Promise<void> {
  const results = [
    buildResult({ value: 22, printedRange: { low: 30, high: 400, unit: 'ng/mL' } }),
    buildResult({ labValueId: 'glucose', value: 5.1, unit: 'mmol/L' }),
    buildResult({ labValueId: 'free-t4', value: 15.2, unit: 'pmol/L' }),
  ];
  await app.openSignedIn({ drawSet: { draws: [buildDraw({ results, fasting: 'yes' })] } });
  await openLatestDraw(app);
}

export const drawsScenes: Scene[] = [
  { name: 'draws', isMain: true, open: openDemoDraws },
  {
    name: 'draws-empty',
    async open(app: AppDriver): Promise<void> {
      await app.openSignedIn();
      await app.openTab('Draws');
      await app.getText(app.t('draws.empty.message')).waitFor();
    },
  },
  { name: 'draw-detail', isMain: true, open: openDemoDraw },
  { name: 'draw-detail-other-units', open: openDrawWithOtherUnits },
  {
    name: 'draw-detail-offline',
    async open(app: AppDriver): Promise<void> {
      await openDemoDraw(app);
      await app.page.getByRole('radio').last().click();
      await app.setOffline(true);
      await app.getText(app.t('errors.needs_connection')).waitFor();
    },
  },
];
