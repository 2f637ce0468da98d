import { SECOND_MS } from '@duebell/core';
import { getTableName, lt, sql } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { ServiceContext } from '../context';
import { RateLimitError } from '../errors';
import { rateLimits } from './tables';

export interface RateLimit {
  name: string;
  requestCount: number;
  windowSeconds: number;
}

/** Counts one request by `key` across all processes. Throws `RateLimitError` above `limit`. */
export async function consumeRateLimit(
  { pool }: ServiceContext,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.requestCount,
    duration: limit.windowSeconds,
  });
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    throw new RateLimitError(
      `the ${limit.name} limit of ${limit.requestCount} requests per ${limit.windowSeconds} s is exceeded`,
      Math.max(1, Math.ceil(rejection.msBeforeNext / SECOND_MS)),
    );
  }
}

/** The limiter reads the system time, so expiry is compared with the database's and not `clock`. */
export async function deleteExpiredRateLimits({ database }: ServiceContext): Promise<void> {
  await database
    .delete(rateLimits)
    .where(lt(rateLimits.expire, sql`extract(epoch FROM now()) * 1000`));
}
