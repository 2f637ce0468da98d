import { settingsChangesSchema } from '@duebell/core';

import { getSession } from '../auth/guard';
import type { RoutePlugin } from '../context';
import { getAccount, updateAccount } from './service';

export const registerAccountRoutes: RoutePlugin = async (app, { context }) => {
  app.get('/account', request => getAccount(context, getSession(request).userId));

  app.patch('/account', { schema: { body: settingsChangesSchema } }, request =>
    updateAccount(context, getSession(request).userId, request.body),
  );
};
