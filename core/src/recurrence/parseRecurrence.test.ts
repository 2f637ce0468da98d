import { describe, expect, it } from 'vitest';

import { formatRecurrence } from './formatRecurrence';
import { parseRecurrence } from './parseRecurrence';

describe('parseRecurrence', () => {
  it.each([
    'FREQ=DAILY',
    'FREQ=DAILY;INTERVAL=3;COUNT=10',
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU',
    'FREQ=WEEKLY;BYDAY=MO;UNTIL=20270301',
    'FREQ=WEEKLY;UNTIL=20270301T120000Z',
    'FREQ=MONTHLY;BYDAY=-1SU',
    'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1',
    'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1',
    'FREQ=YEARLY;BYMONTH=5;BYDAY=2SU',
  ])('round-trips %s', rrule => {
    expect(formatRecurrence(parseRecurrence(rrule))).toBe(rrule);
  });

  it('ignores case, spaces, the RRULE prefix and a trailing semicolon', () => {
    expect(parseRecurrence(' rrule:freq=weekly; byday=mo, we;')).toEqual(
      parseRecurrence('FREQ=WEEKLY;BYDAY=MO,WE'),
    );
  });

  it.each([
    ['', 'unsupported'],
    ['FREQ=HOURLY', 'FREQ'],
    ['FREQ=DAILY;BYHOUR=8', 'BYHOUR'],
    ['FREQ=DAILY;INTERVAL=0', 'INTERVAL'],
    ['FREQ=DAILY;COUNT=2;COUNT=3', 'repeated'],
    ['FREQ=DAILY;UNTIL=20270231', 'UNTIL'],
    ['FREQ=WEEKLY;BYDAY=XX', 'weekday'],
    ['FREQ=MONTHLY;BYDAY=6MO', 'BYDAY'],
    ['FREQ=MONTHLY;BYMONTHDAY=1;BYSETPOS=2', 'BYSETPOS'],
  ])('refuses "%s" with a message that contains %s', (rrule, expectedText) => {
    expect(() => parseRecurrence(rrule)).toThrow(expectedText);
  });

  it.each([
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=DAILY;INTERVAL=7;BYDAY=MO',
    'FREQ=MONTHLY;INTERVAL=12;BYMONTHDAY=30,31',
    'FREQ=MONTHLY;BYDAY=1MO;BYMONTHDAY=20',
    'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
  ])('refuses %s, which can have no match', rrule => {
    expect(() => parseRecurrence(rrule)).toThrow('unsupported');
  });
});
