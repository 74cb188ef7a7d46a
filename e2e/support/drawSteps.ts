import type { Locator } from '@playwright/test';
import type { AppDriver } from './appDriver.ts';

/** Opens the first draw of the Draws tab. */
export async function openLatestDraw(app: AppDriver): Promise<void> {
  await app.openTab('Draws');
  await app.page.getByTestId('draw-row').first().click();
  await app.getButton(app.t('draws.edit')).waitFor();
}

export async function openNewDrawEditor(app: AppDriver): Promise<void> {
  await app.openTab('Draws');
  await app.pressButton(app.t('addResults.title'));
  await app.getText(app.t('addResults.manual.title')).click();
  await app.getButton(app.t('editor.addValue')).waitFor();
}

export async function searchLabValue(app: AppDriver, query: string): Promise<void> {
  await app.pressButton(app.t('editor.addValue'));
  await app.page.getByRole('searchbox', { name: app.t('addResults.picker.search') }).fill(query);
}

/** Returns the row of the Draw detail whose label starts with `name`. */
export function getResultRow(app: AppDriver, name: string): Locator {
  return app.getButton(new RegExp(`^${name}, `));
}
