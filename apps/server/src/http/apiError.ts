import type { ApiErrorCode } from '@venula/domain';

/** A code that is not listed answers 400. */
const STATUS_BY_CODE: Partial<Record<ApiErrorCode, number>> = {
  unauthorized: 401,
  invalid_credentials: 401,
  consent_required: 403,
  not_found: 404,
  email_taken: 409,
  email_already_verified: 409,
  revision_conflict: 409,
  payload_too_large: 413,
  file_too_large: 413,
  too_many_files: 413,
  unsupported_file_type: 415,
  rate_limited: 429,
  internal_error: 500,
  summary_failed: 502,
  mail_unavailable: 503,
};

interface ApiErrorDetails {
  serverCopy?: unknown;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** A refusal that the error handler sends to the client as `{ code, message }`. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly statusCode: number;
  readonly details: ApiErrorDetails;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code] ?? 400;
    this.details = details;
  }
}
