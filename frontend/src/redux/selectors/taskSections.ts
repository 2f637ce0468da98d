import {
  addDays,
  getLocalDate,
  getMissedListingEndMs,
  resolveLocalDateTime,
  type Task,
} from '@duebell/core';
import { weakMapMemoize } from '@reduxjs/toolkit';

import type { ClockReading } from '../slices/clockSlice';

type HomeSectionId = 'overdue' | 'today' | 'upcoming' | 'doneToday';

export interface TaskSection {
  id: HomeSectionId | 'toDo' | 'history';
  tasks: Task[];
}

/** The timestamps that separate the sections of Home. */
interface DayBounds {
  todayStartAt: string;
  nowAt: string;
  tomorrowStartAt: string;
}

/** Sorts after every timestamp. */
const UNDATED_SORT_KEY = 'Z';

/** Compares by code unit, because `localeCompare` makes a native call on Hermes. */
function compareStrings(a: string, b: string): number {
  if (a === b) {
    return 0;
  }
  return a < b ? -1 : 1;
}

/** Soonest first and undated last. The tie-breakers keep rows in order when a sync reorders tasks. */
export function compareByDueTime(a: Task, b: Task): number {
  return (
    compareStrings(a.dueAt ?? UNDATED_SORT_KEY, b.dueAt ?? UNDATED_SORT_KEY) ||
    compareStrings(a.title, b.title) ||
    compareStrings(a.id, b.id)
  );
}

function getEndedAt(task: Task): string {
  return task.completedAt ?? task.missedAt ?? task.updatedAt;
}

/** The most recently completed or missed first. */
export function compareByEndTime(a: Task, b: Task): number {
  return compareStrings(getEndedAt(b), getEndedAt(a)) || compareByDueTime(a, b);
}

/** Tasks that still alert come before missed ones. */
function compareOverdueTasks(a: Task, b: Task): number {
  return Number(a.status === 'missed') - Number(b.status === 'missed') || compareByDueTime(a, b);
}

function getDayBounds({ nowMs, timezone }: ClockReading): DayBounds {
  const today = getLocalDate(nowMs, timezone);
  return {
    todayStartAt: resolveLocalDateTime(today, '00:00', timezone),
    nowAt: new Date(nowMs).toISOString(),
    tomorrowStartAt: resolveLocalDateTime(addDays(today, 1), '00:00', timezone),
  };
}

/** Cached for each task object, because it expands a rule for each missed task of 30 days. */
const getCachedListingEndMs = weakMapMemoize(getMissedListingEndMs);

/** Returns null for history that Home does not list. */
function findSectionId(task: Task, bounds: DayBounds): HomeSectionId | null {
  if (task.completedAt !== null) {
    return task.completedAt >= bounds.todayStartAt ? 'doneToday' : null;
  }
  if (task.status === 'missed') {
    return getCachedListingEndMs(task) > Date.parse(bounds.nowAt) ? 'overdue' : null;
  }
  if (task.dueAt === null || task.dueAt >= bounds.tomorrowStartAt) {
    return 'upcoming';
  }
  return task.dueAt <= bounds.nowAt ? 'overdue' : 'today';
}

/** Returns the non-empty sections of My Tasks. `tasks` must be advanced to `clock.nowMs`. */
export function buildHomeSections(tasks: Task[], clock: ClockReading): TaskSection[] {
  const bounds = getDayBounds(clock);
  const groups: Record<HomeSectionId, Task[]> = {
    overdue: [],
    today: [],
    upcoming: [],
    doneToday: [],
  };
  for (const task of tasks) {
    const sectionId = findSectionId(task, bounds);
    if (sectionId !== null) {
      groups[sectionId].push(task);
    }
  }
  const sections: TaskSection[] = [
    { id: 'overdue', tasks: groups.overdue.sort(compareOverdueTasks) },
    { id: 'today', tasks: groups.today.sort(compareByDueTime) },
    { id: 'upcoming', tasks: groups.upcoming.sort(compareByDueTime) },
    { id: 'doneToday', tasks: groups.doneToday.sort(compareByEndTime) },
  ];
  return sections.filter(section => section.tasks.length > 0);
}
