import {
  MAX_RESULTS_PER_DRAW,
  type AppendedResult,
  type Result,
  type ValidationCode,
} from '@venula/domain';
import { sql } from 'kysely';
import { isUniqueViolation, matchAnyId, splitIntoBatches } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';
import type { LockedAccount } from '../revisions/accountTransaction.ts';
import { assertKnownLabValues } from './labValueReferences.ts';
import { convertResultToRow } from './resultRows.ts';

interface DrawResults {
  drawId: string;
  results: Result[];
  firstSortIndex: number;
}

export async function insertResults(account: LockedAccount, groups: DrawResults[]): Promise<void> {
  const { database, userId } = account;
  await assertKnownLabValues(
    account,
    groups.flatMap(({ results }) => results),
  );
  const rows = groups.flatMap(({ drawId, results, firstSortIndex }) =>
    results.map((result, index) => ({
      ...convertResultToRow(result),
      userId,
      drawId,
      sortIndex: firstSortIndex + index,
    })),
  );
  try {
    for (const batch of splitIntoBatches(rows)) {
      await database.insertInto('results').values(batch).execute();
    }
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new ApiError('invalid_input', `results: ${'duplicate_id' satisfies ValidationCode}`);
  }
}

/** Every change to a result also changes the revision of its draw. */
export async function setDrawRevisions(
  { database, userId }: LockedAccount,
  drawIds: string[],
  revisionId: string,
): Promise<void> {
  await database
    .updateTable('draws')
    .set({ revisionId })
    .where('userId', '=', userId)
    .where('id', '=', matchAnyId(drawIds))
    .execute();
}

function countDrawResults({ database, userId }: LockedAccount, drawIds: string[]) {
  return database
    .selectFrom('draws')
    .leftJoin('results', (join) =>
      join.onRef('results.userId', '=', 'draws.userId').onRef('drawId', '=', 'draws.id'),
    )
    .select([
      'draws.id',
      sql<number>`count(results.id)`.as('resultCount'),
      sql<number>`coalesce(max(sort_index) + 1, 0)`.as('nextSortIndex'),
    ])
    .where('draws.userId', '=', userId)
    .where('draws.id', '=', matchAnyId(drawIds))
    .groupBy('draws.id')
    .execute();
}

/** Adds each result after the stored results of its draw, and sets those draws to `revisionId`. */
export async function appendResults(
  account: LockedAccount,
  appendedResults: AppendedResult[],
  revisionId: string,
): Promise<void> {
  const resultsByDrawId = Map.groupBy(appendedResults, ({ drawId }) => drawId);
  const drawIds = [...resultsByDrawId.keys()];
  const draws = await countDrawResults(account, drawIds);
  if (draws.length < drawIds.length) throw new ApiError('not_found', 'drawId: no such draw');

  const groups = draws.map(({ id, resultCount, nextSortIndex }) => {
    const results = resultsByDrawId.get(id) ?? [];
    if (resultCount + results.length > MAX_RESULTS_PER_DRAW) {
      const message = `drawId: a draw holds at most ${MAX_RESULTS_PER_DRAW} results`;
      throw new ApiError('invalid_input', message);
    }
    return { drawId: id, results, firstSortIndex: nextSortIndex };
  });
  await insertResults(account, groups);
  await setDrawRevisions(account, drawIds, revisionId);
}

export async function updateResult(
  account: LockedAccount,
  result: Result,
  revisionId: string,
): Promise<void> {
  await assertKnownLabValues(account, [result]);
  const { drawId } = await account.database
    .updateTable('results')
    .set(convertResultToRow(result))
    .where('userId', '=', account.userId)
    .where('id', '=', result.id)
    .returning('drawId')
    .executeTakeFirstOrThrow();
  await setDrawRevisions(account, [drawId], revisionId);
}

export async function deleteResult(
  account: LockedAccount,
  resultId: string,
  revisionId: string,
): Promise<void> {
  const { drawId } = await account.database
    .deleteFrom('results')
    .where('userId', '=', account.userId)
    .where('id', '=', resultId)
    .returning('drawId')
    .executeTakeFirstOrThrow();
  await setDrawRevisions(account, [drawId], revisionId);
}
