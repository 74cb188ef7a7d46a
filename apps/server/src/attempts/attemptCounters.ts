import { sql } from 'kysely';
import { getDatabaseTime, type Database } from '../database/database.ts';
import type { MailCodePurpose } from '../database/tables.ts';
import { hashText } from '../hashText.ts';
import { ApiError } from '../http/apiError.ts';
import type { AttemptLimits, LimitedAction } from './attemptLimits.ts';

interface CounterKey {
  action: LimitedAction | MailCodePurpose;
  /** An IP address, an e-mail address or a user id. Only its hash is stored. */
  subject: string;
}

/** Counts an attempt in one atomic statement, so that the count holds across processes. */
export function countAttempt(
  database: Database,
  { action, subject }: CounterKey,
  windowMs: number,
): Promise<{ attemptCount: number; remainingSeconds: number }> {
  const expiresAt = getDatabaseTime(windowMs);
  const isExpired = sql`attempt_counters.expires_at <= now()`;
  return database
    .insertInto('attemptCounters')
    .values({ subjectHash: hashText(subject), action, attemptCount: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.columns(['subjectHash', 'action']).doUpdateSet({
        attemptCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE attempt_counters.attempt_count + 1 END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN ${expiresAt} ELSE attempt_counters.expires_at END`,
      }),
    )
    .returning([
      'attemptCount',
      sql<number>`ceil(extract(epoch FROM expires_at - now()))`.as('remainingSeconds'),
    ])
    .executeTakeFirstOrThrow();
}

/** Counts an attempt, and throws `rate_limited` if it exceeds the limit of `action`. */
export async function enforceAttemptLimit(
  { database, attemptLimits }: { database: Database; attemptLimits: AttemptLimits },
  action: LimitedAction,
  subject: string,
): Promise<void> {
  const { maxCount, windowMs } = attemptLimits[action];
  const counter = await countAttempt(database, { action, subject }, windowMs);
  if (counter.attemptCount <= maxCount) return;
  throw new ApiError('rate_limited', `${action} is limited to ${maxCount} attempts`, {
    retryAfterSeconds: counter.remainingSeconds,
  });
}

export async function resetAttemptCounter(
  database: Database,
  { action, subject }: CounterKey,
): Promise<void> {
  await database
    .deleteFrom('attemptCounters')
    .where('subjectHash', '=', hashText(subject))
    .where('action', '=', action)
    .execute();
}

export async function deleteAttemptCounters(database: Database, subjects: string[]): Promise<void> {
  await database
    .deleteFrom('attemptCounters')
    .where('subjectHash', 'in', subjects.map(hashText))
    .execute();
}
