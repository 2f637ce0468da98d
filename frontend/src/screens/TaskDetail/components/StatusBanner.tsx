import { getMissedDeadlineMs, MINUTE_MS, normalizeSchedule, type Task } from '@duebell/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';

import { DateTimeSheet } from '../../../components/DateTimeSheet/DateTimeSheet';
import { NoticeBanner } from '../../../components/NoticeBanner/NoticeBanner';
import { formatDuration } from '../../../format/dateTimeText';
import { formatShortTime, formatTimePhrase } from '../../../format/shortTimeText';
import { useClock } from '../../../hooks/useClock';
import { useServices } from '../../../hooks/useServices';
import { useTaskActions } from '../../../hooks/useTaskActions';
import { isSkipped } from '../occurrences';

function MissedBanner({ task }: { task: Task }): ReactElement {
  const { taskEditor } = useServices();
  const [isRescheduleOpen, setIsRescheduleOpen] = useState(false);
  const rescheduleAction = { label: 'Reschedule', onPress: () => setIsRescheduleOpen(true) };
  return (
    <>
      <NoticeBanner
        icon={CircleX}
        tone="danger"
        message="Missed. This one no longer alerts."
        action={task.rrule === null ? rescheduleAction : undefined}
      />
      {isRescheduleOpen && (
        <DateTimeSheet
          title="Reschedule"
          level={task.level}
          confirmLabel="Set new time"
          onConfirm={dueAt =>
            taskEditor.updateTask(task, { schedule: normalizeSchedule({ ...task, dueAt }) })
          }
          onClose={() => setIsRescheduleOpen(false)}
        />
      )}
    </>
  );
}

/** Renders nothing for an open task that is not yet overdue. */
export function StatusBanner({ task }: { task: Task }): ReactElement | null {
  const clock = useClock();
  const { reopenTask, snoozeTask } = useTaskActions();
  const { dueAt, completedAt, snoozeUntil } = task;
  if (completedAt !== null) {
    const message = `Done ${formatTimePhrase(completedAt, clock)}.`;
    return <NoticeBanner icon={CircleCheck} tone="success" message={message} />;
  }
  if (isSkipped(task)) {
    const reopenAction = { label: 'Reopen', onPress: () => reopenTask(task) };
    return (
      <NoticeBanner
        icon={SkipForward}
        tone="neutral"
        message="You skipped this one."
        action={getMissedDeadlineMs(task) > clock.nowMs ? reopenAction : undefined}
      />
    );
  }
  if (task.status === 'missed') {
    return <MissedBanner task={task} />;
  }
  if (snoozeUntil !== null && Date.parse(snoozeUntil) > clock.nowMs) {
    return (
      <NoticeBanner
        icon={Timer}
        tone="warning"
        message={`Snoozed until ${formatShortTime(snoozeUntil, clock)}.`}
        action={{ label: 'Cancel snooze', onPress: () => snoozeTask(task, null) }}
      />
    );
  }
  const overdueMs = dueAt === null ? 0 : clock.nowMs - Date.parse(dueAt);
  return overdueMs < MINUTE_MS ? null : (
    <NoticeBanner
      icon={ClockAlert}
      tone="danger"
      message={`${formatDuration(overdueMs)} overdue.`}
    />
  );
}
