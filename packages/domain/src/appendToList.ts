/** Appends `item` to the list under `key`, which is created if `lists` has none. */
export function appendToList<Item>(lists: Map<string, Item[]>, key: string, item: Item): void {
  const list = lists.get(key);
  if (list === undefined) lists.set(key, [item]);
  else list.push(item);
}
