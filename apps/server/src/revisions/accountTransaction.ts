import type { Profile } from '@venula/domain';
import type { Database } from '../database/database.ts';
import { lockProfile } from '../profile/profileQueries.ts';

/** Whose rows a query reads or writes, and the pool or transaction that it runs on. */
export interface AccountScope {
  database: Database;
  userId: string;
}

/** A transaction that holds the account's write lock. */
export interface LockedAccount extends AccountScope {
  profile: Profile;
}

/**
 * Runs `write` in a transaction that holds the lock on the user's row. One user's writes therefore
 * run one at a time across all processes, and whatever `write` has checked stays true until commit.
 */
export function runAccountTransaction<Outcome>(
  database: Database,
  userId: string,
  write: (account: LockedAccount) => Promise<Outcome>,
): Promise<Outcome> {
  return database.transaction().execute(async (transaction) => {
    const profile = await lockProfile(transaction, userId);
    return write({ database: transaction, userId, profile });
  });
}

/** Runs `read` on one snapshot of the database, so that its statements see no partial write. */
export function runConsistentRead<Outcome>(
  database: Database,
  userId: string,
  read: (scope: AccountScope) => Promise<Outcome>,
): Promise<Outcome> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute((transaction) => read({ database: transaction, userId }));
}
