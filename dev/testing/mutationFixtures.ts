import { applyTaskMutation, createOwnOrigin } from '@duebell/core';

import { buildMutation, resolveLocal, TEST_TIMEZONE } from './taskFixtures';

/** Applies a mutation that was made at the local time `madeAt` and arrives at `appliedAt`. */
export function applyMutation(occurrences, type, target, options = {}) {
  const { madeAt = '2027-01-07T12:00', appliedAt = madeAt, ...payload } = options;
  const mutation = buildMutation(type, target, { ...payload, updatedAt: resolveLocal(madeAt) });
  return applyTaskMutation(occurrences, mutation, {
    now: new Date(resolveLocal(appliedAt)),
    timezone: TEST_TIMEZONE,
    origin: createOwnOrigin(target.ownerId, 'app'),
  });
}

export function listStatuses(occurrences) {
  return occurrences.map(task => task.status);
}
