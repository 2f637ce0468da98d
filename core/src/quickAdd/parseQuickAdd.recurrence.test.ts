import { describe, expect, it } from 'vitest';

import { listLocalOccurrences, parseText } from '../../../dev/testing/quickAdd';

describe('a series typed on Thursday 2027-01-07 at 10:15', () => {
  it.each([
    ['everyday', 'FREQ=DAILY'],
    ['once a day', 'FREQ=DAILY'],
    ['in the evenings', 'FREQ=DAILY'],
    ['on alternate days', 'FREQ=DAILY;INTERVAL=2'],
    ['every third day', 'FREQ=DAILY;INTERVAL=3'],
    ['mon wed fri', 'FREQ=WEEKLY;BYDAY=MO,WE,FR'],
    ['mon-wed-fri', 'FREQ=WEEKLY;BYDAY=MO,WE,FR'],
    ['Tu/Th', 'FREQ=WEEKLY;BYDAY=TU,TH'],
    ['Tuesdays and Thursdays', 'FREQ=WEEKLY;BYDAY=TU,TH'],
    ['Mon-Fri', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR'],
    ['every Saturday through Monday', 'FREQ=WEEKLY;BYDAY=MO,SA,SU'],
    ['on weekends', 'FREQ=WEEKLY;BYDAY=SA,SU'],
    ['every day except weekends', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR'],
    ['fortnightly', 'FREQ=WEEKLY;INTERVAL=2'],
    ['every other Tuesday', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU'],
    ['every 2 weeks on Mon and Thu', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH'],
    ['quarterly', 'FREQ=MONTHLY;INTERVAL=3'],
    ['every 15th', 'FREQ=MONTHLY;BYMONTHDAY=15'],
    ['every month on day 15', 'FREQ=MONTHLY;BYMONTHDAY=15'],
    ['on the 1st and 15th of each month', 'FREQ=MONTHLY;BYMONTHDAY=1,15'],
    ['at the end of every month', 'FREQ=MONTHLY;BYMONTHDAY=-1'],
    ['2nd Tuesday every other month', 'FREQ=MONTHLY;INTERVAL=2;BYDAY=2TU'],
    ['every first and third Monday', 'FREQ=MONTHLY;BYDAY=MO;BYSETPOS=1,3'],
    ['last working day of every month', 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1'],
    ['every March 3', 'FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=3'],
    ['every 3rd of March', 'FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=3'],
    ['every year on the second Sunday of May', 'FREQ=YEARLY;BYMONTH=5;BYDAY=2SU'],
    ['daily until Jan 20', 'FREQ=DAILY;UNTIL=20270120'],
    ['daily until the end of the month', 'FREQ=DAILY;UNTIL=20270131'],
    ['daily for 2 weeks from Monday', 'FREQ=DAILY;UNTIL=20270124'],
    ['daily for 5 times', 'FREQ=DAILY;COUNT=5'],
    ['daily at 6pm 5 times', 'FREQ=DAILY;COUNT=5'],
  ])('reads "%s" as %s', (phrase, expectedRule) => {
    expect(parseText(`task ${phrase}`)).toMatchObject({ title: 'task', rrule: expectedRule });
  });

  it.each([
    ['nightly', '2027-01-07T20:00'],
    ['every other day', '2027-01-08T09:00'],
    ['every day from Monday', '2027-01-11T09:00'],
    ['every week', '2027-01-14T09:00'],
    ['every other Thursday', '2027-01-14T09:00'],
    ['Sunday evenings', '2027-01-10T18:00'],
    ['every Friday starting Jan 18', '2027-01-22T09:00'],
    ['every month', '2027-02-07T09:00'],
  ])('starts "%s" at %s', (phrase, expectedStart) => {
    expect(listLocalOccurrences(parseText(`task ${phrase}`), 1)).toEqual([expectedStart]);
  });

  it.each([
    ['7', '19:00'],
    ['8', '20:00'],
    ['8:00', '08:00'],
    ['8:30', '08:30'],
    ['11', '11:00'],
  ])('reads the bare time "%s" as %s', (time, expectedTime) => {
    expect(parseText(`task every day at ${time}`).localDueTime).toBe(expectedTime);
  });

  it('puts the midnight of a weekday at the end of that day', () => {
    const occurrences = listLocalOccurrences(parseText('task every Friday at midnight'), 2);

    expect(occurrences).toEqual(['2027-01-09T00:00', '2027-01-16T00:00']);
  });

  it.each([
    ['walk for 30 minutes every day', 'walk for 30 minutes', 'FREQ=DAILY'],
    ['squat 20 times every morning', 'squat 20 times', 'FREQ=DAILY'],
    ['daily take vitamins', 'take vitamins', 'FREQ=DAILY'],
    ['weekly review every month', 'weekly review', 'FREQ=MONTHLY'],
    ['pay myself first every month', 'pay myself first', 'FREQ=MONTHLY'],
    ['every month first aid check', 'first aid check', 'FREQ=MONTHLY'],
  ])('separates the title from the rule in "%s"', (text, expectedTitle, expectedRule) => {
    expect(parseText(text)).toMatchObject({ title: expectedTitle, rrule: expectedRule });
  });
});
