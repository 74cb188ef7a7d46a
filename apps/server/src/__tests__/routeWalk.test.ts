import { beforeAll, describe, expect, it } from 'vitest';
import { fillAccount } from '../../test/fillAccount.ts';
import { registerConsentingUser } from '../../test/importHelpers.ts';
import {
  PRIVATE_ROUTE_REQUESTS,
  PUBLIC_ROUTE_BODIES,
  sendRouteRequest,
} from '../../test/routeRequests.ts';
import { createSessionClient, useTestServer } from '../../test/testServer.ts';

const server = useTestServer({ importTimeoutMs: 600_000 });
let owner, records;

beforeAll(async () => {
  owner = await server.registerUser();
  records = await fillAccount(server, owner);
});

async function listDocumentedRoutes() {
  const { body: document } = await server.visitor.get('/openapi.json');
  return Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security = document.security }]) => ({
      route: `${method.toUpperCase()} ${path}`,
      isPublic: security.length === 0,
    })),
  );
}

async function readOwnerState() {
  const importStatus = await owner.get(`/imports/${records.importId}`);
  return { account: await owner.readAccount(), importStatus: importStatus.body };
}

// If this fails, add the new route to test/routeRequests.ts.
it.each([
  [true, PUBLIC_ROUTE_BODIES],
  [false, PRIVATE_ROUTE_REQUESTS],
])('covers every route of the OpenAPI document with isPublic %s', async (isPublic, requests) => {
  const routes = (await listDocumentedRoutes()).filter((route) => route.isPublic === isPublic);

  expect(Object.keys(requests).sort()).toEqual(routes.map(({ route }) => route).sort());
});

describe.each(Object.entries(PRIVATE_ROUTE_REQUESTS))('%s', (route, buildRequest) => {
  it.each([
    ['no token', () => server.visitor],
    ['an unknown token', () => createSessionClient(server.url, 'unknown')],
  ])('is refused with %s', async (_title, getClient) => {
    expect(await sendRouteRequest(getClient(), route, buildRequest(records))).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
  });

  it("reveals and changes nothing with another user's ids", async () => {
    const otherUser = await registerConsentingUser(server);
    const initialState = await readOwnerState();
    const request = buildRequest(records);

    const { status, body } = await sendRouteRequest(otherUser, route, request);

    // Every stored record has a revision id or a draw id, which no answer may contain.
    const { draw, customValue, override, contextEntry } = records;
    const revisionIds = [draw, customValue, override, contextEntry].map(
      (record) => record.revisionId,
    );
    const ownerValues = [owner.userId, owner.email, draw.id, ...revisionIds];
    const responseText = JSON.stringify(body ?? null);
    expect(status).toBe(request.foreignStatus);
    expect(ownerValues.filter((value) => responseText.includes(value))).toEqual([]);
    expect(await readOwnerState()).toEqual(initialState);
  });
});
