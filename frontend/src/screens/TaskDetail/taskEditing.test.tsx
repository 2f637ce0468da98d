import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { pickDate } from '../../../../dev/testing/pickDateTime';
import {
  pressButton,
  pressControl,
  renderApp,
  startDevice,
  typeText,
} from '../../../../dev/testing/renderApp';
import { buildDraft, buildSchedule, resolveLocal } from '../../../../dev/testing/taskFixtures';
import {
  enableQuietHours,
  openTaskDetail,
  pickOption,
  readTasks,
  renderTaskDetail,
} from '../../../../dev/testing/taskForm';
import { getTaskRow } from '../../../../dev/testing/taskRows';
import type { TestDevice } from '../../../../dev/testing/TestDevice';

const { title: TITLE } = buildDraft();

/** Returns the `changes` of each queued update. */
function listUpdates(device: TestDevice) {
  return device
    .getState()
    .taskQueue.pendingMutations.flatMap(mutation =>
      mutation.type === 'update' ? mutation.changes : [],
    );
}

async function blurInput(label: string) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}

/** Presses Android's back button, or ends iOS's swipe on a screen that prevents removal. */
async function performSystemBack() {
  await act(async () => {
    if (Platform.OS === 'android') {
      DeviceEventEmitter.emit('hardwareBackPress');
    } else {
      fireEvent(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1), 'nativeDismissCancelled', {
        nativeEvent: { dismissCount: 1 },
      });
    }
  });
}

describe('the task form', () => {
  it('sends only the edited field', async () => {
    const device = await renderTaskDetail();

    await typeText('Notes', 'Not the cactus');
    await blurInput('Notes');

    expect(listUpdates(device)).toEqual([{ notes: 'Not the cactus' }]);
  });

  it('does not send a saved field again', async () => {
    const device = await renderTaskDetail();
    await typeText('Title', 'Water the ferns ');
    await blurInput('Title');

    await pressButton(/^Heads-up/);
    await pressButton('30 min');

    expect(listUpdates(device)).toEqual([{ title: 'Water the ferns' }, { headsUpMin: 30 }]);
  });

  it('shows a later change to a field that it saved', async () => {
    const device = await renderTaskDetail();
    await pressButton(/^Due/);
    await pressButton('Tomorrow');
    await pressButton('Done');

    const schedule = buildSchedule('2027-01-12T09:00');
    await act(() => device.services.taskEditor.updateTask(readTasks(device)[0], { schedule }));

    expect(screen.getByRole('button', { name: /^Due/ })).toHaveTextContent(/Tue 12 Jan, 09:00/);
  });

  it('sends nothing for a sheet in which nothing changed', async () => {
    const device = await renderTaskDetail({ rrule: 'FREQ=WEEKLY' });

    await pressButton(/^Repeat/);
    await pressButton('Done');

    expect(listUpdates(device)).toEqual([]);
  });

  it('sets the due time from the presets', async () => {
    const device = await renderTaskDetail();

    await pressButton(/^Due/);
    await pressButton('Tomorrow');
    await pressButton('09:00');
    await pressButton('Done');

    expect(readTasks(device)).toMatchObject([{ dueAt: resolveLocal('2027-01-08T09:00') }]);
  });

  it('removes the due time', async () => {
    const device = await renderTaskDetail({ rrule: 'FREQ=DAILY' });

    await pressButton(/^Due/);
    await pressButton('No due time');

    expect(readTasks(device)).toMatchObject([{ dueAt: null, rrule: null }]);
  });

  it('sets the timezone mode', async () => {
    const device = await renderTaskDetail();

    await pressButton(/^Time zone/);
    await pickOption('fixed');
    await pressButton('Done');

    expect(readTasks(device)).toMatchObject([{ tzMode: 'fixed', tz: 'Europe/Berlin' }]);
  });

  it('redraws the timeline for a new level', async () => {
    await renderTaskDetail();

    await pressButton(/^Level/);
    await pickOption('breakthrough');
    await pressButton('Done');

    expect(screen.getByLabelText('Alarm, 18:10')).toBeOnTheScreen();
  });

  it('saves a custom nudge interval', async () => {
    const device = await renderTaskDetail();

    await pressButton(/^First nudge/);
    await typeText('Minutes', '45');
    await pressButton('Done');

    expect(listUpdates(device)).toEqual([{ nudgeMin: 45 }]);
  });

  it('keeps a nudge interval that is out of range, with a message', async () => {
    await renderTaskDetail();

    await pressButton(/^First nudge/);
    await typeText('Minutes', '3');
    await pressButton('Done');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 5 to 240.');
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('3');
  });

  it('keeps a title that is too long, with a message', async () => {
    await renderTaskDetail();

    await typeText('Title', 'a'.repeat(201));
    await blurInput('Title');

    expect(screen.getByRole('alert')).toHaveTextContent(/200 characters or fewer/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('a'.repeat(201));
  });

  it('says when a due time in quiet hours will alert', async () => {
    const device = await renderTaskDetail(buildSchedule('2027-01-07T23:00'));

    await enableQuietHours(device);

    expect(screen.getByText(/won't alert until tomorrow 07:00/)).toBeOnTheScreen();
  });
});

describe('the recurrence editor', () => {
  async function openEditor(presetName: string) {
    const device = await renderTaskDetail();
    await pressButton(/^Repeat/);
    await pressButton(presetName);
    return device;
  }

  it('saves an interval and weekdays', async () => {
    const device = await openEditor('Weekly');

    await pressButton('More weeks');
    await pressControl('checkbox', 'Monday');
    await pressButton('Done');

    expect(readTasks(device)).toMatchObject([{ rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH' }]);
  });

  it('saves an nth weekday of the month', async () => {
    const device = await openEditor('Monthly');

    await pressButton('On the first Thursday');
    await pressButton('Done');

    expect(readTasks(device)).toMatchObject([{ rrule: 'FREQ=MONTHLY;BYDAY=1TH' }]);
  });

  it('saves an end date', async () => {
    const device = await openEditor('Daily');

    await pressButton('End on date');
    await pickDate(device, 'Last day', '2027-02-01');
    await pressButton('Done');

    expect(readTasks(device)).toMatchObject([{ rrule: 'FREQ=DAILY;UNTIL=20270201' }]);
  });

  it('previews the dates of a rule that ends after a count', async () => {
    await openEditor('Weekly');

    await pressButton('End after');
    await typeText('Number of times', '2');

    expect(screen.getByText('Today at 18:00, Thu 14 Jan, then it ends.')).toBeOnTheScreen();
  });

  it('refuses a weekly rule without a weekday', async () => {
    await openEditor('Weekly');

    await pressControl('checkbox', 'Thursday');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });
});

describe('an edit in a focused input', () => {
  async function renderWithTypedTitle(title = 'Water the ferns') {
    const device = await renderTaskDetail();
    await typeText('Title', title);
    return device;
  }

  it('is saved by Back', async () => {
    await renderWithTypedTitle();

    await pressButton('Back');

    expect(getTaskRow('Water the ferns')).toBeOnTheScreen();
  });

  it("is saved by the system's back button or swipe", async () => {
    await renderWithTypedTitle();

    await performSystemBack();

    expect(getTaskRow('Water the ferns')).toBeOnTheScreen();
  });

  it('is saved by Complete', async () => {
    const device = await renderWithTypedTitle();

    await pressButton('Complete');

    expect(readTasks(device)).toMatchObject([{ title: 'Water the ferns', status: 'done' }]);
  });

  it('is saved when the app leaves the foreground', async () => {
    const device = await renderWithTypedTitle();

    await act(async () => device.platform.appLifecycle.setForeground(false));

    expect(listUpdates(device)).toEqual([{ title: 'Water the ferns' }]);
  });

  it('is saved by Try again after a failed storage write', async () => {
    const device = await renderWithTypedTitle();
    device.platform.storage.failsWrites = true;
    await blurInput('Title');
    device.platform.storage.failsWrites = false;

    await pressButton('Try again');

    expect(listUpdates(device)).toEqual([{ title: 'Water the ferns' }]);
  });

  it('is discarded only after a confirmation if it is invalid', async () => {
    await renderWithTypedTitle('');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(getTaskRow(TITLE)).toBeOnTheScreen();
  });

  it('prevents Complete if it is invalid', async () => {
    const device = await renderWithTypedTitle('');

    await pressButton('Complete');

    expect(readTasks(device)).toMatchObject([{ status: 'open' }]);
  });

  it('does not prevent Delete if it is invalid', async () => {
    await renderWithTypedTitle('');

    await pressButton('Delete');

    expect(screen.getByText('Nothing due. Add a reminder above.')).toBeOnTheScreen();
  });
});

describe('a change that syncs in during an edit', () => {
  async function syncNotesDuringTitleEdit() {
    const subject = randomUUID();
    const otherDevice = await startDevice({ subject });
    const task = await otherDevice.services.taskEditor.createTask(buildDraft());
    await otherDevice.syncNow();
    const device = await startDevice({ subject });
    device.services.realtime.setEnabled(false);
    await renderApp(device);
    await openTaskDetail();
    await typeText('Title', 'Water the ferns');
    await act(async () => {
      await otherDevice.services.taskEditor.updateTask(task, { notes: 'Not the cactus' });
      await otherDevice.syncNow();
      await device.syncNow();
      device.platform.connectivity.setHasNetwork(false);
    });
    return device;
  }

  it('appears beside the typed text', async () => {
    await syncNotesDuringTitleEdit();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Water the ferns');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Not the cactus');
  });

  it('is not overwritten when the edit is saved', async () => {
    const device = await syncNotesDuringTitleEdit();

    await pressButton('Back');

    expect(listUpdates(device)).toEqual([{ title: 'Water the ferns' }]);
  });
});
