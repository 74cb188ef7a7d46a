import {
  buildCustomLabValue,
  buildDraw,
  buildRangeOverride,
  buildResult,
} from '@venula/domain/testing';
import type { AccountSetup, AppDriver } from '../support/appDriver.ts';
import { openLabValue, openVisitorCatalogue, searchCatalogue } from '../support/catalogueSteps.ts';
import type { Scene } from './scene.ts';

async function openCatalogue(app: AppDriver, setup?: AccountSetup): Promise<void> {
  await app.openSignedIn(setup);
  await app.openTab('Catalogue');
  await app.getButton(app.t('catalogue.custom.add')).waitFor();
}

export const catalogueScenes: Scene[] = [
  { name: 'catalogue', isMain: true, open: (app) => openCatalogue(app) },
  {
    name: 'catalogue-search',
    async open(app) {
      await openVisitorCatalogue(app);
      await searchCatalogue(app, 'vitamin');
      await app.getButton(/B12/).first().waitFor();
    },
  },
  {
    name: 'catalogue-no-match',
    async open(app) {
      await openCatalogue(app);
      await searchCatalogue(app, 'Zonulin');
      await app.getText(app.t('catalogue.noMatch.title')).waitFor();
    },
  },
  {
    name: 'category',
    async open(app) {
      await openVisitorCatalogue(app);
      await app.getButton(/^(Blood count|Blutbild|Hemograma), /).click();
      await app.getButton(/^MCV|^VCM/).waitFor();
    },
  },
  {
    name: 'lab-value',
    isMain: true,
    async open(app) {
      await openCatalogue(app, { drawSet: { draws: [buildDraw()] } });
      await openLabValue(app, 'ferritin');
    },
  },
  {
    name: 'lab-value-visitor',
    async open(app) {
      await openVisitorCatalogue(app);
      await openLabValue(app, 'transferrin-saturation');
    },
  },
  {
    name: 'lab-value-own-range',
    async open(app) {
      await openCatalogue(app, { drawSet: { overrides: [buildRangeOverride()] } });
      await openLabValue(app, 'ferritin');
      await app.pressButton(app.t('catalogue.override.edit'));
      await app.getField(app.t('catalogue.range.low')).waitFor();
    },
  },
  {
    name: 'custom-value-editor',
    async open(app) {
      const customValue = buildCustomLabValue();
      const results = [buildResult({ labValueId: null, customLabValueId: customValue.id })];
      await openCatalogue(app, {
        drawSet: { customValues: [customValue], draws: [buildDraw({ results })] },
      });
      await app.getText(app.t('catalogue.custom.title')).click();
      await app.pressButton(/^Zonulin, /);
      await app.getButton(app.t('catalogue.custom.delete')).waitFor();
    },
  },
];
