import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { createAgentClient } from '../../../../../dev/testing/agentClient';
import { createHttpClient } from '../../../../../dev/testing/httpClient';
import {
  pressButton,
  renderApp,
  server,
  startDevice,
  typeText,
} from '../../../../../dev/testing/renderApp';
import { chooseAccount, setSignInPrompt } from '../../../../../dev/testing/signInPrompt';
import { buildDraft } from '../../../../../dev/testing/taskFixtures';
import { renderTaskDetail } from '../../../../../dev/testing/taskForm';

/** The account has one synced task, and the prompt returns the same account. */
async function openSettings({ hasNetwork = true } = {}) {
  const subject = randomUUID();
  const device = await startDevice({ subject });
  setSignInPrompt(device, chooseAccount(subject));
  await device.services.taskEditor.createTask(buildDraft({ title: 'Pay rent' }));
  await device.syncNow();
  device.platform.connectivity.setHasNetwork(hasNetwork);
  await renderApp(device);
  await pressButton('Settings');
  return device;
}

async function confirmDeletion() {
  await pressButton('Delete Account');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete my account');
}

describe('Your name', () => {
  it.each([
    ['is saved', ' Noor ', 'Noor'],
    ['cannot be blank', ' ', 'Enter your name.'],
  ])('%s', async (_description, typedName, expectedText) => {
    await openSettings({ hasNetwork: false });
    await pressButton(/^Your name/);

    await typeText('Name', typedName);
    await pressButton('Save');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Export my data', () => {
  it('shares the account as a JSON file', async () => {
    const { sharedFiles } = (await openSettings()).platform.shareSheet;

    await pressButton('Export my data');

    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    expect(JSON.parse(sharedFiles[0].json).tasks).toMatchObject([{ title: 'Pay rent' }]);
  });

  it('reports that the phone is offline', async () => {
    await openSettings({ hasNetwork: false });

    await pressButton('Export my data');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});

describe('About', () => {
  it("shows the app's version", async () => {
    await openSettings({ hasNetwork: false });

    await pressButton('About');

    expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  it('returns to Sign in while offline', async () => {
    await openSettings({ hasNetwork: false });

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it("removes the Undo toast of the account's last edit", async () => {
    await renderTaskDetail();
    await pressButton('Complete');
    await pressButton('Settings');

    await pressButton('Sign out');
    await pressButton('Sign out anyway');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('warns about unsynced edits', async () => {
    const device = await openSettings({ hasNetwork: false });
    await act(() => device.services.taskEditor.createTask(buildDraft()));

    await pressButton('Sign out');

    expect(screen.getByText(/You will lose 1 change that hasn't synced/)).toBeOnTheScreen();
  });
});

describe('Delete Account', () => {
  afterEach(() => {
    server.context.identityProviders.apple.failsRevocation = false;
  });

  it('acceptance check 11: returns to Sign in, ends the token and starts an empty app', async () => {
    const { keychain } = (await openSettings()).platform;
    const agent = await createAgentClient(server, createHttpClient(server, keychain.sessionToken));

    await confirmDeletion();
    await screen.findByText('Your account was deleted.');
    const { statusCode } = await agent.get('/tasks');
    await pressButton('Sign in');

    expect(statusCode).toBe(401);
    expect(await screen.findByText('Nothing due. Add a reminder above.')).toBeOnTheScreen();
  });

  it('erases the alerts, storage and keychain', async () => {
    const { notifications, storage, keychain } = (await openSettings()).platform;

    await confirmDeletion();
    await screen.findByText('Your account was deleted.');

    expect(notifications.listPending()).toEqual([]);
    expect([...storage.values.keys()]).toEqual([]);
    expect(keychain.sessionToken).toBeNull();
  });

  it('shows "Deletion in progress" when the revocation fails', async () => {
    await openSettings();
    server.context.identityProviders.apple.failsRevocation = true;

    await confirmDeletion();

    expect(await screen.findByText(/^Deletion in progress/)).toBeOnTheScreen();
  });

  it('is disabled until DELETE is typed', async () => {
    await openSettings({ hasNetwork: false });
    await pressButton('Delete Account');

    await typeText('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('changes nothing while offline', async () => {
    const device = await openSettings({ hasNetwork: false });

    await confirmDeletion();

    expect(screen.getByRole('alert', { name: "You're offline" })).toBeOnTheScreen();
    expect(device.getState().taskQueue.confirmedTasks).toHaveLength(1);
  });

  it.each([
    ['a cancelled prompt', async () => null, /nothing was deleted/],
    ['another account', chooseAccount(randomUUID()), /different account/],
  ])('stops after %s', async (_description, requestCredential, expectedText) => {
    setSignInPrompt(await openSettings(), requestCredential);

    await confirmDeletion();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
