import { setImmediate } from 'node:timers/promises';

import type { TaskDraft } from '@duebell/core';

import { formatLocal } from './alertFixtures';
import { buildDraft, buildSchedule, resolveLocal, TEST_NOW } from './taskFixtures';
import { startSignedInDevice, type SignedInDeviceOptions, type TestDevice } from './TestDevice';
import type { TestServer } from './testServer';

/** Accepts "YYYY-MM-DDTHH:mm", or "HH:mm" on the day of `TEST_NOW`. */
function toLocalDateTime(localTime: string) {
  return localTime.includes('T') ? localTime : `${TEST_NOW.slice(0, 10)}T${localTime}`;
}

/** Waits until replans and headless tasks have ended. Like the OS, it starts a killed app for a task. */
export async function waitUntilIdle(device: TestDevice) {
  // The fakes resolve in microtasks, so a replan ends within one turn of the event loop.
  await setImmediate();
  const headlessTasks = device.listHeadlessTasks();
  if (headlessTasks.some(task => task.needsProcess())) {
    await device.startApp();
    await waitUntilIdle(device);
    device.killApp();
    return;
  }
  const activeRuns = headlessTasks.flatMap(task => task.listActiveRuns());
  if (activeRuns.length > 0) {
    await Promise.all(activeRuns);
    await waitUntilIdle(device);
  }
}

export async function startOfflineDevice(server: TestServer, options?: SignedInDeviceOptions) {
  const device = await startSignedInDevice(server, options);
  device.platform.connectivity.setHasNetwork(false);
  await waitUntilIdle(device);
  return device;
}

/** Ends the app's process. From then on it runs only for headless tasks. */
export async function closeApp(device: TestDevice) {
  await waitUntilIdle(device);
  device.platform.appLifecycle.setForeground(false);
  device.killApp();
}

export async function openApp(device: TestDevice) {
  device.platform.appLifecycle.setForeground(true);
  await device.restartApp();
  await waitUntilIdle(device);
}

export async function advanceDeviceBy(device: TestDevice, durationMs: number) {
  const endMs = device.platform.clock.getNow().getTime() + durationMs;
  do {
    await waitUntilIdle(device);
  } while (device.platform.clock.runNextTimer(endMs));
}

export function resolveDeviceTime({ platform }: TestDevice, localTime: string) {
  return resolveLocal(toLocalDateTime(localTime), platform.clock.timezone);
}

/** Moves the device's clock to `localTime` and lets the app react to everything on the way. */
export function advanceDeviceTo(device: TestDevice, localTime: string) {
  const endMs = Date.parse(resolveDeviceTime(device, localTime));
  return advanceDeviceBy(device, endMs - device.platform.clock.getNow().getTime());
}

/** Creates a firm task with a 15-minute heads-up and a 10-minute nudge interval. */
export async function createTaskDueAt(
  device: TestDevice,
  localTime: string,
  overrides: Partial<TaskDraft> = {},
) {
  const draft = buildDraft({ ...buildSchedule(toLocalDateTime(localTime)), ...overrides });
  const task = await device.services.taskEditor.createTask(draft);
  await waitUntilIdle(device);
  return task;
}

/** Returns "10:30 Due now" and the like for every notification that was shown. */
export function describeDeliveries({ platform }: TestDevice) {
  return platform.notifications.deliveries.map(
    ({ instantMs, body }) => `${formatLocal(instantMs, platform.clock.timezone).slice(11)} ${body}`,
  );
}

/** Returns the local time ("YYYY-MM-DDTHH:mm") of each on-time due alert that was shown. */
export function listDueDeliveryTimes({ platform }: TestDevice) {
  return platform.notifications.deliveries
    .filter(({ body }) => body === 'Due now')
    .map(({ instantMs }) => formatLocal(instantMs, platform.clock.timezone));
}

export function pressLatestNotification({ platform }: TestDevice, actionId?: 'done' | 'snooze') {
  platform.notifications.pressNotification(platform.notifications.deliveries.at(-1), actionId);
}

export function isAlarmSounding({ platform }: TestDevice) {
  return platform.alarm.isLooping() || platform.alarmSound.isLooping();
}

export async function countPendingAlerts({ platform }: TestDevice) {
  return (
    platform.notifications.listPending().length +
    (await platform.alarm.listScheduledAlarms()).length
  );
}
