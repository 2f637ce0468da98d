import type { SettingsChanges, User } from '@duebell/core';

import type { ServiceContext } from '../context';
import { runTransaction } from '../database/transaction';
import { updateSettings } from './settings';
import { getUserRow, lockUser, toUser } from './users';

export async function getAccount(context: ServiceContext, userId: string): Promise<User> {
  return toUser(await getUserRow(context.database, userId));
}

export function updateAccount(
  context: ServiceContext,
  userId: string,
  changes: SettingsChanges,
): Promise<User> {
  return runTransaction(context, async transaction => {
    const user = await lockUser(transaction, userId);
    return toUser(await updateSettings(transaction, user, { changes, fieldUpdatedAt: {} }));
  });
}
