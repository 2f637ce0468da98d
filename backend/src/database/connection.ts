import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { FastifyBaseLogger } from 'fastify';
import { Pool, type PoolClient } from 'pg';

export const CONNECTION_TIMEOUT_MS = 10_000;
/** PostgreSQL then releases the locks of a frozen or unreachable process. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export type Database = NodePgDatabase;

export function createPool(
  databaseUrl: string,
  maxConnectionCount: number,
  log: FastifyBaseLogger,
): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  function logConnectionError(error: Error): void {
    log.warn({ err: error }, 'database connection failed');
  }
  // Node exits on an `error` event without a listener. The pool listens only to idle clients.
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

/** Returns a function that calls `create` once for each connection or pool that it receives. */
export function memoizeByConnection<Connection extends object, Value>(
  create: (connection: Connection) => Value,
): (connection: Connection) => Value {
  const valueByConnection = new WeakMap<Connection, Value>();
  return connection => {
    const value = valueByConnection.get(connection) ?? create(connection);
    valueByConnection.set(connection, value);
    return value;
  };
}

export const getConnectionDatabase = memoizeByConnection(
  (connection: Pool | PoolClient): Database => drizzle({ client: connection }),
);
