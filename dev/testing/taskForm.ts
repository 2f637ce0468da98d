import type { TaskDraft } from '@duebell/core';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectCurrentTasks } from '../../frontend/src/redux/selectors/taskSelectors';
import { EVERY_DAY } from './alertFixtures';
import { buildDraft } from './taskFixtures';
import { getTaskRow, renderOfflineApp } from './taskRows';
import type { TestDevice } from './TestDevice';

export async function openTaskDetail(title = buildDraft().title) {
  await act(async () => fireEvent.press(getTaskRow(title)));
}

/** Renders the app, offline, on the Reminder screen of a new task. */
export async function renderTaskDetail(fields: Partial<TaskDraft> = {}) {
  const device = await renderOfflineApp([fields]);
  await openTaskDetail(fields.title);
  return device;
}

/** Selects `value` in the visible `OptionPicker`. */
export async function pickOption(value: string) {
  await act(async () => fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value));
}

/** Turns on quiet hours for every day, from `quietStart` to 07:00. */
export async function enableQuietHours(device: TestDevice, quietStart = '22:00') {
  const changes = { quietStart, quietEnd: '07:00', quietDays: EVERY_DAY };
  await act(() => device.services.settingsEditor.updateSettings(changes));
}

/** Unlike `TestDevice.listTasks` it dispatches nothing, so it can run outside `act`. */
export function readTasks(device: TestDevice) {
  return selectCurrentTasks(device.getState());
}
