import { ApiError } from '../http/apiError.ts';

const MAX_ITEM_COUNT = 50_000;

/** About 1 kB for each of `MAX_ITEM_COUNT` results. */
export const DRAW_SET_BODY_LIMIT_BYTES = 50 * 1024 * 1024;

function getList(container: unknown, key: string): unknown[] {
  const isObject = typeof container === 'object' && container !== null;
  const value: unknown = isObject ? Reflect.get(container, key) : undefined;
  return Array.isArray(value) ? value : [];
}

/** Checks the unvalidated `body`, because validating millions of items would block the process. */
export function assertDrawSetSize(body: unknown): void {
  const draws = getList(body, 'draws');
  const itemCounts = {
    draws: draws.length,
    results: draws.reduce<number>(
      (resultCount, draw) => resultCount + getList(draw, 'results').length,
      getList(body, 'appendedResults').length,
    ),
    customValues: getList(body, 'customValues').length,
    overrides: getList(body, 'overrides').length,
    contextEntries: getList(body, 'contextEntries').length,
  };
  for (const [field, itemCount] of Object.entries(itemCounts)) {
    if (itemCount <= MAX_ITEM_COUNT) continue;
    const message = `${field}: must hold at most ${MAX_ITEM_COUNT} items, received ${itemCount}`;
    throw new ApiError('payload_too_large', message);
  }
}
