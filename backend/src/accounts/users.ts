import { userSchema, type User } from '@duebell/core';
import { eq, inArray, sql } from 'drizzle-orm';

import { memoizeByConnection, type Database } from '../database/connection';
import type { Transaction } from '../database/transaction';
import { UnauthorizedError } from '../errors';
import { users, type UserRow } from './tables';

const prepareUserLock = memoizeByConnection((database: Database) =>
  database
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_user'),
);

function requireUser(user: UserRow | undefined): UserRow {
  if (user === undefined) {
    throw new UnauthorizedError('session_unknown', 'the account no longer exists');
  }
  return user;
}

export function toUser(row: UserRow): User {
  return userSchema.parse(row);
}

export async function getUserRow(database: Database, userId: string): Promise<UserRow> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  return requireUser(user);
}

/**
 * Locks the rows of `userIds`, which serializes all writes to those users' tasks and settings.
 * Call it once, first in a transaction: the id order prevents deadlocks.
 */
export function lockUsers({ database }: Transaction, userIds: string[]): Promise<UserRow[]> {
  return database
    .select()
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
}

/** Locks the authenticated user. */
export async function lockUser({ database }: Transaction, userId: string): Promise<UserRow> {
  const [user] = await prepareUserLock(database).execute({ userId });
  return requireUser(user);
}
