import type { Task } from '@duebell/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { isoTimestamp } from '../database/columns';

/** The SQL form of `isActiveTask`. */
export const IS_ACTIVE_TASK = sql`status IN ('open', 'snoozed') AND deleted_at IS NULL`;

/** Orders tasks by due time, with those that have none last. */
export const DUE_SORT_KEY = sql`COALESCE(due_at, 'infinity')`;

export const tasks = pgTable(
  'tasks',
  {
    id: uuid('id').notNull(),
    seriesId: uuid('series_id').notNull(),
    occurrenceIndex: integer('occurrence_index').notNull(),
    ownerId: uuid('owner_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    creatorId: uuid('creator_id').notNull(),
    spaceId: uuid('space_id'),
    title: text('title').notNull(),
    notes: text('notes'),
    dueAt: isoTimestamp('due_at'),
    localDueTime: text('local_due_time'),
    tzMode: text('tz_mode').$type<Task['tzMode']>().notNull(),
    tz: text('tz').notNull(),
    rrule: text('rrule'),
    level: text('level').$type<Task['level']>().notNull(),
    headsUpMin: integer('heads_up_min').notNull(),
    nudgeMin: integer('nudge_min').notNull(),
    status: text('status').$type<Task['status']>().notNull(),
    snoozeUntil: isoTimestamp('snooze_until'),
    completedAt: isoTimestamp('completed_at'),
    missedAt: isoTimestamp('missed_at'),
    dismissedAt: isoTimestamp('dismissed_at'),
    deletedAt: isoTimestamp('deleted_at'),
    createdVia: text('created_via').$type<Task['createdVia']>().notNull(),
    hasUserChanges: boolean('has_user_changes').notNull(),
    updatedAt: isoTimestamp('updated_at').notNull(),
    fieldUpdatedAt: jsonb('field_updated_at').$type<Task['fieldUpdatedAt']>().notNull(),
    /** When the missed job must advance the task. Null unless it is active and has a due time. */
    missedDeadlineAt: isoTimestamp('missed_deadline_at'),
    /** The owner's `syncVersion` at the last write. */
    syncVersion: bigint('sync_version', { mode: 'number' }).notNull(),
  },
  table => [
    // Clients choose ids, so an id is unique per owner and cannot collide with another user's.
    primaryKey({ columns: [table.ownerId, table.id] }),
    uniqueIndex('tasks_one_active_per_series')
      .on(table.ownerId, table.seriesId)
      .where(IS_ACTIVE_TASK),
    index().on(table.ownerId, table.seriesId, table.occurrenceIndex),
    index().on(table.ownerId, table.syncVersion),
    index('tasks_by_due_time').on(table.ownerId, DUE_SORT_KEY, table.id),
    index('tasks_active_by_due_time')
      .on(table.ownerId, DUE_SORT_KEY, table.id)
      .where(IS_ACTIVE_TASK),
    index()
      .on(table.missedDeadlineAt)
      .where(sql`missed_deadline_at IS NOT NULL`),
    index()
      .on(table.deletedAt)
      .where(sql`deleted_at IS NOT NULL`),
    index()
      .on(table.creatorId)
      .where(sql`creator_id <> owner_id`),
  ],
);

/** Tells devices about task rows that no longer exist. */
export const taskTombstones = pgTable(
  'task_tombstones',
  {
    ownerId: uuid('owner_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    syncVersion: bigint('sync_version', { mode: 'number' }).notNull(),
    taskId: uuid('task_id').notNull(),
  },
  table => [primaryKey({ columns: [table.ownerId, table.syncVersion, table.taskId] })],
);
