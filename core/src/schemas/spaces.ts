import { z } from 'zod';

import { idSchema, storedTimestampSchema } from './primitives';
import { partialDraftSchema, taskSchema } from './task';
import { createLineSchema } from './text';

export const MAX_SPACE_NAME_LENGTH = 60;
export const MAX_MEMBER_COUNT = 8;
export const MAX_SPACE_COUNT = 50;
export const MAX_PENDING_REQUEST_COUNT = 100;
export const INVITE_CODE_LENGTH = 8;

export const createSpaceRequestSchema = z.object({
  name: createLineSchema(MAX_SPACE_NAME_LENGTH),
});

export const joinSpaceRequestSchema = z.object({
  inviteCode: z
    .string()
    .overwrite(text => text.replace(/[^\p{Letter}\p{Number}]/gu, '').toUpperCase())
    .regex(
      new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
      `must be ${INVITE_CODE_LENGTH} letters or digits`,
    ),
});

const memberSchema = z.object({ id: z.string(), displayName: z.string().nullable() });
export type Member = z.infer<typeof memberSchema>;

export const spaceSchema = z.object({
  id: z.string(),
  name: z.string(),
  ownerId: z.string(),
  /** Oldest member first, as is `members`. */
  memberIds: z.array(z.string()),
  members: z.array(memberSchema),
  inviteCode: z.string(),
  createdAt: storedTimestampSchema,
});
export type Space = z.infer<typeof spaceSchema>;

export const spaceListSchema = z.object({ spaces: z.array(spaceSchema) });

export const createAssignmentRequestSchema = z.object({
  spaceId: idSchema,
  toUserId: idSchema,
  taskDraft: partialDraftSchema,
  /** The assigner's task that the request hands over. */
  sourceTaskId: idSchema.nullish(),
});
export type CreateAssignmentRequest = z.infer<typeof createAssignmentRequestSchema>;

export const assignmentSchema = z.object({
  id: z.string(),
  spaceId: z.string(),
  fromUserId: z.string(),
  toUserId: z.string(),
  taskDraft: taskSchema.pick({
    title: true,
    notes: true,
    dueAt: true,
    localDueTime: true,
    tzMode: true,
    tz: true,
    rrule: true,
    level: true,
    headsUpMin: true,
    nudgeMin: true,
  }),
  state: z.enum(['pending', 'accepted', 'declined', 'cancelled']),
  /** `state`, refined by what became of the task after it was accepted. */
  status: z.enum(['pending', 'accepted', 'done', 'missed', 'declined', 'cancelled']),
  /** The id of the assignee's series. */
  taskId: z.string().nullable(),
  /** The due time of the draft, and after acceptance that of the series' last occurrence. */
  dueAt: storedTimestampSchema.nullable(),
  createdAt: storedTimestampSchema,
  respondedAt: storedTimestampSchema.nullable(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const assignmentListSchema = z.object({ assignments: z.array(assignmentSchema) });

/** An entry of the feed. It is also the payload of a push. */
export const spaceEventSchema = z.object({
  id: z.string(),
  spaceId: z.string(),
  /** Null until the request is accepted. */
  taskId: z.string().nullable(),
  type: z.enum(['assigned', 'accepted', 'declined', 'done', 'missed']),
  title: z.string(),
  actorId: z.string(),
  actorName: z.string().nullable(),
  assigneeId: z.string(),
  assigneeName: z.string().nullable(),
  at: storedTimestampSchema,
});
export type SpaceEvent = z.infer<typeof spaceEventSchema>;

export const eventPageSchema = z.object({
  events: z.array(spaceEventSchema),
  nextCursor: z.string().nullable(),
});
export type EventPage = z.infer<typeof eventPageSchema>;
