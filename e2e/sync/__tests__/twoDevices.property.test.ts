import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { FAULTS } from './support/faultyNetwork.ts';
import { buildRandomEdit, listMarkers, MARKED_RESOURCES } from './support/randomEdits.ts';
import { addDevice, registerDevice, sortSnapshot } from './support/testDevice.ts';
import { startTestServer } from './support/testServer.ts';

const SEED = 20_270_110;
const RUN_COUNT = 30;
const TIMEOUT_MS = 300_000;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const editArbitrary = fc.record({
  resource: fc.constantFrom('draw', 'draw', 'draw', 'customValue', 'contextEntry', 'override'),
  action: fc.constantFrom('update', 'update', 'update', 'create', 'delete'),
  recordIndex: fc.nat(2),
});

const EVENTS = {
  synchronize: (device) => device.synchronize(),
  goOffline: (device) => device.goOffline(),
  goOnline: (device) => device.goOnline(),
  restart: (device) => device.restart(),
  signIn: (device) => device.signIn().catch(() => {}),
  async revokeToken(device) {
    const request = {
      method: 'POST',
      path: '/auth/logout',
      token: device.app.getState().session.token,
    };
    await device.network.realClient.sendRequest(request).catch(() => {});
  },
};

const stepArbitrary = fc.tuple(
  fc.nat(1),
  fc.oneof(
    { weight: 12, arbitrary: fc.record({ edit: editArbitrary }) },
    { weight: 4, arbitrary: fc.constant({ event: 'synchronize' }) },
    { weight: 4, arbitrary: fc.record({ event: fc.constantFrom(...Object.keys(EVENTS)) }) },
    { weight: 3, arbitrary: fc.record({ fault: fc.constantFrom(...Object.keys(FAULTS)) }) },
    { weight: 1, arbitrary: fc.record({ crashAfterWriteCount: fc.nat(8) }) },
  ),
);

/** Both devices start with one draw that has a result of one custom value. */
const SHARING_STEPS = [
  [0, { edit: { resource: 'customValue', action: 'create' } }],
  [0, { edit: { resource: 'draw', action: 'create' } }],
  [0, { event: 'synchronize' }],
  [1, { event: 'synchronize' }],
];

/** Returns the mutations that a screen would have reported as saved. */
async function runSteps(devices, steps) {
  const savedMutations = [];
  for (const [index, [deviceIndex, step]] of steps.entries()) {
    const device = devices[deviceIndex];
    if (step.edit) {
      const mutation = buildRandomEdit(device.snapshot, step.edit, index);
      await device.enqueue(mutation);
      savedMutations.push(mutation);
    } else if (step.event) {
      await EVENTS[step.event](device);
    } else if (step.fault) {
      device.network.injectFault('', FAULTS[step.fault]);
    } else {
      device.failStorageAfter(step.crashAfterWriteCount);
      await device.synchronize();
      await device.restart();
    }
  }
  return savedMutations;
}

async function settleDevices(devices) {
  for (const device of devices) {
    device.network.clearFaults();
    await device.goOnline();
    if (device.account.client.getState().isExpired) await device.signIn();
  }
  for (const device of devices) await device.synchronize();
}

/** Checks one record against the edits of it that no device reports as rejected. */
function expectAcceptedHistory(resource, storedRecord, acceptedEdits) {
  const deletions = acceptedEdits.filter((edit) => edit.action === 'delete');
  const saves = acceptedEdits.filter((edit) => edit.action !== 'delete');
  const expectedMarkers = saves.map((edit) => listMarkers(resource, edit.record).at(-1));
  if (deletions.length === 0) {
    expect(storedRecord ? listMarkers(resource, storedRecord) : []).toEqual(expectedMarkers);
    return;
  }
  expect(storedRecord).toBeUndefined();
  // The device that deleted the record had seen every accepted edit of it.
  const seenMarkers = deletions.map((edit) => listMarkers(resource, edit.record));
  expect(seenMarkers).toContainEqual(expect.arrayContaining(expectedMarkers));
}

function expectNoLostEdit(serverSnapshot, acceptedEdits) {
  for (const [resource, { list }] of Object.entries(MARKED_RESOURCES)) {
    const edits = acceptedEdits.filter((edit) => edit.resource === resource);
    const records = serverSnapshot[list];
    const ids = new Set([...records, ...edits.map((edit) => edit.record)].map(({ id }) => id));
    for (const id of ids) {
      const storedRecord = records.find((record) => record.id === id);
      expectAcceptedHistory(
        resource,
        storedRecord,
        edits.filter((edit) => edit.record.id === id),
      );
    }
  }
}

it(
  'applies each edit of two devices once or reports it, under random faults',
  { timeout: TIMEOUT_MS },
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 60, size: 'max' });
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const phone = await registerDevice(server);
      const devices = [phone, await addDevice(server, phone)];

      const savedMutations = await runSteps(devices, [...SHARING_STEPS, ...steps]);
      await settleDevices(devices);

      const serverSnapshot = await phone.fetchServerSnapshot();
      for (const device of devices) {
        expect(device.queue).toMatchObject({ pendingMutations: [], unreadableEditCount: 0 });
        expect(sortSnapshot(device.snapshot)).toEqual(sortSnapshot(serverSnapshot));
      }
      const rejectedIds = devices.flatMap((device) =>
        device.queue.rejectedEdits.map(({ id }) => id),
      );
      const acceptedMutations = savedMutations.filter(({ id }) => !rejectedIds.includes(id));
      expectNoLostEdit(
        serverSnapshot,
        acceptedMutations.map(({ edit }) => edit),
      );
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
);
