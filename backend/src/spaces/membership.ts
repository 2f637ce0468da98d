import type { RealtimeEventName, RealtimePayloads, Space } from '@duebell/core';
import { and, eq } from 'drizzle-orm';

import type { Transaction } from '../database/transaction';
import { NotFoundError } from '../errors';
import { listMemberIds } from './queries';
import { spaceMembers, spaces } from './tables';

export function assertMember(space: Space, userId: string): void {
  if (!space.memberIds.includes(userId)) {
    throw new NotFoundError('member_not_found', `user ${userId} is not in space ${space.id}`);
  }
}

/** Serializes changes to the members, owner and invite code of `spaceId`. Lock users first. */
export async function lockSpace({ database }: Transaction, spaceId: string): Promise<void> {
  await database.select().from(spaces).where(eq(spaces.id, spaceId)).for('no key update');
}

export async function emitToMembers<Name extends RealtimeEventName>(
  { database, emitAfterCommit }: Transaction,
  spaceId: string,
  eventName: Name,
  payload: RealtimePayloads[Name],
): Promise<void> {
  for (const memberId of await listMemberIds(database, spaceId)) {
    emitAfterCommit(memberId, eventName, payload);
  }
}

export async function addMembership(
  transaction: Transaction,
  spaceId: string,
  userId: string,
): Promise<void> {
  await transaction.database.insert(spaceMembers).values({ spaceId, userId });
  await emitToMembers(transaction, spaceId, 'space:update', { spaceId });
}

/**
 * Takes `userId` out of the locked space `spaceId`. If they owned it, it passes to the oldest
 * member, or is deleted if there is none.
 */
export async function deleteMembership(
  transaction: Transaction,
  spaceId: string,
  userId: string,
): Promise<void> {
  const { database } = transaction;
  await emitToMembers(transaction, spaceId, 'space:update', { spaceId });
  await database
    .delete(spaceMembers)
    .where(and(eq(spaceMembers.spaceId, spaceId), eq(spaceMembers.userId, userId)));
  const [oldestMemberId] = await listMemberIds(database, spaceId);
  if (oldestMemberId === undefined) {
    await database.delete(spaces).where(eq(spaces.id, spaceId));
  } else {
    await database
      .update(spaces)
      .set({ ownerId: oldestMemberId })
      .where(and(eq(spaces.id, spaceId), eq(spaces.ownerId, userId)));
  }
}
