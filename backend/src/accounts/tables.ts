import type { IdentityProviderName, Settings, SettingsUpdate } from '@duebell/core';
import { bigint, boolean, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    provider: text('provider').$type<IdentityProviderName>().notNull(),
    subject: text('subject').notNull(),
    /** Used only to revoke the sign-in link when the account is deleted. */
    encryptedRefreshToken: text('encrypted_refresh_token'),
    email: text('email'),
    displayName: text('display_name'),
    timezone: text('timezone').notNull(),
    quietStart: text('quiet_start').notNull(),
    quietEnd: text('quiet_end').notNull(),
    quietDays: integer('quiet_days').array().notNull(),
    breakthroughInQuiet: boolean('breakthrough_in_quiet').notNull(),
    defaultHeadsUpMin: integer('default_heads_up_min').notNull(),
    defaultNudgeMin: integer('default_nudge_min').notNull(),
    theme: text('theme').$type<Settings['theme']>().notNull(),
    fieldUpdatedAt: jsonb('field_updated_at')
      .$type<SettingsUpdate['fieldUpdatedAt']>()
      .notNull()
      .default({}),
    /** The sync cursor: each transaction that changes the user's tasks or settings increments it. */
    syncVersion: bigint('sync_version', { mode: 'number' }).notNull().default(0),
    activeTaskCount: integer('active_task_count').notNull().default(0),
    lastSyncedAt: isoTimestamp('last_synced_at'),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  table => [unique().on(table.provider, table.subject)],
);

export type UserRow = typeof users.$inferSelect;
