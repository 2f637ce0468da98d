import type { IdentityProviderName } from '@duebell/core';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { isoTimestamp } from '../database/columns';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text('token_hash').notNull().unique(),
    lastUsedAt: isoTimestamp('last_used_at').notNull(),
  },
  table => [index().on(table.userId)],
);

/** The sign-in links of deleted accounts that the provider has not yet revoked. */
export const pendingRevocations = pgTable('pending_revocations', {
  id: uuid('id').primaryKey().defaultRandom(),
  provider: text('provider').$type<IdentityProviderName>().notNull(),
  /** Lets a new sign-in by the same subject cancel the revocation. */
  subjectHash: text('subject_hash').notNull().unique(),
  encryptedRefreshToken: text('encrypted_refresh_token').notNull(),
  nextAttemptAt: isoTimestamp('next_attempt_at').notNull(),
});

export type PendingRevocation = typeof pendingRevocations.$inferSelect;
