import { randomUUID } from 'node:crypto';

import { SECOND_MS } from '@duebell/core';
import { describe, expect, it } from 'vitest';

import { formatLocal } from '../../../../dev/testing/alertFixtures';
import {
  advanceDeviceBy,
  advanceDeviceTo,
  closeApp,
  countPendingAlerts,
  createTaskDueAt,
  describeDeliveries,
  isAlarmSounding,
  openApp,
  pressLatestNotification,
  waitUntilIdle,
} from '../../../../dev/testing/deviceAlerts';
import { setUpDeviceServer } from '../../../../dev/testing/setUpDeviceServer';
import {
  startSignedInDevice,
  type SignedInDeviceOptions,
  type TestDevice,
} from '../../../../dev/testing/TestDevice';
import type { AlertButton } from './alertActions';

const server = await setUpDeviceServer();

const IOS_WITHOUT_ALARM_KIT = {
  os: 'ios',
  permissionStatuses: { alarmKit: 'unavailable' },
} as const;

/** The task's alarms are at 10:20, 10:30 and 10:40. */
async function startDeviceWithAlarm(options: SignedInDeviceOptions) {
  const device = await startSignedInDevice(server, options);
  await createTaskDueAt(device, '10:10', { title: 'Tablets', level: 'breakthrough' });
  return device;
}

function listRingingTitles(device: TestDevice) {
  return device.getState().alerts.ringingAlarms.map(({ title }) => title);
}

function answerAlarm(device: TestDevice, button: AlertButton) {
  return device.services.alerts.answerAlert(device.getState().alerts.ringingAlarms[0], button);
}

describe.each([
  ['Android', { os: 'android' }],
  ['iOS with AlarmKit', { os: 'ios' }],
  ['iOS without AlarmKit', IOS_WITHOUT_ALARM_KIT],
  [
    'iOS without any permission',
    { os: 'ios', permissionStatuses: { alarmKit: 'denied', notifications: 'denied' } },
  ],
] as const)('an alarm on %s', (_name, options) => {
  it('keeps ringing through later nudge times and a restart', async () => {
    const device = await startDeviceWithAlarm(options);

    await advanceDeviceTo(device, '10:47');
    await openApp(device);

    expect(listRingingTitles(device)).toEqual(['Tablets']);
  });

  it('stays stopped after Open and a restart', async () => {
    const device = await startDeviceWithAlarm(options);
    await advanceDeviceTo(device, '10:21');

    await answerAlarm(device, 'open');
    await openApp(device);

    expect(listRingingTitles(device)).toEqual([]);
  });

  it.each([
    ['open', '2027-01-07T10:30'],
    ['snooze', '2027-01-07T10:33'],
  ] as const)(
    'that is answered with %s at 10:23 rings again at %s',
    async (button, expectedTime) => {
      const device = await startDeviceWithAlarm(options);
      await advanceDeviceTo(device, '10:23');

      await answerAlarm(device, button);
      await advanceDeviceTo(device, '10:35');

      expect(
        device.getState().alerts.ringingAlarms.map(({ fireAtMs }) => formatLocal(fireAtMs)),
      ).toEqual([expectedTime]);
    },
  );

  it('leaves nothing pending after Done', async () => {
    const device = await startDeviceWithAlarm(options);
    await advanceDeviceTo(device, '10:21');

    await answerAlarm(device, 'done');

    expect(await countPendingAlerts(device)).toBe(0);
  });

  it('rings as a trial 10 s after the request, despite a replan', async () => {
    const device = await startSignedInDevice(server, options);

    await device.services.alerts.scheduleTrialAlarm();
    await device.services.alerts.replan();
    await advanceDeviceBy(device, 10 * SECOND_MS);

    expect(listRingingTitles(device)).toEqual(['Test alarm']);
  });
});

describe('a native alarm', () => {
  it('stops when the task is done on another phone', async () => {
    const subject = randomUUID();
    const ringingDevice = await startDeviceWithAlarm({ subject });
    await ringingDevice.syncNow();
    const otherDevice = await startSignedInDevice(server, { subject, os: 'ios' });
    await advanceDeviceTo(ringingDevice, '10:20');
    await advanceDeviceTo(otherDevice, '10:20');
    expect(isAlarmSounding(ringingDevice)).toBe(true);

    await answerAlarm(otherDevice, 'done');

    await expect.poll(() => isAlarmSounding(ringingDevice)).toBe(false);
  });

  it('stops at sign-out', async () => {
    const device = await startDeviceWithAlarm({});
    await advanceDeviceTo(device, '10:20');

    await device.services.session.signOut();
    await waitUntilIdle(device);

    expect(isAlarmSounding(device)).toBe(false);
  });

  it('becomes a notification if AlarmKit refuses it', async () => {
    const device = await startSignedInDevice(server, { os: 'ios' });
    device.platform.alarm.maxAlarmCount = 1;
    await createTaskDueAt(device, '10:10', { level: 'breakthrough' });
    await closeApp(device);

    await advanceDeviceTo(device, '10:30');

    expect(describeDeliveries(device)).toEqual(['10:30 Alarm · 20 min overdue']);
  });
});

describe('an alarm notification on iOS', () => {
  it('sounds in silent mode and repeats 10 times, 30 s apart', async () => {
    const device = await startDeviceWithAlarm(IOS_WITHOUT_ALARM_KIT);
    device.platform.permissions.isSilentMode = true;
    await closeApp(device);

    await advanceDeviceTo(device, '10:29');

    const { deliveries } = device.platform.notifications;
    const expected = Array.from({ length: 11 }, (_, index) => ({
      sound: 'alarm',
      instantMs: deliveries[0].instantMs + index * 30 * SECOND_MS,
    }));
    expect(deliveries).toMatchObject(expected);
  });

  it('keeps its repeats through a replan', async () => {
    const device = await startDeviceWithAlarm(IOS_WITHOUT_ALARM_KIT);
    await closeApp(device);
    await advanceDeviceTo(device, '10:21');

    device.platform.backgroundFetch.headlessTask.startRun();
    await advanceDeviceTo(device, '10:29');

    expect(device.platform.notifications.deliveries).toHaveLength(11);
  });

  it('stops repeating after its Snooze button', async () => {
    const device = await startDeviceWithAlarm(IOS_WITHOUT_ALARM_KIT);
    await closeApp(device);
    await advanceDeviceTo(device, '10:20');

    pressLatestNotification(device, 'snooze');
    await advanceDeviceTo(device, '10:29');

    expect(device.platform.notifications.deliveries).toHaveLength(1);
  });

  it.each(['denied', 'unavailable'] as const)(
    'is time-sensitive if critical alerts are %s',
    async criticalAlerts => {
      const device = await startDeviceWithAlarm({
        os: 'ios',
        permissionStatuses: { alarmKit: 'unavailable', criticalAlerts },
      });

      await advanceDeviceTo(device, '10:20');

      expect(device.platform.notifications.deliveries[0].notification.ios.interruptionLevel).toBe(
        'timeSensitive',
      );
    },
  );
});
