import { taskPageSchema, type TaskPage } from '@duebell/core';
import type { AxiosInstance } from 'axios';

interface SeriesHistoryQuery {
  seriesId: string;
  /** Exclusive. Null requests the latest occurrences. */
  dueBefore: string | null;
  limit: number;
}

/** Returns done and missed occurrences of a series, latest first. */
export async function fetchSeriesHistory(
  http: AxiosInstance,
  query: SeriesHistoryQuery,
): Promise<TaskPage> {
  const params = { ...query, status: 'done,missed', order: 'desc' };
  const { data } = await http.get('/tasks', { params });
  return taskPageSchema.parse(data);
}
