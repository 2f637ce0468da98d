import { describe, expect, it } from 'vitest';

import {
  buildPlan,
  buildTaskDueAt,
  describeAlerts,
  EVERY_DAY,
  formatLocal,
} from '../../../dev/testing/alertFixtures';
import { resolveLocal, TEST_TIMEZONE } from '../../../dev/testing/taskFixtures';
import { DEFAULT_SETTINGS, type Settings, type Task } from '../schemas';
import { listOccurrenceAlerts } from './occurrenceAlerts';
import { getDeferredTime } from './quietHours';

const THURSDAY = 4;

/** Quiet hours are 22:00 to 07:00 on every day. */
function buildContext(overrides: Partial<Settings> = {}) {
  return {
    settings: { ...DEFAULT_SETTINGS, quietDays: EVERY_DAY, ...overrides },
    timezone: TEST_TIMEZONE,
  };
}

function describeFirstAlerts(task: Task, settings: Partial<Settings> = {}) {
  return describeAlerts(listOccurrenceAlerts(task, buildContext(settings)).slice(0, 3));
}

function deferLocal(localDateTime: string, settings: Partial<Settings> = {}) {
  const deferredAt = getDeferredTime(resolveLocal(localDateTime), 'firm', buildContext(settings));
  return deferredAt && formatLocal(deferredAt);
}

describe('getDeferredTime', () => {
  it.each([
    ['2027-01-07T21:59', null],
    ['2027-01-07T22:00', '2027-01-08T07:00'],
    ['2027-01-08T06:59', '2027-01-08T07:00'],
    ['2027-01-08T07:00', null],
  ])('includes the start and excludes the end: %s gives %s', (localDateTime, expected) => {
    expect(deferLocal(localDateTime)).toBe(expected);
  });

  it.each([
    ['Thursday morning', '2027-01-07T03:00', null],
    ['Friday morning', '2027-01-08T03:00', '2027-01-08T07:00'],
    ['Friday night', '2027-01-08T23:00', null],
  ])('applies the window that starts on Thursday: %s', (_name, localDateTime, expected) => {
    expect(deferLocal(localDateTime, { quietDays: [THURSDAY] })).toBe(expected);
  });

  it('supports a window within one day', () => {
    expect(deferLocal('2027-01-07T13:30', { quietStart: '13:00', quietEnd: '15:00' })).toBe(
      '2027-01-07T15:00',
    );
  });

  it('ends at the wall-clock time on a DST night', () => {
    expect(deferLocal('2027-03-27T23:00')).toBe('2027-03-28T07:00');
  });

  it("uses the device's timezone", () => {
    const context = { ...buildContext(), timezone: 'America/New_York' };

    expect(getDeferredTime(resolveLocal('2027-01-07T23:00'), 'firm', context)).toBeNull();
  });
});

describe('alerts in quiet hours', () => {
  it('collapse into one due alert at quietEnd', () => {
    expect(describeFirstAlerts(buildTaskDueAt('2027-01-07T23:00', { level: 'gentle' }))).toEqual([
      'due 07:00',
    ]);
  });

  it('leave later nudges at their original times', () => {
    expect(describeFirstAlerts(buildTaskDueAt('2027-01-07T23:02'))).toEqual([
      'due 07:00',
      'nudge 07:02',
      'nudge 07:07',
    ]);
  });

  it('merge with an alert that falls on quietEnd', () => {
    expect(describeFirstAlerts(buildTaskDueAt('2027-01-08T07:00'))).toEqual([
      'due 07:00',
      'nudge 07:10',
      'nudge 07:20',
    ]);
  });

  it('collapse into a nudge if the due alert preceded the window', () => {
    expect(describeFirstAlerts(buildTaskDueAt('2027-01-07T21:55'))).toEqual([
      'headsUp 21:40',
      'due 21:55',
      'nudge 07:00',
    ]);
  });

  it('all fire for a breakthrough task with breakthroughInQuiet', () => {
    const task = buildTaskDueAt('2027-01-07T23:00', { level: 'breakthrough' });

    expect(describeFirstAlerts(task)).toEqual(['headsUp 22:45', 'due 23:00', 'alarm 23:10']);
  });

  it('collapse into an alarm for a breakthrough task without breakthroughInQuiet', () => {
    const task = buildTaskDueAt('2027-01-07T23:00', { level: 'breakthrough' });

    expect(describeFirstAlerts(task, { breakthroughInQuiet: false })[0]).toBe('alarm 07:00');
  });

  it('stay in a plan that is made after their original times', () => {
    const task = buildTaskDueAt('2027-01-07T23:00', { level: 'gentle' });

    const plan = buildPlan([task], {
      ...buildContext(),
      now: new Date(resolveLocal('2027-01-08T03:00')),
    });

    expect(describeAlerts(plan)).toEqual(['due 07:00']);
  });
});
