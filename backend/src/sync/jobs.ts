import { MAX_EDIT_AGE_MS, toTimestamp } from '@duebell/core';
import { lt } from 'drizzle-orm';

import type { ServiceContext } from '../context';
import { mutationResults } from './tables';

export async function deleteOldMutationResults({ database, clock }: ServiceContext): Promise<void> {
  const cutoff = toTimestamp(clock.getNow().getTime() - MAX_EDIT_AGE_MS);
  await database.delete(mutationResults).where(lt(mutationResults.createdAt, cutoff));
}
