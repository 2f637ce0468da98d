import { selectIsSignedIn, selectUnsyncedEditCount } from '../../redux/selectors/accountSelectors';
import { networkChanged } from '../../redux/slices/connectionSlice';
import { watchStore, type StoreState } from '../../redux/store';
import type { AppServices } from '../appServices';

function selectCanConnect(state: StoreState): boolean {
  return selectIsSignedIn(state) && state.connection.hasNetwork;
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
  realtime.addEventListener('task:changed', ({ cursor }) => synchronizer.syncToCursor(cursor));
  return [
    watchStore(store, state => state.taskQueue.pendingMutations.at(-1), syncPendingEdits),
    watchStore(store, state => state.account.pendingSettings, syncPendingEdits),
    watchStore(store, selectTimezoneToReport, () =>
      settingsEditor.reportTimezone().catch(reportError),
    ),
    watchStore(store, selectCanConnect, canConnect => {
      realtime.setEnabled(canConnect);
      if (canConnect) {
        synchronizer.requestSync();
      }
    }),
    platform.connectivity.addListener(hasNetwork => store.dispatch(networkChanged(hasNetwork))),
    platform.appLifecycle.addListener(isForeground => isForeground && synchronizer.requestSync()),
    () => realtime.setEnabled(false),
  ];
}
