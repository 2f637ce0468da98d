import { act } from '@testing-library/react-native';

import { pressLatestNotification, resolveDeviceTime } from './deviceAlerts';
import { flushAnimationFrame, pressButton, renderApp, startDevice, typeText } from './renderApp';
import type { SignedInDeviceOptions, TestDevice } from './TestDevice';

/** Alerts need no network, and without one no sync races the test. */
export async function renderOfflineDevice(options: SignedInDeviceOptions = {}) {
  const device = await startDevice(options);
  device.platform.connectivity.setHasNetwork(false);
  await renderApp(device);
  return device;
}

export async function addReminder(text: string) {
  await typeText('Quick add', text);
  await pressButton('Add reminder');
}

/** Moves the clock in one batch, so that the screens render once and not for each minute. */
export async function advanceAppTo(device: TestDevice, localTime: string) {
  await act(async () => device.platform.clock.advanceTo(resolveDeviceTime(device, localTime)));
}

export async function tapLatestNotification(device: TestDevice) {
  await act(async () => pressLatestNotification(device));
  await flushAnimationFrame();
}
