import { MIN_NUDGE_MIN, MINUTE_MS, type Level, type OccurrenceAlert } from '@duebell/core';

interface EscalationStage {
  kind: OccurrenceAlert['kind'] | 'lateNudge';
  label: string;
  fireAt: string;
}

/** Returns the first nudge that follows the one before it by the minimum interval. */
function findFastestNudge(nudges: OccurrenceAlert[]): OccurrenceAlert | undefined {
  return nudges.find((nudge, index) => {
    const previous = nudges[index - 1];
    return (
      previous !== undefined &&
      !previous.isDeferred &&
      Date.parse(nudge.fireAt) - Date.parse(previous.fireAt) === MIN_NUDGE_MIN * MINUTE_MS
    );
  });
}

function formatNudgeCount(nudgeCount: number): string {
  return nudgeCount === 1 ? '1 nudge' : `${nudgeCount} nudges`;
}

/** Reduces the alerts of one occurrence to the first alert of each stage. */
export function listEscalationStages(alerts: OccurrenceAlert[], level: Level): EscalationStage[] {
  const nudges = alerts.filter(({ kind }) => kind === 'nudge');
  const isGentle = level === 'gentle';
  const candidates = [
    { kind: 'headsUp', label: 'Heads-up', alert: alerts.find(({ kind }) => kind === 'headsUp') },
    { kind: 'due', label: 'Due', alert: alerts.find(({ kind }) => kind === 'due') },
    {
      kind: 'nudge',
      label: isGentle ? formatNudgeCount(nudges.length) : 'Nudges',
      alert: nudges[0],
    },
    {
      kind: 'lateNudge',
      label: `Every ${MIN_NUDGE_MIN} min`,
      alert: isGentle ? undefined : findFastestNudge(nudges),
    },
    { kind: 'alarm', label: 'Alarm', alert: alerts.find(({ kind }) => kind === 'alarm') },
  ] as const;
  return candidates.flatMap(({ kind, label, alert }) =>
    alert ? { kind, label, fireAt: alert.fireAt } : [],
  );
}
