import { buildDraw, buildResult } from '@venula/domain/testing';
import { buildProfileUpdate } from '@venula/mobile/data/core/buildMutations';
import { saveDrawSet } from '@venula/mobile/data/core/directRequests';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { FAULTS } from './support/faultyNetwork.ts';
import { addDevice, listReasons, registerDevice, sortSnapshot } from './support/testDevice.ts';
import { startTestServer } from './support/testServer.ts';

const MS_PER_DAY = 86_400_000;
const MAX_ENTRY_BYTES = 1_000_000;
const NONCE_AND_TAG_BYTES = 28;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());

/** One draw is confirmed and one is pending. The device is offline. */
async function createUsedDevice() {
  const device = await registerDevice(server);
  await device.createDraw({ reason: 'confirmed' });
  await device.synchronize();
  device.goOffline();
  await device.createDraw({ reason: 'pending' });
  return device;
}

function findEntryNames(device, pattern) {
  return [...device.entries.keys()].filter((name) => pattern.test(name));
}

it.each([21, 30, 3650])(
  'opens every draw offline %i days later, after a failed refetch',
  async (dayCount) => {
    const device = await registerDevice(server);
    await device.createDraw({ reason: 'confirmed' });
    await device.synchronize();
    vi.setSystemTime(Date.now() + dayCount * MS_PER_DAY);
    device.network.injectFault('GET /account', FAULTS.answer500);
    device.network.injectFault('GET /account', FAULTS.loseRequest);
    await device.restart();
    expect(device.account.sync.getState().hasSyncFailed).toBe(true);

    device.goOffline();
    await device.restart();

    expect(listReasons(device.snapshot)).toEqual(['confirmed']);
  },
);

it('sends an edit that has waited for 30 days', async () => {
  const device = await createUsedDevice();
  vi.setSystemTime(Date.now() + 30 * MS_PER_DAY);
  await device.restart();
  device.network.injectFault('GET /account', FAULTS.answer500);

  await device.goOnline();

  expect(listReasons(await device.fetchServerSnapshot())).toEqual(['confirmed', 'pending']);
});

it('reports a save that could not be persisted, and does not show it', async () => {
  const device = await createUsedDevice();
  device.failStorageAfter(1);

  await expect(device.createDraw({ reason: 'unsaved' })).rejects.toThrow('unavailable');

  expect(listReasons(device.snapshot)).toEqual(['confirmed', 'pending']);
});

it('keeps the previous snapshot whole when the app crashes while it writes the next', async () => {
  const phone = await registerDevice(server);
  const tablet = await addDevice(server, phone);
  const previousSnapshot = tablet.snapshot;
  await saveDrawSet(phone.account, { draws: Array.from({ length: 50 }, () => buildDraw()) });
  tablet.failStorageAfter(3);
  await tablet.synchronize();

  tablet.goOffline();
  await tablet.restart();

  expect(tablet.snapshot).toEqual(previousSnapshot);
});

it('leaves no chunk of a snapshot that did not fit the storage', async () => {
  const device = await registerDevice(server);
  const otherDevice = await addDevice(server, device);
  await otherDevice.enqueue(buildProfileUpdate({ theme: 'dark' }));
  await otherDevice.createDraw();
  await otherDevice.synchronize();
  const entryNames = [...device.entries.keys()];
  device.storage.onChange = ({ text }) => {
    if (text !== null && device.entries.size > entryNames.length)
      throw new Error('The disk is full');
  };

  await device.synchronize();

  expect([...device.entries.keys()]).toEqual(entryNames);
});

it('refetches an unreadable cache and keeps the queue', async () => {
  const device = await createUsedDevice();
  device.entries.set(findEntryNames(device, /^cache\./)[0], 'damaged');
  await device.restart();

  await device.goOnline();

  expect(listReasons(device.snapshot)).toEqual(['confirmed', 'pending']);
});

describe.each([
  ['is damaged', 'damaged'],
  ['has an unknown format version', '{"formatVersion":2}'],
])('a queue entry that %s', (_description, header) => {
  async function damageQueue() {
    const device = await createUsedDevice();
    const [headerName] = findEntryNames(device, /^queue\.[^.]+$/);
    await device.createDraw({ reason: 'readable' });
    device.entries.set(headerName, header);
    await device.restart();
    await device.goOnline();
    return { device, headerName };
  }

  it('is reported and stays stored', async () => {
    const { device, headerName } = await damageQueue();

    expect(device.queue.unreadableEditCount).toBe(1);
    expect(findEntryNames(device, /^queue\./)).toEqual([`${headerName}.0`, headerName]);
  });

  it('does not block the other entries', async () => {
    const { device } = await damageQueue();

    expect(listReasons(await device.fetchServerSnapshot())).toEqual(['confirmed', 'readable']);
  });

  it('is deleted when the user discards it', async () => {
    const { device } = await damageQueue();

    await device.account.queue.discardUnreadableEdits();

    expect(findEntryNames(device, /^queue\./)).toEqual([]);
  });
});

describe('a record of 500 draws of 40 results', () => {
  function buildLargeDraw() {
    const rawText = 'Ferritin i. S. (ECLIA) 80 µg/l 15 – 150';
    const printedRange = { low: 15, high: 150, unit: 'µg/l' };
    return buildDraw({
      results: Array.from({ length: 40 }, () => buildResult({ rawText, printedRange })),
    });
  }

  async function createLargeRecord() {
    const device = await registerDevice(server);
    await saveDrawSet(device.account, { draws: Array.from({ length: 500 }, buildLargeDraw) });
    return device;
  }

  /** The size of the entry once the native adapter has encrypted it and encoded it in Base64. */
  function getStoredBytes(text) {
    return Math.ceil((Buffer.byteLength(text) + NONCE_AND_TAG_BYTES) / 3) * 4;
  }

  it('is restored offline from entries of at most 1 MB', async () => {
    const device = await createLargeRecord();
    const expectedJson = JSON.stringify(sortSnapshot(device.snapshot).draws);

    device.goOffline();
    await device.restart();

    expect(device.snapshot.draws.flatMap((draw) => draw.results)).toHaveLength(20_000);
    expect(JSON.stringify(sortSnapshot(device.snapshot).draws) === expectedJson).toBe(true);
    const entrySizes = [...device.entries.values()].map(getStoredBytes);
    expect(Math.max(...entrySizes)).toBeLessThan(MAX_ENTRY_BYTES);
  });

  it('is rewritten only in a small part by an edit and a refetch', async () => {
    const device = await createLargeRecord();
    let writtenLength = 0;
    device.storage.onChange = ({ text }) => {
      writtenLength += text?.length ?? 0;
    };

    await device.updateDraw(device.snapshot.draws[0], { reason: 'updated' });
    await device.synchronize();

    expect(writtenLength).toBeLessThan(JSON.stringify(device.snapshot).length / 5);
  });
});
