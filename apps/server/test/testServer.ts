import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, vi } from 'vitest';
import {
  createLogger,
  createSummaryGenerator,
  scaleAttemptLimits,
  startServer,
} from '../src/index.ts';
import { createTestDatabase, queryDatabase } from './testDatabase.ts';

export const PASSWORD = 'correct horse battery';

export function generateEmail() {
  return `${randomUUID()}@example.org`;
}

/** Retries `assertion` until it passes, and returns its result. */
export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 30_000, interval: 25 });
}

export function createClient(url, headers = {}) {
  async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: isJson ? { ...headers, 'content-type': 'application/json' } : headers,
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    const responseBody = text === '' ? undefined : JSON.parse(text);
    return { status: response.status, headers: response.headers, body: responseBody };
  }
  return {
    headers,
    sendRequest,
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    delete: (path, body) => sendRequest('DELETE', path, body),
  };
}

export function createSessionClient(url, token) {
  return createClient(url, { authorization: `Bearer ${token}` });
}

export async function registerUser(url, fields = {}) {
  const registration = { email: generateEmail(), password: PASSWORD, ...fields };
  const { status, body } = await createClient(url).post('/auth/register', registration);
  expect(status).toBe(201);
  const client = createSessionClient(url, body.token);
  const readAccount = async () => (await client.get('/account')).body;
  return { ...client, ...body, email: registration.email, readAccount };
}

/** Starts a server that records its mails and its log. `options` are settings and adapters. */
export async function startTestServer(databaseUrl, options = {}) {
  const mails = [];
  const logLines = [];
  const completeOptions = {
    databaseUrl,
    port: 0,
    role: 'api',
    databasePoolSize: 4,
    attemptLimits: scaleAttemptLimits(1000),
    mailer: { sendMail: async (mail) => void mails.push(mail) },
    summaryGenerator: createSummaryGenerator(null),
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
    ...options,
  };
  const server = await startServer(completeOptions, completeOptions);
  return {
    ...server,
    databaseUrl,
    mails,
    logLines,
    visitor: createClient(server.url),
    registerUser: (fields) => registerUser(server.url, fields),
    query: (statement, parameters) => queryDatabase(databaseUrl, statement, parameters),
    /** Removes the next mail to `email` from `mails`, and returns its code. */
    async takeMailCode(email) {
      await waitUntil(() => expect(mails.map(({ to }) => to)).toContain(email));
      const mailIndex = mails.findIndex(({ to }) => to === email);
      return mails.splice(mailIndex, 1)[0].text.match(/\d{8}/)[0];
    },
  };
}

/** Gives the test file a database of its own. The fields exist once the tests run. */
export function useTestDatabase() {
  const database = {};
  beforeAll(async () => void Object.assign(database, await createTestDatabase()));
  afterAll(() => database.dropDatabase());
  return database;
}

/** Gives the test file a server on `database`. The fields exist once the tests run. */
export function useTestServer(options = {}, database = useTestDatabase()) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(database.databaseUrl, options));
  });
  afterAll(() => server.close());
  return server;
}
