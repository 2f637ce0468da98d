import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { PillButton } from '../../components/PillButton/PillButton';
import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';
import { StateMessage } from '../../components/StateMessage/StateMessage';
import { useStoreSelector } from '../../hooks/useStoreSelector';
import type { ScreenProps } from '../../navigation/routes';
import { selectCurrentTasks } from '../../redux/selectors/taskSelectors';
import { OccurrenceEditor } from './components/OccurrenceEditor';
import { findOccurrence } from './occurrences';

export function TaskDetailScreen({ navigation, route }: ScreenProps<'TaskDetail'>): ReactElement {
  const { taskId, seriesId } = route.params;
  const occurrences = useStoreSelector(
    state => selectCurrentTasks(state).filter(task => task.seriesId === seriesId),
    shallowEqual,
  );
  const task = findOccurrence(occurrences, taskId);
  if (task === undefined) {
    return (
      <ScreenFrame title="Reminder">
        <StateMessage
          icon={BellOff}
          tone="neutral"
          message="This reminder is no longer here. It may have been deleted, rescheduled or handed to someone else."
        >
          <PillButton
            label="Go to My Tasks"
            onPress={() => navigation.popTo('Home', { tab: 'tasks' })}
          />
        </StateMessage>
      </ScreenFrame>
    );
  }
  // The key keeps one task's edits from reaching another if the route's params change.
  return <OccurrenceEditor key={task.id} task={task} occurrences={occurrences} />;
}
