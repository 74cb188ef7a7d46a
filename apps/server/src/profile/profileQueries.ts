import type { Profile } from '@venula/domain';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';

function selectProfile(database: Database, userId: string) {
  return database
    .selectFrom('users')
    .select([
      'id as userId',
      'email',
      'isEmailVerified',
      'birthDate',
      'sex',
      'language',
      'theme',
      'aiConsent',
      'aiConsentAt',
      'pinnedLabValueIds',
    ])
    .where('id', '=', userId);
}

export function createAccountDeletedError(): ApiError {
  return new ApiError('unauthorized', 'The account was deleted during the request');
}

export function getProfile(database: Database, userId: string): Promise<Profile> {
  return selectProfile(database, userId).executeTakeFirstOrThrow(createAccountDeletedError);
}

/** Returns the profile, and locks the user's row until `transaction` ends. */
export function lockProfile(transaction: Database, userId: string): Promise<Profile> {
  return selectProfile(transaction, userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createAccountDeletedError);
}

export function assertAiConsent(profile: Profile): void {
  if (!profile.aiConsent) throw new ApiError('consent_required', 'aiConsent must be true');
}
