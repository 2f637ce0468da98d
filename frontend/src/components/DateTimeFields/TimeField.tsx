import { getLocalTime } from '@duebell/core';
import type { ReactElement } from 'react';

import { formatLocalTime } from '../../format/dateTimeText';
import { useClock } from '../../hooks/useClock';
import { PickerField } from './PickerField';

interface TimeFieldProps {
  label: string;
  /** "HH:mm". */
  localTime: string;
  onChange: (localTime: string) => void;
}

/** The picker runs in UTC, which has no DST gap, so every wall-clock time can be chosen. */
export function TimeField({ label, localTime, onChange }: TimeFieldProps): ReactElement {
  const { uses24HourClock } = useClock();
  return (
    <PickerField
      label={label}
      valueText={formatLocalTime(localTime, uses24HourClock)}
      mode="time"
      value={new Date(`2000-01-01T${localTime}:00Z`)}
      timeZoneName="UTC"
      onChange={instantMs => onChange(getLocalTime(instantMs, 'UTC'))}
    />
  );
}
