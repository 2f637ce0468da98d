import { getNextSchedule, HOUR_MS, MINUTE_MS, toTimestamp, type Task } from '@duebell/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { formatDuration } from '../../format/dateTimeText';
import { formatShortTime } from '../../format/shortTimeText';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useClock } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { DateTimeFields } from '../DateTimeFields/DateTimeFields';
import { useFutureDateTime } from '../DateTimeSheet/useFutureDateTime';
import { ErrorText } from '../ErrorText/ErrorText';
import { FieldRow } from '../FieldRow/FieldRow';
import { InlineNote } from '../InlineNote/InlineNote';
import { PillButton } from '../PillButton/PillButton';
import { QuietHoursNote } from '../QuietHoursNote/QuietHoursNote';
import { Sheet } from '../Sheet/Sheet';
import { buildStyles } from './SnoozeSheet.styles';

const PRESETS = [
  { durationMs: 10 * MINUTE_MS, icon: Timer },
  { durationMs: HOUR_MS, icon: Clock },
];

/** Warns if `task` would not alert at `snoozeUntil`. */
function SnoozeNote({ task, snoozeUntil }: { task: Task; snoozeUntil: string }): ReactElement {
  const clock = useClock();
  const nextDueAt = getNextSchedule(task)?.dueAt;
  if (nextDueAt === undefined || snoozeUntil < nextDueAt) {
    return <QuietHoursNote timestamp={snoozeUntil} level={task.level} />;
  }
  return (
    <InlineNote
      icon={Repeat}
      isWarning
      text={`The next repeat (${formatShortTime(nextDueAt, clock)}) comes first, so this one would be missed.`}
    />
  );
}

interface SnoozeSheetProps {
  task: Task;
  onClose: () => void;
}

export function SnoozeSheet({ task, onClose }: SnoozeSheetProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const { platform } = useServices();
  const clock = useClock();
  const { snoozeTask } = useTaskActions();
  const { runAction } = useAsyncAction();
  const [isCustom, setIsCustom] = useState(false);
  const custom = useFutureDateTime();
  useEffect(() => Keyboard.dismiss(), []);

  function snoozeAndClose(snoozeUntil: string): void {
    runAction(() => snoozeTask(task, snoozeUntil).then(onClose));
  }

  // Both branches return a `Sheet`, so that React keeps one modal open across the switch.
  if (isCustom) {
    const footer = (
      <>
        <SnoozeNote task={task} snoozeUntil={custom.timestamp} />
        <ErrorText text={custom.errorText} />
        <PillButton
          label={`Snooze until ${formatShortTime(custom.timestamp, clock)}`}
          isDisabled={custom.errorText !== null}
          onPress={() => snoozeAndClose(custom.timestamp)}
        />
      </>
    );
    return (
      <Sheet title="Snooze" onClose={onClose} footer={footer}>
        <DateTimeFields value={custom.value} onChange={custom.setValue} />
      </Sheet>
    );
  }

  return (
    <Sheet title="Snooze" onClose={onClose}>
      <AppText isMuted numberOfLines={2}>
        {task.title}
      </AppText>
      <View style={styles.choices}>
        {PRESETS.map(({ durationMs, icon }) => {
          const previewTimestamp = toTimestamp(clock.nowMs + durationMs);
          return (
            <View key={durationMs}>
              <FieldRow
                icon={icon}
                label={formatDuration(durationMs)}
                value={`Until ${formatShortTime(previewTimestamp, clock)}`}
                onPress={() =>
                  snoozeAndClose(toTimestamp(platform.clock.getNow().getTime() + durationMs))
                }
              />
              <View style={styles.presetNote}>
                <SnoozeNote task={task} snoozeUntil={previewTimestamp} />
              </View>
            </View>
          );
        })}
        <FieldRow
          icon={CalendarClock}
          label="Custom"
          value="Choose a time"
          onPress={() => setIsCustom(true)}
        />
      </View>
      {task.dueAt !== null && Date.parse(task.dueAt) > clock.nowMs && (
        <InlineNote
          icon={Info}
          text={`Snoozing doesn't move the due time (${formatShortTime(task.dueAt, clock)}).`}
        />
      )}
    </Sheet>
  );
}
