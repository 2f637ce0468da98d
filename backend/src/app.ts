import { MAX_REQUEST_BYTE_COUNT, SECOND_MS } from '@duebell/core';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance, type FastifyServerOptions, type LogLevel } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { registerAccountRoutes } from './accounts/routes';
import { registerAgentTokenRoutes } from './agentTokens/routes';
import { registerAssignmentRoutes } from './assignments/routes';
import { addAuthenticationHook } from './auth/guard';
import { registerAuthRoutes } from './auth/routes';
import type { RoutePlugin, ServiceContext } from './context';
import { createPool, getConnectionDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { handleError } from './errorHandler';
import { NotFoundError } from './errors';
import { registerEventRoutes } from './events/routes';
import { registerHealthRoutes } from './health/routes';
import { addJsonBodyParser } from './jsonBody';
import { buildLoggerOptions } from './logging';
import { registerMcpRoutes } from './mcp/routes';
import { registerOpenApi } from './openapi/routes';
import { createOutboxPushGateway } from './push/outbox';
import type { PushGateway } from './push/pushGateway';
import { registerPushRoutes } from './push/routes';
import { createRealtimeEmitter } from './realtime/emitter';
import { authenticateSockets, createSocketServer } from './realtime/socketServer';
import { registerSpaceRoutes } from './spaces/routes';
import { registerSyncRoutes } from './sync/routes';
import { registerTaskRoutes } from './tasks/routes';
import { limitUserConcurrency } from './userConcurrency';

const POOL_CONNECTION_COUNT = 12;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

const ROUTE_PLUGINS: RoutePlugin[] = [
  registerAuthRoutes,
  registerAccountRoutes,
  registerSyncRoutes,
  registerTaskRoutes,
  registerMcpRoutes,
  registerSpaceRoutes,
  registerAssignmentRoutes,
  registerEventRoutes,
  registerPushRoutes,
  registerAgentTokenRoutes,
  registerHealthRoutes,
];

export interface AppDependencies extends Pick<
  ServiceContext,
  'clock' | 'identityProviders' | 'refreshTokenKey'
> {
  databaseUrl: string;
  logLevel: LogLevel;
  /** Defaults to the PostgreSQL outbox. */
  pushGateway?: PushGateway;
  trustProxy?: FastifyServerOptions['trustProxy'];
}

/** Migrates the database and builds the server. The caller listens and starts the worker. */
export async function buildApp(
  dependencies: AppDependencies,
): Promise<{ app: FastifyInstance; context: ServiceContext }> {
  const { databaseUrl, logLevel, trustProxy, ...services } = dependencies;
  const app = Fastify({
    logger: buildLoggerOptions(logLevel),
    bodyLimit: MAX_REQUEST_BYTE_COUNT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    trustProxy,
  });

  const pool = createPool(databaseUrl, POOL_CONNECTION_COUNT, app.log);
  app.addHook('onClose', () => pool.end());
  await migrateDatabase(pool);

  const io = createSocketServer(app, databaseUrl);
  const realtime = createRealtimeEmitter(io);
  const context: ServiceContext = {
    ...services,
    pool,
    database: getConnectionDatabase(pool),
    log: app.log,
    realtime,
    pushGateway:
      services.pushGateway ?? createOutboxPushGateway({ pool, clock: services.clock, realtime }),
  };
  authenticateSockets(io, context);

  addJsonBodyParser(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(request => {
    throw new NotFoundError('route_not_found', `no ${request.method} route matches the path`);
  });
  await app.register(helmet);
  // A phone's HTTP cache would otherwise write replies to disk, where they outlive sign-out.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  addAuthenticationHook(app, context);
  limitUserConcurrency(app);
  await registerOpenApi(app);
  for (const plugin of ROUTE_PLUGINS) {
    app.register(plugin, { context });
  }
  return { app, context };
}
