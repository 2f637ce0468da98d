import { SECOND_MS } from '@duebell/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { pickDateTime, pickTime } from '../../../../../../dev/testing/pickDateTime';
import { pressButton, typeText } from '../../../../../../dev/testing/renderApp';
import { resolveLocal } from '../../../../../../dev/testing/taskFixtures';
import { enableQuietHours, pickOption, readTasks } from '../../../../../../dev/testing/taskForm';
import { getTaskRow, renderOfflineApp } from '../../../../../../dev/testing/taskRows';
import { LIGHT_PALETTE } from '../../../../constants/palette';

async function renderWithText(text: string) {
  const device = await renderOfflineApp();
  await typeText('Quick add', text);
  return device;
}

describe('the quick-add preview', () => {
  it('acceptance check 1: shows "trash out", weekly on Tuesday at 20:00, floating', async () => {
    await renderWithText('trash out every Tuesday at 8');

    expect(screen.getByLabelText(/^Title:/)).toHaveTextContent('trash out');
    expect(screen.getByLabelText(/^Repeat:/)).toHaveTextContent('Weekly on Tuesday');
    expect(screen.getByLabelText(/^Due time:/)).toHaveTextContent('20:00');
    expect(screen.getByLabelText(/^Time zone:/)).toHaveTextContent('Floating');
  });

  it('highlights the due field when the text has no due time', async () => {
    await renderWithText('think about the garden');

    expect(screen.getByText('No due time')).toHaveStyle({ color: LIGHT_PALETTE.tones.danger.text });
  });

  it('names a phrase that was not understood', async () => {
    await renderWithText('eye drops every 4 hours');

    expect(screen.getByText(/Didn't understand “every 4 hours”/)).toBeOnTheScreen();
  });

  it('switches to the other of AM and PM in one tap', async () => {
    await renderWithText('trash out every Tuesday at 8');

    await pressButton('08:00 instead?');

    expect(screen.getByLabelText(/^Due time:/)).toHaveTextContent('08:00');
  });

  it('returns the words of a cleared date to the title', async () => {
    await renderWithText('call Mum tomorrow at 6');

    await pressButton(/^Due date:/);
    await pressButton('Clear date');

    expect(screen.getByLabelText(/^Title:/)).toHaveTextContent('call Mum tomorrow');
  });

  it('says when a time in quiet hours will alert', async () => {
    const device = await renderWithText('lock up at 23:00');

    await enableQuietHours(device);

    expect(screen.getByText(/won't alert until tomorrow 07:00/)).toBeOnTheScreen();
  });

  it('says that a breakthrough task alerts on time in quiet hours', async () => {
    const device = await renderWithText('lock up at 23:00 !!');

    await enableQuietHours(device);

    expect(screen.getByText(/still alerts on time/)).toBeOnTheScreen();
  });

  it('does not render the rest of Home while the user types', async () => {
    await renderOfflineApp([{ title: 'Bins' }]);
    const tabProps = screen.getByRole('tab', { name: 'My Tasks' }).props;
    const rowProps = getTaskRow('Bins').props;

    await typeText('Quick add', 'call Mum tomorrow at 6');

    expect(screen.getByRole('tab', { name: 'My Tasks' }).props).toBe(tabProps);
    expect(getTaskRow('Bins').props).toBe(rowProps);
  });
});

describe('saving from quick add', () => {
  it('acceptance check 1: lists one task under Upcoming', async () => {
    await renderWithText('trash out every Tuesday at 8');

    await pressButton('Add reminder');

    expect(screen.getAllByText('trash out')).toHaveLength(1);
    expect(screen.getByRole('heading', { name: /^(Overdue|Today|Upcoming)$/ })).toHaveTextContent(
      'Upcoming',
    );
  });

  it('saves unparsed text as the title, without a due time', async () => {
    const device = await renderWithText('think about the garden');

    await pressButton('Add reminder');

    expect(readTasks(device)).toMatchObject([{ title: 'think about the garden', dueAt: null }]);
  });

  it('saves an edited title', async () => {
    const device = await renderWithText('call Mum at 6');

    await pressButton(/^Title:/);
    await typeText('Title', 'Ring Mum');
    await pressButton('Add reminder');

    expect(readTasks(device)).toMatchObject([{ title: 'Ring Mum' }]);
  });

  it('saves a due time picked for unparsed text', async () => {
    const device = await renderWithText('think about the garden');

    await pressButton(/^Due date:/);
    await pickDateTime(device, '2027-02-03T07:45');
    await pressButton('Done');
    await pressButton('Add reminder');

    expect(readTasks(device)).toMatchObject([{ dueAt: resolveLocal('2027-02-03T07:45') }]);
  });

  it('ignores a choice whose sheet was closed without Done', async () => {
    const device = await renderWithText('call Mum at 6');

    await pressButton(/^Due time:/);
    await pickTime(device, 'Time', '19:30');
    await pressButton('Close');
    await pressButton('Add reminder');

    expect(readTasks(device)).toMatchObject([{ localDueTime: '18:00' }]);
  });

  it('saves a picked level', async () => {
    const device = await renderWithText('call Mum at 6');

    await pressButton(/^Level:/);
    await pickOption('gentle');
    await pressButton('Done');
    await pressButton('Add reminder');

    expect(readTasks(device)).toMatchObject([{ level: 'gentle' }]);
  });

  it('resolves a relative time at the moment of saving', async () => {
    const device = await renderWithText('tea in 1 min');
    device.platform.clock.advanceBy(40 * SECOND_MS);

    await pressButton('Add reminder');

    expect(readTasks(device)).toMatchObject([{ dueAt: '2027-01-07T09:16:40.000Z' }]);
  });

  it('saves on the return key', async () => {
    const device = await renderWithText('call Mum at 6');

    await act(async () => fireEvent(screen.getByLabelText('Quick add'), 'submitEditing'));

    expect(readTasks(device)).toMatchObject([{ title: 'call Mum' }]);
  });

  it('saves once on a double tap', async () => {
    const device = await renderWithText('call Mum at 6');
    const button = screen.getByRole('button', { name: 'Add reminder' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(readTasks(device)).toHaveLength(1);
  });

  it('keeps the text and reports a failed storage write', async () => {
    const device = await renderWithText('call Mum at 6');
    device.platform.storage.failsWrites = true;

    await pressButton('Add reminder');

    expect(screen.getByRole('alert')).toHaveTextContent("That didn't work. Please try again.");
    expect(screen.getByLabelText('Quick add')).toHaveDisplayValue('call Mum at 6');
  });

  it('asks for a title when the text has only a schedule', async () => {
    await renderWithText('tomorrow at 5pm');

    await pressButton('Add reminder');

    expect(screen.getByRole('alert')).toHaveTextContent('Give the reminder a title.');
  });
});
