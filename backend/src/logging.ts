import type { FastifyRequest, FastifyServerOptions, LogLevel } from 'fastify';

type LoggedError = { type: string; message: string; stack: string };

/**
 * Keeps an error's class, code and stack frames. Its message is dropped, because Drizzle and
 * PostgreSQL put query parameters, which are user content, in their messages.
 */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) {
    return { type: typeof error, message: '', stack: '' };
  }
  const rootError = error.cause instanceof Error ? error.cause : error;
  const stack = error.stack ?? '';
  const messageIndex = stack.indexOf(error.message);
  return {
    type: rootError.constructor.name,
    message: 'code' in rootError ? `code ${String(rootError.code)}` : '',
    stack: messageIndex === -1 ? '' : stack.slice(messageIndex + error.message.length),
  };
}

/** Logs the route pattern, because a URL can hold search text. */
function serializeRequest(request: FastifyRequest): { method: string; url?: string } {
  return { method: request.method, url: request.routeOptions.url };
}

export function buildLoggerOptions(level: LogLevel): FastifyServerOptions['logger'] {
  return { level, serializers: { err: serializeError, req: serializeRequest } };
}
