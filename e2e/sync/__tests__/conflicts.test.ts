import { buildCustomLabValue, buildRangeOverride, buildResult } from '@venula/domain/testing';
import {
  buildCustomValueSave,
  buildDeletion,
  buildOverrideSave,
  buildProfileUpdate,
} from '@venula/mobile/data/core/buildMutations';
import { grantAiConsent } from '@venula/mobile/data/core/directRequests';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { FAULTS } from './support/faultyNetwork.ts';
import { addDevice, listReasons, registerDevice } from './support/testDevice.ts';
import { startTestServer } from './support/testServer.ts';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Both devices know one draw, which has a result of a custom value. The tablet is offline. */
async function shareDraw() {
  const phone = await registerDevice(server);
  const customValue = await phone.enqueue(buildCustomValueSave(buildCustomLabValue(), null));
  const customResult = buildResult({ labValueId: null, customLabValueId: customValue.id });
  const draw = await phone.createDraw({ reason: 'shared', results: [buildResult(), customResult] });
  await phone.synchronize();
  const tablet = await addDevice(server, phone);
  tablet.goOffline();
  return { phone, tablet, draw, customValue };
}

async function editOnBothDevices() {
  const { phone, tablet, draw } = await shareDraw();
  await phone.updateDraw(draw, { reason: 'phone' });
  await phone.synchronize();
  const tabletDraw = await tablet.updateDraw(draw, { reason: 'tablet' });
  return { tablet, tabletDraw };
}

function listRejections(device) {
  return device.queue.rejectedEdits.map(({ code, record }) => [code, record.reason]);
}

describe('two devices editing one draw', () => {
  it('keeps the server copy', async () => {
    const { tablet } = await editOnBothDevices();

    await tablet.goOnline();

    expect(listReasons(tablet.snapshot)).toEqual(['phone']);
  });

  it('keeps the later edit with its values, also after a restart', async () => {
    const { tablet, tabletDraw } = await editOnBothDevices();

    await tablet.goOnline();
    await tablet.restart();

    expect(tablet.queue.rejectedEdits).toMatchObject([
      { code: 'revision_conflict', resource: 'draw', action: 'update', record: tabletDraw },
    ]);
  });

  it('also rejects an edit that builds on the rejected one', async () => {
    const { tablet, tabletDraw } = await editOnBothDevices();
    await tablet.updateDraw(tabletDraw, { reason: 'tablet again' });

    await tablet.goOnline();

    expect(listRejections(tablet)).toEqual([
      ['revision_conflict', 'tablet'],
      ['revision_conflict', 'tablet again'],
    ]);
  });

  it('forgets a dismissed edit', async () => {
    const { tablet, tabletDraw } = await editOnBothDevices();
    await tablet.goOnline();

    await tablet.account.queue.removeMutation(tabletDraw.revisionId);
    await tablet.restart();

    expect(tablet.queue.rejectedEdits).toEqual([]);
  });

  it('detects a change that arrived while the editor was open', async () => {
    const { phone, tablet, draw } = await shareDraw();
    await phone.updateDraw(draw, { reason: 'phone' });
    await phone.synchronize();
    await tablet.goOnline();

    await tablet.updateDraw(draw, { reason: 'tablet' });
    await tablet.synchronize();

    expect(listRejections(tablet)).toEqual([['revision_conflict', 'tablet']]);
  });
});

describe('a draw that another device deleted', () => {
  it('can be deleted again', async () => {
    const { phone, tablet, draw } = await shareDraw();
    await phone.deleteDraw(draw);
    await phone.synchronize();
    await tablet.deleteDraw(draw);

    await tablet.goOnline();

    expect(tablet.queue).toMatchObject({ pendingMutations: [], rejectedEdits: [] });
  });

  it('rejects an update', async () => {
    const { phone, tablet, draw } = await shareDraw();
    await phone.deleteDraw(draw);
    await phone.synchronize();
    await tablet.updateDraw(draw, { reason: 'tablet' });

    await tablet.goOnline();

    expect(listRejections(tablet)).toEqual([['not_found', 'tablet']]);
  });

  it('is not restored by the replay of an update', async () => {
    const { phone, tablet, draw } = await shareDraw();
    const updatedDraw = await tablet.updateDraw(draw, { reason: 'tablet' });
    tablet.network.injectFault('PUT /draws', async (send) => {
      await send();
      await phone.deleteDraw(updatedDraw);
      await phone.synchronize();
      return FAULTS.loseRequest();
    });

    await tablet.goOnline();

    expect(tablet.snapshot.draws).toEqual([]);
  });
});

describe('an offline edit of a draw after deleting its custom value', () => {
  async function deleteCustomValueAndEdit(device, customValue) {
    await device.enqueue(buildDeletion({ resource: 'customValue', record: customValue }));
    await device.updateDraw(device.snapshot.draws[0], { reason: 'tablet' });
  }

  it('is applied', async () => {
    const { tablet, customValue } = await shareDraw();
    await deleteCustomValueAndEdit(tablet, customValue);

    await tablet.goOnline();

    expect(listReasons(await tablet.fetchServerSnapshot())).toEqual(['tablet']);
  });

  it('does not overwrite the edit of another device', async () => {
    const { phone, tablet, draw, customValue } = await shareDraw();
    await phone.updateDraw(draw, { reason: 'phone' });
    await phone.synchronize();
    await deleteCustomValueAndEdit(tablet, customValue);

    await tablet.goOnline();

    expect(listReasons(await tablet.fetchServerSnapshot())).toEqual(['phone']);
  });
});

it('keeps a new pin beside that of a custom value that another device deleted', async () => {
  const { phone, tablet, customValue } = await shareDraw();
  await phone.enqueue(buildDeletion({ resource: 'customValue', record: customValue }));
  await phone.synchronize();
  await tablet.enqueue(buildProfileUpdate({ pinnedLabValueIds: [customValue.id, 'ferritin'] }));

  await tablet.goOnline();

  expect(tablet.snapshot.profile.pinnedLabValueIds).toEqual(['ferritin']);
});

it('keeps the first of two overrides of one lab value', async () => {
  const { phone, tablet } = await shareDraw();
  await phone.enqueue(buildOverrideSave(buildRangeOverride({ low: 40 }), null));
  await phone.synchronize();
  await tablet.enqueue(buildOverrideSave(buildRangeOverride({ low: 50 }), null));

  await tablet.goOnline();

  expect(tablet.snapshot.overrides).toMatchObject([{ low: 40 }]);
  expect(tablet.queue.rejectedEdits).toMatchObject([{ record: { low: 50 } }]);
});

it('sends the edits behind one that the server refuses', async () => {
  const device = await registerDevice(server);
  await device.createDraw({ reason: 'refused', date: '2999-01-01' });
  await device.createDraw({ reason: 'accepted' });

  await device.synchronize();

  expect(listReasons(device.snapshot)).toEqual(['accepted']);
  expect(listRejections(device)).toEqual([['date_in_future', 'refused']]);
});

it('does not restore withdrawn consent through the profile edit of a stale device', async () => {
  const phone = await registerDevice(server);
  await grantAiConsent(phone.account);
  const tablet = await addDevice(server, phone);
  tablet.goOffline();
  await tablet.enqueue(buildProfileUpdate({ theme: 'dark' }));
  await phone.enqueue(buildProfileUpdate({ aiConsent: false }));
  await phone.synchronize();

  await tablet.goOnline();

  expect(tablet.snapshot.profile).toMatchObject({ aiConsent: false, theme: 'dark' });
});
