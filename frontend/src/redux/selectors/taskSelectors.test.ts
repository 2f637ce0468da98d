import { advanceTasks, DEFAULT_SETTINGS, HOUR_MS } from '@duebell/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildCreateMutation, TEST_NOW, TEST_TIMEZONE } from '../../../../dev/testing/taskFixtures';
import { sessionStarted } from '../slices/accountSlice';
import { clockRead } from '../slices/clockSlice';
import { mutationDiscarded, mutationQueued } from '../slices/taskQueueSlice';
import { createAppStore, type AppStore } from '../store';
import { selectCurrentTasks, selectStoredTasks } from './taskSelectors';

const dailyMutation = buildCreateMutation({ title: 'Daily', rrule: 'FREQ=DAILY' });

function setClock(store: AppStore, elapsedHours: number, timezone = TEST_TIMEZONE) {
  const nowMs = Date.parse(TEST_NOW) + elapsedHours * HOUR_MS;
  store.dispatch(clockRead({ nowMs, timezone, uses24HourClock: true }));
}

function createStoreWithDailyTask() {
  const store = createAppStore();
  setClock(store, 0);
  store.dispatch(
    sessionStarted({ ...DEFAULT_SETTINGS, id: 'user', email: null, createdAt: TEST_NOW }),
  );
  store.dispatch(mutationQueued(dailyMutation));
  return store;
}

describe('selectStoredTasks', () => {
  it('does not apply the earlier mutations again after an edit', () => {
    const store = createStoreWithDailyTask();
    const [dailyTask] = selectStoredTasks(store.getState());

    store.dispatch(mutationQueued(buildCreateMutation()));

    expect(selectStoredTasks(store.getState())).toContain(dailyTask);
  });

  it('drops the effect of a discarded mutation', () => {
    const store = createStoreWithDailyTask();
    selectStoredTasks(store.getState());

    store.dispatch(mutationQueued(buildCreateMutation({ title: 'Second' })));
    store.dispatch(mutationDiscarded(dailyMutation.id));

    expect(selectStoredTasks(store.getState())).toMatchObject([{ title: 'Second' }]);
  });
});

describe('selectCurrentTasks', () => {
  it('does not build a successor again at a later time', () => {
    const store = createStoreWithDailyTask();
    setClock(store, 72);
    const successor = selectCurrentTasks(store.getState()).at(-1);

    setClock(store, 73);

    expect(selectCurrentTasks(store.getState()).at(-1)).toBe(successor);
  });

  it('equals advanceTasks after any sequence of clock and timezone changes', () => {
    const readingArbitrary = fc.tuple(fc.nat(200), fc.constantFrom(TEST_TIMEZONE, 'Asia/Tokyo'));

    fc.assert(
      fc.property(fc.array(readingArbitrary), readings => {
        const store = createStoreWithDailyTask();
        for (const [elapsedHours, timezone] of readings) {
          setClock(store, elapsedHours, timezone);

          const state = store.getState();
          expect(selectCurrentTasks(state)).toEqual(
            advanceTasks(selectStoredTasks(state), new Date(state.clock.nowMs), timezone),
          );
        }
      }),
    );
  });
});
