import { CorruptEntryError, MAX_ENTRY_LENGTH, type AccountStorage } from '../../ports/storage.ts';

/** Raise it with every change to a stored shape, and migrate the queue (see docs/sync.md). */
const FORMAT_VERSION = 1;

/** A value that is stored as the entries `<name>.0` to `<name>.<chunkCount - 1>`. */
export interface ChunkedValue {
  name: string;
  chunkCount: number;
}

const MAX_BMP_CODE_POINT = 0xffff;

/** Never splits a surrogate pair, because UTF-8 cannot encode its halves. */
function splitText(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_ENTRY_LENGTH;
    if ((text.codePointAt(end - 1) ?? 0) > MAX_BMP_CODE_POINT) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

export function listChunkNames({ name, chunkCount }: ChunkedValue): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${name}.${index}`);
}

export async function writeChunks(
  storage: AccountStorage,
  name: string,
  value: unknown,
): Promise<ChunkedValue> {
  const chunks = splitText(JSON.stringify(value));
  for (const [index, chunk] of chunks.entries()) {
    await storage.writeEntry(`${name}.${index}`, chunk);
  }
  return { name, chunkCount: chunks.length };
}

async function readJson<Value>(storage: AccountStorage, names: string[]): Promise<Value> {
  const texts = await Promise.all(names.map((name) => storage.readEntry(name)));
  if (texts.includes(null)) throw new CorruptEntryError(names.join());
  try {
    return JSON.parse(texts.join('')) as Value;
  } catch {
    throw new CorruptEntryError(names.join());
  }
}

/** The value is not validated again: encryption authenticates it, and its header has a version. */
export function readChunks<Value>(storage: AccountStorage, value: ChunkedValue): Promise<Value> {
  return readJson(storage, listChunkNames(value));
}

/** A header points to chunks. It is written last, so that a crash leaves the previous state. */
export function writeHeader(storage: AccountStorage, name: string, header: object): Promise<void> {
  return storage.writeEntry(name, JSON.stringify({ formatVersion: FORMAT_VERSION, ...header }));
}

/** Rejects with `CorruptEntryError` if the header is missing, corrupt or in another format. */
export async function readHeader<Header>(storage: AccountStorage, name: string): Promise<Header> {
  const header = await readJson<(Header & { formatVersion?: number }) | null>(storage, [name]);
  if (header?.formatVersion !== FORMAT_VERSION) throw new CorruptEntryError(name);
  return header;
}
