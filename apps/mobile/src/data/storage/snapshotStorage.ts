import type { AccountSnapshot, Draw } from '@venula/domain';
import { v4 as createUuid } from 'uuid';
import type { AccountStorage } from '../../ports/storage.ts';
import {
  listChunkNames,
  readChunks,
  readHeader,
  writeChunks,
  writeHeader,
  type ChunkedValue,
} from './chunks.ts';

const HEADER_NAME = 'cache';
const SHARD_PREFIX = 'cache.';
const DRAW_SHARD_PREFIX = 'draws-';

interface SnapshotHeader {
  shards: Record<string, ChunkedValue>;
}

interface StoredShard {
  items: unknown[];
  location: ChunkedValue;
}

export interface SnapshotStorage {
  /** Rejects if there is no readable snapshot. */
  readSnapshot: () => Promise<AccountSnapshot>;
  /** Writes the changed shards under new names, and then switches the header over to them. */
  writeSnapshot: (snapshot: AccountSnapshot) => Promise<void>;
}

/** Draws are spread over 16 shards by the last digit of their id, so that an edit rewrites one. */
function splitSnapshot({ profile, draws, ...lists }: AccountSnapshot): Map<string, unknown[]> {
  const shards = new Map<string, unknown[]>([['profile', [profile]], ...Object.entries(lists)]);
  const sortedDraws = [...draws].sort((first, second) => (first.id < second.id ? -1 : 1));
  for (const draw of sortedDraws) {
    const key = DRAW_SHARD_PREFIX + draw.id.slice(-1);
    const shard = shards.get(key);
    if (shard === undefined) shards.set(key, [draw]);
    else shard.push(draw);
  }
  return shards;
}

function joinSnapshot(shards: Map<string, StoredShard>): AccountSnapshot {
  const draws: Draw[] = [];
  const otherFields: Record<string, unknown> = {};
  for (const [key, { items }] of shards) {
    if (key.startsWith(DRAW_SHARD_PREFIX)) draws.push(...(items as Draw[]));
    else otherFields[key] = key === 'profile' ? items[0] : items;
  }
  return { ...otherFields, draws } as AccountSnapshot;
}

function haveSameItems(first: unknown[], second: unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

export function createSnapshotStorage(storage: AccountStorage): SnapshotStorage {
  let storedShards = new Map<string, StoredShard>();

  async function readSnapshot(): Promise<AccountSnapshot> {
    const header = await readHeader<SnapshotHeader>(storage, HEADER_NAME);
    const reads = Object.entries(header.shards).map(async ([key, location]) => {
      const items = await readChunks<unknown[]>(storage, location);
      return [key, { items, location }] as const;
    });
    storedShards = new Map(await Promise.all(reads));
    return joinSnapshot(storedShards);
  }

  async function deleteChunks(isObsolete: (name: string) => boolean): Promise<void> {
    await storage.deleteEntries((await storage.listEntryNames()).filter(isObsolete));
  }

  async function writeChangedShards(snapshot: AccountSnapshot): Promise<Map<string, StoredShard>> {
    const namePrefix = `${SHARD_PREFIX}${createUuid()}-`;
    const shards = new Map<string, StoredShard>();
    try {
      for (const [key, items] of splitSnapshot(snapshot)) {
        const storedShard = storedShards.get(key);
        if (storedShard && haveSameItems(storedShard.items, items)) shards.set(key, storedShard);
        else
          shards.set(key, { items, location: await writeChunks(storage, namePrefix + key, items) });
      }
      return shards;
    } catch (error) {
      // On a full disk, the chunks of each failed attempt would take the space that edits need.
      await deleteChunks((name) => name.startsWith(namePrefix));
      throw error;
    }
  }

  async function writeSnapshot(snapshot: AccountSnapshot): Promise<void> {
    const shards = await writeChangedShards(snapshot);
    const header: SnapshotHeader = { shards: {} };
    for (const [key, { location }] of shards) header.shards[key] = location;
    await writeHeader(storage, HEADER_NAME, header);
    storedShards = shards;

    const referencedNames = new Set(Object.values(header.shards).flatMap(listChunkNames));
    await deleteChunks((name) => name.startsWith(SHARD_PREFIX) && !referencedNames.has(name));
  }

  return { readSnapshot, writeSnapshot };
}
