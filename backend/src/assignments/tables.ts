import type { Assignment } from '@duebell/core';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { isoTimestamp } from '../database/columns';
import { spaces } from '../spaces/tables';

export type Outcome = 'done' | 'missed';

// Literals, unlike parameters, let a prepared statement use the indexes on these expressions.
export const IS_PENDING = sql`(status = 'pending')`;
export const IS_IN_PROGRESS = sql`(status = 'accepted')`;

export const assignments = pgTable(
  'assignments',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    spaceId: uuid('space_id')
      .notNull()
      .references(() => spaces.id, { onDelete: 'cascade' }),
    fromUserId: uuid('from_user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    toUserId: uuid('to_user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    taskDraft: jsonb('task_draft').$type<Assignment['taskDraft']>().notNull(),
    /** The assigner's series that acceptance deletes. */
    sourceSeriesId: uuid('source_series_id'),
    state: text('state').$type<Assignment['state']>().notNull(),
    taskId: uuid('task_id'),
    dueAt: isoTimestamp('due_at'),
    /** The outcome of the series' last occurrence. */
    outcome: text('outcome').$type<Outcome>(),
    /** True once a party has left the space, after which the task reports nothing. */
    isDetached: boolean('is_detached').notNull().default(false),
    status: text('status')
      .$type<Assignment['status']>()
      .notNull()
      .generatedAlwaysAs(
        sql`CASE
          WHEN state <> 'accepted' THEN state
          WHEN outcome IS NOT NULL THEN outcome
          WHEN is_detached THEN 'cancelled'
          ELSE 'accepted'
        END`,
      ),
    createdAt: isoTimestamp('created_at').notNull(),
    respondedAt: isoTimestamp('responded_at'),
    updatedAt: isoTimestamp('updated_at').notNull(),
  },
  table => [
    index('assignments_sent').on(table.fromUserId, IS_PENDING, IS_IN_PROGRESS, table.updatedAt),
    index('assignments_received').on(table.toUserId, IS_PENDING, IS_IN_PROGRESS, table.updatedAt),
    uniqueIndex('assignments_one_pending_per_source')
      .on(table.fromUserId, table.sourceSeriesId)
      .where(IS_PENDING),
    index().on(table.taskId),
    index().on(table.spaceId),
  ],
);

export type AssignmentRow = typeof assignments.$inferSelect;
