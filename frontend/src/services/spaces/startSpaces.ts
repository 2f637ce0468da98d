import type { RealtimeEventName } from '@duebell/core';

import { selectIsSignedIn } from '../../redux/selectors/accountSelectors';
import { selectIsForeground } from '../../redux/slices/lifecycleSlice';
import { watchStore, type StoreState } from '../../redux/store';
import type { AppServices } from '../appServices';

const SHARED_EVENT_NAMES: RealtimeEventName[] = [
  'assignment:new',
  'assignment:update',
  'event:new',
  'space:update',
];

/** A headless start shows nothing, so it needs no shared content. */
function selectNeedsContent(state: StoreState): boolean {
  return selectIsSignedIn(state) && selectIsForeground(state);
}

/** Keeps the shared content current. Returns the unsubscribe functions. */
export function startSpaces(services: AppServices): (() => void)[] {
  const { store, realtime, spaces, synchronizer, reportError } = services;

  realtime.addConnectListener(spaces.refreshContent);
  for (const eventName of SHARED_EVENT_NAMES) {
    realtime.addEventListener(eventName, spaces.refreshContent);
  }
  realtime.addEventListener('push:new', ({ cursor }) => synchronizer.syncToCursor(cursor));
  return [
    watchStore(store, selectNeedsContent, isNeeded => {
      if (isNeeded) {
        spaces.loadStoredContent().catch(reportError);
        spaces.refreshContent();
      }
    }),
  ];
}
