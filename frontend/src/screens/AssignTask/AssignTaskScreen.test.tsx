import { act, screen } from '@testing-library/react-native';

import { pressButton, pressControl, server, typeText } from '../../../../dev/testing/renderApp';
import { renderMemberApp, renderSharedTab } from '../../../../dev/testing/sharedTab';
import {
  addMember,
  createMemberClient,
  createSharedSpace,
  type MemberClient,
} from '../../../../dev/testing/spaceFixtures';
import { openTaskDetail } from '../../../../dev/testing/taskForm';

/** Renders the form of Alex, who can ask Noor or Kim, with a title typed in. */
async function renderFormFromSpace() {
  const { space, assigner } = await createSharedSpace(server);
  await addMember(server, space, { displayName: 'Kim' });
  const device = await renderSharedTab(assigner);
  await pressButton(/Flat 4/);
  await pressButton('Assign a task');
  await typeText('Title', 'Pay rent');
  return device;
}

async function renderFromTaskDetail(assigner: MemberClient) {
  await assigner.createTask();
  await renderMemberApp(assigner);
  await openTaskDetail();
  await pressButton('Assign');
}

describe('Assign Task from a space', () => {
  it('acceptance check 6: sends a pending request to the chosen member', async () => {
    await renderFormFromSpace();

    await pressButton('Kim');
    await pressButton('Send request');

    expect(await screen.findByText('Kim · no due time')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('moves a schedule that is typed in the title to its fields', async () => {
    await renderFormFromSpace();
    await typeText('Title', 'Bins out every Tuesday at 7pm');

    await pressButton('Use this time');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bins out');
    expect(screen.getByRole('button', { name: /^Due/ })).toHaveTextContent(/Tue 12 Jan, 19:00/);
    expect(screen.getByRole('button', { name: /^Repeat/ })).toHaveTextContent(/Weekly on Tuesday/);
  });

  it('requires a member', async () => {
    await renderFormFromSpace();

    await pressButton('Send request');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose who to ask.');
  });

  it('keeps the input when sending fails offline', async () => {
    const device = await renderFormFromSpace();
    await act(async () => device.platform.connectivity.setHasNetwork(false));

    await pressButton('Kim');
    await pressButton('Send request');

    expect(screen.getByRole('alert')).toHaveTextContent("You're offline");
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pay rent');
  });

  it('goes back only after the input is discarded', async () => {
    await renderFormFromSpace();

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Flat 4' })).toBeOnTheScreen();
  });
});

describe('Assign Task from a reminder', () => {
  it('removes the reminder from My Tasks when the request is accepted', async () => {
    const { assigner, assignee } = await createSharedSpace(server);
    await renderFromTaskDetail(assigner);
    await pressButton('Send request');
    await pressControl('tab', 'My Tasks');

    await act(async () => {
      const [request] = await assignee.listAssignments();
      await assignee.postOrThrow(`/assignments/${request.id}/accept`);
    });

    expect(await screen.findByText('Nothing due. Add a reminder above.')).toBeOnTheScreen();
  });

  it("does not apply the assigner's quiet hours to the timeline", async () => {
    const { assigner } = await createSharedSpace(server);
    await assigner.patch('/account', { quietStart: '17:00', quietEnd: '19:00', quietDays: [4] });

    await renderFromTaskDetail(assigner);

    expect(screen.getByText('17:45')).toBeOnTheScreen();
  });

  it('leads a user without a space through creating one to its invite code', async () => {
    await renderFromTaskDetail(await createMemberClient(server));

    await pressButton('Create a space');
    await typeText('Space name', 'Home');
    await pressButton('Create space');
    await pressButton('Invite someone');

    expect(screen.getByRole('heading', { name: 'Invite code' })).toBeOnTheScreen();
  });
});
