import { readMigrationFiles } from 'drizzle-orm/migrator';
import Fastify from 'fastify';
import { describe, expect, it, onTestFinished } from 'vitest';

import { dropDatabase } from '../../../dev/databases';
import { createTestDatabase } from '../../../dev/testing/testServer';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { createPool } from './connection';
import { migrateDatabase } from './migrate';

describe('migrateDatabase', () => {
  it('applies each migration once when three servers start together', async () => {
    const databaseUrl = await createTestDatabase();
    const pools = Array.from({ length: 3 }, () => createPool(databaseUrl, 2, Fastify().log));
    onTestFinished(async () => {
      await Promise.all(pools.map(pool => pool.end()));
      await dropDatabase(databaseUrl);
    });

    await Promise.all(pools.map(migrateDatabase));

    const { rowCount } = await pools[0].query('SELECT FROM drizzle.__drizzle_migrations');
    expect(rowCount).toBe(readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length);
  });
});
