import type { ApiErrorBody } from '@venula/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './apiError.ts';

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;

  const [firstIssue] = error.validation ?? [];
  if (firstIssue) {
    const field = firstIssue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return new ApiError('invalid_input', `${field}: ${firstIssue.message}`);
  }

  // Fastify sets a 4xx status on a request that it cannot parse.
  const statusCode = error.statusCode ?? 500;
  if (statusCode === 413) return new ApiError('payload_too_large', error.message);
  if (statusCode < 500) return new ApiError('invalid_input', error.message);
  return new ApiError('internal_error', 'The request failed on the server', { cause: error });
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, statusCode, details } = convertToApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  const body: ApiErrorBody = { code, message, serverCopy: details.serverCopy };
  reply.code(statusCode).send(body);
}
