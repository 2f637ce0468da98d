import { describe, expect, it } from 'vitest';

import {
  buildSchedule,
  resolveLocal,
  TEST_NOW,
  TEST_TIMEZONE,
} from '../../../../dev/testing/taskFixtures';
import { changeDue, changeRule, changeTzMode, clearDue } from './scheduleEdits';

const now = new Date(TEST_NOW);

describe('changeDue', () => {
  it.each([
    ['FREQ=WEEKLY;BYDAY=TU', '2027-01-12', '2027-01-13', 'FREQ=WEEKLY;BYDAY=WE'],
    ['FREQ=WEEKLY;BYDAY=TU;COUNT=4', '2027-01-12', '2027-01-13', 'FREQ=WEEKLY;BYDAY=WE;COUNT=4'],
    ['FREQ=WEEKLY;BYDAY=TU,TH', '2027-01-12', '2027-01-13', 'FREQ=WEEKLY;BYDAY=TU,TH'],
    ['FREQ=MONTHLY;BYMONTHDAY=12', '2027-01-12', '2027-01-20', 'FREQ=MONTHLY;BYMONTHDAY=20'],
    ['FREQ=MONTHLY', '2027-01-12', '2027-01-30', 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1'],
    ['FREQ=MONTHLY;BYMONTHDAY=-1', '2027-01-31', '2027-02-28', 'FREQ=MONTHLY;BYMONTHDAY=-1'],
    ['FREQ=MONTHLY;BYMONTHDAY=-1', '2027-01-31', '2027-01-15', 'FREQ=MONTHLY;BYMONTHDAY=15'],
    ['FREQ=MONTHLY;BYDAY=2TU', '2027-01-12', '2027-01-21', 'FREQ=MONTHLY;BYDAY=3TH'],
    ['FREQ=MONTHLY;BYDAY=2TU', '2027-01-12', '2027-01-29', 'FREQ=MONTHLY;BYDAY=-1FR'],
    ['FREQ=MONTHLY;BYDAY=-1FR', '2027-01-29', '2027-01-28', 'FREQ=MONTHLY;BYDAY=-1TH'],
    [
      'FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=12',
      '2027-01-12',
      '2027-03-05',
      'FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=5',
    ],
  ])('changes %s, moved from %s to %s, to %s', (rrule, oldDate, date, expectedRule) => {
    const schedule = buildSchedule(`${oldDate}T20:00`, { rrule });

    expect(changeDue(schedule, { date, time: '20:00' }, now)).toEqual(
      buildSchedule(`${date}T20:00`, { rrule: expectedRule }),
    );
  });

  it('keeps the rule when only the time changes', () => {
    const rrule = 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1';
    const schedule = buildSchedule('2027-02-28T20:00', { rrule });

    expect(changeDue(schedule, { date: '2027-02-28', time: '09:00' }, now).rrule).toBe(rrule);
  });

  it('keeps the seconds of dueAt when the date and time are unchanged', () => {
    const schedule = buildSchedule('2027-01-07T12:00', { dueAt: '2027-01-07T11:00:42.000Z' });

    expect(changeDue(schedule, { date: '2027-01-07', time: '12:00' }, now)).toEqual(schedule);
  });

  it('keeps a time in a DST gap as localDueTime', () => {
    const schedule = buildSchedule('2027-01-12T20:00');

    expect(changeDue(schedule, { date: '2027-03-28', time: '02:30' }, now)).toMatchObject({
      dueAt: resolveLocal('2027-03-28T03:30'),
      localDueTime: '02:30',
    });
  });

  it('resolves the time of a fixed schedule in its own timezone', () => {
    const schedule = buildSchedule('2027-01-12T20:00', { tzMode: 'fixed', tz: 'America/New_York' });

    expect(changeDue(schedule, { date: '2027-01-12', time: '09:00' }, now).dueAt).toBe(
      '2027-01-12T14:00:00.000Z',
    );
  });
});

describe('clearDue', () => {
  it('removes the rule with the due time', () => {
    const schedule = buildSchedule('2027-01-12T20:00', { rrule: 'FREQ=DAILY' });

    expect(clearDue(schedule)).toMatchObject({ dueAt: null, localDueTime: null, rrule: null });
  });
});

describe('changeRule', () => {
  it('moves the due date to the first match', () => {
    const schedule = changeRule(buildSchedule('2027-01-12T20:00'), 'FREQ=WEEKLY;BYDAY=FR', now);

    expect(schedule.dueAt).toBe(resolveLocal('2027-01-15T20:00'));
  });

  it('starts a schedule without a due time at the next full hour', () => {
    const schedule = changeRule(clearDue(buildSchedule('2027-01-12T20:00')), 'FREQ=DAILY', now);

    expect(schedule.dueAt).toBe(resolveLocal('2027-01-07T11:00'));
  });

  it('keeps the due time when the rule is removed', () => {
    const schedule = buildSchedule('2027-01-12T20:00', { rrule: 'FREQ=DAILY' });

    expect(changeRule(schedule, null, now)).toEqual(buildSchedule('2027-01-12T20:00'));
  });
});

describe('changeTzMode', () => {
  it("moves a schedule that becomes floating to the same wall-clock time in the device's zone", () => {
    const schedule = buildSchedule('2027-01-12T20:00', { tzMode: 'fixed', tz: 'America/New_York' });

    expect(changeTzMode(schedule, 'floating', TEST_TIMEZONE)).toEqual(
      buildSchedule('2027-01-12T20:00'),
    );
  });
});
