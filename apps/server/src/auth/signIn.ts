import type { Credentials, Registration, Session } from '@venula/domain';
import { resetAttemptCounter } from '../attempts/attemptCounters.ts';
import type { Database } from '../database/database.ts';
import type { ServerDependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import { composeCodeMail } from '../mail/composeCodeMail.ts';
import { generateMailCode, storeMailCode } from '../mailCodes/mailCodes.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { createSession } from './sessions.ts';

export function createEmailTakenError(): ApiError {
  return new ApiError('email_taken', 'email: another account has this address');
}

/** Creates the account and its first session. A failure of the verification mail is only logged. */
export async function registerUser(
  { database, mailer, backgroundTasks }: ServerDependencies,
  { email, password, language }: Registration,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const mailCode = generateMailCode('email_verification', email);

  const session = await database.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto('users')
      .values({ email, passwordHash, language })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(createEmailTakenError);
    await storeMailCode(transaction, user.id, mailCode);
    return createSession(transaction, user.id);
  });

  backgroundTasks.startTask('verification mail', () =>
    mailer.sendMail(composeCodeMail(mailCode, language)),
  );
  return session;
}

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email and password match no account');
}

export async function logInUser(
  database: Database,
  { email, password }: Credentials,
  ipSubject: string,
): Promise<Session> {
  const user = await database
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const isPasswordCorrect = await verifyPassword(password, user?.passwordHash);
  if (!user || !isPasswordCorrect) throw createCredentialsError();

  return database.transaction().execute(async (transaction) => {
    // A password reset during the verification must not leave a session of the old password.
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(createCredentialsError);
    await resetAttemptCounter(transaction, {
      action: 'loginByEmailAndIp',
      subject: email,
      ipSubject,
    });
    return createSession(transaction, user.id);
  });
}
