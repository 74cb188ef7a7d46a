import type { PasswordReset } from '@venula/domain';
import { deleteAttemptCounters, resetAttemptCounter } from '../attempts/attemptCounters.ts';
import { hashPassword } from '../auth/passwords.ts';
import { deleteUserSessions } from '../auth/sessions.ts';
import type { Database } from '../database/database.ts';
import type { ServerDependencies } from '../dependencies.ts';
import { composeCodeMail } from '../mail/composeCodeMail.ts';
import { generateMailCode, redeemMailCode, storeMailCode } from './mailCodes.ts';

/** Only a verified address gets a code: a mistyped one may belong to a stranger. */
async function mailResetCode(
  { database, mailer }: ServerDependencies,
  email: string,
): Promise<void> {
  const user = await database
    .selectFrom('users')
    .select(['id', 'language'])
    .where('email', '=', email)
    .where('isEmailVerified', '=', true)
    .executeTakeFirst();
  if (!user) return;

  const mailCode = generateMailCode('password_reset', email);
  await storeMailCode(database, user.id, mailCode);
  await resetAttemptCounter(database, { action: mailCode.purpose, subject: email });
  await mailer.sendMail(composeCodeMail(mailCode, user.language));
}

/** Returns before the address is looked up, so that the response time does not reveal an account. */
export function requestPasswordReset(dependencies: ServerDependencies, email: string): void {
  dependencies.backgroundTasks.startTask('password reset mail', () =>
    mailResetCode(dependencies, email),
  );
}

/** Sets the password, signs out every device and lifts the login limits of the address. */
export async function confirmPasswordReset(
  database: Database,
  { email, code, password }: PasswordReset,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  const userId = await redeemMailCode(database, { purpose: 'password_reset', email, code });

  await database.transaction().execute(async (transaction) => {
    await transaction.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await deleteUserSessions(transaction, userId);
    await deleteAttemptCounters(transaction, [email]);
  });
}
