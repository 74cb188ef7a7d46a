import { randomBytes } from 'node:crypto';
import type { Session } from '@venula/domain';
import { getDatabaseTime, type Database } from '../database/database.ts';
import { hashText } from '../hashText.ts';

const DAY_MS = 24 * 3_600_000;
/** Many patients open the app only when a new report arrives, once or twice a year. */
const SESSION_LIFETIME_MS = 365 * DAY_MS;
/** Use extends a session at most this often, so that a read does not cost a write. */
const RENEWAL_INTERVAL_MS = DAY_MS;

export async function createSession(database: Database, userId: string): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashText(token), userId, expiresAt: getDatabaseTime(SESSION_LIFETIME_MS) })
    .execute();
  return { token, userId };
}

/** Returns the user id of the unexpired session of `token`, or null, and extends the session. */
export async function resumeSession(database: Database, token: string): Promise<string | null> {
  const tokenHash = hashText(token);
  const renewalThreshold = getDatabaseTime(SESSION_LIFETIME_MS - RENEWAL_INTERVAL_MS);
  const session = await database
    .selectFrom('sessions')
    .select((builder) => ['userId', builder('expiresAt', '<', renewalThreshold).as('needsRenewal')])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', getDatabaseTime())
    .executeTakeFirst();

  if (session?.needsRenewal) {
    await database
      .updateTable('sessions')
      .set({ expiresAt: getDatabaseTime(SESSION_LIFETIME_MS) })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return session?.userId ?? null;
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', hashText(token)).execute();
}

export async function deleteUserSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}
