import { describe, expect, it } from 'vitest';
import {
  createSessionClient,
  generateEmail,
  PASSWORD,
  useTestServer,
} from '../../../test/testServer.ts';

const server = useTestServer();

function logIn(email, password = PASSWORD) {
  return server.visitor.post('/auth/login', { email, password });
}

describe('POST /auth/register', () => {
  it('creates a profile in the given language, without birth date, sex or consent', async () => {
    const user = await server.registerUser({ language: 'es' });

    expect((await user.get('/profile')).body).toEqual({
      userId: user.userId,
      email: user.email,
      isEmailVerified: false,
      birthDate: null,
      sex: null,
      language: 'es',
      theme: 'system',
      aiConsent: false,
      aiConsentAt: null,
      pinnedLabValueIds: [],
    });
  });

  it('refuses a registered address in another letter case', async () => {
    const { email } = await server.registerUser();

    const body = { email: email.toUpperCase(), password: PASSWORD };

    expect(await server.visitor.post('/auth/register', body)).toMatchObject({
      status: 409,
      body: { code: 'email_taken' },
    });
  });

  it('names the invalid field', async () => {
    const body = { email: generateEmail(), password: 'short' };

    expect(await server.visitor.post('/auth/register', body)).toMatchObject({
      status: 400,
      body: { code: 'invalid_input', message: expect.stringMatching(/^password: /) },
    });
  });

  it('stores the password as an Argon2id hash', async () => {
    const { userId } = await server.registerUser();

    const [user] = await server.query('SELECT password_hash FROM users WHERE id = $1', [userId]);

    expect(user.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });
});

describe('POST /auth/login', () => {
  it('returns a token of the account', async () => {
    const user = await server.registerUser();

    const { body } = await logIn(user.email);

    const profile = await createSessionClient(server.url, body.token).get('/profile');
    expect(profile.body.userId).toBe(user.userId);
  });

  it('answers 401 to a wrong password', async () => {
    const { email } = await server.registerUser();

    expect(await logIn(email, 'wrong password')).toMatchObject({
      status: 401,
      body: { code: 'invalid_credentials' },
    });
  });

  it('answers an unknown address like a wrong password', async () => {
    const { email } = await server.registerUser();
    const { status, body } = await logIn(email, 'wrong password');

    expect(await logIn(generateEmail())).toMatchObject({ status, body });
  });

  it('accepts the password in another Unicode composition', async () => {
    const { email } = await server.registerUser({ password: 'contraseña segura'.normalize('NFC') });

    expect((await logIn(email, 'contraseña segura'.normalize('NFD'))).status).toBe(200);
  });
});

describe('sessions', () => {
  async function readSession(user) {
    const statement = 'SELECT *, xmin::text AS row_version FROM sessions WHERE user_id = $1';
    return (await server.query(statement, [user.userId]))[0];
  }

  function setRemainingTime(user, interval) {
    const statement = 'UPDATE sessions SET expires_at = now() + $2::interval WHERE user_id = $1';
    return server.query(statement, [user.userId, interval]);
  }

  it('stores only the SHA-256 hash of the token', async () => {
    const user = await server.registerUser();

    const rows = await server.query('SELECT user_id FROM sessions WHERE token_hash = sha256($1)', [
      Buffer.from(user.token),
    ]);

    expect(rows).toEqual([{ user_id: user.userId }]);
  });

  it('refuses the token after logout', async () => {
    const user = await server.registerUser();

    await user.post('/auth/logout');

    expect((await user.get('/profile')).status).toBe(401);
  });

  it('keeps other devices signed in after logout', async () => {
    const user = await server.registerUser();
    const otherDevice = createSessionClient(server.url, (await logIn(user.email)).body.token);

    await user.post('/auth/logout');

    expect((await otherDevice.get('/profile')).status).toBe(200);
  });

  it('refuses an expired token', async () => {
    const user = await server.registerUser();
    await setRemainingTime(user, '-1 second');

    expect((await user.get('/profile')).status).toBe(401);
  });

  it('extends an old session on use', async () => {
    const user = await server.registerUser();
    const initialSession = await readSession(user);
    await setRemainingTime(user, '1 hour');

    await user.get('/profile');

    expect(+(await readSession(user)).expires_at).toBeGreaterThanOrEqual(
      +initialSession.expires_at,
    );
  });

  it('does not write to a fresh session on use', async () => {
    const user = await server.registerUser();
    const initialSession = await readSession(user);

    await user.get('/profile');

    expect(await readSession(user)).toEqual(initialSession);
  });
});
