import {
  MAX_REQUEST_BYTE_COUNT,
  MAX_SYNC_MUTATION_COUNT,
  syncResponseSchema,
  type SyncRequest,
  type SyncResponse,
  type TaskMutation,
} from '@duebell/core';
import type { AxiosInstance } from 'axios';

import type { StoreState } from '../../redux/store';

/** A UTF-16 code unit is at most 3 bytes in UTF-8. The remainder is for the other request fields. */
const MAX_BATCH_JSON_LENGTH = MAX_REQUEST_BYTE_COUNT / 4;

function takeBatch(mutations: TaskMutation[]): TaskMutation[] {
  const batch: TaskMutation[] = [];
  let jsonLength = 0;
  for (const mutation of mutations.slice(0, MAX_SYNC_MUTATION_COUNT)) {
    jsonLength += JSON.stringify(mutation).length;
    if (jsonLength > MAX_BATCH_JSON_LENGTH) {
      break;
    }
    batch.push(mutation);
  }
  return batch;
}

export function buildSyncRequest({ taskQueue, account }: StoreState): SyncRequest {
  return {
    cursor: taskQueue.cursor,
    mutations: takeBatch(taskQueue.pendingMutations),
    settings: account.pendingSettings ?? undefined,
  };
}

/** Returns one page with the effect of applying `firstPage` and then `nextPage`. */
function mergePages(firstPage: SyncResponse, nextPage: SyncResponse): SyncResponse {
  const replacedIds = new Set([...nextPage.removedTaskIds, ...nextPage.tasks.map(({ id }) => id)]);
  return {
    ...nextPage,
    results: firstPage.results,
    removedTaskIds: [...firstPage.removedTaskIds, ...nextPage.removedTaskIds],
    tasks: [...firstPage.tasks.filter(({ id }) => !replacedIds.has(id)), ...nextPage.tasks],
  };
}

/** Sends `request` and reads every page of changes, so that the result is a consistent state. */
export async function postSyncRequest(
  http: AxiosInstance,
  request: SyncRequest,
): Promise<SyncResponse> {
  const page = syncResponseSchema.parse((await http.post('/sync', request)).data);
  if (!page.hasMore) {
    return page;
  }
  const nextRequest = { ...request, cursor: page.cursor, mutations: [], settings: undefined };
  return mergePages(page, await postSyncRequest(http, nextRequest));
}
