import { randomUUID } from 'node:crypto';
import { buildDraw } from '@venula/domain/testing';
import { beforeEach, expect, it } from 'vitest';
import { useTestServer } from '../../../test/testServer.ts';

const server = useTestServer();
let user;

beforeEach(async () => {
  user = await server.registerUser();
});

it('changes only the given fields', async () => {
  const { body: profile } = await user.put('/profile', {
    birthDate: '1985-03-10',
    aiConsent: true,
  });

  expect((await user.put('/profile', { theme: 'dark' })).body).toEqual({
    ...profile,
    theme: 'dark',
  });
});

it('accepts an update without fields', async () => {
  expect((await user.put('/profile', {})).status).toBe(200);
});

it('ignores fields that the user cannot edit', async () => {
  const { body } = await user.put('/profile', { isEmailVerified: true, email: 'x@example.org' });

  expect(body).toMatchObject({ isEmailVerified: false, email: user.email });
});

it('records the time of a refused consent', async () => {
  const { body } = await user.put('/profile', { aiConsent: false });

  expect(body).toMatchObject({ aiConsent: false, aiConsentAt: expect.any(String) });
});

it('does not restore consent on a replay', async () => {
  const grant = { aiConsent: true, revisionId: randomUUID() };
  await user.put('/profile', grant);
  await user.put('/profile', { aiConsent: false });

  expect((await user.put('/profile', grant)).body.aiConsent).toBe(false);
});

it('refuses a birth date in the future', async () => {
  expect((await user.put('/profile', { birthDate: '2999-01-01' })).body.code).toBe(
    'date_in_future',
  );
});

it('refuses a birth date after the first draw', async () => {
  await user.post('/draws', buildDraw({ date: '2020-01-01' }));
  await user.post('/draws', buildDraw({ date: '2022-01-01' }));

  const { body } = await user.put('/profile', { birthDate: '2021-01-01' });

  expect(body.code).toBe('birth_date_after_draw');
});

it('drops the pin of an unknown lab value and keeps the others', async () => {
  const { body } = await user.put('/profile', { pinnedLabValueIds: ['ferritin', randomUUID()] });

  expect(body.pinnedLabValueIds).toEqual(['ferritin']);
});
