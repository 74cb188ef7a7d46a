import { drawSetSchema } from '@venula/domain';
import {
  buildCustomLabValue,
  buildDraw,
  buildRangeOverride,
  buildResult,
} from '@venula/domain/testing';
import type { AppDriver } from '../support/appDriver.ts';
import { openLabValue, openVisitorCatalogue, searchCatalogue } from '../support/catalogueSteps.ts';
import type { Scene } from './scene.ts';

async function openCatalogue(app: AppDriver, records = {}): Promise<void> {
  await app.openSignedIn({ drawSet: drawSetSchema.parse(records) });
  await app.openTab('Catalogue');
  await app.getButton(app.t('catalogue.custom.add')).waitFor();
}

export const catalogueScenes: Scene[] = [
  { name: 'catalogue', isMain: true, open: (app) => openCatalogue(app) },
  {
    name: 'catalogue-search',
    async open(app: AppDriver): Promise<void> {
      await openVisitorCatalogue(app);
      await searchCatalogue(app, 'vitamin');
      await app.getButton(/B12/).first().waitFor();
    },
  },
  {
    name: 'catalogue-no-match',
    async open(app: AppDriver): Promise<void> {
      await openCatalogue(app);
      await searchCatalogue(app, 'Zonulin');
      await app.getText(app.t('catalogue.noMatch.title')).waitFor();
    },
  },
  {
    name: 'category',
    async open(app: AppDriver): Promise<void> {
      await openVisitorCatalogue(app);
      await app.getButton(/^(Blood count|Blutbild|Hemograma), /).click();
      await app
        .getButton(/g\/dL$/)
        .first()
        .waitFor();
    },
  },
  {
    name: 'lab-value',
    isMain: true,
    async open(app: AppDriver): Promise<void> {
      await openCatalogue(app, { draws: [buildDraw()] });
      await openLabValue(app, 'ferritin');
    },
  },
  {
    name: 'lab-value-visitor',
    async open(app: AppDriver): Promise<void> {
      await openVisitorCatalogue(app);
      await openLabValue(app, 'transferrin-saturation');
    },
  },
  {
    name: 'lab-value-own-range',
    async open(app: AppDriver): Promise<void> {
      await openCatalogue(app, { overrides: [buildRangeOverride()] });
      await openLabValue(app, 'ferritin');
      await app.pressButton(app.t('catalogue.override.edit'));
      await app.getField(app.t('catalogue.range.low')).waitFor();
    },
  },
  {
    name: 'custom-value-editor',
    async open(app: AppDriver): Promise<void> {
      const customValue = buildCustomLabValue();
      const results = [buildResult({ labValueId: null, customLabValueId: customValue.id })];
      await openCatalogue(app, {
        customValues: [customValue],
        draws: [buildDraw({ results })],
      });
      await app.getText(app.t('catalogue.custom.title')).click();
      await app.pressButton(/^Zonulin, /);
      await app.getButton(app.t('catalogue.custom.delete')).waitFor();
    },
  },
];
