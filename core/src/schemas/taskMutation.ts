import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';
import { scheduleSchema, taskContentSchema, taskDraftSchema } from './task';

const taskChangesSchema = taskContentSchema.extend({ schedule: scheduleSchema }).partial();
export type TaskChanges = z.infer<typeof taskChangesSchema>;

const baseMutationSchema = z.object({
  /** The idempotency key. */
  id: idSchema,
  taskId: idSchema,
  seriesId: idSchema,
  /** When the user acted. */
  updatedAt: timestampSchema,
});

export const taskMutationSchema = z.discriminatedUnion('type', [
  baseMutationSchema
    .extend({ type: z.literal('create'), draft: taskDraftSchema })
    .refine(({ taskId, seriesId }) => taskId === seriesId, {
      path: ['seriesId'],
      error: 'must equal taskId in a create mutation',
    }),
  baseMutationSchema.extend({ type: z.literal('update'), changes: taskChangesSchema }),
  // A null `snoozeUntil` cancels the snooze.
  baseMutationSchema.extend({ type: z.literal('snooze'), snoozeUntil: timestampSchema.nullable() }),
  baseMutationSchema.extend({ type: z.literal('complete') }),
  baseMutationSchema.extend({ type: z.literal('skip') }),
  baseMutationSchema.extend({ type: z.literal('reopen') }),
  baseMutationSchema.extend({ type: z.literal('delete') }),
  baseMutationSchema.extend({ type: z.literal('restore') }),
]);
export type TaskMutation = z.infer<typeof taskMutationSchema>;
