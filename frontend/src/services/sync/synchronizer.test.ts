import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { setUpDeviceServer } from '../../../../dev/testing/setUpDeviceServer';
import { buildDraft } from '../../../../dev/testing/taskFixtures';
import { startSignedInDevice } from '../../../../dev/testing/TestDevice';

const server = await setUpDeviceServer();

describe('sync', () => {
  it('delivers an edit to another connected device', async () => {
    const subject = randomUUID();
    const phone = await startSignedInDevice(server, { subject });
    const tablet = await startSignedInDevice(server, { subject });

    await phone.services.taskEditor.createTask(buildDraft({ title: 'Pay rent' }));

    await expect.poll(() => tablet.listTasks()).toMatchObject([{ title: 'Pay rent' }]);
  });
});
