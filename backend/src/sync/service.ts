import {
  createOwnOrigin,
  type MutationResult,
  type SyncRequest,
  type SyncResponse,
  type TaskMutation,
} from '@duebell/core';
import { eq, sql } from 'drizzle-orm';

import { updateSettings } from '../accounts/settings';
import { users, type UserRow } from '../accounts/tables';
import { lockUser, toUser } from '../accounts/users';
import type { Session } from '../auth/sessions';
import type { ServiceContext } from '../context';
import { memoizeByConnection, type Database } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { runTransaction, type Transaction } from '../database/transaction';
import { ConflictError } from '../errors';
import { readPushPage } from '../push/outbox';
import { mutateTasks } from '../tasks/service';
import { readChangePage } from './changes';
import { listMutationResults, storeMutationResults } from './mutationResults';

const prepareLastSyncUpdate = memoizeByConnection((database: Database) =>
  database
    .update(users)
    .set({ lastSyncedAt: sql`${sql.placeholder('now')}` })
    .where(eq(users.id, sql.placeholder('userId')))
    .returning()
    .prepare('update_last_sync'),
);

/** Applies the mutations that are new, and returns the stored result for each replayed one. */
async function applyMutationsOnce(
  transaction: Transaction,
  user: UserRow,
  mutations: TaskMutation[],
): Promise<MutationResult[]> {
  if (mutations.length === 0) {
    return [];
  }
  const mutationIds = mutations.map(mutation => mutation.id);
  const storedResults = await listMutationResults(transaction.database, user.id, mutationIds);
  const replayedIds = new Set(storedResults.map(result => result.mutationId));
  const newMutations = mutations.filter(mutation => !replayedIds.has(mutation.id));
  if (newMutations.length === 0) {
    return storedResults;
  }

  const origin = createOwnOrigin(user.id, 'app');
  const { results } = await mutateTasks(transaction, user, newMutations, origin);
  await storeMutationResults(transaction, user.id, results);
  return [...storedResults, ...results];
}

function recordSync({ database, now }: Transaction, userId: string): Promise<UserRow> {
  return prepareLastSyncUpdate(database)
    .execute({ userId, now: now.toISOString() })
    .then(getOnlyRow);
}

/** Applies a device's edits and returns what changed since its cursor, in one transaction. */
export function syncDevice(
  context: ServiceContext,
  session: Session,
  { cursor, mutations, settings, pushCursor = 0 }: SyncRequest,
): Promise<SyncResponse> {
  return runTransaction(context, async transaction => {
    let user = await lockUser(transaction, session.userId);
    if (cursor > user.syncVersion) {
      // A database that was restored from a backup is behind its devices.
      const message = `cursor ${cursor} exceeds the latest version ${user.syncVersion}`;
      throw new ConflictError('cursor_unknown', message);
    }
    // For the same reason `pushCursor` can be ahead, and would then hide new pushes.
    const knownPushCursor = Math.min(pushCursor, user.syncVersion);
    if (settings) {
      user = await updateSettings(transaction, user, settings);
    }
    const results = await applyMutationsOnce(transaction, user, mutations);
    user = await recordSync(transaction, user.id);
    return {
      ...(await readChangePage(transaction, user, cursor)),
      ...(await readPushPage(transaction.database, session.sessionId, knownPushCursor)),
      user: toUser(user),
      results,
    };
  });
}
