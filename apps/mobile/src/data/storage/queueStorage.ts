import type { ApiErrorCode } from '@venula/domain';
import { CorruptEntryError, type AccountStorage } from '../../ports/storage.ts';
import type { PendingMutation } from '../core/edits.ts';
import { readChunks, readHeader, writeChunks, writeHeader, type ChunkedValue } from './chunks.ts';

// Each mutation has its own header `queue.<id>` and chunks `queue.<id>.<index>`, so no write touches
// another mutation and one unreadable entry costs no other.
const ENTRY_NAME_PATTERN = /^queue\.([^.]+)(\.\d+)?$/;

interface QueueHeader {
  sequenceNumber: number;
  location: ChunkedValue;
  /** Null while the mutation is pending. */
  rejectionCode: ApiErrorCode | null;
}

export interface QueueEntry {
  header: QueueHeader;
  mutation: PendingMutation;
}

export interface StoredQueue {
  /** Oldest first. */
  entries: QueueEntry[];
  /** These stay in storage until the user discards them. */
  unreadableIds: string[];
}

function getHeaderName(id: string): string {
  return `queue.${id}`;
}

async function readQueueEntry(storage: AccountStorage, id: string): Promise<QueueEntry> {
  const header = await readHeader<QueueHeader>(storage, getHeaderName(id));
  return { header, mutation: await readChunks<PendingMutation>(storage, header.location) };
}

/** Rejects on an error that may be temporary, so that no later mutation overtakes an unread one. */
export async function readQueue(storage: AccountStorage): Promise<StoredQueue> {
  const names = new Set(await storage.listEntryNames());
  const ids = new Set([...names].flatMap((name) => ENTRY_NAME_PATTERN.exec(name)?.[1] ?? []));
  const queue: StoredQueue = { entries: [], unreadableIds: [] };
  for (const id of ids) {
    if (!names.has(getHeaderName(id))) {
      // Chunks without a header remain from an interrupted write or deletion.
      await deleteQueueEntry(storage, id);
      continue;
    }
    try {
      queue.entries.push(await readQueueEntry(storage, id));
    } catch (error) {
      if (!(error instanceof CorruptEntryError)) throw error;
      queue.unreadableIds.push(id);
    }
  }
  queue.entries.sort((first, second) => first.header.sequenceNumber - second.header.sequenceNumber);
  return queue;
}

export async function writeQueueEntry(
  storage: AccountStorage,
  mutation: PendingMutation,
  sequenceNumber: number,
): Promise<QueueEntry> {
  const name = getHeaderName(mutation.id);
  const location = await writeChunks(storage, name, mutation);
  const header = { sequenceNumber, location, rejectionCode: null };
  await writeHeader(storage, name, header);
  return { header, mutation };
}

export async function writeRejection(
  storage: AccountStorage,
  entry: QueueEntry,
  rejectionCode: ApiErrorCode,
): Promise<QueueEntry> {
  const header = { ...entry.header, rejectionCode };
  await writeHeader(storage, getHeaderName(entry.mutation.id), header);
  return { ...entry, header };
}

export async function deleteQueueEntry(storage: AccountStorage, id: string): Promise<void> {
  const headerName = getHeaderName(id);
  await storage.deleteEntries([headerName]);
  const names = await storage.listEntryNames();
  await storage.deleteEntries(names.filter((name) => name.startsWith(`${headerName}.`)));
}
