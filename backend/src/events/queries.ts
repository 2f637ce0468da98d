import type { EventPage, SpaceEvent } from '@duebell/core';
import { and, desc, eq, inArray, lt, ne, notExists, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { assignments } from '../assignments/tables';
import type { Database } from '../database/connection';
import { spaceMembers } from '../spaces/tables';
import { events } from './tables';

const actors = alias(users, 'actors');
const assignees = alias(users, 'assignees');
const doneEvents = alias(events, 'done_events');

/** Returns the newest event first. Its title is the request's: the assignee's edits are private. */
export function listEvents(database: Database, condition: SQL): Promise<SpaceEvent[]> {
  return database
    .select({
      id: events.id,
      spaceId: events.spaceId,
      taskId: events.taskId,
      type: events.type,
      title: sql<string>`${assignments.taskDraft} ->> 'title'`,
      actorId: events.actorId,
      actorName: actors.displayName,
      assigneeId: assignments.toUserId,
      assigneeName: assignees.displayName,
      at: events.at,
    })
    .from(events)
    .innerJoin(assignments, eq(assignments.id, events.assignmentId))
    .innerJoin(actors, eq(actors.id, events.actorId))
    .innerJoin(assignees, eq(assignees.id, assignments.toUserId))
    .where(condition)
    .orderBy(desc(events.sequenceNumber));
}

/** Excludes the missed event of a task that was done later. */
function isNotSuperseded(database: Database): SQL | undefined {
  const doneEvent = database
    .select({ id: doneEvents.id })
    .from(doneEvents)
    .where(
      and(
        eq(doneEvents.assignmentId, events.assignmentId),
        eq(doneEvents.taskId, events.taskId),
        eq(doneEvents.type, 'done'),
      ),
    );
  return or(ne(events.type, 'missed'), notExists(doneEvent));
}

/** Returns the newest `limit` events before `cursor` in the spaces of `userId`. */
export async function readFeedPage(
  database: Database,
  userId: string,
  { cursor, limit }: { cursor?: number; limit: number },
): Promise<EventPage> {
  // Each space contributes at most one page, so the cost does not grow with its history.
  const newestInSpace = database
    .select({ id: events.id, sequenceNumber: events.sequenceNumber })
    .from(events)
    .where(
      and(
        eq(events.spaceId, spaceMembers.spaceId),
        cursor === undefined ? undefined : lt(events.sequenceNumber, cursor),
        isNotSuperseded(database),
      ),
    )
    .orderBy(desc(events.sequenceNumber))
    .limit(limit + 1)
    .as('newest_in_space');
  const positions = await database
    .select({ id: newestInSpace.id, sequenceNumber: newestInSpace.sequenceNumber })
    .from(spaceMembers)
    .crossJoinLateral(newestInSpace)
    .where(eq(spaceMembers.userId, userId))
    .orderBy(desc(newestInSpace.sequenceNumber))
    .limit(limit + 1);

  const eventIds = positions.slice(0, limit).map(({ id }) => id);
  const lastPosition = positions.length > limit ? positions[limit - 1] : undefined;
  return {
    events: await listEvents(database, inArray(events.id, eventIds)),
    nextCursor: lastPosition ? String(lastPosition.sequenceNumber) : null,
  };
}
