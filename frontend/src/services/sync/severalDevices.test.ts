import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@duebell/core';
import { describe, expect, it } from 'vitest';

import { markMissedTasks, purgeDeletedTasks } from '../../../../backend/src/tasks/jobs';
import { setUpDeviceServer } from '../../../../dev/testing/setUpDeviceServer';
import { buildDraft, resolveLocal, TEST_NOW } from '../../../../dev/testing/taskFixtures';
import { startSignedInDevice } from '../../../../dev/testing/TestDevice';
import { selectSettings } from '../../redux/selectors/accountSelectors';

const server = await setUpDeviceServer();

/** Both devices hold `task`. The phone is online and the tablet is offline. */
async function startDevicePair(draft = {}) {
  const subject = randomUUID();
  const phone = await startSignedInDevice(server, { subject });
  const task = await phone.services.taskEditor.createTask(buildDraft(draft));
  await phone.syncNow();
  const tablet = await startSignedInDevice(server, { subject });
  tablet.platform.connectivity.setHasNetwork(false);

  async function syncBoth() {
    await phone.syncNow();
    tablet.platform.connectivity.setHasNetwork(true);
    await tablet.syncNow();
    await phone.syncNow();
  }
  function advanceClocks(durationMs) {
    [server.clock, phone.platform.clock, tablet.platform.clock].forEach(clock =>
      clock.advanceBy(durationMs),
    );
  }
  return { phone, tablet, task, syncBoth, advanceClocks };
}

describe('sync between devices', () => {
  it('delivers an edit to a connected device without a request from its user', async () => {
    const { phone, tablet, task, syncBoth } = await startDevicePair();
    await syncBoth();

    await phone.services.taskEditor.completeTask(task);

    await expect.poll(() => tablet.listTasks()).toMatchObject([{ status: 'done' }]);
  });

  it('creates one successor when two devices complete the same occurrence', async () => {
    const { phone, tablet, task, syncBoth } = await startDevicePair({ rrule: 'FREQ=DAILY' });
    await phone.services.taskEditor.completeTask(task);
    await tablet.services.taskEditor.completeTask(task);

    await syncBoth();

    expect(tablet.listTasks()).toMatchObject([
      { status: 'done' },
      { status: 'open', dueAt: resolveLocal('2027-01-08T18:00') },
    ]);
  });

  it('ends a task as done when it was done offline in time and synced after the missed job', async () => {
    const { phone, tablet, task, syncBoth, advanceClocks } = await startDevicePair();
    await tablet.services.taskEditor.completeTask(task);
    advanceClocks(2 * DAY_MS);
    await markMissedTasks(server.context);

    await syncBoth();

    expect(phone.listTasks()).toMatchObject([
      { status: 'done', completedAt: TEST_NOW, missedAt: null },
    ]);
  });

  it('does not reopen a task done on one device when another edits its title', async () => {
    const { phone, tablet, task, syncBoth, advanceClocks } = await startDevicePair();
    await phone.services.taskEditor.completeTask(task);
    advanceClocks(MINUTE_MS);
    await tablet.services.taskEditor.updateTask(task, { title: 'Edited' });

    await syncBoth();

    expect(phone.listTasks()).toMatchObject([{ status: 'done', title: 'Edited' }]);
  });

  it('keeps the later title although it reaches the server first', async () => {
    const { phone, tablet, task, syncBoth, advanceClocks } = await startDevicePair();
    await tablet.services.taskEditor.updateTask(task, { title: 'Earlier' });
    advanceClocks(MINUTE_MS);
    await phone.services.taskEditor.updateTask(task, { title: 'Later' });

    await syncBoth();

    expect(tablet.listTasks()).toMatchObject([{ title: 'Later' }]);
  });

  it.each([0, 8])(
    'does not bring back a task that was deleted %i days before an edit syncs',
    async dayCount => {
      const { phone, tablet, task, syncBoth } = await startDevicePair({ rrule: 'FREQ=DAILY' });
      await phone.services.taskEditor.deleteSeries(task);
      await phone.syncNow();
      await tablet.services.taskEditor.updateTask(task, { title: 'Edited' });
      server.clock.advanceBy(dayCount * DAY_MS);
      await purgeDeletedTasks(server.context);

      await syncBoth();

      expect([...phone.listTasks(), ...tablet.listTasks()]).toEqual([]);
    },
  );

  it('merges settings that changed on both devices', async () => {
    const { phone, tablet, syncBoth, advanceClocks } = await startDevicePair();
    await tablet.services.settingsEditor.updateSettings({ theme: 'light', defaultNudgeMin: 30 });
    advanceClocks(MINUTE_MS);
    await phone.services.settingsEditor.updateSettings({ theme: 'dark' });

    await syncBoth();

    expect(selectSettings(phone.getState())).toMatchObject({ theme: 'dark', defaultNudgeMin: 30 });
  });

  it('keeps a settings change from a device whose clock is behind', async () => {
    const { phone, tablet, syncBoth } = await startDevicePair();
    await phone.services.settingsEditor.updateSettings({ theme: 'dark' });
    await syncBoth();
    tablet.platform.clock.advanceBy(-MINUTE_MS);
    await tablet.services.settingsEditor.updateSettings({ theme: 'light' });

    await syncBoth();

    expect(selectSettings(phone.getState()).theme).toBe('light');
  });
});

describe('a timezone change', () => {
  const dueInNewYork = resolveLocal('2027-01-07T18:00', 'America/New_York');

  async function movePhoneToNewYork() {
    const devices = await startDevicePair();
    devices.phone.platform.clock.timezone = 'America/New_York';
    devices.advanceClocks(MINUTE_MS);
    await expect
      .poll(() => devices.phone.getState().account.user.timezone)
      .toBe('America/New_York');
    await devices.syncBoth();
    return devices;
  }

  it('moves a floating task on the server', async () => {
    const { phone } = await movePhoneToNewYork();

    expect(phone.getState().taskQueue.confirmedTasks).toMatchObject([{ dueAt: dueInNewYork }]);
  });

  it('leaves the task at its local time on a device that did not travel', async () => {
    const { tablet } = await movePhoneToNewYork();

    expect(tablet.listTasks()).toMatchObject([{ dueAt: resolveLocal('2027-01-07T18:00') }]);
  });
});
