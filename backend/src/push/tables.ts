import type { SpaceEvent } from '@duebell/core';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { sessions } from '../auth/tables';
import { isoTimestamp } from '../database/columns';
import { events } from '../events/tables';

/** The pushes that the gateway has not accepted yet. */
export const pendingPushes = pgTable(
  'pending_pushes',
  {
    eventId: uuid('event_id')
      .primaryKey()
      .references(() => events.id, { onDelete: 'cascade' }),
    userId: uuid('user_id').notNull(),
    sequenceNumber: bigint('sequence_number', { mode: 'number' }).generatedAlwaysAsIdentity(),
    attemptCount: integer('attempt_count').notNull().default(0),
    nextAttemptAt: isoTimestamp('next_attempt_at').notNull(),
  },
  table => [index().on(table.nextAttemptAt, table.sequenceNumber)],
);

/** The devices that are registered with the outbox gateway. Signing out unregisters one. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    sessionId: uuid('session_id')
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: uuid('user_id').notNull(),
    value: text('value').notNull(),
  },
  table => [index().on(table.userId)],
);

export const pushOutbox = pgTable(
  'push_outbox',
  {
    eventId: uuid('event_id')
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    sessionId: uuid('session_id')
      .notNull()
      .references(() => pushTokens.sessionId, { onDelete: 'cascade' }),
    /** The recipient's `syncVersion` when the push was stored. */
    syncVersion: bigint('sync_version', { mode: 'number' }).notNull(),
    payload: jsonb('payload').$type<SpaceEvent>().notNull(),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  table => [
    primaryKey({ columns: [table.eventId, table.sessionId] }),
    index().on(table.sessionId, table.syncVersion),
    index().on(table.createdAt),
  ],
);
