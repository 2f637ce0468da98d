import { describe, expect, it } from 'vitest';

import {
  buildPlan,
  buildTaskDueAt,
  describeAlerts,
  formatLocal,
} from '../../../dev/testing/alertFixtures';
import { buildTask, resolveLocal, TEST_NOW } from '../../../dev/testing/taskFixtures';
import { createSuccessor } from '../tasks';
import type { AlertKind, PlannedAlert } from './planAlerts';

const NEW_YORK = 'America/New_York';

function listFireTimes(plan: PlannedAlert[], kind: AlertKind, timezone?: string) {
  return plan
    .filter(alert => alert.kind === kind)
    .map(({ fireAt }) => formatLocal(fireAt, timezone));
}

describe('planAlerts', () => {
  it.each([
    ['done', { status: 'done' }],
    ['missed', { status: 'missed' }],
    ['deleted', { deletedAt: TEST_NOW }],
    ['past its deadline', { dueAt: resolveLocal('2027-01-06T10:15') }],
    ['without a due time', { dueAt: null }],
  ] as const)('is empty for a task that is %s', (_state, overrides) => {
    expect(buildPlan([buildTask(overrides)])).toEqual([]);
  });

  it('accepts a task without the series and sync fields', () => {
    const { id, title, dueAt, tzMode, tz, level, headsUpMin, nudgeMin, status } = buildTask();
    const task = {
      id,
      title,
      dueAt,
      tzMode,
      tz,
      level,
      headsUpMin,
      nudgeMin,
      status,
      rrule: 'FREQ=DAILY',
    };

    expect(listFireTimes(buildPlan([task]), 'due').slice(0, 2)).toEqual([
      '2027-01-07T18:00',
      '2027-01-08T18:00',
    ]);
  });

  it('gives an alert the same id in a later plan', () => {
    const task = buildTask({ level: 'gentle' });

    const laterPlan = buildPlan([task], { now: new Date(resolveLocal('2027-01-07T18:05')) });

    expect(laterPlan).toEqual(buildPlan([task]).slice(2));
  });

  it('advances a recurring task that was ignored for days', () => {
    const task = buildTaskDueAt('2027-01-02T18:00', { rrule: 'FREQ=DAILY' });

    expect(listFireTimes(buildPlan([task]), 'due')[0]).toBe('2027-01-07T18:00');
  });

  it("plans today's heads-up for the successor while yesterday's occurrence is open", () => {
    const task = buildTaskDueAt('2027-01-06T18:00', { rrule: 'FREQ=DAILY' });

    const headsUp = buildPlan([task]).find(({ kind }) => kind === 'headsUp');

    expect(headsUp).toMatchObject({
      taskId: createSuccessor(task).id,
      fireAt: resolveLocal('2027-01-07T17:45'),
    });
  });

  it('projects no occurrence beyond COUNT', () => {
    const task = buildTask({ level: 'gentle', rrule: 'FREQ=DAILY;COUNT=3' });

    expect(listFireTimes(buildPlan([task]), 'due')).toHaveLength(3);
  });
});

describe('planAlerts after a timezone change', () => {
  it('keeps the wall-clock time of a floating task', () => {
    const plan = buildPlan([buildTask()], { timezone: NEW_YORK });

    expect(listFireTimes(plan, 'due', NEW_YORK)).toEqual(['2027-01-07T18:00']);
  });

  it('keeps the instant of a fixed task', () => {
    const plan = buildPlan([buildTask({ tzMode: 'fixed' })], { timezone: NEW_YORK });

    expect(listFireTimes(plan, 'due', NEW_YORK)).toEqual(['2027-01-07T12:00']);
  });

  it('alerts immediately for a due time that the change skipped', () => {
    const task = buildTaskDueAt('2027-01-07T08:00', { tz: NEW_YORK, level: 'gentle' });

    expect(describeAlerts(buildPlan([task]))).toEqual(['due 10:15']);
  });

  it.each([
    ['2027-01-07T10:15', ['due 10:15']],
    ['2027-01-07T10:16', []],
  ])(
    'derives that alert from timezoneChange for a task that has moved, at %s',
    (localNow, expected) => {
      const task = buildTaskDueAt('2027-01-07T08:00', { level: 'gentle' });
      const timezoneChange = { previousTimezone: NEW_YORK, changedAt: TEST_NOW };

      const plan = buildPlan([task], { timezoneChange, now: new Date(resolveLocal(localNow)) });

      expect(describeAlerts(plan)).toEqual(expected);
    },
  );

  it('does not repeat a due alert that fired before the change', () => {
    const task = buildTaskDueAt('2027-01-07T03:00', { tz: NEW_YORK, level: 'gentle' });

    expect(buildPlan([task])).toEqual([]);
  });
});

describe('planAlerts at the limit', () => {
  it('keeps the due alerts and next alarms of the coming 24 hours first', () => {
    const tasks = [
      buildTaskDueAt('2027-01-07T11:00'),
      buildTaskDueAt('2027-01-08T09:00', { level: 'breakthrough' }),
    ];

    expect(describeAlerts(buildPlan(tasks, { maxAlertCount: 3 }))).toEqual([
      'due 11:00',
      'due 09:00',
      'alarm 09:10',
    ]);
  });

  it("keeps each task's heads-up and next nudge before any further nudge", () => {
    const tasks = [buildTaskDueAt('2027-01-07T10:00'), buildTaskDueAt('2027-01-07T20:00')];

    expect(describeAlerts(buildPlan(tasks, { maxAlertCount: 4 }))).toEqual([
      'nudge 10:20',
      'headsUp 19:45',
      'due 20:00',
      'nudge 20:10',
    ]);
  });

  it('gives later due alerts a quarter of the limit', () => {
    const plan = buildPlan([buildTask({ rrule: 'FREQ=DAILY' })], { maxAlertCount: 60 });

    expect(listFireTimes(plan, 'due').slice(1)).toHaveLength(15);
  });

  it('shares the remaining nudges between an ignored task and a later one', () => {
    const tasks = [buildTaskDueAt('2027-01-07T06:00'), buildTaskDueAt('2027-01-07T20:00')];

    const nudges = buildPlan(tasks, { maxAlertCount: 22 }).filter(({ kind }) => kind === 'nudge');

    expect(tasks.map(({ id }) => nudges.filter(({ taskId }) => taskId === id).length)).toEqual([
      10, 10,
    ]);
  });

  it('fills the rest with the soonest alerts of later tasks', () => {
    const tasks = [buildTaskDueAt('2027-01-20T09:00'), buildTaskDueAt('2027-01-10T12:00')];

    expect(describeAlerts(buildPlan(tasks, { maxAlertCount: 8 }))).toEqual([
      'headsUp 11:45',
      'due 12:00',
      'nudge 12:10',
      'nudge 12:20',
      'nudge 12:30',
      'nudge 12:35',
      'nudge 12:40',
      'due 09:00',
    ]);
  });

  it('puts one limitNotice at the time of the first omitted due alert', () => {
    const tasks = ['11:00', '12:00', '13:00', '14:00'].map(time =>
      buildTaskDueAt(`2027-01-07T${time}`),
    );

    expect(describeAlerts(buildPlan(tasks, { maxAlertCount: 3 }))).toEqual([
      'due 11:00',
      'due 12:00',
      'limitNotice 13:00',
    ]);
  });

  it('has no limitNotice if only nudges are omitted', () => {
    expect(listFireTimes(buildPlan([buildTask()], { maxAlertCount: 5 }), 'limitNotice')).toEqual(
      [],
    );
  });
});
