import { DAY_MS, HOUR_MS } from '@duebell/core';
import { describe, expect, it } from 'vitest';

import { setUpDeviceServer } from '../../../../dev/testing/setUpDeviceServer';
import { buildDraft } from '../../../../dev/testing/taskFixtures';
import { startSignedInDevice } from '../../../../dev/testing/TestDevice';

const server = await setUpDeviceServer();

async function startDeviceWithTask(draft = {}) {
  const device = await startSignedInDevice(server);
  const task = await device.services.taskEditor.createTask(buildDraft(draft));
  await device.syncNow();
  return { device, task, taskEditor: device.services.taskEditor, storage: device.platform.storage };
}

describe('an edit', () => {
  it('survives when the app is killed right after it', async () => {
    const { device, task, taskEditor } = await startDeviceWithTask();

    await taskEditor.completeTask(task);
    await device.restartApp();

    await expect
      .poll(() => device.getState().taskQueue.confirmedTasks)
      .toMatchObject([{ status: 'done' }]);
  });

  it('keeps its queue position when the clock moved backwards', async () => {
    const { device, task, taskEditor } = await startDeviceWithTask();
    device.platform.connectivity.setHasNetwork(false);
    await taskEditor.updateTask(task, { title: 'First' });
    device.platform.clock.advanceBy(-HOUR_MS);
    await taskEditor.updateTask(task, { title: 'Second' });

    await device.restartApp();

    expect(device.listTasks()).toMatchObject([{ title: 'Second' }]);
  });

  it('is refused and changes nothing when the storage write fails', async () => {
    const { device, task, taskEditor, storage } = await startDeviceWithTask();
    storage.failsWrites = true;

    await expect(taskEditor.completeTask(task)).rejects.toThrow('storage failure');

    expect(device.listTasks()).toMatchObject([{ status: 'open' }]);
  });

  it('restores the original due time when it undoes a synced completion', async () => {
    const { device, task, taskEditor } = await startDeviceWithTask({ rrule: 'FREQ=DAILY' });
    await taskEditor.completeTask(task);
    await device.syncNow();

    await taskEditor.reopenTask(task);
    await device.syncNow();
    await device.restartApp();

    expect(device.listTasks()).toMatchObject([{ status: 'open', dueAt: buildDraft().dueAt }]);
  });
});

describe('loading local data', () => {
  it('writes nothing when the read fails', async () => {
    const { device, storage } = await startDeviceWithTask();
    device.killApp();
    const expectedValues = new Map(storage.values);
    storage.failsReads = true;

    await device.startApp();
    await device.syncNow();

    expect(storage.values).toEqual(expectedValues);
  });

  it('fails for a newer format version', async () => {
    const { device, storage } = await startDeviceWithTask();
    storage.values.set('formatVersion', '2');

    await device.restartApp();

    expect(device.getState().account.sessionStatus).toBe('loadFailed');
  });

  it('downloads a task again when its stored value is invalid', async () => {
    const { device, task, storage } = await startDeviceWithTask();
    device.killApp();
    storage.values.set(`task/${task.id}`, '{"title":');

    await device.startApp();
    await device.syncNow();

    expect(device.listTasks()).toMatchObject([{ id: task.id }]);
  });

  it('reports an invalid stored mutation', async () => {
    const { device, storage } = await startDeviceWithTask();
    storage.values.set('mutation/1', '{}');

    await device.restartApp();

    expect(device.getState().taskQueue.rejectedEdits).toMatchObject([{ code: 'edit_unreadable' }]);
  });
});

describe('history', () => {
  it('leaves the storage after 30 days', async () => {
    const { device, task, taskEditor, storage } = await startDeviceWithTask();
    await taskEditor.completeTask(task);
    await device.syncNow();
    device.killApp();
    device.platform.clock.advanceBy(31 * DAY_MS);
    await device.startApp();

    await device.syncNow();

    expect(storage.values.has(`task/${task.id}`)).toBe(false);
  });
});
