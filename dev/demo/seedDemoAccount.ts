import { getLocalDate, sessionSchema } from '@venula/domain';
import { buildDemoRecord } from './buildDemoRecord.ts';
import { DEMO_LOGIN } from './demoLogin.ts';

const EMAIL_TAKEN_STATUS = 409;

function sendJson(method: string, url: string, body: unknown, token?: string): Promise<Response> {
  const headers = new Headers({ 'content-type': 'application/json' });
  if (token !== undefined) headers.set('authorization', `Bearer ${token}`);
  return fetch(url, { method, headers, body: JSON.stringify(body) });
}

async function readJson(response: Response): Promise<unknown> {
  if (response.ok) return response.json();
  throw new Error(`${response.url} answered ${response.status}: ${await response.text()}`);
}

/** Creates the demo account through the API. An existing one keeps the edits made to it. */
export async function seedDemoAccount(apiUrl: string): Promise<void> {
  const registration = await sendJson('POST', `${apiUrl}/auth/register`, DEMO_LOGIN);
  if (registration.status === EMAIL_TAKEN_STATUS) return;
  const { token } = sessionSchema.parse(await readJson(registration));

  const { profile, drawSet } = buildDemoRecord(getLocalDate(new Date()));
  await readJson(await sendJson('PUT', `${apiUrl}/profile`, profile, token));
  await readJson(await sendJson('POST', `${apiUrl}/draw-sets`, drawSet, token));
}
