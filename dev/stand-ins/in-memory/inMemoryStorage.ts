import type { RecordStorage, SecureStorage, SecureStorageKey } from '@venula/mobile/ports';

export interface InMemorySecureStorage extends SecureStorage {
  items: Map<SecureStorageKey, string>;
}

export function createInMemorySecureStorage(): InMemorySecureStorage {
  const items = new Map<SecureStorageKey, string>();
  return {
    items,
    readItem: (key) => Promise.resolve(items.get(key) ?? null),
    writeItem: (key, value) => Promise.resolve(void items.set(key, value)),
    deleteItem: (key) => Promise.resolve(void items.delete(key)),
  };
}

export interface InMemoryRecordStorage extends RecordStorage {
  getEntries: (userId: string) => Map<string, string>;
  /** Runs before each write and deletion. A test throws from it to simulate a full disk or a crash. */
  onChange: (change: { name: string; text: string | null }) => void;
}

export function createInMemoryRecordStorage(): InMemoryRecordStorage {
  const entriesByUserId = new Map<string, Map<string, string>>();

  function changeEntries(userId: string, names: string[], text: string | null): Promise<void> {
    return Promise.resolve().then(() => {
      for (const name of names) {
        storage.onChange({ name, text });
        if (text === null) storage.getEntries(userId).delete(name);
        else storage.getEntries(userId).set(name, text);
      }
    });
  }

  const storage: InMemoryRecordStorage = {
    onChange: () => {},
    getEntries(userId) {
      const entries = entriesByUserId.get(userId) ?? new Map<string, string>();
      entriesByUserId.set(userId, entries);
      return entries;
    },
    openAccountStorage(userId) {
      const entries = storage.getEntries(userId);
      return {
        listEntryNames: () => Promise.resolve([...entries.keys()]),
        readEntry: (name) => Promise.resolve(entries.get(name) ?? null),
        writeEntry: (name, text) => changeEntries(userId, [name], text),
        deleteEntries: (names) => changeEntries(userId, names, null),
        deleteAll: () => changeEntries(userId, [...entries.keys()], null),
      };
    },
  };
  return storage;
}
