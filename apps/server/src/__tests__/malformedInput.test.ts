import { apiErrorSchema } from '@venula/domain';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { fillAccount } from '../../test/fillAccount.ts';
import {
  PRIVATE_ROUTE_REQUESTS,
  PUBLIC_ROUTE_BODIES,
  sendRouteRequest,
} from '../../test/routeRequests.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
const PARAMETERS = { seed: 20_270_110, numRuns: 40 };

const EDGE_VALUES = [
  ...[null, true, [], {}, [null], 0, -1, 1e15, 1e308, 5e-324],
  ...['', ' ', '\0', '\ud800', "'; --", '\\', '{a,b}', 'x'.repeat(5000), '__proto__'],
  ...['0000-01-01', '2023-02-29', '2999-12-31', '00000000-0000-0000-0000-000000000000'],
];
const malformedValue = fc.oneof(
  { arbitrary: fc.constantFrom(undefined, ...EDGE_VALUES), weight: 3 },
  { arbitrary: fc.jsonValue({ maxDepth: 2 }), weight: 1 },
);

/** Returns `[container, key]` for every value inside `container`, at any depth. */
function listSlots(container) {
  if (typeof container !== 'object' || container === null) return [];
  return Object.keys(container).flatMap((key) => [[container, key], ...listSlots(container[key])]);
}

/** Returns a copy of `request` in which one value of the body, or the body, is replaced. */
function corruptBody(request, slotIndex, value) {
  const holder = structuredClone({ body: request.body });
  const slots = listSlots(holder);
  const [container, key] = slots[slotIndex % slots.length];
  container[key] = value;
  return { ...request, ...holder };
}

function expectNoServerError({ status, body }) {
  expect(status).toBeLessThan(500);
  if (status >= 400) apiErrorSchema.parse(body);
}

function isJsonRoute(route) {
  const bodylessRoutes = ['POST /auth/logout', 'DELETE /account', 'DELETE /imports/{id}'];
  return !route.startsWith('GET') && route !== 'POST /imports' && !bodylessRoutes.includes(route);
}

describe('one malformed value in a valid body', () => {
  const publicRequests = Object.entries(PUBLIC_ROUTE_BODIES).map(([route, buildBody]) => [
    route,
    () => ({ body: buildBody() }),
  ]);
  const requests = [...publicRequests, ...Object.entries(PRIVATE_ROUTE_REQUESTS)];

  it.each(requests.filter(([route]) => isJsonRoute(route)))(
    'never fails %s with a 5xx',
    async (route, buildRequest) => {
      let user, records;
      const property = fc.asyncProperty(fc.nat(), malformedValue, async (slotIndex, value) => {
        user ??= await server.registerUser();
        records ??= await fillAccount(server, user);
        const request = corruptBody(buildRequest(records), slotIndex, value);

        const response = await sendRouteRequest(user, route, request);

        expectNoServerError(response);
        // After an accepted change the revisions are stale, and a 409 would hide the later values.
        if (response.status < 300 && request.id) user = records = undefined;
      });
      await fc.assert(property, PARAMETERS);
    },
  );
});

describe('a malformed request', () => {
  let user;

  beforeAll(async () => {
    user = await server.registerUser();
    await user.put('/profile', { aiConsent: true });
  });

  async function sendBytes(path, contentType, body) {
    const headers = { ...user.headers, 'content-type': contentType };
    const response = await fetch(server.url + path, { method: 'POST', headers, body });
    return { status: response.status, body: await response.json() };
  }

  const MULTIPART_FRAGMENTS = [
    ...['--x\r\n', '--x--\r\n', '\r\n', '%PDF-', 'Content-Type: application/json\r\n'],
    'Content-Disposition: form-data; name="files"; filename="a"\r\n\r\n',
    'Content-Disposition: form-data; name="__proto__"\r\n\r\n',
  ];
  const bodies = fc.oneof(
    fc.uint8Array(),
    fc.json().map((text) => text.slice(0, -1)),
    fc.array(fc.constantFrom(...MULTIPART_FRAGMENTS)).map((fragments) => fragments.join('')),
  );
  const contentTypes = fc.constantFrom(
    ...['application/json', 'text/plain', 'application/xml', ';'],
    ...['multipart/form-data', 'multipart/form-data; boundary=x'],
  );

  it.each(['/draws', '/draw-sets', '/imports'])('body never fails %s with a 5xx', async (path) => {
    const property = fc.asyncProperty(contentTypes, bodies, async (contentType, body) => {
      expectNoServerError(await sendBytes(path, contentType, body));
    });
    await fc.assert(property, { ...PARAMETERS, numRuns: 120 });
  });

  it('path never fails with a 5xx', async () => {
    const segments = fc.oneof(fc.constantFrom('%', '%00', '%ff', 'x'.repeat(500)), fc.webSegment());
    const property = fc.asyncProperty(segments, async (segment) => {
      expectNoServerError(await user.get(`/imports/${segment}`));
    });
    await fc.assert(property, PARAMETERS);
  });

  it('body above 2 MB answers 413', async () => {
    const response = await sendBytes('/draws', 'application/json', ' '.repeat(2 * 1024 * 1024 + 1));

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });
});
