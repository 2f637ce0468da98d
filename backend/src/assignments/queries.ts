import type { Assignment } from '@duebell/core';
import { and, desc, eq, getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { NotFoundError } from '../errors';
import { spaceMembers } from '../spaces/tables';
import { assignments, IS_IN_PROGRESS, IS_PENDING, type AssignmentRow } from './tables';

const MAX_LISTED_COUNT = 200;

const { sourceSeriesId, outcome, isDetached, updatedAt, ...assignmentColumns } =
  getTableColumns(assignments);

/** The columns that make an `Assignment`. */
export const ASSIGNMENT_COLUMNS = assignmentColumns;

export function hasParty(userId: string): SQL {
  return sql`(${assignments.fromUserId} = ${userId} OR ${assignments.toUserId} = ${userId})`;
}

function isInSpaceOf(userId: string): SQL {
  return sql`${assignments.spaceId} = ANY(ARRAY(
    SELECT ${spaceMembers.spaceId} FROM ${spaceMembers} WHERE ${spaceMembers.userId} = ${userId}
  ))`;
}

function listByParty(database: Database, party: Column, userId: string): Promise<Assignment[]> {
  return database
    .select(ASSIGNMENT_COLUMNS)
    .from(assignments)
    .where(and(eq(party, userId), isInSpaceOf(userId)))
    .orderBy(desc(IS_PENDING), desc(IS_IN_PROGRESS), desc(assignments.updatedAt))
    .limit(MAX_LISTED_COUNT);
}

/**
 * Returns up to `MAX_LISTED_COUNT` assignments that `userId` received, then as many that they
 * sent. Each group lists the pending ones, then those in progress, then the last ones that ended.
 */
export async function listAssignments(database: Database, userId: string): Promise<Assignment[]> {
  return [
    ...(await listByParty(database, assignments.toUserId, userId)),
    ...(await listByParty(database, assignments.fromUserId, userId)),
  ];
}

/** Throws the same error whether `assignmentId` does not exist or `userId` may not see it. */
export async function getAssignmentRow(
  database: Database,
  userId: string,
  assignmentId: string,
): Promise<AssignmentRow> {
  const [assignment] = await database
    .select()
    .from(assignments)
    .where(and(eq(assignments.id, assignmentId), hasParty(userId), isInSpaceOf(userId)));
  if (assignment === undefined) {
    throw new NotFoundError('assignment_not_found', `the user has no assignment ${assignmentId}`);
  }
  return assignment;
}
