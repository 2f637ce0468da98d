import { hasDueTime, type DueSchedule, type Level, type TaskDraft } from '@duebell/core';
import Globe from 'lucide-react-native/icons/globe';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';

import { formatDay } from '../../format/dateTimeText';
import { formatRecurrenceText } from '../../format/recurrenceText';
import { formatShortTime } from '../../format/shortTimeText';
import { formatTimezoneName } from '../../format/timezoneText';
import { useClock } from '../../hooks/useClock';
import type { LocalDateTime } from '../../services/schedules/localDates';
import { changeDue, getDueOrDefault } from '../../services/schedules/scheduleEdits';
import { DateTimeFields } from '../DateTimeFields/DateTimeFields';
import { FieldSheet, type ClearAction } from '../FieldSheet/FieldSheet';
import { InlineNote } from '../InlineNote/InlineNote';
import { QuietHoursNote } from '../QuietHoursNote/QuietHoursNote';

function DueNotes({ schedule, level }: { schedule: DueSchedule; level: Level }): ReactElement {
  const clock = useClock();
  return (
    <>
      {schedule.tz !== clock.timezone && (
        <InlineNote
          icon={Globe}
          text={`This is ${formatTimezoneName(schedule.tz)} time. Here, that's ${formatShortTime(schedule.dueAt, clock)}.`}
        />
      )}
      {schedule.rrule !== null && (
        <InlineNote
          icon={Repeat}
          text={`${formatRecurrenceText(schedule)}. Next: ${formatDay(schedule.dueAt, clock)}.`}
        />
      )}
      {Date.parse(schedule.dueAt) <= clock.nowMs && (
        <InlineNote icon={TriangleAlert} isWarning text="That time has already passed." />
      )}
      <QuietHoursNote timestamp={schedule.dueAt} level={level} />
    </>
  );
}

interface DueSheetProps {
  draft: TaskDraft;
  clearAction?: ClearAction;
  /** `due` is in `draft.tz`. */
  onChange: (due: LocalDateTime) => void;
  onClose: () => void;
}

export function DueSheet({ draft, clearAction, onChange, onClose }: DueSheetProps): ReactElement {
  const now = new Date(useClock().nowMs);
  // Null until the user chooses, so that an untouched sheet follows a change that syncs in.
  const [chosenDue, setChosenDue] = useState<LocalDateTime | null>(null);
  const due = chosenDue ?? getDueOrDefault(draft, now);
  const schedule = changeDue(draft, due, now);
  return (
    <FieldSheet
      title="Due"
      summary={hasDueTime(schedule) && <DueNotes schedule={schedule} level={draft.level} />}
      clearAction={hasDueTime(draft) ? clearAction : undefined}
      onDone={() => onChange(due)}
      onClose={onClose}
    >
      <DateTimeFields value={due} onChange={setChosenDue} />
    </FieldSheet>
  );
}
