import type { TaskDraft } from '@duebell/core';
import Info from 'lucide-react-native/icons/info';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useState, type ReactElement } from 'react';

import { ErrorText } from '../../../components/ErrorText/ErrorText';
import { InlineNote } from '../../../components/InlineNote/InlineNote';
import { PillButton } from '../../../components/PillButton/PillButton';
import { ScreenFrame } from '../../../components/ScreenFrame/ScreenFrame';
import { TaskFormFields } from '../../../components/TaskForm/TaskFormFields';
import { useTaskForm } from '../../../components/TaskForm/useTaskForm';
import { showToast } from '../../../components/ToastHost/showToast';
import { SPACE_ERROR_TEXTS } from '../../../constants/spaceErrorTexts';
import { IsOwnTaskContext } from '../../../context/IsOwnTaskContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useStoreSelector } from '../../../hooks/useStoreSelector';
import { selectSettings } from '../../../redux/selectors/accountSelectors';
import type { AssigneeGroup } from '../../../redux/selectors/sharedSelectors';
import { selectTask } from '../../../redux/selectors/taskSelectors';
import { createEmptyDraft } from '../../../services/tasks/taskDrafts';
import { AssigneePicker, type Assignee } from './AssigneePicker';
import { DiscardDialog } from './DiscardDialog';

interface AssignmentFormProps {
  title: string;
  groups: AssigneeGroup[];
  sourceTaskId: string | undefined;
}

function findOnlyAssignee(groups: AssigneeGroup[]): Assignee | undefined {
  const assignees = groups.flatMap(({ space, otherMembers }) =>
    otherMembers.map(member => ({ spaceId: space.id, toUserId: member.id })),
  );
  return assignees.length === 1 ? assignees[0] : undefined;
}

export function AssignmentForm({ title, groups, sourceTaskId }: AssignmentFormProps): ReactElement {
  const navigation = useStackNavigation();
  const { spaces, store } = useServices();
  // Read once, so that a source that is deleted meanwhile does not empty the form.
  const [sourceTask] = useState(() =>
    sourceTaskId === undefined ? undefined : selectTask(store.getState(), sourceTaskId),
  );
  const settings = useStoreSelector(selectSettings);
  const timezone = useStoreSelector(state => state.clock.timezone);
  const form = useTaskForm(sourceTask ?? createEmptyDraft(settings, timezone));
  const { isDirty, isSubmitted } = form.formState;
  const [assignee, setAssignee] = useState(() => findOnlyAssignee(groups));
  const [isSent, setIsSent] = useState(false);
  const { isPending, errorText, runAction } = useAsyncAction(SPACE_ERROR_TEXTS);

  // This waits for the render in which DiscardDialog stops preventing the screen's removal.
  useEffect(() => {
    if (isSent) {
      navigation.popTo('Home', { tab: 'shared' });
    }
  }, [isSent, navigation]);

  async function sendRequest(taskDraft: TaskDraft): Promise<void> {
    if (assignee !== undefined) {
      // The server may not have the source's latest occurrence yet, but it has the first one.
      await spaces.createAssignment({ ...assignee, taskDraft, sourceTaskId: sourceTask?.seriesId });
      showToast('Request sent');
      setIsSent(true);
    }
  }

  return (
    <ScreenFrame
      title={title}
      footer={
        <>
          <ErrorText
            text={isSubmitted && assignee === undefined ? 'Choose who to ask.' : errorText}
          />
          <PillButton
            label="Send request"
            icon={Send}
            isPending={isPending}
            onPress={form.handleSubmit(draft => runAction(() => sendRequest(draft)))}
          />
        </>
      }
    >
      <AssigneePicker groups={groups} selectedAssignee={assignee} onSelect={setAssignee} />
      {sourceTask && (
        <InlineNote icon={Info} text="It stays with you, and keeps alerting, until they accept." />
      )}
      <IsOwnTaskContext value={false}>
        <TaskFormFields form={form} suggestsSchedule={sourceTask === undefined} />
      </IsOwnTaskContext>
      <DiscardDialog hasUnsentInput={isDirty && !isSent} />
    </ScreenFrame>
  );
}
