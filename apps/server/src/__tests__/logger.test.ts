import { buildContextEntry, buildDraw, buildResult } from '@venula/domain/testing';
import { expect, it } from 'vitest';
import {
  buildScriptedPdf,
  registerConsentingUser,
  SCRIPTED_WORKER,
  startImport,
  waitForOutcome,
} from '../../test/importHelpers.ts';
import { buildDeletion } from '../../test/requestBodies.ts';
import { PASSWORD, useTestServer } from '../../test/testServer.ts';
import { describeError } from '../logger.ts';

const server = useTestServer({ ...SCRIPTED_WORKER, extractionConcurrency: 1 });

function findLoggedValues(values) {
  return values.filter((value) => server.logLines.some((line) => line.includes(value)));
}

it('logs a request by its route pattern', async () => {
  const user = await server.registerUser();

  await user.delete('/overrides/tsh', buildDeletion(buildDraw()));

  expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: 'DELETE', route: '/overrides/:labValueId', statusCode: 404 }),
  );
});

it('logs no address, password, token or mail code', async () => {
  const user = await server.registerUser();
  const code = await server.takeMailCode(user.email);

  await user.post('/auth/email-verification/confirm', { code });
  await server.visitor.post('/auth/login', { email: user.email, password: PASSWORD });

  expect(findLoggedValues([user.email, PASSWORD, user.token, `"${code}"`])).toEqual([]);
});

it('logs no path or query string', async () => {
  const user = await server.registerUser();

  await user.get('/draws?q=levothyroxine');
  await user.get('/no-route/levothyroxine');
  await user.get('/imports/levothyroxine%');
  await user.delete('/overrides/levothyroxine', buildDeletion(buildDraw()));

  expect(findLoggedValues(['levothyroxine'])).toEqual([]);
});

it('logs nothing of an accepted, refused or imported record', async () => {
  const user = await registerConsentingUser(server);

  await user.post('/draws', buildDraw({ reason: 'hepatitis' }));
  await user.post('/draws', buildDraw({ results: [buildResult({ labValueId: 'hepatitis' })] }));
  await waitForOutcome(user, await startImport(user, buildScriptedPdf('hepatitis')));

  expect(findLoggedValues(['hepatitis', 'ferritin'])).toEqual([]);
});

it('logs a PostgreSQL error without the row that it quotes', async () => {
  const user = await server.registerUser();
  // The cast fails with: invalid input syntax for type integer: "diabetes".
  await server.query('ALTER TABLE context_entries ADD CHECK (text::integer > 0)');

  const response = await user.post('/context', buildContextEntry({ text: 'diabetes' }));

  expect(response.body).toEqual({ code: 'internal_error', message: expect.any(String) });
  expect(findLoggedValues(['22P02', 'diabetes'])).toEqual(['22P02']);
});

it('drops a message that imitates a stack frame', () => {
  const description = describeError(new Error('invalid value\n    at diabetes'));

  expect(JSON.stringify(description)).not.toContain('diabetes');
});
