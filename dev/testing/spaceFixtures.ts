import type { Assignment, SpaceEvent, Task, TaskDraft, TaskMutation } from '@duebell/core';

import { createUserClient } from './httpClient';
import { buildCreateMutation, buildDraft, buildMutation } from './taskFixtures';
import type { TestServer } from './testServer';

type Server = Pick<TestServer, 'url' | 'clock'>;
export type MemberClient = Awaited<ReturnType<typeof createMemberClient>>;

/** `createUserClient` with the calls that tests of shared spaces repeat. */
export async function createMemberClient(server: Server, fields: object = {}) {
  const client = await createUserClient(server, fields);

  /** For set-up steps, which must succeed. */
  async function postOrThrow(path: string, requestBody?: object) {
    const { statusCode, body } = await client.post(path, requestBody);
    if (statusCode >= 400) {
      throw new Error(`POST ${path} returned ${statusCode}: ${body.message}`);
    }
    return body;
  }

  return {
    ...client,
    id: client.user.id as string,
    /** Signs a `TestDevice` in to this account. */
    subject: client.credential.identityToken.replace('test:', ''),
    postOrThrow,
    listSpaces: async () => (await client.get('/spaces')).body.spaces,
    listAssignments: async (): Promise<Assignment[]> =>
      (await client.get('/assignments')).body.assignments,
    listEvents: async (): Promise<SpaceEvent[]> => (await client.get('/events')).body.events,
    listTasks: async (): Promise<Task[]> => (await client.syncMutations()).tasks,
    leaveSpace: (space: { id: string }) =>
      client.delete(`/spaces/${space.id}/members/${client.user.id}`),
    deleteAccount: () => client.delete('/account', client.credential),
    createTask: async (draft: Partial<TaskDraft> = {}) => {
      const mutation = buildCreateMutation(draft);
      await client.syncMutations([mutation]);
      return { id: mutation.taskId, seriesId: mutation.seriesId };
    },
    /** Syncs one mutation that is made at the server's current time. */
    mutateTask: (type: TaskMutation['type'], task: Pick<Task, 'id' | 'seriesId'>, fields = {}) =>
      client.syncMutations([
        buildMutation(type, task, { updatedAt: server.clock.getNow().toISOString(), ...fields }),
      ]),
  };
}

export async function addMember(
  server: Server,
  space: { inviteCode: string },
  fields: object = {},
) {
  const member = await createMemberClient(server, fields);
  await member.postOrThrow('/spaces/join', { inviteCode: space.inviteCode });
  return member;
}

/** Creates "Flat 4" with its owner Alex as the assigner and Noor as the assignee. */
export async function createSharedSpace(server: Server, assigneeFields: object = {}) {
  const assigner = await createMemberClient(server, { displayName: 'Alex' });
  const space = await assigner.postOrThrow('/spaces', { name: 'Flat 4' });
  const assignee = await addMember(server, space, { displayName: 'Noor', ...assigneeFields });

  function buildRequest(draft: Partial<TaskDraft> = {}, fields: object = {}) {
    const taskDraft = buildDraft({ title: 'Pay rent', ...draft });
    return { spaceId: space.id, toUserId: assignee.id, taskDraft, ...fields };
  }

  return { space, assigner, assignee, buildRequest };
}

export async function createPendingRequest(server: Server, draft: Partial<TaskDraft> = {}) {
  const shared = await createSharedSpace(server);
  const assignment = await shared.assigner.postOrThrow('/assignments', shared.buildRequest(draft));
  return { ...shared, assignment };
}

export async function createAcceptedAssignment(server: Server, draft: Partial<TaskDraft> = {}) {
  const request = await createPendingRequest(server, draft);
  const assignment = await request.assignee.postOrThrow(
    `/assignments/${request.assignment.id}/accept`,
  );
  return { ...request, assignment, task: { id: assignment.taskId, seriesId: assignment.taskId } };
}

/** Returns the type of each event or push. */
export function listTypes(events: SpaceEvent[]) {
  return events.map(event => event.type);
}
