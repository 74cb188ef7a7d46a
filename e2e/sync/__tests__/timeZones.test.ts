import { getLocalDate } from '@venula/domain';
import { buildContextEntry } from '@venula/domain/testing';
import { buildContextEntrySave, buildProfileUpdate } from '@venula/mobile/data/core/buildMutations';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { registerDevice } from './support/testDevice.ts';
import { startTestServer } from './support/testServer.ts';

/** 00:30 in Berlin. It lies ahead, so that a session is also valid by the database's real clock. */
const NOW = '2060-03-01T23:30:00Z';
const TODAY_BY_TIME_ZONE = {
  'America/Los_Angeles': '2060-03-01',
  'Europe/Berlin': '2060-03-02',
  'Pacific/Auckland': '2060-03-02',
};

describe.each(Object.keys(TODAY_BY_TIME_ZONE))('a server in %s', (serverTimeZone) => {
  let server;
  beforeAll(async () => {
    server = await startTestServer({ timeZone: serverTimeZone, now: NOW });
  });
  afterAll(() => server.close());

  describe.each(Object.entries(TODAY_BY_TIME_ZONE))(
    'and a device in %s',
    (deviceTimeZone, today) => {
      beforeEach(() => {
        vi.stubEnv('TZ', deviceTimeZone);
        vi.setSystemTime(NOW);
      });
      afterEach(() => {
        vi.unstubAllEnvs();
        vi.useRealTimers();
      });

      it('keep every calendar date', async () => {
        const device = await registerDevice(server);
        const period = { validFrom: '2023-12-31', validTo: '2024-02-29' };
        await device.enqueue(buildProfileUpdate({ birthDate: '1985-01-01' }));
        await device.enqueue(buildContextEntrySave(buildContextEntry(period), null));
        await device.createDraw({ date: '2024-03-01' });

        await device.restart();

        expect(device.queue.pendingMutations).toEqual([]);
        expect(device.snapshot).toMatchObject({
          profile: { birthDate: '1985-01-01' },
          contextEntries: [period],
          draws: [{ date: '2024-03-01' }],
        });
      });

      it("accept a draw on the device's today", async () => {
        const device = await registerDevice(server);

        await device.createDraw({ date: getLocalDate(new Date()) });
        await device.synchronize();

        expect((await device.fetchServerSnapshot()).draws).toMatchObject([{ date: today }]);
      });
    },
  );
});
