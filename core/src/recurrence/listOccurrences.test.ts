import { describe, expect, it } from 'vitest';

import { buildSchedule } from '../../../dev/testing/taskFixtures';
// The expected instants were computed by python-dateutil and zoneinfo.
import cases from './cases/recurrence.json';
import { listOccurrences } from './schedule';

function listDates(startLocal, rrule, occurrenceCount) {
  const schedule = buildSchedule(startLocal, { rrule, tz: 'UTC' });
  return listOccurrences(schedule, occurrenceCount).map(dueAt => dueAt.slice(0, 10));
}

describe('listOccurrences', () => {
  it.each(cases)('$name', ({ rrule, startLocal, timezone, expectedUtc }) => {
    const schedule = buildSchedule(startLocal, { rrule, tz: timezone });

    expect(listOccurrences(schedule, 6).map(Date.parse)).toEqual(expectedUtc.map(Date.parse));
  });

  it.each([
    ['FREQ=MONTHLY', ['2027-01-30', '2027-02-28', '2027-03-30']],
    ['FREQ=MONTHLY;BYMONTHDAY=31', ['2027-01-31', '2027-02-28', '2027-03-31']],
    ['FREQ=MONTHLY;BYMONTHDAY=15,30', ['2027-02-15', '2027-02-28', '2027-03-15', '2027-03-30']],
    ['FREQ=YEARLY', ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
  ])('uses the last day of a shorter month for %s', (rrule, expectedDates) => {
    const dates = listDates(`${expectedDates[0]}T09:00`, rrule, expectedDates.length);

    expect(dates).toEqual(expectedDates);
  });

  it.each([
    ['UNTIL=20270109', 3],
    ['UNTIL=20270109T090000Z', 3],
    ['UNTIL=20270109T085959Z', 2],
  ])('ends a daily series with %s after %i occurrences', (until, expectedCount) => {
    expect(listDates('2027-01-07T09:00', `FREQ=DAILY;${until}`, 9)).toHaveLength(expectedCount);
  });

  it('returns only dueAt for a one-off', () => {
    expect(listDates('2027-01-07T09:00', null, 6)).toEqual(['2027-01-07']);
  });

  it('keeps the date when a DST gap shifts an occurrence past midnight', () => {
    const schedule = buildSchedule('2027-03-26T23:30', { rrule: 'FREQ=DAILY', tz: 'America/Nuuk' });

    expect(listOccurrences(schedule, 3)).toEqual([
      '2027-03-27T01:30:00.000Z',
      '2027-03-28T01:30:00.000Z',
      '2027-03-29T00:30:00.000Z',
    ]);
  });
});
