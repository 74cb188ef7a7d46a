import { randomUUID } from 'node:crypto';
import { buildDraw, buildResult } from '@venula/domain/testing';
import type { AppDriver } from './appDriver.ts';
import { openLatestDraw } from './drawSteps.ts';
import type { TestAccount } from './testAccount.ts';

export const LOCAL_REASON = 'Follow-up';
export const REMOTE_REASON = 'Annual check-up';

/** Changes the reason of a draw offline while a second device changes it too, then reconnects. */
export async function createDrawConflict(app: AppDriver): Promise<TestAccount> {
  const results = [
    buildResult({ labValueId: 'ferritin', value: 22, unit: 'ng/mL' }),
    buildResult({ labValueId: 'haemoglobin', value: 12.4, unit: 'g/dL' }),
  ];
  const draw = buildDraw({ results, fasting: 'yes' });
  const account = await app.openSignedIn({ drawSet: { draws: [draw] } });
  await openLatestDraw(app);
  await app.pressButton(app.t('draws.edit'));
  await app.getField(app.t('editor.reason')).fill(LOCAL_REASON);
  await app.setOffline(true);
  await app.pressButton(app.t('common.save'));
  await app.getField(app.t('editor.reason')).waitFor({ state: 'hidden' });
  await app.pressButton(app.t('common.back'));

  await account.sendRequest('PUT', `/draws/${draw.id}`, {
    ...draw,
    reason: REMOTE_REASON,
    baseRevisionId: draw.revisionId,
    revisionId: randomUUID(),
  });
  await app.setOffline(false);
  return account;
}
