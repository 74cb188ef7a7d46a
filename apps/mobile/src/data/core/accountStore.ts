import type { QueryClient } from '@tanstack/query-core';
import type { AccountSnapshot, Session } from '@venula/domain';
import { AbortError } from '../../ports/apiClient.ts';
import type { Services } from '../../ports/services.ts';
import { createAccountCache, shareUnchangedRecords } from './accountCache.ts';
import { applyMutation } from './applyEdits.ts';
import type { PendingMutation } from './edits.ts';
import { createMutationQueue, type MutationQueue } from './mutationQueue.ts';
import { createObservable, type Observable } from './observable.ts';
import { createSessionClient, type SessionClient } from './sessionClient.ts';
import { createSyncEngine, type SyncEngine } from './syncEngine.ts';

/** `snapshot` has the pending mutations applied. It is null until one is restored or fetched. */
export interface AccountStore extends Observable<{ snapshot: AccountSnapshot | null }> {
  userId: string;
  client: SessionClient;
  queryClient: QueryClient;
  queue: MutationQueue;
  sync: SyncEngine;
  /** Resolves once the mutation is persisted and shows in `snapshot`, without waiting for the server. */
  enqueueMutation: (mutation: PendingMutation) => Promise<void>;
  /** Stops all activity and keeps the stored data. */
  close: () => Promise<void>;
}

/** Opens the cache and the queue of one account. Nothing is read or sent before `sync.refreshRecord`. */
export function openAccountStore(
  { apiClient, recordStorage }: Pick<Services, 'apiClient' | 'recordStorage'>,
  { userId, token }: Session,
): AccountStore {
  const { getState, subscribe, updateState } = createObservable<{
    snapshot: AccountSnapshot | null;
  }>({ snapshot: null });
  const storage = recordStorage.openAccountStorage(userId);
  const client = createSessionClient(apiClient, token);
  const cache = createAccountCache(storage, client, publishSnapshot);
  const queue = createMutationQueue(storage);
  const sync = createSyncEngine(client, cache, queue);
  let isClosed = false;

  function publishSnapshot(): void {
    const confirmedSnapshot = cache.getSnapshot();
    if (confirmedSnapshot === null) return;
    const { pendingMutations } = queue.getState();
    const snapshot = pendingMutations.reduce(applyMutation, confirmedSnapshot);
    updateState({ snapshot: shareUnchangedRecords(getState().snapshot, snapshot) });
  }
  queue.subscribe(publishSnapshot);

  return {
    getState,
    subscribe,
    userId,
    client,
    queryClient: cache.queryClient,
    queue,
    sync,
    async enqueueMutation(mutation) {
      if (isClosed) throw new AbortError();
      await queue.appendMutation(mutation);
      sync.requestReplay();
    },
    async close() {
      isClosed = true;
      await sync.close();
      cache.queryClient.clear();
    },
  };
}
