import type { Space, SpaceEvent } from '@duebell/core';

const UNNAMED_MEMBER_TEXT = 'Someone';
const INVITE_CODE_GROUP_LENGTH = 4;
const MAX_LISTED_NAME_COUNT = 3;

const VERB_BY_EVENT_TYPE: Record<Exclude<SpaceEvent['type'], 'assigned'>, string> = {
  accepted: 'accepted',
  declined: 'declined',
  done: 'finished',
  missed: 'missed',
};

export function formatMemberName(displayName: string | null): string {
  return displayName ?? UNNAMED_MEMBER_TEXT;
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

/** Returns "ABCD-EFGH". */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, INVITE_CODE_GROUP_LENGTH)}-${inviteCode.slice(INVITE_CODE_GROUP_LENGTH)}`;
}

/** Returns who did what, as `userId` reads it: "Alex finished" or "You asked Noor to do". */
export function formatEventAction(event: SpaceEvent, userId: string | null): string {
  const actorName = event.actorId === userId ? 'You' : formatMemberName(event.actorName);
  if (event.type !== 'assigned') {
    return `${actorName} ${VERB_BY_EVENT_TYPE[event.type]}`;
  }
  const assigneeName = event.assigneeId === userId ? 'you' : formatMemberName(event.assigneeName);
  return `${actorName} asked ${assigneeName} to do`;
}
