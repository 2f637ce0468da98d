/** The development entry point of the backend: it accepts test logins and the preview's origin. */
import cors from '@fastify/cors';

import { buildApp } from '../backend/src/app';
import { runServer } from '../backend/src/server';
import { createDevDependencies } from './backendDependencies';
import { createDatabaseIfMissing, DatabaseUnreachableError, getDatabaseUrl } from './databases';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

async function startDevServer(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const { app, context } = await buildApp(createDevDependencies(databaseUrl));
  app.register(cors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  // Test logins need no password, so the server listens on loopback unless HOST says otherwise.
  const url = await runServer(app, context, {
    host: process.env.HOST ?? 'localhost',
    port: Number(process.env.PORT ?? 3000),
  });
  console.log(`Duebell backend: ${url}`);
}

try {
  await startDevServer();
} catch (error) {
  console.error(error instanceof DatabaseUnreachableError ? error.message : error);
  process.exit(1);
}
