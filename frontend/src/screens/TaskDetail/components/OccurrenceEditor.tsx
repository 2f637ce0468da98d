import { isActiveTask, type Task } from '@duebell/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { NoticeBanner } from '../../../components/NoticeBanner/NoticeBanner';
import { RoundButton } from '../../../components/RoundButton/RoundButton';
import { ScreenFrame } from '../../../components/ScreenFrame/ScreenFrame';
import { TaskFormFields } from '../../../components/TaskForm/TaskFormFields';
import { useAutosavedForm } from '../hooks/useAutosavedForm';
import { useClosingActions } from '../hooks/useClosingActions';
import { ActiveOccurrenceBanner } from './ActiveOccurrenceBanner';
import { DeleteButton } from './DeleteButton';
import { OriginNote } from './OriginNote';
import { SeriesHistoryGroup } from './SeriesHistoryGroup';
import { StatusBanner } from './StatusBanner';
import { StatusButtons } from './StatusButtons';
import { UnsavedEditsGuard } from './UnsavedEditsGuard';

interface OccurrenceEditorProps {
  task: Task;
  /** The stored occurrences of the task's series. They exclude a projected `task`. */
  occurrences: Task[];
}

export function OccurrenceEditor({ task, occurrences }: OccurrenceEditorProps): ReactElement {
  const editor = useAutosavedForm(task);
  const actions = useClosingActions(task, editor);
  const activeTask = occurrences.find(isActiveTask);
  const isProjected = !occurrences.includes(task);
  const isMissedOneOff = task.status === 'missed' && task.rrule === null;

  const headerButtons = (
    <>
      {task === activeTask && (
        <RoundButton icon={UserPlus} accessibilityLabel="Assign" onPress={actions.assignTask} />
      )}
      <DeleteButton task={task} actions={actions} />
    </>
  );
  const footer = (
    <>
      {editor.saveErrorText !== null && (
        <NoticeBanner
          icon={TriangleAlert}
          tone="danger"
          message={`Not saved. ${editor.saveErrorText}`}
          action={{ label: 'Try again', onPress: editor.saveEdits }}
        />
      )}
      <StatusButtons task={task} actions={actions} />
    </>
  );
  return (
    <ScreenFrame title="Reminder" headerButtons={headerButtons} footer={footer}>
      <StatusBanner task={task} />
      {activeTask && activeTask !== task && (
        <ActiveOccurrenceBanner activeTask={activeTask} isProjected={isProjected} />
      )}
      <OriginNote task={task} />
      <TaskFormFields
        form={editor.form}
        snoozeUntil={task.snoozeUntil}
        isScheduleReadOnly={!isActiveTask(task) && !isMissedOneOff}
        onEditEnd={editor.saveEdits}
      />
      <SeriesHistoryGroup
        task={isProjected && activeTask ? activeTask : task}
        occurrences={occurrences}
      />
      <UnsavedEditsGuard editor={editor} />
    </ScreenFrame>
  );
}
