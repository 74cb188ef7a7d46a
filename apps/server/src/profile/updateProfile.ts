import { findLabValue } from '@venula/catalogue';
import {
  findBirthDateError,
  getLatestToday,
  type IsoDate,
  type Profile,
  type ProfileUpdate,
} from '@venula/domain';
import { listCustomValues } from '../customValues/customValueQueries.ts';
import { getDatabaseTime } from '../database/database.ts';
import { findFirstDrawDate } from '../draws/drawQueries.ts';
import { ApiError } from '../http/apiError.ts';
import type { LockedAccount } from '../revisions/accountTransaction.ts';
import { detectReplay } from '../revisions/appliedRevisions.ts';
import { getProfile } from './profileQueries.ts';

async function assertValidBirthDate(account: LockedAccount, birthDate: IsoDate): Promise<void> {
  const today = getLatestToday(new Date());
  const firstDrawDate = await findFirstDrawDate(account);
  const errorCode = findBirthDateError(birthDate, { today, firstDrawDate });
  if (errorCode) throw new ApiError(errorCode, 'birthDate: must not be after today or a draw');
}

/** Another device may have deleted a pinned custom value, which must not cost the other pins. */
async function removeUnknownPins(account: LockedAccount, pinnedIds: string[]): Promise<string[]> {
  const customValueIds = new Set((await listCustomValues(account)).map(({ id }) => id));
  return pinnedIds.filter((id) => findLabValue(id) !== null || customValueIds.has(id));
}

export async function updateProfile(
  account: LockedAccount,
  { revisionId, ...changes }: ProfileUpdate,
): Promise<Profile> {
  const { database, userId, profile } = account;
  const isReplay = revisionId !== undefined && (await detectReplay(account, revisionId));
  if (isReplay || Object.keys(changes).length === 0) return profile;

  if (changes.birthDate) await assertValidBirthDate(account, changes.birthDate);
  const pinnedLabValueIds =
    changes.pinnedLabValueIds && (await removeUnknownPins(account, changes.pinnedLabValueIds));

  const aiConsentAt = changes.aiConsent === undefined ? undefined : getDatabaseTime();
  await database
    .updateTable('users')
    .set({ ...changes, pinnedLabValueIds, aiConsentAt })
    .where('id', '=', userId)
    .execute();
  return getProfile(database, userId);
}
