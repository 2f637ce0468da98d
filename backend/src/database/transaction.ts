import { DatabaseError } from 'pg';

import type { ServiceContext } from '../context';
import type { RealtimeEmitter } from '../realtime/emitter';
import { getConnectionDatabase, type Database } from './connection';

const DEADLOCK_ERROR_CODE = '40P01';

export interface Transaction {
  database: Database;
  now: Date;
  /** Queues a Socket.IO event, which is discarded if the transaction rolls back. */
  emitAfterCommit: RealtimeEmitter['emitToUser'];
}

export type TransactionContext = Pick<ServiceContext, 'pool' | 'clock' | 'realtime'>;

function isDeadlock(error: unknown): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof DatabaseError && cause.code === DEADLOCK_ERROR_CODE;
}

async function attemptTransaction<Result>(
  context: TransactionContext,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const emitCallbacks: (() => void)[] = [];
  const client = await context.pool.connect();
  // The client's own Database, unlike Drizzle's per-transaction one, keeps its prepared statements.
  const database = getConnectionDatabase(client);
  const transaction: Transaction = {
    database,
    now: context.clock.getNow(),
    emitAfterCommit: (userId, eventName, payload) => {
      emitCallbacks.push(() => context.realtime.emitToUser(userId, eventName, payload));
    },
  };
  try {
    const result = await database.transaction(() => work(transaction));
    emitCallbacks.forEach(emitEvent => emitEvent());
    return result;
  } finally {
    client.release();
  }
}

/**
 * Runs `work` in one transaction, and once more if PostgreSQL aborts it to end a deadlock. `work`
 * must not use `context.database`, which is the pool.
 */
export async function runTransaction<Result>(
  context: TransactionContext,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    return await attemptTransaction(context, work);
  } catch (error) {
    if (!isDeadlock(error)) {
      throw error;
    }
    return attemptTransaction(context, work);
  }
}
