import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, startDevice } from '../../../../dev/testing/renderApp';

async function renderWithFailingStorage() {
  const device = await startDevice();
  device.platform.storage.failsReads = true;
  await device.restartApp();
  await renderApp(device);
  return device;
}

describe('LoadFailureScreen', () => {
  it('is shown when the storage read fails', async () => {
    await renderWithFailingStorage();

    expect(screen.getByText(/couldn't open your reminders/)).toBeOnTheScreen();
  });

  it('restores the session when a retry succeeds', async () => {
    const device = await renderWithFailingStorage();
    device.platform.storage.failsReads = false;

    await pressButton('Try again');

    expect(device.getState().account.sessionStatus).toBe('signedIn');
  });
});
