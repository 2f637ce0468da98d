import type { ClockReading } from '../redux/slices/clockSlice';
import { useStoreSelector } from './useStoreSelector';

/** Renders again each minute and after each edit. A list row selects its formatted text instead. */
export function useClock(): ClockReading {
  return useStoreSelector(state => state.clock);
}
