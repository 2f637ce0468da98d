import { MINUTE_MS } from '@duebell/core';
import { describe, expect, it, vi } from 'vitest';

import { EVERY_DAY } from '../../../../dev/testing/alertFixtures';
import {
  advanceDeviceTo,
  countPendingAlerts,
  createTaskDueAt,
  describeDeliveries,
  listDueDeliveryTimes,
  openApp,
  waitUntilIdle,
} from '../../../../dev/testing/deviceAlerts';
import { setUpDeviceServer } from '../../../../dev/testing/setUpDeviceServer';
import { buildSchedule, resolveLocal } from '../../../../dev/testing/taskFixtures';
import { startSignedInDevice, type TestDevice } from '../../../../dev/testing/TestDevice';
import { showSharedNotification } from './sharedNotification';

const server = await setUpDeviceServer();

async function travelTo(device: TestDevice, timezone: string) {
  device.platform.clock.timezone = timezone;
  device.platform.appLifecycle.setForeground(true);
  await waitUntilIdle(device);
}

function getNativeWriteCount({ platform }: TestDevice) {
  return platform.notifications.writeCount + platform.alarm.writeCount;
}

describe.each(['ios', 'android'] as const)('alerts on %s', os => {
  function startDevice() {
    return startSignedInDevice(server, { os });
  }

  it('get a stronger sound at each step', async () => {
    const device = await startDevice();
    await createTaskDueAt(device, '11:00');

    await advanceDeviceTo(device, '11:35');

    const sounds = device.platform.notifications.deliveries.map(({ sound }) => sound);
    expect(sounds).toEqual(['heads_up', 'due', 'nudge', 'nudge', 'nudge', 'nudge_urgent']);
  });

  it('all have Done and Snooze 10 min', async () => {
    const device = await startDevice();

    await createTaskDueAt(device, '11:00');

    const buttonTexts = device.platform.notifications
      .listPending()
      .map(({ actions }) => actions.map(({ title }) => title).join());
    expect(new Set(buttonTexts)).toEqual(new Set(['Done,Snooze 10 min']));
  });

  it('show HTML in a title literally', async () => {
    const device = await startDevice();
    const title = 'Fix the <b> tag &amp; ship';

    await createTaskDueAt(device, '11:00', { title });

    expect(device.platform.notifications.listPending()[0].title).toBe(title);
  });

  it('get the new title after an edit', async () => {
    const device = await startDevice();
    const task = await createTaskDueAt(device, '10:20', { level: 'breakthrough' });

    await device.services.taskEditor.updateTask(task, { title: 'Renamed' });
    await advanceDeviceTo(device, '10:30');

    const { notifications, alarm } = device.platform;
    expect([...notifications.deliveries, ...alarm.firedAlarms].map(({ title }) => title)).toEqual([
      'Renamed',
      'Renamed',
    ]);
  });

  it('move when the quiet hours change', async () => {
    const device = await startDevice();
    await createTaskDueAt(device, '11:00');

    await device.services.settingsEditor.updateSettings({
      quietStart: '10:30',
      quietEnd: '12:00',
      quietDays: EVERY_DAY,
    });
    await advanceDeviceTo(device, '12:00');

    expect(describeDeliveries(device)).toEqual(['12:00 Quiet hours are over · 1 h overdue']);
  });

  it('fire in 2 min after a 1 h snooze and a reschedule to 2 min from now', async () => {
    const device = await startDevice();
    const task = await createTaskDueAt(device, '10:00');
    await device.services.taskEditor.snoozeTask(task, resolveLocal('2027-01-07T11:15'));

    await device.services.taskEditor.updateTask(task, {
      schedule: buildSchedule('2027-01-07T10:17'),
    });
    await advanceDeviceTo(device, '10:17');

    expect(describeDeliveries(device)).toEqual(['10:17 Due now']);
  });

  it('need no native write when nothing changed', async () => {
    const device = await startDevice();
    await createTaskDueAt(device, '11:00', { level: 'breakthrough', rrule: 'FREQ=DAILY' });
    const writeCount = getNativeWriteCount(device);

    await device.syncNow();
    await device.services.alerts.replan();

    expect(getNativeWriteCount(device)).toBe(writeCount);
  });

  it('still fire when their time passes during the replan', async () => {
    const device = await startDevice();
    const { alarm, clock } = device.platform;
    vi.spyOn(alarm, 'replaceScheduledAlarms').mockImplementationOnce(async () =>
      clock.advanceBy(MINUTE_MS),
    );

    await createTaskDueAt(device, '10:16', { level: 'breakthrough' });
    await advanceDeviceTo(device, '10:17');

    expect(describeDeliveries(device)).toEqual(['10:16 Due now']);
  });

  it('stay in the tray through a replan', async () => {
    const device = await startDevice();
    await createTaskDueAt(device, '10:20');
    await advanceDeviceTo(device, '10:21');

    await createTaskDueAt(device, '18:00');

    expect(device.platform.notifications.tray).toMatchObject([{ body: 'Due now' }]);
  });

  it.each([
    ['done', (editor, task) => editor.completeTask(task)],
    ['snoozed', (editor, task) => editor.snoozeTask(task, resolveLocal('2027-01-07T12:00'))],
    [
      'rescheduled',
      (editor, task) => editor.updateTask(task, { schedule: buildSchedule('2027-01-07T12:00') }),
    ],
    ['skipped', (editor, task) => editor.skipTask(task)],
    ['deleted', (editor, task) => editor.deleteSeries(task)],
  ])('leave the tray and stop ringing when the task is %s', async (_change, editTask) => {
    const device = await startDevice();
    const task = await createTaskDueAt(device, '10:20', { level: 'breakthrough' });
    await advanceDeviceTo(device, '10:31');

    await editTask(device.services.taskEditor, task);
    await waitUntilIdle(device);

    expect([...device.platform.notifications.tray, ...device.platform.alarm.ringingAlarms]).toEqual(
      [],
    );
  });

  it('are all cancelled by sign-out', async () => {
    const device = await startDevice();
    await createTaskDueAt(device, '11:00', { level: 'breakthrough' });

    await device.services.session.signOut();
    await waitUntilIdle(device);

    expect(await countPendingAlerts(device)).toBe(0);
  });

  it('continue while the session is expired', async () => {
    const device = await startDevice();
    await createTaskDueAt(device, '10:20');
    await device.platform.keychain.deleteSessionToken();
    await openApp(device);
    await expect.poll(() => device.getState().account.sessionStatus).toBe('expired');

    await advanceDeviceTo(device, '10:20');

    expect(describeDeliveries(device)).toEqual(['10:20 Due now']);
  });

  it('are not cancelled when the storage cannot be read', async () => {
    const device = await startDevice();
    await createTaskDueAt(device, '11:00', { level: 'gentle' });
    device.platform.storage.failsReads = true;
    await openApp(device);
    device.platform.storage.failsReads = false;

    await device.services.alerts.replan();

    expect(await countPendingAlerts(device)).toBe(5);
  });

  it.each([
    ['floating', '2027-01-08T08:00'],
    ['fixed', '2027-01-08T02:00'],
  ] as const)('of a %s 08:00 Berlin task fire at %s in New York', async (tzMode, expectedTime) => {
    const device = await startDevice();
    await createTaskDueAt(device, '2027-01-08T08:00', { tzMode, level: 'gentle' });

    await travelTo(device, 'America/New_York');
    await advanceDeviceTo(device, '2027-01-08T09:00');

    expect(listDueDeliveryTimes(device)).toEqual([expectedTime]);
  });

  it('fire exactly once for a due time that travel skipped', async () => {
    const device = await startDevice();
    await createTaskDueAt(device, '12:00', { level: 'gentle' });

    await travelTo(device, 'Asia/Tokyo');
    await device.syncNow();
    await advanceDeviceTo(device, '18:16');
    await openApp(device);
    await advanceDeviceTo(device, '21:00');

    expect(describeDeliveries(device)).toEqual(['18:15 6 h 15 min overdue']);
  });

  it.each([
    ['outside', [], 'default'],
    ['inside', EVERY_DAY, null],
  ])(
    'about a shared task follow the quiet hours when %s them',
    async (_position, quietDays, sound) => {
      const device = await startDevice();
      await device.services.settingsEditor.updateSettings({
        quietStart: '10:00',
        quietEnd: '11:00',
        quietDays,
      });

      await showSharedNotification(device.services, {
        id: 'event',
        title: 'Alex',
        body: 'Finished <rent>',
      });

      expect(device.platform.notifications.tray).toMatchObject([
        { body: 'Finished <rent>', sound },
      ]);
    },
  );
});
