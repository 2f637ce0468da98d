import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column whose JavaScript value is an ISO 8601 UTC string. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: value => new Date(value).toISOString(),
});
