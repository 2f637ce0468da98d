import type { FastifyInstance } from 'fastify';

export const MAX_RUNNING_HANDLER_COUNT = 4;

interface HandlerQueue {
  runningCount: number;
  /** Each callback starts one waiting handler. Oldest first. */
  startCallbacks: (() => void)[];
}

/**
 * Runs at most `MAX_RUNNING_HANDLER_COUNT` handlers of one signed-in user at a time. A handler that
 * waits for its user's lock holds a pooled connection, so one user could otherwise hold them all.
 * Agent requests have a rate limit instead.
 */
export function limitUserConcurrency(app: FastifyInstance): void {
  const queueByUserId = new Map<string, HandlerQueue>();

  async function runQueued(userId: string, runHandler: () => unknown): Promise<unknown> {
    const queue = queueByUserId.get(userId) ?? { runningCount: 0, startCallbacks: [] };
    queueByUserId.set(userId, queue);
    if (queue.runningCount < MAX_RUNNING_HANDLER_COUNT) {
      queue.runningCount += 1;
    } else {
      await new Promise<void>(resolve => queue.startCallbacks.push(resolve));
    }
    try {
      return await runHandler();
    } finally {
      const startNextHandler = queue.startCallbacks.shift();
      if (startNextHandler !== undefined) {
        startNextHandler();
      } else if (queue.runningCount > 1) {
        queue.runningCount -= 1;
      } else {
        queueByUserId.delete(userId);
      }
    }
  }

  app.addHook('onRoute', route => {
    const handleRequest = route.handler.bind(app);
    route.handler = (request, reply) =>
      request.session === null
        ? handleRequest(request, reply)
        : runQueued(request.session.userId, () => handleRequest(request, reply));
  });
}
