import type { Task } from '@duebell/core';
import { describe, expect, it } from 'vitest';

import {
  buildSchedule,
  buildTask,
  resolveLocal,
  TEST_NOW,
  TEST_TIMEZONE,
} from '../../../../dev/testing/taskFixtures';
import { buildHomeSections } from './taskSections';

const UNDATED = { dueAt: null, localDueTime: null };
const MISSED = { status: 'missed', missedAt: TEST_NOW } as const;

function buildSections(tasks: Task[], now = TEST_NOW, timezone = TEST_TIMEZONE) {
  return buildHomeSections(tasks, { nowMs: Date.parse(now), timezone, uses24HourClock: true });
}

function listTitles(tasks: Task[]) {
  return buildSections(tasks).flatMap(section => section.tasks.map(task => task.title));
}

function buildDoneTask(localDateTime: string, overrides: Partial<Task> = {}) {
  return buildTask({ status: 'done', completedAt: resolveLocal(localDateTime), ...overrides });
}

describe('buildHomeSections', () => {
  it.each([
    ['2027-01-06T23:00', 'overdue'],
    ['2027-01-07T10:15', 'overdue'],
    ['2027-01-07T10:16', 'today'],
    ['2027-01-07T23:59', 'today'],
    ['2027-01-08T00:00', 'upcoming'],
  ])('at 10:15 on 2027-01-07, puts a task due at %s in %s', (dueTime, expectedId) => {
    expect(buildSections([buildTask(buildSchedule(dueTime))])).toMatchObject([{ id: expectedId }]);
  });

  it('keeps a snoozed late task in overdue', () => {
    const task = buildTask({
      ...buildSchedule('2027-01-07T10:00'),
      status: 'snoozed',
      snoozeUntil: resolveLocal('2027-01-07T11:00'),
    });

    expect(buildSections([task])).toMatchObject([{ id: 'overdue' }]);
  });

  it('takes the end of today from the device timezone', () => {
    const task = buildTask(buildSchedule('2027-01-07T18:00', { tzMode: 'fixed' }));

    expect(buildSections([task], TEST_NOW, 'Asia/Tokyo')).toMatchObject([{ id: 'upcoming' }]);
  });

  it('includes the 25th hour of a DST day in today', () => {
    const task = buildTask(buildSchedule('2027-10-31T23:30'));

    expect(buildSections([task], resolveLocal('2027-10-31T00:00'))).toMatchObject([
      { id: 'today' },
    ]);
  });

  it('puts a task completed since midnight in doneToday', () => {
    expect(buildSections([buildDoneTask('2027-01-07T00:00')])).toMatchObject([{ id: 'doneToday' }]);
  });

  it('omits a task completed before midnight', () => {
    expect(buildSections([buildDoneTask('2027-01-06T23:59')])).toEqual([]);
  });

  it('omits a dismissed missed task', () => {
    expect(buildSections([buildTask({ ...MISSED, dismissedAt: TEST_NOW })])).toEqual([]);
  });

  it('keeps a missed occurrence in overdue before its successor is due', () => {
    const schedule = buildSchedule('2027-01-05T20:00', { rrule: 'FREQ=WEEKLY' });

    expect(buildSections([buildTask({ ...schedule, ...MISSED })])).toMatchObject([
      { id: 'overdue' },
    ]);
  });

  it('omits a missed occurrence once its successor is due', () => {
    const schedule = buildSchedule('2027-01-06T08:00', { rrule: 'FREQ=DAILY' });

    expect(buildSections([buildTask({ ...schedule, ...MISSED })])).toEqual([]);
  });

  it('sorts tasks that still alert before missed ones', () => {
    const tasks = [
      buildTask({ title: 'missed', ...buildSchedule('2027-01-01T09:00'), ...MISSED }),
      buildTask({ title: 'open', ...buildSchedule('2027-01-07T09:00') }),
    ];

    expect(listTitles(tasks)).toEqual(['open', 'missed']);
  });

  it('sorts upcoming by due time with undated tasks last', () => {
    const tasks = [
      buildTask({ title: 'any time', ...UNDATED }),
      buildTask({ title: 'later', ...buildSchedule('2028-01-01T09:00') }),
      buildTask({ title: 'sooner', ...buildSchedule('2027-01-09T09:00') }),
    ];

    expect(listTitles(tasks)).toEqual(['sooner', 'later', 'any time']);
  });

  it('sorts equal due times by title', () => {
    expect(listTitles([buildTask({ title: 'b' }), buildTask({ title: 'a' })])).toEqual(['a', 'b']);
  });

  it('sorts doneToday with the latest completion first', () => {
    const tasks = [
      buildDoneTask('2027-01-07T08:00', { title: 'earlier' }),
      buildDoneTask('2027-01-07T09:00', { title: 'later' }),
    ];

    expect(listTitles(tasks)).toEqual(['later', 'earlier']);
  });
});
