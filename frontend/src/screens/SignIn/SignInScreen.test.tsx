import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@duebell/core';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton, renderApp, server, startDevice } from '../../../../dev/testing/renderApp';
import { chooseAccount, setSignInPrompt } from '../../../../dev/testing/signInPrompt';
import { buildDraft } from '../../../../dev/testing/taskFixtures';
import { TestDevice } from '../../../../dev/testing/TestDevice';

async function startSignedOutDevice(requestCredential = chooseAccount(randomUUID())) {
  const device = new TestDevice(server, { os: Platform.OS });
  setSignInPrompt(device, requestCredential);
  await device.startApp();
  return device;
}

/** The device has one unsynced task, and its prompt returns another account. */
async function renderExpiredApp() {
  const device = await startDevice();
  setSignInPrompt(device, chooseAccount(randomUUID()));
  server.clock.advanceBy(181 * DAY_MS);
  await device.services.taskEditor.createTask(buildDraft());
  await device.syncNow();
  await renderApp(device);
  return device;
}

describe('SignInScreen', () => {
  it('leads to Home', async () => {
    await renderApp(await startSignedOutDevice());

    await pressButton('Sign in');

    expect(await screen.findByText('Nothing due. Add a reminder above.')).toBeOnTheScreen();
  });

  it.each([
    ['pending', () => new Promise(() => undefined), /Signing in/],
    ['cancelled', async () => null, /was cancelled/],
    ['failing', () => Promise.reject(new Error('1000')), /couldn't sign you in/],
    ['refused', async () => ({ provider: 'apple', identityToken: 'invalid' }), /couldn't confirm/],
  ])('reports a %s sign-in', async (_description, requestCredential, expectedText) => {
    await renderApp(await startSignedOutDevice(requestCredential));

    await pressButton('Sign in');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('reports that the phone is offline', async () => {
    const device = await startSignedOutDevice();
    device.platform.connectivity.setHasNetwork(false);
    await renderApp(device);

    await pressButton('Sign in');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});

describe('an expired session with an unsynced edit', () => {
  it('says that the edit is kept', async () => {
    await renderExpiredApp();

    expect(screen.getByText(/still on this phone, with 1 change/)).toBeOnTheScreen();
  });

  it('keeps the edit when the switch to another account is cancelled', async () => {
    const device = await renderExpiredApp();
    await pressButton('Sign in');

    await pressButton('Cancel');

    expect(device.getState().taskQueue.pendingMutations).toHaveLength(1);
  });

  it('discards the edit when the switch is confirmed', async () => {
    await renderExpiredApp();
    await pressButton('Sign in');

    await pressButton('Switch anyway');

    expect(await screen.findByText('Nothing due. Add a reminder above.')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  const renderError = new Error('simulated render failure');
  let consoleSpy: jest.SpyInstance;

  beforeEach(() => {
    // React logs each error that a boundary catches.
    consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleSpy.mockRestore());

  async function renderFailingApp() {
    const device = await startSignedOutDevice();
    device.platform.signIn.SignInButton = () => {
      throw renderError;
    };
    await renderApp(device);
    return device;
  }

  it('is sent to the crash reporter', async () => {
    const device = await renderFailingApp();

    expect(device.platform.crashReporter.reportedErrors).toEqual([renderError]);
  });

  it('offers to render the screen again', async () => {
    const device = await renderFailingApp();
    setSignInPrompt(device, async () => null);

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
