import {
  DEFAULT_LEVEL,
  pickSchedule,
  scheduleSchema,
  taskContentSchema,
  type Settings,
  type TaskChanges,
  type TaskDraft,
} from '@duebell/core';

const SCHEDULE_KEYS = scheduleSchema.keyof().options;
const CONTENT_KEYS = taskContentSchema.keyof().options;

/** Returns a draft that has the user's defaults, no title and no due time. */
export function createEmptyDraft(settings: Settings, timezone: string): TaskDraft {
  return {
    title: '',
    notes: null,
    level: DEFAULT_LEVEL,
    headsUpMin: settings.defaultHeadsUpMin,
    nudgeMin: settings.defaultNudgeMin,
    dueAt: null,
    localDueTime: null,
    tzMode: 'floating',
    tz: timezone,
    rrule: null,
  };
}

export function pickDraft(task: TaskDraft): TaskDraft {
  const { title, notes, level, headsUpMin, nudgeMin } = task;
  return { title, notes, level, headsUpMin, nudgeMin, ...pickSchedule(task) };
}

/** Returns the edited fields of `draft`, or null if there are none. The schedule is one unit. */
export function pickChanges(
  draft: TaskDraft,
  isEdited: (key: keyof TaskDraft) => boolean,
): TaskChanges | null {
  const changes: TaskChanges = Object.fromEntries(
    CONTENT_KEYS.filter(isEdited).map(key => [key, draft[key]]),
  );
  if (SCHEDULE_KEYS.some(isEdited)) {
    changes.schedule = pickSchedule(draft);
  }
  return Object.keys(changes).length === 0 ? null : changes;
}
