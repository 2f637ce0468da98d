import type { Task } from '@duebell/core';
import { useState } from 'react';

import { useTaskActions } from '../../hooks/useTaskActions';

/** Long enough to see the check mark, and to keep a double tap from reaching the next row. */
const CHECK_FEEDBACK_MS = 300;

interface RowCompletion {
  isChecked: boolean;
  /** Shows the row as checked for `CHECK_FEEDBACK_MS`, then completes the task, which moves the row. */
  completeRow(): Promise<void>;
}

export function useRowCompletion(task: Task): RowCompletion {
  const { completeTask } = useTaskActions();
  // An id and not a boolean, because FlashList can reuse the row for another task in the meantime.
  const [completingTaskId, setCompletingTaskId] = useState<string | null>(null);
  const isChecked = task.status === 'done' || completingTaskId === task.id;

  async function completeRow(): Promise<void> {
    if (isChecked) {
      return;
    }
    setCompletingTaskId(task.id);
    await new Promise<void>(resolve => setTimeout(resolve, CHECK_FEEDBACK_MS));
    await completeTask(task);
    setCompletingTaskId(null);
  }

  return { isChecked, completeRow };
}
