import { MAX_OPEN_TASK_COUNT } from '@duebell/core';

import { getErrorCode } from '../services/serviceError';

export type ErrorTexts = Partial<Record<string, string>>;

const COMMON_ERROR_TEXTS: ErrorTexts = {
  offline: "You're offline",
  server_unreachable: "You're offline",
  rate_limited: 'Too many tries. Wait a little and try again.',
  task_limit_reached: `You have ${MAX_OPEN_TASK_COUNT} open reminders, which is the limit. Finish or delete some first.`,
  task_not_found: 'That reminder no longer exists.',
  task_deleted: 'That reminder was deleted.',
  occurrence_removed: 'That reminder no longer repeats on this date.',
  occurrence_superseded: 'A later repeat of this reminder was already changed.',
};

/** Returns what to tell the user about `code`. `featureTexts` adds the codes of one feature. */
export function getErrorCodeText(code: string, featureTexts: ErrorTexts = {}): string {
  return featureTexts[code] ?? COMMON_ERROR_TEXTS[code] ?? "That didn't work. Please try again.";
}

export function getErrorText(error: unknown, featureTexts?: ErrorTexts): string {
  return getErrorCodeText(getErrorCode(error) ?? '', featureTexts);
}
