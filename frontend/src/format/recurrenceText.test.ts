import { describe, expect, it } from 'vitest';

import { buildSchedule } from '../../../dev/testing/taskFixtures';
import { formatRecurrenceText, formatShortRecurrenceText } from './recurrenceText';

describe('formatRecurrenceText', () => {
  it.each([
    [null, 'Never'],
    ['FREQ=DAILY', 'Daily'],
    ['FREQ=DAILY;INTERVAL=3', 'Every 3 days'],
    ['FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR', 'Weekdays'],
    ['FREQ=WEEKLY', 'Weekly on Tuesday'],
    ['FREQ=WEEKLY;BYDAY=SU,SA', 'Weekends'],
    ['FREQ=WEEKLY;BYDAY=SU,TU,TH', 'Weekly on Tue, Thu and Sun'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU', 'Every 2 weeks on Tuesday'],
    ['FREQ=MONTHLY', 'Monthly on the 12th'],
    ['FREQ=MONTHLY;BYMONTHDAY=1,22', 'Monthly on the 1st and 22nd'],
    ['FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1', 'Monthly on the 30th'],
    ['FREQ=MONTHLY;BYMONTHDAY=-1', 'Monthly on the last day'],
    ['FREQ=MONTHLY;BYDAY=2TU', 'Monthly on the second Tuesday'],
    ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', 'Monthly on the last weekday'],
    ['FREQ=YEARLY', 'Yearly on the 12th of January'],
    ['FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', 'Yearly on the fourth Thursday of November'],
    ['FREQ=DAILY;COUNT=5', 'Daily, 5 times left'],
    ['FREQ=DAILY;COUNT=1', 'Daily, last time'],
    ['FREQ=DAILY;UNTIL=20270301', 'Daily, until 1 Mar 2027'],
    ['FREQ=DAILY;UNTIL=20270301T225959Z', 'Daily, until 1 Mar 2027'],
  ])('formats %s, due on Tuesday 12 January, as "%s"', (rrule, expectedText) => {
    expect(formatRecurrenceText(buildSchedule('2027-01-12T20:00', { rrule }))).toBe(expectedText);
  });
});

describe('formatShortRecurrenceText', () => {
  it.each([
    [null, null],
    ['FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR', 'Weekdays'],
    ['FREQ=WEEKLY;BYDAY=TU;COUNT=5', 'Weekly'],
    ['FREQ=MONTHLY;INTERVAL=2', 'Every 2 months'],
  ])('formats %s as %s', (rrule, expectedText) => {
    expect(formatShortRecurrenceText(buildSchedule('2027-01-12T20:00', { rrule }))).toBe(
      expectedText,
    );
  });
});
