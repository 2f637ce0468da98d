import { credentialSchema, settingsChangesSchema } from '@duebell/core';

import { getSession } from '../auth/guard';
import type { RoutePlugin } from '../context';
import { deleteAccount } from './deletion';
import { exportAccount } from './export';
import { getAccount, updateAccount } from './service';

export const registerAccountRoutes: RoutePlugin = async (app, { context }) => {
  app.get('/account', request => getAccount(context, getSession(request).userId));

  app.patch('/account', { schema: { body: settingsChangesSchema } }, request =>
    updateAccount(context, getSession(request).userId, request.body),
  );

  app.get('/account/export', request => exportAccount(context, getSession(request).userId));

  app.delete('/account', { schema: { body: credentialSchema } }, async (request, reply) => {
    const { userId } = getSession(request);
    const { isRevocationPending } = await deleteAccount(context, userId, request.body, request.ip);
    return reply.code(isRevocationPending ? 202 : 204).send();
  });
};
