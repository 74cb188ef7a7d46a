import { deriveRevisionId, type CustomLabValue, type CustomLabValueUpdate } from '@venula/domain';
import { splitIntoBatches } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';
import { setDrawRevisions } from '../results/resultWrites.ts';
import type { LockedAccount } from '../revisions/accountTransaction.ts';
import { findCustomValue } from './customValueQueries.ts';

/** Returns the draws that have a result of the custom value. */
function listReferringDraws({ database, userId }: LockedAccount, customValueId: string) {
  const drawIds = database
    .selectFrom('results')
    .select('drawId')
    .where('userId', '=', userId)
    .where('customLabValueId', '=', customValueId);
  return database
    .selectFrom('draws')
    .select(['id', 'revisionId'])
    .where('userId', '=', userId)
    .where('id', 'in', drawIds)
    .execute();
}

export async function insertCustomValues(
  { database, userId }: LockedAccount,
  customValues: CustomLabValue[],
): Promise<void> {
  for (const batch of splitIntoBatches(customValues)) {
    const rows = batch.map((customValue) => ({ ...customValue, userId }));
    await database.insertInto('customLabValues').values(rows).execute();
  }
}

export async function updateCustomValue(
  account: LockedAccount,
  customValueId: string,
  { baseRevisionId, ...fields }: CustomLabValueUpdate,
): Promise<void> {
  const storedValue = await findCustomValue(account, customValueId);
  const referringDraws = await listReferringDraws(account, customValueId);
  if (fields.unit !== storedValue?.unit && referringDraws.length > 0) {
    throw new ApiError('unit_in_use', 'unit: cannot change while the custom value has results');
  }
  await account.database
    .updateTable('customLabValues')
    .set(fields)
    .where('userId', '=', account.userId)
    .where('id', '=', customValueId)
    .execute();
}

/** Also deletes its results and its pin. The app predicts the new revision of each affected draw. */
export async function deleteCustomValue(
  account: LockedAccount,
  customValueId: string,
  revisionId: string,
): Promise<void> {
  const { database, userId, profile } = account;
  for (const draw of await listReferringDraws(account, customValueId)) {
    await setDrawRevisions(account, [draw.id], deriveRevisionId(draw.revisionId, revisionId));
  }

  const pinnedLabValueIds = profile.pinnedLabValueIds.filter((id) => id !== customValueId);
  await database.updateTable('users').set({ pinnedLabValueIds }).where('id', '=', userId).execute();
  await database
    .deleteFrom('customLabValues')
    .where('userId', '=', userId)
    .where('id', '=', customValueId)
    .execute();
}
