import { randomUUID } from 'node:crypto';
import {
  buildContextEntry,
  buildCustomLabValue,
  buildDraw,
  buildRangeOverride,
  buildResult,
} from '@venula/domain/testing';
import { buildScriptedPdf } from './importHelpers.ts';
import { buildDeletion, buildUpdate, buildUpload } from './requestBodies.ts';
import { generateEmail, PASSWORD } from './testServer.ts';

const CODE = '12345678';

/** A valid request body for each route that needs no session. */
export const PUBLIC_ROUTE_BODIES = {
  'GET /openapi.json': () => undefined,
  'GET /health': () => undefined,
  'POST /auth/register': () => ({ email: generateEmail(), password: PASSWORD, language: 'de' }),
  'POST /auth/login': () => ({ email: generateEmail(), password: PASSWORD }),
  'POST /auth/password-reset': () => ({ email: generateEmail() }),
  'POST /auth/password-reset/confirm': () => ({
    email: generateEmail(),
    code: CODE,
    password: PASSWORD,
  }),
};

function describeChanges(routePath, selectRecord) {
  const buildRequest = (buildBody) => (records) => {
    const record = selectRecord(records);
    return { id: record.id ?? record.labValueId, body: buildBody(record), foreignStatus: 404 };
  };
  return {
    [`PUT ${routePath}`]: buildRequest(buildUpdate),
    [`DELETE ${routePath}`]: buildRequest(buildDeletion),
  };
}

/**
 * A valid request for each route that needs a session, built from the `records` of `fillAccount`.
 * `foreignStatus` is the answer to a user who does not own those records.
 */
export const PRIVATE_ROUTE_REQUESTS = {
  'POST /auth/logout': () => ({ foreignStatus: 204 }),
  'POST /auth/email-verification': () => ({ body: { email: generateEmail() }, foreignStatus: 204 }),
  'POST /auth/email-verification/confirm': () => ({ body: { code: CODE }, foreignStatus: 400 }),
  'GET /account': () => ({ foreignStatus: 200 }),
  'DELETE /account': () => ({ foreignStatus: 204 }),
  'GET /profile': () => ({ foreignStatus: 200 }),
  'PUT /profile': ({ customValue }) => ({
    body: { birthDate: '1980-01-01', theme: 'dark', pinnedLabValueIds: [customValue.id] },
    foreignStatus: 200,
  }),

  'GET /draws': () => ({ foreignStatus: 200 }),
  'POST /draws': ({ customValue }) => ({
    body: buildDraw({
      results: [buildResult({ labValueId: null, customLabValueId: customValue.id })],
    }),
    foreignStatus: 400,
  }),
  ...describeChanges('/draws/{id}', ({ draw }) => draw),

  'GET /results': () => ({ foreignStatus: 200 }),
  'POST /results': ({ draw }) => ({
    body: { ...buildResult(), drawId: draw.id, revisionId: randomUUID() },
    foreignStatus: 404,
  }),
  ...describeChanges('/results/{id}', ({ result }) => result),

  'GET /context': () => ({ foreignStatus: 200 }),
  'POST /context': ({ contextEntry }) => ({
    body: buildContextEntry({ id: contextEntry.id, text: 'Vegan' }),
    foreignStatus: 201,
  }),
  ...describeChanges('/context/{id}', ({ contextEntry }) => contextEntry),

  'GET /custom-values': () => ({ foreignStatus: 200 }),
  'POST /custom-values': ({ customValue }) => ({
    body: buildCustomLabValue({ id: customValue.id, name: 'Calprotectin' }),
    foreignStatus: 201,
  }),
  ...describeChanges('/custom-values/{id}', ({ customValue }) => customValue),

  'GET /overrides': () => ({ foreignStatus: 200 }),
  'POST /overrides': () => ({ body: buildRangeOverride({ low: 1 }), foreignStatus: 201 }),
  ...describeChanges('/overrides/{labValueId}', ({ override }) => override),

  'POST /draw-sets': ({ draw }) => ({
    body: {
      draws: [buildDraw()],
      customValues: [buildCustomLabValue()],
      overrides: [buildRangeOverride()],
      contextEntries: [buildContextEntry()],
      appendedResults: [{ ...buildResult(), drawId: draw.id }],
    },
    foreignStatus: 404,
  }),

  'GET /summaries': () => ({ foreignStatus: 200 }),
  'POST /summaries': ({ draw }) => ({
    body: { drawId: draw.id, depth: 'simple', language: 'en' },
    foreignStatus: 404,
  }),
  'GET /drugs': () => ({ query: '?q=metformin&language=en', foreignStatus: 200 }),

  'POST /imports': () => ({ body: buildUpload(buildScriptedPdf('succeed')), foreignStatus: 202 }),
  'GET /imports/{id}': ({ importId }) => ({ id: importId, foreignStatus: 404 }),
  'DELETE /imports/{id}': ({ importId }) => ({ id: importId, foreignStatus: 404 }),
};

/** `id` fills the path parameter, and `query` is the query string with its `?`. */
export function sendRouteRequest(client, route, { id, query = '', body }) {
  const [method, routePath] = route.split(' ');
  return client.sendRequest(method, routePath.replace(/\{\w+\}/, () => id) + query, body);
}
