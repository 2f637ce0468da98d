import { describe, expect, it, onTestFinished } from 'vitest';

import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import { connectSocket } from '../../../dev/testing/socketClient';
import {
  addMember,
  createAcceptedAssignment,
  createMemberClient,
  createPendingRequest,
  createSharedSpace,
  type MemberClient,
} from '../../../dev/testing/spaceFixtures';
import { sendPendingPushes } from '../push/jobs';

const server = await setUpTestServer();

type SharedSpace = Awaited<ReturnType<typeof createSharedSpace>>;

const CALLER_FACTORIES = {
  nonMember: () => createMemberClient(server),
  otherMember: ({ space }: SharedSpace) => addMember(server, space),
  removedMember: async ({ space, assigner: owner }: SharedSpace) => {
    const member = await addMember(server, space);
    await owner.delete(`/spaces/${space.id}/members/${member.id}`);
    return member;
  },
};

/** A caller outside the space always gets 404. */
const WRITE_ROUTES = [
  { route: 'POST /spaces/:space/invite-code', memberStatusCode: 403 },
  { route: 'DELETE /spaces/:space/members/:assignee', memberStatusCode: 403 },
  { route: 'POST /assignments/:assignment/accept', memberStatusCode: 404 },
  { route: 'POST /assignments/:assignment/decline', memberStatusCode: 404 },
  { route: 'POST /assignments/:assignment/cancel', memberStatusCode: 404 },
  { route: 'POST /tasks/:task/complete', memberStatusCode: 404 },
];

/** Creates a space with a pending request and an accepted task, and the caller. */
async function createScenario(callerName: keyof typeof CALLER_FACTORIES) {
  const request = await createPendingRequest(server);
  const { id } = await request.assigner.postOrThrow('/assignments', request.buildRequest());
  const { taskId } = await request.assignee.postOrThrow(`/assignments/${id}/accept`);
  return { ...request, task: { id: taskId }, caller: await CALLER_FACTORIES[callerName](request) };
}

async function readSharedData(client: MemberClient) {
  return {
    spaces: await client.listSpaces(),
    assignments: await client.listAssignments(),
    events: await client.listEvents(),
    tasks: await client.listTasks(),
  };
}

/** Connects a socket for `client`, and returns a function that lists its distinct event names. */
async function recordEventNames(client: MemberClient) {
  const { socket, events } = await connectSocket(server, client.sessionToken);
  onTestFinished(() => void socket.disconnect());
  await client.put('/account/push-token', { token: client.id });
  return () => [...new Set(events.map(event => event.name))].toSorted();
}

/** Returns the names of the socket events that `observer` gets while a task is assigned and done. */
async function observeAssignment(
  { assigner, assignee, buildRequest }: SharedSpace,
  observer: MemberClient,
) {
  const listObserverEvents = await recordEventNames(observer);
  const listAssignerEvents =
    observer === assigner ? listObserverEvents : await recordEventNames(assigner);
  const { id } = await assigner.postOrThrow('/assignments', buildRequest());
  const { taskId } = await assignee.postOrThrow(`/assignments/${id}/accept`);
  await assignee.postOrThrow(`/tasks/${taskId}/complete`);
  await sendPendingPushes(server.context);

  await expect.poll(listAssignerEvents).toContain('push:new');
  // A broadcast follows its HTTP reply, so the set-up's membership events can reach a later socket.
  return listObserverEvents().filter(name => name !== 'space:update');
}

describe.each(['nonMember', 'removedMember', 'otherMember'] as const)(
  'the caller %s',
  callerName => {
    it.each(WRITE_ROUTES)('changes nothing with $route', async ({ route, memberStatusCode }) => {
      const scenario = await createScenario(callerName);
      const dataBefore = await readSharedData(scenario.assignee);
      const [method, path] = route.replace(/:(\w+)/g, (_, name) => scenario[name].id).split(' ');

      const response = await scenario.caller.sendRequest(method, path);

      expect(response.statusCode).toBe(callerName === 'otherMember' ? memberStatusCode : 404);
      expect(await readSharedData(scenario.assignee)).toEqual(dataBefore);
    });

    it('gets 404 for the accepted task', async () => {
      const { caller, task } = await createScenario(callerName);

      expect(await caller.get(`/tasks/${task.id}`)).toMatchObject({ statusCode: 404 });
    });
  },
);

describe.each(['nonMember', 'removedMember'] as const)('the caller %s', callerName => {
  it('reads nothing of the space', async () => {
    const { caller } = await createScenario(callerName);

    expect(await readSharedData(caller)).toEqual({
      spaces: [],
      assignments: [],
      events: [],
      tasks: [],
    });
  });

  it('cannot assign in the space', async () => {
    const { caller, buildRequest } = await createScenario(callerName);

    expect(await caller.post('/assignments', buildRequest())).toMatchObject({ statusCode: 404 });
  });

  it('gets no socket event', async () => {
    const scenario = await createScenario(callerName);

    expect(await observeAssignment(scenario, scenario.caller)).toEqual([]);
  });
});

describe('a member who is not a party', () => {
  it('reads the space and its feed, but no assignment or task', async () => {
    const { caller, space } = await createScenario('otherMember');

    expect(await readSharedData(caller)).toMatchObject({
      spaces: [{ id: space.id }],
      events: [{ type: 'accepted' }, { type: 'assigned' }, { type: 'assigned' }],
      assignments: [],
      tasks: [],
    });
  });

  it('gets only feed events over the socket', async () => {
    const scenario = await createScenario('otherMember');

    expect(await observeAssignment(scenario, scenario.caller)).toEqual(['event:new']);
  });
});

describe('the assigner', () => {
  it('gets assignment, feed and push events over the socket, and no task event', async () => {
    const shared = await createSharedSpace(server);

    const eventNames = await observeAssignment(shared, shared.assigner);

    expect(eventNames).toEqual(['assignment:new', 'assignment:update', 'event:new', 'push:new']);
  });

  it('gets 404 for the task that they assigned', async () => {
    const { assigner, task } = await createAcceptedAssignment(server);

    expect(await assigner.get(`/tasks/${task.id}`)).toMatchObject({ statusCode: 404 });
  });

  it('no longer reads their own assignments after leaving', async () => {
    const { assigner, space } = await createAcceptedAssignment(server);

    await assigner.leaveSpace(space);

    expect(await assigner.listAssignments()).toEqual([]);
  });
});
