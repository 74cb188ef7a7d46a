import type { Draw, IsoDate } from '@venula/domain';
import { convertRowToResult, RESULT_COLUMNS } from '../results/resultRows.ts';
import type { AccountScope } from '../revisions/accountTransaction.ts';

/**
 * Returns the user's draws, newest first, or only the one with `drawId`. It runs two statements, so
 * `scope` must be a locked account or a consistent read.
 */
export async function listDraws(
  { database, userId }: AccountScope,
  drawId?: string,
): Promise<Draw[]> {
  let drawQuery = database
    .selectFrom('draws')
    .select(['id', 'revisionId', 'date', 'reason', 'fasting', 'source', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id');
  let resultQuery = database
    .selectFrom('results')
    .select(RESULT_COLUMNS)
    .where('userId', '=', userId)
    .orderBy('drawId')
    .orderBy('sortIndex');
  if (drawId) {
    drawQuery = drawQuery.where('id', '=', drawId);
    resultQuery = resultQuery.where('drawId', '=', drawId);
  }

  const draws = await drawQuery.execute();
  if (draws.length === 0) return [];
  const rowsByDrawId = Map.groupBy(await resultQuery.execute(), (row) => row.drawId);
  return draws.map((draw) => ({
    ...draw,
    results: (rowsByDrawId.get(draw.id) ?? []).map(convertRowToResult),
  }));
}

export async function findDraw(scope: AccountScope, drawId: string): Promise<Draw | undefined> {
  const [draw] = await listDraws(scope, drawId);
  return draw;
}

export async function findFirstDrawDate({
  database,
  userId,
}: AccountScope): Promise<IsoDate | null> {
  const firstDraw = await database
    .selectFrom('draws')
    .select('date')
    .where('userId', '=', userId)
    .orderBy('date')
    .limit(1)
    .executeTakeFirst();
  return firstDraw?.date ?? null;
}
