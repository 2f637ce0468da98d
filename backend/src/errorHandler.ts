import { MAX_REQUEST_BYTE_COUNT } from '@duebell/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { InvalidRequestError, RateLimitError, RequestError } from './errors';

function describeValidationErrors({ validation = [], validationContext }: FastifyError): string {
  return validation
    .map(({ instancePath, message }) => {
      const fieldPath = instancePath.slice(1).replaceAll('/', '.');
      return `${fieldPath || validationContext}: ${message}`;
    })
    .join('; ');
}

function toRequestError(error: FastifyError): RequestError | null {
  if (error instanceof RequestError) {
    return error;
  }
  if (error.validation) {
    return new InvalidRequestError(describeValidationErrors(error));
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const message = `body exceeds the limit of ${MAX_REQUEST_BYTE_COUNT} bytes`;
    return new RequestError(413, 'body_too_large', message);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new RequestError(error.statusCode, 'invalid_request', error.message);
  }
  return null;
}

/** Replies with `{code, message}`. An unexpected error is logged and its reply reveals nothing. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const requestError = toRequestError(error);
  if (requestError === null) {
    request.log.error({ err: error }, 'request failed');
    reply.code(500).send({ code: 'internal_error', message: 'internal server error' });
    return;
  }
  if (requestError instanceof RateLimitError) {
    reply.header('retry-after', requestError.retryAfterSeconds);
  }
  if (requestError.statusCode === 401) {
    reply.header('www-authenticate', 'Bearer');
  }
  reply
    .code(requestError.statusCode)
    .send({ code: requestError.code, message: requestError.message });
}
