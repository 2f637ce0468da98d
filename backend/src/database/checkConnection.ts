import { Client } from 'pg';

import { ConfigError } from '../config';
import { CONNECTION_TIMEOUT_MS } from './connection';

/** Throws `ConfigError` unless the database accepts a connection. The message holds no password. */
export async function checkConnection(databaseUrl: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    const address = `${client.host}:${client.port}`;
    throw new ConfigError(`cannot connect to DATABASE_URL (${address}): ${message || code}`);
  });
  await client.end();
}
