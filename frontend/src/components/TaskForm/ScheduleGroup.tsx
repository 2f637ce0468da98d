import type { TaskSchedule, TaskDraft } from '@duebell/core';
import Calendar from 'lucide-react-native/icons/calendar';
import Globe from 'lucide-react-native/icons/globe';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { formatDayAndTime } from '../../format/dateTimeText';
import { formatRecurrenceText } from '../../format/recurrenceText';
import { formatTzMode } from '../../format/timezoneText';
import { useClock } from '../../hooks/useClock';
import {
  changeDue,
  changeRule,
  changeTzMode,
  clearDue,
} from '../../services/schedules/scheduleEdits';
import { DueSheet } from '../DueSheet/DueSheet';
import { FieldGroup } from '../FieldGroup/FieldGroup';
import { RepeatSheet } from '../RepeatSheet/RepeatSheet';
import { SheetRow } from '../SheetRow/SheetRow';
import { TzModeSheet } from '../TzModeSheet/TzModeSheet';

interface ScheduleGroupProps {
  draft: TaskDraft;
  isReadOnly?: boolean;
  onChange: (schedule: TaskSchedule) => void;
}

export function ScheduleGroup({ draft, isReadOnly, onChange }: ScheduleGroupProps): ReactElement {
  const clock = useClock();
  const now = new Date(clock.nowMs);
  return (
    <FieldGroup label="When">
      <SheetRow
        icon={Calendar}
        label="Due"
        value={draft.dueAt === null ? 'No due time' : formatDayAndTime(draft.dueAt, clock)}
        isReadOnly={isReadOnly}
        renderSheet={closeSheet => (
          <DueSheet
            draft={draft}
            clearAction={{ label: 'No due time', onClear: () => onChange(clearDue(draft)) }}
            onChange={due => onChange(changeDue(draft, due, now))}
            onClose={closeSheet}
          />
        )}
      />
      <SheetRow
        icon={Repeat}
        label="Repeat"
        value={formatRecurrenceText(draft)}
        isReadOnly={isReadOnly}
        renderSheet={closeSheet => (
          <RepeatSheet
            schedule={draft}
            onChange={rrule => onChange(changeRule(draft, rrule, now))}
            onClose={closeSheet}
          />
        )}
      />
      <SheetRow
        icon={Globe}
        label="Time zone"
        value={formatTzMode(draft)}
        isReadOnly={isReadOnly}
        renderSheet={closeSheet => (
          <TzModeSheet
            schedule={draft}
            onChange={tzMode => onChange(changeTzMode(draft, tzMode, clock.timezone))}
            onClose={closeSheet}
          />
        )}
      />
    </FieldGroup>
  );
}
