import { isActiveTask, type Task } from '@duebell/core';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { formatTaskRowText, type TaskRowText } from '../../format/taskRowText';
import { usePalette } from '../../hooks/usePalette';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStoreSelector } from '../../hooks/useStoreSelector';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { selectSettings } from '../../redux/selectors/accountSelectors';
import { selectMemberName } from '../../redux/selectors/sharedSelectors';
import type { StoreState } from '../../redux/store';
import { Card } from '../Card/Card';
import { SwipeableRow } from '../SwipeableRow/SwipeableRow';
import type { SwipeAction } from '../SwipeableRow/SwipePanel';
import { RowButton } from './RowButton';
import { TaskCheckbox } from './TaskCheckbox';
import { buildStyles } from './TaskRow.styles';
import { formatSummaryLabel, TaskSummary } from './TaskSummary';
import { useRowCompletion } from './useRowCompletion';

interface TaskRowProps {
  task: Task;
  /** Must keep its identity across renders. */
  onSnooze: (task: Task) => void;
}

function selectRowText(state: StoreState, task: Task): TaskRowText {
  return formatTaskRowText(task, {
    clock: state.clock,
    settings: selectSettings(state),
    creatorName: selectMemberName(state, task.creatorId),
  });
}

/** Compares tasks by value, because replaying the queue and advancing the clock create new objects. */
function arePropsEqual(previous: TaskRowProps, next: TaskRowProps): boolean {
  const { fieldUpdatedAt: previousWrites, ...previousFields } = previous.task;
  const { fieldUpdatedAt: nextWrites, ...nextFields } = next.task;
  return (
    previous.onSnooze === next.onSnooze &&
    shallowEqual(previousFields, nextFields) &&
    shallowEqual(previousWrites, nextWrites)
  );
}

/** Renders again only when a field of `task` or the row's text changes. */
export const TaskRow = memo(function TaskRow({ task, onSnooze }: TaskRowProps): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const navigation = useStackNavigation();
  const { reopenTask, skipTask } = useTaskActions();
  const { isChecked, completeRow } = useRowCompletion(task);
  const text = useStoreSelector(state => selectRowText(state, task), shallowEqual);
  const isDone = task.status === 'done';
  const canDismiss = task.status === 'missed' && task.dismissedAt === null;

  const actions: SwipeAction[] = [];
  if (!isDone) {
    actions.push({ label: 'Complete', icon: Check, tone: 'success', onTrigger: completeRow });
  }
  if (isActiveTask(task)) {
    actions.push({
      label: 'Snooze',
      icon: Clock,
      tone: 'warning',
      onTrigger: () => onSnooze(task),
    });
  } else if (canDismiss) {
    actions.push({ label: 'Dismiss', icon: X, tone: 'neutral', onTrigger: () => skipTask(task) });
  }
  const [leftAction, rightAction] = actions;

  return (
    <SwipeableRow
      contentKey={`${task.id}/${task.status}`}
      leftAction={leftAction}
      rightAction={rightAction}
    >
      <Card style={styles.card}>
        <TaskCheckbox
          title={task.title}
          isChecked={isChecked}
          onPress={() => (isDone ? reopenTask(task) : completeRow())}
        />
        <RowButton
          accessibilityLabel={formatSummaryLabel(task, text)}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onTrigger()
          }
          onPress={() =>
            navigation.navigate('TaskDetail', { taskId: task.id, seriesId: task.seriesId })
          }
          style={[styles.summaryTarget, canDismiss && styles.summaryBesideDismiss]}
        >
          <TaskSummary task={task} text={text} isChecked={isChecked} />
        </RowButton>
        {canDismiss && (
          <RowButton
            accessibilityLabel={`Dismiss ${task.title}`}
            onPress={() => skipTask(task)}
            style={styles.dismissTarget}
          >
            <X size={18} color={palette.mutedText} />
          </RowButton>
        )}
      </Card>
    </SwipeableRow>
  );
}, arePropsEqual);
