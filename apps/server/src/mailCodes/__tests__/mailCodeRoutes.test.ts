import { describe, expect, it } from 'vitest';
import {
  generateEmail,
  PASSWORD,
  startTestServer,
  useTestServer,
} from '../../../test/testServer.ts';

const server = useTestServer();
const NEW_PASSWORD = 'another long password';
const INVALID_CODE = { status: 400, body: { code: 'invalid_code' } };

function getWrongCode(code) {
  return code === '00000000' ? '11111111' : '00000000';
}

function confirmVerification(user, code) {
  return user.post('/auth/email-verification/confirm', { code });
}

async function registerVerifiedUser() {
  const user = await server.registerUser();
  await confirmVerification(user, await server.takeMailCode(user.email));
  return user;
}

async function requestResetCode({ email }) {
  await server.visitor.post('/auth/password-reset', { email });
  return server.takeMailCode(email);
}

function confirmReset({ email }, code) {
  const reset = { email, code, password: NEW_PASSWORD };
  return server.visitor.post('/auth/password-reset/confirm', reset);
}

describe('e-mail verification', () => {
  it('verifies the address with the code from the registration', async () => {
    const user = await registerVerifiedUser();

    expect((await user.get('/profile')).body.isEmailVerified).toBe(true);
  });

  it("refuses another user's code", async () => {
    const [user, otherUser] = [await server.registerUser(), await server.registerUser()];

    const code = await server.takeMailCode(otherUser.email);

    expect(await confirmVerification(user, code)).toMatchObject(INVALID_CODE);
  });

  it('voids the previous code when a new one is requested', async () => {
    const user = await server.registerUser();
    const previousCode = await server.takeMailCode(user.email);

    await user.post('/auth/email-verification');

    expect(await confirmVerification(user, previousCode)).toMatchObject(INVALID_CODE);
  });

  it('corrects a mistyped address', async () => {
    const user = await server.registerUser();
    const email = generateEmail();

    await user.post('/auth/email-verification', { email });
    await confirmVerification(user, await server.takeMailCode(email));

    expect((await user.get('/profile')).body).toMatchObject({ email, isEmailVerified: true });
  });

  it('refuses a correction to the address of another account', async () => {
    const [user, { email }] = [await server.registerUser(), await server.registerUser()];

    expect((await user.post('/auth/email-verification', { email })).body.code).toBe('email_taken');
  });

  it('refuses a correction of a verified address', async () => {
    const user = await registerVerifiedUser();

    const response = await user.post('/auth/email-verification', { email: generateEmail() });

    expect(response).toMatchObject({ status: 409, body: { code: 'email_already_verified' } });
  });
});

describe('password reset', () => {
  it('replaces the password', async () => {
    const user = await registerVerifiedUser();
    const logIn = (password) => server.visitor.post('/auth/login', { email: user.email, password });

    await confirmReset(user, await requestResetCode(user));

    expect((await logIn(NEW_PASSWORD)).status).toBe(200);
    expect((await logIn(PASSWORD)).status).toBe(401);
  });

  it('signs out every device', async () => {
    const user = await registerVerifiedUser();

    await confirmReset(user, await requestResetCode(user));

    expect((await user.get('/profile')).status).toBe(401);
  });

  it('answers 204 for an unknown address', async () => {
    const response = await server.visitor.post('/auth/password-reset', { email: generateEmail() });

    expect(response.status).toBe(204);
  });

  it('mails no code to an unverified address', async () => {
    const { email } = await server.registerUser();
    const secondServer = await startTestServer(server.databaseUrl);

    await secondServer.visitor.post('/auth/password-reset', { email });
    // Closing waits for the background task that would send the mail.
    await secondServer.close();

    expect(secondServer.mails).toEqual([]);
  });

  it('refuses a verification code', async () => {
    const user = await server.registerUser();

    const code = await server.takeMailCode(user.email);

    expect(await confirmReset(user, code)).toMatchObject(INVALID_CODE);
  });

  it('accepts a code once', async () => {
    const user = await registerVerifiedUser();
    const code = await requestResetCode(user);

    const responses = await Promise.all([confirmReset(user, code), confirmReset(user, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 400]);
  });

  it('refuses an expired code', async () => {
    const user = await registerVerifiedUser();
    const code = await requestResetCode(user);
    await server.query('UPDATE mail_codes SET expires_at = now() WHERE user_id = $1', [
      user.userId,
    ]);

    expect(await confirmReset(user, code)).toMatchObject(INVALID_CODE);
  });

  it.each([
    [4, 204],
    [5, 400],
  ])('answers the correct code after %i wrong ones with %i', async (wrongCount, expectedStatus) => {
    const user = await registerVerifiedUser();
    const code = await requestResetCode(user);
    for (let index = 0; index < wrongCount; index++) await confirmReset(user, getWrongCode(code));

    expect((await confirmReset(user, code)).status).toBe(expectedStatus);
  });

  it('gives a new code new attempts', async () => {
    const user = await registerVerifiedUser();
    const code = await requestResetCode(user);
    for (let index = 0; index < 5; index++) await confirmReset(user, getWrongCode(code));

    expect((await confirmReset(user, await requestResetCode(user))).status).toBe(204);
  });

  it('answers a code for an unknown address like a wrong code', async () => {
    const user = await registerVerifiedUser();
    const wrongCode = getWrongCode(await requestResetCode(user));
    const { status, body } = await confirmReset(user, wrongCode);

    expect(await confirmReset({ email: generateEmail() }, wrongCode)).toMatchObject({
      status,
      body,
    });
  });
});
