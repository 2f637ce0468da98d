import { syncRequestSchema } from '@duebell/core';

import { getSession } from '../auth/guard';
import type { RoutePlugin } from '../context';
import { syncDevice } from './service';

export const registerSyncRoutes: RoutePlugin = async (app, { context }) => {
  app.post('/sync', { schema: { body: syncRequestSchema } }, request =>
    syncDevice(context, getSession(request), request.body),
  );
};
