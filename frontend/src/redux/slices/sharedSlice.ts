import type { Assignment, EventPage, Space } from '@duebell/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { localDataCleared } from '../actions';

export interface SharedContent {
  spaces: Space[];
  assignments: Assignment[];
  feed: EventPage;
}

interface SharedState extends SharedContent {
  /** False until the content has come from storage or from the server. */
  isLoaded: boolean;
  hasRefreshFailed: boolean;
}

const initialState: SharedState = {
  spaces: [],
  assignments: [],
  feed: { events: [], nextCursor: null },
  isLoaded: false,
  hasRefreshFailed: false,
};

function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(existing => (existing.id === item.id ? item : existing))
    : [item, ...items];
}

export const sharedSlice = createSlice({
  name: 'shared',
  initialState,
  reducers: {
    sharedContentLoaded: (_state, { payload: content }: PayloadAction<SharedContent>) => ({
      ...content,
      isLoaded: true,
      hasRefreshFailed: false,
    }),
    sharedRefreshFailed(state) {
      state.hasRefreshFailed = true;
    },
    olderEventsLoaded(state, { payload: page }: PayloadAction<EventPage>) {
      state.feed = { events: [...state.feed.events, ...page.events], nextCursor: page.nextCursor };
    },
    spaceSaved(state, { payload: space }: PayloadAction<Space>) {
      state.spaces = upsertById(state.spaces, space);
    },
    assignmentSaved(state, { payload: assignment }: PayloadAction<Assignment>) {
      state.assignments = upsertById(state.assignments, assignment);
    },
  },
  extraReducers: builder => {
    builder.addCase(localDataCleared, () => initialState);
  },
});

export const {
  sharedContentLoaded,
  sharedRefreshFailed,
  olderEventsLoaded,
  spaceSaved,
  assignmentSaved,
} = sharedSlice.actions;
