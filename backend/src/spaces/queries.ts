import type { Member, Space } from '@duebell/core';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import type { Database } from '../database/connection';
import { NotFoundError } from '../errors';
import { spaceMembers, spaces } from './tables';

const ownMemberships = alias(spaceMembers, 'own_memberships');

/** Returns the spaces of `userId` that match `condition`, the last one joined first. */
export async function listSpaces(
  database: Database,
  userId: string,
  condition?: SQL,
): Promise<Space[]> {
  const members = database
    .select({
      members: sql`json_agg(
        json_build_object('id', ${users.id}, 'displayName', ${users.displayName})
        ORDER BY ${spaceMembers.sequenceNumber}
      )`,
    })
    .from(spaceMembers)
    .innerJoin(users, eq(users.id, spaceMembers.userId))
    .where(eq(spaceMembers.spaceId, spaces.id));
  const rows = await database
    .select({ ...getTableColumns(spaces), members: sql<Member[]>`${members}` })
    .from(ownMemberships)
    .innerJoin(spaces, eq(spaces.id, ownMemberships.spaceId))
    .where(and(eq(ownMemberships.userId, userId), condition))
    .orderBy(desc(ownMemberships.sequenceNumber));
  return rows.map(row => ({ ...row, memberIds: row.members.map(member => member.id) }));
}

/** Throws the same error whether `spaceId` does not exist or `userId` is not a member. */
export async function getSpace(
  database: Database,
  userId: string,
  spaceId: string,
): Promise<Space> {
  const [space] = await listSpaces(database, userId, eq(spaces.id, spaceId));
  if (space === undefined) {
    throw new NotFoundError('space_not_found', `the user has no space ${spaceId}`);
  }
  return space;
}

/** Returns the oldest member first. */
export async function listMemberIds(database: Database, spaceId: string): Promise<string[]> {
  const members = await database
    .select({ userId: spaceMembers.userId })
    .from(spaceMembers)
    .where(eq(spaceMembers.spaceId, spaceId))
    .orderBy(spaceMembers.sequenceNumber);
  return members.map(member => member.userId);
}
