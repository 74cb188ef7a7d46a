import type { Summary } from '@venula/domain';
import { sql } from 'kysely';
import type { AccountScope } from '../revisions/accountTransaction.ts';

const SUMMARY_COLUMNS = [
  'id',
  'drawId',
  'depth',
  'language',
  'text',
  'generator',
  'inputFingerprint',
  'createdAt',
] as const;

export function listSummaries({ database, userId }: AccountScope): Promise<Summary[]> {
  return database
    .selectFrom('summaries')
    .select(SUMMARY_COLUMNS)
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
}

/** Replaces the stored summary of the same draw, depth and language. */
export function upsertSummary(
  { database, userId }: AccountScope,
  summary: Omit<Summary, 'id' | 'createdAt'>,
): Promise<Summary> {
  const { text, generator, inputFingerprint } = summary;
  return database
    .insertInto('summaries')
    .values({ ...summary, userId })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'drawId', 'depth', 'language'])
        .doUpdateSet({ text, generator, inputFingerprint, createdAt: sql`now()` }),
    )
    .returning(SUMMARY_COLUMNS)
    .executeTakeFirstOrThrow();
}
