import { AGENT_SECRET_PREFIX, type AgentScope } from '@duebell/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { authenticateAgent, type Agent } from '../agentTokens/authentication';
import type { ServiceContext } from '../context';
import { ForbiddenError, UnauthorizedError } from '../errors';
import { authenticateSession, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Without it, the route requires a session. */
    access?: 'public' | 'agent';
    /** Opens a session route to the agent tokens that have this scope. */
    agentScope?: AgentScope;
  }
  interface FastifyRequest {
    session: Session | null;
    agent: Agent | null;
  }
}

function readBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) {
    throw new UnauthorizedError('token_missing', 'Authorization header must be "Bearer <token>"');
  }
  return token;
}

function authorizeAgent({ scopes }: Agent, requiredScope: AgentScope | undefined): void {
  if (requiredScope === undefined) {
    throw new ForbiddenError('session_required', 'an agent token reaches only /tasks and /mcp');
  }
  if (!scopes.includes(requiredScope)) {
    const message = `scope ${requiredScope} is required, and the token has ${scopes.join(', ')}`;
    throw new ForbiddenError('scope_missing', message);
  }
}

/** Authenticates every request before its body is read. */
export function addAuthenticationHook(app: FastifyInstance, context: ServiceContext): void {
  app.decorateRequest('session', null);
  app.decorateRequest('agent', null);
  app.addHook('preParsing', async request => {
    const { access, agentScope } = request.routeOptions.config;
    if (request.is404 || access === 'public') {
      return;
    }
    const token = readBearerToken(request);
    if (access === 'agent') {
      request.agent = await authenticateAgent(context, token);
    } else if (token.startsWith(AGENT_SECRET_PREFIX)) {
      request.agent = await authenticateAgent(context, token);
      authorizeAgent(request.agent, agentScope);
    } else {
      request.session = await authenticateSession(context, token);
    }
  });
}

export function getSession(request: FastifyRequest): Session {
  if (request.session === null) {
    throw new Error(`route ${request.routeOptions.url} does not require a session`);
  }
  return request.session;
}

export function getAgent(request: FastifyRequest): Agent {
  if (request.agent === null) {
    throw new Error(`route ${request.routeOptions.url} does not require an agent token`);
  }
  return request.agent;
}
