import type { PlatformServices } from '../platform/platformServices';
import type { AppStore } from '../redux/store';
import type { Mutex } from './concurrency';

/** The dependencies of every service. */
export interface ServiceContext {
  platform: PlatformServices;
  store: AppStore;
  /**
   * Serializes each storage write with the dispatch that follows it, and with sign-out. It is not
   * reentrant, and an operation must not wait for the network.
   */
  withStorageLock: Mutex;
  /** Reports an unexpected error that no caller can handle. */
  reportError(error: unknown): void;
}
