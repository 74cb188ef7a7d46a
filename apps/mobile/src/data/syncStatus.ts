import { useAppField, useObservedField } from './contexts';
import type { RejectedEdit } from './core/edits';

interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  pendingCount: number;
  rejectedEdits: RejectedEdit[];
  dismissRejectedEdit: (id: string) => Promise<void>;
  /** Stored edits that can no longer be decrypted or parsed, and so were never sent. */
  unreadableEditCount: number;
  discardUnreadableEdits: () => Promise<void>;
  /** Replays the queue and refetches the record. Never rejects. */
  refresh: () => Promise<void>;
}

/** Whether our own server is reachable, and not merely the network. */
export function useIsOnline(): boolean {
  const isConnected = useAppField('isConnected');
  const isServerReachable = useObservedField(useAppField('account')?.sync, 'isServerReachable');
  return isConnected && isServerReachable !== false;
}

/** Returns `refresh` alone, so that a screen does not render again on each step of a sync. */
export function useRefresh(): SyncStatus['refresh'] {
  const sync = useAppField('account')?.sync;
  return async () => sync?.refreshRecord();
}

export function useSyncStatus(): SyncStatus {
  const { queue, sync } = useAppField('account') ?? {};
  return {
    isOnline: useIsOnline(),
    isSyncing: useObservedField(sync, 'isSyncing') ?? false,
    pendingCount: useObservedField(queue, 'pendingMutations')?.length ?? 0,
    rejectedEdits: useObservedField(queue, 'rejectedEdits') ?? [],
    dismissRejectedEdit: async (id) => queue?.removeMutation(id),
    unreadableEditCount: useObservedField(queue, 'unreadableEditCount') ?? 0,
    discardUnreadableEdits: async () => queue?.discardUnreadableEdits(),
    refresh: useRefresh(),
  };
}
