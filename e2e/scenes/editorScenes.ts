import { findLabValue } from '@venula/catalogue';
import type { Locator } from '@playwright/test';
import { buildDraw, buildResult } from '@venula/domain/testing';
import type { AppDriver } from '../support/appDriver.ts';
import { openLatestDraw, openNewDrawEditor, searchLabValue } from '../support/drawSteps.ts';
import type { Scene } from './scene.ts';

function getName(app: AppDriver, labValueId: string): string {
  return findLabValue(labValueId)?.shortNames[app.language] ?? labValueId;
}

function getValueField(app: AppDriver, labValueId: string): Locator {
  return app.getField(getName(app, labValueId));
}

async function openEditor(app: AppDriver, results: object[]): Promise<void> {
  await app.openSignedIn({ drawSet: { draws: [buildDraw({ fasting: 'yes', results })] } });
  await openLatestDraw(app);
  await app.pressButton(app.t('draws.edit'));
  await app.getButton(app.t('editor.addValue')).waitFor();
}

async function openFilledEditor(app: AppDriver): Promise<void> {
  await openEditor(app, [
    buildResult({ labValueId: 'haemoglobin', value: 11.4, unit: 'g/dL' }),
    buildResult({ value: 11 }),
    buildResult({ labValueId: 'crp', value: 0.5, comparator: '<', unit: 'mg/L' }),
  ]);
}

export const editorScenes: Scene[] = [
  { name: 'draw-editor', isMain: true, open: openFilledEditor },
  {
    name: 'draw-editor-no-match',
    async open(app: AppDriver): Promise<void> {
      await app.openSignedIn();
      await openNewDrawEditor(app);
      await searchLabValue(app, 'Zonulin');
      await app.getButton(app.t('addResults.picker.create', { name: 'Zonulin' })).waitFor();
    },
  },
  {
    name: 'draw-editor-typing',
    async open(app: AppDriver): Promise<void> {
      await openEditor(app, [
        buildResult({ labValueId: 'leukocytes', value: 5900, unit: '/µL' }),
        buildResult({ labValueId: 'glucose', value: 5.1, unit: 'mmol/L' }),
      ]);
      await getValueField(app, 'leukocytes').fill('6.400');
    },
  },
  {
    name: 'draw-editor-unit',
    async open(app: AppDriver): Promise<void> {
      await openFilledEditor(app);
      const name = getName(app, 'haemoglobin');
      await app.pressButton(app.t('editor.unit.label', { name, unit: 'g/dL' }));
      await app.getButton(app.t('editor.unit.confirm')).waitFor();
    },
  },
  {
    name: 'draw-editor-implausible',
    async open(app: AppDriver): Promise<void> {
      await openFilledEditor(app);
      await getValueField(app, 'haemoglobin').fill('114');
      await app.pressButton(app.t('common.save'));
      await app.getButton(app.t('editor.warning.confirm')).waitFor();
    },
  },
  {
    name: 'draw-editor-discard',
    async open(app: AppDriver): Promise<void> {
      await openFilledEditor(app);
      await getValueField(app, 'haemoglobin').fill('12');
      await app.pressButton(app.t('common.back'));
      await app.getText(app.t('common.discard.title')).waitFor();
    },
  },
];
