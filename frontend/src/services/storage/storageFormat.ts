/** The stored format. Each task and each mutation has its own key, so an edit writes one value. */
import { settingsUpdateSchema, userSchema } from '@duebell/core';
import { z } from 'zod';

export const FORMAT_VERSION = 1;

export const TASK_KEY_PREFIX = 'task/';
export const MUTATION_KEY_PREFIX = 'mutation/';

export const STORED_FORMAT_VERSION = { key: 'formatVersion', schema: z.int() };
export const STORED_USER = { key: 'user', schema: userSchema };
export const STORED_SESSION_EXPIRY = { key: 'isSessionExpired', schema: z.boolean() };
export const STORED_CURSOR = { key: 'cursor', schema: z.int() };
export const STORED_PENDING_SETTINGS = {
  key: 'pendingSettings',
  schema: settingsUpdateSchema.nullable(),
};
export const STORED_REPORTED_TIMEZONE = { key: 'reportedTimezone', schema: z.string() };
/** Orders the queue. Timestamps cannot, because the device clock can move backwards. */
export const STORED_LAST_SEQUENCE_NUMBER = { key: 'lastSequenceNumber', schema: z.int() };
export const STORED_REJECTED_EDITS = {
  key: 'rejectedEdits',
  schema: z.array(z.object({ id: z.string(), code: z.string(), taskTitle: z.string().nullable() })),
};
