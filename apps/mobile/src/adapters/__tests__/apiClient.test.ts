import { AbortError } from '../../ports';
import { createNativeServices } from '../createNativeServices';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
// axios looks for the globals of a phone when it loads.
jest.mock('axios', () => {
  const { FakeXmlHttpRequest } = require('../../../test/FakeXmlHttpRequest');
  globalThis.XMLHttpRequest = FakeXmlHttpRequest;
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  return jest.requireActual('axios');
});

const { apiClient } = createNativeServices({ apiUrl: 'https://api.example.org' });
const DRAWS_REQUEST = {
  method: 'POST',
  path: '/draws',
  token: 'secret',
  body: { reason: 'Check-up' },
};

/** Returns the request once axios has sent it, and the promise of its outcome. */
async function captureRequest(send) {
  const sentRequest = XMLHttpRequest.waitForRequest();
  const outcome = send().catch((error) => error);
  return { request: await sentRequest, outcome };
}

function captureDrawsRequest(fields) {
  return captureRequest(() => apiClient.sendRequest({ ...DRAWS_REQUEST, ...fields }));
}

describe('a request', () => {
  it('carries the token and a JSON body', async () => {
    const { request } = await captureDrawsRequest();

    expect(request).toMatchObject({
      url: 'https://api.example.org/draws',
      headers: { authorization: 'Bearer secret', 'content-type': 'application/json' },
      body: '{"reason":"Check-up"}',
    });
  });

  it('declares no content type without a body', async () => {
    const { request } = await captureDrawsRequest({ body: undefined });

    expect(request.headers).not.toHaveProperty('content-type');
  });

  it('encodes its query', async () => {
    const { request } = await captureDrawsRequest({ query: { q: 'a&b=ä' } });

    expect(request.url).toBe('https://api.example.org/draws?q=a%26b%3D%C3%A4');
  });

  it('resolves to null for a 204', async () => {
    const { request, outcome } = await captureDrawsRequest();

    request.respond(204, '');

    expect(await outcome).toBeNull();
  });
});

describe('a failed request', () => {
  it('reports the status, the code and the server copy', async () => {
    const { request, outcome } = await captureDrawsRequest();

    request.respond(409, '{"code":"revision_conflict","message":"","serverCopy":{"id":"1"}}');

    expect(await outcome).toMatchObject({
      name: 'ApiError',
      status: 409,
      code: 'revision_conflict',
      serverCopy: { id: '1' },
    });
  });

  it.each([
    [413, 'payload_too_large'],
    [502, 'internal_error'],
  ])('reports the %i page of a proxy as %s', async (status, code) => {
    const { request, outcome } = await captureDrawsRequest();

    request.respond(status, '<html></html>');

    expect(await outcome).toMatchObject({ name: 'ApiError', status, code });
  });

  it.each([
    ['onerror', false],
    ['ontimeout', true],
  ])('reports %s as a network error', async (handlerName, isTimeout) => {
    const { request, outcome } = await captureDrawsRequest();

    request[handlerName]({});

    expect(await outcome).toMatchObject({ name: 'NetworkError', isTimeout });
  });
});

describe('an upload', () => {
  const file = {
    uri: 'file:///cache/1.pdf',
    name: 'Patient.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 9,
  };

  function captureUpload(fields) {
    const upload = {
      path: '/imports',
      token: 'secret',
      files: [file],
      onProgress: () => {},
      ...fields,
    };
    return captureRequest(() => apiClient.uploadFiles(upload));
  }

  it('refers to each file by its URI, under a neutral name', async () => {
    const { request } = await captureUpload();

    expect(request.body.getParts()).toMatchObject([
      { fieldName: 'files', uri: file.uri, name: 'report', type: 'application/pdf' },
    ]);
  });

  it('leaves the content type and its boundary to the platform', async () => {
    const { request } = await captureUpload();

    expect(request.headers).not.toHaveProperty('content-type');
  });

  it('reports its progress', async () => {
    const onProgress = jest.fn();
    const { request } = await captureUpload({ onProgress });

    request.uploadListeners.progress({ loaded: 3, total: 12, lengthComputable: true });

    expect(onProgress).toHaveBeenLastCalledWith(0.25);
  });

  it('can be aborted', async () => {
    const controller = new AbortController();
    const { request, outcome } = await captureUpload({ signal: controller.signal });

    controller.abort();

    expect(await outcome).toBeInstanceOf(AbortError);
    expect(request.isAborted).toBe(true);
  });
});
