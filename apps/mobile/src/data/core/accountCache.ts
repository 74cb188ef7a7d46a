import { QueryClient, replaceEqualDeep } from '@tanstack/query-core';
import { accountSnapshotSchema, type AccountSnapshot } from '@venula/domain';
import type { AccountStorage } from '../../ports/storage.ts';
import { createSnapshotStorage } from '../storage/snapshotStorage.ts';
import { ignoreError } from './errors.ts';
import type { SessionClient } from './sessionClient.ts';

const ACCOUNT_QUERY_KEY = ['account'];
/** The whole record on a slow mobile connection. */
const FETCH_TIMEOUT_MS = 60_000;

export type SnapshotUpdate = (snapshot: AccountSnapshot) => AccountSnapshot;

/** The snapshot that the server has confirmed. The caller runs one operation at a time. */
export interface AccountCache {
  queryClient: QueryClient;
  getSnapshot: () => AccountSnapshot | null;
  /** Leaves the cache empty if the stored snapshot is missing or unreadable. */
  restoreSnapshot: () => Promise<void>;
  fetchSnapshot: () => Promise<void>;
  updateSnapshot: (update: SnapshotUpdate) => Promise<void>;
}

/** Keeps the identity of whatever is unchanged, so that it is not written or evaluated again. */
export function shareUnchangedRecords(
  previous: AccountSnapshot | null,
  next: AccountSnapshot,
): AccountSnapshot {
  if (previous === null) return next;
  // `replaceEqualDeep` pairs array items by index, and draws come in no fixed order.
  const previousDraws = new Map(previous.draws.map((draw) => [draw.id, draw]));
  const draws = next.draws.map((draw) => replaceEqualDeep(previousDraws.get(draw.id), draw));
  const hasSameDraws =
    draws.length === previousDraws.size &&
    draws.every((draw) => draw === previousDraws.get(draw.id));
  const previousFields = { ...previous, draws: [] };
  const otherFields = replaceEqualDeep(previousFields, { ...next, draws: [] });
  if (hasSameDraws && otherFields === previousFields) return previous;
  return { ...otherFields, draws: hasSameDraws ? previous.draws : draws };
}

export function createAccountCache(
  storage: AccountStorage,
  client: SessionClient,
  onChange: () => void,
): AccountCache {
  const snapshotStorage = createSnapshotStorage(storage);
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, networkMode: 'always', retry: false, structuralSharing: false },
    },
  });

  function getSnapshot(): AccountSnapshot | null {
    return queryClient.getQueryData<AccountSnapshot>(ACCOUNT_QUERY_KEY) ?? null;
  }

  function setSnapshot(snapshot: AccountSnapshot): void {
    queryClient.setQueryData(ACCOUNT_QUERY_KEY, snapshot);
    onChange();
  }

  async function requestSnapshot(): Promise<AccountSnapshot> {
    const response = await client.sendRequest({
      method: 'GET',
      path: '/account',
      timeoutMs: FETCH_TIMEOUT_MS,
    });
    return shareUnchangedRecords(getSnapshot(), accountSnapshotSchema.parse(response));
  }

  return {
    queryClient,
    getSnapshot,
    restoreSnapshot: () => snapshotStorage.readSnapshot().then(setSnapshot, ignoreError),
    async fetchSnapshot() {
      const snapshot = await queryClient.fetchQuery({
        queryKey: ACCOUNT_QUERY_KEY,
        queryFn: requestSnapshot,
      });
      onChange();
      await snapshotStorage.writeSnapshot(snapshot);
    },
    async updateSnapshot(update) {
      const previous = getSnapshot();
      if (previous === null) throw new Error('updateSnapshot needs a restored or fetched snapshot');
      const snapshot = update(previous);
      setSnapshot(snapshot);
      await snapshotStorage.writeSnapshot(snapshot);
    },
  };
}
