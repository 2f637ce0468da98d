import { resolveLocalDateTime } from '@duebell/core';
import { useState } from 'react';

import { useClock } from '../../hooks/useClock';
import { getNextFullHour, type LocalDateTime } from '../../services/schedules/localDates';

interface FutureDateTime {
  value: LocalDateTime;
  setValue: (value: LocalDateTime) => void;
  timestamp: string;
  /** Set while `timestamp` is not in the future. */
  errorText: string | null;
}

/** Holds a date and time in the device's timezone, starting at the next full hour. */
export function useFutureDateTime(): FutureDateTime {
  const { nowMs, timezone } = useClock();
  const [value, setValue] = useState(() => getNextFullHour(nowMs, timezone));
  const timestamp = resolveLocalDateTime(value.date, value.time, timezone);
  const errorText =
    Date.parse(timestamp) > nowMs ? null : 'That time has passed. Choose a later one.';
  return { value, setValue, timestamp, errorText };
}
