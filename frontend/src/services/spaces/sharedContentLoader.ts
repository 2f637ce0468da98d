import {
  assignmentListSchema,
  eventPageSchema,
  spaceListSchema,
  type EventPage,
} from '@duebell/core';
import type { AxiosInstance } from 'axios';

import { selectIsSignedIn, selectUserId } from '../../redux/selectors/accountSelectors';
import { selectRequests, selectSentAssignments } from '../../redux/selectors/sharedSelectors';
import {
  olderEventsLoaded,
  sharedContentLoaded,
  sharedRefreshFailed,
  type SharedContent,
} from '../../redux/slices/sharedSlice';
import type { StoreState } from '../../redux/store';
import { coalesceRuns } from '../concurrency';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';
import { STORED_SHARED_CONTENT } from '../storage/storageFormat';
import { readStoredValue, writeStoredValue } from '../storage/storedValues';

/** Keeps the stored value far below the 2 MB that Android allows. */
const MAX_STORED_ITEM_COUNT = 50;

export interface SharedContentLoader {
  /** Fills the store with the content of the last refresh, for use offline. */
  loadStoredContent(): Promise<void>;
  /** Refetches everything. Never rejects: a failure keeps the last content. */
  refreshContent(): Promise<void>;
  loadOlderEvents(): Promise<void>;
}

function selectContentToStore(state: StoreState): SharedContent {
  const assignments = [selectRequests(state), selectSentAssignments(state)].flatMap(list =>
    list.slice(0, MAX_STORED_ITEM_COUNT),
  );
  return { spaces: state.shared.spaces, assignments, feed: state.shared.feed };
}

export function createSharedContentLoader(
  { platform, store, withStorageLock, reportError }: ServiceContext,
  http: AxiosInstance,
): SharedContentLoader {
  async function fetchEventPage(cursor?: string): Promise<EventPage> {
    return eventPageSchema.parse((await http.get('/events', { params: { cursor } })).data);
  }

  async function fetchContent(): Promise<SharedContent> {
    const [spacesResponse, assignmentsResponse, feed] = await Promise.all([
      http.get('/spaces'),
      http.get('/assignments'),
      fetchEventPage(),
    ]);
    return {
      ...spaceListSchema.parse(spacesResponse.data),
      ...assignmentListSchema.parse(assignmentsResponse.data),
      feed,
    };
  }

  async function refreshContent(): Promise<void> {
    if (!selectIsSignedIn(store.getState())) {
      return;
    }
    const userId = selectUserId(store.getState());
    try {
      const content = await fetchContent();
      await withStorageLock(async () => {
        // The reply can arrive after a sign-out.
        if (selectUserId(store.getState()) === userId) {
          store.dispatch(sharedContentLoaded(content));
          const storedContent = selectContentToStore(store.getState());
          await writeStoredValue(platform.storage, STORED_SHARED_CONTENT, storedContent);
        }
      });
    } catch (error) {
      if (!(error instanceof ServiceError)) {
        reportError(error);
      }
      store.dispatch(sharedRefreshFailed());
    }
  }

  function loadStoredContent(): Promise<void> {
    return withStorageLock(async () => {
      const content = await readStoredValue(platform.storage, STORED_SHARED_CONTENT);
      if (content !== undefined && !store.getState().shared.isLoaded) {
        store.dispatch(sharedContentLoaded(content));
      }
    });
  }

  async function loadOlderEvents(): Promise<void> {
    const { nextCursor } = store.getState().shared.feed;
    if (nextCursor === null) {
      return;
    }
    const page = await fetchEventPage(nextCursor);
    // A refresh in the meantime restarts the feed from its first page.
    if (store.getState().shared.feed.nextCursor === nextCursor) {
      store.dispatch(olderEventsLoaded(page));
    }
  }

  return { loadStoredContent, refreshContent: coalesceRuns(refreshContent), loadOlderEvents };
}
