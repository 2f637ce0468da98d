import { createAssignmentRequestSchema, idSchema, timestampSchema } from '@duebell/core';
import { z } from 'zod';

import { getSession } from '../auth/guard';
import type { RoutePlugin } from '../context';
import { acceptAssignment, cancelAssignment, declineAssignment } from './answers';
import { listAssignments } from './queries';
import { createAssignment } from './service';

const paramsSchema = z.object({ id: idSchema });
const acceptRequestSchema = z.object({ dueAt: timestampSchema.nullish() }).nullish();

export const registerAssignmentRoutes: RoutePlugin = async (app, { context }) => {
  app.get('/assignments', async request => ({
    assignments: await listAssignments(context.database, getSession(request).userId),
  }));

  app.post(
    '/assignments',
    { schema: { body: createAssignmentRequestSchema } },
    async (request, reply) => {
      const assignment = await createAssignment(context, getSession(request).userId, request.body);
      return reply.code(201).send(assignment);
    },
  );

  app.post(
    '/assignments/:id/accept',
    { schema: { params: paramsSchema, body: acceptRequestSchema } },
    request =>
      acceptAssignment(context, getSession(request).userId, request.params.id, request.body?.dueAt),
  );

  app.post('/assignments/:id/decline', { schema: { params: paramsSchema } }, request =>
    declineAssignment(context, getSession(request).userId, request.params.id),
  );

  app.post('/assignments/:id/cancel', { schema: { params: paramsSchema } }, request =>
    cancelAssignment(context, getSession(request).userId, request.params.id),
  );
};
