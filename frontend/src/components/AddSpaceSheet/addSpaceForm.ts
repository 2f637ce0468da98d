import { createSpaceRequestSchema, displayNameSchema, joinSpaceRequestSchema } from '@duebell/core';
import { z } from 'zod';

export const addSpaceFormSchema = z.discriminatedUnion('mode', [
  createSpaceRequestSchema.extend({ mode: z.literal('create'), displayName: displayNameSchema }),
  joinSpaceRequestSchema.extend({ mode: z.literal('join'), displayName: displayNameSchema }),
]);
export type AddSpaceValues = z.infer<typeof addSpaceFormSchema>;
export type AddSpaceMode = AddSpaceValues['mode'];
