import { parseQuickAdd, pickSchedule, type TaskDraft } from '@duebell/core';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';

import { formatDayAndTime } from '../../format/dateTimeText';
import { formatRecurrenceText } from '../../format/recurrenceText';
import { useClock } from '../../hooks/useClock';
import { NoticeBanner } from '../NoticeBanner/NoticeBanner';

interface ScheduleSuggestionProps {
  draft: TaskDraft;
  onApply: (fields: Partial<TaskDraft>) => void;
}

/** Offers the schedule that quick add would read in `draft.title`, if it names one. */
export function ScheduleSuggestion({
  draft,
  onApply,
}: ScheduleSuggestionProps): ReactElement | null {
  const clock = useClock();
  const parsed = parseQuickAdd(draft.title, {
    now: new Date(clock.nowMs),
    timezone: clock.timezone,
  });
  if (parsed.dueAt === null) {
    return null;
  }

  const dueText = formatDayAndTime(parsed.dueAt, clock);
  const level = parsed.parsedFields.includes('level') ? parsed.level : draft.level;
  return (
    <NoticeBanner
      icon={CalendarPlus}
      tone="success"
      message={parsed.rrule === null ? dueText : `${dueText}\n${formatRecurrenceText(parsed)}`}
      action={{
        label: 'Use this time',
        onPress: () => onApply({ ...pickSchedule(parsed), title: parsed.title, level }),
      }}
    />
  );
}
