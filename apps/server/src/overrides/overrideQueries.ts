import type { RangeOverride, RangeOverrideCreation, RangeOverrideUpdate } from '@venula/domain';
import { getDatabaseTime, splitIntoBatches } from '../database/database.ts';
import { assertCatalogueValue } from '../results/labValueReferences.ts';
import type { AccountScope, LockedAccount } from '../revisions/accountTransaction.ts';

function selectOverrides({ database, userId }: AccountScope) {
  return database
    .selectFrom('rangeOverrides')
    .select(['labValueId', 'revisionId', 'low', 'high', 'updatedAt'])
    .where('userId', '=', userId);
}

export function listOverrides(scope: AccountScope): Promise<RangeOverride[]> {
  return selectOverrides(scope).orderBy('labValueId').execute();
}

export function findOverride(
  scope: AccountScope,
  labValueId: string,
): Promise<RangeOverride | undefined> {
  return selectOverrides(scope).where('labValueId', '=', labValueId).executeTakeFirst();
}

/** An override that the account already has is kept. */
export async function insertOverrides(
  { database, userId }: LockedAccount,
  overrides: RangeOverrideCreation[],
): Promise<void> {
  for (const { labValueId } of overrides) assertCatalogueValue(labValueId);
  for (const batch of splitIntoBatches(overrides)) {
    await database
      .insertInto('rangeOverrides')
      .values(batch.map((override) => ({ ...override, userId })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function updateOverride(
  { database, userId }: LockedAccount,
  labValueId: string,
  { baseRevisionId, ...fields }: RangeOverrideUpdate,
): Promise<void> {
  await database
    .updateTable('rangeOverrides')
    .set({ ...fields, updatedAt: getDatabaseTime() })
    .where('userId', '=', userId)
    .where('labValueId', '=', labValueId)
    .execute();
}

export async function deleteOverride(
  { database, userId }: LockedAccount,
  labValueId: string,
): Promise<void> {
  await database
    .deleteFrom('rangeOverrides')
    .where('userId', '=', userId)
    .where('labValueId', '=', labValueId)
    .execute();
}
