import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@duebell/core';
import { describe, expect, it, vi } from 'vitest';

import {
  advanceDeviceBy,
  advanceDeviceTo,
  createTaskDueAt,
  isAlarmSounding,
} from '../../../dev/testing/deviceAlerts';
import { createUserClient } from '../../../dev/testing/httpClient';
import { setUpDeviceServer } from '../../../dev/testing/setUpDeviceServer';
import { buildMutation, TEST_NOW } from '../../../dev/testing/taskFixtures';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { ServiceError } from './serviceError';

const server = await setUpDeviceServer();

/** Returns a device whose socket is open and whose start-up requests have ended. */
async function startConnectedDevice() {
  const subject = randomUUID();
  const credential = { provider: 'apple', identityToken: `test:${subject}` };
  const client = await createUserClient(server, credential);
  const device = new TestDevice(server);
  await device.startApp();
  const connection = new Promise(resolve => device.services.realtime.addConnectListener(resolve));
  await device.signIn(subject);
  await connection;
  await Promise.all([device.syncNow(), device.services.spaces.refreshContent()]);
  return { device, client, credential };
}

describe('in the foreground, the app', () => {
  it('signs out at once when the account is deleted on another device', async () => {
    const { device, client, credential } = await startConnectedDevice();

    await client.delete('/account', credential);

    await expect.poll(() => device.getState().account.sessionStatus).toBe('signedOut');
  });
});

describe('in the background, the app', () => {
  it('closes its socket', async () => {
    const { device } = await startConnectedDevice();
    const setEnabledSpy = vi.spyOn(device.services.realtime, 'setEnabled');

    device.platform.appLifecycle.setForeground(false);

    expect(setEnabledSpy).toHaveBeenLastCalledWith(false);
  });

  it('stops a ringing alarm when its task is done elsewhere', async () => {
    const { device, client } = await startConnectedDevice();
    const task = await createTaskDueAt(device, '10:10', { level: 'breakthrough' });
    device.platform.appLifecycle.setForeground(false);
    await advanceDeviceTo(device, '10:20');
    expect(isAlarmSounding(device)).toBe(true);

    await client.syncMutations([buildMutation('complete', task)]);

    await expect.poll(() => isAlarmSounding(device)).toBe(false);
  });

  it('does not read the clock each minute', async () => {
    const { device } = await startConnectedDevice();

    device.platform.appLifecycle.setForeground(false);
    await advanceDeviceBy(device, HOUR_MS);

    expect(device.getState().clock.nowMs).toBe(Date.parse(TEST_NOW));
  });

  it('does not retry a failed sync on a timer', async () => {
    const { device } = await startConnectedDevice();
    const postSpy = vi.spyOn(device.services.session.http, 'post');
    postSpy.mockRejectedValue(new ServiceError('server_error', 'status 503'));
    await device.syncNow();

    device.platform.appLifecycle.setForeground(false);
    await advanceDeviceBy(device, HOUR_MS);

    expect(postSpy).toHaveBeenCalledTimes(1);
  });

  it('does not fetch the Shared tab when it starts', async () => {
    const { device } = await startConnectedDevice();
    device.platform.appLifecycle.setForeground(false);

    const restart = device.restartApp();
    const getSpy = vi.spyOn(device.services.session.http, 'get');
    await restart;
    await device.syncNow();

    expect(getSpy).not.toHaveBeenCalled();
  });
});
