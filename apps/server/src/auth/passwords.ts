import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** OWASP's minimum for Argon2id, the library's default algorithm: 19 MiB, 2 passes, 1 lane. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they compose an accented letter, so passwords are normalised. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), ARGON2_OPTIONS);
}

const unmatchableHash = await hashPassword(randomUUID());

/** Does the same work without a `passwordHash`, so that the time does not reveal an account. */
export function verifyPassword(password: string, passwordHash = unmatchableHash): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}
