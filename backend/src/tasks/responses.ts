/** The results that REST and MCP share. */
import { getEscalationStep, taskResponseSchema, type Task, type TaskResponse } from '@duebell/core';
import { z } from 'zod';

const taskWarningSchema = z.object({
  code: z.enum(['no_due_time', 'unsupported_phrase', 'ambiguous_time', 'past_due', 'quiet_hours']),
  message: z.string(),
});
export type TaskWarning = z.infer<typeof taskWarningSchema>;

/** A caller without the read scope receives only `id` if the task already existed. */
export const createdTaskSchema = taskResponseSchema
  .partial()
  .required({ id: true })
  .extend({
    warnings: z
      .array(taskWarningSchema)
      .optional()
      .describe('Present if the new task may not alert when the caller intended.'),
  });
export type CreatedTask = z.infer<typeof createdTaskSchema>;

/** A caller without the read scope receives only `id` and `status`. */
export const completedTaskSchema = taskResponseSchema
  .partial()
  .required({ id: true, status: true });
export type CompletedTask = z.infer<typeof completedTaskSchema>;

export function toTaskResponse(task: Task, now: Date): TaskResponse {
  return {
    id: task.id,
    seriesId: task.seriesId,
    ownerId: task.ownerId,
    creatorId: task.creatorId,
    spaceId: task.spaceId,
    title: task.title,
    notes: task.notes,
    dueAt: task.dueAt,
    localDueTime: task.localDueTime,
    tzMode: task.tzMode,
    tz: task.tz,
    rrule: task.rrule,
    level: task.level,
    headsUpMin: task.headsUpMin,
    nudgeMin: task.nudgeMin,
    status: task.status,
    snoozeUntil: task.snoozeUntil,
    escalationStep: getEscalationStep(task, now),
    completedAt: task.completedAt,
    missedAt: task.missedAt,
    dismissedAt: task.dismissedAt,
    createdVia: task.createdVia,
    updatedAt: task.updatedAt,
  };
}
