import type { Task } from '@duebell/core';
import { describe, expect, it } from 'vitest';

import { buildTask, TEST_NOW } from '../../../../dev/testing/taskFixtures';
import { searchTasks } from './taskSearch';

const DONE = { status: 'done', completedAt: TEST_NOW } as const;

function listMatches(tasks: Task[], query: string) {
  return searchTasks(tasks, query).flatMap(section => section.tasks);
}

describe('searchTasks', () => {
  it.each([
    ['Book the Dentist', 'DENT'],
    ['Book the dentist', ' dentist\u00a0 book '],
    ['Café with Zoë', 'cafe zoe'],
    ['Cafe', 'café'],
    ['Cafe\u0301', 'caf\u00e9'],
    ['ＲＥＮＴ', 'rent'],
    ['Hauptstraße', 'strasse'],
    ['Train to Łódź', 'lodz'],
    ['Call Søren', 'soren'],
    ['İstanbul', 'istanbul'],
    ['λογαριασμός', 'ΛΟΓΑΡΙΑΣ'],
    ['Mum’s birthday', "mum's"],
    ['薬を飲む', '薬'],
    ['Pay rent (flat 4)', '(flat'],
  ])('matches the title %j with the query %j', (title, query) => {
    expect(listMatches([buildTask({ title })], query)).toHaveLength(1);
  });

  it('matches words that are split between the title and the notes', () => {
    const task = buildTask({ title: 'Tablets', notes: 'Two, with food' });

    expect(listMatches([task], 'food tablets')).toEqual([task]);
  });

  it.each(['', '  ', 'water cat', '.*', 'null'])('matches nothing with the query %j', query => {
    expect(searchTasks([buildTask({ title: 'Water the plants' })], query)).toEqual([]);
  });

  it('returns only the latest occurrence of a series', () => {
    const doneTask = buildTask(DONE);
    const openTask = buildTask({ seriesId: doneTask.seriesId, occurrenceIndex: 1 });

    expect(listMatches([openTask, doneTask], 'water')).toEqual([openTask]);
  });

  it('returns an earlier occurrence if only its notes match', () => {
    const doneTask = buildTask({ ...DONE, notes: 'Repot the fern' });
    const openTask = buildTask({ seriesId: doneTask.seriesId, occurrenceIndex: 1 });

    expect(listMatches([openTask, doneTask], 'fern')).toEqual([doneTask]);
  });

  it('lists open tasks before history', () => {
    const doneTask = buildTask(DONE);
    const openTask = buildTask();

    expect(searchTasks([doneTask, openTask], 'water')).toEqual([
      { id: 'toDo', tasks: [openTask] },
      { id: 'history', tasks: [doneTask] },
    ]);
  });
});
