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
  /** Counts each IP address apart. `deleteAttemptCounters` still finds them all by `subject`. */
  ipSubject?: string;
}

function getCounterColumns({ action, subject, ipSubject }: CounterKey) {
  const ipSuffix = ipSubject ? ` ${hashText(`${subject} ${ipSubject}`).toString('hex')}` : '';
  return { subjectHash: hashText(subject), action: action + ipSuffix };
}

/** Counts an attempt in one atomic statement, so that the count holds across processes. */
export function countAttempt(
  database: Database,
  key: CounterKey,
  windowMs: number,
): Promise<{ attemptCount: number; remainingSeconds: number }> {
  const expiresAt = getDatabaseTime(windowMs);
  const isExpired = sql`attempt_counters.expires_at <= now()`;
  return database
    .insertInto('attemptCounters')
    .values({ ...getCounterColumns(key), attemptCount: 1, expiresAt })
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
  ipSubject?: string,
): Promise<void> {
  const { maxCount, windowMs } = attemptLimits[action];
  const counter = await countAttempt(database, { action, subject, ipSubject }, windowMs);
  if (counter.attemptCount <= maxCount) return;
  throw new ApiError('rate_limited', `${action} is limited to ${maxCount} attempts`, {
    retryAfterSeconds: counter.remainingSeconds,
  });
}

export async function resetAttemptCounter(database: Database, key: CounterKey): Promise<void> {
  const { subjectHash, action } = getCounterColumns(key);
  await database
    .deleteFrom('attemptCounters')
    .where('subjectHash', '=', subjectHash)
    .where('action', '=', action)
    .execute();
}

export async function deleteAttemptCounters(database: Database, subjects: string[]): Promise<void> {
  await database
    .deleteFrom('attemptCounters')
    .where('subjectHash', 'in', subjects.map(hashText))
    .execute();
}
