import { MAX_MEMBER_COUNT, MAX_PENDING_REQUEST_COUNT, MAX_SPACE_COUNT } from '@duebell/core';

import type { ErrorTexts } from './errorTexts';

export const SPACE_ERROR_TEXTS: ErrorTexts = {
  invite_code_unknown: 'No space has that code. Check it, or ask for a new one.',
  space_full: `That space is full. A space can have ${MAX_MEMBER_COUNT} people.`,
  space_limit_reached: `You're in ${MAX_SPACE_COUNT} spaces, which is the limit. Leave one first.`,
  space_not_found: "You're no longer in this space.",
  member_not_found: 'That person is no longer in this space.',
  owner_required: "Only the space's owner can do that.",
  assignment_not_found: 'That request no longer exists.',
  assignment_not_pending: 'That request was already answered or cancelled.',
  request_limit_reached: `They already have ${MAX_PENDING_REQUEST_COUNT} unanswered requests from you, which is the limit.`,
  source_task_not_found: 'That reminder is already done or deleted.',
  source_task_requested: 'You already asked someone to do this. Cancel that request first.',
  due_time_passed: 'Choose a time in the future.',
};
