import type { AccountStorage, RecordStorage, SecureStorage } from '@venula/mobile/ports';

// Neither storage is encrypted: a browser has no place to keep a key.

export const browserSecureStorage: SecureStorage = {
  readItem: (key) => Promise.resolve(localStorage.getItem(`venula.${key}`)),
  writeItem: (key, value) => Promise.resolve(localStorage.setItem(`venula.${key}`, value)),
  deleteItem: (key) => Promise.resolve(localStorage.removeItem(`venula.${key}`)),
};

const STORE_NAME = 'entries';

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('venula');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error ?? new Error('IndexedDB did not open'));
  });
}

/** Resolves to the result of `operate` once its transaction has committed. */
function runTransaction<Result>(
  database: IDBDatabase,
  operate: (store: IDBObjectStore) => Result,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    const result = operate(transaction.objectStore(STORE_NAME));
    transaction.oncomplete = () => resolve(result);
    transaction.onabort = () => reject(transaction.error ?? new Error('The transaction aborted'));
  });
}

function openAccountStorage(database: Promise<IDBDatabase>, userId: string): AccountStorage {
  // An array sorts after every string, so this range holds each key `[userId, name]`.
  const accountRange = IDBKeyRange.bound([userId], [userId, []]);
  return {
    async listEntryNames() {
      const request = await runTransaction(await database, (store) =>
        store.getAllKeys(accountRange),
      );
      return (request.result as [string, string][]).map(([, name]) => name);
    },
    async readEntry(name) {
      const request = await runTransaction(await database, (store) => store.get([userId, name]));
      return (request.result as string | undefined) ?? null;
    },
    async writeEntry(name, text) {
      await runTransaction(await database, (store) => store.put(text, [userId, name]));
    },
    async deleteEntries(names) {
      await runTransaction(await database, (store) =>
        names.map((name) => store.delete([userId, name])),
      );
    },
    async deleteAll() {
      await runTransaction(await database, (store) => store.delete(accountRange));
    },
  };
}

/** Uses IndexedDB, because a large record exceeds the 5 MB of localStorage. */
export function createBrowserRecordStorage(): RecordStorage {
  const database = openDatabase();
  return { openAccountStorage: (userId) => openAccountStorage(database, userId) };
}
