import {
  assignmentSchema,
  spaceSchema,
  type CreateAssignmentRequest,
  type Space,
} from '@duebell/core';
import type { AxiosInstance } from 'axios';

import { selectUnsyncedEditCount } from '../../redux/selectors/accountSelectors';
import { assignmentSaved, spaceSaved } from '../../redux/slices/sharedSlice';
import type { ServiceContext } from '../serviceContext';
import type { Synchronizer } from '../sync/synchronizer';
import { createSharedContentLoader, type SharedContentLoader } from './sharedContentLoader';

/** An action is never queued: without a connection it rejects at once. */
export interface SpaceClient extends SharedContentLoader {
  createSpace(name: string): Promise<Space>;
  joinSpace(inviteCode: string): Promise<Space>;
  regenerateInviteCode(spaceId: string): Promise<Space>;
  /** Leaves the space if `userId` is the user's own. */
  removeMember(spaceId: string, userId: string): Promise<void>;
  createAssignment(request: CreateAssignmentRequest): Promise<void>;
  /** Rejects with "due_time_passed" if the request needs a new `dueAt`. */
  acceptAssignment(assignmentId: string, dueAt?: string): Promise<void>;
  declineAssignment(assignmentId: string): Promise<void>;
  cancelAssignment(assignmentId: string): Promise<void>;
}

export function createSpaceClient(
  context: ServiceContext,
  http: AxiosInstance,
  synchronizer: Synchronizer,
): SpaceClient {
  const { store } = context;
  const loader = createSharedContentLoader(context, http);

  async function postAction(path: string, body?: object): Promise<unknown> {
    // An action can depend on a display name, timezone or source task that is still in the queue.
    if (selectUnsyncedEditCount(store.getState()) > 0) {
      await synchronizer.requestSync();
    }
    try {
      return (await http.post(path, body)).data;
    } finally {
      // A success adds to the feed, and a refusal usually means that the content is stale.
      loader.refreshContent();
    }
  }

  async function postSpaceAction(path: string, body?: object): Promise<Space> {
    const space = spaceSchema.parse(await postAction(path, body));
    store.dispatch(spaceSaved(space));
    return space;
  }

  async function postAssignmentAction(path: string, body?: object): Promise<void> {
    store.dispatch(assignmentSaved(assignmentSchema.parse(await postAction(path, body))));
  }

  return {
    ...loader,
    createSpace: name => postSpaceAction('/spaces', { name }),
    joinSpace: inviteCode => postSpaceAction('/spaces/join', { inviteCode }),
    regenerateInviteCode: spaceId => postSpaceAction(`/spaces/${spaceId}/invite-code`),
    removeMember: async (spaceId, userId) => {
      await http.delete(`/spaces/${spaceId}/members/${userId}`);
      await loader.refreshContent();
    },
    createAssignment: request => postAssignmentAction('/assignments', request),
    acceptAssignment: async (assignmentId, dueAt) => {
      await postAssignmentAction(`/assignments/${assignmentId}/accept`, { dueAt });
      await synchronizer.requestSync();
    },
    declineAssignment: assignmentId => postAssignmentAction(`/assignments/${assignmentId}/decline`),
    cancelAssignment: assignmentId => postAssignmentAction(`/assignments/${assignmentId}/cancel`),
  };
}
