import { MINUTE_MS } from '@duebell/core';
import { describe, expect, it, vi } from 'vitest';

import { EVERY_DAY } from '../../../../dev/testing/alertFixtures';
import {
  advanceDeviceTo,
  closeApp,
  countPendingAlerts,
  createTaskDueAt,
  describeDeliveries,
  openApp,
  startOfflineDevice,
} from '../../../../dev/testing/deviceAlerts';
import { setUpDeviceServer } from '../../../../dev/testing/setUpDeviceServer';
import { startSignedInDevice } from '../../../../dev/testing/TestDevice';
import { handleUiStart } from './startAlerts';

const server = await setUpDeviceServer();

describe('alerts on Android only', () => {
  it("replace the task's older alert in the tray", async () => {
    const device = await startSignedInDevice(server);
    await createTaskDueAt(device, '10:35');
    await closeApp(device);

    await advanceDeviceTo(device, '10:45');

    expect(device.platform.notifications.tray).toMatchObject([
      { body: 'Still to do · 10 min overdue' },
    ]);
  });

  it('arrive late, and none is lost, without the exact-alarm permission', async () => {
    const device = await startSignedInDevice(server, {
      permissionStatuses: { exactAlarms: 'denied' },
    });
    device.platform.notifications.inexactDelayMs = 3 * MINUTE_MS;
    await createTaskDueAt(device, '10:20');
    await createTaskDueAt(device, '10:21');

    await advanceDeviceTo(device, '10:25');

    expect(describeDeliveries(device)).toEqual(['10:23 Due now', '10:24 Due now']);
  });

  it('become exact when that permission is granted', async () => {
    const device = await startSignedInDevice(server, {
      permissionStatuses: { exactAlarms: 'denied' },
    });
    device.platform.notifications.inexactDelayMs = 3 * MINUTE_MS;
    await createTaskDueAt(device, '10:20');

    device.platform.permissions.statuses.exactAlarms = 'granted';
    device.platform.appLifecycle.setForeground(true);
    await advanceDeviceTo(device, '10:25');

    expect(describeDeliveries(device)).toEqual(['10:20 Due now']);
  });

  it('are scheduled again when the UI starts after a force stop', async () => {
    const device = await startSignedInDevice(server);
    await createTaskDueAt(device, '10:20');
    device.platform.notifications.forceStop();

    await openApp(device);
    await handleUiStart(device.services);
    await advanceDeviceTo(device, '10:20');

    expect(describeDeliveries(device)).toEqual(['10:20 Due now']);
  });

  it('fire once at the UI start if they were due during a force stop', async () => {
    const device = await startSignedInDevice(server);
    await createTaskDueAt(device, '10:20', { level: 'gentle' });
    await closeApp(device);
    device.platform.notifications.forceStop();
    await advanceDeviceTo(device, '11:00');

    await openApp(device);
    await handleUiStart(device.services);
    await advanceDeviceTo(device, '12:00');

    expect(describeDeliveries(device)).toEqual(['11:00 Still to do · 40 min overdue']);
  });

  it.each([
    ['fire once', 'outside', [], ['13:00 Still to do · 2 h 40 min overdue']],
    ['stay silent', 'inside', EVERY_DAY, []],
  ])(
    'that the OS dropped %s after a boot %s quiet hours',
    async (_outcome, _position, quietDays, expected) => {
      const device = await startSignedInDevice(server);
      await device.services.settingsEditor.updateSettings({
        quietStart: '12:00',
        quietEnd: '15:00',
        quietDays,
      });
      await createTaskDueAt(device, '10:20', { level: 'gentle' });
      await closeApp(device);
      device.platform.notifications.forceStop();
      await advanceDeviceTo(device, '13:00');

      device.platform.alarm.startReplanTask('system');
      await advanceDeviceTo(device, '14:00');

      expect(describeDeliveries(device)).toEqual(expected);
    },
  );

  it('fire once when their time passes while they are scheduled again', async () => {
    const device = await startOfflineDevice(server);
    const { notifications, clock } = device.platform;
    await createTaskDueAt(device, '10:16');
    const triggers = await notifications.getTriggerNotifications();
    vi.spyOn(notifications, 'getTriggerNotifications').mockImplementationOnce(async () => {
      clock.advanceBy(MINUTE_MS);
      return triggers;
    });

    await device.services.alerts.rescheduleAll();
    await advanceDeviceTo(device, '10:20');

    expect(describeDeliveries(device)).toEqual(['10:16 Due now']);
  });

  it('start no replan when a trigger is created', async () => {
    const device = await startSignedInDevice(server);
    device.platform.appLifecycle.setForeground(false);
    const replan = vi.spyOn(device.services.alerts, 'replan');

    await createTaskDueAt(device, '11:00');

    expect(replan).not.toHaveBeenCalled();
  });
});

describe('alerts on iOS only', () => {
  it('stay within the limit of 64, including the repeats of an alarm', async () => {
    const device = await startSignedInDevice(server, {
      os: 'ios',
      permissionStatuses: { alarmKit: 'unavailable' },
    });

    await createTaskDueAt(device, '11:00', { rrule: 'FREQ=DAILY' });
    await createTaskDueAt(device, '12:00', { level: 'breakthrough' });

    expect(await countPendingAlerts(device)).toBe(60);
  });

  it('fire at the replan if travel delayed the triggers of a fixed task', async () => {
    const device = await startSignedInDevice(server, { os: 'ios' });
    await createTaskDueAt(device, '11:00', { tzMode: 'fixed', level: 'gentle' });
    await closeApp(device);
    device.platform.clock.timezone = 'America/New_York';
    await advanceDeviceTo(device, '07:00');

    await openApp(device);
    await advanceDeviceTo(device, '12:00');

    expect(describeDeliveries(device)).toEqual(['07:00 Still to do · 2 h overdue']);
  });

  it('share one thread per task', async () => {
    const device = await startSignedInDevice(server, { os: 'ios' });
    const task = await createTaskDueAt(device, '10:35');

    await advanceDeviceTo(device, '10:35');

    expect(
      device.platform.notifications.tray.map(({ notification }) => notification.ios.threadId),
    ).toEqual([task.id, task.id]);
  });
});
