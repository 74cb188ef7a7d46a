import type { AppDriver } from '../support/appDriver.ts';
import type { Scene } from './scene.ts';

async function openDemoContext(app: AppDriver): Promise<void> {
  await app.openWithDemoRecord();
  await app.openTab('Context');
  await app.getText(app.t('context.status.current')).waitFor();
}

async function openEmptyContext(app: AppDriver): Promise<void> {
  await app.openSignedIn();
  await app.openTab('Context');
  await app.getText(app.t('context.empty.title')).waitFor();
}

export const contextScenes: Scene[] = [
  { name: 'context', isMain: true, open: openDemoContext },
  { name: 'context-empty', open: openEmptyContext },
  {
    name: 'context-editor',
    async open(app: AppDriver): Promise<void> {
      await openDemoContext(app);
      await app.pressButton(/^Levothyroxine, /);
      await app.getButton(app.t('context.editor.endToday')).waitFor();
    },
  },
  {
    name: 'context-editor-suggestions',
    async open(app: AppDriver): Promise<void> {
      await openEmptyContext(app);
      await app.pressButton(app.t('context.add'));
      await app.getField(app.t('context.editor.textLabel.medication')).fill('met');
      await app.getButton(/ATC/).first().waitFor();
    },
  },
];
