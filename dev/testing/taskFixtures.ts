import { randomUUID } from 'node:crypto';

import {
  createOwnOrigin,
  resolveLocalDateTime,
  type TaskSchedule,
  type Task,
  type TaskDraft,
  type TaskMutation,
} from '@duebell/core';

/** Thursday, 10:15 in `TEST_TIMEZONE`. */
export const TEST_NOW = '2027-01-07T09:15:00.000Z';
export const TEST_TIMEZONE = 'Europe/Berlin';

/** Returns the timestamp of `localDateTime` ("YYYY-MM-DDTHH:mm") in `timezone`. */
export function resolveLocal(localDateTime: string, timezone = TEST_TIMEZONE): string {
  return resolveLocalDateTime(localDateTime.slice(0, 10), localDateTime.slice(11), timezone);
}

/** Returns a floating one-off schedule that is due at `localDateTime` ("YYYY-MM-DDTHH:mm"). */
export function buildSchedule(
  localDateTime: string,
  overrides: Partial<TaskSchedule> = {},
): TaskSchedule {
  const tz = overrides.tz ?? TEST_TIMEZONE;
  return {
    dueAt: resolveLocal(localDateTime, tz),
    localDueTime: localDateTime.slice(11),
    tzMode: 'floating',
    tz,
    rrule: null,
    ...overrides,
  };
}

/** Returns a firm draft that is due at 18:00 on the day of `TEST_NOW`. */
export function buildDraft(overrides: Partial<TaskDraft> = {}): TaskDraft {
  return {
    title: 'Water the plants',
    notes: null,
    level: 'firm',
    headsUpMin: 15,
    nudgeMin: 10,
    ...buildSchedule('2027-01-07T18:00'),
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    seriesId: id,
    occurrenceIndex: 0,
    ...createOwnOrigin(randomUUID(), 'app'),
    ...buildDraft(),
    status: 'open',
    snoozeUntil: null,
    completedAt: null,
    missedAt: null,
    dismissedAt: null,
    deletedAt: null,
    hasUserChanges: true,
    updatedAt: TEST_NOW,
    fieldUpdatedAt: {},
    ...overrides,
  };
}

export function buildCreateMutation(draft: Partial<TaskDraft> = {}): TaskMutation {
  const id = randomUUID();
  return buildMutation('create', { id, seriesId: id }, { draft: buildDraft(draft) });
}

/** `fields` holds the payload of `type`, and may override `updatedAt`. */
export function buildMutation(
  type: TaskMutation['type'],
  task: Pick<Task, 'id' | 'seriesId'>,
  fields: object = {},
): TaskMutation {
  const target = { taskId: task.id, seriesId: task.seriesId };
  return { id: randomUUID(), type, ...target, updatedAt: TEST_NOW, ...fields } as TaskMutation;
}
