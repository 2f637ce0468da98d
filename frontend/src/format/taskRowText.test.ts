import { DEFAULT_SETTINGS, type Task } from '@duebell/core';
import { describe, expect, it } from 'vitest';

import {
  buildSchedule,
  buildTask,
  resolveLocal,
  TEST_NOW,
  TEST_TIMEZONE,
} from '../../../dev/testing/taskFixtures';
import { formatTaskRowText } from './taskRowText';

const CLOCK = { nowMs: Date.parse(TEST_NOW), timezone: TEST_TIMEZONE, uses24HourClock: true };

function formatRow(task: Partial<Task>, context: object = {}) {
  return formatTaskRowText(buildTask(task), {
    clock: CLOCK,
    settings: DEFAULT_SETTINGS,
    creatorName: 'Alex',
    ...context,
  });
}

describe('formatTaskRowText on Thursday 2027-01-07 at 10:15', () => {
  it.each([
    ['2027-01-07T08:45', '1 h 30 min late'],
    ['2027-01-07T09:50', '25 min late'],
    ['2027-01-07T10:15', 'Due now'],
    ['2027-01-07T18:00', '18:00'],
    ['2027-01-08T09:00', 'Tomorrow 09:00'],
    ['2027-01-13T09:00', 'Wed 09:00'],
    ['2027-01-14T09:00', 'Thu 14 Jan, 09:00'],
    ['2028-01-11T09:00', 'Tue 11 Jan 2028, 09:00'],
  ])('formats the due time %s as %j', (dueTime, expectedText) => {
    expect(formatRow(buildSchedule(dueTime)).timeText).toBe(expectedText);
  });

  it('follows the 12-hour setting of the device', () => {
    expect(formatRow({}, { clock: { ...CLOCK, uses24HourClock: false } }).timeText).toBe(
      '6:00\u00a0PM',
    );
  });

  it('labels a task without a due time', () => {
    expect(formatRow({ dueAt: null, localDueTime: null }).timeText).toBe('No due time');
  });

  it.each([
    ['2027-01-07T08:02', 'Done at 08:02'],
    ['2027-01-06T08:02', 'Done yesterday 08:02'],
    ['2027-01-04T08:02', 'Done Mon 4 Jan, 08:02'],
  ])('formats a completion at %s as %j', (completionTime, expectedText) => {
    const text = formatRow({ status: 'done', completedAt: resolveLocal(completionTime) });

    expect(text.timeText).toBe(expectedText);
  });

  it('shows the due time of a missed task without an alert', () => {
    const text = formatRow({ ...buildSchedule('2027-01-06T09:00'), status: 'missed' });

    expect(text).toMatchObject({ timeText: 'Yesterday 09:00', isLate: false, alertText: null });
  });

  it.each([
    ['firm', '09:50', 'nudge in 5 min'],
    ['breakthrough', '10:12', 'alarm in 7 min'],
    ['gentle', '09:00', null],
    ['firm', '10:20', null],
  ] as const)(
    'formats the next alert of a %s task due at %s as %j',
    (level, time, expectedText) => {
      expect(formatRow({ level, ...buildSchedule(`2027-01-07T${time}`) }).alertText).toBe(
        expectedText,
      );
    },
  );

  it('shows the time of a nudge that quiet hours defer', () => {
    const settings = {
      ...DEFAULT_SETTINGS,
      quietStart: '10:00',
      quietEnd: '14:00',
      quietDays: [4],
    };

    const text = formatRow(buildSchedule('2027-01-07T09:50'), { settings });

    expect(text.alertText).toBe('nudge at 14:00');
  });

  it.each([
    ['2027-01-07T11:15', 'snoozed until 11:15'],
    ['2027-01-08T08:00', 'snoozed until tomorrow 08:00'],
    ['2027-01-07T10:11', 'nudge in 6 min'],
  ])('formats a snooze until %s as %j', (snoozeTime, expectedText) => {
    const text = formatRow({
      ...buildSchedule('2027-01-07T09:50'),
      status: 'snoozed',
      snoozeUntil: resolveLocal(snoozeTime),
    });

    expect(text.alertText).toBe(expectedText);
  });

  it.each([
    ['2027-01-06T21:00', 'due yesterday 21:00'],
    ['2027-01-07T21:00', null],
    ['2027-01-08T21:00', 'due tomorrow 21:00'],
  ])('formats an occurrence due at %s and done today as %j', (dueTime, expectedText) => {
    const schedule = buildSchedule(dueTime, { rrule: 'FREQ=DAILY' });

    const text = formatRow({ ...schedule, status: 'done', completedAt: TEST_NOW });

    expect(text.dueDetailText).toBe(expectedText);
  });

  it.each([
    ['America/New_York', '15:00 in New York'],
    ['Europe/Paris', null],
  ])('formats a task fixed to 15:00 in %s as %j', (tz, expectedText) => {
    const text = formatRow(buildSchedule('2027-01-07T15:00', { tzMode: 'fixed', tz }));

    expect(text.dueDetailText).toBe(expectedText);
  });

  it('describes the recurrence', () => {
    expect(formatRow({ rrule: 'FREQ=DAILY' }).recurrenceText).toBe('Daily');
  });

  it('names the assigner of a task that another user created', () => {
    expect(formatRow({ creatorId: 'another-user' }).assignerText).toBe('from Alex');
  });

  it("truncates the assigner's name", () => {
    const creatorName = 'Alexandria Wilhelmina Featherstonehaugh';

    const text = formatRow({ creatorId: 'another-user' }, { creatorName });

    expect(text.assignerText).toBe('from Alexandria Wilhelmina Fe…');
  });

  it('names no assigner for a task that the owner created', () => {
    expect(formatRow({}).assignerText).toBeNull();
  });

  it('names no assigner who has left the space', () => {
    expect(formatRow({ creatorId: 'another-user' }, { creatorName: null }).assignerText).toBeNull();
  });
});
