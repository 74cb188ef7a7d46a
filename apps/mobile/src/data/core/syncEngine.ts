import { AbortError } from '../../ports/apiClient.ts';
import type { AccountCache, SnapshotUpdate } from './accountCache.ts';
import { createBackoff } from './backoff.ts';
import { ignoreError, isServerUnreachable } from './errors.ts';
import type { MutationQueue } from './mutationQueue.ts';
import { createObservable, type Observable } from './observable.ts';
import { replayMutation } from './replayMutation.ts';
import type { SessionClient } from './sessionClient.ts';
import { createTaskQueue } from './taskQueue.ts';

interface SyncState {
  isSyncing: boolean;
  hasSyncFailed: boolean;
  isServerReachable: boolean;
}

/**
 * Runs every request whose response enters the cache, one at a time. A refetch therefore never
 * overlaps a write, and cannot roll the cache back.
 */
export interface SyncEngine extends Observable<SyncState> {
  /** Replays the queue and refetches the record now. Never rejects: a failure schedules a retry. */
  refreshRecord: () => Promise<void>;
  /** Replays the queue in the background, unless a retry is already scheduled. */
  requestReplay: () => void;
  /** Empties the queue, or rejects with the error that prevents it. */
  flushQueue: () => Promise<void>;
  /** Empties the queue, runs `write`, and persists the update that it resolves to. */
  writeDirectly: (write: () => Promise<SnapshotUpdate>) => Promise<void>;
  /** Persists the result of a slow request that ran beside the queue. */
  updateCache: (update: SnapshotUpdate) => Promise<void>;
  /** Resolves once the engine has stopped using the storage. */
  close: () => Promise<void>;
}

export function createSyncEngine(
  client: SessionClient,
  cache: AccountCache,
  queue: MutationQueue,
): SyncEngine {
  const runTask = createTaskQueue();
  const backoff = createBackoff(() => void runSync());
  const { getState, subscribe, updateState } = createObservable<SyncState>({
    isSyncing: false,
    hasSyncFailed: false,
    isServerReachable: true,
  });
  let isCacheStale = true;
  let isClosed = false;

  function runExclusively(task: () => Promise<void>): Promise<void> {
    return runTask(() => (isClosed ? Promise.reject(new AbortError()) : task()));
  }

  async function fetchSnapshot(): Promise<void> {
    await cache.fetchSnapshot();
    isCacheStale = false;
  }

  async function replayQueue(): Promise<void> {
    await queue.restore();
    if (cache.getSnapshot() === null) await cache.restoreSnapshot();
    if (cache.getSnapshot() === null) await fetchSnapshot();

    for (;;) {
      const [mutation] = queue.getState().pendingMutations;
      if (mutation === undefined) return;
      const outcome = await replayMutation(client, mutation);
      isCacheStale ||= outcome.isCacheStale;
      // The cache comes first: after a crash in between, the mutation is replayed without effect.
      await cache.updateSnapshot(outcome.updateSnapshot);
      if (outcome.rejectionCode === null) await queue.removeMutation(mutation.id);
      else await queue.rejectMutation(mutation.id, outcome.rejectionCode);
    }
  }

  function runSync({ shouldRefetch } = { shouldRefetch: false }): Promise<void> {
    return runExclusively(async () => {
      isCacheStale ||= shouldRefetch;
      updateState({ isSyncing: true });
      try {
        await replayQueue();
        if (isCacheStale) await fetchSnapshot();
        backoff.reset();
        updateState({ isSyncing: false, hasSyncFailed: false, isServerReachable: true });
      } catch (error) {
        if (!isClosed && !client.getState().isExpired) backoff.scheduleRetry();
        const isServerReachable = !isServerUnreachable(error);
        updateState({ isSyncing: false, hasSyncFailed: true, isServerReachable });
      }
    }).catch(ignoreError);
  }

  function refreshRecord(): Promise<void> {
    return runSync({ shouldRefetch: true });
  }

  async function runAfterQueue(task: () => Promise<void>): Promise<void> {
    try {
      await runExclusively(() => replayQueue().then(task));
    } catch (error) {
      // The server may have applied the write all the same, or refused it for a change unseen here.
      isCacheStale = true;
      throw error;
    } finally {
      if (isCacheStale || getState().hasSyncFailed) void runSync();
    }
  }

  return {
    getState,
    subscribe,
    refreshRecord,
    requestReplay() {
      if (!backoff.isWaiting()) void runSync();
    },
    flushQueue: () => runAfterQueue(() => Promise.resolve()),
    writeDirectly: (write) => runAfterQueue(async () => cache.updateSnapshot(await write())),
    updateCache: (update) => runExclusively(() => cache.updateSnapshot(update)),
    close() {
      isClosed = true;
      backoff.reset();
      client.close();
      return runTask(() => queue.restore()).catch(ignoreError);
    },
  };
}
