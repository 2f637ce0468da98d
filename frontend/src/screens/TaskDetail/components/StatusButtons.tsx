import { isActiveTask, isListedAsMissed, type Task } from '@duebell/core';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';

import { ButtonPair } from '../../../components/ButtonPair/ButtonPair';
import { PillButton } from '../../../components/PillButton/PillButton';
import { SnoozeSheet } from '../../../components/SnoozeSheet/SnoozeSheet';
import { useClock } from '../../../hooks/useClock';
import { useTaskActions } from '../../../hooks/useTaskActions';
import type { ClosingActions } from '../hooks/useClosingActions';
import { isSkipped } from '../occurrences';

interface StatusButtonsProps {
  task: Task;
  actions: ClosingActions;
}

/** The buttons that lead out of the task's current status. */
export function StatusButtons({ task, actions }: StatusButtonsProps): ReactElement {
  const { nowMs } = useClock();
  const { reopenTask } = useTaskActions();
  const [isSnoozeOpen, setIsSnoozeOpen] = useState(false);
  const completeButton =
    task.status === 'missed' && !isSkipped(task)
      ? { label: 'Complete late', onPress: actions.completeTask }
      : { label: 'Complete', icon: Check, onPress: actions.completeTask };

  if (task.status === 'done') {
    return (
      <PillButton
        label="Reopen"
        variant="outlined"
        icon={RotateCcw}
        onPress={() => reopenTask(task)}
      />
    );
  }
  if (isListedAsMissed(task, new Date(nowMs))) {
    return (
      <ButtonPair
        secondary={{ label: 'Dismiss', onPress: actions.skipTask }}
        primary={completeButton}
      />
    );
  }
  if (!isActiveTask(task) || task.dueAt === null) {
    return <PillButton {...completeButton} />;
  }
  return (
    <>
      <ButtonPair
        secondary={{ label: 'Snooze', onPress: () => setIsSnoozeOpen(true) }}
        primary={completeButton}
      />
      {isSnoozeOpen && <SnoozeSheet task={task} onClose={() => setIsSnoozeOpen(false)} />}
    </>
  );
}
