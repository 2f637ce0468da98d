import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { ServiceContext } from '../context';
import { UnauthorizedError } from '../errors';
import { authenticateSession, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Without it, the route requires a session. */
    access?: 'public';
  }
  interface FastifyRequest {
    session: Session | null;
  }
}

function readBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) {
    throw new UnauthorizedError('token_missing', 'Authorization header must be "Bearer <token>"');
  }
  return token;
}

/** Authenticates every request before its body is read. */
export function addAuthenticationHook(app: FastifyInstance, context: ServiceContext): void {
  app.decorateRequest('session', null);
  app.addHook('preParsing', async request => {
    if (!request.is404 && request.routeOptions.config.access !== 'public') {
      request.session = await authenticateSession(context, readBearerToken(request));
    }
  });
}

export function getSession(request: FastifyRequest): Session {
  if (request.session === null) {
    throw new Error(`route ${request.routeOptions.url} does not require a session`);
  }
  return request.session;
}
