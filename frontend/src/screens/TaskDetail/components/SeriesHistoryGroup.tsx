import type { Task } from '@duebell/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ErrorText } from '../../../components/ErrorText/ErrorText';
import { FieldGroup } from '../../../components/FieldGroup/FieldGroup';
import { FieldRow } from '../../../components/FieldRow/FieldRow';
import { PillButton } from '../../../components/PillButton/PillButton';
import type { Palette } from '../../../constants/palette';
import { formatDay, formatTimeOfDay } from '../../../format/dateTimeText';
import { formatShortDayAndTime } from '../../../format/shortTimeText';
import { useClock } from '../../../hooks/useClock';
import { usePalette } from '../../../hooks/usePalette';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { ClockReading } from '../../../redux/slices/clockSlice';
import { useSeriesHistory } from '../hooks/useSeriesHistory';
import { isSkipped, type HistoryEntry } from '../occurrences';
import { buildStyles } from './SeriesHistoryGroup.styles';

function describeEntry(
  entry: HistoryEntry,
  clock: ClockReading,
  palette: Palette,
): { icon: LucideIcon; iconColor: string; label: string; value: string } {
  const { dueAt, completedAt } = entry;
  const label = dueAt === null ? 'No due time' : formatDay(dueAt, clock);
  if (completedAt !== null) {
    const value =
      formatDay(completedAt, clock) === label
        ? `Done at ${formatTimeOfDay(completedAt, clock)}`
        : `Done ${formatShortDayAndTime(completedAt, clock)}`;
    return { icon: CircleCheck, iconColor: palette.action, label, value };
  }
  return isSkipped(entry)
    ? { icon: SkipForward, iconColor: palette.mutedText, label, value: 'Skipped' }
    : { icon: CircleX, iconColor: palette.tones.danger.text, label, value: 'Missed' };
}

interface SeriesHistoryGroupProps {
  task: Task;
  /** The occurrences of the task's series that are on the device. */
  occurrences: Task[];
}

/** The outcomes of the occurrences before `task`. Renders nothing if there are none. */
export function SeriesHistoryGroup({
  task,
  occurrences,
}: SeriesHistoryGroupProps): ReactElement | null {
  const clock = useClock();
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const navigation = useStackNavigation();
  const deviceEntries = occurrences
    .filter(({ occurrenceIndex }) => occurrenceIndex < task.occurrenceIndex)
    .sort((a, b) => b.occurrenceIndex - a.occurrenceIndex);
  const history = useSeriesHistory(task, deviceEntries);
  if (history.entries.length === 0 && !history.hasMore) {
    return null;
  }

  function openOccurrence({ id, seriesId }: HistoryEntry): void {
    navigation.push('TaskDetail', { taskId: id, seriesId });
  }

  return (
    <FieldGroup label="History">
      {history.entries.map((entry, index) => (
        <FieldRow
          key={entry.id}
          {...describeEntry(entry, clock, palette)}
          onPress={index < deviceEntries.length ? () => openOccurrence(entry) : undefined}
        />
      ))}
      {history.hasMore && (
        <View style={[styles.more, history.errorText !== null && styles.moreWithError]}>
          <PillButton
            label="Show earlier"
            variant="plain"
            isPending={history.isPending}
            onPress={history.showMore}
          />
          <ErrorText text={history.errorText} />
        </View>
      )}
    </FieldGroup>
  );
}
