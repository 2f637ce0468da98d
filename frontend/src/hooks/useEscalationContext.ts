import { DEFAULT_SETTINGS, type EscalationContext } from '@duebell/core';
import { useContext, useMemo } from 'react';

import { IsOwnTaskContext } from '../context/IsOwnTaskContext';
import { selectSettings } from '../redux/selectors/accountSelectors';
import { useStoreSelector } from './useStoreSelector';

/** The device's timezone and the user's quiet hours, which do not apply to another member's task. */
export function useEscalationContext(): EscalationContext {
  const isOwnTask = useContext(IsOwnTaskContext);
  const settings = useStoreSelector(state =>
    isOwnTask ? selectSettings(state) : DEFAULT_SETTINGS,
  );
  const timezone = useStoreSelector(state => state.clock.timezone);
  return useMemo(() => ({ settings, timezone }), [settings, timezone]);
}
