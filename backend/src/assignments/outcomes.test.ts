import { DAY_MS, DELETED_TASK_RETENTION_MS } from '@duebell/core';
import { describe, expect, it } from 'vitest';

import { createHttpClient } from '../../../dev/testing/httpClient';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import {
  createAcceptedAssignment,
  listTypes,
  type MemberClient,
} from '../../../dev/testing/spaceFixtures';
import { buildSchedule, resolveLocal, TEST_NOW } from '../../../dev/testing/taskFixtures';
import { markMissedTasks, purgeDeletedTasks } from '../tasks/jobs';

const server = await setUpTestServer();

/** Returns the assignment's status and the events after its acceptance, oldest first. */
async function readReport(assigner: MemberClient) {
  const [{ status }] = await assigner.listAssignments();
  return {
    status,
    eventTypes: listTypes(await assigner.listEvents())
      .toReversed()
      .slice(2),
  };
}

async function runMissedJobAfter(durationMs: number) {
  server.clock.advanceBy(durationMs);
  await markMissedTasks(server.context);
}

describe('an accepted one-off', () => {
  it.each([
    { mutationTypes: ['complete'], status: 'done', eventTypes: ['done'] },
    { mutationTypes: ['complete', 'complete'], status: 'done', eventTypes: ['done'] },
    { mutationTypes: ['complete', 'reopen'], status: 'accepted', eventTypes: [] },
    { mutationTypes: ['complete', 'reopen', 'complete'], status: 'done', eventTypes: ['done'] },
    { mutationTypes: ['complete', 'delete'], status: 'done', eventTypes: ['done'] },
    { mutationTypes: ['skip'], status: 'missed', eventTypes: ['missed'] },
    { mutationTypes: ['skip', 'reopen'], status: 'accepted', eventTypes: [] },
    { mutationTypes: ['delete'], status: 'declined', eventTypes: ['declined'] },
    { mutationTypes: ['delete', 'restore'], status: 'accepted', eventTypes: [] },
  ] as const)('is $status after $mutationTypes', async ({ mutationTypes, ...expectedReport }) => {
    const { assigner, assignee, task } = await createAcceptedAssignment(server);

    for (const type of mutationTypes) {
      await assignee.mutateTask(type, task);
    }

    expect(await readReport(assigner)).toEqual(expectedReport);
  });

  it("is done when the assignee's agent completes it", async () => {
    const { assigner, assignee, task } = await createAcceptedAssignment(server);
    const { secret } = await assignee.postOrThrow('/agent-tokens', {
      label: 'Laptop',
      scopes: ['complete'],
    });

    await createHttpClient(server, secret).post(`/tasks/${task.id}/complete`);

    expect(await readReport(assigner)).toEqual({ status: 'done', eventTypes: ['done'] });
  });

  it('is missed when the job marks it', async () => {
    const { assigner } = await createAcceptedAssignment(server);

    await runMissedJobAfter(2 * DAY_MS);

    expect(await readReport(assigner)).toEqual({ status: 'missed', eventTypes: ['missed'] });
  });

  it('has its missed event superseded by a later completion', async () => {
    const { assigner, assignee, task } = await createAcceptedAssignment(server);
    await runMissedJobAfter(2 * DAY_MS);

    await assignee.mutateTask('complete', task);

    expect(await readReport(assigner)).toEqual({ status: 'done', eventTypes: ['done'] });
  });

  it('has its original missed event back when a late completion is undone', async () => {
    const { assigner, assignee, task } = await createAcceptedAssignment(server);
    await runMissedJobAfter(2 * DAY_MS);
    const eventsBeforeCompletion = await assigner.listEvents();
    await assignee.mutateTask('complete', task);

    await assignee.mutateTask('reopen', task);

    expect(await assigner.listEvents()).toEqual(eventsBeforeCompletion);
  });

  it('is accepted again when it is rescheduled after being missed', async () => {
    const { assigner, assignee, task } = await createAcceptedAssignment(server);
    await runMissedJobAfter(2 * DAY_MS);

    await assignee.mutateTask('update', task, {
      changes: { schedule: buildSchedule('2027-01-12T09:00') },
    });

    expect(await assigner.listAssignments()).toMatchObject([
      { status: 'accepted', dueAt: resolveLocal('2027-01-12T09:00') },
    ]);
  });

  it('dates an offline completion at the time when it was made', async () => {
    const { assigner, assignee, task } = await createAcceptedAssignment(server);
    await runMissedJobAfter(2 * DAY_MS);

    await assignee.mutateTask('complete', task, { updatedAt: TEST_NOW });

    expect((await assigner.listEvents())[0]).toMatchObject({ type: 'done', at: TEST_NOW });
  });

  it("does not reveal the assignee's edits of its title and notes", async () => {
    const { assigner, assignee, task } = await createAcceptedAssignment(server);

    await assignee.mutateTask('update', task, { changes: { title: 'Private', notes: 'Private' } });
    await assignee.mutateTask('complete', task);

    const visibleData = [await assigner.listAssignments(), await assigner.listEvents()];
    expect(JSON.stringify(visibleData)).not.toContain('Private');
  });

  it('stays done after it is deleted and purged', async () => {
    const { assigner, assignee, task } = await createAcceptedAssignment(server);
    await assignee.mutateTask('complete', task);
    await assignee.mutateTask('delete', task);
    server.clock.advanceBy(DELETED_TASK_RETENTION_MS + DAY_MS);

    await purgeDeletedTasks(server.context);

    expect(await readReport(assigner)).toEqual({ status: 'done', eventTypes: ['done'] });
  });
});

describe('an accepted series', () => {
  it.each([
    ['complete', 'done'],
    ['skip', 'missed'],
  ] as const)('reports a %s as %s and stays accepted', async (mutationType, eventType) => {
    const { assigner, assignee, task } = await createAcceptedAssignment(server, {
      rrule: 'FREQ=DAILY',
    });

    await assignee.mutateTask(mutationType, task);

    expect(await readReport(assigner)).toEqual({ status: 'accepted', eventTypes: [eventType] });
  });

  it('shows the due time of its open occurrence', async () => {
    const { assigner, assignee, task } = await createAcceptedAssignment(server, {
      rrule: 'FREQ=DAILY',
    });

    await assignee.mutateTask('complete', task);

    expect(await assigner.listAssignments()).toMatchObject([
      { dueAt: resolveLocal('2027-01-08T18:00') },
    ]);
  });

  it('reports each missed occurrence', async () => {
    const { assigner } = await createAcceptedAssignment(server, { rrule: 'FREQ=DAILY' });

    await runMissedJobAfter(3 * DAY_MS);

    expect((await readReport(assigner)).eventTypes).toEqual(['missed', 'missed']);
  });

  it('retracts the missed events of occurrences that an offline edit removes', async () => {
    const { assigner, assignee, task } = await createAcceptedAssignment(server, {
      rrule: 'FREQ=DAILY',
    });
    await runMissedJobAfter(3 * DAY_MS);
    const schedule = buildSchedule('2027-01-20T18:00', { rrule: 'FREQ=DAILY' });

    await assignee.mutateTask('update', task, { changes: { schedule }, updatedAt: TEST_NOW });

    expect(await readReport(assigner)).toEqual({ status: 'accepted', eventTypes: [] });
  });

  it('is done when its last occurrence is completed', async () => {
    const { assigner, assignee, task } = await createAcceptedAssignment(server, {
      rrule: 'FREQ=DAILY;COUNT=2',
    });
    const { tasks } = await assignee.mutateTask('complete', task);

    await assignee.mutateTask(
      'complete',
      tasks.find(({ status }) => status === 'open'),
    );

    expect(await readReport(assigner)).toEqual({ status: 'done', eventTypes: ['done', 'done'] });
  });
});
