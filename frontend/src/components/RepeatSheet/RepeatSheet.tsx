import {
  formatRecurrence,
  listOccurrences,
  type Recurrence,
  type TaskSchedule,
} from '@duebell/core';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';

import { formatDay, formatTimeOfDay } from '../../format/dateTimeText';
import { useClock } from '../../hooks/useClock';
import type { ClockReading } from '../../redux/slices/clockSlice';
import { readRecurrence } from '../../services/schedules/recurrenceDays';
import { changeRule, getDueOrDefault } from '../../services/schedules/scheduleEdits';
import { Chip } from '../Chip/Chip';
import { ChipRow } from '../ChipRow/ChipRow';
import { FieldSheet } from '../FieldSheet/FieldSheet';
import { NoticeBanner } from '../NoticeBanner/NoticeBanner';
import { findRecurrenceError } from './recurrenceErrors';
import { RecurrenceFields } from './RecurrenceFields';
import { listRecurrencePresets, matchesPreset } from './recurrencePresets';

const PREVIEW_DATE_COUNT = 4;
const NO_BREAK_SPACE = '\u00A0';

/** "Tue 12 Jan at 20:00, Tue 19 Jan, Tue 26 Jan, Tue 2 Feb and so on." */
function formatNextDates(schedule: TaskSchedule, clock: ClockReading): string {
  const timestamps = listOccurrences(schedule, PREVIEW_DATE_COUNT + 1);
  const days = timestamps
    .slice(0, PREVIEW_DATE_COUNT)
    .map((timestamp, index) =>
      index === 0
        ? `${formatDay(timestamp, clock)} at ${formatTimeOfDay(timestamp, clock)}`
        : formatDay(timestamp, clock),
    );
  const ending = timestamps.length > PREVIEW_DATE_COUNT ? ' and so on.' : ', then it ends.';
  return days.map(day => day.replace(/ /g, NO_BREAK_SPACE)).join(', ') + ending;
}

interface RepeatSheetProps {
  schedule: TaskSchedule;
  onChange: (rrule: string | null) => void;
  onClose: () => void;
}

export function RepeatSheet({ schedule, onChange, onClose }: RepeatSheetProps): ReactElement {
  const clock = useClock();
  const now = new Date(clock.nowMs);
  // Undefined until the user edits, so that Done leaves the text of an untouched rule as it is.
  const [editedRecurrence, setEditedRecurrence] = useState<Recurrence | null>();
  const isEdited = editedRecurrence !== undefined;
  const recurrence = isEdited ? editedRecurrence : readRecurrence(schedule);
  const rrule = isEdited ? recurrence && formatRecurrence(recurrence) : schedule.rrule;
  const startDate = getDueOrDefault(schedule, now).date;
  const error = recurrence && findRecurrenceError(recurrence, startDate);
  const end = { count: recurrence?.count ?? null, until: recurrence?.until ?? null };

  const summary = rrule !== null && error === null && (
    <NoticeBanner
      icon={Repeat}
      tone="success"
      message={formatNextDates(changeRule(schedule, rrule, now), clock)}
    />
  );
  return (
    <FieldSheet
      title="Repeat"
      summary={summary}
      isInvalid={error !== null}
      onDone={() => onChange(rrule)}
      onClose={onClose}
    >
      <ChipRow>
        <Chip
          label="Never"
          isSelected={recurrence === null}
          onPress={() => setEditedRecurrence(null)}
        />
        {listRecurrencePresets(startDate).map(preset => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={recurrence !== null && matchesPreset(recurrence, preset)}
            onPress={() => setEditedRecurrence({ ...preset.recurrence, ...end })}
          />
        ))}
      </ChipRow>
      {recurrence && (
        <RecurrenceFields
          recurrence={recurrence}
          startDate={startDate}
          error={error}
          onChange={setEditedRecurrence}
        />
      )}
    </FieldSheet>
  );
}
