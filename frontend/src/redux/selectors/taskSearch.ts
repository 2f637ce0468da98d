import { isActiveTask, type Task } from '@duebell/core';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { compareByDueTime, compareByEndTime, type TaskSection } from './taskSections';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Upper-case characters that Unicode normalization does not reduce to ASCII. */
const ASCII_EQUIVALENTS: Partial<Record<string, string>> = {
  Æ: 'AE',
  Đ: 'D',
  Ł: 'L',
  Ø: 'O',
  Œ: 'OE',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Removes differences of case, accents and Unicode form. Upper case also equates "ß" and "ss". */
function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .toUpperCase()
    .replace(/[^ -~]/g, character => ASCII_EQUIVALENTS[character] ?? character);
}

/** Cached for each task object, so that a keystroke normalizes only the query. */
const getSearchableText = weakMapMemoize((task: Task) =>
  normalizeForSearch(`${task.title}\n${task.notes ?? ''}`),
);

function keepLatestOccurrences(tasks: Task[]): Task[] {
  const latestBySeriesId = new Map<string, Task>();
  for (const task of tasks) {
    const latestTask = latestBySeriesId.get(task.seriesId);
    if (latestTask === undefined || task.occurrenceIndex > latestTask.occurrenceIndex) {
      latestBySeriesId.set(task.seriesId, task);
    }
  }
  return [...latestBySeriesId.values()];
}

/**
 * Returns the non-empty sections of the tasks whose title or notes contain every word of `query`.
 * A series appears once, as its latest matching occurrence. A blank `query` matches nothing.
 */
export function searchTasks(tasks: Task[], query: string): TaskSection[] {
  const words = normalizeForSearch(query).match(/\S+/g);
  if (words === null) {
    return [];
  }
  const matches = keepLatestOccurrences(
    tasks.filter(task => words.every(word => getSearchableText(task).includes(word))),
  );
  const sections: TaskSection[] = [
    { id: 'toDo', tasks: matches.filter(isActiveTask).sort(compareByDueTime) },
    { id: 'history', tasks: matches.filter(task => !isActiveTask(task)).sort(compareByEndTime) },
  ];
  return sections.filter(section => section.tasks.length > 0);
}
