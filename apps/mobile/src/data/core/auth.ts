import { emailSchema, sessionSchema, type Credentials, type PasswordReset } from '@venula/domain';
import type { AccountStore } from './accountStore.ts';
import type { AppStore } from './appStore.ts';
import { ignoreError } from './errors.ts';

function postPublicly(app: AppStore, path: string, body: object): Promise<unknown> {
  return app.services.apiClient.sendRequest({ method: 'POST', path, body });
}

export async function signIn(app: AppStore, credentials: Credentials): Promise<void> {
  const session = sessionSchema.parse(await postPublicly(app, '/auth/login', credentials));
  await app.beginSession({ ...session, email: credentials.email });
}

/** The new profile takes over the language and the theme that the visitor has chosen. */
export async function registerAccount(app: AppStore, credentials: Credentials): Promise<void> {
  const { language, theme } = app.getState().preferences;
  const response = await postPublicly(app, '/auth/register', { ...credentials, language });
  await app.beginSession({ ...sessionSchema.parse(response), email: credentials.email });
  if (theme !== 'system') await app.changePreferences({ theme });
}

/** Discards pending edits. Works offline, where the token is only forgotten and not revoked. */
export async function signOut(app: AppStore): Promise<void> {
  const token = app.getState().session?.token;
  await app.endSession();
  app.services.apiClient
    .sendRequest({ method: 'POST', path: '/auth/logout', token })
    .catch(ignoreError);
}

export async function deleteAccount(app: AppStore): Promise<void> {
  await app.getState().account?.client.sendRequest({ method: 'DELETE', path: '/account' });
  await app.endSession();
}

export async function requestPasswordReset(app: AppStore, email: string): Promise<void> {
  await postPublicly(app, '/auth/password-reset', { email });
}

export async function confirmPasswordReset(app: AppStore, reset: PasswordReset): Promise<void> {
  await postPublicly(app, '/auth/password-reset/confirm', reset);
}

/** Mails a new code. With `correctedEmail`, first replaces the unverified address. */
export async function requestEmailVerification(
  account: AccountStore,
  correctedEmail?: string,
): Promise<void> {
  const email = emailSchema.optional().parse(correctedEmail);
  await account.sync.writeDirectly(async () => {
    const path = '/auth/email-verification';
    await account.client.sendRequest({ method: 'POST', path, body: { email } });
    return (snapshot) => ({
      ...snapshot,
      profile: { ...snapshot.profile, email: email ?? snapshot.profile.email },
    });
  });
}

export function confirmEmailVerification(account: AccountStore, code: string): Promise<void> {
  return account.sync.writeDirectly(async () => {
    const path = '/auth/email-verification/confirm';
    await account.client.sendRequest({ method: 'POST', path, body: { code } });
    return (snapshot) => ({ ...snapshot, profile: { ...snapshot.profile, isEmailVerified: true } });
  });
}
