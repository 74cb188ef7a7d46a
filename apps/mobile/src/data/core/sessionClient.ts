import {
  AbortError,
  ApiError,
  type ApiClient,
  type ApiRequest,
  type UploadRequest,
} from '../../ports/apiClient.ts';
import { isUnauthorized } from './errors.ts';
import { createObservable, type Observable } from './observable.ts';

/** The API client of one account. After a 401 it sends nothing until it gets a new token. */
export interface SessionClient extends Observable<{ isExpired: boolean }> {
  sendRequest: (request: Omit<ApiRequest, 'token'>) => Promise<unknown>;
  uploadFiles: (request: Omit<UploadRequest, 'token'>) => Promise<unknown>;
  replaceToken: (token: string) => void;
  /** Refuses further requests, and aborts those in flight that have no signal of their own. */
  close: () => void;
}

export function createSessionClient(apiClient: ApiClient, initialToken: string): SessionClient {
  const { getState, subscribe, updateState } = createObservable({ isExpired: false });
  const closeController = new AbortController();
  const { signal } = closeController;
  let currentToken = initialToken;

  async function sendWithToken(send: (token: string) => Promise<unknown>): Promise<unknown> {
    if (signal.aborted) throw new AbortError();
    if (getState().isExpired) throw new ApiError(401, 'unauthorized');
    const token = currentToken;
    try {
      return await send(token);
    } catch (error) {
      if (isUnauthorized(error) && token === currentToken) updateState({ isExpired: true });
      throw error;
    }
  }

  return {
    getState,
    subscribe,
    sendRequest: (request) =>
      sendWithToken((token) => apiClient.sendRequest({ signal, ...request, token })),
    uploadFiles: (request) =>
      sendWithToken((token) => apiClient.uploadFiles({ ...request, token })),
    replaceToken(token) {
      currentToken = token;
      updateState({ isExpired: false });
    },
    close: () => closeController.abort(),
  };
}
