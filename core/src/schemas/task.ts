import { z } from 'zod';

import {
  MAX_HEADS_UP_MIN,
  MAX_NOTES_LENGTH,
  MAX_NUDGE_MIN,
  MAX_TITLE_LENGTH,
  MIN_NUDGE_MIN,
} from './limits';
import {
  localTimeSchema,
  rruleSchema,
  storedTimestampSchema,
  timestampSchema,
  timezoneSchema,
} from './primitives';
import { createLineSchema, createTextSchema } from './text';

export const levelSchema = z.enum(['gentle', 'firm', 'breakthrough']);
export type Level = z.infer<typeof levelSchema>;

export const tzModeSchema = z.enum(['floating', 'fixed']);
export type TzMode = z.infer<typeof tzModeSchema>;

export const taskStatusSchema = z.enum(['open', 'snoozed', 'done', 'missed']);

export const DEFAULT_LEVEL: Level = 'firm';

export const headsUpMinSchema = z.int().min(0).max(MAX_HEADS_UP_MIN);
export const nudgeMinSchema = z.int().min(MIN_NUDGE_MIN).max(MAX_NUDGE_MIN);

const ruleStartCheck = z.refine<{ dueAt?: string | null; rrule?: string | null }>(
  ({ dueAt, rrule }) => !rrule || Boolean(dueAt),
  { path: ['dueAt'], error: 'is required when rrule is set' },
);

/** When a task is due. The fields depend on each other, so they change together. */
export const scheduleSchema = z
  .object({
    dueAt: timestampSchema.nullable(),
    localDueTime: localTimeSchema.nullable(),
    tzMode: tzModeSchema,
    tz: timezoneSchema,
    rrule: rruleSchema.nullable(),
  })
  .check(ruleStartCheck);
export type TaskSchedule = z.infer<typeof scheduleSchema>;

export const taskContentSchema = z.object({
  title: createLineSchema(MAX_TITLE_LENGTH),
  notes: createTextSchema(0, MAX_NOTES_LENGTH).nullable(),
  level: levelSchema,
  headsUpMin: headsUpMinSchema,
  nudgeMin: nudgeMinSchema,
});

/** Every field that a user sets. */
export const taskDraftSchema = scheduleSchema.safeExtend(taskContentSchema.shape);
export type TaskDraft = z.infer<typeof taskDraftSchema>;

/** A draft in which only the title is required. The server fills the other fields. */
export const partialDraftSchema = z
  .object(taskDraftSchema.shape)
  .partial()
  .extend({ title: taskDraftSchema.shape.title })
  .check(ruleStartCheck);

/** The units of last-write-wins. */
const writeKeySchema = z.enum([
  ...taskContentSchema.keyof().options,
  'schedule',
  'status',
  'deletedAt',
]);

/** One occurrence, as the server and the phone store it. A one-off is a series of one. */
export const taskSchema = z.object({
  id: z.string(),
  /** The id of the first occurrence. */
  seriesId: z.string(),
  /** The zero-based position in the series. */
  occurrenceIndex: z.int(),
  ownerId: z.string(),
  creatorId: z.string(),
  spaceId: z.string().nullable(),
  title: z.string(),
  notes: z.string().nullable(),
  dueAt: storedTimestampSchema.nullable(),
  localDueTime: localTimeSchema.nullable(),
  tzMode: tzModeSchema,
  tz: z.string(),
  rrule: z.string().nullable(),
  level: levelSchema,
  headsUpMin: headsUpMinSchema,
  nudgeMin: nudgeMinSchema,
  status: taskStatusSchema,
  /** Stays set after the snooze ends, because nudges restart from it. */
  snoozeUntil: storedTimestampSchema.nullable(),
  completedAt: storedTimestampSchema.nullable(),
  missedAt: storedTimestampSchema.nullable(),
  /** When the user removed a missed occurrence from the list. Equals `missedAt` if skipped. */
  dismissedAt: storedTimestampSchema.nullable(),
  /** Set on every occurrence of a deleted series, which `restore` can bring back. */
  deletedAt: storedTimestampSchema.nullable(),
  createdVia: z.enum(['app', 'agent']),
  /** False until a mutation targets this occurrence. An untouched successor can be rebuilt. */
  hasUserChanges: z.boolean(),
  updatedAt: storedTimestampSchema,
  /** The `updatedAt` of the last write to each field. */
  fieldUpdatedAt: z.partialRecord(writeKeySchema, storedTimestampSchema),
});
export type Task = z.infer<typeof taskSchema>;
