import { describe, expect, it } from 'vitest';

import { buildSchedule, buildTask, resolveLocal } from '../../../dev/testing/taskFixtures';
import { advanceTask } from './advanceTask';
import { isListedAsMissed, isRetainedOnDevice } from './retention';

function toDate(localDateTime) {
  return new Date(resolveLocal(localDateTime));
}

// `buildTask` is due on 2027-01-07 at 18:00.
describe('advanceTask', () => {
  it.each([
    ['2027-01-08T17:59', 'open'],
    ['2027-01-08T18:00', 'missed'],
  ])('at %s a one-off is %s', (now, status) => {
    expect(advanceTask(buildTask(), toDate(now))).toMatchObject([{ status }]);
  });

  it('never marks a task without a due time as missed', () => {
    const task = buildTask({ dueAt: null, localDueTime: null });

    expect(advanceTask(task, toDate('2030-01-01T00:00'))).toEqual([task]);
  });

  it('leaves updatedAt unchanged', () => {
    const task = buildTask();

    expect(advanceTask(task, toDate('2027-01-09T00:00'))[0].updatedAt).toBe(task.updatedAt);
  });

  it('rolls an ignored weekly task forward to the next future occurrence', () => {
    const task = buildTask(buildSchedule('2027-09-14T09:00', { rrule: 'FREQ=WEEKLY' }));

    expect(advanceTask(task, toDate('2027-09-30T12:00'))).toMatchObject([
      { status: 'missed' },
      { status: 'missed' },
      { status: 'missed' },
      { status: 'open', dueAt: resolveLocal('2027-10-05T09:00') },
    ]);
  });

  it('derives the same successors in one step as in several', () => {
    const task = buildTask({ rrule: 'FREQ=DAILY' });
    const now = toDate('2027-01-12T00:00');

    const stepwise = advanceTask(task, toDate('2027-01-10T00:00')).flatMap(step =>
      advanceTask(step, now),
    );

    expect(stepwise).toEqual(advanceTask(task, now));
  });

  it('ends a series after COUNT occurrences', () => {
    const occurrences = advanceTask(
      buildTask({ rrule: 'FREQ=DAILY;COUNT=3' }),
      toDate('2027-02-01T00:00'),
    );

    expect(occurrences.map(task => task.status)).toEqual(['missed', 'missed', 'missed']);
  });

  it.each([
    ['a short snooze keeps the deadline', null, '2027-01-08T12:00', '2027-01-08T18:00'],
    ['a snooze to the deadline extends it', null, '2027-01-08T18:00', '2027-01-09T18:00'],
    [
      'the next occurrence ends a long snooze',
      'FREQ=DAILY',
      '2027-01-10T12:00',
      '2027-01-08T18:00',
    ],
  ])('%s', (_name, rrule, snoozeUntil, expectedMissedAt) => {
    const task = buildTask({ rrule, status: 'snoozed', snoozeUntil: resolveLocal(snoozeUntil) });

    expect(advanceTask(task, toDate('2027-01-12T00:00'))[0].missedAt).toBe(
      resolveLocal(expectedMissedAt),
    );
  });
});

describe('isListedAsMissed', () => {
  it.each([
    ['2027-01-14T17:59', true],
    ['2027-01-14T18:00', false],
  ])('at %s is %s for a weekly occurrence', (now, expected) => {
    const [missedTask] = advanceTask(buildTask({ rrule: 'FREQ=WEEKLY' }), toDate(now));

    expect(isListedAsMissed(missedTask, toDate(now))).toBe(expected);
  });
});

describe('isRetainedOnDevice', () => {
  const endedAt = resolveLocal('2027-01-08T18:00');

  it.each([
    ['an open task', {}, true],
    ['a missed one-off that is still listed', { status: 'missed', missedAt: endedAt }, true],
    ['a dismissed task', { status: 'missed', missedAt: endedAt, dismissedAt: endedAt }, false],
    ['a done task', { status: 'done', completedAt: endedAt }, false],
    ['a deleted task', { deletedAt: endedAt }, false],
  ])('after 31 days, for %s', (_name, fields, expected) => {
    expect(isRetainedOnDevice(buildTask(fields), toDate('2027-02-08T18:00'))).toBe(expected);
  });
});
