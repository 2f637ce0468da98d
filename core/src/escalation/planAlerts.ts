import type { Task } from '../schemas';
import { createCandidatePool, listLaterOccurrences, type CandidatePool } from './candidatePool';
import {
  findNextCandidate,
  findNextLeadingCandidate,
  isDueOrAlarm,
  isNudgeOrAlarm,
  iterateRoundRobin,
  iterateSoonestFirst,
  sortByFireTime,
  type Candidate,
} from './candidates';
import { toOccurrenceAlert, type OccurrenceAlert } from './occurrenceAlerts';
import { listOpenOccurrences, type PlanContext } from './occurrences';
import type { EscalationKind } from './timeline';

/** The share of `maxAlertCount` that later due alerts get before repeated nudges get any. */
const LATER_DUE_ALERT_SHARE = 1 / 4;

export type AlertKind = EscalationKind | 'limitNotice';

/** A `limitNotice` has the task fields of the first due alert that the plan omits. */
export interface PlannedAlert
  extends
    Omit<OccurrenceAlert, 'kind'>,
    Pick<Task, 'seriesId' | 'title' | 'level' | 'snoozeUntil'> {
  /** The same in every plan that has this alert. */
  id: string;
  kind: AlertKind;
  taskId: string;
  dueAt: string;
}

export interface PlanOptions extends PlanContext {
  tasks: readonly Task[];
  maxAlertCount: number;
}

function getAlertId({ occurrence, alert }: Candidate): string {
  return `${occurrence.getTaskId()}/${alert.kind}/${alert.fireMs}`;
}

/** Yields up to `maxCount` due alerts and first alarms of the later occurrences, soonest first. */
function* iterateLaterDueAlerts(pool: CandidatePool, maxCount: number): Generator<Candidate> {
  const candidates = iterateSoonestFirst(
    listLaterOccurrences(pool),
    pool.nowMs,
    findNextLeadingCandidate,
  );
  let yieldedCount = 0;
  for (const candidate of candidates) {
    if (yieldedCount >= maxCount) {
      return;
    }
    if (isDueOrAlarm(candidate)) {
      yieldedCount += 1;
      yield candidate;
    }
  }
}

/** Yields every alert, the most important first. The last group repeats some earlier alerts. */
function* iterateByPriority(pool: CandidatePool, maxAlertCount: number): Generator<Candidate> {
  const { nowMs, imminentCandidates } = pool;
  yield* pool.imminentDueCandidates;
  yield* sortByFireTime(imminentCandidates.filter(candidate => !isDueOrAlarm(candidate)));
  yield* iterateLaterDueAlerts(pool, Math.floor(maxAlertCount * LATER_DUE_ALERT_SHARE));
  yield* iterateRoundRobin(imminentCandidates.filter(isNudgeOrAlarm));
  yield* iterateSoonestFirst(listLaterOccurrences(pool), nowMs, findNextCandidate);
}

/** Returns up to `maxAlertCount` distinct alerts, the most important first. */
function selectCandidates(pool: CandidatePool, maxAlertCount: number): Candidate[] {
  const candidateById = new Map<string, Candidate>();
  for (const candidate of iterateByPriority(pool, maxAlertCount)) {
    if (candidateById.size >= maxAlertCount) {
      break;
    }
    candidateById.set(getAlertId(candidate), candidate);
  }
  return [...candidateById.values()];
}

function findFirstOmittedDueAlert(
  pool: CandidatePool,
  selected: Candidate[],
): Candidate | undefined {
  const selectedIds = new Set(selected.filter(isDueOrAlarm).map(getAlertId));

  function isOmitted(candidate: Candidate): boolean {
    return candidate.alert.announcesDue && !selectedIds.has(getAlertId(candidate));
  }

  const imminent = pool.imminentDueCandidates.find(isOmitted);
  if (imminent && imminent.alert.fireMs <= pool.horizonMs) {
    return imminent;
  }
  // A snooze or quiet hours can move an imminent alert past a later one.
  for (const later of iterateLaterDueAlerts(pool, Infinity)) {
    if (isOmitted(later)) {
      return imminent && imminent.alert.fireMs <= later.alert.fireMs ? imminent : later;
    }
  }
  return imminent;
}

function toPlannedAlert(candidate: Candidate): PlannedAlert {
  const { openTask, fields, getTaskId } = candidate.occurrence;
  const { seriesId, title, level } = openTask;
  const { dueAt, snoozeUntil = null } = fields;
  const taskFields = { taskId: getTaskId(), seriesId, title, level, dueAt, snoozeUntil };
  return { id: getAlertId(candidate), ...taskFields, ...toOccurrenceAlert(candidate.alert) };
}

function toLimitNotice(omitted: Candidate): PlannedAlert {
  const id = `limitNotice/${omitted.alert.fireMs}`;
  return { ...toPlannedAlert(omitted), id, kind: 'limitNotice' };
}

/** Returns at most `maxAlertCount` alerts that fire after `now`, sorted by `fireAt`. */
export function planAlerts({ tasks, maxAlertCount, ...context }: PlanOptions): PlannedAlert[] {
  const pool = createCandidatePool(listOpenOccurrences(tasks, context), context.now.getTime());
  const selected = selectCandidates(pool, maxAlertCount);
  const omitted = findFirstOmittedDueAlert(pool, selected);
  const displaced = selected.at(-1);
  if (!omitted || !displaced) {
    return sortByFireTime(selected).map(toPlannedAlert);
  }
  // The notice displaces the least important alert, which can itself be an earlier due alert.
  const isDisplacedFirst =
    displaced.alert.announcesDue && displaced.alert.fireMs < omitted.alert.fireMs;
  const firstOmitted = isDisplacedFirst ? displaced : omitted;
  return sortByFireTime([...selected.slice(0, -1), firstOmitted]).map(candidate =>
    candidate === firstOmitted ? toLimitNotice(candidate) : toPlannedAlert(candidate),
  );
}
