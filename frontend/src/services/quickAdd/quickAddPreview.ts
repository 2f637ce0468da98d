import {
  getInitialSchedule,
  parseQuickAdd,
  pickSchedule,
  type Level,
  type QuickAddField,
  type QuickAddResult,
  type TaskSchedule,
  type Settings,
  type TaskDraft,
  type TzMode,
} from '@duebell/core';

import { changeDue, changeRule, getDueOrDefault } from '../schedules/scheduleEdits';
import { createEmptyDraft } from '../tasks/taskDrafts';

/** The values that the user set in the preview. Each one replaces the parsed value. */
export interface QuickAddOverrides {
  title?: string;
  date?: string;
  time?: string;
  /** Selects the other of AM and PM. */
  usesAlternativeTime?: boolean;
  rrule?: string;
  tzMode?: TzMode;
  level?: Level;
}

/** What the user entered. It holds no resolved time, so "in 5 min" counts from each `now`. */
export interface QuickAddInput {
  text: string;
  ignoredFields: QuickAddField[];
  overrides: QuickAddOverrides;
}

export interface QuickAddContext {
  now: Date;
  timezone: string;
  settings: Settings;
}

export interface QuickAddPreview extends Pick<
  QuickAddResult,
  'parsedFields' | 'unsupportedPhrases'
> {
  /** Not validated. */
  draft: TaskDraft;
  /** "HH:mm" with the other of AM and PM, if the text named neither. */
  alternativeTime: string | null;
}

function overrideSchedule(
  parsed: TaskSchedule,
  overrides: QuickAddOverrides,
  now: Date,
): TaskSchedule {
  const { date, time, rrule, tzMode = parsed.tzMode } = overrides;
  let schedule = { ...pickSchedule(parsed), tzMode };
  if (date !== undefined || time !== undefined) {
    const due = getDueOrDefault(schedule, now);
    schedule = changeDue(schedule, { date: date ?? due.date, time: time ?? due.time }, now);
  }
  if (rrule !== undefined) {
    schedule = changeRule(schedule, rrule, now);
  }
  return getInitialSchedule(schedule, now);
}

export function previewQuickAdd(
  { text, ignoredFields, overrides }: QuickAddInput,
  { now, timezone, settings }: QuickAddContext,
): QuickAddPreview {
  const parsed = parseQuickAdd(text, { now, timezone, ignoredFields });
  const { alternativeSchedule, parsedFields, unsupportedPhrases } = parsed;
  const [schedule, otherSchedule] =
    overrides.usesAlternativeTime && alternativeSchedule
      ? [alternativeSchedule, parsed]
      : [parsed, alternativeSchedule];
  return {
    draft: {
      ...createEmptyDraft(settings, timezone),
      ...overrideSchedule(schedule, overrides, now),
      title: overrides.title ?? parsed.title,
      level: overrides.level ?? parsed.level,
    },
    alternativeTime: overrides.time === undefined ? (otherSchedule?.localDueTime ?? null) : null,
    parsedFields,
    unsupportedPhrases,
  };
}
