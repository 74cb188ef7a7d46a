import {
  buildContextEntry,
  buildCustomLabValue,
  buildDraw,
  buildRangeOverride,
} from '@venula/domain/testing';
import {
  buildContextEntrySave,
  buildCustomValueSave,
  buildOverrideSave,
  buildProfileUpdate,
} from '@venula/mobile/data/core/buildMutations';
import { grantAiConsent, saveDrawSet } from '@venula/mobile/data/core/directRequests';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { FAULTS } from './support/faultyNetwork.ts';
import { listReasons, registerDevice, sortSnapshot } from './support/testDevice.ts';
import { startTestServer } from './support/testServer.ts';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function queueEditsOfEveryKind(device) {
  const draw = await device.createDraw({ reason: 'created' });
  await device.updateDraw(draw, { reason: 'updated' });
  await device.deleteDraw(await device.createDraw({ reason: 'deleted' }));
  await device.enqueue(buildContextEntrySave(buildContextEntry({ text: 'Vegan' }), null));
  await device.enqueue(buildCustomValueSave(buildCustomLabValue({ name: 'Zonulin' }), null));
  await device.enqueue(buildOverrideSave(buildRangeOverride({ low: 40 }), null));
  await device.enqueue(buildProfileUpdate({ theme: 'dark' }));
}

const EDITED_SNAPSHOT = {
  draws: [{ reason: 'updated' }],
  contextEntries: [{ text: 'Vegan' }],
  customValues: [{ name: 'Zonulin' }],
  overrides: [{ low: 40 }],
  profile: { theme: 'dark' },
};
const EMPTY_QUEUE = { pendingMutations: [], rejectedEdits: [], unreadableEditCount: 0 };

describe('an app restart with a full queue', () => {
  it('shows the pending edits while offline', async () => {
    const device = await registerDevice(server);
    device.goOffline();
    await queueEditsOfEveryKind(device);

    await device.restart();

    expect(device.snapshot).toMatchObject(EDITED_SNAPSHOT);
  });

  it('sends the edits in order once online', async () => {
    const device = await registerDevice(server);
    device.goOffline();
    await queueEditsOfEveryKind(device);
    await device.restart();

    await device.goOnline();

    expect(await device.fetchServerSnapshot()).toMatchObject(EDITED_SNAPSHOT);
    expect(device.queue).toEqual(EMPTY_QUEUE);
  });
});

describe.each(Object.keys(FAULTS))('the fault %s', (faultName) => {
  it.each(['POST', 'PUT', 'DELETE'])('on a %s loses and doubles no edit', async (method) => {
    const device = await registerDevice(server);
    device.goOffline();
    await queueEditsOfEveryKind(device);
    device.network.injectFault(method, FAULTS[faultName]);

    await device.goOnline();

    expect(await device.fetchServerSnapshot()).toMatchObject(EDITED_SNAPSHOT);
    expect(device.queue).toEqual(EMPTY_QUEUE);
  });
});

it('retries after a 5xx without a new trigger', async () => {
  const device = await registerDevice(server);
  device.network.injectFault('POST /draws', FAULTS.answer500);

  await device.createDraw({ reason: 'retried' });

  await expect.poll(() => device.queue, { timeout: 20_000 }).toEqual(EMPTY_QUEUE);
  expect(listReasons(await device.fetchServerSnapshot())).toEqual(['retried']);
});

it('keeps an edit in the queue while a proxy answers 404', async () => {
  const device = await registerDevice(server);
  device.network.injectFault('POST /draws', FAULTS.answer404ByProxy);
  await device.createDraw({ reason: 'created' });

  await device.synchronize();

  expect(listReasons(await device.fetchServerSnapshot())).toEqual(['created']);
});

it('loses and doubles no edit when the server is killed during replay', async () => {
  const device = await registerDevice(server);
  device.goOffline();
  await queueEditsOfEveryKind(device);
  device.network.injectFault('PUT /draws', async (send) => {
    await send();
    await server.kill();
    return send();
  });
  await device.goOnline();
  const wasServerReachable = device.account.sync.getState().isServerReachable;

  await server.restart();
  await device.synchronize();

  expect(wasServerReachable).toBe(false);
  expect(await device.fetchServerSnapshot()).toMatchObject(EDITED_SNAPSHOT);
  expect(device.queue).toEqual(EMPTY_QUEUE);
});

it.each([0, 1, 2, 3, 4, 5])(
  'keeps an edit visible when the app crashes %i storage changes after its response',
  async (writeCount) => {
    const device = await registerDevice(server);
    const draw = await device.createDraw({ reason: 'created' });
    await device.synchronize();
    device.network.injectFault('PUT /draws', (send) => {
      device.failStorageAfter(writeCount);
      return send();
    });
    await device.updateDraw(draw, { reason: 'updated' });
    await device.synchronize();

    device.goOffline();
    await device.restart();

    expect(listReasons(device.snapshot)).toEqual(['updated']);
  },
);

it('never rolls back an edit that is saved during a refetch', async () => {
  const device = await registerDevice(server);
  const drawCounts = [];
  device.account.subscribe(() => drawCounts.push(device.snapshot.draws.length));
  device.network.injectFault('GET /account', async (send) => {
    const olderSnapshot = await send();
    await device.createDraw();
    return olderSnapshot;
  });

  await device.synchronize();
  await device.account.sync.flushQueue();

  expect(new Set(drawCounts)).toEqual(new Set([1]));
});

describe('a direct request', () => {
  it('is sent after the queued edits', async () => {
    const device = await registerDevice(server);
    device.network.injectFault('POST /draws', FAULTS.answer500);
    await device.createDraw();

    await grantAiConsent(device.account);

    const writes = device.network.requests.filter((route) => !route.startsWith('GET'));
    expect(writes.slice(-2)).toEqual(['POST /draws', 'PUT /profile']);
  });

  it('is not sent while the queue cannot be emptied', async () => {
    const device = await registerDevice(server);
    device.network.injectFault('POST /draws', FAULTS.answer500);
    device.network.injectFault('POST /draws', FAULTS.answer500);
    await device.createDraw();

    await expect(grantAiConsent(device.account)).rejects.toMatchObject({ status: 500 });

    expect(device.network.requests).not.toContain('PUT /profile');
  });

  it('shows a draw set that was saved although a proxy answered 504', async () => {
    const device = await registerDevice(server);
    const drawSet = { draws: [buildDraw({ reason: 'imported' })] };
    device.network.injectFault('POST /draw-sets', FAULTS.answer504AfterCommit);
    await expect(saveDrawSet(device.account, drawSet)).rejects.toMatchObject({ status: 504 });

    await device.account.sync.flushQueue();

    expect(listReasons(device.snapshot)).toEqual(['imported']);
  });

  it('saves a draw set once when its response is lost and it is sent again', async () => {
    const device = await registerDevice(server);
    const drawSet = { draws: [buildDraw({ reason: 'imported' })] };
    device.network.injectFault('POST /draw-sets', FAULTS.loseResponse);
    await expect(saveDrawSet(device.account, drawSet)).rejects.toThrow('timed out');

    await saveDrawSet(device.account, drawSet);

    expect(listReasons(device.snapshot)).toEqual(['imported']);
    expect(sortSnapshot(device.snapshot)).toEqual(sortSnapshot(await device.fetchServerSnapshot()));
  });
});
