import { describe, expect, it } from 'vitest';

import {
  buildTaskDueAt,
  DEFAULT_CONTEXT,
  describeAlerts,
  formatLocal,
} from '../../../dev/testing/alertFixtures';
import { buildDraft, buildTask, resolveLocal } from '../../../dev/testing/taskFixtures';
import type { Task } from '../schemas';
import { MINUTE_MS } from '../time';
import { findNextAlert, getEscalationStep, listOccurrenceAlerts } from './occurrenceAlerts';

/** The task is firm and due at 18:00, with a 15-minute heads-up and a 10-minute nudge interval. */
function listAlerts(overrides: Partial<Task> = {}) {
  return listOccurrenceAlerts(buildTask(overrides), DEFAULT_CONTEXT);
}

function resolveToday(localTime: string) {
  return resolveLocal(`2027-01-07T${localTime}`);
}

describe('listOccurrenceAlerts', () => {
  it('begins with the heads-up, the due alert and a nudge', () => {
    const alerts = listOccurrenceAlerts(buildDraft(), DEFAULT_CONTEXT);

    expect(describeAlerts(alerts.slice(0, 3))).toEqual([
      'headsUp 17:45',
      'due 18:00',
      'nudge 18:10',
    ]);
  });

  it.each([
    [5, [5, 10, 15, 20, 25]],
    [10, [10, 20, 30, 35, 40]],
    [60, [60, 120, 180, 210, 240, 270, 285, 300, 315, 322, 329, 336, 341]],
  ])(
    'halves a %i-minute interval after every third nudge, down to 5',
    (nudgeMin, expectedOffsetsMin) => {
      const nudges = listAlerts({ nudgeMin }).filter(({ kind }) => kind === 'nudge');

      const offsetsMin = nudges.map(
        ({ fireAt }) => (Date.parse(fireAt) - Date.parse(resolveToday('18:00'))) / MINUTE_MS,
      );
      expect(offsetsMin.slice(0, expectedOffsetsMin.length)).toEqual(expectedOffsetsMin);
    },
  );

  it('ends a gentle task after 3 nudges', () => {
    expect(describeAlerts(listAlerts({ level: 'gentle' }).slice(2))).toEqual([
      'nudge 18:10',
      'nudge 18:20',
      'nudge 18:30',
    ]);
  });

  it('nudges a firm task until it is missed', () => {
    expect(formatLocal(listAlerts().at(-1).fireAt)).toBe('2027-01-08T17:55');
  });

  it('ends when the next occurrence arrives before 24 hours have passed', () => {
    const dayBeforeDst = buildTaskDueAt('2027-03-27T08:00', { rrule: 'FREQ=DAILY' });

    expect(formatLocal(listAlerts(dayBeforeDst).at(-1).fireAt)).toBe('2027-03-28T07:55');
  });

  it('gives a breakthrough task an alarm at each nudge time', () => {
    expect(describeAlerts(listAlerts({ level: 'breakthrough' }).slice(1, 6))).toEqual([
      'due 18:00',
      'alarm 18:10',
      'alarm 18:20',
      'alarm 18:30',
      'alarm 18:35',
    ]);
  });

  it('has no heads-up when headsUpMin is 0', () => {
    expect(listAlerts({ headsUpMin: 0 })[0].kind).toBe('due');
  });

  it('is empty without a due time', () => {
    expect(listAlerts({ dueAt: null, localDueTime: null })).toEqual([]);
  });

  it.each([
    ['before the heads-up', 'firm', '17:30', ['headsUp 17:30', 'headsUp 17:45', 'due 18:00']],
    ['before the due time', 'firm', '17:55', ['headsUp 17:55', 'due 18:00', 'nudge 18:10']],
    ['at the due time', 'breakthrough', '18:00', ['due 18:00', 'alarm 18:10', 'alarm 18:20']],
    ['after the due time', 'firm', '19:03', ['due 19:03', 'nudge 19:13', 'nudge 19:23']],
    ['after the due time', 'breakthrough', '18:03', ['alarm 18:03', 'alarm 18:13', 'alarm 18:23']],
  ] as const)(
    'resumes from a snooze that ends %s of a %s task',
    (_position, level, snoozeEnd, expected) => {
      const alerts = listAlerts({ level, status: 'snoozed', snoozeUntil: resolveToday(snoozeEnd) });

      expect(describeAlerts(alerts.slice(0, 3))).toEqual(expected);
    },
  );

  it('nudges for 24 hours after a snooze that ends beyond the missed deadline', () => {
    const alerts = listAlerts({ status: 'snoozed', snoozeUntil: resolveLocal('2027-01-10T09:00') });

    expect(formatLocal(alerts.at(-1).fireAt)).toBe('2027-01-11T08:55');
  });
});

describe('findNextAlert', () => {
  it.each([
    ['12:00', 'headsUp 17:45'],
    ['18:00', 'nudge 18:10'],
    ['23:02', 'nudge 23:05'],
  ])('at %s returns %s', (localTime, expected) => {
    const alert = findNextAlert(buildTask(), {
      ...DEFAULT_CONTEXT,
      now: new Date(resolveToday(localTime)),
    });

    expect(describeAlerts([alert])).toEqual([expected]);
  });

  it('returns null for a task that is done', () => {
    const context = { ...DEFAULT_CONTEXT, now: new Date(resolveToday('12:00')) };

    expect(findNextAlert(buildTask({ status: 'done' }), context)).toBeNull();
  });
});

describe('getEscalationStep', () => {
  it.each([
    ['firm', '17:59', 0],
    ['firm', '18:00', 1],
    ['firm', '18:10', 2],
    ['breakthrough', '18:09', 1],
    ['breakthrough', '18:10', 3],
  ] as const)('for a %s task at %s is %i', (level, localTime, expectedStep) => {
    expect(getEscalationStep(buildTask({ level }), new Date(resolveToday(localTime)))).toBe(
      expectedStep,
    );
  });

  it('stays at the step at which the task was completed', () => {
    const task = buildTask({ status: 'done', completedAt: resolveToday('18:05') });

    expect(getEscalationStep(task, new Date(resolveToday('20:00')))).toBe(1);
  });
});
