import type { MutationResult } from '@duebell/core';
import { index, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { isoTimestamp } from '../database/columns';

/** The result of each mutation that `/sync` processed, so that a replay changes nothing. */
export const mutationResults = pgTable(
  'mutation_results',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    mutationId: uuid('mutation_id').notNull(),
    rejection: jsonb('rejection').$type<MutationResult['rejection']>(),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.mutationId] }), index().on(table.createdAt)],
);
