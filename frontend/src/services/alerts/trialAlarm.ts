import { SECOND_MS } from '@duebell/core';

import type { Alarm } from '../../platform/alarm';

/** The task id and series id of the alarm that "Try the alarm" schedules. No task has it. */
export const TRIAL_TASK_ID = 'trial';
export const TRIAL_DELAY_SECONDS = 10;

export function buildTrialAlarm(now: Date): Alarm {
  const fireAtMs = now.getTime() + TRIAL_DELAY_SECONDS * SECOND_MS;
  return {
    id: `${TRIAL_TASK_ID}/alarm/${fireAtMs}`,
    taskId: TRIAL_TASK_ID,
    seriesId: TRIAL_TASK_ID,
    title: 'Test alarm',
    dueAtMs: fireAtMs,
    fireAtMs,
  };
}
