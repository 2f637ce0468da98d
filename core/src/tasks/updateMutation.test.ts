import { describe, expect, it } from 'vitest';

import { applyMutation, listStatuses } from '../../../dev/testing/mutationFixtures';
import { buildSchedule, buildTask, resolveLocal } from '../../../dev/testing/taskFixtures';
import { advanceTask, createSuccessor } from './advanceTask';

// Both tasks are due on Thursday 2027-01-07 at 18:00.
const oneOff = buildTask();
const daily = buildTask({ rrule: 'FREQ=DAILY' });

describe('update', () => {
  const editedLater = applyMutation([oneOff], 'update', oneOff, {
    changes: { title: 'Later' },
    madeAt: '2027-01-07T13:00',
  });

  it('loses to a later write of the same field', () => {
    const [task] = applyMutation(editedLater, 'update', oneOff, { changes: { title: 'Earlier' } });

    expect(task.title).toBe('Later');
  });

  it('merges with a later write of another field', () => {
    const [task] = applyMutation(editedLater, 'update', oneOff, { changes: { notes: 'Earlier' } });

    expect(task).toMatchObject({ title: 'Later', notes: 'Earlier' });
  });

  it('changes the occurrence and later ones, but not earlier ones', () => {
    const series = advanceTask(daily, new Date(resolveLocal('2027-01-09T19:00')));

    const occurrences = applyMutation(series, 'update', series[1], {
      changes: { title: 'New' },
      madeAt: '2027-01-09T19:00',
    });

    expect(occurrences.map(task => task.title)).toEqual([daily.title, 'New', 'New']);
  });

  it('rebuilds untouched successors when a schedule change arrives late', () => {
    const changes = { schedule: buildSchedule('2027-01-07T20:00', { rrule: 'FREQ=WEEKLY' }) };

    expect(
      applyMutation([daily], 'update', daily, { changes, appliedAt: '2027-01-11T12:00' }),
    ).toMatchObject([
      { status: 'missed', dueAt: resolveLocal('2027-01-07T20:00') },
      { status: 'open', dueAt: resolveLocal('2027-01-14T20:00') },
    ]);
  });

  it('rejects a schedule change that would discard a completed successor', () => {
    const series = applyMutation([daily], 'complete', createSuccessor(daily));
    const changes = { schedule: buildSchedule('2027-01-07T20:00', { rrule: 'FREQ=WEEKLY' }) };

    expect(() => applyMutation(series, 'update', daily, { changes })).toThrow(
      expect.objectContaining({ code: 'occurrence_superseded' }),
    );
  });

  it('reopens a missed one-off that gets a new due time', () => {
    const changes = { schedule: buildSchedule('2027-01-12T09:00') };

    const occurrences = applyMutation([oneOff], 'update', oneOff, {
      changes,
      madeAt: '2027-01-11T12:00',
    });

    expect(occurrences).toMatchObject([{ status: 'open', missedAt: null }]);
  });

  it('does not reopen a done task that gets a new due time', () => {
    const done = applyMutation([oneOff], 'complete', oneOff);
    const changes = { schedule: buildSchedule('2027-01-12T09:00') };

    expect(listStatuses(applyMutation(done, 'update', oneOff, { changes }))).toEqual(['done']);
  });
});

describe('a schedule change of an occurrence that has ended', () => {
  const weekly = buildTask({ rrule: 'FREQ=WEEKLY;BYDAY=TH' });
  const madeAt = '2027-01-10T12:00';

  it.each([
    ['missed', [weekly]],
    ['done', applyMutation([weekly], 'complete', weekly)],
  ])("opens the new rule's first match after a %s occurrence", (status, series) => {
    const changes = {
      schedule: buildSchedule('2027-01-07T18:00', { rrule: 'FREQ=WEEKLY;BYDAY=MO' }),
    };

    expect(applyMutation(series, 'update', weekly, { changes, madeAt })).toMatchObject([
      { status, dueAt: weekly.dueAt },
      { status: 'open', dueAt: resolveLocal('2027-01-11T18:00') },
    ]);
  });

  it('reopens a missed occurrence that becomes a one-off with a new due time', () => {
    const changes = { schedule: buildSchedule('2027-01-12T09:00') };

    expect(applyMutation([weekly], 'update', weekly, { changes, madeAt })).toMatchObject([
      { status: 'open', dueAt: resolveLocal('2027-01-12T09:00') },
    ]);
  });

  it('does not repeat a done occurrence that another device postponed', () => {
    const done = applyMutation([weekly], 'complete', weekly);
    const changes = { schedule: buildSchedule('2027-01-11T18:00', { rrule: weekly.rrule }) };

    const [, successor] = applyMutation(done, 'update', weekly, { changes, madeAt });

    expect(successor.dueAt).toBe(resolveLocal('2027-01-14T18:00'));
  });
});
