import {
  DEFAULT_LEVEL,
  getDeferredTime,
  MAX_TITLE_LENGTH,
  normalizeSchedule,
  parseQuickAdd,
  pickSchedule,
  taskContentSchema,
  type TaskSchedule,
  type Task,
  type TaskDraft,
} from '@duebell/core';

import type { UserRow } from '../accounts/tables';
import { InvalidRequestError } from '../errors';
import type { CreateTaskRequest } from './requestSchemas';
import type { TaskWarning } from './responses';

/** What either `text` or the separate fields of a request say about the task. */
interface RequestedTask extends Pick<TaskDraft, 'title' | 'level'> {
  schedule: TaskSchedule;
  warnings: TaskWarning[];
}

function readText(text: string, timezone: string, now: Date): RequestedTask {
  const parsed = parseQuickAdd(text, { now, timezone });
  const { title, level, localDueTime, alternativeSchedule } = parsed;
  if (!taskContentSchema.shape.title.safeParse(title).success) {
    throw new InvalidRequestError(
      `text: must contain a title of 1 to ${MAX_TITLE_LENGTH} characters, found ${title.length}`,
    );
  }
  const warnings = parsed.unsupportedPhrases.map((phrase): TaskWarning => ({
    code: 'unsupported_phrase',
    message: `"${phrase}" is unsupported: it stays in the title and schedules nothing`,
  }));
  if (alternativeSchedule !== null) {
    warnings.push({
      code: 'ambiguous_time',
      message: `text has no AM or PM, and was read as ${localDueTime}, not ${alternativeSchedule.localDueTime}`,
    });
  }
  return { title, level, schedule: pickSchedule(parsed), warnings };
}

function readFields(request: CreateTaskRequest, tz: string): RequestedTask {
  const { title, dueAt = null, localDueTime = null, rrule = null } = request;
  if (title === undefined) {
    throw new InvalidRequestError('title: is required unless text is set');
  }
  const schedule: TaskSchedule = { dueAt, localDueTime, tzMode: 'floating', tz, rrule };
  const expectedTime = normalizeSchedule(schedule).localDueTime;
  if (localDueTime !== null && localDueTime !== expectedTime) {
    throw new InvalidRequestError(
      `localDueTime: ${localDueTime} contradicts dueAt, which is ${expectedTime} in ${tz}`,
    );
  }
  return { title, level: DEFAULT_LEVEL, schedule, warnings: [] };
}

/** Fills the fields that `request` omits from the settings of `owner`. */
export function resolveDraft(
  request: CreateTaskRequest,
  owner: UserRow,
  now: Date,
): { draft: TaskDraft; textWarnings: TaskWarning[] } {
  const tz = request.tz ?? owner.timezone;
  const { title, level, schedule, warnings } =
    request.text === undefined ? readFields(request, tz) : readText(request.text, tz, now);
  const draft = {
    ...schedule,
    tzMode: request.tzMode ?? (tz === owner.timezone ? schedule.tzMode : 'fixed'),
    title,
    notes: request.notes || null,
    level: request.level ?? level,
    headsUpMin: request.headsUpMin ?? owner.defaultHeadsUpMin,
    nudgeMin: request.nudgeMin ?? owner.defaultNudgeMin,
  };
  return { draft, textWarnings: warnings };
}

/** Returns why the new `task` has no alert at its due time, or null if it has one. */
export function findDueTimeWarning(
  { dueAt, level }: Task,
  owner: UserRow,
  now: Date,
): TaskWarning | null {
  if (dueAt === null) {
    return { code: 'no_due_time', message: 'the task has no due time, so it never alerts' };
  }
  if (Date.parse(dueAt) < now.getTime()) {
    return { code: 'past_due', message: `dueAt ${dueAt} precedes the time ${now.toISOString()}` };
  }
  if (getDeferredTime(dueAt, level, { settings: owner, timezone: owner.timezone }) !== null) {
    const message = `dueAt is in quiet hours, so the alert is deferred to ${owner.quietEnd}`;
    return { code: 'quiet_hours', message };
  }
  return null;
}
