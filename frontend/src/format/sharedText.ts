import {
  DAY_MS,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  type Space,
  type SpaceEvent,
} from '@duebell/core';

import type { ClockReading } from '../redux/slices/clockSlice';
import { formatDuration, formatLocalDate } from './dateTimeText';
import { formatShortDayAndTime } from './shortTimeText';

export const UNNAMED_MEMBER_TEXT = 'Someone';
const MAX_NAME_LENGTH = 24;
const INVITE_CODE_GROUP_LENGTH = 4;
const MAX_LISTED_NAME_COUNT = 3;
/** Beyond this age a weekday name alone is ambiguous. */
const MAX_WEEKDAY_AGE_MS = 6 * DAY_MS;

const VERB_BY_EVENT_TYPE: Record<Exclude<SpaceEvent['type'], 'assigned'>, string> = {
  accepted: 'accepted',
  declined: 'declined',
  done: 'finished',
  missed: 'missed',
};

/** Truncates a long name, so that the rest of its sentence stays visible. */
export function formatMemberName(displayName: string | null): string {
  const name = displayName ?? UNNAMED_MEMBER_TEXT;
  const codePoints = Array.from(name);
  return codePoints.length > MAX_NAME_LENGTH
    ? `${codePoints.slice(0, MAX_NAME_LENGTH).join('').trimEnd()}…`
    : name;
}

/** Returns "You, Alex and Noor" or "You, Alex and 4 others". */
export function formatMemberList({ members }: Space, userId: string | null): string {
  const otherMembers = members.filter(member => member.id !== userId);
  if (otherMembers.length === 0) {
    return 'Only you so far';
  }
  const names = ['You', ...otherMembers.map(member => formatMemberName(member.displayName))];
  return names.length <= MAX_LISTED_NAME_COUNT
    ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`
    : `${names.slice(0, 2).join(', ')} and ${names.length - 2} others`;
}

/** Returns what happens if `userId` leaves `space`. */
export function formatLeaveWarning({ members, ownerId }: Space, userId: string): string {
  const oldestOtherMember = members.find(member => member.id !== userId);
  if (oldestOtherMember === undefined) {
    return "You're the only one here, so the space will be deleted.";
  }
  const warning =
    'Unanswered requests to and from you are cancelled. Tasks you accepted stay yours.';
  return ownerId === userId
    ? `${warning} ${formatMemberName(oldestOtherMember.displayName)} becomes the owner.`
    : warning;
}

/** Returns "ABCD-EFGH". */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, INVITE_CODE_GROUP_LENGTH)}-${inviteCode.slice(INVITE_CODE_GROUP_LENGTH)}`;
}

/** Returns "today 17:00", "Fri 09:00" or "no due time". */
export function formatDueText(dueAt: string | null, clock: ClockReading): string {
  return dueAt === null ? 'no due time' : formatShortDayAndTime(dueAt, clock);
}

/** Returns who did what, as `userId` reads it: "Alex finished “Bins”". */
export function formatEventText(event: SpaceEvent, userId: string | null): string {
  const actorName = event.actorId === userId ? 'You' : formatMemberName(event.actorName);
  if (event.type !== 'assigned') {
    return `${actorName} ${VERB_BY_EVENT_TYPE[event.type]} “${event.title}”`;
  }
  const assigneeName = event.assigneeId === userId ? 'you' : formatMemberName(event.assigneeName);
  return `${actorName} asked ${assigneeName}: “${event.title}”`;
}

/** Returns "Now", "5 min", "3 h", "Tue" or "12 Jan". */
export function formatEventAge(timestamp: string, { nowMs, timezone }: ClockReading): string {
  const ageMs = nowMs - Date.parse(timestamp);
  if (ageMs < MINUTE_MS) {
    return 'Now';
  }
  if (ageMs < DAY_MS) {
    return formatDuration(ageMs < HOUR_MS ? ageMs : ageMs - (ageMs % HOUR_MS));
  }
  const date = getLocalDate(Date.parse(timestamp), timezone);
  return formatLocalDate(date, ageMs < MAX_WEEKDAY_AGE_MS ? 'ddd' : 'D MMM');
}
