import { describe, expect, it, vi } from 'vitest';

import {
  advanceDeviceTo,
  countPendingAlerts,
  isAlarmSounding,
  listDueDeliveryTimes,
  waitUntilIdle,
} from '../../../../dev/testing/deviceAlerts';
import { createHttpClient } from '../../../../dev/testing/httpClient';
import { setUpDeviceServer } from '../../../../dev/testing/setUpDeviceServer';
import { startSignedInDevice } from '../../../../dev/testing/TestDevice';

const SYNC_TIMEOUT_MS = 10_000;

const server = await setUpDeviceServer();

/** Nothing here requests a sync: the running app learns of each change through its socket. */
async function startDeviceWithAgentTask(os: 'ios' | 'android', text: string) {
  const device = await startSignedInDevice(server, { os });
  const { secret } = await device.services.agentTokens.createToken({
    label: 'Laptop',
    scopes: ['write', 'complete'],
  });
  const agent = createHttpClient(server, secret);

  async function waitForStatus(status: string) {
    await vi.waitUntil(() => device.listTasks()[0]?.status === status, SYNC_TIMEOUT_MS);
    await waitUntilIdle(device);
  }

  const { body: task } = await agent.post('/tasks', { text });
  await waitForStatus('open');

  async function completeAsAgent() {
    await agent.post(`/tasks/${task.id}/complete`);
    await waitForStatus('done');
  }
  return { device, completeAsAgent };
}

describe.each(['ios', 'android'] as const)("an agent's task in the running app on %s", os => {
  it('alerts at its due time', async () => {
    const { device } = await startDeviceWithAgentTask(os, 'tablets today at 11am');

    await advanceDeviceTo(device, '11:00');

    expect(listDueDeliveryTimes(device)).toEqual(['2027-01-07T11:00']);
  });

  it('has no pending alert after the agent completes it', async () => {
    const { device, completeAsAgent } = await startDeviceWithAgentTask(os, 'tablets at 11am !!');
    expect(await countPendingAlerts(device)).toBeGreaterThan(0);

    await completeAsAgent();

    expect(await countPendingAlerts(device)).toBe(0);
  });

  it('stops ringing when the agent completes it', async () => {
    const { device, completeAsAgent } = await startDeviceWithAgentTask(os, 'tablets at 11am !!');
    await advanceDeviceTo(device, '11:10');
    expect(isAlarmSounding(device)).toBe(true);

    await completeAsAgent();

    expect(isAlarmSounding(device)).toBe(false);
  });
});
