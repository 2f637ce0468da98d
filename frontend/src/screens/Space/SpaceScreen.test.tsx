import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, server } from '../../../../dev/testing/renderApp';
import { renderSharedTab } from '../../../../dev/testing/sharedTab';
import { createSharedSpace } from '../../../../dev/testing/spaceFixtures';
import { formatInviteCode } from '../../format/sharedText';

async function renderSpaceScreen(role: 'owner' | 'member') {
  const { space, assigner: owner, assignee: member } = await createSharedSpace(server);
  const device = await renderSharedTab({ owner, member }[role]);
  await pressButton(/Flat 4/);
  return { space, owner, member, device, inviteCode: formatInviteCode(space.inviteCode) };
}

describe('the Space screen', () => {
  it('copies the invite code', async () => {
    const { device, inviteCode } = await renderSpaceScreen('member');

    await pressButton('Copy');

    expect(device.platform.clipboard.copiedTexts).toEqual([inviteCode]);
  });

  it('shares the invite code', async () => {
    const { device, inviteCode } = await renderSpaceScreen('member');

    await pressButton('Share');

    expect(device.platform.shareSheet.sharedTexts).toEqual([expect.stringContaining(inviteCode)]);
  });

  it('lets the owner replace the invite code', async () => {
    const { inviteCode } = await renderSpaceScreen('owner');

    await pressButton('New invite code');
    await pressButton('Get a new code');

    await waitFor(() =>
      expect(screen.getByText(/^\w{4}-\w{4}$/)).not.toHaveTextContent(inviteCode),
    );
  });

  it('lets the owner remove a member', async () => {
    await renderSpaceScreen('owner');

    await pressButton('Remove Noor');
    await pressButton('Remove');

    expect(await screen.findByText('Members · 1 of 8')).toBeOnTheScreen();
  });

  it("hides the owner's actions from a member", async () => {
    await renderSpaceScreen('member');

    expect(screen.getByText('Members · 2 of 8')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /^Remove|^New invite code/ })).toHaveLength(0);
  });

  it('returns to the Shared tab after leaving', async () => {
    await renderSpaceScreen('member');

    await pressButton('Leave space');
    await pressButton('Leave');

    expect(await screen.findByText('Create a space or join with a code.')).toBeOnTheScreen();
  });

  it('tells a member who is removed while it is open', async () => {
    const { space, owner, member } = await renderSpaceScreen('member');

    await act(() => owner.delete(`/spaces/${space.id}/members/${member.id}`));

    expect(await screen.findByText("You're no longer in this space.")).toBeOnTheScreen();
  });
});
