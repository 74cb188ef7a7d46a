import { WORKERS_PER_MODEL } from './workerPool.ts';

/** Maps `items` with one call in progress per worker, so that concurrent pages take turns. */
export async function mapConcurrently<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const entries = items.entries();
  async function mapRemainingItems(): Promise<void> {
    for (const [index, item] of entries) results[index] = await mapItem(item);
  }
  await Promise.all(Array.from({ length: WORKERS_PER_MODEL }, mapRemainingItems));
  return results;
}
