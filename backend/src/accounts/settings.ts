import {
  clampUpdatedAt,
  isLatestWrite,
  settingsSchema,
  type SettingsChanges,
  type SettingsUpdate,
} from '@duebell/core';
import { eq, sql } from 'drizzle-orm';

import type { Transaction } from '../database/transaction';
import { InvalidRequestError } from '../errors';
import { moveFloatingTasks } from '../tasks/service';
import { users, type UserRow } from './tables';
import { getUserRow } from './users';

const SETTING_KEYS = settingsSchema.keyof().options;

/** Returns the part of `update` that is not older than the stored values. */
function selectLatestWrites(user: UserRow, update: SettingsUpdate, now: Date): SettingsUpdate {
  let changes: SettingsChanges = {};
  const fieldUpdatedAt: SettingsUpdate['fieldUpdatedAt'] = {};
  for (const key of SETTING_KEYS) {
    const updatedAt = clampUpdatedAt(update.fieldUpdatedAt[key] ?? now.toISOString(), now);
    if (update.changes[key] !== undefined && isLatestWrite(updatedAt, user.fieldUpdatedAt[key])) {
      changes = { ...changes, [key]: update.changes[key] };
      fieldUpdatedAt[key] = updatedAt;
    }
  }
  return { changes, fieldUpdatedAt };
}

/** Applies `update` to the locked `user` and returns the new row. Each field's last write wins. */
export async function updateSettings(
  transaction: Transaction,
  user: UserRow,
  update: SettingsUpdate,
): Promise<UserRow> {
  const { changes, fieldUpdatedAt } = selectLatestWrites(user, update, transaction.now);
  const { quietStart, quietEnd, timezone } = { ...user, ...changes };
  if (quietStart === quietEnd) {
    throw new InvalidRequestError(`quietEnd: must differ from quietStart, both are ${quietStart}`);
  }
  if (timezone !== user.timezone) {
    await moveFloatingTasks(transaction, user.id, timezone);
  }
  await transaction.database
    .update(users)
    .set({
      ...changes,
      fieldUpdatedAt: { ...user.fieldUpdatedAt, ...fieldUpdatedAt },
      syncVersion: sql`${users.syncVersion} + 1`,
    })
    .where(eq(users.id, user.id));
  const updatedUser = await getUserRow(transaction.database, user.id);
  transaction.emitAfterCommit(user.id, 'task:changed', { cursor: updatedUser.syncVersion });
  return updatedUser;
}
