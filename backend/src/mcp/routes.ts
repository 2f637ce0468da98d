import { toNodeHandler } from '@modelcontextprotocol/node';
import {
  createMcpHandler,
  localhostAllowedOrigins,
  validateOriginHeader,
} from '@modelcontextprotocol/server';
import type { FastifyRequest } from 'fastify';

import { getAgent } from '../auth/guard';
import type { RoutePlugin } from '../context';
import { ForbiddenError, InvalidRequestError } from '../errors';
import { createMcpServer } from './server';

/** Prevents DNS rebinding: of web pages, only those on localhost pass. Other clients send no Origin. */
async function checkOrigin(request: FastifyRequest): Promise<void> {
  if (!validateOriginHeader(request.headers.origin, localhostAllowedOrigins()).ok) {
    throw new ForbiddenError('origin_refused', 'Origin header must be absent or name localhost');
  }
}

export const registerMcpRoutes: RoutePlugin = async (app, { context }) => {
  app.route({
    // The SDK answers GET and DELETE with 405, which tells a client that there is no session.
    method: ['POST', 'GET', 'DELETE'],
    url: '/mcp',
    config: { access: 'agent' },
    onRequest: checkOrigin,
    handler: async (request, reply) => {
      if (Array.isArray(request.body)) {
        // A batch would make many tool calls count as one request against the rate limit.
        throw new InvalidRequestError('body: must be one JSON-RPC message, not a batch');
      }
      const agent = getAgent(request);
      // The server sends no notifications, so a subscription would only hold a connection open.
      const handler = createMcpHandler(() => createMcpServer(context, agent), {
        maxSubscriptions: 0,
      });
      reply.hijack();
      await toNodeHandler(handler)(request.raw, reply.raw, request.body);
    },
  });
};
