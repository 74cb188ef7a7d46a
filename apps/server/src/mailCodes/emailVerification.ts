import type { Profile } from '@venula/domain';
import { deleteAttemptCounters, resetAttemptCounter } from '../attempts/attemptCounters.ts';
import { createEmailTakenError } from '../auth/signIn.ts';
import { isUniqueViolation, type Database } from '../database/database.ts';
import type { ServerDependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import { composeCodeMail } from '../mail/composeCodeMail.ts';
import { getProfile } from '../profile/profileQueries.ts';
import { runAccountTransaction } from '../revisions/accountTransaction.ts';
import {
  createInvalidCodeError,
  generateMailCode,
  redeemMailCode,
  storeMailCode,
} from './mailCodes.ts';

function assertUnverified(profile: Profile): void {
  if (!profile.isEmailVerified) return;
  throw new ApiError('email_already_verified', 'The address of the account is already verified');
}

async function assertEmailAvailable(database: Database, email: string): Promise<void> {
  const owner = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (owner) throw createEmailTakenError();
}

async function changeEmail(database: Database, profile: Profile, email: string): Promise<void> {
  try {
    await database.updateTable('users').set({ email }).where('id', '=', profile.userId).execute();
  } catch (error) {
    throw isUniqueViolation(error) ? createEmailTakenError() : error;
  }
  await deleteAttemptCounters(database, [profile.email]);
}

/** Mails a new code, to `correctedEmail` if given. Nothing is stored unless the mail was sent. */
export async function requestEmailVerification(
  { database, mailer }: ServerDependencies,
  userId: string,
  correctedEmail?: string,
): Promise<void> {
  const profile = await getProfile(database, userId);
  assertUnverified(profile);
  const email = correctedEmail ?? profile.email;
  if (email !== profile.email) await assertEmailAvailable(database, email);

  const mailCode = generateMailCode('email_verification', email);
  try {
    await mailer.sendMail(composeCodeMail(mailCode, profile.language));
  } catch (cause) {
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the mail', { cause });
  }

  await runAccountTransaction(database, userId, async (account) => {
    assertUnverified(account.profile);
    if (email !== account.profile.email)
      await changeEmail(account.database, account.profile, email);
    await storeMailCode(account.database, userId, mailCode);
    await resetAttemptCounter(account.database, { action: mailCode.purpose, subject: email });
  });
}

/** Succeeds for an address that is already verified, so that a retry is safe. */
export async function confirmEmailVerification(
  database: Database,
  userId: string,
  code: string,
): Promise<void> {
  const { email, isEmailVerified } = await getProfile(database, userId);
  if (isEmailVerified) return;

  await redeemMailCode(database, { purpose: 'email_verification', email, code });
  await database
    .updateTable('users')
    .set({ isEmailVerified: true })
    .where('id', '=', userId)
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirstOrThrow(createInvalidCodeError);
}
