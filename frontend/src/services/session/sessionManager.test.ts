import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@duebell/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { holdLock } from '../../../../dev/testing/databaseFaults';
import { createHttpClient, createUserClient } from '../../../../dev/testing/httpClient';
import { setUpDeviceServer } from '../../../../dev/testing/setUpDeviceServer';
import { buildDraft } from '../../../../dev/testing/taskFixtures';
import { startSignedInDevice } from '../../../../dev/testing/TestDevice';

const server = await setUpDeviceServer();

function buildCredential(subject = randomUUID()) {
  return { provider: 'apple', identityToken: `test:${subject}` };
}

async function startDeviceWithTask() {
  const subject = randomUUID();
  const device = await startSignedInDevice(server, { subject });
  await device.services.taskEditor.createTask(buildDraft());
  await device.syncNow();
  return { device, credential: buildCredential(subject) };
}

async function startExpiredDevice() {
  const { device, credential } = await startDeviceWithTask();
  server.clock.advanceBy(181 * DAY_MS);
  await device.syncNow();
  return { device, credential };
}

describe('an expired session', () => {
  it('stays expired after a restart', async () => {
    const { device } = await startExpiredDevice();

    await device.restartApp();

    expect(device.getState().account.sessionStatus).toBe('expired');
  });

  it('sends its unsynced edits when the same user signs in again', async () => {
    const { device, credential } = await startExpiredDevice();
    await device.services.settingsEditor.updateSettings({ theme: 'dark' });

    await device.services.session.signIn(credential);
    await device.syncNow();

    expect((await createUserClient(server, credential)).user.theme).toBe('dark');
  });

  it('does not pass its tasks to another user', async () => {
    const { device } = await startExpiredDevice();
    await device.services.taskEditor.createTask(buildDraft());

    await device.services.session.signIn(buildCredential(), async () => true);
    await device.syncNow();

    expect(device.listTasks()).toEqual([]);
  });

  it('needs no confirmation to be replaced if everything is synced', async () => {
    const { device } = await startExpiredDevice();
    const confirmDiscard = vi.fn();

    await device.services.session.signIn(buildCredential(), confirmDiscard);

    expect(confirmDiscard).not.toHaveBeenCalled();
  });
});

describe('the keychain', () => {
  it.each([
    ['keeps the session while it is locked', { isLocked: true }, 'signedIn'],
    ['expires the session if the token is gone', { sessionToken: null }, 'expired'],
  ])('%s', async (_description, keychainState, expectedStatus) => {
    const { device } = await startDeviceWithTask();
    Object.assign(device.platform.keychain, keychainState);

    await device.restartApp();
    await device.syncNow();

    expect(device.getState().account.sessionStatus).toBe(expectedStatus);
  });
});

describe('signOut', () => {
  it('erases the storage and the keychain', async () => {
    const { device } = await startDeviceWithTask();

    await device.services.session.signOut();

    expect([...device.platform.storage.values.keys()]).toEqual([]);
    expect(device.platform.keychain.sessionToken).toBeNull();
  });

  it('ends the session on the server', async () => {
    const { device } = await startDeviceWithTask();
    const client = createHttpClient(server, device.platform.keychain.sessionToken);

    await device.services.session.signOut();

    await expect.poll(() => client.get('/account')).toMatchObject({ statusCode: 401 });
  });

  it('does not wait for the server', async () => {
    const { device } = await startDeviceWithTask();
    const lock = await holdLock(server.databaseUrl, 'LOCK sessions IN SHARE MODE');
    onTestFinished(lock.releaseLock);
    const handleSignedOut = vi.fn();

    device.services.session.signOut().then(handleSignedOut);
    await lock.waitForBlockedQuery();

    expect(handleSignedOut).toHaveBeenCalled();
  });

  it('removes the user id from crash reports', async () => {
    const { device } = await startDeviceWithTask();
    const { id } = device.getState().account.user;

    await device.services.session.signOut();

    expect(device.platform.crashReporter.reportedUsers).toEqual([{ id }, null]);
  });
});

describe('the next request after another phone deleted the account', () => {
  async function deleteAccountOnOtherPhone(credential: object) {
    await (await createUserClient(server, credential)).delete('/account', credential);
  }

  it('erases the storage and the keychain', async () => {
    const { device, credential } = await startDeviceWithTask();
    await deleteAccountOnOtherPhone(credential);

    await device.syncNow();

    expect([...device.platform.storage.values.keys()]).toEqual([]);
    expect(device.platform.keychain.sessionToken).toBeNull();
  });

  it('cancels the alerts', async () => {
    const { device, credential } = await startDeviceWithTask();
    await expect.poll(() => device.platform.notifications.listPending()).not.toEqual([]);
    await deleteAccountOnOtherPhone(credential);

    await device.syncNow();

    await expect.poll(() => device.platform.notifications.listPending()).toEqual([]);
  });
});
