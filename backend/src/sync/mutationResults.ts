import type { MutationResult } from '@duebell/core';
import { and, eq, sql } from 'drizzle-orm';

import { memoizeByConnection, type Database } from '../database/connection';
import type { Transaction } from '../database/transaction';
import { mutationResults } from './tables';

const prepareResultSelection = memoizeByConnection((database: Database) =>
  database
    .select({ mutationId: mutationResults.mutationId, rejection: mutationResults.rejection })
    .from(mutationResults)
    .where(
      and(
        eq(mutationResults.userId, sql.placeholder('userId')),
        sql`${mutationResults.mutationId} = ANY(${sql.placeholder('mutationIds')})`,
      ),
    )
    .prepare('select_mutation_results'),
);

/** `results` is one JSON parameter, so one prepared statement serves every row count. */
const prepareResultInsertion = memoizeByConnection((database: Database) =>
  database
    .insert(mutationResults)
    .select(
      sql`SELECT ${sql.placeholder('userId')}, "mutationId", rejection, ${sql.placeholder('now')}
        FROM jsonb_to_recordset(${sql.placeholder('results')}) AS ("mutationId" uuid, rejection jsonb)`,
    )
    .onConflictDoNothing()
    .prepare('insert_mutation_results'),
);

export function listMutationResults(
  database: Database,
  userId: string,
  mutationIds: string[],
): Promise<MutationResult[]> {
  return prepareResultSelection(database).execute({ userId, mutationIds });
}

export async function storeMutationResults(
  { database, now }: Transaction,
  userId: string,
  results: MutationResult[],
): Promise<void> {
  await prepareResultInsertion(database).execute({
    userId,
    now: now.toISOString(),
    results: JSON.stringify(results),
  });
}
