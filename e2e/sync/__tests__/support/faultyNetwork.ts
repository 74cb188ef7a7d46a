import { createAxiosApiClient } from '@venula/mobile/adapters/axiosApiClient';
import { ApiError, NetworkError } from '@venula/mobile/ports';

/** Each fault takes the function that sends the request to the real server. */
export const FAULTS = {
  loseRequest: () => Promise.reject(new NetworkError()),
  loseResponse: (sendRealRequest) =>
    sendRealRequest().finally(() => Promise.reject(new NetworkError({ isTimeout: true }))),
  answer404ByProxy: () => Promise.reject(new ApiError(404, 'internal_error')),
  answer429: () => Promise.reject(new ApiError(429, 'rate_limited')),
  answer500: () => Promise.reject(new ApiError(500, 'internal_error')),
  answer504AfterCommit: (sendRealRequest) =>
    sendRealRequest().finally(() => Promise.reject(new ApiError(504, 'internal_error'))),
};

/** The production API client behind a network that a test can disturb. */
export function createFaultyNetwork(apiUrl, connectivity) {
  const realClient = createAxiosApiClient({ apiUrl });
  const faults = [];
  const requests = [];

  async function sendRequest(request) {
    if (!connectivity.getIsConnected()) throw new NetworkError();
    const route = `${request.method} ${request.path}`;
    requests.push(route);
    const sendRealRequest = () => realClient.sendRequest(request);
    const index = faults.findIndex(({ routePrefix }) => route.startsWith(routePrefix));
    return index === -1 ? sendRealRequest() : faults.splice(index, 1)[0].fault(sendRealRequest);
  }

  return {
    apiClient: { sendRequest },
    realClient,
    /** The method and path of every request that left the device. */
    requests,
    /** Applies `fault` once, to the next request that starts with `routePrefix`. */
    injectFault: (routePrefix, fault) => faults.push({ routePrefix, fault }),
    clearFaults: () => faults.splice(0),
  };
}
