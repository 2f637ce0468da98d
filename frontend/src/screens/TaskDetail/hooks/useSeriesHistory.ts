import type { Task } from '@duebell/core';
import { useState } from 'react';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { fetchSeriesHistory } from '../../../services/api/tasksApi';
import type { HistoryEntry } from '../occurrences';

const INITIAL_ENTRY_COUNT = 5;
const PAGE_ENTRY_COUNT = 30;

interface SeriesHistory {
  entries: HistoryEntry[];
  hasMore: boolean;
  isPending: boolean;
  errorText: string | null;
  /** Reveals the rest of the device's entries, and after those loads a page from the server. */
  showMore(): void;
}

/** `deviceEntries` are the stored occurrences that ended before `task`, latest first. */
export function useSeriesHistory(task: Task, deviceEntries: Task[]): SeriesHistory {
  const { session } = useServices();
  const { isPending, errorText, runAction } = useAsyncAction();
  const [isExpanded, setIsExpanded] = useState(false);
  const [serverEntries, setServerEntries] = useState<HistoryEntry[]>([]);
  const [hasLoadedLastPage, setHasLoadedLastPage] = useState(false);

  const isTruncated = !isExpanded && deviceEntries.length > INITIAL_ENTRY_COUNT;
  const entries = isTruncated
    ? deviceEntries.slice(0, INITIAL_ENTRY_COUNT)
    : [...deviceEntries, ...serverEntries];
  const oldestEntry = entries.at(-1) ?? task;

  async function loadOlderPage(): Promise<void> {
    const page = await fetchSeriesHistory(session.http, {
      seriesId: task.seriesId,
      dueBefore: oldestEntry.dueAt,
      limit: PAGE_ENTRY_COUNT,
    });
    // A rescheduled occurrence can be out of due order, and so already be listed.
    const listedIds = new Set([task, ...entries].map(({ id }) => id));
    setServerEntries([...serverEntries, ...page.tasks.filter(({ id }) => !listedIds.has(id))]);
    setHasLoadedLastPage(page.nextCursor === null);
  }

  return {
    entries,
    hasMore: oldestEntry.id !== task.seriesId && !hasLoadedLastPage,
    isPending,
    errorText,
    showMore: () => (isTruncated ? setIsExpanded(true) : runAction(loadOlderPage)),
  };
}
