import { MAX_MEMBER_COUNT, MAX_SPACE_COUNT, type Space } from '@duebell/core';
import { eq } from 'drizzle-orm';

import { lockUser, lockUsers } from '../accounts/users';
import { detachAssignments } from '../assignments/updates';
import type { ServiceContext } from '../context';
import type { Database } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { runTransaction } from '../database/transaction';
import { ConflictError, ForbiddenError, NotFoundError } from '../errors';
import { discardPushesToMember } from '../push/queue';
import { consumeRateLimit, type RateLimit } from '../rateLimits/service';
import { setTaskOrigin } from '../tasks/service';
import { tasks } from '../tasks/tables';
import { generateInviteCode } from './inviteCode';
import {
  addMembership,
  assertMember,
  deleteMembership,
  emitToMembers,
  lockSpace,
} from './membership';
import { getSpace, listMemberIds } from './queries';
import { spaceMembers, spaces } from './tables';

const JOIN_RATE_LIMIT: RateLimit = { name: 'join', requestCount: 10, windowSeconds: 60 };

function assertOwner(space: Space, userId: string): void {
  if (space.ownerId !== userId) {
    throw new ForbiddenError('owner_required', `the user does not own space ${space.id}`);
  }
}

async function assertBelowSpaceLimit(database: Database, userId: string): Promise<void> {
  const spaceCount = await database.$count(spaceMembers, eq(spaceMembers.userId, userId));
  if (spaceCount >= MAX_SPACE_COUNT) {
    const message = `the limit of ${MAX_SPACE_COUNT} spaces per user is reached`;
    throw new ConflictError('space_limit_reached', message);
  }
}

async function replaceInviteCode(database: Database, spaceId: string): Promise<void> {
  await database
    .update(spaces)
    .set({ inviteCode: generateInviteCode() })
    .where(eq(spaces.id, spaceId));
}

export function createSpace(context: ServiceContext, userId: string, name: string): Promise<Space> {
  return runTransaction(context, async transaction => {
    const { database, now } = transaction;
    await lockUser(transaction, userId);
    await assertBelowSpaceLimit(database, userId);
    const inviteCode = generateInviteCode();
    const space = await database
      .insert(spaces)
      .values({ name, ownerId: userId, inviteCode, createdAt: now.toISOString() })
      .returning()
      .then(getOnlyRow);
    await addMembership(transaction, space.id, userId);
    return getSpace(database, userId, space.id);
  });
}

/** Joining a space again changes nothing. */
export async function joinSpace(
  context: ServiceContext,
  userId: string,
  inviteCode: string,
): Promise<Space> {
  await consumeRateLimit(context, JOIN_RATE_LIMIT, userId);
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    await lockUser(transaction, userId);
    const [space] = await database
      .select()
      .from(spaces)
      .where(eq(spaces.inviteCode, inviteCode))
      .for('no key update');
    if (space === undefined) {
      throw new NotFoundError('invite_code_unknown', 'inviteCode matches no space');
    }
    const memberIds = await listMemberIds(database, space.id);
    if (!memberIds.includes(userId)) {
      if (memberIds.length >= MAX_MEMBER_COUNT) {
        throw new ConflictError('space_full', `the space already has ${MAX_MEMBER_COUNT} members`);
      }
      await assertBelowSpaceLimit(database, userId);
      await addMembership(transaction, space.id, userId);
    }
    return getSpace(database, userId, space.id);
  });
}

export function regenerateInviteCode(
  context: ServiceContext,
  userId: string,
  spaceId: string,
): Promise<Space> {
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    await lockSpace(transaction, spaceId);
    assertOwner(await getSpace(database, userId, spaceId), userId);
    await replaceInviteCode(database, spaceId);
    await emitToMembers(transaction, spaceId, 'space:update', { spaceId });
    return getSpace(database, userId, spaceId);
  });
}

/** `userId` leaves the space if `memberId` is their own id, and must otherwise be its owner. */
export function removeMember(
  context: ServiceContext,
  userId: string,
  { spaceId, memberId }: { spaceId: string; memberId: string },
): Promise<void> {
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    // Any member can be the other party of an assignment that changes here.
    await lockUsers(transaction, (await getSpace(database, userId, spaceId)).memberIds);
    await lockSpace(transaction, spaceId);
    const space = await getSpace(database, userId, spaceId);
    if (memberId !== userId) {
      assertOwner(space, userId);
      assertMember(space, memberId);
      await replaceInviteCode(database, spaceId);
    }
    await detachAssignments(transaction, spaceId, memberId);
    await setTaskOrigin(transaction, memberId, eq(tasks.spaceId, spaceId), { spaceId: null });
    await discardPushesToMember(database, spaceId, memberId);
    await deleteMembership(transaction, spaceId, memberId);
  });
}
