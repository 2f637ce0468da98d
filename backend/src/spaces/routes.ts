import { createSpaceRequestSchema, idSchema, joinSpaceRequestSchema } from '@duebell/core';
import { z } from 'zod';

import { getSession } from '../auth/guard';
import type { RoutePlugin } from '../context';
import { listSpaces } from './queries';
import { createSpace, joinSpace, regenerateInviteCode, removeMember } from './service';

export const registerSpaceRoutes: RoutePlugin = async (app, { context }) => {
  app.get('/spaces', async request => ({
    spaces: await listSpaces(context.database, getSession(request).userId),
  }));

  app.post('/spaces', { schema: { body: createSpaceRequestSchema } }, async (request, reply) => {
    const space = await createSpace(context, getSession(request).userId, request.body.name);
    return reply.code(201).send(space);
  });

  app.post('/spaces/join', { schema: { body: joinSpaceRequestSchema } }, request =>
    joinSpace(context, getSession(request).userId, request.body.inviteCode),
  );

  app.post('/spaces/:id/invite-code', { schema: { params: z.object({ id: idSchema }) } }, request =>
    regenerateInviteCode(context, getSession(request).userId, request.params.id),
  );

  app.delete(
    '/spaces/:id/members/:userId',
    { schema: { params: z.object({ id: idSchema, userId: idSchema }) } },
    async (request, reply) => {
      const { id: spaceId, userId: memberId } = request.params;
      await removeMember(context, getSession(request).userId, { spaceId, memberId });
      return reply.code(204).send();
    },
  );
};
