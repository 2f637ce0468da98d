import { DAY_MS } from '@duebell/core';
import { describe, expect, it, vi } from 'vitest';

import { sendPendingPushes } from '../../../../backend/src/push/jobs';
import { markMissedTasks } from '../../../../backend/src/tasks/jobs';
import { closeApp, waitUntilIdle } from '../../../../dev/testing/deviceAlerts';
import { startMemberDevice } from '../../../../dev/testing/memberDevice';
import { setUpDeviceServer } from '../../../../dev/testing/setUpDeviceServer';
import {
  createAcceptedAssignment,
  createPendingRequest,
} from '../../../../dev/testing/spaceFixtures';
import type { TestDevice } from '../../../../dev/testing/TestDevice';

const server = await setUpDeviceServer();

const REQUEST_TEXT = 'Alex asked you: “Pay rent”';

function listShownTexts(device: TestDevice) {
  return device.platform.notifications.deliveries.map(notification => notification.body);
}

/** Starts the device of an assignee whose push has not been sent yet. */
async function startAssigneeDevice() {
  const { assignee } = await createPendingRequest(server);
  return startMemberDevice(server, assignee);
}

describe('a push', () => {
  it('is shown at once by a connected app', async () => {
    const device = await startAssigneeDevice();

    await sendPendingPushes(server.context);

    await expect.poll(() => listShownTexts(device)).toEqual([REQUEST_TEXT]);
  });

  it('is shown by a closed app at its next background fetch', async () => {
    const device = await startAssigneeDevice();
    await closeApp(device);
    await sendPendingPushes(server.context);

    device.platform.backgroundFetch.headlessTask.startRun();
    await waitUntilIdle(device);

    expect(listShownTexts(device)).toEqual([REQUEST_TEXT]);
  });

  it('is not shown again after a restart', async () => {
    const device = await startAssigneeDevice();
    await sendPendingPushes(server.context);
    await device.syncNow();

    await device.restartApp();
    await device.syncNow();

    expect(listShownTexts(device)).toEqual([REQUEST_TEXT]);
  });

  it('is shown at the next sync if showing it failed', async () => {
    const device = await startAssigneeDevice();
    vi.spyOn(device.platform.notifications, 'displayNotification').mockRejectedValueOnce(
      new Error('displayNotification failed'),
    );
    await sendPendingPushes(server.context);
    await device.syncNow();

    await device.syncNow();

    expect(listShownTexts(device)).toEqual([REQUEST_TEXT]);
  });

  it('is silent in quiet hours', async () => {
    const device = await startAssigneeDevice();
    await device.services.settingsEditor.updateSettings({
      quietStart: '09:00',
      quietEnd: '12:00',
      quietDays: [4],
    });

    await sendPendingPushes(server.context);
    await device.syncNow();

    expect(device.platform.notifications.deliveries).toMatchObject([{ sound: null }]);
  });

  it('tells the assigner of a missed task exactly once', async () => {
    const { assigner } = await createAcceptedAssignment(server);
    await sendPendingPushes(server.context);
    const device = await startMemberDevice(server, assigner);
    server.clock.advanceBy(2 * DAY_MS);

    for (let runCount = 0; runCount < 2; runCount += 1) {
      await markMissedTasks(server.context);
      await sendPendingPushes(server.context);
      await device.syncNow();
    }

    expect(listShownTexts(device)).toEqual(['Noor missed “Pay rent”']);
  });
});
