/** The Keychain cannot list its items, so a first launch clears it by this list. */
export const SECURE_STORAGE_KEYS = ['session', 'preferences', 'encryptionKeys'] as const;
export type SecureStorageKey = (typeof SECURE_STORAGE_KEYS)[number];

/** Small values in the iOS Keychain or the Android Keystore. */
export interface SecureStorage {
  readItem: (key: SecureStorageKey) => Promise<string | null>;
  writeItem: (key: SecureStorageKey, value: string) => Promise<void>;
  deleteItem: (key: SecureStorageKey) => Promise<void>;
}

/**
 * The longest text of one entry, in UTF-16 code units. At 3 UTF-8 bytes a unit and 4/3 for Base64,
 * an encrypted entry stays near 800 kB. Android fails to read an entry near 2 MB.
 */
export const MAX_ENTRY_LENGTH = 200_000;

/** The named text entries of one account. A write of one entry is atomic. */
export interface AccountStorage {
  listEntryNames: () => Promise<string[]>;
  /** Resolves to null for a missing entry. Rejects with `CorruptEntryError` if decryption fails. */
  readEntry: (name: string) => Promise<string | null>;
  writeEntry: (name: string, text: string) => Promise<void>;
  deleteEntries: (names: string[]) => Promise<void>;
  /** Deletes every entry and the encryption key. */
  deleteAll: () => Promise<void>;
}

export interface RecordStorage {
  openAccountStorage: (userId: string) => AccountStorage;
}

/** The entry exists, but its content is lost. Any other read error may be temporary. */
export class CorruptEntryError extends Error {
  override readonly name = 'CorruptEntryError';

  constructor(entryName: string) {
    super(`The storage entry ${entryName} is corrupt`);
  }
}
