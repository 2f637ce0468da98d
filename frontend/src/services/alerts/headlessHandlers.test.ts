import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { markMissedTasks } from '../../../../backend/src/tasks/jobs';
import { formatLocal } from '../../../../dev/testing/alertFixtures';
import {
  advanceDeviceTo,
  closeApp,
  countPendingAlerts,
  createTaskDueAt,
  describeDeliveries,
  listDueDeliveryTimes,
  openApp,
  pressLatestNotification,
  startOfflineDevice,
  waitUntilIdle,
} from '../../../../dev/testing/deviceAlerts';
import { createUserClient } from '../../../../dev/testing/httpClient';
import { setUpDeviceServer } from '../../../../dev/testing/setUpDeviceServer';
import {
  buildCreateMutation,
  buildMutation,
  buildSchedule,
  resolveLocal,
} from '../../../../dev/testing/taskFixtures';
import { startSignedInDevice, type TestDevice } from '../../../../dev/testing/TestDevice';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await setUpDeviceServer();

async function startDeviceAndClient(os: 'ios' | 'android', testServer = server) {
  const subject = randomUUID();
  const client = await createUserClient(testServer, { identityToken: `test:${subject}` });
  return { client, device: await startSignedInDevice(testServer, { os, subject }) };
}

/** Returns the stored mutations that follow the task's creation. */
async function listQueuedEdits(device: TestDevice) {
  await waitUntilIdle(device);
  await openApp(device);
  return device.getState().taskQueue.pendingMutations.slice(1);
}

describe.each(['ios', 'android'] as const)('with the app killed on %s', os => {
  async function deliverDueAlert(device: TestDevice) {
    await createTaskDueAt(device, '10:20');
    await closeApp(device);
    await advanceDeviceTo(device, '10:22');
  }

  async function recordAlarmPress(device: TestDevice, button: 'done' | 'snooze') {
    await createTaskDueAt(device, '10:10', { level: 'breakthrough' });
    await closeApp(device);
    await advanceDeviceTo(device, '10:22');
    device.platform.alarm.pressButton(device.platform.alarm.ringingAlarms[0], button);
  }

  it('Done on a notification reaches the server', async () => {
    const { device, client } = await startDeviceAndClient(os);
    await deliverDueAlert(device);

    pressLatestNotification(device, 'done');
    await waitUntilIdle(device);

    expect((await client.syncMutations()).tasks).toMatchObject([{ status: 'done' }]);
  });

  it('Done on a notification cancels the pending alerts without a network', async () => {
    const device = await startOfflineDevice(server, { os });
    await deliverDueAlert(device);

    pressLatestNotification(device, 'done');
    await waitUntilIdle(device);

    expect(await countPendingAlerts(device)).toBe(0);
  });

  it('Done that cannot be stored leaves the nudges pending', async () => {
    const device = await startOfflineDevice(server, { os });
    await deliverDueAlert(device);
    device.platform.storage.failsWrites = true;

    pressLatestNotification(device, 'done');
    await advanceDeviceTo(device, '10:30');

    expect(describeDeliveries(device).at(-1)).toBe('10:30 Still to do · 10 min overdue');
  });

  it('Snooze on a notification alerts 10 minutes later', async () => {
    const device = await startOfflineDevice(server, { os });
    await deliverDueAlert(device);

    pressLatestNotification(device, 'snooze');
    await advanceDeviceTo(device, '10:35');

    expect(describeDeliveries(device).slice(1)).toEqual(['10:32 Snooze is over · 12 min overdue']);
  });

  it.each(['done', 'snooze'] as const)('a repeated %s action changes nothing', async actionId => {
    const device = await startOfflineDevice(server, { os });
    await deliverDueAlert(device);
    pressLatestNotification(device, actionId);
    await advanceDeviceTo(device, '10:24');

    pressLatestNotification(device, actionId);

    expect(await listQueuedEdits(device)).toHaveLength(1);
  });

  it("Done on today's heads-up completes today's occurrence and marks yesterday's missed", async () => {
    const device = await startOfflineDevice(server, { os });
    await createTaskDueAt(device, '10:20', { level: 'gentle', rrule: 'FREQ=DAILY' });
    await closeApp(device);
    await advanceDeviceTo(device, '2027-01-08T10:06');

    pressLatestNotification(device, 'done');
    await waitUntilIdle(device);

    expect(device.listTasks().map(({ status }) => status)).toEqual(['missed', 'done', 'open']);
  });

  it("an alarm's Snooze counts from the press", async () => {
    const device = await startOfflineDevice(server, { os });
    await recordAlarmPress(device, 'snooze');

    await advanceDeviceTo(device, '10:26');

    expect(await listQueuedEdits(device)).toMatchObject([
      { snoozeUntil: resolveLocal('2027-01-07T10:32') },
    ]);
  });

  it.each(['done', 'snooze'] as const)(
    "an alarm's %s applies once if its acknowledgement fails",
    async button => {
      const device = await startOfflineDevice(server, { os });
      vi.spyOn(device.platform.alarm, 'acknowledgePresses').mockRejectedValueOnce(
        new Error('simulated failure'),
      );

      await recordAlarmPress(device, button);

      expect(await listQueuedEdits(device)).toHaveLength(1);
    },
  );

  it("an alarm's Done stays recorded until it can be stored", async () => {
    const device = await startOfflineDevice(server, { os });
    await recordAlarmPress(device, 'done');
    device.platform.storage.failsWrites = true;
    await openApp(device);

    device.platform.storage.failsWrites = false;

    expect(await listQueuedEdits(device)).toMatchObject([{ type: 'complete' }]);
  });

  it('a background fetch schedules a task that was created elsewhere', async () => {
    const { device, client } = await startDeviceAndClient(os);
    await closeApp(device);
    await client.syncMutations([buildCreateMutation(buildSchedule('2027-01-07T10:20'))]);

    device.platform.backgroundFetch.headlessTask.startRun();
    await advanceDeviceTo(device, '10:20');

    expect(describeDeliveries(device)).toEqual(['10:20 Due now']);
  });
});

describe('with the app killed on Android only', () => {
  it('a delivery syncs, which ends the alerts of a task that was completed elsewhere', async () => {
    const { device, client } = await startDeviceAndClient('android');
    const task = await createTaskDueAt(device, '10:35');
    await device.syncNow();
    await closeApp(device);
    await client.syncMutations([buildMutation('complete', task)]);

    await advanceDeviceTo(device, '11:00');

    expect(describeDeliveries(device)).toEqual(['10:20 Coming up at 10:35, in 15 min']);
  });

  it('an app update schedules the dropped triggers again', async () => {
    const device = await startOfflineDevice(server);
    await createTaskDueAt(device, '10:20');
    await closeApp(device);
    device.platform.notifications.forceStop();

    device.platform.alarm.startReplanTask('system');
    await advanceDeviceTo(device, '10:20');

    expect(describeDeliveries(device)).toEqual(['10:20 Due now']);
  });
});

describe('a daily task that is ignored offline for three days', () => {
  async function ignoreDailyTask(device: TestDevice) {
    await createTaskDueAt(device, '18:00', { level: 'gentle', rrule: 'FREQ=DAILY' });
    await device.syncNow();
    device.platform.connectivity.setHasNetwork(false);
    await closeApp(device);
    await advanceDeviceTo(device, '2027-01-09T19:00');
  }

  it.each(['ios', 'android'] as const)('alerts on all three on %s', async os => {
    const device = await startSignedInDevice(server, { os });

    await ignoreDailyTask(device);

    expect(listDueDeliveryTimes(device)).toEqual([
      '2027-01-07T18:00',
      '2027-01-08T18:00',
      '2027-01-09T18:00',
    ]);
  });

  it('syncs without duplicates', async () => {
    // This test moves the server's clock, so it has its own server.
    const ownServer = await startTestServer();
    onTestFinished(ownServer.stopServer);
    const { device, client } = await startDeviceAndClient('android', ownServer);
    await ignoreDailyTask(device);
    ownServer.clock.advanceTo(device.platform.clock.getNow().toISOString());
    await markMissedTasks(ownServer.context);

    device.platform.connectivity.setHasNetwork(true);
    pressLatestNotification(device, 'done');
    await waitUntilIdle(device);

    const { tasks } = await client.syncMutations();
    expect(
      tasks.toSorted((a, b) => a.occurrenceIndex - b.occurrenceIndex).map(({ status }) => status),
    ).toEqual(['missed', 'missed', 'done', 'open']);
  });
});

describe('five daily tasks, with the app never opened for 7 days,', () => {
  const dueTimes = ['11:00', '13:00', '15:00', '18:00', '21:00'];
  const allDueTimes = ['07', '08', '09', '10', '11', '12', '13'].flatMap(day =>
    dueTimes.map(time => `2027-01-${day}T${time}`),
  );

  async function simulateUnopenedWeek(os: 'ios' | 'android') {
    const device = await startOfflineDevice(server, { os });
    for (const dueTime of dueTimes) {
      await createTaskDueAt(device, dueTime, { rrule: 'FREQ=DAILY' });
    }
    await closeApp(device);
    // Moving the clock alone starts no headless task, which is the worst case.
    device.platform.clock.advanceTo(resolveLocal('2027-01-14T10:15'));
    return device;
  }

  it('show every due alert on Android', async () => {
    expect(listDueDeliveryTimes(await simulateUnopenedWeek('android'))).toEqual(allDueTimes);
  });

  it('show every due alert of the first 4 days on iOS', async () => {
    expect(listDueDeliveryTimes(await simulateUnopenedWeek('ios'))).toEqual(
      allDueTimes.slice(0, 20),
    );
  });

  it('end on iOS with the limit notice at the next due time', async () => {
    const device = await simulateUnopenedWeek('ios');

    const { title, instantMs } = device.platform.notifications.deliveries.at(-1);
    expect([title, formatLocal(instantMs)]).toEqual([
      'Open Duebell to keep your reminders coming',
      allDueTimes[20],
    ]);
  });
});
