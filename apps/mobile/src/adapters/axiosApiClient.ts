import { apiErrorSchema } from '@venula/domain';
import { AxiosError, create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { AbortError, ApiError, NetworkError, type ApiClient } from '../ports/apiClient.ts';
import type { PickedFile } from '../ports/files.ts';

const REQUEST_TIMEOUT_MS = 20_000;
/** 25 MB at 0.7 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 300_000;

interface AxiosApiClientOptions {
  apiUrl: string;
  /** A phone passes a reference to the file, and a browser its content. */
  createFilePart: (file: PickedFile) => Blob | Promise<Blob>;
}

/** An axios error holds the request with its token and health data, so none leaves this module. */
function convertError(error: unknown): unknown {
  if (isCancel(error)) return new AbortError();
  if (!isAxiosError(error)) return error;
  const status = error.response?.status ?? 0;
  // A connection that breaks during the body leaves a response with a success status.
  if (status < 400) return new NetworkError({ isTimeout: error.code === AxiosError.ETIMEDOUT });

  const body = apiErrorSchema.safeParse(error.response?.data);
  if (body.success) return new ApiError(status, body.data.code, body.data.serverCopy);
  // A proxy answered in place of the API.
  return new ApiError(status, status === 413 ? 'payload_too_large' : 'internal_error');
}

export function createAxiosApiClient({ apiUrl, createFilePart }: AxiosApiClientOptions): ApiClient {
  const http = create({ baseURL: apiUrl, transitional: { clarifyTimeoutError: true } });

  async function performRequest(
    config: AxiosRequestConfig,
    token: string | undefined,
  ): Promise<unknown> {
    const hasJsonBody = config.data !== undefined && !(config.data instanceof FormData);
    const headers = {
      Authorization: token === undefined ? undefined : `Bearer ${token}`,
      // Without `false`, axios declares a form for every POST, which Android refuses for a multipart
      // body and the server for an empty one.
      'Content-Type': hasJsonBody ? 'application/json' : false,
    };
    try {
      const response = await http.request<unknown>({ ...config, headers });
      return response.status === 204 || response.data === '' ? null : response.data;
    } catch (error) {
      throw convertError(error);
    }
  }

  return {
    sendRequest: ({ method, path, token, query, body, timeoutMs = REQUEST_TIMEOUT_MS, signal }) =>
      performRequest(
        { method, url: path, params: query, data: body, timeout: timeoutMs, signal },
        token,
      ),

    async uploadFiles({ path, token, files, onProgress, signal }) {
      const form = new FormData();
      for (const file of files) form.append('files', await createFilePart(file));
      const config: AxiosRequestConfig = {
        method: 'POST',
        url: path,
        data: form,
        timeout: UPLOAD_TIMEOUT_MS,
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
      };
      return performRequest(config, token);
    },
  };
}
