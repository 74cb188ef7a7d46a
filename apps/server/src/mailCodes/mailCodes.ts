import { randomInt } from 'node:crypto';
import { MAIL_CODE_LENGTH } from '@venula/domain';
import { countAttempt } from '../attempts/attemptCounters.ts';
import { getDatabaseTime, type Database } from '../database/database.ts';
import type { MailCodePurpose } from '../database/tables.ts';
import { hashText } from '../hashText.ts';
import { ApiError } from '../http/apiError.ts';

export const MAIL_CODE_LIFETIME_MINUTES = 30;
const MAIL_CODE_LIFETIME_MS = MAIL_CODE_LIFETIME_MINUTES * 60_000;
const MAX_ATTEMPT_COUNT = 5;

export interface MailCode {
  purpose: MailCodePurpose;
  email: string;
  code: string;
}

/** The hash includes the address, so a code is void once the account has another address. */
function hashMailCode({ email, code }: MailCode): Buffer {
  return hashText(`${email} ${code}`);
}

export function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'code: incorrect, expired, used or out of attempts');
}

export function generateMailCode(purpose: MailCodePurpose, email: string): MailCode {
  const code = String(randomInt(10 ** MAIL_CODE_LENGTH)).padStart(MAIL_CODE_LENGTH, '0');
  return { purpose, email, code };
}

/** Replaces the user's previous code of the same purpose. */
export async function storeMailCode(
  database: Database,
  userId: string,
  mailCode: MailCode,
): Promise<void> {
  const fields = {
    codeHash: hashMailCode(mailCode),
    expiresAt: getDatabaseTime(MAIL_CODE_LIFETIME_MS),
  };
  await database
    .insertInto('mailCodes')
    .values({ userId, purpose: mailCode.purpose, ...fields })
    .onConflict((conflict) => conflict.columns(['userId', 'purpose']).doUpdateSet(fields))
    .execute();
}

/**
 * Deletes the code and returns its user id, or throws `invalid_code`. Attempts are counted by
 * address, registered or not, so that neither the answer nor its time reveals an account. Call it
 * outside a transaction: a rollback would undo the count.
 */
export async function redeemMailCode(database: Database, mailCode: MailCode): Promise<string> {
  const counterKey = { action: mailCode.purpose, subject: mailCode.email };
  const { attemptCount } = await countAttempt(database, counterKey, MAIL_CODE_LIFETIME_MS);
  if (attemptCount > MAX_ATTEMPT_COUNT) throw createInvalidCodeError();

  const { userId } = await database
    .deleteFrom('mailCodes')
    .where('codeHash', '=', hashMailCode(mailCode))
    .where('purpose', '=', mailCode.purpose)
    .where('expiresAt', '>', getDatabaseTime())
    .returning('userId')
    .executeTakeFirstOrThrow(createInvalidCodeError);
  return userId;
}
