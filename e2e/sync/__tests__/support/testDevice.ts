import { randomUUID } from 'node:crypto';
import { createInMemoryConnectivity } from '@venula/dev/stand-ins/in-memory/inMemoryConnectivity';
import { createInMemoryFileSystem } from '@venula/dev/stand-ins/in-memory/inMemoryDevice';
import {
  createInMemoryRecordStorage,
  createInMemorySecureStorage,
} from '@venula/dev/stand-ins/in-memory/inMemoryStorage';
import { buildDraw } from '@venula/domain/testing';
import { createAppStore } from '@venula/mobile/data/core/appStore';
import { registerAccount, signIn } from '@venula/mobile/data/core/auth';
import { buildDeletion, buildDrawSave } from '@venula/mobile/data/core/buildMutations';
import { onTestFinished } from 'vitest';
import { createFaultyNetwork } from './faultyNetwork.ts';

function createCredentials() {
  return { email: `${randomUUID()}@example.org`, password: 'a-long-test-password' };
}

/** The app's data layer with its storage, which outlives a restart as it does on a phone. */
async function createDevice(server, credentials) {
  const connectivity = createInMemoryConnectivity();
  const network = createFaultyNetwork(server.url, connectivity);
  const storage = createInMemoryRecordStorage();
  const services = {
    apiClient: network.apiClient,
    secureStorage: createInMemorySecureStorage(),
    recordStorage: storage,
    connectivity,
    fileSystem: createInMemoryFileSystem(),
  };

  const device = {
    credentials,
    network,
    storage,
    services,
    app: createAppStore(services, 'en'),
    get account() {
      return device.app.getState().account;
    },
    get snapshot() {
      return device.account.getState().snapshot;
    },
    get queue() {
      return device.account.queue.getState();
    },
    get entries() {
      return storage.getEntries(device.account.userId);
    },
    synchronize: () => device.account.sync.refreshRecord(),
    goOffline: () => connectivity.setIsConnected(false),
    async goOnline() {
      connectivity.setIsConnected(true);
      await device.synchronize();
    },
    /** Lets `writeCount` more storage changes through and fails all later ones, until a restart. */
    failStorageAfter(writeCount) {
      let remainingCount = writeCount;
      storage.onChange = () => {
        if (remainingCount <= 0) throw new Error('The storage is unavailable');
        remainingCount -= 1;
      };
    },
    /** Ends the app as a crash does, with no further write, and launches it again. */
    async restart() {
      device.failStorageAfter(0);
      await device.app.stopStore();
      storage.onChange = () => {};
      device.app = createAppStore(services, 'en');
      await device.app.startStore();
      if (device.account !== null) await device.synchronize();
    },
    async signIn(otherCredentials = credentials) {
      await signIn(device.app, otherCredentials);
      await device.synchronize();
    },
    async enqueue(mutation) {
      await device.account.enqueueMutation(mutation);
      return mutation.edit.record;
    },
    createDraw: (fields) => device.enqueue(buildDrawSave(buildDraw(fields), null)),
    updateDraw: (draw, fields) => device.enqueue(buildDrawSave({ ...draw, ...fields }, draw)),
    deleteDraw: (draw) => device.enqueue(buildDeletion({ resource: 'draw', record: draw })),
    /** Reads the account from the server, past the cache and the faults. */
    async fetchServerSnapshot() {
      const { token } = device.app.getState().session;
      return network.realClient.sendRequest({ method: 'GET', path: '/account', token });
    },
  };

  await device.app.startStore();
  onTestFinished(() => device.app.stopStore());
  return device;
}

/** Returns a device that is signed in to a new account. */
export async function registerDevice(server) {
  const device = await createDevice(server, createCredentials());
  await registerAccount(device.app, device.credentials);
  await device.synchronize();
  return device;
}

/** Returns another device that is signed in to the account of `firstDevice`. */
export async function addDevice(server, firstDevice) {
  const device = await createDevice(server, firstDevice.credentials);
  await device.signIn();
  return device;
}

export function listReasons(snapshot) {
  return snapshot.draws.map((draw) => draw.reason).sort();
}

/** Draws come in no fixed order. */
export function sortSnapshot(snapshot) {
  const draws = snapshot.draws.toSorted((first, second) => first.id.localeCompare(second.id));
  return { ...snapshot, draws };
}
