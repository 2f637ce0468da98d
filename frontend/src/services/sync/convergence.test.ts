import { getNextSchedule, isActiveTask, isRetainedOnDevice } from '@duebell/core';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { getDueDate, SyncSimulation } from '../../../../dev/testing/syncSimulation';
import { startTestServer } from '../../../../dev/testing/testServer';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 8);
const STEP_COUNT = 40;

const ACTION_WEIGHTS = {
  create: 4,
  createOverRest: 1,
  complete: 6,
  completeOverRest: 2,
  reopen: 2,
  reschedule: 3,
  rename: 2,
  snooze: 2,
  skip: 2,
  delete: 1,
  deleteAndRestore: 1,
  goOffline: 4,
  goOnline: 3,
  advanceTime: 4,
  runMissedJob: 2,
  travel: 1,
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...Object.entries(ACTION_WEIGHTS).flatMap(([action, weight]) => Array(weight).fill(action)),
  ),
  deviceIndex: fc.constantFrom(0, 1),
  taskIndex: fc.nat(1000),
  includesHistory: fc.constantFrom(false, false, true),
  hourCount: fc.constantFrom(1, 5, 20, 30, 60),
  rrule: fc.constantFrom(
    null,
    'FREQ=DAILY',
    'FREQ=DAILY;INTERVAL=2',
    'FREQ=DAILY;COUNT=3',
    'FREQ=WEEKLY;BYDAY=MO,FR',
  ),
  tzMode: fc.constantFrom('floating', 'fixed'),
  timezone: fc.constantFrom('Europe/Berlin', 'America/New_York', 'Pacific/Auckland'),
  networkFault: fc.constantFrom('none', 'none', 'none', 'lostReply', 'repeatedRequest'),
});

const scenarioArbitrary = fc.record({
  clockSkewsMin: fc.array(fc.constantFrom(-180, -5, 0, 5, 180), { minLength: 2, maxLength: 2 }),
  steps: fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
});

const server = await startTestServer();
afterAll(server.stopServer);

describe.each(Array.from({ length: SEED_COUNT }, (_value, index) => index + 1))(
  'random scenario with seed %i',
  seed => {
    let serverTasks, deviceTaskLists, completions, rescheduledTaskIds, reopenedTaskIds, rejectedIds;

    beforeAll(async () => {
      const [{ clockSkewsMin, steps }] = fc.sample(fc.noBias(scenarioArbitrary), {
        seed,
        numRuns: 1,
      });
      const simulation = new SyncSimulation(server);
      await simulation.startClients(clockSkewsMin);
      for (const step of steps) {
        await simulation.runStep(step);
      }
      await simulation.converge();
      ({ completions, rescheduledTaskIds, reopenedTaskIds } = simulation);
      serverTasks = await simulation.listServerTasks();
      deviceTaskLists = simulation.devices.map(device => device.listTasks());
      rejectedIds = simulation.devices.flatMap(device =>
        device.getState().taskQueue.rejectedEdits.map(({ id }) => id),
      );
      await simulation.stopClients();
    });

    function findServerTask({ id }) {
      return serverTasks.find(task => task.id === id);
    }

    it('leaves both devices with the tasks of the server', () => {
      const expected = serverTasks.filter(
        task => task.deletedAt === null && isRetainedOnDevice(task, server.clock.getNow()),
      );

      expect(deviceTaskLists).toEqual([expected, expected]);
    });

    it('loses no completion that was not undone or reported as rejected', () => {
      const lostCompletions = completions
        .filter(
          ({ task, mutationId }) =>
            !reopenedTaskIds.has(task.id) && !rejectedIds.includes(mutationId),
        )
        .filter(({ task }) => findServerTask(task)?.status !== 'done');

      expect(lostCompletions).toEqual([]);
    });

    it('applies no completion to another date', () => {
      function wasCompleted(doneTask) {
        return completions.some(
          ({ task, dueDate }) =>
            task.id === doneTask.id &&
            (dueDate === getDueDate(doneTask) || rescheduledTaskIds.has(task.id)),
        );
      }

      expect(serverTasks.filter(task => task.status === 'done' && !wasCompleted(task))).toEqual([]);
    });

    it('leaves one open occurrence in each series that continues', () => {
      const existingTasks = serverTasks.filter(task => task.deletedAt === null);
      const lastOccurrences = [
        ...new Map(existingTasks.map(task => [task.seriesId, task])).values(),
      ];
      const expected = lastOccurrences.filter(
        task => isActiveTask(task) || getNextSchedule(task) !== null,
      );

      expect(existingTasks.filter(isActiveTask)).toEqual(expected);
    });
  },
);
