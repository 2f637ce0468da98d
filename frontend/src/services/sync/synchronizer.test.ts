import { randomUUID } from 'node:crypto';

import { SECOND_MS } from '@duebell/core';
import { describe, expect, it, vi } from 'vitest';

import { createUserClient } from '../../../../dev/testing/httpClient';
import { setUpDeviceServer } from '../../../../dev/testing/setUpDeviceServer';
import {
  buildCreateMutation,
  buildDraft,
  buildMutation,
} from '../../../../dev/testing/taskFixtures';
import { startSignedInDevice } from '../../../../dev/testing/TestDevice';
import { ServiceError } from '../serviceError';

const server = await setUpDeviceServer();

async function startOfflineDevice() {
  const subject = randomUUID();
  const client = await createUserClient(server, { identityToken: `test:${subject}` });
  const device = await startSignedInDevice(server, { subject });
  device.platform.connectivity.setHasNetwork(false);

  function reconnectAndSync() {
    device.platform.connectivity.setHasNetwork(true);
    return device.syncNow();
  }
  async function listServerTasks() {
    return (await client.syncMutations()).tasks;
  }
  return {
    device,
    client,
    taskEditor: device.services.taskEditor,
    reconnectAndSync,
    listServerTasks,
  };
}

describe('synchronizer', () => {
  it('replays the queue in order on reconnect', async () => {
    const { device, taskEditor, listServerTasks } = await startOfflineDevice();
    const task = await taskEditor.createTask(buildDraft());
    await taskEditor.updateTask(task, { title: 'Second' });
    await taskEditor.updateTask(task, { title: 'Third' });

    device.platform.connectivity.setHasNetwork(true);

    await expect.poll(listServerTasks).toMatchObject([{ title: 'Third' }]);
  });

  it('splits a queue that exceeds the request limits', async () => {
    const { taskEditor, reconnectAndSync, listServerTasks } = await startOfflineDevice();
    const draft = buildDraft({ notes: '€'.repeat(2000), dueAt: null });
    await Promise.all(Array.from({ length: 210 }, () => taskEditor.createTask(draft)));

    await reconnectAndSync();

    expect(await listServerTasks()).toHaveLength(210);
  });

  it('reads every page of changes', async () => {
    const { device, client, reconnectAndSync } = await startOfflineDevice();
    for (let batchIndex = 0; batchIndex < 4; batchIndex += 1) {
      await client.syncMutations(
        Array.from({ length: 200 }, () => buildCreateMutation({ dueAt: null })),
      );
    }

    await reconnectAndSync();

    expect(device.listTasks()).toHaveLength(800);
  });

  it('retries a failed request after a delay', async () => {
    const device = await startSignedInDevice(server);
    device.services.realtime.setEnabled(false);
    const postSpy = vi.spyOn(device.services.session.http, 'post');
    postSpy.mockRejectedValue(new ServiceError('server_error', 'status 503'));
    await device.services.taskEditor.createTask(buildDraft());
    await device.syncNow();
    postSpy.mockRestore();

    device.platform.clock.advanceBy(8 * SECOND_MS);

    await expect.poll(() => device.getState().taskQueue.confirmedTasks).toHaveLength(1);
  });

  it('downloads everything again when its cursor is ahead of the server', async () => {
    const { device, client, reconnectAndSync } = await startOfflineDevice();
    await client.syncMutations([buildCreateMutation()]);
    device.platform.storage.values.set('cursor', '999');
    await device.restartApp();

    await reconnectAndSync();

    expect(device.listTasks()).toHaveLength(1);
  });
});

describe('one rejected mutation among good ones', () => {
  async function syncQueueWithRejection() {
    const { device, client, taskEditor, reconnectAndSync } = await startOfflineDevice();
    const task = await taskEditor.createTask(buildDraft({ title: 'Deleted elsewhere' }));
    await reconnectAndSync();
    device.platform.connectivity.setHasNetwork(false);
    await client.syncMutations([buildMutation('delete', task)]);
    await taskEditor.createTask(buildDraft({ title: 'Before' }));
    await taskEditor.completeTask(task);
    await taskEditor.createTask(buildDraft({ title: 'After' }));
    await reconnectAndSync();
    return device;
  }

  it('does not block the others', async () => {
    const device = await syncQueueWithRejection();

    const titles = device.getState().taskQueue.confirmedTasks.map(task => task.title);
    expect(titles).toEqual(expect.arrayContaining(['Before', 'After']));
  });

  it('is reported, also after a restart', async () => {
    const device = await syncQueueWithRejection();

    await device.restartApp();

    expect(device.getState().taskQueue.rejectedEdits).toMatchObject([
      { code: 'task_deleted', taskTitle: 'Deleted elsewhere' },
    ]);
  });

  it('is discarded and reported when the server finds it invalid', async () => {
    const { device, taskEditor, reconnectAndSync } = await startOfflineDevice();
    // Simulates a timezone that the phone knows and the server does not.
    device.services.session.http.interceptors.request.use(config => ({
      ...config,
      data:
        config.data &&
        JSON.parse(JSON.stringify(config.data).replace('Asia/Tokyo', 'Asia/Unknown')),
    }));
    await taskEditor.createTask(
      buildDraft({ title: 'Invalid', tzMode: 'fixed', tz: 'Asia/Tokyo' }),
    );
    await taskEditor.createTask(buildDraft({ title: 'Valid' }));

    await reconnectAndSync();

    expect(device.getState().taskQueue).toMatchObject({
      confirmedTasks: [{ title: 'Valid' }],
      rejectedEdits: [{ taskTitle: 'Invalid' }],
    });
  });
});
