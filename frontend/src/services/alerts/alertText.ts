import { MINUTE_MS, type PlannedAlert } from '@duebell/core';

import { formatDuration, formatTimeOfDay } from '../../format/dateTimeText';
import type { ClockReading } from '../../redux/slices/clockSlice';
import { isUrgentNudge } from './notificationChannels';

export interface AlertText {
  title: string;
  body: string;
}

/** "Due now" or "25 min overdue". */
export function formatOverdueText(overdueMs: number): string {
  return overdueMs < MINUTE_MS ? 'Due now' : `${formatDuration(overdueMs)} overdue`;
}

function formatDueBody(
  { isDeferred, snoozeUntil, fireAt }: PlannedAlert,
  overdueText: string,
): string {
  if (isDeferred) {
    return `Quiet hours are over · ${overdueText}`;
  }
  return snoozeUntil === fireAt ? `Snooze is over · ${overdueText}` : overdueText;
}

/** Returns the text as it reads at `alert.fireAt`. */
export function formatAlertText(alert: PlannedAlert, clock: ClockReading): AlertText {
  const { title, dueAt } = alert;
  const overdueMs = Date.parse(alert.fireAt) - Date.parse(dueAt);
  const overdueText = formatOverdueText(overdueMs);
  switch (alert.kind) {
    case 'headsUp':
      return {
        title,
        body: `Coming up at ${formatTimeOfDay(dueAt, clock)}, in ${formatDuration(Math.max(MINUTE_MS, -overdueMs))}`,
      };
    case 'due':
      return { title, body: formatDueBody(alert, overdueText) };
    case 'nudge':
      return {
        title,
        body: `${isUrgentNudge(alert) ? 'Do it now' : 'Still to do'} · ${overdueText}`,
      };
    case 'alarm':
      return { title, body: `Alarm · ${overdueText}` };
    case 'limitNotice':
      return {
        title: 'Open Duebell to keep your reminders coming',
        body: `“${title}” is due. Later reminders can't alert you until you open the app.`,
      };
  }
}
