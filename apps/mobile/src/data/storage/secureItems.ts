import { languageSchema, sessionSchema, themePreferenceSchema } from '@venula/domain';
import { z } from 'zod';
import type { SecureStorage, SecureStorageKey } from '../../ports/storage.ts';

const storedSessionSchema = sessionSchema.extend({ email: z.string() });
export type StoredSession = z.infer<typeof storedSessionSchema>;

const preferencesSchema = z.object({ language: languageSchema, theme: themePreferenceSchema });
export type Preferences = z.infer<typeof preferencesSchema>;

/** An unreadable item counts as missing: the user signs in or chooses again, and loses no record. */
async function readSecureJson<Value>(
  storage: SecureStorage,
  key: SecureStorageKey,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const text = await storage.readItem(key);
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function readSession(storage: SecureStorage): Promise<StoredSession | null> {
  return readSecureJson(storage, 'session', storedSessionSchema);
}

export function writeSession(storage: SecureStorage, session: StoredSession): Promise<void> {
  return storage.writeItem('session', JSON.stringify(session));
}

export function readPreferences(storage: SecureStorage): Promise<Preferences | null> {
  return readSecureJson(storage, 'preferences', preferencesSchema);
}

export function writePreferences(storage: SecureStorage, preferences: Preferences): Promise<void> {
  return storage.writeItem('preferences', JSON.stringify(preferences));
}
