import type { ContextEntry, ContextEntryUpdate } from '@venula/domain';
import { splitIntoBatches } from '../database/database.ts';
import type { AccountScope, LockedAccount } from '../revisions/accountTransaction.ts';

function selectContextEntries({ database, userId }: AccountScope) {
  return database
    .selectFrom('contextEntries')
    .select(['id', 'revisionId', 'kind', 'validFrom', 'validTo', 'text', 'numberValue', 'drugCode'])
    .where('userId', '=', userId);
}

export function listContextEntries(scope: AccountScope): Promise<ContextEntry[]> {
  return selectContextEntries(scope).orderBy('validFrom', 'desc').orderBy('id').execute();
}

export function findContextEntry(
  scope: AccountScope,
  entryId: string,
): Promise<ContextEntry | undefined> {
  return selectContextEntries(scope).where('id', '=', entryId).executeTakeFirst();
}

export async function insertContextEntries(
  { database, userId }: LockedAccount,
  entries: ContextEntry[],
): Promise<void> {
  for (const batch of splitIntoBatches(entries)) {
    const rows = batch.map((entry) => ({ ...entry, userId }));
    await database.insertInto('contextEntries').values(rows).execute();
  }
}

export async function updateContextEntry(
  { database, userId }: LockedAccount,
  entryId: string,
  { baseRevisionId, ...fields }: ContextEntryUpdate,
): Promise<void> {
  await database
    .updateTable('contextEntries')
    .set(fields)
    .where('userId', '=', userId)
    .where('id', '=', entryId)
    .execute();
}

export async function deleteContextEntry(
  { database, userId }: LockedAccount,
  entryId: string,
): Promise<void> {
  await database
    .deleteFrom('contextEntries')
    .where('userId', '=', userId)
    .where('id', '=', entryId)
    .execute();
}
