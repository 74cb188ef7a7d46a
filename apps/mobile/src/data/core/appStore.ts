import type { Language } from '@venula/domain';
import type { Services } from '../../ports/services.ts';
import {
  readPreferences,
  readSession,
  writePreferences,
  writeSession,
  type Preferences,
  type StoredSession,
} from '../storage/secureItems.ts';
import { openAccountStore, type AccountStore } from './accountStore.ts';
import { buildProfileUpdate } from './buildMutations.ts';
import { ignoreError } from './errors.ts';
import { createObservable, type Observable } from './observable.ts';
import { createTaskQueue } from './taskQueue.ts';

export type CoreServices = Pick<
  Services,
  'apiClient' | 'secureStorage' | 'recordStorage' | 'connectivity' | 'fileSystem'
>;

export interface AppState {
  isRestored: boolean;
  /** `session` and `account` are both null for a visitor. */
  session: StoredSession | null;
  account: AccountStore | null;
  preferences: Preferences;
  isConnected: boolean;
}

/** What belongs to the device: the session, its open account, preferences and connectivity. */
export interface AppStore extends Observable<AppState> {
  services: CoreServices;
  /** Restores the preferences and the session, and opens the session's account. */
  startStore: () => Promise<void>;
  /** Stops all activity and keeps the stored data. */
  stopStore: () => Promise<void>;
  /** The stored data of another account stays on the device, unread, until that account signs in. */
  beginSession: (session: StoredSession) => Promise<void>;
  /** Deletes the account's cache, queue and key, the session and the temporary files. */
  endSession: () => Promise<void>;
  changePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

export function createAppStore(services: CoreServices, deviceLanguage: Language): AppStore {
  const { secureStorage, recordStorage, connectivity, fileSystem } = services;
  const runTask = createTaskQueue();
  const { getState, subscribe, updateState } = createObservable<AppState>({
    isRestored: false,
    session: null,
    account: null,
    preferences: { language: deviceLanguage, theme: 'system' },
    isConnected: true,
  });
  let removeConnectivityListener: (() => void) | null = null;

  async function storePreferences({ language, theme }: Preferences): Promise<void> {
    const { preferences } = getState();
    if (language === preferences.language && theme === preferences.theme) return;
    updateState({ preferences: { language, theme } });
    await writePreferences(secureStorage, { language, theme });
  }

  function openAccount(session: StoredSession): AccountStore {
    const account = openAccountStore(services, session);
    // The profile holds the preferences. The device keeps a copy for the next launch and for visitors.
    account.subscribe(() => {
      const profile = account.getState().snapshot?.profile;
      if (profile !== undefined) storePreferences(profile).catch(ignoreError);
    });
    return account;
  }

  function handleConnectivityChange(isConnected: boolean): void {
    const hasReconnected = isConnected && !getState().isConnected;
    updateState({ isConnected });
    if (hasReconnected) void getState().account?.sync.refreshRecord();
  }

  async function startStore(): Promise<void> {
    const preferences = (await readPreferences(secureStorage)) ?? getState().preferences;
    const session = await readSession(secureStorage);
    const account = session && openAccount(session);
    removeConnectivityListener = connectivity.addListener(handleConnectivityChange);
    updateState({ isRestored: true, session, account, preferences });
    void account?.sync.refreshRecord();
    // A crash during an import leaves the picked report in the cache directory.
    await fileSystem.deleteTemporaryFiles().catch(ignoreError);
  }

  async function stopStore(): Promise<void> {
    removeConnectivityListener?.();
    await getState().account?.close();
  }

  async function beginSession(session: StoredSession): Promise<void> {
    await writeSession(secureStorage, session);
    let { account } = getState();
    if (account?.userId === session.userId) {
      account.client.replaceToken(session.token);
    } else {
      await account?.close();
      await fileSystem.deleteTemporaryFiles().catch(ignoreError);
      account = openAccount(session);
    }
    updateState({ session, account });
    void account.sync.refreshRecord();
  }

  async function endSession(): Promise<void> {
    const { account } = getState();
    if (account === null) return;
    await account.close();
    try {
      await recordStorage.openAccountStorage(account.userId).deleteAll();
      await fileSystem.deleteTemporaryFiles();
    } finally {
      updateState({ session: null, account: null });
      await secureStorage.deleteItem('session');
    }
  }

  return {
    getState,
    subscribe,
    services,
    startStore: () => runTask(startStore),
    stopStore: () => runTask(stopStore),
    beginSession: (session) => runTask(() => beginSession(session)),
    endSession: () => runTask(endSession),
    async changePreferences(changes) {
      await getState().account?.enqueueMutation(buildProfileUpdate(changes));
      await storePreferences({ ...getState().preferences, ...changes });
    },
  };
}
