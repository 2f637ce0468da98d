import { vi } from 'vitest';

import { createSharedSpace, type MemberClient } from './spaceFixtures';
import { buildMutation } from './taskFixtures';
import type { TestServer } from './testServer';

const RETRY_TIMEOUT_MS = 30_000;

type Server = Pick<TestServer, 'url' | 'clock'>;
type Pair = Awaited<ReturnType<typeof createPair>>;

async function createPair(server: Server) {
  const pair = await createSharedSpace(server);
  await pair.assigner.put('/account/push-token', { token: pair.assigner.id });
  return pair;
}

/** Repeats the request after a connection failure or a 5xx reply, as the app's sync does. */
function postWithRetries(client: MemberClient, path: string, body?: object) {
  return vi.waitFor(async () => {
    const response = await client.post(path, body);
    if (response.statusCode >= 500) {
      throw new Error(`POST ${path} returned ${response.statusCode}`);
    }
    return response.body;
  }, RETRY_TIMEOUT_MS);
}

/** Starts `pairCount` pairs of users who assign, accept and complete tasks without a pause. */
export async function startAssignmentLoad(server: Server, pairCount: number) {
  /** The tasks whose completion the server acknowledged. */
  const completedTaskIds: string[] = [];
  let isRunning = true;

  async function completeAssignments({ assigner, assignee, buildRequest }: Pair) {
    const request = buildRequest({ dueAt: null, localDueTime: null });
    let cursor = 0;
    while (isRunning) {
      const { id } = await postWithRetries(assigner, '/assignments', request);
      const { taskId, code } = await postWithRetries(assignee, `/assignments/${id}/accept`);
      if (code === 'assignment_not_pending') {
        // The first attempt committed, but its reply was lost.
        continue;
      }
      const updatedAt = server.clock.getNow().toISOString();
      const mutations = [
        buildMutation('complete', { id: taskId, seriesId: taskId }, { updatedAt }),
      ];
      ({ cursor } = await postWithRetries(assignee, '/sync', { cursor, mutations }));
      completedTaskIds.push(taskId);
    }
  }

  const pairs = await Promise.all(Array.from({ length: pairCount }, () => createPair(server)));
  const completion = Promise.all(pairs.map(completeAssignments));
  return {
    completedTaskIds,
    async waitForCompletions(completionCount: number) {
      const expectedCount = completedTaskIds.length + completionCount;
      await vi.waitUntil(() => completedTaskIds.length >= expectedCount, RETRY_TIMEOUT_MS);
    },
    stopLoad() {
      isRunning = false;
      return completion;
    },
  };
}
