import type { ApiErrorCode } from '@venula/domain';
import { ApiError, NetworkError } from '../../ports/apiClient.ts';

export type ErrorCode = ApiErrorCode | 'needs_connection' | 'timeout';

/** Returns the code under which the interface words `error`. */
export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof ApiError) return error.code;
  if (error instanceof NetworkError) return error.isTimeout ? 'timeout' : 'needs_connection';
  return 'internal_error';
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** A proxy answers 502 to 504 while the server behind it is down. */
export function isServerUnreachable(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status >= 502);
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Whether the server refused the request itself, so that sending it again cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  // A proxy answers 404 while it has no route to the API. The API's own 404 is `not_found`.
  if (error.status === 404 && error.code === 'internal_error') return false;
  const isClientError = error.status >= 400 && error.status < 500;
  return isClientError && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

/** The `catch` handler of a best-effort operation. */
export function ignoreError(): void {}
