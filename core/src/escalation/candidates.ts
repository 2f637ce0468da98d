/** Lazy sequences of alerts over several occurrences. */
import type { Occurrence } from './occurrences';
import type { TimelineAlert } from './timeline';

/** An alert that the plan may include. */
export interface Candidate {
  occurrence: Occurrence;
  alert: TimelineAlert;
}

/** The task id breaks a tie, so that a plan does not depend on the order of the tasks. */
function compareCandidates(a: Candidate, b: Candidate): number {
  return (
    a.alert.fireMs - b.alert.fireMs ||
    (a.occurrence.openTask.id < b.occurrence.openTask.id ? -1 : 1)
  );
}

export function sortByFireTime(candidates: readonly Candidate[]): Candidate[] {
  return [...candidates].sort(compareCandidates);
}

function findCandidateAfter(occurrence: Occurrence, afterMs: number): Candidate | null {
  const alert = occurrence.timeline.findAlertAfter(afterMs);
  return alert && { occurrence, alert };
}

export function findNextCandidate({ occurrence, alert }: Candidate): Candidate | null {
  return findCandidateAfter(occurrence, alert.fireMs);
}

export function isDueOrAlarm({ alert }: Candidate): boolean {
  return alert.kind === 'due' || alert.kind === 'alarm';
}

export function isNudgeOrAlarm({ alert }: Candidate): boolean {
  return alert.kind === 'nudge' || alert.kind === 'alarm';
}

/** An occurrence's leading alerts end with its next nudge or alarm. */
export function findNextLeadingCandidate(candidate: Candidate): Candidate | null {
  return isNudgeOrAlarm(candidate) ? null : findNextCandidate(candidate);
}

export function listLeadingCandidates(occurrence: Occurrence, nowMs: number): Candidate[] {
  const candidates: Candidate[] = [];
  let candidate = findCandidateAfter(occurrence, nowMs);
  while (candidate) {
    candidates.push(candidate);
    candidate = findNextLeadingCandidate(candidate);
  }
  return candidates;
}

/** Yields the alerts that follow `previousRound`, one of each occurrence per round. */
export function* iterateRoundRobin(previousRound: Candidate[]): Generator<Candidate> {
  let round = previousRound;
  while (round.length > 0) {
    round = sortByFireTime(round.flatMap(candidate => findNextCandidate(candidate) ?? []));
    yield* round;
  }
}

/** Returns the first alert after `nowMs` of `occurrence` or, if it has none, of a successor. */
function findFirstCandidate(occurrence: Occurrence | null, nowMs: number): Candidate | null {
  if (occurrence === null) {
    return null;
  }
  return (
    findCandidateAfter(occurrence, nowMs) ?? findFirstCandidate(occurrence.getSuccessor(), nowMs)
  );
}

/** Inserts by binary search into `queue`, which is sorted by fire time. */
function insertSorted(queue: Candidate[], candidate: Candidate | null): void {
  if (candidate === null) {
    return;
  }
  let lowIndex = 0;
  let highIndex = queue.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middle = queue[middleIndex];
    if (middle && compareCandidates(middle, candidate) < 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  queue.splice(lowIndex, 0, candidate);
}

/**
 * Yields the alerts of `occurrences` and of their successors, soonest first. `findNext` steps
 * through one occurrence. The sequence is infinite if a series is.
 */
export function* iterateSoonestFirst(
  occurrences: Occurrence[],
  nowMs: number,
  findNext: (candidate: Candidate) => Candidate | null,
): Generator<Candidate> {
  const queue = sortByFireTime(
    occurrences.flatMap(occurrence => findFirstCandidate(occurrence, nowMs) ?? []),
  );
  const startedOccurrences = new Set<Occurrence>();
  for (let candidate = queue.shift(); candidate; candidate = queue.shift()) {
    yield candidate;
    insertSorted(queue, findNext(candidate));
    if (!startedOccurrences.has(candidate.occurrence)) {
      startedOccurrences.add(candidate.occurrence);
      insertSorted(queue, findFirstCandidate(candidate.occurrence.getSuccessor(), nowMs));
    }
  }
}
