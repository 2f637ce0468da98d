import { getLocalDate, resolveLocalDateTime } from '@duebell/core';
import type { ReactElement } from 'react';

import { formatDay } from '../../format/dateTimeText';
import { useClock } from '../../hooks/useClock';
import { PickerField } from './PickerField';

interface DateFieldProps {
  label: string;
  /** "YYYY-MM-DD". */
  localDate: string;
  onChange: (localDate: string) => void;
}

export function DateField({ label, localDate, onChange }: DateFieldProps): ReactElement {
  const clock = useClock();
  const noonTimestamp = resolveLocalDateTime(localDate, '12:00', clock.timezone);
  return (
    <PickerField
      label={label}
      valueText={formatDay(noonTimestamp, clock)}
      mode="date"
      value={new Date(noonTimestamp)}
      timeZoneName={clock.timezone}
      onChange={instantMs => onChange(getLocalDate(instantMs, clock.timezone))}
    />
  );
}
