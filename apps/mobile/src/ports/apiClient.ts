import type { ApiErrorCode } from '@venula/domain';
import type { PickedFile } from './files.ts';

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** The session token. Omitted on routes that need no sign-in. */
  token?: string;
  query?: Record<string, string>;
  body?: unknown;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface UploadRequest {
  path: string;
  token: string;
  /** Sent in the multipart field `files`. */
  files: PickedFile[];
  /** Receives the sent fraction of the request body, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/**
 * Both methods resolve to the response body, or to null if there is none. They reject with
 * `ApiError` or `NetworkError`, or with `AbortError` after `signal` was aborted.
 */
export interface ApiClient {
  sendRequest: (request: ApiRequest) => Promise<unknown>;
  uploadFiles: (request: UploadRequest) => Promise<unknown>;
}

/** The server answered with an error status. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: ApiErrorCode;
  /** With `revision_conflict`: the stored record. */
  readonly serverCopy: unknown;

  constructor(status: number, code: ApiErrorCode, serverCopy?: unknown) {
    super(`The server answered with status ${status} and code ${code}`);
    this.status = status;
    this.code = code;
    this.serverCopy = serverCopy;
  }
}

/** No response arrived. The server may or may not have processed the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly isTimeout: boolean;

  constructor({ isTimeout } = { isTimeout: false }) {
    super(isTimeout ? 'The request timed out' : 'The server is unreachable');
    this.isTimeout = isTimeout;
  }
}

export class AbortError extends Error {
  override readonly name = 'AbortError';

  constructor() {
    super('The caller aborted the request');
  }
}
