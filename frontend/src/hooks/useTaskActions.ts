import { getNextSchedule, isActiveTask, type Task } from '@duebell/core';
import { useMemo } from 'react';

import { showErrorToast, showToast } from '../components/ToastHost/showToast';
import { formatShortTime } from '../format/shortTimeText';
import type { ClockReading } from '../redux/slices/clockSlice';
import type { AppServices } from '../services/appServices';
import { useServices } from './useServices';

/** Each action shows an Undo toast or an error toast, and resolves to whether it succeeded. */
interface TaskActions {
  completeTask(task: Task): Promise<boolean>;
  /** A null `snoozeUntil` cancels the snooze. */
  snoozeTask(task: Task, snoozeUntil: string | null): Promise<boolean>;
  /** Skips an open occurrence or dismisses a missed one. */
  skipTask(task: Task): Promise<boolean>;
  /** Its toast has no Undo, because completing again cannot restore `completedAt`. */
  reopenTask(task: Task): Promise<boolean>;
  deleteSeries(task: Task): Promise<boolean>;
}

async function showEditResult(
  edit: Promise<void>,
  successText: string,
  undoEdit?: () => Promise<void>,
): Promise<boolean> {
  try {
    await edit;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
  showToast(
    successText,
    undoEdit && { label: 'Undo', onPress: () => undoEdit().catch(showErrorToast) },
  );
  return true;
}

function formatCompletionText(task: Task, clock: ClockReading): string {
  const nextSchedule = isActiveTask(task) ? getNextSchedule(task) : null;
  return nextSchedule
    ? `Done. Next: ${formatShortTime(nextSchedule.dueAt, clock)}`
    : 'Marked as done';
}

function formatSnoozeText(snoozeUntil: string | null, clock: ClockReading): string {
  return snoozeUntil ? `Snoozed until ${formatShortTime(snoozeUntil, clock)}` : 'Snooze cancelled';
}

function createTaskActions({ store, taskEditor }: AppServices): TaskActions {
  return {
    completeTask: task =>
      showEditResult(
        taskEditor.completeTask(task),
        formatCompletionText(task, store.getState().clock),
        () => taskEditor.reopenTask(task),
      ),
    snoozeTask: (task, snoozeUntil) =>
      showEditResult(
        taskEditor.snoozeTask(task, snoozeUntil),
        formatSnoozeText(snoozeUntil, store.getState().clock),
        () => taskEditor.snoozeTask(task, task.snoozeUntil),
      ),
    skipTask: task =>
      showEditResult(
        taskEditor.skipTask(task),
        task.status === 'missed' ? 'Reminder dismissed' : 'Skipped this one',
        () => taskEditor.reopenTask(task),
      ),
    reopenTask: task => showEditResult(taskEditor.reopenTask(task), 'Marked as not done'),
    deleteSeries: task =>
      showEditResult(taskEditor.deleteSeries(task), 'Reminder deleted', () =>
        taskEditor.restoreSeries(task),
      ),
  };
}

/** The returned object and its functions keep their identity across renders. */
export function useTaskActions(): TaskActions {
  const services = useServices();
  return useMemo(() => createTaskActions(services), [services]);
}
