import { randomUUID } from 'node:crypto';
import { buildDraw, buildResult } from '@venula/domain/testing';
import { beforeEach, expect, it } from 'vitest';
import { buildDeletion, buildUpdate } from '../../../test/requestBodies.ts';
import { useTestServer } from '../../../test/testServer.ts';

const server = useTestServer();
let user, draw, storedResult;

beforeEach(async () => {
  user = await server.registerUser();
  draw = (await user.post('/draws', buildDraw())).body;
  storedResult = { ...draw.results[0], drawId: draw.id, revisionId: draw.revisionId };
});

async function readDraw() {
  return (await user.get('/draws')).body[0];
}

it('lists a result with the id and revision of its draw', async () => {
  expect((await user.get('/results')).body).toEqual([storedResult]);
});

it('appends a result and revises its draw', async () => {
  const [result, revisionId] = [buildResult(), randomUUID()];

  await user.post('/results', { ...result, drawId: draw.id, revisionId });

  expect(await readDraw()).toEqual({ ...draw, revisionId, results: [...draw.results, result] });
});

it('updates a result and revises its draw', async () => {
  const update = buildUpdate(storedResult, { value: 12.5 });

  await user.put(`/results/${storedResult.id}`, update);

  expect(await readDraw()).toMatchObject({
    revisionId: update.revisionId,
    results: [{ value: 12.5 }],
  });
});

it('deletes a result and revises its draw', async () => {
  const deletion = buildDeletion(storedResult);

  await user.delete(`/results/${storedResult.id}`, deletion);

  expect(await readDraw()).toEqual({ ...draw, revisionId: deletion.revisionId, results: [] });
});

it('answers 409 once the draw has another revision', async () => {
  await user.put(`/draws/${draw.id}`, buildUpdate(draw));

  const response = await user.put(`/results/${storedResult.id}`, buildUpdate(storedResult));

  expect(response.status).toBe(409);
});

it('refuses an update whose id differs from the path', async () => {
  const update = buildUpdate(storedResult, { id: randomUUID() });

  expect((await user.put(`/results/${storedResult.id}`, update)).status).toBe(400);
});
