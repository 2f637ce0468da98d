import { DAY_MS, toTimestamp } from '../time';

/** The age beyond which an edit counts as made at that age. It bounds the occurrences to backfill. */
export const MAX_EDIT_AGE_MS = 90 * DAY_MS;

/** True if a write at `updatedAt` replaces the one at `previousUpdatedAt`. A tie goes to the new write. */
export function isLatestWrite(updatedAt: string, previousUpdatedAt?: string | null): boolean {
  return !previousUpdatedAt || updatedAt >= previousUpdatedAt;
}

export function getLatestTimestamp(timestamp: string, otherTimestamp?: string | null): string {
  return otherTimestamp && otherTimestamp > timestamp ? otherTimestamp : timestamp;
}

/** Limits a client's `updatedAt` to the range from `MAX_EDIT_AGE_MS` before `now` to `now`. */
export function clampUpdatedAt(updatedAt: string, now: Date): string {
  const earliestMs = now.getTime() - MAX_EDIT_AGE_MS;
  return toTimestamp(Math.max(earliestMs, Math.min(Date.parse(updatedAt), now.getTime())));
}
