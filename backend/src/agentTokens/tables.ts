import type { AgentScope } from '@duebell/core';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { isoTimestamp } from '../database/columns';

export const agentTokens = pgTable(
  'agent_tokens',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    label: text('label').notNull(),
    hash: text('hash').notNull().unique(),
    scopes: text('scopes').array().$type<AgentScope[]>().notNull(),
    createdAt: isoTimestamp('created_at').notNull(),
    lastUsedAt: isoTimestamp('last_used_at'),
    revokedAt: isoTimestamp('revoked_at'),
  },
  table => [index().on(table.userId)],
);
