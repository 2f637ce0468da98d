import { MINUTE_MS } from '@duebell/core';
import { act, screen } from '@testing-library/react-native';

import { pressControl, typeText } from '../../../../dev/testing/renderApp';
import { buildSchedule, buildTask } from '../../../../dev/testing/taskFixtures';
import { renderOfflineApp } from '../../../../dev/testing/taskRows';
import { syncCompleted } from '../../redux/actions';
import * as taskSummaryModule from '../TaskRow/TaskSummary';

const TASK_COUNT = 2_000;

/** Their objects are rebuilt from the queue at each edit. */
const UNSYNCED_DRAFTS = [
  { title: 'Late', ...buildSchedule('2027-01-07T09:50') },
  { title: 'Due at noon', ...buildSchedule('2027-01-07T12:00') },
];

// `TaskSummary` is not memoized, so it renders once for each render of its row.
const summarySpy = jest.spyOn(taskSummaryModule, 'TaskSummary');

function listRenderedTitles() {
  return [...new Set(summarySpy.mock.calls.map(([{ task }]) => task.title))];
}

/** Returns the device and the titles of the mounted rows, and resets the render counts. */
async function renderLongList() {
  const device = await renderOfflineApp(UNSYNCED_DRAFTS);
  const { account, taskQueue } = device.getState();
  const tasks = Array.from({ length: TASK_COUNT }, (_, index) =>
    buildTask({ title: `Task ${index}` }),
  );
  // An open task past its deadline becomes a new missed object at each clock tick.
  tasks.push(buildTask({ title: 'Past its deadline', ...buildSchedule('2027-01-05T09:00') }));
  const outcome = { user: account.user, cursor: taskQueue.cursor, tasks };
  await act(async () =>
    device.services.store.dispatch(
      syncCompleted({ ...outcome, removedTaskIds: [], settledMutationIds: [] }),
    ),
  );
  const mountedTitles = screen
    .getAllByRole('checkbox')
    .map(({ props }) => props.accessibilityLabel);
  summarySpy.mockClear();
  return { device, mountedTitles };
}

describe(`a list of ${TASK_COUNT} tasks`, () => {
  it('mounts only the rows near the viewport', async () => {
    const { mountedTitles } = await renderLongList();

    expect(mountedTitles.length).toBeLessThan(30);
  });

  it('renders no other mounted row when one is completed', async () => {
    const { mountedTitles } = await renderLongList();
    const otherTitles = mountedTitles.filter(title => title !== 'Task 0');

    await pressControl('checkbox', 'Task 0');
    await screen.findByRole('button', { name: 'Undo' });

    expect(listRenderedTitles().filter(title => otherTitles.includes(title))).toEqual([]);
  });

  it('renders no row when the quick-add text changes', async () => {
    await renderLongList();

    await typeText('Quick add', 'call Mum tomorrow at 6');

    expect(listRenderedTitles()).toEqual([]);
  });

  it('renders only the row whose text changed at a clock tick', async () => {
    const { device } = await renderLongList();

    await act(async () => device.platform.clock.advanceBy(MINUTE_MS));

    expect(listRenderedTitles()).toEqual(['Late']);
  });
});
