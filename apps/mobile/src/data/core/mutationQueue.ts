import type { ApiErrorCode } from '@venula/domain';
import type { AccountStorage } from '../../ports/storage.ts';
import {
  deleteQueueEntry,
  readQueue,
  writeQueueEntry,
  writeRejection,
  type StoredQueue,
} from '../storage/queueStorage.ts';
import type { PendingMutation, RejectedEdit } from './edits.ts';
import { createObservable, type Observable } from './observable.ts';
import { createTaskQueue } from './taskQueue.ts';

export interface QueueState {
  /** Oldest first. */
  pendingMutations: PendingMutation[];
  rejectedEdits: RejectedEdit[];
  unreadableEditCount: number;
}

/** Every change is persisted before it shows in the state and before its promise resolves. */
export interface MutationQueue extends Observable<QueueState> {
  /** Reads the stored queue once. Later calls only wait for the changes that were requested before. */
  restore: () => Promise<void>;
  appendMutation: (mutation: PendingMutation) => Promise<void>;
  rejectMutation: (id: string, code: ApiErrorCode) => Promise<void>;
  /** Removes an applied mutation or dismisses a rejected one. */
  removeMutation: (id: string) => Promise<void>;
  discardUnreadableEdits: () => Promise<void>;
}

function describeQueue({ entries, unreadableIds }: StoredQueue): QueueState {
  const state: QueueState = {
    pendingMutations: [],
    rejectedEdits: [],
    unreadableEditCount: unreadableIds.length,
  };
  for (const { header, mutation } of entries) {
    const code = header.rejectionCode;
    if (code === null) state.pendingMutations.push(mutation);
    else state.rejectedEdits.push({ ...mutation.edit, id: mutation.id, code });
  }
  return state;
}

export function createMutationQueue(storage: AccountStorage): MutationQueue {
  const runTask = createTaskQueue();
  const { getState, subscribe, updateState } = createObservable(
    describeQueue({ entries: [], unreadableIds: [] }),
  );
  let storedQueue: StoredQueue | null = null;

  function setQueue(queue: StoredQueue): StoredQueue {
    storedQueue = queue;
    updateState(describeQueue(queue));
    return queue;
  }

  async function loadQueue(): Promise<StoredQueue> {
    return storedQueue ?? setQueue(await readQueue(storage));
  }

  function changeQueue(change: (queue: StoredQueue) => Promise<StoredQueue>): Promise<void> {
    return runTask(async () => {
      setQueue(await change(await loadQueue()));
    });
  }

  return {
    getState,
    subscribe,
    async restore() {
      await runTask(loadQueue);
    },
    appendMutation: (mutation) =>
      changeQueue(async (queue) => {
        const sequenceNumber = (queue.entries.at(-1)?.header.sequenceNumber ?? 0) + 1;
        const entry = await writeQueueEntry(storage, mutation, sequenceNumber);
        return { ...queue, entries: [...queue.entries, entry] };
      }),
    rejectMutation: (id, code) =>
      changeQueue(async (queue) => {
        const updates = queue.entries.map(async (entry) =>
          entry.mutation.id === id ? writeRejection(storage, entry, code) : entry,
        );
        return { ...queue, entries: await Promise.all(updates) };
      }),
    removeMutation: (id) =>
      changeQueue(async (queue) => {
        await deleteQueueEntry(storage, id);
        return { ...queue, entries: queue.entries.filter((entry) => entry.mutation.id !== id) };
      }),
    discardUnreadableEdits: () =>
      changeQueue(async (queue) => {
        for (const id of queue.unreadableIds) await deleteQueueEntry(storage, id);
        return { ...queue, unreadableIds: [] };
      }),
  };
}
