import { beforeEach, describe, expect, it } from 'vitest';
import {
  createClient,
  generateEmail,
  PASSWORD,
  useTestDatabase,
  useTestServer,
} from '../../../test/testServer.ts';
import { scaleAttemptLimits } from '../attemptLimits.ts';

const windowMs = 60_000;
const attemptLimits = {
  ...scaleAttemptLimits(1),
  loginByEmailAndIp: { maxCount: 2, windowMs },
  loginByEmail: { maxCount: 4, windowMs },
  loginByIp: { maxCount: 4, windowMs },
  registrationByIp: { maxCount: 1, windowMs },
  passwordResetMailByEmail: { maxCount: 1, windowMs },
  verificationMailByUser: { maxCount: 1, windowMs },
  importByUser: { maxCount: 1, windowMs },
  drawSetByUser: { maxCount: 1, windowMs },
};
const database = useTestDatabase();
const directServer = useTestServer({ attemptLimits }, database);
const proxiedServer = useTestServer({ attemptLimits, trustedProxies: ['127.0.0.1'] }, database);

beforeEach(() => directServer.query('DELETE FROM attempt_counters'));

function logIn(
  server,
  { email = generateEmail(), password = 'wrong', forwardedFor = '192.0.2.1' },
) {
  const client = createClient(server.url, { 'x-forwarded-for': forwardedFor });
  return client.post('/auth/login', { email, password });
}

async function failLogins(server, attemptCount, fields) {
  for (let index = 0; index < attemptCount; index++) await logIn(server, fields);
}

describe('the login limit by e-mail and IP address', () => {
  it("does not block the owner after a stranger's attempts", async () => {
    const { email } = await proxiedServer.registerUser();
    await failLogins(proxiedServer, 4, { email, forwardedFor: '192.0.2.2' });

    expect((await logIn(proxiedServer, { email, password: PASSWORD })).status).toBe(200);
  });

  it('refuses even the correct password, with the time to wait', async () => {
    const { email } = await directServer.registerUser();
    await failLogins(directServer, 2, { email });

    const response = await logIn(directServer, { email, password: PASSWORD });

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('applies to an unknown address too', async () => {
    const email = generateEmail();
    await failLogins(directServer, 2, { email });

    expect((await logIn(directServer, { email })).status).toBe(429);
  });

  it('counts concurrent attempts exactly', async () => {
    const email = generateEmail();

    const responses = await Promise.all([1, 2, 3, 4].map(() => logIn(directServer, { email })));

    expect(responses.map(({ status }) => status).sort()).toEqual([401, 401, 429, 429]);
  });

  it('starts again after a successful login', async () => {
    const { email } = await directServer.registerUser();
    await logIn(directServer, { email });
    await logIn(directServer, { email, password: PASSWORD });

    expect((await logIn(directServer, { email })).status).toBe(401);
  });

  it('starts again after the window', async () => {
    const email = generateEmail();
    await failLogins(directServer, 2, { email });
    await directServer.query('UPDATE attempt_counters SET expires_at = now()');

    expect((await logIn(directServer, { email })).status).toBe(401);
  });
});

describe('the login limit by e-mail address', () => {
  async function registerBlockedUser() {
    const user = await proxiedServer.registerUser();
    const code = await proxiedServer.takeMailCode(user.email);
    await user.post('/auth/email-verification/confirm', { code });
    for (const forwardedFor of ['192.0.2.1', '192.0.2.2']) {
      await failLogins(proxiedServer, 2, { email: user.email, forwardedFor });
    }
    return user;
  }

  it('counts the attempts of all IP addresses', async () => {
    const { email } = await registerBlockedUser();

    expect((await logIn(proxiedServer, { email, forwardedFor: '192.0.2.3' })).status).toBe(429);
  });

  it('is lifted by a password reset, also for an IP address that reached its own', async () => {
    const { email } = await registerBlockedUser();
    await proxiedServer.visitor.post('/auth/password-reset', { email });
    const reset = { email, code: await proxiedServer.takeMailCode(email), password: PASSWORD };

    await proxiedServer.visitor.post('/auth/password-reset/confirm', reset);

    expect((await logIn(proxiedServer, { email, password: PASSWORD })).status).toBe(200);
  });
});

describe('the login limit by IP address', () => {
  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    await failLogins(directServer, 4, { forwardedFor: '192.0.2.1' });

    expect((await logIn(directServer, { forwardedFor: '192.0.2.2' })).status).toBe(429);
  });

  it('counts each client behind a trusted proxy apart', async () => {
    await failLogins(proxiedServer, 4, { forwardedFor: '192.0.2.1' });

    expect((await logIn(proxiedServer, { forwardedFor: '192.0.2.2' })).status).toBe(401);
  });

  it('ignores an address that the client put before the one from the proxy', async () => {
    await failLogins(proxiedServer, 4, { forwardedFor: '192.0.2.1' });

    const response = await logIn(proxiedServer, { forwardedFor: '192.0.2.99, 192.0.2.1' });

    expect(response.status).toBe(429);
  });

  it('counts an IPv6 /64 as one client', async () => {
    await failLogins(proxiedServer, 4, { forwardedFor: '2001:db8:0:1::1' });

    expect((await logIn(proxiedServer, { forwardedFor: '2001:db8:0:1::2' })).status).toBe(429);
  });
});

it('limits registrations by IP address', async () => {
  await directServer.registerUser();

  const body = { email: generateEmail(), password: PASSWORD };

  expect((await directServer.visitor.post('/auth/register', body)).status).toBe(429);
});

it('limits reset mails by address', async () => {
  const body = { email: generateEmail() };
  await directServer.visitor.post('/auth/password-reset', body);

  expect((await directServer.visitor.post('/auth/password-reset', body)).status).toBe(429);
});

it.each(['/auth/email-verification', '/imports', '/draw-sets'])(
  'limits POST %s by user',
  async (path) => {
    const user = await directServer.registerUser();
    await user.post(path, {});

    expect((await user.post(path, {})).status).toBe(429);
  },
);
