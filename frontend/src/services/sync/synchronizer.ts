import { MINUTE_MS, SECOND_MS, type SyncRequest } from '@duebell/core';
import type { AxiosInstance } from 'axios';

import {
  selectIsSignedIn,
  selectUnsyncedEditCount,
  selectUserId,
} from '../../redux/selectors/accountSelectors';
import { syncFailed } from '../../redux/slices/connectionSlice';
import { selectIsForeground } from '../../redux/slices/lifecycleSlice';
import { coalesceRuns } from '../concurrency';
import { readPushCursor, registerPushToken, showPushes } from '../push/pushReceiver';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';
import { buildSyncRequest, postSyncRequest } from './syncRequests';
import { applySyncResponse, clearRejectedEdits, discardInvalidEdit } from './syncResponses';

const MAX_RETRY_DELAY_MS = MINUTE_MS;

export interface Synchronizer {
  /**
   * Sends the whole queue, one request at a time, and receives the server's changes. Never rejects:
   * a failure resolves to false and schedules a retry.
   */
  requestSync(): Promise<boolean>;
  /** Syncs unless the device has reached `cursor` by the time the running sync ends. */
  syncToCursor(cursor: number): Promise<void>;
  dismissRejectedEdits(): Promise<void>;
}

/** Exponential backoff from 1 s, with jitter. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, SECOND_MS * 2 ** failureCount);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

export function createSynchronizer(context: ServiceContext, http: AxiosInstance): Synchronizer {
  const { platform, store, withStorageLock } = context;
  let failureCount = 0;
  let cancelRetry: (() => void) | undefined;
  let lastSync = Promise.resolve(true);

  async function exchangeChanges(request: SyncRequest): Promise<void> {
    const userId = selectUserId(store.getState());
    const { cursor } = store.getState().taskQueue;

    /** Drops a reply that arrives after the local data was cleared. */
    function writeIfCurrent(write: () => Promise<void>): Promise<void> {
      return withStorageLock(async () => {
        const state = store.getState();
        if (selectUserId(state) === userId && state.taskQueue.cursor === cursor) {
          await write();
        }
      });
    }

    try {
      const pushCursor = await readPushCursor(context);
      const response = await postSyncRequest(http, { ...request, pushCursor });
      await writeIfCurrent(async () => {
        await applySyncResponse(context, request, response);
        await showPushes(context, response).catch(context.reportError);
      });
      if (!response.hasPushToken) {
        await registerPushToken(http);
      }
    } catch (error) {
      if (error instanceof ServiceError && error.code === 'invalid_request') {
        await writeIfCurrent(() => discardInvalidEdit(context, request, error));
      } else if (error instanceof ServiceError && error.code === 'cursor_unknown') {
        await exchangeChanges({ ...request, cursor: 0 });
      } else {
        throw error;
      }
    }
  }

  async function drainQueue(): Promise<boolean> {
    cancelRetry?.();
    try {
      while (selectIsSignedIn(store.getState())) {
        await exchangeChanges(buildSyncRequest(store.getState()));
        failureCount = 0;
        if (selectUnsyncedEditCount(store.getState()) === 0) {
          return true;
        }
      }
    } catch (error) {
      if (!(error instanceof ServiceError)) {
        context.reportError(error);
      }
      failureCount += 1;
      store.dispatch(syncFailed());
      // Without a network, the reconnect starts the next sync.
      if (store.getState().connection.hasNetwork) {
        cancelRetry = platform.clock.setTimer(retrySync, getRetryDelayMs(failureCount));
      }
    }
    return false;
  }

  const requestDrain = coalesceRuns(drainQueue);

  function requestSync(): Promise<boolean> {
    lastSync = requestDrain();
    return lastSync;
  }

  /** In the background the next headless task retries, which costs less battery. */
  function retrySync(): void {
    if (selectIsForeground(store.getState())) {
      requestSync();
    }
  }

  async function syncToCursor(cursor: number): Promise<void> {
    await lastSync;
    if (store.getState().taskQueue.cursor < cursor) {
      await requestSync();
    }
  }

  return {
    requestSync,
    syncToCursor,
    dismissRejectedEdits: () => withStorageLock(() => clearRejectedEdits(context)),
  };
}
