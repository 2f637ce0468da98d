import { MIN_OCCURRENCE_DURATION_MS } from '../tasks';
import { DAY_MS } from '../time';
import { isDueOrAlarm, listLeadingCandidates, sortByFireTime, type Candidate } from './candidates';
import type { Occurrence } from './occurrences';

/** What a plan selects from. An occurrence that is due by `horizonMs` is imminent. */
export interface CandidatePool {
  nowMs: number;
  horizonMs: number;
  openOccurrences: Occurrence[];
  /** The leading alerts of the imminent occurrences, unsorted. */
  imminentCandidates: Candidate[];
  /** The due alerts and alarms among them, soonest first. */
  imminentDueCandidates: Candidate[];
}

function listImminentOccurrences(occurrence: Occurrence, horizonMs: number): Occurrence[] {
  const dueMs = Date.parse(occurrence.fields.dueAt);
  if (dueMs > horizonMs) {
    return [];
  }
  // Projecting a successor is the most expensive step, so it is skipped if it cannot be imminent.
  const successor =
    dueMs + MIN_OCCURRENCE_DURATION_MS <= horizonMs ? occurrence.getSuccessor() : null;
  return successor ? [occurrence, ...listImminentOccurrences(successor, horizonMs)] : [occurrence];
}

export function createCandidatePool(openOccurrences: Occurrence[], nowMs: number): CandidatePool {
  const horizonMs = nowMs + DAY_MS;
  const imminentCandidates = openOccurrences
    .flatMap(occurrence => listImminentOccurrences(occurrence, horizonMs))
    .flatMap(occurrence => listLeadingCandidates(occurrence, nowMs));
  const imminentDueCandidates = sortByFireTime(imminentCandidates.filter(isDueOrAlarm));
  return { nowMs, horizonMs, openOccurrences, imminentCandidates, imminentDueCandidates };
}

/** Returns the first occurrence of each series that is not imminent. */
export function listLaterOccurrences({ openOccurrences, horizonMs }: CandidatePool): Occurrence[] {
  return openOccurrences.flatMap(openOccurrence => {
    let occurrence: Occurrence | null = openOccurrence;
    while (occurrence && Date.parse(occurrence.fields.dueAt) <= horizonMs) {
      occurrence = occurrence.getSuccessor();
    }
    return occurrence ?? [];
  });
}
