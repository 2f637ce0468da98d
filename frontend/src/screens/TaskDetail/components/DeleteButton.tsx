import { isActiveTask, type Task } from '@duebell/core';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { ConfirmationDialog } from '../../../components/ConfirmationDialog/ConfirmationDialog';
import { RoundButton } from '../../../components/RoundButton/RoundButton';
import type { ClosingActions } from '../hooks/useClosingActions';

interface DeleteButtonProps {
  task: Task;
  actions: ClosingActions;
}

/** Deletes a one-off at once, with Undo. For a series it asks what to delete. */
export function DeleteButton({ task, actions }: DeleteButtonProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isSeries = task.rrule !== null || task.occurrenceIndex > 0;
  const canSkip = task.rrule !== null && isActiveTask(task);
  const skipChoice = {
    label: 'Skip this one',
    variant: 'outlined',
    onChoose: actions.skipTask,
  } as const;
  const deleteChoice = { label: 'Delete all', onChoose: actions.deleteSeries };
  return (
    <>
      <RoundButton
        icon={Trash2}
        variant="danger"
        accessibilityLabel="Delete"
        onPress={isSeries ? () => setIsDialogOpen(true) : actions.deleteSeries}
      />
      {isDialogOpen && (
        <ConfirmationDialog
          title="Delete a repeating reminder?"
          message={
            canSkip
              ? 'Skip only this one, or delete every repeat and its history.'
              : 'This deletes every repeat and its history.'
          }
          choices={canSkip ? [skipChoice, deleteChoice] : [deleteChoice]}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
