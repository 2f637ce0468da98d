import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DuebellApp } from '../../frontend/src/DuebellApp';
import { startSignedInDevice, type SignedInDeviceOptions, type TestDevice } from './TestDevice';
import type { TestServer } from './testServer';

/** The backend that the Jest environment started for this test file. */
export const server: TestServer = globalThis.testServer;

/** Starts a signed-in device, as the platform of the running Jest project. */
export function startDevice(options: SignedInDeviceOptions = {}) {
  return startSignedInDevice(server, { os: Platform.OS, ...options });
}

/** FlashList updates its state one animation frame after it mounts. */
export function flushAnimationFrame() {
  return act(() => new Promise(resolve => requestAnimationFrame(resolve)));
}

export async function renderApp(device: TestDevice) {
  render(<DuebellApp services={device.services} />);
  await act(async () => undefined);
  await flushAnimationFrame();
}

/** Presses the control, then flushes the work that does not wait for the network. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
  await flushAnimationFrame();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
