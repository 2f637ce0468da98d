import { z } from 'zod';

import { parseRecurrence, RecurrenceError } from '../recurrence/parseRecurrence';
import { findRuntimeTimezone, normalizeTimezone } from '../time/timezoneNames';

const MAX_TIMESTAMP_MS = Date.UTC(2200, 0, 1);

export const idSchema = z.uuid().toLowerCase();

/** An input timestamp with any offset. The output is UTC with milliseconds, which sorts as text. */
export const timestampSchema = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'must be an ISO 8601 timestamp with seconds and an offset, such as 2027-01-07T09:00:00Z',
  })
  .refine(value => Date.parse(value) >= 0 && Date.parse(value) < MAX_TIMESTAMP_MS, {
    abort: true,
    error: 'year must be from 1970 to 2199',
  })
  .overwrite(value => new Date(value).toISOString());

/** A timestamp that Duebell wrote. */
export const storedTimestampSchema = z.iso.datetime();

export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm');

export const timezoneSchema = z
  .string()
  .max(64, { abort: true })
  .refine(value => /^[a-z]/i.test(value) && findRuntimeTimezone(value) !== null, {
    abort: true,
    error: issue => `"${String(issue.input)}" is not an IANA timezone`,
  })
  .overwrite(normalizeTimezone);

export const rruleSchema = z
  .string()
  .max(300, { abort: true })
  .superRefine((value, context) => {
    try {
      parseRecurrence(value);
    } catch (error) {
      if (!(error instanceof RecurrenceError)) {
        throw error;
      }
      context.addIssue({ code: 'custom', message: error.message });
    }
  });

/** The body of every error reply. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
