import {
  formatRecurrence,
  MAX_INTERVAL_BY_FREQUENCY,
  MAX_RECURRENCE_COUNT,
  rruleSchema,
  type Recurrence,
} from '@duebell/core';

export interface RecurrenceFieldError {
  field: 'interval' | 'days' | 'end';
  text: string;
}

function isInRange(value: number, maxValue: number): boolean {
  return value >= 1 && value <= maxValue;
}

/** Returns the user text for the first invalid field of a rule that starts on `startDate`. */
export function findRecurrenceError(
  recurrence: Recurrence,
  startDate: string,
): RecurrenceFieldError | null {
  const { frequency, interval, weekdays, count, until } = recurrence;
  const maxInterval = MAX_INTERVAL_BY_FREQUENCY[frequency];
  if (!isInRange(interval, maxInterval)) {
    return { field: 'interval', text: `Enter a number from 1 to ${maxInterval}.` };
  }
  if (frequency === 'weekly' && weekdays.length === 0) {
    return { field: 'days', text: 'Choose at least one day.' };
  }
  if (count !== null && !isInRange(count, MAX_RECURRENCE_COUNT)) {
    return { field: 'end', text: `Enter a number from 1 to ${MAX_RECURRENCE_COUNT}.` };
  }
  if (until !== null && until < startDate) {
    return { field: 'end', text: "The last day can't be before it starts." };
  }
  if (!rruleSchema.safeParse(formatRecurrence(recurrence)).success) {
    return { field: 'days', text: 'That day comes round too rarely. Choose another.' };
  }
  return null;
}
