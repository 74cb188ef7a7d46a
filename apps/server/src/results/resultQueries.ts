import type { DrawResult } from '@venula/domain';
import type { AccountScope } from '../revisions/accountTransaction.ts';
import { convertRowToResult, RESULT_COLUMNS } from './resultRows.ts';

/** Returns the user's results in draw order, or only the one with `resultId`. */
export async function listResults(
  { database, userId }: AccountScope,
  resultId?: string,
): Promise<DrawResult[]> {
  let query = database
    .selectFrom('results')
    .innerJoin('draws', (join) =>
      join.onRef('draws.userId', '=', 'results.userId').onRef('draws.id', '=', 'drawId'),
    )
    .select(RESULT_COLUMNS.map((column) => `results.${column}` as const))
    .select('revisionId')
    .where('results.userId', '=', userId)
    .orderBy('date', 'desc')
    .orderBy('drawId')
    .orderBy('sortIndex');
  if (resultId) query = query.where('results.id', '=', resultId);

  const rows = await query.execute();
  return rows.map((row) => ({
    ...convertRowToResult(row),
    drawId: row.drawId,
    revisionId: row.revisionId,
  }));
}

export async function findResult(
  scope: AccountScope,
  resultId: string,
): Promise<DrawResult | undefined> {
  const [result] = await listResults(scope, resultId);
  return result;
}
