import type { RealtimeEventName } from '@duebell/core';

import { selectIsSignedIn } from '../../redux/selectors/accountSelectors';
import { watchStore } from '../../redux/store';
import type { AppServices } from '../appServices';

const SHARED_EVENT_NAMES: RealtimeEventName[] = [
  'assignment:new',
  'assignment:update',
  'event:new',
  'space:update',
];

/** Keeps the shared content current. Returns the unsubscribe functions. */
export function startSpaces(services: AppServices): (() => void)[] {
  const { platform, store, realtime, spaces, synchronizer, reportError } = services;

  realtime.addConnectListener(spaces.refreshContent);
  for (const eventName of SHARED_EVENT_NAMES) {
    realtime.addEventListener(eventName, spaces.refreshContent);
  }
  realtime.addEventListener('push:new', ({ cursor }) => synchronizer.syncToCursor(cursor));
  return [
    watchStore(store, selectIsSignedIn, isSignedIn => {
      if (isSignedIn) {
        spaces.loadStoredContent().catch(reportError);
        spaces.refreshContent();
      }
    }),
    platform.appLifecycle.addListener(isForeground => isForeground && spaces.refreshContent()),
  ];
}
