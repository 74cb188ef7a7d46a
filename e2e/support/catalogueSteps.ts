import { findLabValue, labValues } from '@venula/catalogue';
import type { AppDriver } from './appDriver.ts';

export async function openVisitorCatalogue(app: AppDriver): Promise<void> {
  await app.openAsVisitor();
  await app.pressButton(app.t('auth.welcome.browse'));
  await app.page.getByRole('searchbox').waitFor();
}

export async function searchCatalogue(app: AppDriver, query: string): Promise<void> {
  await app.getField(app.t('catalogue.search', { count: labValues.length })).fill(query);
}

/** Opens the detail of `labValueId` through the search of the open catalogue. */
export async function openLabValue(app: AppDriver, labValueId: string): Promise<void> {
  const name = findLabValue(labValueId)?.names[app.language] ?? labValueId;
  await searchCatalogue(app, name);
  await app.page
    .getByRole('button', { name: `${name}, ` })
    .first()
    .click();
  await app.getText(app.t('catalogue.meaning.low')).waitFor();
}
