import type { Task } from '@duebell/core';
import { useCallback, useEffect, useState } from 'react';

import { useTaskForm, type TaskForm } from '../../../components/TaskForm/useTaskForm';
import { getErrorText } from '../../../constants/errorTexts';
import { useServices } from '../../../hooks/useServices';
import { createMutex } from '../../../services/concurrency';
import { pickChanges, pickDraft } from '../../../services/tasks/taskDrafts';

export interface AutosavedForm {
  form: TaskForm;
  hasUnsavedEdits: boolean;
  /** The user text for the last failed write. An invalid field has its own message. */
  saveErrorText: string | null;
  /** Saves the edited fields. Resolves to false, keeping the edits, if they cannot be saved. */
  saveEdits(): Promise<boolean>;
  discardEdits(): void;
}

/** The form of `task`. It also saves when the app leaves the foreground and when it unmounts. */
export function useAutosavedForm(task: Task): AutosavedForm {
  const { platform, taskEditor } = useServices();
  const form = useTaskForm(task);
  const { getFieldState, getValues, reset, trigger } = form;
  const { id, seriesId } = task;
  const [saveErrorText, setSaveErrorText] = useState<string | null>(null);
  // A tap on Back also blurs the input. Without the lock, both would send the same edit.
  const [withSaveLock] = useState(createMutex);

  const saveEdits = useCallback(
    () =>
      withSaveLock(async () => {
        const draft = { ...getValues() };
        const changes = pickChanges(draft, key => getFieldState(key).isDirty);
        if (changes === null) {
          return true;
        }
        if (!(await trigger())) {
          return false;
        }
        try {
          await taskEditor.updateTask({ id, seriesId }, changes);
        } catch (error) {
          setSaveErrorText(getErrorText(error));
          return false;
        }
        setSaveErrorText(null);
        // `draft` becomes the baseline, so only text typed during the write stays dirty.
        reset(draft, { keepValues: true, keepDirtyValues: false });
        return true;
      }),
    [getFieldState, getValues, id, reset, seriesId, taskEditor, trigger, withSaveLock],
  );

  useEffect(() => {
    const unsubscribe = platform.appLifecycle.addListener(saveEdits);
    return () => {
      unsubscribe();
      saveEdits();
    };
  }, [platform, saveEdits]);

  const hasUnsavedEdits = Object.keys(form.formState.dirtyFields).length > 0;
  return {
    form,
    hasUnsavedEdits,
    saveErrorText: hasUnsavedEdits ? saveErrorText : null,
    saveEdits,
    discardEdits: () => reset(pickDraft(task), { keepDirtyValues: false, keepErrors: false }),
  };
}
