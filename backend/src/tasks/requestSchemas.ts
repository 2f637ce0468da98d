/** The inputs that REST and MCP share. OpenAPI and the tool list publish their descriptions. */
import {
  createTextSchema,
  headsUpMinSchema,
  idSchema,
  levelSchema,
  nudgeMinSchema,
  scheduleSchema,
  taskContentSchema,
  taskStatusSchema,
  timestampSchema,
  timezoneSchema,
  tzModeSchema,
} from '@duebell/core';
import { z } from 'zod';

const MAX_TEXT_LENGTH = 500;
const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;
const FIELDS_PARSED_FROM_TEXT = ['title', 'dueAt', 'localDueTime', 'rrule'] as const;

export const taskReferenceSchema = z.strictObject({
  id: idSchema.describe('The id of one task. Each occurrence of a recurring task has its own.'),
});

/** Refuses every field, and accepts the `{}` that some clients send with each POST. */
export const emptyBodySchema = z.strictObject({}).nullish();

export const taskQuerySchema = z.strictObject({
  status: z
    .array(taskStatusSchema)
    .min(1)
    .max(taskStatusSchema.options.length)
    .optional()
    .describe('Only tasks with these statuses.'),
  dueFrom: timestampSchema.optional().describe('Only tasks due at or after this time.'),
  dueBefore: timestampSchema.optional().describe('Only tasks due before this time.'),
  seriesId: idSchema.optional().describe('Only the occurrences of this recurring task.'),
  text: createTextSchema(1, MAX_TEXT_LENGTH)
    .optional()
    .describe('Only tasks whose title or notes contain this text, ignoring case.'),
  order: z
    .enum(['asc', 'desc'])
    .default('asc')
    .describe('The order by due time. A task without one counts as the latest.'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z.string().optional().describe('The `nextCursor` of the previous page.'),
});
export type TaskQuery = z.infer<typeof taskQuerySchema>;

export const createTaskRequestSchema = z
  .strictObject({
    id: idSchema.describe('Makes a retry safe: one id creates at most one task. Default: random.'),
    text: createTextSchema(1, MAX_TEXT_LENGTH).describe(
      'The task in plain English, in place of title, dueAt and rrule: "call Mum tomorrow at 6pm", "bins out every Tuesday at 20:00".',
    ),
    title: taskContentSchema.shape.title.describe('Required unless text is set. Not parsed.'),
    notes: taskContentSchema.shape.notes,
    dueAt: scheduleSchema.shape.dueAt.describe(
      'ISO 8601 with seconds and an offset. A task without a due time never alerts.',
    ),
    localDueTime: scheduleSchema.shape.localDueTime.describe(
      'The time of dueAt in tz, as HH:mm. Derived when omitted.',
    ),
    tzMode: tzModeSchema.describe(
      "floating keeps the wall-clock time when the owner travels, and fixed keeps the instant. Default: fixed if tz is not the owner's timezone.",
    ),
    tz: timezoneSchema.describe("An IANA timezone. Default: the owner's."),
    rrule: scheduleSchema.shape.rrule.describe(
      'A daily, weekly, monthly or yearly RFC 5545 rule that starts at dueAt, such as FREQ=WEEKLY;BYDAY=TU.',
    ),
    level: levelSchema.describe(
      'gentle nudges 3 times. firm, the default, nudges until done. breakthrough also sounds an alarm through silent mode.',
    ),
    headsUpMin: headsUpMinSchema.describe(
      "Minutes from the heads-up to dueAt, or 0 for no heads-up. Default: the owner's setting.",
    ),
    nudgeMin: nudgeMinSchema.describe(
      "Minutes from dueAt to the first nudge. Default: the owner's setting.",
    ),
  })
  .partial()
  .refine(request => !request.text || FIELDS_PARSED_FROM_TEXT.every(field => !request[field]), {
    path: ['text'],
    error: `cannot be combined with ${FIELDS_PARSED_FROM_TEXT.join(', ')}`,
  })
  .refine(({ text, dueAt, localDueTime, rrule }) => text || dueAt || !(localDueTime || rrule), {
    path: ['dueAt'],
    error: 'is required when rrule or localDueTime is set',
  });
export type CreateTaskRequest = z.infer<typeof createTaskRequestSchema>;
