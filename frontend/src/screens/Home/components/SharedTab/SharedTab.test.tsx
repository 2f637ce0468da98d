import { DAY_MS, MAX_MEMBER_COUNT } from '@duebell/core';
import { act, screen, waitFor } from '@testing-library/react-native';

import { sendPendingPushes } from '../../../../../../backend/src/push/jobs';
import { pressLatestNotification } from '../../../../../../dev/testing/deviceAlerts';
import { startMemberDevice } from '../../../../../../dev/testing/memberDevice';
import { pickDateTime } from '../../../../../../dev/testing/pickDateTime';
import {
  pressButton,
  pressControl,
  renderApp,
  server,
  typeText,
} from '../../../../../../dev/testing/renderApp';
import {
  openSharedTab,
  renderMemberApp,
  renderSharedTab,
} from '../../../../../../dev/testing/sharedTab';
import {
  addMember,
  createAcceptedAssignment,
  createMemberClient,
  createPendingRequest,
  createSharedSpace,
} from '../../../../../../dev/testing/spaceFixtures';
import { resolveLocal } from '../../../../../../dev/testing/taskFixtures';

describe('a request', () => {
  it('acceptance check 6: is counted on the Shared tab and absent from My Tasks', async () => {
    const { assignee } = await createPendingRequest(server);

    await renderMemberApp(assignee);

    expect(screen.getByRole('tab', { name: 'Shared · 1' })).toBeOnTheScreen();
    expect(screen.getByText('Nothing due. Add a reminder above.')).toBeOnTheScreen();
  });

  it('acceptance check 6: appears in My Tasks, with who asked, after Accept', async () => {
    const { assignee } = await createPendingRequest(server);
    await renderSharedTab(assignee);

    await pressButton('Accept Pay rent');
    await screen.findByText('Added to My Tasks');
    await pressControl('tab', 'My Tasks');

    expect(screen.getByRole('button', { name: /^Pay rent, .*from Alex/ })).toBeOnTheScreen();
  });

  it('shows its sender, due time and level before it is accepted', async () => {
    const { assignee } = await createPendingRequest(server, { level: 'breakthrough' });

    await renderSharedTab(assignee);

    expect(screen.getByText('Alex · today 18:00')).toBeOnTheScreen();
    expect(screen.getByText('Breakthrough')).toBeOnTheScreen();
  });

  it('can be declined', async () => {
    const { assignee } = await createPendingRequest(server);
    await renderSharedTab(assignee);

    await pressButton('Decline Pay rent');

    expect(await screen.findByText('You declined “Pay rent”')).toBeOnTheScreen();
  });

  it('asks for a new time if its own has passed', async () => {
    const { assignee } = await createPendingRequest(server);
    server.clock.advanceBy(DAY_MS);
    const device = await renderSharedTab(assignee);

    await pressButton('Accept Pay rent');
    await pickDateTime(device, '2027-01-10T08:30');
    await pressButton('Accept for this time');
    await screen.findByText('Added to My Tasks');

    expect(device.getState().taskQueue.confirmedTasks).toMatchObject([
      { dueAt: resolveLocal('2027-01-10T08:30') },
    ]);
  });

  it('says so if it was already answered', async () => {
    const { assigner, assignee, assignment } = await createPendingRequest(server);
    const device = await startMemberDevice(server, assignee);
    device.services.realtime.setEnabled(false);
    await device.services.spaces.refreshContent();
    await assigner.postOrThrow(`/assignments/${assignment.id}/cancel`);
    await renderApp(device);
    await openSharedTab();

    await pressButton('Accept Pay rent');

    expect(
      await screen.findByText('That request was already answered or cancelled.'),
    ).toBeOnTheScreen();
  });

  it('can be cancelled by its sender', async () => {
    const { assigner } = await createPendingRequest(server);
    await renderSharedTab(assigner);

    await pressButton('Cancel Pay rent');
    await pressButton('Cancel request');

    await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
  });
});

describe('an outcome', () => {
  it('acceptance check 7: reaches the assigner as a push and a done event in the feed', async () => {
    const { assigner, assignee } = await createAcceptedAssignment(server);
    const assignerDevice = await startMemberDevice(server, assigner);
    const assigneeDevice = await renderMemberApp(assignee);

    await pressControl('checkbox', 'Pay rent');
    await screen.findByRole('button', { name: 'Undo' });
    screen.unmount();
    await assigneeDevice.syncNow();
    await sendPendingPushes(server.context);
    await renderApp(assignerDevice);
    await openSharedTab();

    expect(await screen.findByText('Noor finished “Pay rent”')).toBeOnTheScreen();
    await waitFor(() =>
      expect(assignerDevice.platform.notifications.deliveries.at(-1)).toMatchObject({
        body: 'Noor finished “Pay rent”',
      }),
    );
  });

  it.each([
    ['complete', 'Done'],
    ['skip', 'Missed'],
    ['delete', 'Declined'],
  ] as const)(
    'of %s changes the status on the open tab to %s',
    async (mutationType, statusText) => {
      const { assigner, assignee, task } = await createAcceptedAssignment(server);
      await renderSharedTab(assigner);

      await act(() => assignee.mutateTask(mutationType, task));

      expect(await screen.findByText(statusText)).toBeOnTheScreen();
    },
  );

  it('opens the Shared tab when its notification is pressed', async () => {
    const { assigner } = await createAcceptedAssignment(server);
    const device = await renderMemberApp(assigner);
    await act(() => sendPendingPushes(server.context).then(() => device.syncNow()));

    await act(async () => pressLatestNotification(device));

    expect(await screen.findByText('Noor accepted “Pay rent”')).toBeOnTheScreen();
  });
});

describe('a user without a space', () => {
  async function submitInviteCode(inviteCode: string) {
    await pressButton('Join with a code');
    await typeText('Invite code', inviteCode);
    await pressButton('Join space');
  }

  it('sees the empty state', async () => {
    await renderSharedTab(await createMemberClient(server));

    expect(screen.getByText('Create a space or join with a code.')).toBeOnTheScreen();
  });

  it('cannot create one without a display name', async () => {
    await renderSharedTab(await createMemberClient(server, { displayName: undefined }));

    await pressButton('Create a space');
    await typeText('Space name', 'Home');
    await pressButton('Create space');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the name that the others will see.');
  });

  it('creates one under the display name that they enter', async () => {
    await renderSharedTab(await createMemberClient(server, { displayName: undefined }));

    await pressButton('Create a space');
    await typeText('Your name', 'Kim');
    await typeText('Space name', 'Home');
    await pressButton('Create space');

    expect(await screen.findByText('Kim (you)')).toBeOnTheScreen();
  });

  it('joins one with its code', async () => {
    const { space } = await createSharedSpace(server);
    await renderSharedTab(await createMemberClient(server));

    await submitInviteCode(space.inviteCode.toLowerCase());

    expect(await screen.findByRole('heading', { name: 'Flat 4' })).toBeOnTheScreen();
  });

  it.each([
    ['ABC', 'An invite code has 8 letters and digits.'],
    ['0000-0000', 'No space has that code. Check it, or ask for a new one.'],
  ])('is told why the code %s is wrong', async (inviteCode, expectedText) => {
    await renderSharedTab(await createMemberClient(server));

    await submitInviteCode(inviteCode);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  });

  it('is told that a space is full', async () => {
    const { space } = await createSharedSpace(server);
    await Promise.all(Array.from({ length: MAX_MEMBER_COUNT - 2 }, () => addMember(server, space)));
    await renderSharedTab(await createMemberClient(server));

    await submitInviteCode(space.inviteCode);

    expect(await screen.findByRole('alert')).toHaveTextContent(/^That space is full/);
  });

  it('is told at once that joining needs a connection', async () => {
    const device = await renderSharedTab(await createMemberClient(server));
    await act(async () => device.platform.connectivity.setHasNetwork(false));

    await submitInviteCode('0000-0000');

    expect(screen.getByRole('alert', { name: "You're offline" })).toBeOnTheScreen();
  });
});
