import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, RefreshControl } from 'react-native';

import { createUserClient } from '../../../../dev/testing/httpClient';
import {
  flushAnimationFrame,
  pressButton,
  pressControl,
  renderApp,
  server,
  startDevice,
  typeText,
} from '../../../../dev/testing/renderApp';
import {
  buildCreateMutation,
  buildDraft,
  buildMutation,
  buildSchedule,
  resolveLocal,
} from '../../../../dev/testing/taskFixtures';
import { getTaskRow, performRowAction, renderOfflineApp } from '../../../../dev/testing/taskRows';
import { TestDevice } from '../../../../dev/testing/TestDevice';

const { title: TITLE } = buildDraft();

function listSectionTitles() {
  return screen
    .queryAllByRole('heading', { name: /^(Overdue|Today|Upcoming|Done today)$/ })
    .map(heading => heading.props.children);
}

function advanceClock(device: TestDevice, localDateTime: string) {
  return act(async () => device.platform.clock.advanceTo(resolveLocal(localDateTime)));
}

async function checkRow() {
  await pressControl('checkbox', TITLE);
  await screen.findByRole('button', { name: 'Undo' });
}

function renderMissedTask() {
  return renderOfflineApp([buildSchedule('2027-01-06T09:00')]);
}

/** Returns a device without a realtime connection, and an HTTP client of the same account. */
async function startDeviceWithClient() {
  const subject = randomUUID();
  const device = await startDevice({ subject });
  device.services.realtime.setEnabled(false);
  const client = await createUserClient(server, { identityToken: `test:${subject}` });
  await device.syncNow();
  return { device, client };
}

describe('My Tasks', () => {
  it('shows the empty state for a new account', async () => {
    await renderOfflineApp();

    expect(screen.getByText('Nothing due. Add a reminder above.')).toBeOnTheScreen();
  });

  it('moves a task from Today to Overdue at its due time', async () => {
    const device = await renderOfflineApp([buildSchedule('2027-01-07T10:20')]);
    expect(listSectionTitles()).toEqual(['Today']);

    await advanceClock(device, '2027-01-07T10:20');

    expect(listSectionTitles()).toEqual(['Overdue']);
  });

  it('moves a task from Upcoming to Today at midnight', async () => {
    const device = await renderOfflineApp([buildSchedule('2027-01-08T09:00')]);
    expect(listSectionTitles()).toEqual(['Upcoming']);

    await advanceClock(device, '2027-01-08T00:00');

    expect(listSectionTitles()).toEqual(['Today']);
  });

  it('shows the title, due time, recurrence and level in a row', async () => {
    await renderOfflineApp([{ rrule: 'FREQ=DAILY', level: 'gentle' }]);

    expect(getTaskRow(TITLE)).toHaveTextContent(`${TITLE}18:00DailyGentle`);
  });

  it('opens the task when its row is pressed', async () => {
    await renderOfflineApp([{ notes: 'Not the cactus' }]);

    await act(async () => fireEvent.press(getTaskRow(TITLE)));

    expect(screen.getByDisplayValue('Not the cactus')).toBeOnTheScreen();
  });

  it('shows the snooze time after the Snooze action', async () => {
    await renderOfflineApp([buildSchedule('2027-01-07T09:50')]);

    await performRowAction(TITLE, 'Snooze');
    await pressButton(/^1 h/);

    expect(getTaskRow(TITLE)).toHaveTextContent(/snoozed until 11:15/);
  });
});

describe('completing a row', () => {
  it('moves the task to Done today', async () => {
    await renderOfflineApp([{}]);

    await checkRow();

    expect(listSectionTitles()).toEqual(['Done today']);
  });

  it("counts today's and overdue tasks in the progress ring", async () => {
    await renderOfflineApp([
      {},
      { title: 'Late', ...buildSchedule('2027-01-07T09:00') },
      { title: 'Later', ...buildSchedule('2027-01-09T09:00') },
    ]);

    await checkRow();

    expect(screen.getByLabelText('1 of 2 done today')).toBeOnTheScreen();
  });

  it('lists the next occurrence of a recurring task', async () => {
    await renderOfflineApp([{ rrule: 'FREQ=DAILY' }]);

    await checkRow();

    expect(listSectionTitles()).toEqual(['Upcoming', 'Done today']);
  });

  it('restores the occurrence and removes its successor on Undo', async () => {
    await renderOfflineApp([{ rrule: 'FREQ=DAILY' }]);
    await checkRow();

    await pressButton('Undo');

    expect(listSectionTitles()).toEqual(['Today']);
  });

  it('reopens a done task when its checkbox is pressed', async () => {
    await renderOfflineApp([{}]);
    await checkRow();

    await pressControl('checkbox', TITLE);

    expect(listSectionTitles()).toEqual(['Today']);
  });

  it('unchecks the row after reporting a failed storage write', async () => {
    const device = await renderOfflineApp([{}]);
    device.platform.storage.failsWrites = true;

    await pressControl('checkbox', TITLE);

    await screen.findByText("That didn't work. Please try again.");
    expect(screen.getByRole('checkbox', { name: TITLE })).not.toBeChecked();
  });
});

describe('a missed task', () => {
  it('is labelled Missed', async () => {
    await renderMissedTask();

    expect(getTaskRow(TITLE)).toHaveAccessibleName(`${TITLE}, Yesterday 09:00, Missed`);
  });

  it('is completed late by the Complete action', async () => {
    await renderMissedTask();

    await performRowAction(TITLE, 'Complete');

    expect(await screen.findByText('Done at 10:15')).toBeOnTheScreen();
  });

  it('leaves the list when its Dismiss button is pressed', async () => {
    await renderMissedTask();

    await pressButton(`Dismiss ${TITLE}`);

    expect(listSectionTitles()).toEqual([]);
  });

  it('returns to Overdue when the Dismiss action is undone', async () => {
    await renderMissedTask();
    await performRowAction(TITLE, 'Dismiss');

    await pressButton('Undo');

    expect(listSectionTitles()).toEqual(['Overdue']);
  });
});

describe('a swipe to the left', () => {
  function fireSwipeEvent(eventName: 'swipeableOpenStartDrag' | 'swipeableWillOpen') {
    return act(async () => fireEvent(getTaskRow(TITLE), eventName, 'left'));
  }

  it('dismisses a missed task', async () => {
    await renderMissedTask();

    await fireSwipeEvent('swipeableOpenStartDrag');
    await fireSwipeEvent('swipeableWillOpen');

    expect(listSectionTitles()).toEqual([]);
  });

  it('does not dismiss a task that became missed during the swipe', async () => {
    const device = await renderOfflineApp([buildSchedule('2027-01-06T10:16')]);

    await fireSwipeEvent('swipeableOpenStartDrag');
    await advanceClock(device, '2027-01-07T10:16');
    await fireSwipeEvent('swipeableWillOpen');

    expect(listSectionTitles()).toEqual(['Overdue']);
  });
});

describe('quick add on Home', () => {
  const initialWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 1 } }));
  afterAll(() => Dimensions.set({ window: initialWindow }));

  it('keeps its text after a visit to the Shared tab', async () => {
    await renderOfflineApp();
    await typeText('Quick add', 'call Mum');

    await pressControl('tab', 'Shared');
    await pressControl('tab', 'My Tasks');

    expect(screen.getByLabelText('Quick add')).toHaveDisplayValue('call Mum');
  });

  it('hides the greeting while the keyboard is visible in a short window', async () => {
    await renderOfflineApp();
    expect(screen.getByText('Hi, Sam')).toBeOnTheScreen();

    const endCoordinates = { screenX: 0, screenY: 360, width: 360, height: 280 };
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));

    expect(screen.queryByText('Hi, Sam')).toBeNull();
  });
});

describe('sync states', () => {
  /** Signs in on a device whose /sync requests settle as `interceptSync` does. */
  async function renderBeforeFirstSync(interceptSync: () => Promise<never>) {
    const device = new TestDevice(server);
    await device.startApp();
    const { session } = device.services;
    session.http.interceptors.request.use(request =>
      request.url === '/auth/session' ? request : interceptSync(),
    );
    await session.signIn({ provider: 'apple', identityToken: `test:${randomUUID()}` });
    await renderApp(device);
  }

  it('shows a spinner until the first sync ends', async () => {
    await renderBeforeFirstSync(() => new Promise(() => undefined));

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('does not claim that nothing is due if the first sync fails', async () => {
    await renderBeforeFirstSync(() => Promise.reject(new Error('simulated network failure')));

    expect(screen.getByText(/^Any saved reminders will load/)).toBeOnTheScreen();
  });

  it('shows the offline banner if a sync fails on a device that has a network', async () => {
    await renderBeforeFirstSync(() => Promise.reject(new Error('simulated network failure')));

    expect(screen.getByRole('status')).toHaveTextContent(/You're offline/);
  });

  it('counts the unsynced edits in the offline banner', async () => {
    await renderOfflineApp([{ title: 'Bins' }, { title: 'Rent' }]);

    expect(screen.getByRole('status')).toHaveTextContent(/2 changes to sync/);
  });

  it('hides the offline banner after a reconnect', async () => {
    const device = await renderOfflineApp([{}]);

    await act(async () => {
      device.platform.connectivity.setHasNetwork(true);
      await device.syncNow();
    });

    expect(screen.queryByText("You're offline")).toBeNull();
  });

  it("loads another client's task on pull to refresh", async () => {
    const { device, client } = await startDeviceWithClient();
    await client.syncMutations([buildCreateMutation()]);
    await renderApp(device);
    expect(screen.queryByText(TITLE)).toBeNull();

    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
    await flushAnimationFrame();

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });
});

describe('a rejected edit', () => {
  const EXPECTED_TEXT = `Your change to “${TITLE}” wasn't saved. That reminder was deleted.`;

  async function renderRejectedEdit() {
    const { device, client } = await startDeviceWithClient();
    const task = await device.services.taskEditor.createTask(buildDraft());
    await device.syncNow();
    await client.syncMutations([buildMutation('delete', task)]);
    await device.services.taskEditor.updateTask(task, { level: 'gentle' });
    await device.syncNow();
    await renderApp(device);
  }

  it('is reported with its task and reason', async () => {
    await renderRejectedEdit();

    expect(screen.getByText(EXPECTED_TEXT)).toBeOnTheScreen();
  });

  it('is no longer reported after it is acknowledged', async () => {
    await renderRejectedEdit();

    await pressButton('Got it');

    expect(screen.queryByText(EXPECTED_TEXT)).toBeNull();
  });
});
