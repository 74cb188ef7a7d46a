import { deriveRevisionId } from '@venula/domain';
import { buildCustomLabValue, buildDraw, buildResult } from '@venula/domain/testing';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildDeletion, buildUpdate } from '../../../test/requestBodies.ts';
import { useTestServer } from '../../../test/testServer.ts';

const server = useTestServer();
let user, customValue, path;

beforeEach(async () => {
  user = await server.registerUser();
  customValue = (await user.post('/custom-values', buildCustomLabValue())).body;
  path = `/custom-values/${customValue.id}`;
});

async function createDrawWithCustomResult() {
  const customResult = buildResult({ labValueId: null, customLabValueId: customValue.id });
  return (await user.post('/draws', buildDraw({ results: [buildResult(), customResult] }))).body;
}

describe('updating a custom value', () => {
  it('changes the unit while it has no results', async () => {
    const response = await user.put(path, buildUpdate(customValue, { unit: 'mg/L' }));

    expect(response.body.unit).toBe('mg/L');
  });

  it('refuses another unit once it has results', async () => {
    await createDrawWithCustomResult();

    const response = await user.put(path, buildUpdate(customValue, { unit: 'mg/L' }));

    expect(response).toMatchObject({ status: 400, body: { code: 'unit_in_use' } });
  });

  it('changes the range although it has results', async () => {
    await createDrawWithCustomResult();

    expect((await user.put(path, buildUpdate(customValue, { high: 60 }))).body.high).toBe(60);
  });
});

describe('deleting a custom value', () => {
  it('deletes its results and gives their draw the derived revision', async () => {
    const draw = await createDrawWithCustomResult();
    const deletion = buildDeletion(customValue);

    await user.delete(path, deletion);

    const revisionId = deriveRevisionId(draw.revisionId, deletion.revisionId);
    expect((await user.get('/draws')).body).toEqual([
      { ...draw, revisionId, results: [draw.results[0]] },
    ]);
  });

  it('leaves a draw without its results unchanged', async () => {
    const { body: draw } = await user.post('/draws', buildDraw());

    await user.delete(path, buildDeletion(customValue));

    expect((await user.get('/draws')).body).toEqual([draw]);
  });

  it('unpins it', async () => {
    await user.put('/profile', { pinnedLabValueIds: [customValue.id, 'ferritin'] });

    await user.delete(path, buildDeletion(customValue));

    expect((await user.get('/profile')).body.pinnedLabValueIds).toEqual(['ferritin']);
  });
});
