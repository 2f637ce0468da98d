import { taskDraftSchema, type TaskDraft } from '@duebell/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { pickDraft } from '../../services/tasks/taskDrafts';

export type TaskForm = UseFormReturn<TaskDraft>;

/** The fields that the user has not edited follow `draft` when it changes. */
export function useTaskForm(draft: TaskDraft): TaskForm {
  return useForm<TaskDraft>({
    resolver: zodResolver(taskDraftSchema),
    mode: 'onChange',
    values: pickDraft(draft),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
}
