import type { TaskSchedule, TzMode } from '@duebell/core';
import { useState, type ReactElement } from 'react';

import { formatLocalTime } from '../../format/dateTimeText';
import { formatTimezoneName } from '../../format/timezoneText';
import { useClock } from '../../hooks/useClock';
import { AppText } from '../AppText/AppText';
import { FieldSheet } from '../FieldSheet/FieldSheet';
import { OptionPicker } from '../OptionPicker/OptionPicker';

/** Used in the explanations of a schedule that has no due time. */
const EXAMPLE_TIME = '08:00';

interface TzModeSheetProps {
  schedule: TaskSchedule;
  onChange: (tzMode: TzMode) => void;
  onClose: () => void;
}

export function TzModeSheet({ schedule, onChange, onClose }: TzModeSheetProps): ReactElement {
  const { uses24HourClock } = useClock();
  const [chosenTzMode, setChosenTzMode] = useState<TzMode | null>(null);
  const tzMode = chosenTzMode ?? schedule.tzMode;
  const time = formatLocalTime(schedule.localDueTime ?? EXAMPLE_TIME, uses24HourClock);
  const city = formatTimezoneName(schedule.tz);
  const explanations: Record<TzMode, string> = {
    floating: `${time} stays ${time} wherever you travel. Best for routines, like tablets or bedtime.`,
    fixed: `It's due when it's ${time} in ${city}, even if you're somewhere else. Best for calls, flights and deadlines.`,
  };
  return (
    <FieldSheet title="Time zone" onDone={() => onChange(tzMode)} onClose={onClose}>
      <OptionPicker
        accessibilityLabel="Time zone"
        options={[
          { value: 'floating', label: 'Floating: follows you' },
          { value: 'fixed', label: `Fixed: ${city} time` },
        ]}
        selectedValue={tzMode}
        onSelect={setChosenTzMode}
      />
      <AppText aria-live="polite" isMuted>
        {explanations[tzMode]}
      </AppText>
    </FieldSheet>
  );
}
