/** Faults of one test database. None affects another database on the PostgreSQL server. */
import { Client, escapeIdentifier } from 'pg';
import { vi } from 'vitest';

import { getSiblingDatabaseUrl } from '../databases';

const LOCK_WAIT_TIMEOUT_MS = 20_000;

async function connectClient(databaseUrl: string) {
  const client = new Client({ connectionString: databaseUrl });
  // A fault also terminates the test's own connections.
  client.on('error', () => undefined);
  await client.connect();
  return client;
}

/** Runs `query` on a new connection and returns its rows. */
export async function queryDatabase(databaseUrl: string, query: string, values: unknown[] = []) {
  const client = await connectClient(databaseUrl);
  try {
    return (await client.query(query, values)).rows;
  } finally {
    await client.end();
  }
}

/** Holds the lock that `lockQuery` takes until `releaseLock` is called. */
export async function holdLock(databaseUrl: string, lockQuery: string, values: unknown[] = []) {
  const client = await connectClient(databaseUrl);
  await client.query('BEGIN');
  await client.query(lockQuery, values);

  async function findBlockedProcessId() {
    const { rows } = await client.query(
      'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rows[0]?.pid;
  }
  return {
    /** Resolves to the process id of a connection that waits for the lock. */
    waitForBlockedQuery: () => vi.waitUntil(findBlockedProcessId, LOCK_WAIT_TIMEOUT_MS),
    releaseLock: () => client.end(),
  };
}

export function holdUserLock(databaseUrl: string, userId: string) {
  return holdLock(databaseUrl, 'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

/** Resolves once at least `queryCount` queries in the database wait for a lock. */
export function waitForBlockedQueries(databaseUrl: string, queryCount: number) {
  const query =
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  return vi.waitUntil(
    async () => (await queryDatabase(databaseUrl, query)).length >= queryCount,
    LOCK_WAIT_TIMEOUT_MS,
  );
}

/** Terminates every connection to the database, and refuses new ones until `operation` settles. */
export async function runDuringOutage<Result>(
  databaseUrl: string,
  operation: () => Promise<Result>,
) {
  const adminUrl = getSiblingDatabaseUrl('postgres');
  const name = new URL(databaseUrl).pathname.slice(1);
  await queryDatabase(adminUrl, `ALTER DATABASE ${escapeIdentifier(name)} ALLOW_CONNECTIONS false`);
  try {
    await queryDatabase(
      adminUrl,
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
      [name],
    );
    return await operation();
  } finally {
    await queryDatabase(
      adminUrl,
      `ALTER DATABASE ${escapeIdentifier(name)} ALLOW_CONNECTIONS true`,
    );
  }
}
