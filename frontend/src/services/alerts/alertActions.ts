import { MINUTE_MS, toTimestamp } from '@duebell/core';

import type { AlarmPress } from '../../platform/alarm';
import { destinationChanged } from '../../redux/slices/alertsSlice';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';
import type { TaskEditor } from '../tasks/taskEditor';
import { findTargetTask, listActiveTasks } from './alertReference';
import { SNOOZE_ACTION_MIN } from './notificationChannels';
import { TRIAL_TASK_ID } from './trialAlarm';

export type AlertButton = AlarmPress['button'];
type ButtonPress = Omit<AlarmPress, 'id'>;

async function editTask(
  context: ServiceContext,
  taskEditor: TaskEditor,
  press: ButtonPress,
): Promise<void> {
  const pressedAt = new Date(press.pressedAtMs);
  if (press.button === 'done') {
    await taskEditor.completeTask({ id: press.taskId, seriesId: press.seriesId }, pressedAt);
    return;
  }
  const task = findTargetTask(listActiveTasks(context), press);
  const snoozeUntil = toTimestamp(press.pressedAtMs + SNOOZE_ACTION_MIN * MINUTE_MS);
  if (task && (task.snoozeUntil === null || task.snoozeUntil < snoozeUntil)) {
    await taskEditor.snoozeTask(task, snoozeUntil, pressedAt);
  }
}

/** Applying the same `press` again changes nothing. Rejects only if the edit could not be stored. */
export async function applyButtonPress(
  context: ServiceContext,
  taskEditor: TaskEditor,
  press: ButtonPress,
): Promise<void> {
  const { taskId, seriesId, button } = press;
  if (taskId === TRIAL_TASK_ID) {
    return;
  }
  if (button === 'open') {
    context.store.dispatch(destinationChanged({ type: 'task', taskId, seriesId }));
    return;
  }
  try {
    await editTask(context, taskEditor, press);
  } catch (error) {
    // A `ServiceError` means that the occurrence no longer exists, so the press has no target.
    if (!(error instanceof ServiceError)) {
      throw error;
    }
  }
}

/** A press is acknowledged after its edit is stored, so an interruption cannot lose it. */
export async function applyRecordedPresses(
  context: ServiceContext,
  taskEditor: TaskEditor,
): Promise<void> {
  const { alarm } = context.platform;
  for (const press of await alarm.listPresses()) {
    await applyButtonPress(context, taskEditor, press);
    await alarm.acknowledgePresses([press.id]);
  }
}
