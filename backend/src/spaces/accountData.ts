/** The part of an account's export and deletion that concerns shared spaces. */
import type { Assignment, Space, SpaceEvent } from '@duebell/core';
import { and, eq, ne, sql } from 'drizzle-orm';

import { lockUsers } from '../accounts/users';
import { ASSIGNMENT_COLUMNS, hasParty } from '../assignments/queries';
import { assignments } from '../assignments/tables';
import type { Database } from '../database/connection';
import type { Transaction } from '../database/transaction';
import { listEvents } from '../events/queries';
import { pushTokens } from '../push/tables';
import { setTaskOrigin } from '../tasks/service';
import { tasks } from '../tasks/tables';
import { deleteMembership, lockSpace } from './membership';
import { listSpaces } from './queries';

export interface SharedData {
  spaces: Space[];
  assignments: Assignment[];
  events: SpaceEvent[];
  pushTokens: string[];
}

/** Returns the spaces of `userId`, and every assignment that they are party to, with its events. */
export async function exportSharedData(database: Database, userId: string): Promise<SharedData> {
  const tokens = await database.select().from(pushTokens).where(eq(pushTokens.userId, userId));
  const isParty = hasParty(userId);
  return {
    spaces: await listSpaces(database, userId),
    assignments: await database.select(ASSIGNMENT_COLUMNS).from(assignments).where(isParty),
    events: await listEvents(database, isParty),
    pushTokens: tokens.map(token => token.value),
  };
}

/** Returns the owners of the tasks that were accepted from `userId`, in any space past or present. */
async function listAssigneeIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectDistinct({ ownerId: tasks.ownerId })
    .from(tasks)
    .where(and(eq(tasks.creatorId, userId), ne(tasks.creatorId, tasks.ownerId)));
  return rows.map(row => row.ownerId);
}

async function listRelatedUserIds(database: Database, userId: string): Promise<string[]> {
  const memberIds = (await listSpaces(database, userId)).flatMap(space => space.memberIds);
  return [...new Set([userId, ...memberIds, ...(await listAssigneeIds(database, userId))])];
}

/** Locks `userId` and every user whom `eraseSharedData` affects. Call it first in a transaction. */
export async function lockRelatedUsers(transaction: Transaction, userId: string): Promise<void> {
  const { database } = transaction;
  const lockedIds = await listRelatedUserIds(database, userId);
  await database.execute(sql`SAVEPOINT before_user_locks`);
  await lockUsers(transaction, lockedIds);
  const relatedIds = await listRelatedUserIds(database, userId);
  if (!relatedIds.every(id => lockedIds.includes(id))) {
    // A user became related during the wait. The rollback releases the locks, to keep the id order.
    await database.execute(sql`ROLLBACK TO SAVEPOINT before_user_locks`);
    await lockRelatedUsers(transaction, userId);
  }
}

/**
 * Removes every reference to `userId` from shared data. Their events, and the pushes of those, go
 * with their assignments. Tasks that others accepted from them stay with those users.
 */
export async function eraseSharedData(transaction: Transaction, userId: string): Promise<void> {
  const { database } = transaction;
  for (const space of await listSpaces(database, userId)) {
    await lockSpace(transaction, space.id);
    await deleteMembership(transaction, space.id, userId);
  }
  await database.delete(assignments).where(hasParty(userId));
  for (const assigneeId of await listAssigneeIds(database, userId)) {
    const origin = { creatorId: assigneeId, spaceId: null };
    await setTaskOrigin(transaction, assigneeId, eq(tasks.creatorId, userId), origin);
  }
}
