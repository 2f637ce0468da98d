import { useState } from 'react';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 20;

/** Limits the rows of a section, so that a long one does not push the others out of reach. */
export function useVisibleCount(): { visibleCount: number; showMoreRows: () => void } {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  return { visibleCount, showMoreRows: () => setVisibleCount(count => count + ADDED_ROW_COUNT) };
}
