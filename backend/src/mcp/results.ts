/** What MCP adds to the results of the task service, so that a model converts no timezone. */
import { getLocalDate, getLocalTime, type Task } from '@duebell/core';
import { z } from 'zod';

import type { Agent } from '../agentTokens/authentication';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export const ownerSchema = z.object({
  timezone: z.string(),
  localNow: z.string().describe("The current time in the owner's timezone."),
  lastSyncedAt: z
    .string()
    .nullable()
    .describe(
      "When the owner's phone last synced, or null if it never has. The phone alerts for a new task, or stops for a completed one, only after its next sync.",
    ),
});

export const localDueShape = {
  localDueAt: z.string().nullable().optional().describe("dueAt in the owner's timezone."),
};

/** "Thu 2027-01-07 18:00". */
function formatLocalDateTime(instantMs: number, timezone: string): string {
  const localDate = getLocalDate(instantMs, timezone);
  const weekdayName = WEEKDAY_NAMES[new Date(localDate).getUTCDay()];
  return `${weekdayName} ${localDate} ${getLocalTime(instantMs, timezone)}`;
}

export function describeOwner(
  { timezone, lastSyncedAt }: Agent,
  now: Date,
): z.infer<typeof ownerSchema> {
  return { timezone, localNow: formatLocalDateTime(now.getTime(), timezone), lastSyncedAt };
}

export function addLocalDueAt<Result extends Partial<Pick<Task, 'dueAt'>>>(
  task: Result,
  timezone: string,
): Result & { localDueAt?: string | null } {
  return {
    ...task,
    localDueAt: task.dueAt && formatLocalDateTime(Date.parse(task.dueAt), timezone),
  };
}
