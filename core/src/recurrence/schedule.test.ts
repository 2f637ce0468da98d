import { describe, expect, it } from 'vitest';

import { buildSchedule, resolveLocal, TEST_NOW } from '../../../dev/testing/taskFixtures';
import { getInitialSchedule, listOccurrences, moveToTimezone } from './schedule';

const now = new Date(TEST_NOW);

describe('getInitialSchedule', () => {
  it.each([
    ['a past start', '2027-01-07T08:00', 'FREQ=DAILY', '2027-01-08T08:00'],
    ['a start decades ago', '1990-06-01T18:00', 'FREQ=DAILY', '2027-01-07T18:00'],
    [
      'a past start with an interval',
      '2026-12-22T18:00',
      'FREQ=WEEKLY;INTERVAL=2',
      '2027-01-19T18:00',
    ],
    [
      'a start that the rule does not match',
      '2027-01-08T18:00',
      'FREQ=WEEKLY;BYDAY=TU',
      '2027-01-12T18:00',
    ],
  ])('moves %s to the first future match', (_name, start, rrule, expected) => {
    const schedule = getInitialSchedule(buildSchedule(start, { rrule }), now);

    expect(schedule.dueAt).toBe(resolveLocal(expected));
  });

  it('keeps the whole COUNT when it omits past occurrences', () => {
    const schedule = buildSchedule('2027-01-01T08:00', { rrule: 'FREQ=DAILY;COUNT=3' });

    expect(listOccurrences(getInitialSchedule(schedule, now), 9)).toHaveLength(3);
  });

  it('keeps the past due time of a one-off', () => {
    const schedule = buildSchedule('2027-01-07T08:00');

    expect(getInitialSchedule(schedule, now)).toEqual(schedule);
  });

  it('normalizes a plain monthly rule on day 30', () => {
    const schedule = buildSchedule('2027-01-30T08:00', { rrule: 'FREQ=MONTHLY' });

    expect(getInitialSchedule(schedule, now).rrule).toBe(
      'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1',
    );
  });

  it('replaces a localDueTime that disagrees with dueAt', () => {
    const schedule = buildSchedule('2027-01-08T08:00', { localDueTime: '17:00' });

    expect(getInitialSchedule(schedule, now).localDueTime).toBe('08:00');
  });
});

describe('moveToTimezone', () => {
  it('keeps the wall-clock time of a floating schedule', () => {
    const { dueAt } = moveToTimezone(buildSchedule('2027-01-08T08:00'), 'America/New_York');

    expect(dueAt).toBe(resolveLocal('2027-01-08T08:00', 'America/New_York'));
  });

  it('keeps the instant of a fixed schedule', () => {
    const schedule = buildSchedule('2027-01-08T08:00', { tzMode: 'fixed' });

    expect(moveToTimezone(schedule, 'America/New_York')).toBe(schedule);
  });
});
