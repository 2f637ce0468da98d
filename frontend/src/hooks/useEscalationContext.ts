import type { EscalationContext } from '@duebell/core';
import { useMemo } from 'react';

import { selectSettings } from '../redux/selectors/accountSelectors';
import { useStoreSelector } from './useStoreSelector';

/** The user's quiet hours and the device's timezone. */
export function useEscalationContext(): EscalationContext {
  const settings = useStoreSelector(selectSettings);
  const timezone = useStoreSelector(state => state.clock.timezone);
  return useMemo(() => ({ settings, timezone }), [settings, timezone]);
}
