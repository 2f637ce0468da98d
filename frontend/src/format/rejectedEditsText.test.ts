import { describe, expect, it } from 'vitest';

import { formatRejectedEditsText } from './rejectedEditsText';

function buildEdits(taskTitles: string[]) {
  return taskTitles.map((taskTitle, index) => ({
    id: `${index}`,
    code: 'task_deleted',
    taskTitle,
  }));
}

describe('formatRejectedEditsText', () => {
  it('gives one line for equal rejections of a task', () => {
    expect(formatRejectedEditsText(buildEdits(['Bins', 'Bins']))).toBe(
      "Your change to “Bins” wasn't saved. That reminder was deleted.",
    );
  });

  it('counts the rejections after the third', () => {
    const text = formatRejectedEditsText(buildEdits(['a', 'b', 'c', 'd', 'e']));

    expect(text.split('\n').slice(3)).toEqual(['And 2 more.']);
  });

  it('describes rejected settings', () => {
    expect(formatRejectedEditsText([{ id: '0', code: 'settings_invalid', taskTitle: null }])).toBe(
      "A change wasn't saved. Please check your settings.",
    );
  });
});
