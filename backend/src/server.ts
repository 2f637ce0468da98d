import { SECOND_MS } from '@duebell/core';
import type { FastifyBaseLogger, FastifyInstance, FastifyListenOptions } from 'fastify';
import type { Runner } from 'graphile-worker';

import type { ServiceContext } from './context';
import { startWorker } from './worker';

/** Below the 30 s after which Kubernetes and most hosts send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;
const IDLE_CONNECTION_POLL_MS = 100;

/** Node would print the error's message, which can hold user content. The logger omits it. */
function logProcessErrors(log: FastifyBaseLogger): void {
  // graphile-worker does not await the query that removes a finished job, so a database outage
  // causes an unhandled rejection. The worker and the server remain usable.
  process.on('unhandledRejection', error => log.error({ err: error }, 'unhandled rejection'));
  process.on('uncaughtException', error => {
    log.fatal({ err: error }, 'uncaught exception');
    process.exit(1);
  });
}

/** graphile-worker caches a failure of its first query and then runs no job, so start-up must fail. */
function waitForFirstPoll({ events }: Runner): Promise<unknown> {
  return new Promise((resolve, reject) => {
    events.once('job:start', resolve);
    events.once('worker:getJob:empty', resolve);
    events.once('worker:getJob:error', ({ error }) => reject(error));
  });
}

/** Finishes the running jobs and requests, and then exits. */
async function shutDownServer(app: FastifyInstance, worker: Runner): Promise<void> {
  app.log.info('shutting down');
  setTimeout(() => {
    app.log.fatal(`shutdown exceeded the timeout of ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  // The worker stops first, because closing the app ends the pool that they share.
  await worker.stop();
  // Node keeps a keep-alive connection open if its request ends after the server starts to close.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
  await app.close();
  process.exit(0);
}

/** Runs the worker and serves `app` until SIGTERM or SIGINT. Resolves to the URL once it listens. */
export async function runServer(
  app: FastifyInstance,
  context: ServiceContext,
  listenOptions: FastifyListenOptions,
): Promise<string> {
  logProcessErrors(app.log);
  const worker = await startWorker(context);
  await waitForFirstPoll(worker);
  const firstSignal = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const url = await app.listen(listenOptions);
  firstSignal.then(() => shutDownServer(app, worker));
  return url;
}
