import { beforeAll, expect, it } from 'vitest';
import { useTestServer } from '../../../test/testServer.ts';

const server = useTestServer();
let user;

beforeAll(async () => {
  user = await server.registerUser();
});

it('suggests an ingredient in the requested language', async () => {
  expect((await user.get('/drugs?q=eutirox&language=es')).body).toEqual([
    { atcCode: 'H03AA01', name: 'Levotiroxina', brandName: 'Eutirox' },
  ]);
});

it('answers in English without a language', async () => {
  expect((await user.get('/drugs?q=eutirox')).body).toMatchObject([{ name: 'Levothyroxine' }]);
});

it.each([
  ['no query', '/drugs'],
  ['a query of 201 characters', `/drugs?q=${'a'.repeat(201)}`],
  ['an unknown language', '/drugs?q=a&language=fr'],
])('refuses %s', async (_title, path) => {
  expect(await user.get(path)).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
});
