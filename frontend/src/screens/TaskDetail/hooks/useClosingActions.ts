import type { Task } from '@duebell/core';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTaskActions } from '../../../hooks/useTaskActions';
import type { AutosavedForm } from './useAutosavedForm';

export interface ClosingActions {
  completeTask(): Promise<unknown>;
  skipTask(): Promise<unknown>;
  deleteSeries(): Promise<unknown>;
  assignTask(): Promise<unknown>;
}

/** The actions that leave the screen. Each saves the edits first, and a double tap runs one. */
export function useClosingActions(task: Task, editor: AutosavedForm): ClosingActions {
  const navigation = useStackNavigation();
  const taskActions = useTaskActions();
  const { runAction } = useAsyncAction();

  function runAfterSave(action: () => unknown): Promise<boolean> {
    return runAction(async () =>
      (await editor.saveEdits()) ? action() : editor.form.trigger(undefined, { shouldFocus: true }),
    );
  }

  /** Closes first, so that the screen does not change while it slides out. A toast gives the result. */
  function closeAndApply(applyAction: (task: Task) => Promise<boolean>): Promise<boolean> {
    navigation.goBack();
    return applyAction(task);
  }

  return {
    completeTask: () => runAfterSave(() => closeAndApply(taskActions.completeTask)),
    skipTask: () => runAfterSave(() => closeAndApply(taskActions.skipTask)),
    assignTask: () =>
      runAfterSave(() => navigation.navigate('AssignTask', { sourceTaskId: task.id })),
    deleteSeries: () =>
      runAction(async () => {
        // Undo restores the saved edits. An invalid edit must not prevent the deletion.
        if (!(await editor.saveEdits())) {
          editor.discardEdits();
        }
        await closeAndApply(taskActions.deleteSeries);
      }),
  };
}
