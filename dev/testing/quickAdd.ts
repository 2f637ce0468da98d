import {
  getLocalDate,
  getLocalTime,
  listOccurrences,
  parseQuickAdd,
  type QuickAddOptions,
  type QuickAddResult,
  type TaskSchedule,
} from '@duebell/core';

/** Parses `text` as typed on Thursday 2027-01-07 at 10:15 in Berlin, unless `options` differ. */
export function parseText(text: string, options: Partial<QuickAddOptions> = {}): QuickAddResult {
  const now = new Date('2027-01-07T10:15:00+01:00');
  return parseQuickAdd(text, { now, timezone: 'Europe/Berlin', ...options });
}

/** Returns up to `occurrenceCount` due times as "YYYY-MM-DDTHH:mm" in `schedule.tz`. */
export function listLocalOccurrences(schedule: TaskSchedule, occurrenceCount: number): string[] {
  return listOccurrences(schedule, occurrenceCount)
    .map(Date.parse)
    .map(dueMs => `${getLocalDate(dueMs, schedule.tz)}T${getLocalTime(dueMs, schedule.tz)}`);
}
