import { z } from 'zod';

import { MAX_SYNC_MUTATION_COUNT } from './limits';
import { errorResponseSchema, timestampSchema } from './primitives';
import { spaceEventSchema } from './spaces';
import { taskSchema } from './task';
import { taskMutationSchema } from './taskMutation';
import { settingsChangesSchema, settingsSchema, userSchema } from './user';

/** Changed settings, each with the time of its last change. */
export const settingsUpdateSchema = z.object({
  changes: settingsChangesSchema,
  fieldUpdatedAt: z.partialRecord(settingsSchema.keyof(), timestampSchema),
});
export type SettingsUpdate = z.infer<typeof settingsUpdateSchema>;

export const syncRequestSchema = z.object({
  /** The `cursor` of the previous reply, or 0 for everything. */
  cursor: z.int().min(0),
  mutations: z.array(taskMutationSchema).max(MAX_SYNC_MUTATION_COUNT),
  settings: settingsUpdateSchema.optional(),
  /** The `pushCursor` of the last reply whose pushes were shown. */
  pushCursor: z.int().min(0).optional(),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const mutationResultSchema = z.object({
  mutationId: z.string(),
  rejection: errorResponseSchema.nullable(),
});
export type MutationResult = z.infer<typeof mutationResultSchema>;

const pushPageSchema = z.object({
  /** False until this session has registered with `PUT /account/push-token`. */
  hasPushToken: z.boolean(),
  /** Oldest first. */
  pushes: z.array(spaceEventSchema),
  pushCursor: z.int(),
});
export type PushPage = z.infer<typeof pushPageSchema>;

export const syncResponseSchema = pushPageSchema.extend({
  cursor: z.int(),
  hasMore: z.boolean(),
  /** Applied before `tasks`, because a removed occurrence can be created again. */
  removedTaskIds: z.array(z.string()),
  tasks: z.array(taskSchema),
  user: userSchema,
  results: z.array(mutationResultSchema),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
