import { agentTokenRequestSchema, idSchema } from '@duebell/core';
import { z } from 'zod';

import { getSession } from '../auth/guard';
import type { RoutePlugin } from '../context';
import { createAgentToken, listActiveAgentTokens, revokeAgentToken } from './service';

export const registerAgentTokenRoutes: RoutePlugin = async (app, { context }) => {
  app.get('/agent-tokens', async request => ({
    agentTokens: await listActiveAgentTokens(context.database, getSession(request).userId),
  }));

  app.post(
    '/agent-tokens',
    { schema: { body: agentTokenRequestSchema } },
    async (request, reply) => {
      const createdToken = await createAgentToken(
        context,
        getSession(request).userId,
        request.body,
      );
      return reply.code(201).send(createdToken);
    },
  );

  app.delete(
    '/agent-tokens/:id',
    { schema: { params: z.object({ id: idSchema }) } },
    async (request, reply) => {
      await revokeAgentToken(context, getSession(request).userId, request.params.id);
      return reply.code(204).send();
    },
  );
};
