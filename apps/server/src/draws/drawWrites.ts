import {
  findDrawDateError,
  getLatestToday,
  type DrawCreation,
  type DrawUpdate,
  type IsoDate,
} from '@venula/domain';
import { splitIntoBatches } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';
import { insertResults } from '../results/resultWrites.ts';
import type { LockedAccount } from '../revisions/accountTransaction.ts';

function assertValidDrawDate({ profile }: LockedAccount, date: IsoDate): void {
  const today = getLatestToday(new Date());
  const errorCode = findDrawDateError(date, { today, birthDate: profile.birthDate });
  if (errorCode) throw new ApiError(errorCode, `date: ${date} is not between birthDate and today`);
}

export async function insertDraws(account: LockedAccount, draws: DrawCreation[]): Promise<void> {
  const { database, userId } = account;
  for (const draw of draws) assertValidDrawDate(account, draw.date);

  const rows = draws.map(({ results, ...fields }) => ({ ...fields, userId }));
  for (const batch of splitIntoBatches(rows)) {
    await database.insertInto('draws').values(batch).execute();
  }
  await insertResults(
    account,
    draws.map(({ id, results }) => ({ drawId: id, results, firstSortIndex: 0 })),
  );
}

export async function updateDraw(
  account: LockedAccount,
  drawId: string,
  { baseRevisionId, results, ...fields }: DrawUpdate,
): Promise<void> {
  const { database, userId } = account;
  assertValidDrawDate(account, fields.date);

  await database
    .updateTable('draws')
    .set(fields)
    .where('userId', '=', userId)
    .where('id', '=', drawId)
    .execute();
  await database
    .deleteFrom('results')
    .where('userId', '=', userId)
    .where('drawId', '=', drawId)
    .execute();
  await insertResults(account, [{ drawId, results, firstSortIndex: 0 }]);
}

/** Its results and summaries are deleted by cascade. */
export async function deleteDraw(
  { database, userId }: LockedAccount,
  drawId: string,
): Promise<void> {
  await database
    .deleteFrom('draws')
    .where('userId', '=', userId)
    .where('id', '=', drawId)
    .execute();
}
