/**
 * Every key that the app stores. Each task and each mutation has its own, so an edit writes one
 * value. A change to these schemas must still load `snapshots/formatVersion1.json`.
 */
import {
  assignmentSchema,
  eventPageSchema,
  settingsUpdateSchema,
  spaceSchema,
  userSchema,
} from '@duebell/core';
import { z } from 'zod';

import { alertReferenceSchema } from '../alerts/alertReference';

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
export const STORED_PUSH_CURSOR = { key: 'pushCursor', schema: z.int() };
export const STORED_SHARED_CONTENT = {
  key: 'sharedContent',
  schema: z.object({
    spaces: z.array(spaceSchema),
    assignments: z.array(assignmentSchema),
    feed: eventPageSchema,
  }),
};
/** What one replan passes to the next, which may run in another process. */
export const STORED_LAST_PLAN = {
  key: 'lastAlertPlan',
  schema: z.object({
    timezone: z.string(),
    timezoneChange: z.object({ previousTimezone: z.string(), changedAt: z.string() }),
    fallbackAlarms: z.array(alertReferenceSchema.extend({ id: z.string(), title: z.string() })),
  }),
};
