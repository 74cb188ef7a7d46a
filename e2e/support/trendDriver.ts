import type { Locator } from '@playwright/test';
import { findLabValue } from '@venula/catalogue';
import type { AppDriver, AccountSetup } from './appDriver.ts';
import type { TestAccount } from './testAccount.ts';

export function getChart(app: AppDriver): Locator {
  return app.page.getByRole('img').filter({ has: app.page.locator('canvas') });
}

/** Returns the Dashboard or All values row of the catalogue value `labValueId`. */
export function getValueRow(app: AppDriver, labValueId: string): Locator {
  const name = findLabValue(labValueId)?.shortNames[app.language];
  return app.page.getByRole('button', { name: `${name}, ` }).first();
}

/** Opens a new account in which `labValueId` is pinned, and then its trend. */
export async function openTrend(
  app: AppDriver,
  labValueId: string,
  { profile, drawSet }: AccountSetup,
): Promise<TestAccount> {
  const account = await app.openSignedIn({
    profile: { ...profile, pinnedLabValueIds: [labValueId] },
    drawSet,
  });
  await getValueRow(app, labValueId).click();
  await getChart(app).waitFor();
  return account;
}
