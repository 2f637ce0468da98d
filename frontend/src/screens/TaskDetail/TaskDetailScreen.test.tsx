import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { createUserClient } from '../../../../dev/testing/httpClient';
import { pickDateTime, pickTime } from '../../../../dev/testing/pickDateTime';
import { pressButton, renderApp, server, startDevice } from '../../../../dev/testing/renderApp';
import {
  buildCreateMutation,
  buildSchedule,
  resolveLocal,
} from '../../../../dev/testing/taskFixtures';
import {
  enableQuietHours,
  openTaskDetail,
  readTasks,
  renderTaskDetail,
} from '../../../../dev/testing/taskForm';
import { renderOfflineApp } from '../../../../dev/testing/taskRows';

const DAILY = { rrule: 'FREQ=DAILY' };
const OVERDUE = buildSchedule('2027-01-07T10:00');
const MISSED = buildSchedule('2027-01-06T09:00');

describe('an open task', () => {
  it('is completed, and the screen closes', async () => {
    await renderTaskDetail();

    await pressButton('Complete');

    expect(screen.getByRole('heading', { name: 'Done today' })).toBeOnTheScreen();
  });

  it('is deleted without a question if it is a one-off', async () => {
    const device = await renderTaskDetail();

    await pressButton('Delete');

    expect(readTasks(device)).toEqual([]);
  });

  it('rolls forward on "Skip this one"', async () => {
    const device = await renderTaskDetail(DAILY);

    await pressButton('Delete');
    await pressButton('Skip this one');

    expect(readTasks(device)).toMatchObject([
      { status: 'missed' },
      { status: 'open', dueAt: resolveLocal('2027-01-08T18:00') },
    ]);
  });

  it('ends its series on "Delete all"', async () => {
    const device = await renderTaskDetail(DAILY);

    await pressButton('Delete');
    await pressButton('Delete all');

    expect(readTasks(device)).toEqual([]);
  });

  it('leads to Assign Task', async () => {
    await renderTaskDetail();

    await pressButton('Assign');

    expect(screen.getByRole('heading', { name: /^Assign/ })).toBeOnTheScreen();
  });

  it('is replaced by a message when it is deleted elsewhere', async () => {
    const device = await renderTaskDetail();

    await act(() => device.services.taskEditor.deleteSeries(readTasks(device)[0]));

    expect(screen.getByText(/^This reminder is no longer here/)).toBeOnTheScreen();
  });
});

describe('snoozing', () => {
  async function openSnoozeSheet(fields = {}) {
    const device = await renderTaskDetail({ ...OVERDUE, ...fields });
    await pressButton('Snooze');
    return device;
  }

  it.each([
    [/^10 min/, '2027-01-07T10:25'],
    [/^1 h/, '2027-01-07T11:15'],
  ])('with the preset %s ends at %s', async (presetName, expectedEnd) => {
    const device = await openSnoozeSheet();

    await pressButton(presetName);

    expect(readTasks(device)).toMatchObject([{ snoozeUntil: resolveLocal(expectedEnd) }]);
  });

  it('ends at a custom time', async () => {
    const device = await openSnoozeSheet();

    await pressButton(/^Custom/);
    await pickDateTime(device, '2027-01-08T07:30');
    await pressButton('Snooze until tomorrow 07:30');

    expect(readTasks(device)).toMatchObject([{ snoozeUntil: resolveLocal('2027-01-08T07:30') }]);
  });

  it('refuses a custom time in the past', async () => {
    const device = await openSnoozeSheet();

    await pressButton(/^Custom/);
    await pickTime(device, 'Time', '08:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/^That time has passed/);
    expect(screen.getByRole('button', { name: /^Snooze until/ })).toBeDisabled();
  });

  it('says when a snooze that ends in quiet hours will alert', async () => {
    const device = await openSnoozeSheet();

    await enableQuietHours(device, '11:00');

    expect(screen.getByText(/won't alert until tomorrow 07:00/)).toBeOnTheScreen();
  });

  it('warns when the next occurrence precedes the custom time', async () => {
    await openSnoozeSheet(DAILY);

    await pressButton(/^Custom/);
    await pressButton('Sat');

    expect(screen.getByText(/^The next repeat .* comes first/)).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    const device = await openSnoozeSheet();
    await pressButton(/^1 h/);

    await pressButton('Cancel snooze');

    expect(readTasks(device)).toMatchObject([{ status: 'open', snoozeUntil: null }]);
  });
});

describe('an ended task', () => {
  it('can be completed late if it was missed', async () => {
    const device = await renderTaskDetail(MISSED);

    await pressButton('Complete late');

    expect(readTasks(device)).toMatchObject([{ status: 'done' }]);
  });

  it('is not called late if it was skipped before its due time', async () => {
    await renderTaskDetail(DAILY);
    await pressButton('Delete');
    await pressButton('Skip this one');
    await openTaskDetail();

    await pressButton(/^Today/);

    expect(screen.getByRole('button', { name: 'Complete' })).toBeOnTheScreen();
  });

  it('can be dismissed if it was missed', async () => {
    await renderTaskDetail(MISSED);

    await pressButton('Dismiss');

    expect(screen.getByText('Nothing due. Add a reminder above.')).toBeOnTheScreen();
  });

  it('can be rescheduled if it is a missed one-off', async () => {
    const device = await renderTaskDetail(MISSED);

    await pressButton('Reschedule');
    await pickDateTime(device, '2027-01-09T14:00');
    await pressButton('Set new time');

    expect(readTasks(device)).toMatchObject([
      { status: 'open', ...buildSchedule('2027-01-09T14:00') },
    ]);
  });

  it('can be reopened if it was done', async () => {
    const device = await renderTaskDetail();
    await pressButton('Complete');
    await openTaskDetail();

    await pressButton('Reopen');

    expect(readTasks(device)).toMatchObject([{ status: 'open' }]);
  });
});

describe('a projected occurrence', () => {
  /** Presses the heads-up of 8 January while the occurrence of 7 January is still open. */
  async function openFromHeadsUp() {
    const device = await renderOfflineApp([{ ...DAILY, level: 'gentle' }]);
    const { clock, notifications } = device.platform;
    await act(async () => clock.advanceTo(resolveLocal('2027-01-08T17:46')));
    await act(async () => notifications.pressNotification(notifications.deliveries.at(-1)));
    return device;
  }

  it('is shown with its own due time', async () => {
    await openFromHeadsUp();

    expect(screen.getByRole('button', { name: /^Due/ })).toHaveTextContent(/Today, 18:00/);
  });

  it('links to the occurrence that is still open', async () => {
    await openFromHeadsUp();

    await pressButton('Open it');

    expect(screen.getByRole('button', { name: /^Due/ })).toHaveTextContent(/Yesterday, 18:00/);
  });

  it('marks the previous occurrence missed when it is completed', async () => {
    const device = await openFromHeadsUp();

    await pressButton('Complete');

    expect(readTasks(device).map(task => task.status)).toEqual(['missed', 'done', 'open']);
  });
});

describe('series history', () => {
  /** Opens a daily task that was missed each day since Wednesday 25 November. */
  async function openLongSeries() {
    const subject = randomUUID();
    const client = await createUserClient(server, { identityToken: `test:${subject}` });
    const mutation = buildCreateMutation(buildSchedule('2026-11-25T09:00', DAILY));
    await client.syncMutations([{ ...mutation, updatedAt: resolveLocal('2026-11-25T08:00') }]);
    const device = await startDevice({ subject });
    device.services.realtime.setEnabled(false);
    await device.syncNow();
    await renderApp(device);
    await openTaskDetail();
    await pressButton('Show earlier');
    return device;
  }

  it("shows when yesterday's occurrence was done", async () => {
    const device = await renderTaskDetail(DAILY);
    await pressButton('Complete');
    await act(async () => device.platform.clock.advanceTo(resolveLocal('2027-01-08T08:00')));

    await openTaskDetail();

    expect(screen.getByRole('button', { name: /^Yesterday/ })).toHaveTextContent(/Done at 10:15/);
  });

  it("loads occurrences older than the device's history from the server", async () => {
    await openLongSeries();
    expect(screen.queryByText('Wed 25 Nov 2026')).toBeNull();

    await pressButton('Show earlier');

    expect(await screen.findByText('Wed 25 Nov 2026')).toBeOnTheScreen();
  });

  it('reports that older occurrences need a connection', async () => {
    const device = await openLongSeries();
    await act(async () => device.platform.connectivity.setHasNetwork(false));

    await pressButton('Show earlier');

    expect(screen.getByRole('alert')).toHaveTextContent("You're offline");
  });
});
