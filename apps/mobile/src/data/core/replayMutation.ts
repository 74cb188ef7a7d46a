import {
  contextEntrySchema,
  customLabValueSchema,
  drawSchema,
  profileSchema,
  rangeOverrideSchema,
  type AccountSnapshot,
  type ApiErrorCode,
} from '@venula/domain';
import type { SnapshotUpdate } from './accountCache.ts';
import { removeRecord, storeRecord } from './applyEdits.ts';
import type { PendingMutation, ResourceRecord } from './edits.ts';
import { isRefusal } from './errors.ts';
import type { SessionClient } from './sessionClient.ts';

export interface ReplayOutcome {
  updateSnapshot: SnapshotUpdate;
  /** Null if the mutation is applied. */
  rejectionCode: ApiErrorCode | null;
  /** Whether the answer shows that the server has changes that the cache lacks. */
  isCacheStale: boolean;
}

function parseRecord(resource: ResourceRecord['resource'], json: unknown): ResourceRecord {
  switch (resource) {
    case 'draw':
      return { resource, record: drawSchema.parse(json) };
    case 'contextEntry':
      return { resource, record: contextEntrySchema.parse(json) };
    case 'customValue':
      return { resource, record: customLabValueSchema.parse(json) };
    case 'override':
      return { resource, record: rangeOverrideSchema.parse(json) };
  }
}

/** `serverCopy` is the record as the server has it now, or null if the server has none. */
function storeServerCopy(
  snapshot: AccountSnapshot,
  { id, edit }: PendingMutation,
  serverCopy: unknown,
): AccountSnapshot {
  if (edit.resource === 'profile') return { ...snapshot, profile: profileSchema.parse(serverCopy) };
  if (serverCopy === null) return removeRecord(snapshot, edit, id);
  return storeRecord(snapshot, parseRecord(edit.resource, serverCopy));
}

/** Sends `mutation` once. Rejects if it has to stay in the queue for another attempt. */
export async function replayMutation(
  client: SessionClient,
  mutation: PendingMutation,
): Promise<ReplayOutcome> {
  const { method, path, body } = mutation;
  try {
    const response = await client.sendRequest({ method, path, body });
    return {
      updateSnapshot: (snapshot) => storeServerCopy(snapshot, mutation, response),
      rejectionCode: null,
      isCacheStale: false,
    };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const isAlreadyDeleted = method === 'DELETE' && error.code === 'not_found';
    const serverCopy = isAlreadyDeleted ? null : error.serverCopy;
    return {
      updateSnapshot: (snapshot) =>
        serverCopy === undefined ? snapshot : storeServerCopy(snapshot, mutation, serverCopy),
      rejectionCode: isAlreadyDeleted ? null : error.code,
      isCacheStale: true,
    };
  }
}
