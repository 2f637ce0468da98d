import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { Client, escapeIdentifier } from 'pg';

/** Relative to the repository root, where npm runs every script. */
const ENV_FILES = ['.env', '.env.example'];

export class DatabaseUnreachableError extends Error {}

/** Returns DATABASE_URL from the environment, `.env` or `.env.example`, in that order. */
export function getDatabaseUrl(): string {
  const fileValues = ENV_FILES.filter(existsSync).map(
    path => (parseEnv(readFileSync(path, 'utf8')) as NodeJS.ProcessEnv).DATABASE_URL,
  );
  const databaseUrl = [process.env.DATABASE_URL, ...fileValues].find(Boolean);
  if (databaseUrl === undefined || !URL.canParse(databaseUrl)) {
    throw new DatabaseUnreachableError('DATABASE_URL must be postgres://user@host:port/database');
  }
  return databaseUrl;
}

/** Returns the address of `databaseName` on the server that DATABASE_URL names. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(getDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runAdminQuery(query: string, values: string[] = []): Promise<number> {
  const client = new Client({
    connectionString: getSiblingDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new DatabaseUnreachableError(
      `cannot connect to the PostgreSQL server in DATABASE_URL (${client.host}:${client.port}): ${error.message || error.code}`,
    );
  });
  try {
    return (await client.query(query, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rowCount = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await runAdminQuery(
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runAdminQuery(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
