import { deleteAccount, signOut } from '@venula/mobile/data/core/auth';
import { queryDatabase } from '@venula/server/testing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { listReasons, registerDevice } from './support/testDevice.ts';
import { startTestServer } from './support/testServer.ts';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** The device has one draw on the server and one in its queue. */
async function createExpiredDevice() {
  const device = await registerDevice(server);
  await device.createDraw({ reason: 'confirmed' });
  await device.synchronize();
  const statement = "UPDATE sessions SET expires_at = now() - interval '1 day' WHERE user_id = $1";
  await queryDatabase(server.databaseUrl, statement, [device.account.userId]);
  await device.createDraw({ reason: 'pending' });
  await device.synchronize();
  return device;
}

describe('an expired token', () => {
  it('asks for sign-in', async () => {
    const device = await createExpiredDevice();

    expect(device.account.client.getState().isExpired).toBe(true);
  });

  it('leaves the record and the pending edit readable after a restart', async () => {
    const device = await createExpiredDevice();

    await device.restart();

    expect(listReasons(device.snapshot)).toEqual(['confirmed', 'pending']);
  });

  it('sends the queue after the next sign-in', async () => {
    const device = await createExpiredDevice();

    await device.signIn();

    expect(listReasons(await device.fetchServerSnapshot())).toEqual(['confirmed', 'pending']);
  });
});

describe('a second account on the same device', () => {
  async function signInSecondAccount() {
    const device = await createExpiredDevice();
    const { credentials } = await registerDevice(server);
    await device.signIn(credentials);
    return device;
  }

  it('sees nothing of the first account', async () => {
    const device = await signInSecondAccount();

    expect(device.snapshot.draws).toEqual([]);
  });

  it('sends nothing from the queue of the first account', async () => {
    const device = await signInSecondAccount();

    expect((await device.fetchServerSnapshot()).draws).toEqual([]);
  });

  it('leaves that queue intact when it signs out', async () => {
    const device = await signInSecondAccount();
    await signOut(device.app);

    await device.signIn();

    expect(listReasons(await device.fetchServerSnapshot())).toEqual(['confirmed', 'pending']);
  });
});

describe('sign-out', () => {
  it('clears the cache, the queue and the session, offline as well', async () => {
    const device = await registerDevice(server);
    const { entries } = device;
    device.goOffline();
    await device.createDraw();

    await signOut(device.app);
    await device.restart();

    expect(entries.size).toBe(0);
    expect(device.account).toBeNull();
  });

  it('stores no response that arrives afterwards', async () => {
    const device = await registerDevice(server);
    const { entries } = device;
    let signedOut;
    device.network.injectFault('POST /draws', async (send) => {
      const response = await send();
      signedOut = signOut(device.app);
      return response;
    });
    await device.createDraw();

    await device.synchronize();
    await signedOut;

    expect(entries.size).toBe(0);
  });

  it('revokes the token', async () => {
    const device = await registerDevice(server);
    const { token } = device.app.getState().session;
    const request = { method: 'GET', path: '/account', token };

    await signOut(device.app);

    const fetchStatus = () =>
      device.network.realClient.sendRequest(request).catch((error) => error.status);
    await expect.poll(fetchStatus, { timeout: 20_000 }).toBe(401);
  });
});

describe('account deletion', () => {
  it('clears the device and ends the sign-in', async () => {
    const device = await registerDevice(server);
    const { entries } = device;

    await deleteAccount(device.app);

    expect(entries.size).toBe(0);
    await expect(device.signIn()).rejects.toMatchObject({ code: 'invalid_credentials' });
  });

  it('keeps everything without a connection', async () => {
    const device = await registerDevice(server);
    device.goOffline();
    await device.createDraw({ reason: 'pending' });

    await expect(deleteAccount(device.app)).rejects.toThrow('unreachable');
    await device.restart();

    expect(listReasons(device.snapshot)).toEqual(['pending']);
  });
});
