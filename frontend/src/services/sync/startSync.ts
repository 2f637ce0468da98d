import { selectIsSignedIn, selectUnsyncedEditCount } from '../../redux/selectors/accountSelectors';
import { networkChanged } from '../../redux/slices/connectionSlice';
import { selectIsForeground } from '../../redux/slices/lifecycleSlice';
import { watchStore, type StoreState } from '../../redux/store';
import type { AppServices } from '../appServices';

function selectCanSync(state: StoreState): boolean {
  return selectIsSignedIn(state) && state.connection.hasNetwork;
}

/** The socket's pings cost battery. A ringing alarm needs it to stop when the task is done elsewhere. */
function selectNeedsSocket(state: StoreState): boolean {
  const isRinging = state.alerts.ringingAlarms.length > 0;
  return selectCanSync(state) && (selectIsForeground(state) || isRinging);
}

function selectTimezoneToReport(state: StoreState): string | null {
  return selectIsSignedIn(state) ? state.clock.timezone : null;
}

/** Subscribes to everything that starts a sync. Returns the unsubscribe functions. */
export function startSync(services: AppServices): (() => void)[] {
  const { platform, store, synchronizer, realtime, settingsEditor, reportError } = services;

  function syncPendingEdits(): void {
    if (selectUnsyncedEditCount(store.getState()) > 0) {
      synchronizer.requestSync();
    }
  }

  realtime.addConnectListener(synchronizer.requestSync);
  // The sync's 401 reply tells whether the session has expired or the account is deleted.
  realtime.addRefusalListener(synchronizer.requestSync);
  realtime.addEventListener('task:changed', ({ cursor }) => synchronizer.syncToCursor(cursor));
  return [
    watchStore(store, state => state.taskQueue.pendingMutations.at(-1), syncPendingEdits),
    watchStore(store, state => state.account.pendingSettings, syncPendingEdits),
    watchStore(store, selectTimezoneToReport, () =>
      settingsEditor.reportTimezone().catch(reportError),
    ),
    watchStore(store, selectCanSync, canSync => canSync && synchronizer.requestSync()),
    watchStore(store, selectNeedsSocket, isNeeded => realtime.setEnabled(isNeeded)),
    platform.connectivity.addListener(hasNetwork => store.dispatch(networkChanged(hasNetwork))),
    platform.appLifecycle.addListener(isForeground => isForeground && synchronizer.requestSync()),
    () => realtime.setEnabled(false),
  ];
}
