import { splitIntoBatches } from '../database/database.ts';
import type { LockedAccount } from './accountTransaction.ts';

/**
 * Records `revisionIds` as applied, and returns a test for whether one of them is new. One that is
 * not new marks a replay. A rollback also undoes the record.
 */
export async function recordRevisions(
  { database, userId }: LockedAccount,
  revisionIds: string[],
): Promise<(revisionId: string) => boolean> {
  const newRevisionIds = new Set<string>();
  for (const batch of splitIntoBatches(revisionIds)) {
    const insertedRows = await database
      .insertInto('appliedRevisions')
      .values(batch.map((revisionId) => ({ userId, revisionId })))
      .onConflict((conflict) => conflict.doNothing())
      .returning('revisionId')
      .execute();
    for (const row of insertedRows) newRevisionIds.add(row.revisionId);
  }
  return (revisionId) => newRevisionIds.has(revisionId);
}

/** Records `revisionId` as applied, and returns whether it already was. */
export async function detectReplay(account: LockedAccount, revisionId: string): Promise<boolean> {
  const isNewRevision = await recordRevisions(account, [revisionId]);
  return !isNewRevision(revisionId);
}
