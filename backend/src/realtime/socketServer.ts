import { createAdapter } from '@socket.io/postgres-adapter';
import { getTableName } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { Pool, PoolClient } from 'pg';
import { Server } from 'socket.io';

import { authenticateSession } from '../auth/sessions';
import type { ServiceContext } from '../context';
import { createPool } from '../database/connection';
import { RequestError } from '../errors';
import { socketIoAttachments } from './tables';

const ADAPTER_CONNECTION_COUNT = 4;
const CLOSE_RETRY_INTERVAL_MS = 100;
/** Clients send only their handshake. */
const MAX_MESSAGE_BYTE_COUNT = 4_096;

/** The adapter never releases its LISTEN client after that connection drops, so this pool does. */
function createAdapterPool(databaseUrl: string, log: FastifyBaseLogger): Pool {
  const pool = createPool(databaseUrl, ADAPTER_CONNECTION_COUNT, log);
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client => {
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
      }
    });
  });
  return pool;
}

/**
 * Events from other processes are lost while the adapter has no LISTEN connection. Once a new one
 * works, this closes the transport of each local socket, so that its client reconnects and refetches.
 */
function reconnectSocketsAfterOutage(io: Server, pool: Pool): void {
  let hasListened = false;
  pool.on('connect', client => {
    // Only the LISTEN client receives notifications, and the adapter sends one at least every 5 s.
    client.once('notification', () => {
      if (hasListened) {
        io.sockets.sockets.forEach(socket => socket.conn.close());
      }
      hasListened = true;
    });
  });
}

async function closeAdapter(io: Server, pool: Pool): Promise<void> {
  await io.sockets.adapter.close();
  // `close` does not release a LISTEN client that is still connecting, and the pool waits for it.
  const retryTimer = setInterval(() => io.sockets.adapter.close(), CLOSE_RETRY_INTERVAL_MS);
  await pool.end();
  clearInterval(retryTimer);
}

export function createSocketServer(app: FastifyInstance, databaseUrl: string): Server {
  const pool = createAdapterPool(databaseUrl, app.log);
  const io = new Server(app.server, {
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTE_COUNT,
    adapter: createAdapter(pool, {
      tableName: getTableName(socketIoAttachments),
      errorHandler: error => app.log.warn({ err: error }, 'Socket.IO adapter failed'),
    }),
  });
  reconnectSocketsAfterOutage(io, pool);
  // Open sockets would keep the HTTP server from closing.
  app.addHook('preClose', async () => {
    io.engine.close();
  });
  app.addHook('onClose', () => closeAdapter(io, pool));
  return io;
}

/** Requires `auth.token` to be a session token. A refusal's message is the error code. */
export function authenticateSockets(io: Server, context: ServiceContext): void {
  io.use(async (socket, next) => {
    try {
      const session = await authenticateSession(context, String(socket.handshake.auth.token));
      await socket.join([session.userId, session.sessionId]);
      next();
    } catch (error) {
      if (error instanceof RequestError) {
        next(new Error(error.code));
      } else {
        context.log.error({ err: error }, 'socket authentication failed');
        next(new Error('internal_error'));
      }
    }
  });
}
