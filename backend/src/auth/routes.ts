import { sessionRequestSchema } from '@duebell/core';

import type { RoutePlugin } from '../context';
import { getSession } from './guard';
import { signIn } from './service';
import { deleteSession } from './sessions';

export const registerAuthRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/auth/session',
    { config: { access: 'public' }, schema: { body: sessionRequestSchema } },
    request => signIn(context, request.body, request.ip),
  );

  app.delete('/auth/session', async (request, reply) => {
    await deleteSession(context, getSession(request).sessionId);
    return reply.code(204).send();
  });
};
