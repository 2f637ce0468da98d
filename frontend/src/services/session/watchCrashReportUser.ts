import { selectUserId } from '../../redux/selectors/accountSelectors';
import { watchStore } from '../../redux/store';
import type { ServiceContext } from '../serviceContext';

/** Keeps the current user's id on crash reports. Returns the unsubscribe function. */
export function watchCrashReportUser({ store, platform }: ServiceContext): () => void {
  return watchStore(store, selectUserId, userId =>
    platform.crashReporter.setUser(userId === null ? null : { id: userId }),
  );
}
