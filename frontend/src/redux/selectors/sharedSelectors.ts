import type { Assignment, Member, Space } from '@duebell/core';
import { createSelector } from '@reduxjs/toolkit';

import type { StoreState } from '../store';
import { selectUserId } from './accountSelectors';

export function selectSpaces(state: StoreState): Space[] {
  return state.shared.spaces;
}

export function selectSpace(state: StoreState, spaceId: string): Space | undefined {
  return selectSpaces(state).find(space => space.id === spaceId);
}

export interface AssigneeGroup {
  space: Space;
  otherMembers: Member[];
}

/** Who the user can ask: in `spaceId`, or without it in every space that has another member. */
export const selectAssigneeGroups = createSelector(
  [selectSpaces, selectUserId, (_state: StoreState, spaceId: string | undefined) => spaceId],
  (spaces, userId, spaceId): AssigneeGroup[] =>
    spaces
      .filter(space => spaceId === undefined || space.id === spaceId)
      .map(space => ({ space, otherMembers: space.members.filter(({ id }) => id !== userId) }))
      .filter(group => group.otherMembers.length > 0),
);

function selectAssignments(state: StoreState): Assignment[] {
  return state.shared.assignments;
}

/** The pending assignments that the user can accept or decline. */
export const selectRequests = createSelector(
  [selectAssignments, selectUserId],
  (assignments, userId) =>
    assignments.filter(({ toUserId, status }) => toUserId === userId && status === 'pending'),
);

export function selectRequestCount(state: StoreState): number {
  return selectRequests(state).length;
}

export const selectSentAssignments = createSelector(
  [selectAssignments, selectUserId],
  (assignments, userId) =>
    assignments.filter(({ fromUserId, status }) => fromUserId === userId && status !== 'cancelled'),
);

const selectNameByMemberId = createSelector(
  [selectSpaces],
  spaces =>
    new Map(spaces.flatMap(space => space.members).map(({ id, displayName }) => [id, displayName])),
);

/** Returns null if `userId` has no display name or shares no space with the user. */
export function selectMemberName(state: StoreState, userId: string): string | null {
  return selectNameByMemberId(state).get(userId) ?? null;
}
