import { z } from 'zod';

import { getSession } from '../auth/guard';
import type { RoutePlugin } from '../context';
import { readFeedPage } from './queries';

const DEFAULT_PAGE_EVENT_COUNT = 50;
const MAX_PAGE_EVENT_COUNT = 200;

const feedQuerySchema = z.object({
  cursor: z.coerce.number().int().min(1).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_EVENT_COUNT).default(DEFAULT_PAGE_EVENT_COUNT),
});

export const registerEventRoutes: RoutePlugin = async (app, { context }) => {
  app.get('/events', { schema: { querystring: feedQuerySchema } }, request =>
    readFeedPage(context.database, getSession(request).userId, request.query),
  );
};
