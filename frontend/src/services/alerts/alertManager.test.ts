import { HOUR_MS } from '@duebell/core';
import { describe, expect, it, vi } from 'vitest';

import { buildTaskDueAt } from '../../../../dev/testing/alertFixtures';
import {
  advanceDeviceTo,
  closeApp,
  createTaskDueAt,
  describeDeliveries,
  isAlarmSounding,
  openApp,
  startOfflineDevice,
} from '../../../../dev/testing/deviceAlerts';
import { setUpDeviceServer } from '../../../../dev/testing/setUpDeviceServer';
import { resolveLocal } from '../../../../dev/testing/taskFixtures';

const server = await setUpDeviceServer();

const osError = new Error('simulated OS failure');

describe('a failed OS call', () => {
  it.each(['getTriggerNotifications', 'createTriggerNotification'] as const)(
    'to %s is retried',
    async methodName => {
      const device = await startOfflineDevice(server);
      vi.spyOn(device.platform.notifications, methodName).mockRejectedValueOnce(osError);

      await createTaskDueAt(device, '10:20');
      await advanceDeviceTo(device, '10:20');

      expect(describeDeliveries(device)).toEqual(['10:20 Due now']);
    },
  );

  it('is retried when the app leaves the foreground', async () => {
    const device = await startOfflineDevice(server);
    vi.spyOn(device.platform.notifications, 'getTriggerNotifications').mockRejectedValueOnce(
      osError,
    );
    await createTaskDueAt(device, '10:20');

    device.platform.appLifecycle.setForeground(false);
    await closeApp(device);
    await advanceDeviceTo(device, '10:20');

    expect(describeDeliveries(device)).toEqual(['10:20 Due now']);
  });

  it('is retried at most 3 times', async () => {
    const device = await startOfflineDevice(server);
    const readSpy = vi
      .spyOn(device.platform.notifications, 'getTriggerNotifications')
      .mockRejectedValue(osError);

    await createTaskDueAt(device, '10:20');
    await advanceDeviceTo(device, '10:30');

    expect(readSpy).toHaveBeenCalledTimes(4);
  });

  it.each(['cancelTriggerNotifications', 'cancelDisplayedNotifications'] as const)(
    'to %s does not prevent new alerts',
    async methodName => {
      const device = await startOfflineDevice(server);
      const task = await createTaskDueAt(device, '10:20', { level: 'gentle' });
      await advanceDeviceTo(device, '10:21');
      vi.spyOn(device.platform.notifications, methodName).mockRejectedValue(osError);

      await device.services.taskEditor.snoozeTask(task, resolveLocal('2027-01-07T10:25'));
      await advanceDeviceTo(device, '10:25');

      expect(describeDeliveries(device).at(-1)).toBe('10:25 Snooze is over · 5 min overdue');
    },
  );
});

describe('an alarm', () => {
  it('rings when a replan runs between its time and its trigger', async () => {
    const device = await startOfflineDevice(server);
    await createTaskDueAt(device, '10:16', { level: 'breakthrough' });
    vi.spyOn(device.platform.clock, 'getNow').mockReturnValue(
      new Date(resolveLocal('2027-01-07T10:27')),
    );

    await device.services.alerts.replan();

    expect(isAlarmSounding(device)).toBe(true);
  });

  it('rings after the clock moved back to before its last answer', async () => {
    const device = await startOfflineDevice(server);
    const { id, seriesId } = await createTaskDueAt(device, '11:00', { level: 'breakthrough' });
    await advanceDeviceTo(device, '11:15');
    await device.services.alerts.answerAlert({ taskId: id, seriesId }, 'open');

    device.platform.clock.advanceBy(-HOUR_MS);
    device.platform.alarm.startReplanTask('system');
    await advanceDeviceTo(device, '11:11');

    expect(isAlarmSounding(device)).toBe(true);
  });
});

describe('a task in a timezone that only the server knows', () => {
  it.each(['fixed', 'floating'] as const)('alerts at its instant if it is %s', async tzMode => {
    const device = await startOfflineDevice(server);
    const task = {
      ...buildTaskDueAt('2027-01-07T10:20', { tzMode, rrule: 'FREQ=DAILY' }),
      tz: 'America/Unknown',
    };
    device.platform.storage.values.set(`task/${task.id}`, JSON.stringify(task));

    await openApp(device);
    await advanceDeviceTo(device, '10:20');

    expect(describeDeliveries(device)).toEqual(['10:20 Due now']);
  });
});
