import { describe, expect, it } from 'vitest';

import { applyMutation, listStatuses } from '../../../dev/testing/mutationFixtures';
import {
  buildDraft,
  buildSchedule,
  buildTask,
  resolveLocal,
} from '../../../dev/testing/taskFixtures';
import { createSuccessor } from './advanceTask';

// Both tasks are due on Thursday 2027-01-07 at 18:00.
const oneOff = buildTask();
const daily = buildTask({ rrule: 'FREQ=DAILY' });

describe('create', () => {
  it('changes nothing when the series exists', () => {
    const draft = buildDraft({ title: 'Other' });

    expect(applyMutation([oneOff], 'create', oneOff, { draft })).toEqual([oneOff]);
  });
});

describe('complete', () => {
  it('schedules the successor after the due date, whenever it was completed', () => {
    const weekly = buildTask({ rrule: 'FREQ=WEEKLY' });

    const [, successor] = applyMutation([weekly], 'complete', weekly, {
      madeAt: '2027-01-08T09:00',
    });

    expect(successor.dueAt).toBe(resolveLocal('2027-01-14T18:00'));
  });

  it('completes a missed occurrence late without adding a successor', () => {
    const occurrences = applyMutation([daily], 'complete', daily, { madeAt: '2027-01-08T19:00' });

    expect(listStatuses(occurrences)).toEqual(['done', 'open']);
  });

  it('keeps the first completion time when repeated', () => {
    const done = applyMutation([oneOff], 'complete', oneOff);

    const [task] = applyMutation(done, 'complete', oneOff, { madeAt: '2027-01-07T13:00' });

    expect(task.completedAt).toBe(done[0].completedAt);
  });

  it('creates a projected occurrence and marks its predecessor missed', () => {
    const occurrences = applyMutation([daily], 'complete', createSuccessor(daily), {
      madeAt: '2027-01-08T17:50',
    });

    expect(listStatuses(occurrences)).toEqual(['missed', 'done', 'open']);
  });

  it('is rejected for an occurrence that a rule change removed', () => {
    const weekly = { ...daily, rrule: 'FREQ=WEEKLY' };

    expect(() => applyMutation([weekly], 'complete', createSuccessor(daily))).toThrow(
      expect.objectContaining({ code: 'occurrence_removed' }),
    );
  });
});

describe('skip', () => {
  it('dismisses the occurrence and opens its successor', () => {
    expect(applyMutation([daily], 'skip', daily)).toMatchObject([
      { status: 'missed', dismissedAt: resolveLocal('2027-01-07T12:00') },
      { status: 'open' },
    ]);
  });

  it.each([
    ['update', { changes: { schedule: buildSchedule('2027-01-12T09:00') } }],
    ['snooze', { snoozeUntil: resolveLocal('2027-01-07T20:00') }],
  ])('loses to a later %s that arrived first', (type, payload) => {
    const edited = applyMutation([daily], type, daily, { ...payload, madeAt: '2027-01-07T13:00' });

    expect(applyMutation(edited, 'skip', daily, { appliedAt: '2027-01-07T14:00' })).toEqual(edited);
  });

  it('leaves a done occurrence done', () => {
    const done = applyMutation([daily], 'complete', daily);

    expect(applyMutation(done, 'skip', daily)).toEqual(done);
  });
});

describe('reopen', () => {
  it.each(['complete', 'skip'])('after %s removes the untouched successor', type => {
    const ended = applyMutation([daily], type, daily);

    expect(applyMutation(ended, 'reopen', daily)).toMatchObject([
      { status: 'open', dueAt: daily.dueAt },
    ]);
  });

  it('lets a second completion recreate the same successor', () => {
    const done = applyMutation([daily], 'complete', daily);

    const doneAgain = applyMutation(applyMutation(done, 'reopen', daily), 'complete', daily);

    expect(doneAgain[1].id).toBe(done[1].id);
  });

  it('marks the occurrence missed when its successor was changed', () => {
    const done = applyMutation([daily], 'complete', daily);
    const edited = applyMutation(done, 'update', done[1], { changes: { title: 'Edited' } });

    expect(listStatuses(applyMutation(edited, 'reopen', daily))).toEqual(['missed', 'open']);
  });

  it('marks the occurrence missed when its deadline has passed', () => {
    const done = applyMutation([oneOff], 'complete', oneOff);

    expect(
      listStatuses(applyMutation(done, 'reopen', oneOff, { madeAt: '2027-01-09T12:00' })),
    ).toEqual(['missed']);
  });

  it('loses to a later completion', () => {
    const done = applyMutation([oneOff], 'complete', oneOff, { madeAt: '2027-01-07T13:00' });

    expect(applyMutation(done, 'reopen', oneOff, { appliedAt: '2027-01-07T14:00' })).toEqual(done);
  });
});

describe('snooze', () => {
  const snoozeUntil = resolveLocal('2027-01-10T09:00');

  it('leaves dueAt unchanged', () => {
    expect(applyMutation([oneOff], 'snooze', oneOff, { snoozeUntil })).toMatchObject([
      { status: 'snoozed', snoozeUntil, dueAt: oneOff.dueAt },
    ]);
  });

  it('does not reopen a done task', () => {
    const done = applyMutation([oneOff], 'complete', oneOff);

    expect(applyMutation(done, 'snooze', oneOff, { snoozeUntil })).toEqual(done);
  });

  it('reverts missed marking that happened after it was made', () => {
    const occurrences = applyMutation([oneOff], 'snooze', oneOff, {
      snoozeUntil,
      appliedAt: '2027-01-09T12:00',
    });

    expect(listStatuses(occurrences)).toEqual(['snoozed']);
  });

  it('is cleared by a new due time', () => {
    const snoozed = applyMutation([oneOff], 'snooze', oneOff, { snoozeUntil });
    const changes = { schedule: buildSchedule('2027-01-07T19:00') };

    expect(applyMutation(snoozed, 'update', oneOff, { changes })).toMatchObject([
      { status: 'open', snoozeUntil: null },
    ]);
  });
});

describe('delete', () => {
  it('ends the series however far it has advanced', () => {
    const occurrences = applyMutation([daily], 'delete', daily, { appliedAt: '2027-01-09T19:00' });

    expect(occurrences.map(task => task.deletedAt)).toEqual(
      Array(3).fill(resolveLocal('2027-01-07T12:00')),
    );
  });

  it('is undone by restore', () => {
    const deleted = applyMutation([daily], 'delete', daily);

    expect(applyMutation(deleted, 'restore', daily)).toMatchObject([
      { status: 'open', deletedAt: null },
    ]);
  });

  it('loses to a later restore that arrived first', () => {
    const madeAt = '2027-01-07T13:00';
    const deleted = applyMutation([daily], 'delete', daily, { madeAt });
    const restored = applyMutation(deleted, 'restore', daily, { madeAt });

    const occurrences = applyMutation(restored, 'delete', daily, { appliedAt: '2027-01-08T19:00' });

    expect(occurrences.map(task => task.deletedAt)).toEqual([null, null]);
  });

  it('causes a later edit to be rejected', () => {
    const deleted = applyMutation([daily], 'delete', daily);

    expect(() => applyMutation(deleted, 'update', daily, { changes: { title: 'New' } })).toThrow(
      expect.objectContaining({ code: 'task_deleted' }),
    );
  });
});
