import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@duebell/core';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { listTablesContaining } from '../../../dev/testing/searchDatabase';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import { RateLimitError } from '../errors';
import { consumeRateLimit, deleteExpiredRateLimits } from './service';

const LIMIT = { name: 'test', requestCount: 1, windowSeconds: 60 };

const { context } = await setUpTestServer();

afterEach(() => vi.useRealTimers());

async function createExhaustedKey() {
  const key = randomUUID();
  await consumeRateLimit(context, LIMIT, key);
  return key;
}

describe('consumeRateLimit', () => {
  it('admits exactly the limit of concurrent requests', async () => {
    const key = randomUUID();
    const limit = { ...LIMIT, requestCount: 5 };

    const results = await Promise.allSettled(
      Array.from({ length: 20 }, () => consumeRateLimit(context, limit, key)),
    );

    expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(5);
  });

  it('reports the seconds until the window ends', async () => {
    vi.setSystemTime(Date.now());
    const key = await createExhaustedKey();

    vi.setSystemTime(Date.now() + 20_000);

    await expect(consumeRateLimit(context, LIMIT, key)).rejects.toMatchObject({
      retryAfterSeconds: 40,
    });
  });

  it('admits a request after the window ends', async () => {
    const key = await createExhaustedKey();

    vi.setSystemTime(Date.now() + MINUTE_MS);

    await expect(consumeRateLimit(context, LIMIT, key)).resolves.toBeUndefined();
  });

  it('counts each limit separately', async () => {
    const key = await createExhaustedKey();

    await expect(
      consumeRateLimit(context, { ...LIMIT, name: 'other' }, key),
    ).resolves.toBeUndefined();
  });

  it('does not report a database error as an exceeded limit', async () => {
    const oversizedKey = 'a'.repeat(300);

    await expect(consumeRateLimit(context, LIMIT, oversizedKey)).rejects.not.toBeInstanceOf(
      RateLimitError,
    );
  });
});

describe('deleteExpiredRateLimits', () => {
  it.each([
    ['deletes an expired counter', 2 * MINUTE_MS, []],
    ['keeps a current counter', 0, ['public.rate_limits']],
  ])('%s', async (_description, ageMs, expectedTables) => {
    vi.setSystemTime(Date.now() - ageMs);
    const key = await createExhaustedKey();

    await deleteExpiredRateLimits(context);

    expect(await listTablesContaining(context.pool, key)).toEqual(expectedTables);
  });
});
