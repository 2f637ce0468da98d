import { createTextSchema } from '@duebell/core';
import { z } from 'zod';

import { getSession } from '../auth/guard';
import type { RoutePlugin } from '../context';

const MAX_TOKEN_LENGTH = 4_096;

const tokenRequestSchema = z.object({ token: createTextSchema(1, MAX_TOKEN_LENGTH) });

export const registerPushRoutes: RoutePlugin = async (app, { context }) => {
  app.put(
    '/account/push-token',
    { schema: { body: tokenRequestSchema } },
    async (request, reply) => {
      await context.pushGateway.register({ ...getSession(request), value: request.body.token });
      return reply.code(204).send();
    },
  );
};
