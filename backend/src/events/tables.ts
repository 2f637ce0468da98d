import type { SpaceEvent } from '@duebell/core';
import { bigint, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { assignments } from '../assignments/tables';
import { isoTimestamp } from '../database/columns';

export const events = pgTable(
  'events',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Orders the feed. */
    sequenceNumber: bigint('sequence_number', { mode: 'number' }).generatedAlwaysAsIdentity(),
    /**
     * Deleting the space or the actor cascades through this key. Their own columns have none, so
     * that a task write never waits for the lock of a space.
     */
    assignmentId: uuid('assignment_id')
      .notNull()
      .references(() => assignments.id, { onDelete: 'cascade' }),
    spaceId: uuid('space_id').notNull(),
    actorId: uuid('actor_id').notNull(),
    taskId: uuid('task_id'),
    type: text('type').$type<SpaceEvent['type']>().notNull(),
    at: isoTimestamp('at').notNull(),
  },
  table => [
    unique().on(table.assignmentId, table.taskId, table.type),
    index().on(table.spaceId, table.sequenceNumber),
  ],
);
