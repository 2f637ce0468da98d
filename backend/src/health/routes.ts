import type { RoutePlugin } from '../context';
import { checkDatabase } from './service';

export const registerHealthRoutes: RoutePlugin = async (app, { context }) => {
  // Load balancers and phones poll this route, so its requests are not logged.
  app.get('/health', { config: { access: 'public' }, logLevel: 'warn' }, async () => {
    await checkDatabase(context);
    return { status: 'ok' };
  });
};
