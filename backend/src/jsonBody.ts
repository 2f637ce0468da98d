import type { FastifyInstance } from 'fastify';

import { RequestError } from './errors';

/**
 * Accepts only JSON. An empty body counts as no body whatever its type, because many clients set
 * Content-Type on every request.
 */
export function addJsonBodyParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') {
      done(null, undefined);
    } else if (request.mediaType === 'application/json') {
      parseJson(request, body, done);
    } else {
      done(new RequestError(415, 'invalid_request', 'Content-Type: must be application/json'));
    }
  });
}
