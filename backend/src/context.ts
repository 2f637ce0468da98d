import type { FastifyBaseLogger } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';

import type { IdentityProviders } from './auth/identityProvider';
import type { Clock } from './clock';
import type { Database } from './database/connection';
import type { PushGateway } from './push/pushGateway';
import type { RealtimeEmitter } from './realtime/emitter';

/** The dependencies of every service function. */
export interface ServiceContext {
  pool: Pool;
  database: Database;
  clock: Clock;
  log: FastifyBaseLogger;
  realtime: RealtimeEmitter;
  pushGateway: PushGateway;
  identityProviders: IdentityProviders;
  /** The 32-byte key that encrypts the providers' refresh tokens. */
  refreshTokenKey: Uint8Array;
}

export type RoutePlugin = FastifyPluginAsyncZod<{ context: ServiceContext }>;
