import { createRecurrence, type Recurrence } from '@duebell/core';

import { getMonthDay, getWeekday, WORKING_WEEKDAYS } from '../../services/schedules/localDates';

interface RecurrencePreset {
  label: string;
  recurrence: Recurrence;
}

/** Returns the common rules that start from `localDate`. */
export function listRecurrencePresets(localDate: string): RecurrencePreset[] {
  return [
    { label: 'Daily', recurrence: createRecurrence('daily') },
    { label: 'Weekdays', recurrence: createRecurrence('weekly', { weekdays: WORKING_WEEKDAYS }) },
    {
      label: 'Weekly',
      recurrence: createRecurrence('weekly', { weekdays: [getWeekday(localDate)] }),
    },
    {
      label: 'Monthly',
      recurrence: createRecurrence('monthly', { monthDays: [getMonthDay(localDate)] }),
    },
    { label: 'Yearly', recurrence: createRecurrence('yearly') },
  ];
}

function isEveryWorkingWeekday({ frequency, weekdays }: Recurrence): boolean {
  return frequency === 'weekly' && [...weekdays].sort().join() === WORKING_WEEKDAYS.join();
}

/** True if the editor reaches `recurrence` from `preset`. Exactly one preset matches any rule. */
export function matchesPreset(recurrence: Recurrence, preset: RecurrencePreset): boolean {
  return (
    recurrence.frequency === preset.recurrence.frequency &&
    isEveryWorkingWeekday(recurrence) === isEveryWorkingWeekday(preset.recurrence)
  );
}
