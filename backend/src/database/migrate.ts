import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import type { Pool } from 'pg';

import { MIGRATIONS_DIRECTORY } from '../paths';
import { getConnectionDatabase } from './connection';

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('duebell_migrations'))");
    await runWorkerMigrations({ pgPool: pool });
    await migrate(getConnectionDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
