import { z } from 'zod';

import { taskSchema } from './task';

/** A task as `/tasks` and `/mcp` return it, without the fields that only sync uses. */
export const taskResponseSchema = taskSchema
  .omit({
    occurrenceIndex: true,
    deletedAt: true,
    hasUserChanges: true,
    fieldUpdatedAt: true,
  })
  .extend({
    dismissedAt: taskSchema.shape.dismissedAt.describe(
      'When the user removed a missed task from their list. Equals missedAt if they skipped it.',
    ),
    escalationStep: z.int().min(0).max(3).describe('0 heads-up, 1 due, 2 nudges, 3 alarm.'),
  });
export type TaskResponse = z.infer<typeof taskResponseSchema>;

export const taskPageSchema = z.object({
  tasks: z.array(taskResponseSchema),
  nextCursor: z.string().nullable().describe('The `cursor` of the next page. Null on the last.'),
});
export type TaskPage = z.infer<typeof taskPageSchema>;
