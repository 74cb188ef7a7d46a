import { randomUUID } from 'node:crypto';
import {
  accountSnapshotSchema,
  sessionSchema,
  type AccountSnapshot,
  type Credentials,
  type Session,
} from '@venula/domain';

export interface TestAccount extends Credentials, Session {
  /** Sends a request as this user and returns the response body. Rejects unless it succeeds. */
  sendRequest: (method: string, path: string, body?: object) => Promise<unknown>;
  /** Returns what the server has stored. */
  fetchSnapshot: () => Promise<AccountSnapshot>;
}

export function createCredentials(): Credentials {
  return { email: `patient-${randomUUID().slice(0, 8)}@example.org`, password: randomUUID() };
}

async function sendJson(
  method: string,
  url: string,
  body?: object,
  token?: string,
): Promise<unknown> {
  const headers = new Headers(body && { 'content-type': 'application/json' });
  if (token !== undefined) headers.set('authorization', `Bearer ${token}`);
  const response = await fetch(url, { method, headers, body: body && JSON.stringify(body) });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  return text === '' ? null : JSON.parse(text);
}

export async function registerAccount(apiUrl: string): Promise<TestAccount> {
  const credentials = createCredentials();
  const session = sessionSchema.parse(
    await sendJson('POST', `${apiUrl}/auth/register`, credentials),
  );

  function sendRequest(method: string, path: string, body?: object): Promise<unknown> {
    return sendJson(method, apiUrl + path, body, session.token);
  }
  return {
    ...credentials,
    ...session,
    sendRequest,
    fetchSnapshot: async () => accountSnapshotSchema.parse(await sendRequest('GET', '/account')),
  };
}
